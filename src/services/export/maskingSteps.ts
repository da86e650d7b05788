import { throwIfAborted } from '../../domain/errors';
import { getMaskSteps } from '../../rendering/maskFrame';
import type { Mask } from '../../types/effect';
import type { JobContext } from '../../types/job';
import type { PixelFrame } from '../../types/media';
import type { SourceMedia } from '../../types/project';
import type { ExportServices } from './exportGuards';

/** Half of the 30 ms for which a job may hold the thread, which leaves room for the next step. */
const YIELD_INTERVAL_MS = 15;

/** Masks `frame` in place, and lets playback and Cancel run between the tiles of a large mask. */
export async function maskFrameInSteps(
  { skia, fileSystem }: ExportServices,
  frame: PixelFrame,
  source: SourceMedia,
  masks: Mask[],
  job: Pick<JobContext, 'signal'> & Partial<JobContext>,
): Promise<void> {
  let resumedAtMs = Date.now();
  const steps = getMaskSteps(skia, frame, source, masks);
  for (const [stepIndex, runStep] of steps.entries()) {
    if (Date.now() - resumedAtMs > YIELD_INTERVAL_MS) {
      job.onProgress?.(stepIndex / steps.length);
      // Any native call returns to the event loop. A resolved promise does not, and Android
      // pauses timers in the background.
      await fileSystem.exists(source.sourceUri);
      throwIfAborted(job.signal);
      resumedAtMs = Date.now();
    }
    runStep();
  }
}
