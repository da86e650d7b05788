import type { SkImage } from '@shopify/react-native-skia';
import type { Mask } from '../types/effect';
import type { Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';
import { getMaskLayers, type MaskLayer } from './maskLayers';
import { drawTile, planTile, type MaskTile } from './maskTiles';
import { getFullRect } from './pixelRects';
import { copyToImage, type PositionedImage } from './rasterImages';
import type { SkiaApi } from './skiaApi';
import { requireResult, runInScope } from './skiaScope';

function renderTileImage(
  skia: SkiaApi,
  frame: PixelFrame,
  layers: MaskLayer[],
  tile: MaskTile,
): SkImage {
  return runInScope(skia, scope =>
    requireResult(
      drawTile(scope, frame, layers, tile).makeImageSnapshot(),
      'Surface.makeImageSnapshot',
    ),
  );
}

/** A raster image of `frame` under `masks`, which the caller disposes. `frame` is not changed. */
export function renderMaskedImage(
  skia: SkiaApi,
  frame: PixelFrame,
  sourceSize: Size,
  masks: Mask[],
): SkImage {
  const rect = getFullRect(frame);
  const layers = getMaskLayers(masks, frame, sourceSize);
  return layers.length === 0
    ? copyToImage(skia, frame, rect)
    : renderTileImage(skia, frame, layers, { rect, sourceRect: rect });
}

/**
 * The part of the masked frame that `addedMask` changes, or `undefined` if it is outside the frame.
 * A stroke under the finger then costs its own area, and not the frame with every other mask.
 */
export function renderMaskPatch(
  skia: SkiaApi,
  frame: PixelFrame,
  sourceSize: Size,
  masks: Mask[],
  addedMask: Mask,
): PositionedImage | undefined {
  const [addedLayer] = getMaskLayers([addedMask], frame, sourceSize);
  if (!addedLayer) {
    return undefined;
  }
  const layers = getMaskLayers([...masks, addedMask], frame, sourceSize);
  const tile = planTile(layers, frame, addedLayer.bounds);
  return { image: renderTileImage(skia, frame, layers, tile), rect: tile.rect };
}
