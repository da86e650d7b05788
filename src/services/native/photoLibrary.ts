import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { PhotoLibrary } from '../interfaces';
import { convertPathToUri } from './fileUri';
import { convertNativeError, describeNativeError } from './nativeErrors';

/** The prefix of the library's `DENIED` and `RESTRICTED` codes. */
const ACCESS_ERROR_PREFIX = 'E_PHOTO_LIBRARY_AUTH_';

export function createPhonePhotoLibrary(): PhotoLibrary {
  return {
    async saveMedia({ path, mediaType }) {
      try {
        // iOS asks for add-only access here; an album would need full access. Android needs none.
        await CameraRoll.saveAsset(convertPathToUri(path), { type: mediaType });
      } catch (error) {
        const isDenied = describeNativeError(error).startsWith(ACCESS_ERROR_PREFIX);
        throw convertNativeError(error, isDenied ? 'photoAccessDenied' : 'writeFailed');
      }
    },
  };
}
