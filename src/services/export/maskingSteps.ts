import { throwIfAborted } from '../../domain/errors';
import { getMaskSteps } from '../../rendering/maskFrame';
import type { Mask } from '../../types/effect';
import type { Size } from '../../types/geometry';
import type { JobContext } from '../../types/job';
import type { PixelFrame } from '../../types/media';
import type { ExportServices } from './exportServices';

/** Half of the 30 ms for which a job may hold the thread, which leaves room for the next step. */
const YIELD_INTERVAL_MS = 15;

/** Masks `frame` in place, and lets playback and Cancel run between the tiles of a large mask. */
export async function maskFrameInSteps(
  { skia, yieldToEventLoop }: ExportServices,
  frame: PixelFrame,
  sourceSize: Size,
  masks: Mask[],
  job: Pick<JobContext, 'signal'> & Partial<JobContext>,
): Promise<void> {
  let resumedAtMs = Date.now();
  const steps = getMaskSteps(skia, frame, sourceSize, masks);
  for (const [stepIndex, runStep] of steps.entries()) {
    if (Date.now() - resumedAtMs > YIELD_INTERVAL_MS) {
      job.onProgress?.(stepIndex / steps.length);
      await yieldToEventLoop();
      throwIfAborted(job.signal);
      resumedAtMs = Date.now();
    }
    runStep();
  }
}
