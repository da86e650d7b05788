import { limitSize } from '../../domain/geometry';
import type { PixelFrame, SeekMode } from '../../types/media';
import type { SourceMedia } from '../../types/project';
import type { FrameExtractor, MediaEngine } from '../interfaces';

/** Opens still-frame access to either kind of media. A photo is a clip of one frame. */
async function openFrameReader(
  mediaEngine: MediaEngine,
  source: SourceMedia,
  maxLongSide: number,
): Promise<FrameExtractor> {
  if (source.mediaType === 'video') {
    const size = limitSize(source, maxLongSide);
    return mediaEngine.openFrameExtractor({ sourcePath: source.sourceUri, ...size });
  }
  const frame = await mediaEngine.decodePhoto(source.sourceUri, maxLongSide);
  // A new object for each read, as from a video, so that reading again also draws again.
  return { extractFrame: async () => ({ ...frame }), closeExtractor: async () => undefined };
}

export interface LazyFrameReader {
  readFrame(timestampMs: number, seekMode?: SeekMode): Promise<PixelFrame>;
  /** Releases the decoder. A later read opens a new one. */
  closeReader(): Promise<void>;
}

/** Opens its decoder on the first read, and again after a failure. */
export function createLazyFrameReader(
  mediaEngine: MediaEngine,
  source: SourceMedia,
  maxLongSide: number,
): LazyFrameReader {
  let opening: Promise<FrameExtractor> | undefined;

  async function closeReader() {
    const pendingOpening = opening;
    opening = undefined;
    // A failure to open has already reached the caller of readFrame.
    const extractor = await pendingOpening?.catch(() => undefined);
    await extractor?.closeExtractor();
  }

  async function readFrame(timestampMs: number, seekMode: SeekMode = 'exact') {
    opening ??= openFrameReader(mediaEngine, source, maxLongSide);
    try {
      return await (await opening).extractFrame(timestampMs, seekMode);
    } catch (error) {
      await closeReader();
      throw error;
    }
  }

  return { readFrame, closeReader };
}
