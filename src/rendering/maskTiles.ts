import type { SkSurface } from '@shopify/react-native-skia';
import type { PixelRect, Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';
import { drawEffects } from './drawEffects';
import { getFillSourceRect } from './fills';
import type { MaskLayer } from './maskLayers';
import {
  getFullRect,
  hasOverlap,
  intersectRects,
  roundRectOutward,
  uniteRects,
} from './pixelRects';
import { copyToImage, createSurface } from './rasterImages';
import type { SkiaScope } from './skiaScope';

/** A part of a frame that is masked on its own. */
export interface MaskTile {
  rect: PixelRect;
  /** The original pixels that the tile's layers read. */
  sourceRect: PixelRect;
}

/** Mipmaps are exact means only while the sides are even, and must agree between tiles. */
const SOURCE_ALIGNMENT = 32;

export function planTile(layers: MaskLayer[], frameSize: Size, rect: PixelRect): MaskTile {
  const sourceRect = layers
    .filter(({ bounds }) => hasOverlap(bounds, rect))
    .map(({ fill, bounds }) => getFillSourceRect(fill, frameSize, intersectRects(bounds, rect)))
    .reduce(uniteRects, rect);
  const alignedRect = roundRectOutward(sourceRect, SOURCE_ALIGNMENT);
  return { rect, sourceRect: intersectRects(alignedRect, getFullRect(frameSize)) };
}

/** A surface of the tile's size, which lives as long as `scope`. */
export function drawTile(
  scope: SkiaScope,
  frame: PixelFrame,
  layers: MaskLayer[],
  { rect, sourceRect }: MaskTile,
): SkSurface {
  const image = scope.retainObject(copyToImage(scope.skia, frame, sourceRect), 'Image.MakeImage');
  const surface = createSurface(scope, rect);
  const source = { image, rect: sourceRect, frameSize: frame };
  drawEffects(scope.skia, surface.getCanvas(), source, layers, rect);
  return surface;
}
