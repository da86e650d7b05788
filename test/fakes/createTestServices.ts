import { createFaceAnalyzer } from '../../src/services/analysis/faceAnalyzer';
import type { AppServices } from '../../src/services/interfaces';
import { createProjectStore } from '../../src/services/storage/projectStore';
import { getTestSkia } from '../support/skia';
import { createFakeCamera } from './fakeCamera';
import {
  createFakeBackgroundJob,
  createFakeDeviceLocale,
  createFakeHaptics,
  createFakePermissions,
  createFakePhotoLibrary,
  createFakeShareSheet,
} from './fakeDevice';
import { createFakeMediaPicker } from './fakeMediaPicker';
import { createFakePlayback } from './fakePlayback';
import { createFakeThumbnailRenderer } from './fakeThumbnailRenderer';
import { createGeneratedMediaEngine } from './generatedMediaEngine';
import { createMemoryFileSystem } from './memoryFileSystem';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createScriptedFaceDetector, createScriptedObjectTracker } from './scriptedAnalysis';
import { createTimerExporter } from './timerExporter';

/** Every platform service as a fake. `createAppServices` adds the real services on top. */
export function createTestPlatform(fileSystem = createMemoryFileSystem()) {
  const mediaEngine = createGeneratedMediaEngine(fileSystem);
  return {
    skia: getTestSkia(),
    fileSystem,
    mediaEngine,
    keyValueStore: createMemoryKeyValueStore(),
    faceDetector: createScriptedFaceDetector(),
    mediaPicker: createFakeMediaPicker(fileSystem, mediaEngine),
    permissions: createFakePermissions(),
    photoLibrary: createFakePhotoLibrary(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    haptics: createFakeHaptics(),
    backgroundJob: createFakeBackgroundJob(),
    deviceLocale: createFakeDeviceLocale(),
    cameraCapture: createFakeCamera(fileSystem, mediaEngine),
    playback: createFakePlayback(),
    yieldToEventLoop: async () => {},
  };
}

/**
 * The fakes of `createTestPlatform`, the real project store and face analyzer over them, and fakes
 * of the other services. Each fake has the methods that script it.
 */
export function createTestServices<Overrides extends Partial<AppServices> = object>(
  overrides?: Overrides,
) {
  const platform = createTestPlatform();
  const overriddenPlatform = { ...platform, ...overrides };
  const exporter = createTimerExporter(overriddenPlatform.fileSystem);
  const services = {
    ...platform,
    projectStore: createProjectStore(overriddenPlatform),
    faceAnalyzer: createFaceAnalyzer(overriddenPlatform),
    objectTracker: createScriptedObjectTracker(),
    videoExporter: exporter,
    photoExporter: exporter,
    thumbnailRenderer: createFakeThumbnailRenderer(),
  } satisfies AppServices;
  return Object.assign(services, overrides);
}

export type TestServices = ReturnType<typeof createTestServices<object>>;

/** The services after a force-quit: the same disk, and nothing that was only in memory. */
export function restartServices<Services extends AppServices>(services: Services): Services {
  return { ...services, projectStore: createProjectStore(services) };
}
