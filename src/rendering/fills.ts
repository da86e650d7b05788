import type { SkPaint, SkShader } from '@shopify/react-native-skia';
import type { PixelRect, Size } from '../types/geometry';
import { averageCells, getCellSourceRect, type CellGrid } from './cellAverages';
import type { LayerFill } from './maskLayers';
import { inflateRect } from './pixelRects';
import {
  createImageShader,
  createReplacingPaint,
  drawToImage,
  type PositionedImage,
} from './rasterImages';
import type { SkiaScope } from './skiaScope';

/** Original pixels, and the size of the whole frame that they are part of. */
export interface FillSource extends PositionedImage {
  frameSize: Size;
}

export interface Fill {
  /** A replacing paint, in frame coordinates. */
  paint: SkPaint;
  /** The same picture, for a mosaic that is cheaper to draw as flat rectangles than to shade. */
  largeCells?: PositionedImage;
}

const SOLID_COLOR = 'black';
/** From this many pixels a side, one Skia call for a cell costs less than shading its pixels. */
const LARGE_CELL_SIZE = 40;
/** The blur that follows hides the error of a rough mean. */
const BLUR_SAMPLE_COUNT = 1;
/** A Gaussian has no visible weight beyond three sigmas. */
const BLUR_RADIUS_IN_SIGMAS = 3;
/**
 * A large blur runs on a copy reduced until its sigma is this many pixels, so its cost does not
 * grow with the strength. Skia's CPU blur rounds sigma to a box width, and has this one exactly.
 */
const REDUCED_SIGMA = 2.5;

/** The cells divide the frame evenly. A thin cell at its edge would get the weight of a whole one. */
function getBlurGrid(sigma: number, frameSize: Size): CellGrid {
  const reduction = Math.max(1, sigma / REDUCED_SIGMA);
  const fitCell = (side: number) => side / Math.ceil(side / reduction);
  return {
    frameSize,
    cell: { width: fitCell(frameSize.width), height: fitCell(frameSize.height) },
  };
}

function getBlurArea(sigma: number, area: PixelRect): PixelRect {
  return inflateRect(area, BLUR_RADIUS_IN_SIGMAS * sigma);
}

/** The original pixels that `fill` depends on within `area`. It can extend past the frame. */
export function getFillSourceRect(fill: LayerFill, frameSize: Size, area: PixelRect): PixelRect {
  switch (fill.style) {
    case 'mosaic':
      return getCellSourceRect({ frameSize, cell: fill.cell }, area);
    case 'blur':
      return getCellSourceRect(getBlurGrid(fill.sigma, frameSize), getBlurArea(fill.sigma, area));
    case 'solid':
      return area;
  }
}

function createBlurShader(
  scope: SkiaScope,
  source: FillSource,
  sigma: number,
  area: PixelRect,
): SkShader {
  const { Skia, TileMode } = scope.skia;
  const grid = getBlurGrid(sigma, source.frameSize);
  const reduced = averageCells(scope, source, grid, getBlurArea(sigma, area), BLUR_SAMPLE_COUNT);
  const { cell } = grid;
  const filter = Skia.ImageFilter.MakeBlur(sigma / cell.width, sigma / cell.height, TileMode.Clamp);
  const paint = createReplacingPaint(scope);
  paint.setImageFilter(scope.retainObject(filter, 'ImageFilter.MakeBlur'));
  const size = { width: reduced.image.width(), height: reduced.image.height() };
  const image = drawToImage(scope, size, canvas => canvas.drawImage(reduced.image, 0, 0, paint));
  return createImageShader(scope, { image, rect: reduced.rect }, 'linear');
}

/** The result is valid within `area`. */
export function createFill(
  scope: SkiaScope,
  source: FillSource,
  fill: LayerFill,
  area: PixelRect,
): Fill {
  const paint = createReplacingPaint(scope);
  if (fill.style === 'solid') {
    paint.setColor(scope.skia.Skia.Color(SOLID_COLOR));
    return { paint };
  }
  if (fill.style === 'blur') {
    paint.setShader(createBlurShader(scope, source, fill.sigma, area));
    return { paint };
  }
  const grid = { frameSize: source.frameSize, cell: fill.cell };
  const cells = averageCells(scope, source, grid, area, fill.sampleCount);
  paint.setShader(createImageShader(scope, cells, 'nearest'));
  return { paint, largeCells: fill.cell.width >= LARGE_CELL_SIZE ? cells : undefined };
}
