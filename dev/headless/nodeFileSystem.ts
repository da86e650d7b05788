import { existsSync } from 'node:fs';
import { rm, stat, statfs, writeFile } from 'node:fs/promises';
import { AppError } from '../../src/domain/errors';
import type { ExportFileSystem } from '../../src/services/export/exportServices';

/** The file operations of an export. Free space is measured on the volume of `outputDirectory`. */
export function createNodeFileSystem(outputDirectory: string): ExportFileSystem {
  return {
    exists: async path => existsSync(path),
    deletePath: path => rm(path, { force: true }),
    getByteCount: async path => (await stat(path)).size,
    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(outputDirectory);
      return bavail * bsize;
    },
    writeBase64: (path, base64) =>
      writeFile(path, base64, 'base64').catch((error: NodeJS.ErrnoException) => {
        throw new AppError(error.code === 'ENOSPC' ? 'diskFull' : 'writeFailed', error.message);
      }),
  };
}
