import { limitSize } from '../domain/geometry';
import type { FrameExtractorOptions, PixelFrame } from '../types/media';
import type { SourceMedia } from '../types/project';
import type { FrameExtractor, MediaEngine } from './interfaces';

/** A `maxLongSide` for a frame whose pixels are not used. */
export const DISCARDED_FRAME_LONG_SIDE = 64;

/** Makes an extractor or a session decode `source` with a long side of at most `maxLongSide`. */
export function getDecodeOptions(source: SourceMedia, maxLongSide: number): FrameExtractorOptions {
  return { sourcePath: source.sourceUri, ...limitSize(source, maxLongSide) };
}

/** Opens an extractor on either kind of media. A photo is a clip of one frame. */
export async function openSourceExtractor(
  mediaEngine: MediaEngine,
  source: SourceMedia,
  maxLongSide: number,
): Promise<FrameExtractor> {
  if (source.mediaType === 'video') {
    return mediaEngine.openFrameExtractor(getDecodeOptions(source, maxLongSide));
  }
  const frame = await mediaEngine.decodePhoto(source.sourceUri, maxLongSide);
  // A new object for each read, as from a video, so that reading again also draws again.
  return { extractFrame: async () => ({ ...frame }), closeExtractor: async () => undefined };
}

/** Decodes the one frame on screen at `timestampMs`, and always releases the decoder. */
export async function readStillFrame(
  mediaEngine: MediaEngine,
  source: SourceMedia,
  maxLongSide: number,
  timestampMs: number,
): Promise<PixelFrame> {
  const extractor = await openSourceExtractor(mediaEngine, source, maxLongSide);
  try {
    return await extractor.extractFrame(timestampMs, 'exact');
  } finally {
    await extractor.closeExtractor();
  }
}
