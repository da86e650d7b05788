import { clamp, FULL_FRAME, limitSize } from '../domain/geometry';
import type { NormalizedBox, PixelRect, Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';
import { encodeImageAsJpeg } from './jpeg';
import { getFullRect } from './pixelRects';
import { copyToImage, drawReduced, drawToImage } from './rasterImages';
import type { SkiaApi } from './skiaApi';
import { runInScope } from './skiaScope';

export interface ThumbnailOptions {
  /** Clipped to the frame. The default is the whole frame. */
  crop?: NormalizedBox;
  maxLongSide: number;
}

const THUMBNAIL_JPEG_QUALITY = 85;

/** At least one pixel, even for a box that has left the frame. */
function getCropRect({ x, y, w, h }: NormalizedBox, { width, height }: Size): PixelRect {
  const left = clamp(Math.round(x * width), 0, width - 1);
  const top = clamp(Math.round(y * height), 0, height - 1);
  return {
    left,
    top,
    width: clamp(Math.round((x + w) * width), left + 1, width) - left,
    height: clamp(Math.round((y + h) * height), top + 1, height) - top,
  };
}

/** A Base64 JPEG of `frame` as it is, scaled down but never up. */
export function encodeThumbnail(
  skia: SkiaApi,
  frame: PixelFrame,
  { crop = FULL_FRAME, maxLongSide }: ThumbnailOptions,
): string {
  const rect = getCropRect(crop, frame);
  const size = limitSize(rect, maxLongSide);
  return runInScope(skia, scope => {
    const image = scope.retainObject(copyToImage(skia, frame, rect), 'Image.MakeImage');
    const thumbnail = drawToImage(scope, size, canvas =>
      drawReduced(scope, canvas, { image, rect }, rect, getFullRect(size)),
    );
    return encodeImageAsJpeg(skia, thumbnail, THUMBNAIL_JPEG_QUALITY);
  });
}
