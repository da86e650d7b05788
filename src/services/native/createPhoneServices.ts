import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as skia from '@shopify/react-native-skia';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { createMediaEngine } from 'veilcut-media-engine';
import { createAppServices } from '../createAppServices';
import type { AppServices } from '../interfaces';
import { createResumingFaceDetector, createResumingMediaEngine } from '../resumeAfterInterruption';
import { createPhoneBackgroundJob } from './backgroundJob';
import { createPhoneFaceDetector } from './faceDetector';
import { createPhoneFileSystem } from './fileSystem';
import { createPhoneMediaEngine } from './mediaEngine';
import { createPhoneMediaPicker } from './mediaPicker';
import { createPhonePermissions } from './permissions';
import { PhoneCameraView } from './PhoneCameraView';
import { PhonePlayerView } from './PhonePlayerView';
import { createPhonePhotoLibrary } from './photoLibrary';
import { createPhoneShareSheet } from './shareSheet';
import { waitForForeground } from './waitForForeground';

// React Native has it, but its types omit it.
declare function requestIdleCallback(callback: () => void): unknown;

const HAPTIC_TYPES = { light: 'impactLight', medium: 'impactMedium' } as const;

export function createPhoneServices(): AppServices {
  const engine = createMediaEngine();

  return createAppServices({
    skia,
    mediaEngine: createResumingMediaEngine(createPhoneMediaEngine(engine), waitForForeground),
    faceDetector: createResumingFaceDetector(createPhoneFaceDetector(engine), waitForForeground),
    fileSystem: createPhoneFileSystem(),
    keyValueStore: createAsyncStorage('veilcut'),
    mediaPicker: createPhoneMediaPicker(),
    permissions: createPhonePermissions(),
    photoLibrary: createPhonePhotoLibrary(),
    shareSheet: createPhoneShareSheet(),
    haptics: { playImpact: intensity => trigger(HAPTIC_TYPES[intensity]) },
    backgroundJob: createPhoneBackgroundJob(engine),
    deviceLocale: { getLanguageTags: () => getLocales().map(locale => locale.languageTag) },
    cameraCapture: { CameraView: PhoneCameraView },
    playback: { PlayerView: PhonePlayerView },
    // An idle callback is a task of the runtime's scheduler. Timers pause in Android's background.
    yieldToEventLoop: () => new Promise(resolve => requestIdleCallback(() => resolve())),
  });
}
