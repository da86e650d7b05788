import { throwIfAborted } from '../../src/domain/errors';
import type {
  ExportRequest,
  FileSystem,
  PhotoExporter,
  VideoExporter,
} from '../../src/services/interfaces';
import type { JobContext } from '../../src/types/job';
import type { Hook } from './hook';

export interface TimerExporter extends VideoExporter, PhotoExporter {
  estimateExport: PhotoExporter['estimateExport'];
  requests: ExportRequest[];
  /** Runs after each progress report, the first of which is 0.25. */
  setHook(hook: Hook | undefined): void;
}

export const ESTIMATED_BYTE_COUNT = 2_000_000;
const STEP_COUNT = 4;
const STEP_DURATION_MS = 1;

/** Writes a small file, and reports progress on a timer. */
export function createTimerExporter(fileSystem: FileSystem): TimerExporter {
  const requests: ExportRequest[] = [];
  let hook: Hook | undefined;

  async function exportMedia(request: ExportRequest, { signal, onProgress }: JobContext) {
    requests.push(request);
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      await new Promise<void>(resolve => setTimeout(resolve, STEP_DURATION_MS));
      onProgress(step / STEP_COUNT);
      await hook?.();
      throwIfAborted(signal);
    }
    await fileSystem.writeText(request.outputPath, 'export');
  }

  return {
    requests,
    setHook(nextHook) {
      hook = nextHook;
    },
    estimateExport: async ({ width, height }) => ({
      outputSize: { width, height },
      byteCount: ESTIMATED_BYTE_COUNT,
      isScaledDown: false,
    }),
    exportVideo: exportMedia,
    exportPhoto: exportMedia,
  };
}
