import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { createPhonePhotoLibrary } from '../../src/services/native/photoLibrary';
import { createNativeError } from './createNativeError';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const FILE = { path: '/tmp/exports/Veilcut 1.mp4', mediaType: 'video' };

test('saves by URI and into no album, which needs only add-only access', async () => {
  await createPhonePhotoLibrary().saveMedia(FILE);

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///tmp/exports/Veilcut%201.mp4', {
    type: 'video',
  });
});

test.each([
  ['E_PHOTO_LIBRARY_AUTH_DENIED', 'Access to photo library was denied', 'photoAccessDenied'],
  ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'Access to photo library is restricted', 'photoAccessDenied'],
  ['E_UNABLE_TO_SAVE', 'The operation failed. (PHPhotosErrorDomain error 3305.)', 'diskFull'],
  ['E_UNABLE_TO_SAVE', 'The operation failed. (PHPhotosErrorDomain error 3302.)', 'writeFailed'],
  ['EUNSPECIFIED', 'sendfile failed: ENOSPC (No space left on device)', 'diskFull'],
])('maps %s, %j to %s', async (nativeCode, message, code) => {
  CameraRoll.saveAsset.mockRejectedValue(createNativeError(nativeCode, message));

  await expect(createPhonePhotoLibrary().saveMedia(FILE)).rejects.toMatchObject({ code });
});
