import { AppError } from '../../src/domain/errors';
import type { DirectoryEntry, FileSystem } from '../../src/services/interfaces';

export type FileOperation = Exclude<
  keyof FileSystem,
  'privateDirectory' | 'temporaryDirectory' | 'getUri'
>;

/**
 * Runs during every operation. Throw to fail it, or return a promise to delay it. At that point a
 * write has stored half of its content, and any other operation has changed nothing.
 */
export type FileHook = (operation: FileOperation, path: string) => void | Promise<void>;

export interface MemoryFileSystem extends FileSystem {
  /** Content by path, one character a byte. Tests may read and change it. */
  files: Map<string, string>;
  /** Where the picker and the camera leave their files. */
  cacheDirectory: string;
  setHook(hook: FileHook | undefined): void;
  /** A write of more bytes than this rejects with `diskFull`. */
  setFreeByteCount(byteCount: number): void;
}

const CACHE_DIRECTORY = '/cache';
const PRIVATE_DIRECTORY = '/private/veilcut';

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createMemoryFileSystem(privateDirectory = PRIVATE_DIRECTORY): MemoryFileSystem {
  const files = new Map<string, string>();
  const directories = new Set(['', CACHE_DIRECTORY]);
  let hook: FileHook | undefined;
  let freeByteCount = 64e9;

  function getContent(path: string): string {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`${path} does not exist`);
    }
    return content;
  }

  function checkParentExists(path: string): void {
    if (!directories.has(getParentPath(path))) {
      throw new AppError('writeFailed', `The directory of ${path} does not exist`);
    }
  }

  async function writeContent(
    operation: FileOperation,
    path: string,
    prefix: string,
    text: string,
  ) {
    checkParentExists(path);
    files.set(path, prefix + text.slice(0, Math.floor(text.length / 2)));
    await hook?.(operation, path);
    if (text.length > freeByteCount) {
      throw new AppError('diskFull', `${text.length} bytes exceed the ${freeByteCount} free bytes`);
    }
    files.set(path, prefix + text);
  }

  function deleteChildren(directoryPath: string): void {
    for (const collection of [files, directories]) {
      [...collection.keys()]
        .filter(path => path.startsWith(`${directoryPath}/`))
        .forEach(path => collection.delete(path));
    }
  }

  return {
    files,
    privateDirectory,
    cacheDirectory: CACHE_DIRECTORY,
    temporaryDirectory: `${CACHE_DIRECTORY}/exports`,
    setHook(nextHook) {
      hook = nextHook;
    },
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },

    async makeDirectory(path) {
      await hook?.('makeDirectory', path);
      for (let current = path; current !== ''; current = getParentPath(current)) {
        directories.add(current);
      }
    },
    async listDirectory(path) {
      await hook?.('listDirectory', path);
      if (!directories.has(path)) {
        throw new Error(`${path} is not a directory`);
      }
      return [...directories, ...files.keys()]
        .filter(childPath => getParentPath(childPath) === path)
        .map<DirectoryEntry>(childPath => ({
          name: childPath.slice(path.length + 1),
          isDirectory: directories.has(childPath),
          byteCount: files.get(childPath)?.length ?? 0,
        }));
    },
    async exists(path) {
      await hook?.('exists', path);
      return files.has(path) || directories.has(path);
    },
    async getByteCount(path) {
      await hook?.('getByteCount', path);
      return getContent(path).length;
    },
    async readText(path) {
      await hook?.('readText', path);
      return getContent(path);
    },
    writeText: (path, text) => writeContent('writeText', path, '', text),
    appendText: async (path, text) => writeContent('appendText', path, getContent(path), text),
    writeBase64: (path, base64) => writeContent('writeBase64', path, '', atob(base64)),
    async moveFile(sourcePath, targetPath) {
      await hook?.('moveFile', targetPath);
      checkParentExists(targetPath);
      if (files.has(targetPath)) {
        throw new AppError('writeFailed', `${targetPath} exists`);
      }
      files.set(targetPath, getContent(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(path) {
      await hook?.('deletePath', path);
      files.delete(path);
      if (directories.delete(path)) {
        deleteChildren(path);
      }
    },
    async deleteTemporaryFiles() {
      await hook?.('deleteTemporaryFiles', CACHE_DIRECTORY);
      deleteChildren(CACHE_DIRECTORY);
    },
    async getFreeByteCount() {
      await hook?.('getFreeByteCount', privateDirectory);
      return freeByteCount;
    },
    getUri: path => `file://${path}`,
  };
}
