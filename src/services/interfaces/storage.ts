export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

/**
 * Paths are absolute file paths, and text is ASCII. A failed write rejects with `diskFull` or
 * `writeFailed`.
 */
export interface FileSystem {
  /** Holds the projects. Excluded from backups. It may not exist yet. */
  privateDirectory: string;
  /** Holds exports. The share sheet can read it. It may not exist yet. */
  temporaryDirectory: string;
  /** Creates parents too, and accepts an existing directory. */
  makeDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  /** Not atomic: a kill or a failure can leave part of the file. The directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Adds to the end of an existing file. */
  appendText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Rejects if `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a whole directory, and accepts a missing one. */
  deletePath(path: string): Promise<void>;
  /** Deletes `temporaryDirectory` and the files that the picker and the camera left behind. */
  deleteTemporaryFiles(): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** A URI that an `<Image>` can load. */
  getUri(path: string): string;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
