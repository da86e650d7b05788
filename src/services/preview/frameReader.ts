import { ignoreError } from '../../domain/errors';
import type { PixelFrame, SeekMode } from '../../types/media';
import type { SourceMedia } from '../../types/project';
import type { FrameExtractor, MediaEngine } from '../interfaces';
import { openSourceExtractor } from '../stillFrames';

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
    const extractor = await pendingOpening?.catch(ignoreError);
    await extractor?.closeExtractor();
  }

  async function readFrame(timestampMs: number, seekMode: SeekMode = 'exact') {
    opening ??= openSourceExtractor(mediaEngine, source, maxLongSide);
    try {
      return await (await opening).extractFrame(timestampMs, seekMode);
    } catch (error) {
      await closeReader();
      throw error;
    }
  }

  return { readFrame, closeReader };
}
