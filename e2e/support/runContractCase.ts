// Runs inside Chromium. The preview's server compiles it.
import { openBlobStore } from '../../dev/preview/standIns/blobStore';
import { createWebCodecsMediaEngine } from '../../dev/preview/standIns/webCodecsMediaEngine';
import { MEDIA_ENGINE_CASES } from '../../test/contract/mediaEngineContract';

export type ContractFileBytes = Record<'videoPath' | 'photoPath' | 'corruptPath', number[]>;

export async function runContractCase(caseIndex: number, files: ContractFileBytes): Promise<void> {
  const blobStore = await openBlobStore();
  const paths = { videoPath: '/video', photoPath: '/photo', corruptPath: '/corrupt' };
  for (const [key, path] of Object.entries(paths)) {
    await blobStore.setEntry(path, new Blob([new Uint8Array(files[key as keyof typeof paths])]));
  }
  await MEDIA_ENGINE_CASES[caseIndex].runCase({
    ...paths,
    mediaEngine: createWebCodecsMediaEngine(blobStore),
    outputPath: '/output.mp4',
    exists: async path => blobStore.entriesByPath.has(path),
  });
}
