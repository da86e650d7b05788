import { clamp } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';

// A box drawn against an edge of the frame usually holds only part of its object. The rest comes
// into view as the object moves inward, beside a box that the tracker keeps on the first part.

/** Share of the frame within which a side counts as lying on the edge. */
const EDGE_TOLERANCE = 0.002;
/** The unseen part is assumed to be at most this many times the drawn one. */
const HIDDEN_PART_RATIO = 1;

type Side = 'left' | 'top' | 'right' | 'bottom';
export type CutSides = Side[];

/** Distance from `side` of the box to that edge of the frame; negative beyond it. */
function getClearance({ x, y, w, h }: NormalizedBox, side: Side): number {
  return { left: x, top: y, right: 1 - x - w, bottom: 1 - y - h }[side];
}

function getHiddenLength({ w, h }: NormalizedBox, side: Side): number {
  return HIDDEN_PART_RATIO * (side === 'left' || side === 'right' ? w : h);
}

/** A side beyond the edge is not cut: that box comes from a track that knew the object's size. */
export function findCutSides(firstBox: NormalizedBox): CutSides {
  const sides: Side[] = ['left', 'top', 'right', 'bottom'];
  return sides.filter(side => Math.abs(getClearance(firstBox, side)) <= EDGE_TOLERANCE);
}

/** Extends each cut side towards its edge of the frame, over the part that may have appeared. */
export function extendCutSides(box: NormalizedBox, cutSides: CutSides): NormalizedBox {
  const getExtension = (side: Side) =>
    cutSides.includes(side) ? clamp(getClearance(box, side), 0, getHiddenLength(box, side)) : 0;
  const left = getExtension('left');
  const top = getExtension('top');
  return {
    x: box.x - left,
    y: box.y - top,
    w: box.w + left + getExtension('right'),
    h: box.h + top + getExtension('bottom'),
  };
}

/** Whether an extension no longer reaches its edge, so that a larger object would show. */
export function isExtensionExhausted(box: NormalizedBox, cutSides: CutSides): boolean {
  return cutSides.some(side => getClearance(box, side) > getHiddenLength(box, side));
}
