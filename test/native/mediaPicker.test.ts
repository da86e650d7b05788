import { launchImageLibrary } from 'react-native-image-picker';
import { createPhoneMediaPicker } from '../../src/services/native/mediaPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickMedia(response) {
  launchImageLibrary.mockResolvedValue(response);
  return createPhoneMediaPicker().pickMedia();
}

test('asks for one original file, without library access', async () => {
  await pickMedia({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'mixed',
    selectionLimit: 1,
    assetRepresentationMode: 'current',
  });
});

test('resolves with undefined on cancel', async () => {
  expect(await pickMedia({ didCancel: true })).toBeUndefined();
});

test('returns a photo', async () => {
  const assets = [{ uri: 'file:///tmp/A1.jpg', type: 'image/jpg' }];

  expect(await pickMedia({ assets })).toEqual({ path: '/tmp/A1.jpg', mediaType: 'photo' });
});

test('recognizes a video that has no MIME type and is under a second long', async () => {
  const assets = [{ uri: 'file:///tmp/clip.m4v', duration: 0 }];

  expect(await pickMedia({ assets })).toMatchObject({ mediaType: 'video' });
});

test('decodes spaces, percent signs and other scripts in the name', async () => {
  const assets = [{ uri: 'file:///tmp/100%25%20%E9%A1%94.mov', duration: 2.5 }];

  expect(await pickMedia({ assets })).toMatchObject({ path: '/tmp/100% 顔.mov' });
});

test.each([
  [{ errorCode: 'permission' }, 'photoAccessDenied'],
  [{ errorCode: 'others' }, 'unsupportedFile'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'unsupportedFile'],
  [{ errorCode: 'others', errorMessage: 'java.io.IOException: write failed: ENOSPC' }, 'diskFull'],
])('maps %j to %s', async (response, code) => {
  await expect(pickMedia(response)).rejects.toMatchObject({ code });
});
