import { createMaskIndex } from '../domain/maskIndex';
import { maskFrame } from '../rendering/maskFrame';
import { encodeThumbnail } from '../rendering/thumbnail';
import type { PlatformServices, ThumbnailRenderer } from './interfaces';
import { readStillFrame } from './stillFrames';

/** A card is half the screen wide, at three pixels a point. */
const THUMBNAIL_LONG_SIDE = 640;

export function createThumbnailRenderer({
  skia,
  mediaEngine,
}: Pick<PlatformServices, 'skia' | 'mediaEngine'>): ThumbnailRenderer {
  return {
    async renderProjectThumbnail(source, effectSet) {
      const frame = await readStillFrame(mediaEngine, source, THUMBNAIL_LONG_SIDE, 0);
      maskFrame(skia, frame, source, createMaskIndex(effectSet).getMasksAt(frame.timestampMs));
      return encodeThumbnail(skia, frame, { maxLongSide: THUMBNAIL_LONG_SIDE });
    },
  };
}
