import type { SkImage } from '@shopify/react-native-skia';
import { clamp } from '../domain/geometry';
import type { PixelRect, Size } from '../types/geometry';
import { getFullRect, intersectRects, roundRectOutward, scaleRect, toSkRect } from './pixelRects';
import {
  createReplacingPaint,
  drawReduced,
  drawToImage,
  type PositionedImage,
} from './rasterImages';
import type { SkiaScope } from './skiaScope';

/** The origin is the frame's top left, so cells stay still under a moving mask. */
export interface CellGrid {
  frameSize: Size;
  /** Frame pixels. Fractional on a reduced frame. */
  cell: Size;
}

function toCellUnits(rect: PixelRect, cell: Size): PixelRect {
  return scaleRect(rect, 1 / cell.width, 1 / cell.height);
}

/** The columns and rows of the cells that `area` touches within the frame. */
function getCellRange({ frameSize, cell }: CellGrid, area: PixelRect): PixelRect {
  return roundRectOutward(toCellUnits(intersectRects(area, getFullRect(frameSize)), cell));
}

/** The frame pixels that `averageCells` reads for `area`. */
export function getCellSourceRect(grid: CellGrid, area: PixelRect): PixelRect {
  return scaleRect(getCellRange(grid, area), grid.cell.width, grid.cell.height);
}

/** Splits off the last cell if the frame's edge cuts it. All values are in cells. */
function splitAtPartialCell(start: number, count: number, frameLength: number) {
  const wholeCount = Math.min(count, Math.floor(frameLength) - start);
  const partialStart = start + wholeCount;
  return [
    { start, count: wholeCount, length: wholeCount },
    { start: partialStart, count: count - wholeCount, length: frameLength - partialStart },
  ].filter(span => span.count > 0);
}

/** A partial cell is stretched to a whole one, so that it averages its own pixels only. */
function sampleCells(
  scope: SkiaScope,
  original: PositionedImage,
  { frameSize, cell }: CellGrid,
  range: PixelRect,
  sampleCount: number,
): SkImage {
  const columnSpans = splitAtPartialCell(range.left, range.width, frameSize.width / cell.width);
  const rowSpans = splitAtPartialCell(range.top, range.height, frameSize.height / cell.height);
  return drawToImage(scope, scaleRect(range, sampleCount, sampleCount), canvas => {
    for (const rows of rowSpans) {
      for (const columns of columnSpans) {
        const sourceRect = {
          left: columns.start * cell.width,
          top: rows.start * cell.height,
          width: columns.length * cell.width,
          height: rows.length * cell.height,
        };
        const targetRect = {
          left: (columns.start - range.left) * sampleCount,
          top: (rows.start - range.top) * sampleCount,
          width: columns.count * sampleCount,
          height: rows.count * sampleCount,
        };
        drawReduced(scope, canvas, original, sourceRect, targetRect);
      }
    }
  });
}

/**
 * An image with one pixel for each cell that `area` touches: the cell's mean colour.
 *
 * Mipmaps ignore the cell borders, so they only reduce a cell to at most `maxSampleCount` pixels a
 * side, which is a power of two. Each bilinear halving after that is an exact mean of four pixels.
 */
export function averageCells(
  scope: SkiaScope,
  original: PositionedImage,
  grid: CellGrid,
  area: PixelRect,
  maxSampleCount: number,
): PositionedImage {
  const { FilterMode, MipmapMode } = scope.skia;
  const range = getCellRange(grid, area);
  const nearestPowerOfTwo = 2 ** Math.round(Math.log2(grid.cell.width));
  let sampleCount = clamp(nearestPowerOfTwo, 1, maxSampleCount);
  let image = sampleCells(scope, original, grid, range, sampleCount);

  const paint = createReplacingPaint(scope);
  for (; sampleCount > 1; sampleCount /= 2) {
    const fullImage = image;
    const fullRect = scaleRect(getFullRect(range), sampleCount, sampleCount);
    const halfRect = scaleRect(fullRect, 0.5, 0.5);
    image = drawToImage(scope, halfRect, canvas =>
      canvas.drawImageRectOptions(
        fullImage,
        toSkRect(fullRect),
        toSkRect(halfRect),
        FilterMode.Linear,
        MipmapMode.None,
        paint,
      ),
    );
  }
  return { image, rect: scaleRect(range, grid.cell.width, grid.cell.height) };
}
