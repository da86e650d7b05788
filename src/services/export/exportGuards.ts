import { AppError, ignoreError, throwIfAborted } from '../../domain/errors';
import { FREE_SPACE_FACTOR } from '../../domain/exportParameters';
import type { JobContext } from '../../types/job';
import type { ExportRequest } from '../interfaces';
import type { ExportFileSystem } from './exportServices';

export async function checkFreeSpace(
  fileSystem: ExportFileSystem,
  estimatedByteCount: number,
): Promise<void> {
  const requiredByteCount = FREE_SPACE_FACTOR * estimatedByteCount;
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    const message = `The export needs ${requiredByteCount} free bytes, and ${freeByteCount} are free`;
    throw new AppError('diskFull', message);
  }
}

/** Runs `writeOutput`. After an error or a cancel, however late, there is no output file. */
export async function runFailingClosed(
  fileSystem: ExportFileSystem,
  { source, outputPath }: ExportRequest,
  job: JobContext,
  writeOutput: () => Promise<void>,
): Promise<void> {
  if (outputPath === source.sourceUri) {
    throw new Error(`outputPath ${outputPath} is the source`);
  }
  try {
    throwIfAborted(job.signal);
    if (!(await fileSystem.exists(source.sourceUri))) {
      throw new AppError('mediaMissing', `The source ${source.sourceUri} does not exist`);
    }
    await writeOutput();
    throwIfAborted(job.signal);
  } catch (error) {
    // The first error is the cause to report. If the deletion fails, the next launch repeats it.
    await fileSystem.deletePath(outputPath).catch(ignoreError);
    throw error;
  }
  job.onProgress(1);
}
