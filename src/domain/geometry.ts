import type { NormalizedBox, NormalizedPoint, Size } from '../types/geometry';

export const FULL_FRAME: NormalizedBox = { x: 0, y: 0, w: 1, h: 1 };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getShortSide(size: Size): number {
  return Math.min(size.width, size.height);
}

export function getLongSide(size: Size): number {
  return Math.max(size.width, size.height);
}

/** Scales `size` down, never up, to whole pixels with a long side of at most `maxLongSide`. */
export function limitSize(size: Size, maxLongSide: number): Size {
  const scale = Math.min(1, maxLongSide / getLongSide(size));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function getBoxCenter(box: NormalizedBox): NormalizedPoint {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 };
}

export function getBoxArea(box: NormalizedBox): number {
  return box.w * box.h;
}

/** Scales `box` about its centre. */
export function scaleBox(box: NormalizedBox, scale: number): NormalizedBox {
  const w = box.w * scale;
  const h = box.h * scale;
  return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h };
}

/** Adds `marginRatio` of the box's size on every side. */
export function addMargin(box: NormalizedBox, marginRatio: number): NormalizedBox {
  return scaleBox(box, 1 + 2 * marginRatio);
}

/** The inverse of `addMargin`. */
export function removeMargin(box: NormalizedBox, marginRatio: number): NormalizedBox {
  return scaleBox(box, 1 / (1 + 2 * marginRatio));
}

export function getIntersectionArea(first: NormalizedBox, second: NormalizedBox): number {
  const w = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const h = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return w > 0 && h > 0 ? w * h : 0;
}

/** Intersection over union. */
export function getIou(first: NormalizedBox, second: NormalizedBox): number {
  const intersectionArea = getIntersectionArea(first, second);
  const unionArea = getBoxArea(first) + getBoxArea(second) - intersectionArea;
  return unionArea > 0 ? intersectionArea / unionArea : 0;
}

/** The smallest box that contains both. */
export function uniteBoxes(first: NormalizedBox, second: NormalizedBox): NormalizedBox {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}

/** `fraction` 0 gives `from`, and 1 gives `to`. */
export function interpolateBox(
  from: NormalizedBox,
  to: NormalizedBox,
  fraction: number,
): NormalizedBox {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    w: from.w + (to.w - from.w) * fraction,
    h: from.h + (to.h - from.h) * fraction,
  };
}

/** The box that has `first` and `second` as opposite corners. */
export function createBox(first: NormalizedPoint, second: NormalizedPoint): NormalizedBox {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    w: Math.abs(first.x - second.x),
    h: Math.abs(first.y - second.y),
  };
}

/** Clockwise from the top left, so that corner `(index + 2) % 4` is opposite corner `index`. */
export function getBoxCorners({ x, y, w, h }: NormalizedBox): NormalizedPoint[] {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

export function clampToFrame({ x, y }: NormalizedPoint): NormalizedPoint {
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** The part of `box` within the frame. It has no area if `box` lies outside. */
export function clipBoxToFrame(box: NormalizedBox): NormalizedBox {
  const { x, y } = clampToFrame(box);
  return { x, y, w: clamp(box.x + box.w, 0, 1) - x, h: clamp(box.y + box.h, 0, 1) - y };
}

/** The smallest box that contains every point. */
export function getPointBounds(points: NormalizedPoint[]): NormalizedBox {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < points.length; index += 1) {
    const { x, y } = points[index];
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return { x: minX, y: minY, w: maxX - minX, h: maxY - minY };
}
