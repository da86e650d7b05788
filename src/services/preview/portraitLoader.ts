import { choosePortraitTimestamp, getPortraitCrop } from '../../domain/facePortrait';
import { toJpegDataUri } from '../../rendering/jpeg';
import { encodeThumbnail } from '../../rendering/thumbnail';
import type { Keyframe, TimeSpan } from '../../types/effect';
import type { JobContext } from '../../types/job';
import type { SourceMedia } from '../../types/project';
import type { PlatformServices } from '../interfaces';
import { createLazyFrameReader } from './frameReader';

const FRAME_LONG_SIDES = { video: 1920, photo: 3072 };
const PORTRAIT_SIDE = 256;

export interface PortraitLoader {
  /** A data URI of the unmasked face, or `undefined` if `signal` aborted before its turn. */
  loadPortrait(
    effect: TimeSpan,
    keyframes: Keyframe[],
    signal: JobContext['signal'],
  ): Promise<string | undefined>;
}

/**
 * Loads one portrait at a time, and holds a decoder only while requests are queued. Portraits stay
 * in memory and are never written to disk, because they are unmasked.
 */
export function createPortraitLoader(
  { mediaEngine, skia }: Pick<PlatformServices, 'mediaEngine' | 'skia'>,
  source: SourceMedia,
): PortraitLoader {
  const reader = createLazyFrameReader(mediaEngine, source, FRAME_LONG_SIDES[source.mediaType]);
  const urisByKeyframes = new WeakMap<Keyframe[], string>();
  let queue: Promise<unknown> = Promise.resolve();
  let queuedCount = 0;

  async function renderPortrait(effect: TimeSpan, keyframes: Keyframe[]) {
    const frame = await reader.readFrame(choosePortraitTimestamp(effect, keyframes));
    const crop = getPortraitCrop(keyframes, frame.timestampMs, source);
    const uri = toJpegDataUri(encodeThumbnail(skia, frame, { crop, maxLongSide: PORTRAIT_SIDE }));
    urisByKeyframes.set(keyframes, uri);
    return uri;
  }

  async function finishRequest() {
    queuedCount -= 1;
    if (queuedCount === 0) {
      await reader.closeReader();
    }
  }

  return {
    async loadPortrait(effect, keyframes, signal) {
      if (urisByKeyframes.has(keyframes)) {
        return urisByKeyframes.get(keyframes);
      }
      queuedCount += 1;
      const request = queue.then(() =>
        signal.aborted ? undefined : renderPortrait(effect, keyframes),
      );
      queue = request.then(finishRequest, finishRequest);
      return request;
    },
  };
}
