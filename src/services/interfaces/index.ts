import type { SkiaApi } from '../../rendering/skiaApi';
import type { CameraCapture } from './camera';
import type {
  BackgroundJob,
  DeviceLocale,
  Haptics,
  MediaPicker,
  Permissions,
  PhotoLibrary,
  ShareSheet,
} from './device';
import type { FaceDetector, MediaEngine } from './media';
import type { Playback } from './playback';
import type {
  FaceAnalyzer,
  ObjectTracker,
  PhotoExporter,
  ThumbnailRenderer,
  VideoExporter,
} from './processing';
import type { ProjectStore } from './projectStore';
import type { FileSystem, KeyValueStore } from './storage';

export type * from './camera';
export type * from './device';
export type * from './media';
export type * from './playback';
export type * from './processing';
export type * from './projectStore';
export type * from './storage';

/** What an entry point supplies: adapters on the phone, stand-ins in dev/ and test/. */
export interface PlatformServices {
  skia: SkiaApi;
  mediaEngine: MediaEngine;
  faceDetector: FaceDetector;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  haptics: Haptics;
  backgroundJob: BackgroundJob;
  deviceLocale: DeviceLocale;
  cameraCapture: CameraCapture;
  playback: Playback;
  /** Lets touches and playback run between two long steps of a job. It must not use a timer. */
  yieldToEventLoop(): Promise<void>;
}

/** The platform's services, and those written once in TypeScript on top of them. */
export interface AppServices extends PlatformServices {
  projectStore: ProjectStore;
  faceAnalyzer: FaceAnalyzer;
  objectTracker: ObjectTracker;
  videoExporter: VideoExporter;
  photoExporter: PhotoExporter;
  thumbnailRenderer: ThumbnailRenderer;
}
