import type { MediaFile, MediaPicker } from '../../src/services/interfaces';
import type { MediaType } from '../../src/types/project';
import type { Hook } from './hook';
import type { GeneratedMediaEngine, GeneratedPhoto, GeneratedVideo } from './generatedMediaEngine';
import type { MemoryFileSystem } from './memoryFileSystem';
import { TEST_PHOTO, TEST_VIDEO } from './testMedia';

/** Each `queue` method scripts one pick. With nothing queued, the user cancels. */
export interface FakeMediaPicker extends MediaPicker {
  queueVideo(video?: Partial<GeneratedVideo>, fileName?: string): void;
  queuePhoto(photo?: Partial<GeneratedPhoto>, fileName?: string): void;
  queueCorruptFile(mediaType?: MediaType): void;
  /** Runs while the picker is open. */
  setHook(hook: Hook | undefined): void;
}

export function createFakeMediaPicker(
  fileSystem: MemoryFileSystem,
  mediaEngine: GeneratedMediaEngine,
): FakeMediaPicker {
  const picks: (() => Promise<MediaFile>)[] = [];
  let hook: Hook | undefined;

  function queueFile(mediaType: MediaType, name: string, write: (path: string) => Promise<void>) {
    const path = `${fileSystem.cacheDirectory}/${name}`;
    picks.push(async () => {
      // As the real picker does, this one leaves no partial copy.
      await write(path).catch(error => {
        fileSystem.files.delete(path);
        throw error;
      });
      return { path, mediaType };
    });
  }

  return {
    queueVideo(video, fileName = 'picked.mp4') {
      queueFile('video', fileName, path => mediaEngine.addVideo(path, { ...TEST_VIDEO, ...video }));
    },
    queuePhoto(photo, fileName = 'picked.jpg') {
      queueFile('photo', fileName, path => mediaEngine.addPhoto(path, { ...TEST_PHOTO, ...photo }));
    },
    queueCorruptFile(mediaType = 'video') {
      queueFile(mediaType, 'corrupt.bin', path => fileSystem.writeText(path, 'not media'));
    },
    setHook(nextHook) {
      hook = nextHook;
    },
    async pickMedia() {
      await hook?.();
      return picks.shift()?.();
    },
  };
}
