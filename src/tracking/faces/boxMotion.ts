import { getBoxCenter } from '../../domain/geometry';
import type { NormalizedBox, NormalizedPoint } from '../../types/geometry';

/** A face that moves this share of its size between samples blurs, and can be imaged twice. */
export const MIN_FAST_MOTION_DISTANCE = 0.4;

export function centerBoxAt({ w, h }: NormalizedBox, center: NormalizedPoint): NormalizedBox {
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}

/** Between the centres, in sizes of `from`. */
export function getRelativeDistance(from: NormalizedBox, to: NormalizedBox): number {
  const fromCenter = getBoxCenter(from);
  const toCenter = getBoxCenter(to);
  return Math.hypot((toCenter.x - fromCenter.x) / from.w, (toCenter.y - fromCenter.y) / from.h);
}
