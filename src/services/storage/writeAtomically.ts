import { ignoreError } from '../../domain/errors';
import type { FileSystem } from '../interfaces';
import { PARTIAL_FILE_SUFFIX } from './storageLayout';

/** A file appears at `path`, which must not exist, only once `writeFile` has finished it. */
export async function writeAtomically(
  fileSystem: FileSystem,
  path: string,
  writeFile: (partialPath: string) => Promise<void>,
): Promise<void> {
  const partialPath = path + PARTIAL_FILE_SUFFIX;
  try {
    await writeFile(partialPath);
    await fileSystem.moveFile(partialPath, path);
  } catch (error) {
    await fileSystem.deletePath(partialPath).catch(ignoreError);
    throw error;
  }
}
