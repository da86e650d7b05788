import type {
  BackgroundJob,
  DeviceLocale,
  FileSystem,
  Haptics,
  MediaFile,
  PermissionName,
  Permissions,
  PhotoLibrary,
  ShareSheet,
} from '../../src/services/interfaces';
import type { Hook } from './hook';

export interface FakePermissions extends Permissions {
  /** Both are granted by default. */
  granted: Record<PermissionName, boolean>;
  requestedNames: PermissionName[];
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    granted: { camera: true, microphone: true },
    requestedNames: [],
    settingsOpenCount: 0,
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      return permissions.granted[name];
    },
    hasPermission: async name => permissions.granted[name],
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}

export interface ReceivedFile extends MediaFile {
  /** A copy, because the app deletes its own file later. */
  content: string;
}

/** Stands for another app that takes a copy of a file. */
function createFileReceiver(fileSystem: FileSystem) {
  const files: ReceivedFile[] = [];
  let hook: Hook | undefined;
  return {
    files,
    setHook(nextHook: Hook | undefined) {
      hook = nextHook;
    },
    async receiveFile(file: MediaFile) {
      await hook?.();
      files.push({ ...file, content: await fileSystem.readText(file.path) });
    },
  };
}

export interface FakePhotoLibrary extends PhotoLibrary {
  savedFiles: ReceivedFile[];
  setHook(hook: Hook | undefined): void;
}

export function createFakePhotoLibrary(fileSystem: FileSystem): FakePhotoLibrary {
  const { files, setHook, receiveFile } = createFileReceiver(fileSystem);
  return { savedFiles: files, setHook, saveMedia: receiveFile };
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: ReceivedFile[];
  setHook(hook: Hook | undefined): void;
}

export function createFakeShareSheet(fileSystem: FileSystem): FakeShareSheet {
  const { files, setHook, receiveFile } = createFileReceiver(fileSystem);
  return { sharedFiles: files, setHook, shareMedia: receiveFile };
}

export interface FakeHaptics extends Haptics {
  impacts: ('light' | 'medium')[];
}

export function createFakeHaptics(): FakeHaptics {
  const impacts: FakeHaptics['impacts'] = [];
  return { impacts, playImpact: intensity => void impacts.push(intensity) };
}

export interface FakeBackgroundJob extends BackgroundJob {
  /** `null` while no background job runs. */
  notificationTitle: string | null;
}

export function createFakeBackgroundJob(): FakeBackgroundJob {
  const backgroundJob: FakeBackgroundJob = {
    notificationTitle: null,
    startBackgroundJob(notificationTitle) {
      backgroundJob.notificationTitle = notificationTitle;
    },
    stopBackgroundJob() {
      backgroundJob.notificationTitle = null;
    },
  };
  return backgroundJob;
}

export interface FakeDeviceLocale extends DeviceLocale {
  languageTags: string[];
}

export function createFakeDeviceLocale(): FakeDeviceLocale {
  const locale: FakeDeviceLocale = {
    languageTags: ['en-US'],
    getLanguageTags: () => locale.languageTags,
  };
  return locale;
}
