import { BYTES_PER_PIXEL } from '../domain/pixels';
import type { Mask } from '../types/effect';
import type { PixelRect, Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';
import { getMaskLayers, type MaskLayer } from './maskLayers';
import { drawTile, planTile, type MaskTile } from './maskTiles';
import { hasOverlap, mergeRects, splitRect } from './pixelRects';
import { readCanvasPixels } from './rasterImages';
import type { SkiaApi } from './skiaApi';
import { runInScope } from './skiaScope';

/** Bounds the duration and the memory of one step. */
const MAX_TILE_SIDE = 1024;

function planMaskTiles(layers: MaskLayer[], frameSize: Size): MaskTile[] {
  return mergeRects(layers.map(layer => layer.bounds))
    .flatMap(rect => splitRect(rect, MAX_TILE_SIDE))
    .map(rect => planTile(layers, frameSize, rect));
}

function renderTile(
  skia: SkiaApi,
  frame: PixelFrame,
  layers: MaskLayer[],
  tile: MaskTile,
): Uint8Array {
  return runInScope(skia, scope =>
    readCanvasPixels(skia, drawTile(scope, frame, layers, tile).getCanvas(), tile.rect),
  );
}

function pastePixels(frame: PixelFrame, rect: PixelRect, pixels: Uint8Array): void {
  const framePixels = new Uint8Array(frame.pixels);
  const rowByteCount = rect.width * BYTES_PER_PIXEL;
  for (let row = 0; row < rect.height; row += 1) {
    const offset = ((rect.top + row) * frame.width + rect.left) * BYTES_PER_PIXEL;
    framePixels.set(pixels.subarray(row * rowByteCount, (row + 1) * rowByteCount), offset);
  }
}

/**
 * Splits the masking of `frame` into short steps, so that a job can yield between them. The frame
 * is masked only after all of them have run, in order.
 */
export function getMaskSteps(
  skia: SkiaApi,
  frame: PixelFrame,
  sourceSize: Size,
  masks: Mask[],
): (() => void)[] {
  const layers = getMaskLayers(masks, frame, sourceSize);
  const tiles = planMaskTiles(layers, frame);
  const renderedTiles = new Map<PixelRect, Uint8Array>();

  return tiles.map((tile, tileIndex) => () => {
    renderedTiles.set(tile.rect, renderTile(skia, frame, layers, tile));
    // A tile replaces its original pixels only once no later tile reads them.
    const laterTiles = tiles.slice(tileIndex + 1);
    renderedTiles.forEach((pixels, rect) => {
      if (!laterTiles.some(({ sourceRect }) => hasOverlap(sourceRect, rect))) {
        pastePixels(frame, rect, pixels);
        renderedTiles.delete(rect);
      }
    });
  });
}

/** Masks `frame` in place. The cost follows the masked area, and not the frame's size. */
export function maskFrame(skia: SkiaApi, frame: PixelFrame, sourceSize: Size, masks: Mask[]): void {
  getMaskSteps(skia, frame, sourceSize, masks).forEach(runStep => runStep());
}
