import Share from 'react-native-share';
import type { ShareSheet } from '../interfaces';
import { convertPathToUri } from './fileUri';

const EXPORT_MIME_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

export function createPhoneShareSheet(): ShareSheet {
  return {
    async shareMedia({ path, mediaType }) {
      await Share.open({
        url: convertPathToUri(path),
        type: EXPORT_MIME_TYPES[mediaType],
        failOnCancel: false,
      });
    },
  };
}
