import { AppError } from '../../../src/domain/errors';
import type { FileSystem } from '../../../src/services/interfaces';
import { DIRECTORY, type BlobStore } from './blobStore';

export const CACHE_DIRECTORY = '/cache';

/** A new path for a file that the picker or the camera hands over. */
export function createCachePath(extension: string): string {
  return `${CACHE_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createBrowserFileSystem(blobStore: BlobStore): FileSystem {
  const { entriesByPath } = blobStore;

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (entriesByPath.get(getParentPath(path)) !== DIRECTORY) {
      throw new AppError('writeFailed', `The directory of path ${path} does not exist`);
    }
    await blobStore.setEntry(path, blob);
  }

  async function makeDirectory(path: string): Promise<void> {
    if (path !== '' && !entriesByPath.has(path)) {
      await makeDirectory(getParentPath(path));
      await blobStore.setEntry(path, DIRECTORY);
    }
  }

  function deletePath(path: string): Promise<void> {
    const descendantPaths = [...entriesByPath.keys()].filter(key => key.startsWith(`${path}/`));
    return blobStore.deleteEntries([path, ...descendantPaths]);
  }

  return {
    privateDirectory: '/private',
    temporaryDirectory: `${CACHE_DIRECTORY}/exports`,
    makeDirectory,
    deletePath,
    async listDirectory(path) {
      if (entriesByPath.get(path) !== DIRECTORY) {
        throw new Error(`No directory at path ${path}`);
      }
      return [...entriesByPath]
        .filter(([entryPath]) => getParentPath(entryPath) === path)
        .map(([entryPath, entry]) => ({
          name: entryPath.slice(path.length + 1),
          isDirectory: entry === DIRECTORY,
          byteCount: entry === DIRECTORY ? 0 : entry.size,
        }));
    },
    exists: async path => entriesByPath.has(path),
    getByteCount: async path => blobStore.getBlob(path).size,
    readText: async path => blobStore.getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    appendText: async (path, text) => writeBlob(path, new Blob([blobStore.getBlob(path), text])),
    writeBase64: (path, base64) =>
      writeBlob(path, new Blob([Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))])),
    async moveFile(sourcePath, targetPath) {
      if (entriesByPath.has(targetPath)) {
        throw new AppError('writeFailed', `targetPath ${targetPath} exists`);
      }
      await writeBlob(targetPath, blobStore.getBlob(sourcePath));
      await deletePath(sourcePath);
    },
    deleteTemporaryFiles: () => deletePath(CACHE_DIRECTORY),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getUri: blobStore.getUrl,
  };
}
