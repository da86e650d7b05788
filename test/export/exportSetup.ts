import { probeMedia } from '../../src/services/probeMedia';
import type { EffectSet } from '../../src/types/effect';
import { getColorAt } from '../contract/contractHelpers';
import {
  createGeneratedMediaEngine,
  type GeneratedPhoto,
  type GeneratedVideo,
} from '../fakes/generatedMediaEngine';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { getTestSkia } from '../support/skia';

export const SOURCE_PATH = '/source';
export const OUTPUT_PATH = '/output';
export const WHITE_PHOTO: GeneratedPhoto = {
  width: 64,
  height: 48,
  getPixel: () => [255, 255, 255],
};
export const WHITE_VIDEO: GeneratedVideo = {
  ...WHITE_PHOTO,
  durationMs: 1000,
  frameRate: 10,
  hasAudio: true,
};

const LEFT_HALF = { x: 0, y: 0, w: 0.5, h: 1 };

/** One solid effect, on the left half of the frame unless `keyframes` is given. */
export function createEffectSet(
  effectFields = {},
  keyframes = [{ ...LEFT_HALF, tMs: 0, confidence: 1 }],
): EffectSet {
  return {
    effects: [
      {
        id: 'effect',
        projectId: 'project',
        kind: 'target',
        label: 'Target 1',
        style: 'solid',
        strength: 60,
        enabled: true,
        startMs: 0,
        endMs: 1000,
        automaticAdjustment: null,
        createdAt: '2026-01-01T00:00:00.000Z',
        ...effectFields,
      },
    ],
    strokes: [],
    tracks: [
      { effectId: 'effect', identityIndex: null, isFixed: false, reviewMarkers: [], keyframes },
    ],
  };
}

export async function createExportSetup(media: GeneratedPhoto | GeneratedVideo) {
  const fileSystem = createMemoryFileSystem();
  const mediaEngine = createGeneratedMediaEngine(fileSystem);
  const isVideo = 'durationMs' in media;
  await (isVideo
    ? mediaEngine.addVideo(SOURCE_PATH, media)
    : mediaEngine.addPhoto(SOURCE_PATH, media));
  const source = await probeMedia(mediaEngine, {
    path: SOURCE_PATH,
    mediaType: isVideo ? 'video' : 'photo',
  });
  const controller = new AbortController();
  const progressValues: number[] = [];
  return {
    fileSystem,
    mediaEngine,
    controller,
    progressValues,
    services: { skia: getTestSkia(), fileSystem, mediaEngine, yieldToEventLoop: async () => {} },
    request: {
      source,
      effectSet: createEffectSet(),
      outputPath: OUTPUT_PATH,
      mode: 'smart' as const,
      includeAudio: true,
    },
    job: { signal: controller.signal, onProgress: (value: number) => progressValues.push(value) },
  };
}

export type ExportSetup = Awaited<ReturnType<typeof createExportSetup>>;

export function expectOnlySourceRemains({ fileSystem, mediaEngine }: ExportSetup): void {
  expect([...fileSystem.files.keys()]).toEqual([SOURCE_PATH]);
  expect(mediaEngine.getOpenHandleCount()).toBe(0);
}

export function getLeftAndRightValues(frame) {
  return [0.2, 0.8].map(x => getColorAt(frame, x, 0.5)[0]);
}
