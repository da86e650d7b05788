import { getMarginRatio } from '../../domain/effectRules';
import { throwIfAborted } from '../../domain/errors';
import { clamp } from '../../domain/geometry';
import { createTargetFollower } from '../../tracking/target/targetPath';
import { createTargetResult } from '../../tracking/target/targetResult';
import type { TrackingResult } from '../../types/effect';
import type { JobContext } from '../../types/job';
import type { PixelFrame } from '../../types/media';
import type { ObjectTracker, PlatformServices, TrackObjectRequest } from '../interfaces';
import { getDecodeOptions, readStillFrame } from '../stillFrames';
import { traverseBackward, traverseForward } from './frameTraversal';

/** The smallest box that can be drawn is still about 19x11 px, and the cost does not depend on it. */
export const TRACKING_LONG_SIDE = 960;

export function createObjectTracker({
  mediaEngine,
  yieldToEventLoop,
}: Pick<PlatformServices, 'mediaEngine' | 'yieldToEventLoop'>): ObjectTracker {
  async function trackObject(
    { source, timestampMs, box, kind, direction }: TrackObjectRequest,
    { signal, onProgress }: JobContext,
  ): Promise<TrackingResult> {
    const { durationMs, fps } = source;
    if (durationMs === null || fps === null) {
      throw new Error(`source.mediaType must be video, not ${source.mediaType}`);
    }
    if (!(box.w > 0 && box.h > 0 && Number.isFinite(box.x + box.y + box.w + box.h))) {
      throw new Error(`box must be finite and have a positive size: ${JSON.stringify(box)}`);
    }
    const video = getDecodeOptions(source, TRACKING_LONG_SIDE);
    const firstFrame = await readStillFrame(mediaEngine, source, TRACKING_LONG_SIDE, timestampMs);
    throwIfAborted(signal);
    // On turning heads, drift correction exposes more frames than it covers.
    const follower = createTargetFollower(firstFrame, box, { hasDriftCorrection: kind !== 'face' });
    const originMs = firstFrame.timestampMs;
    const destinationMs = direction === 'forward' ? durationMs : 0;

    async function yieldStep(): Promise<void> {
      await yieldToEventLoop();
      throwIfAborted(signal);
    }

    function visitFrame(frame: PixelFrame): boolean {
      onProgress(clamp((frame.timestampMs - originMs) / (destinationMs - originMs), 0, 1));
      return follower.followFrame(frame);
    }

    const traversal = { mediaEngine, video, originMs, signal, visitFrame };
    await (direction === 'forward'
      ? traverseForward(traversal)
      : traverseBackward({ ...traversal, frameRate: fps, yieldStep }));
    const result = await createTargetResult(follower.getPath(), getMarginRatio(kind), yieldStep);
    onProgress(1);
    return result;
  }

  return { trackObject };
}
