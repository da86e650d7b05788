import { MIN_BOX_SIDE_NORM } from '../config/limits';
import type { NormalizedBox, NormalizedPoint } from '../types/geometry';
import { clamp, createBox, getBoxCorners } from './geometry';
import type { BoxHandle } from './hitTest';

/** A box with no area would cover nothing and could not be found again. */
const MIN_DRAGGED_SIDE_NORM = 0.004;

export function enforceMinimumSize(box: NormalizedBox): NormalizedBox {
  return {
    ...box,
    w: Math.max(box.w, MIN_DRAGGED_SIDE_NORM),
    h: Math.max(box.h, MIN_DRAGGED_SIDE_NORM),
  };
}

/** Moves or resizes `box` by the offset from `from` to `to`. A moved box keeps its centre in the frame. */
export function dragBox(
  box: NormalizedBox,
  handle: BoxHandle,
  from: NormalizedPoint,
  to: NormalizedPoint,
): NormalizedBox {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  if (handle.type === 'body') {
    return {
      ...box,
      x: clamp(box.x + deltaX, -box.w / 2, 1 - box.w / 2),
      y: clamp(box.y + deltaY, -box.h / 2, 1 - box.h / 2),
    };
  }
  const corners = getBoxCorners(box);
  const corner = corners[handle.cornerIndex];
  const oppositeCorner = corners[(handle.cornerIndex + 2) % 4];
  return enforceMinimumSize(
    createBox(oppositeCorner, { x: corner.x + deltaX, y: corner.y + deltaY }),
  );
}

export function isTrackableBox(box: NormalizedBox): boolean {
  return box.w >= MIN_BOX_SIDE_NORM && box.h >= MIN_BOX_SIDE_NORM;
}
