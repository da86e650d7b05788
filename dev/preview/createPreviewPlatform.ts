import * as skia from '@shopify/react-native-skia';
import type { PlatformServices } from '../../src/services/interfaces';
import { addDetectorFaults, addEngineFaults, addFileSystemFaults } from './faultInjection';
import { createBlazeFaceDetector } from './standIns/blazeFaceDetector';
import { openBlobStore } from './standIns/blobStore';
import { createBrowserFileSystem } from './standIns/browserFileSystem';
import { createDeviceServices } from './standIns/deviceServices';
import { createSampleCamera } from './standIns/sampleCamera';
import { createSamplePicker } from './standIns/samplePicker';
import { createVideoElementPlayback } from './standIns/videoElementPlayback';
import { createWebCodecsMediaEngine } from './standIns/webCodecsMediaEngine';
import { yieldToEventLoop } from './standIns/yieldToEventLoop';

export async function createPreviewPlatform(): Promise<PlatformServices> {
  const blobStore = await openBlobStore();
  return {
    skia,
    yieldToEventLoop,
    mediaEngine: addEngineFaults(createWebCodecsMediaEngine(blobStore)),
    faceDetector: addDetectorFaults(createBlazeFaceDetector()),
    fileSystem: addFileSystemFaults(createBrowserFileSystem(blobStore)),
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    mediaPicker: createSamplePicker(blobStore),
    cameraCapture: createSampleCamera(blobStore),
    playback: createVideoElementPlayback(blobStore),
    ...createDeviceServices(blobStore),
  };
}
