import type { Effect, Keyframe } from '../types/effect';
import type { NormalizedBox, Size } from '../types/geometry';
import {
  clamp,
  FULL_FRAME,
  getBoxArea,
  getBoxCenter,
  getIntersectionArea,
  getShortSide,
} from './geometry';
import { getBoxAt, sampleKeyframe } from './keyframes';

/** Shares of a face's span. The ends are left out: there it is entering, leaving or turned away. */
const CANDIDATE_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];

/** Prefers a face that was detected with confidence and is wholly in the frame, then a large one. */
function scorePortrait(keyframe: Keyframe): number {
  const area = getBoxArea(keyframe);
  const visibleShare = getIntersectionArea(keyframe, FULL_FRAME) / area;
  return (keyframe.confidence * visibleShare) ** 2 * area ** 0.25;
}

/** The time at which a face is easiest to recognize. */
export function choosePortraitTimestamp(
  { startMs, endMs }: Pick<Effect, 'startMs' | 'endMs'>,
  keyframes: Keyframe[],
): number {
  return CANDIDATE_FRACTIONS.map(fraction =>
    sampleKeyframe(keyframes, Math.round(startMs + (endMs - startMs) * fraction)),
  ).reduce((best, candidate) => (scorePortrait(candidate) > scorePortrait(best) ? candidate : best))
    .tMs;
}

/** A square of the frame around the face. */
export function getPortraitCrop(
  keyframes: Keyframe[],
  timestampMs: number,
  sourceSize: Size,
): NormalizedBox {
  const box = getBoxAt(keyframes, timestampMs);
  const center = getBoxCenter(box);
  const boxSide = Math.max(box.w * sourceSize.width, box.h * sourceSize.height);
  const side = Math.min(boxSide, getShortSide(sourceSize));
  const w = side / sourceSize.width;
  const h = side / sourceSize.height;
  return { x: clamp(center.x - w / 2, 0, 1 - w), y: clamp(center.y - h / 2, 0, 1 - h), w, h };
}
