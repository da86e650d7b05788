import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { AppError } from '../../domain/errors';
import type { FileSystem } from '../interfaces';
import { convertPathToUri } from './fileUri';
import { convertNativeError } from './nativeErrors';

// Hermes has both, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(text: string): string;

const EXPORT_DIRECTORY_NAME = 'exports';
/** Android's cache directory also holds other libraries' live files. */
const ANDROID_TEMPORARY_PREFIXES = [
  EXPORT_DIRECTORY_NAME,
  'rn_image_picker_lib_temp_',
  'VisionCamera_',
];
/** A file system refuses writes before its free space reaches 0. */
const DISK_RESERVE_BYTE_COUNT = 50_000_000;

async function getFreeByteCount(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

async function runWrite(write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    // On iOS `writeFile` rejects with ENOENT whatever the cause, so the free space decides.
    const freeByteCount = await getFreeByteCount().catch(() => Infinity);
    const isDiskFull = freeByteCount < DISK_RESERVE_BYTE_COUNT;
    throw convertNativeError(error, isDiskFull ? 'diskFull' : 'writeFailed');
  }
}

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android's rejection for a missing file has no code of its own.
    if (await exists(path)) {
      throw convertNativeError(error, 'writeFailed');
    }
  }
}

/** On iOS the picker keeps a video's own name, so everything in the directory is deleted. */
function isTemporaryEntry(name: string): boolean {
  return (
    Platform.OS === 'ios' || ANDROID_TEMPORARY_PREFIXES.some(prefix => name.startsWith(prefix))
  );
}

export function createPhoneFileSystem(): FileSystem {
  const privateDirectory = `${DocumentDirectoryPath}/private`;
  // The iOS value ends with a slash.
  const systemTemporaryDirectory = TemporaryDirectoryPath.replace(/\/$/, '');

  return {
    privateDirectory,
    temporaryDirectory: `${systemTemporaryDirectory}/${EXPORT_DIRECTORY_NAME}`,

    makeDirectory: path =>
      runWrite(async () => {
        // The flag covers everything below a directory, but is not set on parents created on the way.
        if (path.startsWith(privateDirectory)) {
          await mkdir(privateDirectory, { NSURLIsExcludedFromBackupKey: true });
        }
        await mkdir(path);
      }),

    async listDirectory(path) {
      const entries = await readDir(path);
      return entries.map(entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        byteCount: entry.size,
      }));
    },

    exists,
    getByteCount: async path => (await stat(path)).size,

    // The library's `utf8` mode converts to Base64 in JavaScript, which blocks Hermes for seconds on
    // a large project. `atob` and `btoa` are native, and `btoa` throws rather than corrupt text.
    readText: async path => atob(await readFile(path, 'base64')),
    writeText: (path, text) => runWrite(() => writeFile(path, btoa(text), 'base64')),
    appendText: (path, text) => runWrite(() => appendFile(path, btoa(text), 'base64')),
    writeBase64: (path, base64) => runWrite(() => writeFile(path, base64, 'base64')),

    async moveFile(sourcePath, targetPath) {
      // Android would replace the target.
      if (await exists(targetPath)) {
        throw new AppError('writeFailed', `targetPath exists already: ${targetPath}`);
      }
      await runWrite(() => moveFile(sourcePath, targetPath));
    },

    deletePath,

    async deleteTemporaryFiles() {
      const entries = await readDir(systemTemporaryDirectory);
      await Promise.all(
        entries.filter(entry => isTemporaryEntry(entry.name)).map(entry => deletePath(entry.path)),
      );
    },

    getFreeByteCount,
    getUri: convertPathToUri,
  };
}
