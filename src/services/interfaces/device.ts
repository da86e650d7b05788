import type { MediaType } from '../../types/project';

/** A temporary file that the receiver moves or deletes. */
export interface MediaFile {
  path: string;
  mediaType: MediaType;
}

export interface MediaPicker {
  /** Resolves with `undefined` if the user cancels. Can reject with `photoAccessDenied`. */
  pickMedia(): Promise<MediaFile | undefined>;
}

export type PermissionName = 'camera' | 'microphone';

export interface Permissions {
  /** Prompts if the system still allows it. Resolves with whether access is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  /** Never prompts. */
  hasPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface PhotoLibrary {
  /** Copies the file. Asks for add-only access, and rejects with `photoAccessDenied` without it. */
  saveMedia(file: MediaFile): Promise<void>;
}

export interface ShareSheet {
  /** Also resolves if the user dismisses the sheet. */
  shareMedia(file: MediaFile): Promise<void>;
}

export interface Haptics {
  playImpact(intensity: 'light' | 'medium'): void;
}

/** Keeps the screen awake and, where the system allows it, the process running. */
export interface BackgroundJob {
  startBackgroundJob(notificationTitle: string): void;
  stopBackgroundJob(): void;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
}
