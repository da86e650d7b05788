import type { ComponentType, Ref } from 'react';
import type { MediaType } from '../../types/project';

export type CameraPosition = 'back' | 'front';

export type CameraStatus =
  { state: 'unavailable' } | { state: 'ready'; hasFlash: boolean; canFlip: boolean };

export type RecordingEndReason = 'stopped' | 'limitReached' | 'interrupted';

export interface Recording {
  /** Resolves once the file is closed. After `interrupted` it holds what was recorded so far. */
  ended: Promise<RecordingEndReason>;
  stopRecording(): Promise<void>;
}

export interface RecordingOptions {
  /** A file path in the private directory, because a recording is the user's only copy. */
  outputPath: string;
  maxDurationMs: number;
}

/** Both methods reject with `cameraFailed` or `diskFull`. */
export interface CameraControls {
  /** Resolves with the path of a temporary file. */
  capturePhoto(): Promise<string>;
  startRecording(options: RecordingOptions): Promise<Recording>;
}

export interface CameraViewProps {
  ref: Ref<CameraControls>;
  mode: MediaType;
  position: CameraPosition;
  /** The flash for a photo, and the torch for a video. */
  isFlashOn: boolean;
  recordsAudio: boolean;
  isActive: boolean;
  onStatusChange(status: CameraStatus): void;
  onError(error: unknown): void;
}

export interface CameraCapture {
  /** Fills its parent, cropping rather than letterboxing. Mount it only with camera permission. */
  CameraView: ComponentType<CameraViewProps>;
}
