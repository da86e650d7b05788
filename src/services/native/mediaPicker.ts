import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../../domain/errors';
import type { MediaPicker } from '../interfaces';
import { convertUriToPath } from './fileUri';
import { convertNativeError } from './nativeErrors';

export function createPhoneMediaPicker(): MediaPicker {
  return {
    async pickMedia() {
      // A size or quality option would re-encode the file, and `includeExtra` would ask for access
      // to the whole library.
      const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
        mediaType: 'mixed',
        selectionLimit: 1,
        assetRepresentationMode: 'current',
      });
      if (didCancel) {
        return undefined;
      }
      if (errorCode === 'permission') {
        throw new AppError('photoAccessDenied', 'The picker has no access to the photo library');
      }
      const asset = assets?.[0];
      if (!asset?.uri) {
        throw convertNativeError(errorMessage ?? 'The picker returned no file', 'unsupportedFile');
      }
      // `type` is derived from the extension and can be missing. Only a video has `duration`.
      const mediaType = asset.duration === undefined ? 'photo' : 'video';
      return { path: convertUriToPath(asset.uri), mediaType };
    },
  };
}
