import type { SkImage } from '@shopify/react-native-skia';
import type { Mask } from '../types/effect';
import type { Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';
import { drawEffects } from './drawEffects';
import { getMaskLayers } from './maskLayers';
import { getFullRect } from './pixelRects';
import { copyToImage, createSurface } from './rasterImages';
import type { SkiaApi } from './skiaApi';
import { requireResult, runInScope } from './skiaScope';

/** A raster image of `frame` under `masks`, which the caller disposes. `frame` is not changed. */
export function renderMaskedImage(
  skia: SkiaApi,
  frame: PixelFrame,
  sourceSize: Size,
  masks: Mask[],
): SkImage {
  const rect = getFullRect(frame);
  const layers = getMaskLayers(masks, frame, sourceSize);
  if (layers.length === 0) {
    return copyToImage(skia, frame, rect);
  }
  return runInScope(skia, scope => {
    const image = scope.retainObject(copyToImage(skia, frame, rect), 'Image.MakeImage');
    const surface = createSurface(scope, frame);
    drawEffects(skia, surface.getCanvas(), { image, rect, frameSize: frame }, layers, rect);
    return requireResult(surface.makeImageSnapshot(), 'Surface.makeImageSnapshot');
  });
}
