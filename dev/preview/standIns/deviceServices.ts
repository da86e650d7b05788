import { AppError } from '../../../src/domain/errors';
import type { MediaFile, PlatformServices } from '../../../src/services/interfaces';
import {
  applyFaults,
  deleteParameter,
  getParameterValues,
  hasParameterValue,
} from '../queryParameters';
import type { BlobStore } from './blobStore';

type DeviceServices = Pick<
  PlatformServices,
  'permissions' | 'photoLibrary' | 'shareSheet' | 'haptics' | 'backgroundJob' | 'deviceLocale'
>;

export function createDeviceServices(blobStore: BlobStore): DeviceServices {
  function downloadFile({ path }: MediaFile): void {
    const link = document.createElement('a');
    link.href = blobStore.getUrl(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }

  return {
    permissions: {
      requestPermission: async name => !hasParameterValue('deny', name),
      hasPermission: async name => !hasParameterValue('deny', name),
      // Acts as a user who grants everything and returns to the app.
      async openSystemSettings() {
        deleteParameter('deny');
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
    photoLibrary: {
      async saveMedia(file) {
        if (hasParameterValue('deny', 'library')) {
          throw new AppError('photoAccessDenied', 'The query has deny=library');
        }
        await applyFaults('library');
        downloadFile(file);
      },
    },
    shareSheet: {
      async shareMedia(file) {
        await applyFaults('share');
        downloadFile(file);
      },
    },
    // A desktop has no vibration motor, and keeps a tab running without being asked.
    haptics: { playImpact() {} },
    backgroundJob: { startBackgroundJob() {}, stopBackgroundJob() {} },
    deviceLocale: {
      getLanguageTags: () => [...getParameterValues('language'), ...navigator.languages],
    },
  };
}
