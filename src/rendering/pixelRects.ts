import type { SkRect } from '@shopify/react-native-skia';
import type { NormalizedBox, PixelRect, Size } from '../types/geometry';

/** Keeps 0.3 * 100 from rounding up to 31. */
const ROUNDING_TOLERANCE = 1e-6;

export function getFullRect({ width, height }: Size): PixelRect {
  return { left: 0, top: 0, width, height };
}

export function toPixelRect({ x, y, w, h }: NormalizedBox, { width, height }: Size): PixelRect {
  return { left: x * width, top: y * height, width: w * width, height: h * height };
}

export function toSkRect({ left, top, width, height }: PixelRect): SkRect {
  return { x: left, y: top, width, height };
}

export function inflateRect(rect: PixelRect, outset: number): PixelRect {
  return {
    left: rect.left - outset,
    top: rect.top - outset,
    width: rect.width + 2 * outset,
    height: rect.height + 2 * outset,
  };
}

export function scaleRect(rect: PixelRect, scaleX: number, scaleY: number): PixelRect {
  return {
    left: rect.left * scaleX,
    top: rect.top * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

/** The smallest rectangle that contains `rect` and whose edges are multiples of `step`. */
export function roundRectOutward(rect: PixelRect, step = 1): PixelRect {
  const left = Math.floor(rect.left / step + ROUNDING_TOLERANCE) * step;
  const top = Math.floor(rect.top / step + ROUNDING_TOLERANCE) * step;
  return {
    left,
    top,
    width: Math.ceil((rect.left + rect.width) / step - ROUNDING_TOLERANCE) * step - left,
    height: Math.ceil((rect.top + rect.height) / step - ROUNDING_TOLERANCE) * step - top,
  };
}

/** The result is empty if the two are disjoint. */
export function intersectRects(first: PixelRect, second: PixelRect): PixelRect {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  return {
    left,
    top,
    width: Math.min(first.left + first.width, second.left + second.width) - left,
    height: Math.min(first.top + first.height, second.top + second.height) - top,
  };
}

export function isEmptyRect(rect: PixelRect): boolean {
  return rect.width <= 0 || rect.height <= 0;
}

export function hasOverlap(first: PixelRect, second: PixelRect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

export function uniteRects(first: PixelRect, second: PixelRect): PixelRect {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  return {
    left,
    top,
    width: Math.max(first.left + first.width, second.left + second.width) - left,
    height: Math.max(first.top + first.height, second.top + second.height) - top,
  };
}

/** Replaces intersecting rectangles by their union, until no two intersect. */
export function mergeRects(rects: PixelRect[]): PixelRect[] {
  const disjointRects: PixelRect[] = [];
  for (let union of rects) {
    const findOverlapIndex = () => disjointRects.findIndex(other => hasOverlap(union, other));
    for (let index = findOverlapIndex(); index >= 0; index = findOverlapIndex()) {
      union = uniteRects(union, disjointRects.splice(index, 1)[0]);
    }
    disjointRects.push(union);
  }
  return disjointRects;
}

/** Tiles of at most `maxSide` pixels a side, row by row. */
export function splitRect(rect: PixelRect, maxSide: number): PixelRect[] {
  const tiles: PixelRect[] = [];
  for (let top = rect.top; top < rect.top + rect.height; top += maxSide) {
    for (let left = rect.left; left < rect.left + rect.width; left += maxSide) {
      tiles.push(intersectRects(rect, { left, top, width: maxSide, height: maxSide }));
    }
  }
  return tiles;
}
