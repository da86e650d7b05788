import * as library from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createPhoneFileSystem } from '../../src/services/native/fileSystem';
import { createNativeError } from './createNativeError';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  TemporaryDirectoryPath: '/app/tmp/',
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const fileSystem = createPhoneFileSystem();
const IOS_WRITE_ERROR = createNativeError('ENOENT', "ENOENT: no such file or directory, open '/a'");

function setTemporaryEntries(names) {
  library.readDir.mockResolvedValue(names.map(name => ({ name, path: `/app/tmp/${name}` })));
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  library.getFSInfo.mockResolvedValue({ totalSpace: 64e9, freeSpace: 10e9 });
});

test('joins the temporary directory without a double slash', () => {
  expect(fileSystem.temporaryDirectory).toBe('/app/tmp/exports');
});

test('excludes the private directory from backups before it creates a subdirectory', async () => {
  await fileSystem.makeDirectory(`${fileSystem.privateDirectory}/projects/1`);

  expect(library.mkdir.mock.calls).toEqual([
    [fileSystem.privateDirectory, { NSURLIsExcludedFromBackupKey: true }],
    [`${fileSystem.privateDirectory}/projects/1`],
  ]);
});

test('lists entries as plain data', async () => {
  library.readDir.mockResolvedValue([{ name: 'a.json', size: 12, isDirectory: () => false }]);

  expect(await fileSystem.listDirectory('/a')).toEqual([
    { name: 'a.json', isDirectory: false, byteCount: 12 },
  ]);
});

test('reads the text that it wrote', async () => {
  await fileSystem.writeText('/a.json', '{"id":1}');
  library.readFile.mockResolvedValue(library.writeFile.mock.calls[0][1]);

  expect(await fileSystem.readText('/a.json')).toBe('{"id":1}');
});

test('refuses text that it cannot store unchanged', async () => {
  await expect(fileSystem.appendText('/a.json', '顔')).rejects.toMatchObject({
    code: 'writeFailed',
  });
  expect(library.appendFile).not.toHaveBeenCalled();
});

test.each([
  ['RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['NSCocoaErrorDomain:640', 'You can’t save the file because the volume is out of space.'],
])('maps the error %s to diskFull', async (code, message) => {
  library.appendFile.mockRejectedValue(createNativeError(code, message));

  await expect(fileSystem.appendText('/a', 'text')).rejects.toMatchObject({ code: 'diskFull' });
});

test('maps a write error without a cause to diskFull when no space is left', async () => {
  library.writeFile.mockRejectedValue(IOS_WRITE_ERROR);
  library.getFSInfo.mockResolvedValue({ totalSpace: 64e9, freeSpace: 4096 });

  await expect(fileSystem.writeText('/a', 'text')).rejects.toMatchObject({ code: 'diskFull' });
});

test('maps a write error without a cause to writeFailed when space is left', async () => {
  library.writeFile.mockRejectedValue(IOS_WRITE_ERROR);

  await expect(fileSystem.writeBase64('/a', 'AA==')).rejects.toMatchObject({ code: 'writeFailed' });
});

test('refuses to move onto an existing file', async () => {
  library.exists.mockResolvedValue(true);

  await expect(fileSystem.moveFile('/a', '/b')).rejects.toMatchObject({ code: 'writeFailed' });
  expect(library.moveFile).not.toHaveBeenCalled();
});

test('accepts the deletion of a missing path', async () => {
  library.unlink.mockRejectedValue(createNativeError('RNFS', 'File does not exist'));
  library.exists.mockResolvedValue(false);

  await expect(fileSystem.deletePath('/a')).resolves.toBeUndefined();
});

test('rejects a deletion that left the path in place', async () => {
  library.unlink.mockRejectedValue(createNativeError('NSCocoaErrorDomain:513', 'No permission'));
  library.exists.mockResolvedValue(true);

  await expect(fileSystem.deletePath('/a')).rejects.toMatchObject({ code: 'writeFailed' });
});

test('deletes every temporary entry on iOS', async () => {
  setTemporaryEntries(['exports', 'IMG_0001.mov']);

  await fileSystem.deleteTemporaryFiles();

  expect(library.unlink.mock.calls.flat()).toEqual(['/app/tmp/exports', '/app/tmp/IMG_0001.mov']);
});

test("keeps other libraries' cache files on Android", async () => {
  Platform.OS = 'android';
  const mediaNames = ['exports', 'rn_image_picker_lib_temp_1.mp4', 'VisionCamera_2.jpg'];
  setTemporaryEntries([...mediaNames, 'veilcut.sqlite.lck']);

  await fileSystem.deleteTemporaryFiles();

  expect(library.unlink.mock.calls.flat()).toEqual(mediaNames.map(name => `/app/tmp/${name}`));
});

test('encodes reserved characters in a URI', () => {
  expect(fileSystem.getUri('/a b/100% #1?.jpg')).toBe('file:///a%20b/100%25%20%231%3F.jpg');
});
