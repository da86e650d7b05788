import { limitSize } from '../domain/geometry';
import { createMaskIndex } from '../domain/maskIndex';
import { maskFrame } from '../rendering/maskFrame';
import { encodeThumbnail } from '../rendering/thumbnail';
import type { PixelFrame } from '../types/media';
import type { SourceMedia } from '../types/project';
import { extractSingleFrame } from './extractSingleFrame';
import type { MediaEngine, PlatformServices, ThumbnailRenderer } from './interfaces';

/** A card is half the screen wide, at three pixels a point. */
const THUMBNAIL_LONG_SIDE = 640;

function decodeFirstFrame(mediaEngine: MediaEngine, source: SourceMedia): Promise<PixelFrame> {
  if (source.mediaType === 'photo') {
    return mediaEngine.decodePhoto(source.sourceUri, THUMBNAIL_LONG_SIDE);
  }
  const size = limitSize(source, THUMBNAIL_LONG_SIDE);
  return extractSingleFrame(mediaEngine, { sourcePath: source.sourceUri, ...size }, 0);
}

export function createThumbnailRenderer({
  skia,
  mediaEngine,
}: Pick<PlatformServices, 'skia' | 'mediaEngine'>): ThumbnailRenderer {
  return {
    async renderProjectThumbnail(source, effectSet) {
      const frame = await decodeFirstFrame(mediaEngine, source);
      maskFrame(skia, frame, source, createMaskIndex(effectSet).getMasksAt(frame.timestampMs));
      return encodeThumbnail(skia, frame, { maxLongSide: THUMBNAIL_LONG_SIDE });
    },
  };
}
