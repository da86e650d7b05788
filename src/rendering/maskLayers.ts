import {
  FEATHER_WIDTH_PX,
  getBlurSigma,
  getCellSize,
  getStrokeRadius,
} from '../domain/effectRules';
import { AppError } from '../domain/errors';
import { getPointBounds } from '../domain/geometry';
import type { Mask, MaskShape } from '../types/effect';
import type { NormalizedPoint, PixelRect, Size } from '../types/geometry';
import {
  getFullRect,
  inflateRect,
  intersectRects,
  isEmptyRect,
  roundRectOutward,
  toPixelRect,
} from './pixelRects';

export type LayerFill =
  | { style: 'mosaic'; cell: Size; sampleCount: number }
  | { style: 'blur'; sigma: number }
  | { style: 'solid' };

export type LayerShape =
  | { type: 'box'; rect: PixelRect }
  | { type: 'stroke'; points: NormalizedPoint[]; radius: number; rect: PixelRect };

/** A mask converted to the pixels of the frame that it is drawn on. */
export interface MaskLayer {
  fill: LayerFill;
  shape: LayerShape;
  featherWidth: number;
  /** Whole pixels within the frame that the layer can change, feather included. */
  bounds: PixelRect;
}

/** A pixel is painted if its centre is covered. This widens a stroke to the pixels it touches. */
const STROKE_OUTSET_PX = 0.5;
/** Samples along a cell's side. On a reduced frame, speed matters more than a few colour levels. */
const EXPORT_SAMPLE_COUNT = 16;
const PREVIEW_SAMPLE_COUNT = 4;
/** An export can be a pixel smaller than its source, because its sides are even. */
const EXPORT_MIN_SCALE = 0.99;

/** The size of the detail that a mask removes, in source pixels. */
function getRemovedDetailSize({ style, strength }: Mask, sourceSize: Size): number {
  if (style === 'solid') {
    return Number.MAX_SAFE_INTEGER;
  }
  // At equal strength, a cell is twice the sigma.
  return style === 'mosaic'
    ? getCellSize(sourceSize, strength)
    : 2 * getBlurSigma(sourceSize, strength);
}

function getFill({ style, strength }: Mask, frameSize: Size, sourceSize: Size): LayerFill {
  if (style === 'solid') {
    return { style };
  }
  const scaleX = frameSize.width / sourceSize.width;
  const scaleY = frameSize.height / sourceSize.height;
  if (style === 'blur') {
    return { style, sigma: getBlurSigma(sourceSize, strength) * Math.max(scaleX, scaleY) };
  }
  const cellSize = getCellSize(sourceSize, strength);
  return {
    style,
    cell: { width: cellSize * scaleX, height: cellSize * scaleY },
    sampleCount: scaleX < EXPORT_MIN_SCALE ? PREVIEW_SAMPLE_COUNT : EXPORT_SAMPLE_COUNT,
  };
}

function getShape(shape: MaskShape, frameSize: Size): LayerShape {
  if (shape.type === 'box') {
    return { type: 'box', rect: roundRectOutward(toPixelRect(shape.box, frameSize)) };
  }
  const radius = getStrokeRadius(shape.widthNorm, frameSize) + STROKE_OUTSET_PX;
  const rect = inflateRect(toPixelRect(getPointBounds(shape.points), frameSize), radius);
  return { type: 'stroke', points: shape.points, radius, rect };
}

function createLayer(mask: Mask, frameSize: Size, sourceSize: Size): MaskLayer {
  const shape = getShape(mask.shape, frameSize);
  const { left, top, width, height } = shape.rect;
  // Skia silently draws nothing for such values.
  if (!Number.isFinite(left + top + width + height + mask.strength) || width < 0 || height < 0) {
    const values = JSON.stringify({ ...shape.rect, strength: mask.strength });
    throw new AppError('renderFailed', `A ${shape.type} mask has invalid values: ${values}`);
  }
  const featherWidth = (FEATHER_WIDTH_PX * frameSize.width) / sourceSize.width;
  const featheredRect = roundRectOutward(inflateRect(shape.rect, featherWidth));
  return {
    fill: getFill(mask, frameSize, sourceSize),
    shape,
    featherWidth,
    bounds: intersectRects(featheredRect, getFullRect(frameSize)),
  };
}

/**
 * The masks that touch the frame, in drawing order. Every layer reads original pixels, so a weak
 * one on top would bring detail back: the strongest comes last, and solid after all.
 */
export function getMaskLayers(masks: Mask[], frameSize: Size, sourceSize: Size): MaskLayer[] {
  return masks
    .map(mask => ({ mask, detailSize: getRemovedDetailSize(mask, sourceSize) }))
    .sort((first, second) => first.detailSize - second.detailSize)
    .map(({ mask }) => createLayer(mask, frameSize, sourceSize))
    .filter(layer => !isEmptyRect(layer.bounds));
}
