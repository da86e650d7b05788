import type { FrameExtractorOptions, PixelFrame } from '../types/media';
import type { MediaEngine } from './interfaces';

/** Opens an extractor for the one frame on screen at `timestampMs`, and always closes it. */
export async function extractSingleFrame(
  mediaEngine: MediaEngine,
  options: FrameExtractorOptions,
  timestampMs: number,
): Promise<PixelFrame> {
  const extractor = await mediaEngine.openFrameExtractor(options);
  try {
    return await extractor.extractFrame(timestampMs, 'exact');
  } finally {
    await extractor.closeExtractor();
  }
}
