import type { MaskShape } from '../types/effect';
import type { NormalizedBox, ViewPoint, ViewRect } from '../types/geometry';
import { getStrokeRadius } from './effectRules';
import { clamp, getBoxCorners, getPointBounds } from './geometry';
import type { Region } from './maskIndex';
import { getViewDistance, toViewPoint, toViewRect } from './viewport';

/** Points by which a touch may miss: half of a 44 pt target. */
const TOUCH_TOLERANCE = 22;

/** The rectangle around a shape, the stroke's width included. */
export function getShapeBounds(shape: MaskShape, frameRect: ViewRect): ViewRect {
  if (shape.type === 'box') {
    return toViewRect(shape.box, frameRect);
  }
  const rect = toViewRect(getPointBounds(shape.points), frameRect);
  const radius = getStrokeRadius(shape.widthNorm, frameRect);
  return {
    viewX: rect.viewX - radius,
    viewY: rect.viewY - radius,
    width: rect.width + 2 * radius,
    height: rect.height + 2 * radius,
  };
}

function getDistanceToRect(point: ViewPoint, rect: ViewRect): number {
  return getViewDistance(point, {
    viewX: clamp(point.viewX, rect.viewX, rect.viewX + rect.width),
    viewY: clamp(point.viewY, rect.viewY, rect.viewY + rect.height),
  });
}

function getDistanceToSegment(point: ViewPoint, start: ViewPoint, end: ViewPoint): number {
  const deltaX = end.viewX - start.viewX;
  const deltaY = end.viewY - start.viewY;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (point.viewX - start.viewX) * deltaX + (point.viewY - start.viewY) * deltaY;
  const fraction = squaredLength > 0 ? clamp(projection / squaredLength, 0, 1) : 0;
  return getViewDistance(point, {
    viewX: start.viewX + deltaX * fraction,
    viewY: start.viewY + deltaY * fraction,
  });
}

/** 0 inside the shape. */
function getDistanceToShape(point: ViewPoint, shape: MaskShape, frameRect: ViewRect): number {
  if (shape.type === 'box') {
    return getDistanceToRect(point, toViewRect(shape.box, frameRect));
  }
  const vertices = shape.points.map(vertex => toViewPoint(vertex, frameRect));
  const distances = vertices.map((vertex, index) =>
    getDistanceToSegment(point, vertices[Math.max(index - 1, 0)], vertex),
  );
  return Math.max(0, Math.min(...distances) - getStrokeRadius(shape.widthNorm, frameRect));
}

/** The nearest region. Of several under the finger the smallest wins, so each stays reachable. */
export function findRegionAt(
  regions: Region[],
  point: ViewPoint,
  frameRect: ViewRect,
): Region | undefined {
  const hits = regions
    .map(region => ({ region, bounds: getShapeBounds(region.shape, frameRect) }))
    .filter(({ bounds }) => getDistanceToRect(point, bounds) <= TOUCH_TOLERANCE)
    .map(({ region, bounds }) => ({
      region,
      area: bounds.width * bounds.height,
      distance: getDistanceToShape(point, region.shape, frameRect),
    }))
    .filter(({ distance }) => distance <= TOUCH_TOLERANCE)
    .sort((first, second) => first.distance - second.distance || first.area - second.area);
  return hits.length > 0 ? hits[0].region : undefined;
}

export type BoxHandle = { type: 'body' } | { type: 'corner'; cornerIndex: number };

/** The part of `box` that a touch drags. The middle of even a tiny box moves it. */
export function findBoxHandleAt(
  box: NormalizedBox,
  point: ViewPoint,
  frameRect: ViewRect,
): BoxHandle | undefined {
  const rect = toViewRect(box, frameRect);
  const center = { viewX: rect.viewX + rect.width / 2, viewY: rect.viewY + rect.height / 2 };
  const cornerDistances = getBoxCorners(box).map(corner =>
    getViewDistance(point, toViewPoint(corner, frameRect)),
  );
  const cornerDistance = Math.min(...cornerDistances);
  if (cornerDistance <= TOUCH_TOLERANCE && cornerDistance < getViewDistance(point, center)) {
    return { type: 'corner', cornerIndex: cornerDistances.indexOf(cornerDistance) };
  }
  return getDistanceToRect(point, rect) <= TOUCH_TOLERANCE / 2 ? { type: 'body' } : undefined;
}
