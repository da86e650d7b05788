import { createStore, delMany, entries, set } from 'idb-keyval';
import { AppError } from '../../../src/domain/errors';

export const DIRECTORY = 'directory';
export type BlobStoreEntry = Blob | typeof DIRECTORY;

/** The stand-ins' shared disk: paths to blobs, kept in IndexedDB. */
export interface BlobStore {
  entriesByPath: ReadonlyMap<string, BlobStoreEntry>;
  /** Throws `mediaMissing` if `path` is not a file. */
  getBlob(path: string): Blob;
  /** An object URL that is valid until the file is replaced or deleted. Empty without a file. */
  getUrl(path: string): string;
  setEntry(path: string, entry: BlobStoreEntry): Promise<void>;
  deleteEntries(paths: string[]): Promise<void>;
}

export async function openBlobStore(): Promise<BlobStore> {
  const database = createStore('veilcut-preview', 'files');
  // A Blob is only a handle. Holding all of them lets `getUrl` be synchronous.
  const entriesByPath = new Map(await entries<string, BlobStoreEntry>(database));
  const urlsByPath = new Map<string, string>();

  function revokeUrl(path: string): void {
    URL.revokeObjectURL(urlsByPath.get(path) ?? '');
    urlsByPath.delete(path);
  }

  return {
    entriesByPath,
    getBlob(path) {
      const entry = entriesByPath.get(path);
      if (!(entry instanceof Blob)) {
        throw new AppError('mediaMissing', `No file at path ${path}`);
      }
      return entry;
    },
    getUrl(path) {
      const entry = entriesByPath.get(path);
      if (entry instanceof Blob && !urlsByPath.has(path)) {
        urlsByPath.set(path, URL.createObjectURL(entry));
      }
      return urlsByPath.get(path) ?? '';
    },
    async setEntry(path, entry) {
      try {
        await set(path, entry, database);
      } catch (error) {
        const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw new AppError(isFull ? 'diskFull' : 'writeFailed', `Writing ${path}: ${error}`);
      }
      revokeUrl(path);
      entriesByPath.set(path, entry);
    },
    async deleteEntries(paths) {
      await delMany(paths, database);
      for (const path of paths) {
        revokeUrl(path);
        entriesByPath.delete(path);
      }
    },
  };
}
