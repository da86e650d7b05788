import { toJpegDataUri } from '../../rendering/jpeg';
import { encodeThumbnail } from '../../rendering/thumbnail';
import type { JobContext } from '../../types/job';
import type { SourceMedia } from '../../types/project';
import type { PlatformServices } from '../interfaces';
import { createLazyFrameReader } from './frameReader';

export const FILMSTRIP_FRAME_COUNT = 7;
const FILMSTRIP_LONG_SIDE = 192;
/** A shorter clip can have fewer sync frames than the strip has pictures. */
const MIN_KEYFRAME_SEEK_DURATION_MS = 60_000;

/** Delivers evenly spaced pictures of a video from left to right, as data URIs. */
export async function loadFilmstrip(
  { mediaEngine, skia }: Pick<PlatformServices, 'mediaEngine' | 'skia'>,
  source: SourceMedia,
  signal: JobContext['signal'],
  onPicture: (uri: string) => void,
): Promise<void> {
  const durationMs = source.durationMs ?? 0;
  const seekMode = durationMs >= MIN_KEYFRAME_SEEK_DURATION_MS ? 'keyframe' : 'exact';
  const reader = createLazyFrameReader(mediaEngine, source, FILMSTRIP_LONG_SIDE);
  try {
    for (let index = 0; index < FILMSTRIP_FRAME_COUNT; index += 1) {
      const timestampMs = (durationMs * (index + 0.5)) / FILMSTRIP_FRAME_COUNT;
      const frame = await reader.readFrame(timestampMs, seekMode);
      if (signal.aborted) {
        return;
      }
      onPicture(toJpegDataUri(encodeThumbnail(skia, frame, { maxLongSide: FILMSTRIP_LONG_SIDE })));
    }
  } finally {
    await reader.closeReader();
  }
}
