import type { Keyframe, TimeSpan } from '../types/effect';
import type { NormalizedBox, Size } from '../types/geometry';
import {
  clamp,
  FULL_FRAME,
  getBoxArea,
  getBoxCenter,
  getIntersectionArea,
  getShortSide,
} from './geometry';
import { getBoxAt, sampleKeyframe, sliceKeyframes } from './keyframes';

/**
 * Prefers a face that was detected with confidence and is wholly in the frame, then a large one
 * away from the ends of its span, where it is entering, leaving or turned away.
 */
function scorePortrait(keyframe: Keyframe, { startMs, endMs }: TimeSpan): number {
  const area = getBoxArea(keyframe);
  const visibleShare = getIntersectionArea(keyframe, FULL_FRAME) / area;
  const distanceFromEndsMs = Math.min(keyframe.tMs - startMs, endMs - keyframe.tMs);
  return (keyframe.confidence * visibleShare) ** 4 * (area * (distanceFromEndsMs + 1)) ** 0.25;
}

/** The time at which a face is easiest to recognize. */
export function choosePortraitTimestamp(span: TimeSpan, keyframes: Keyframe[]): number {
  const candidates = [
    sampleKeyframe(keyframes, Math.round((span.startMs + span.endMs) / 2)),
    ...sliceKeyframes(keyframes, span.startMs, span.endMs),
  ];
  const scores = candidates.map(keyframe => scorePortrait(keyframe, span));
  return candidates[scores.indexOf(Math.max(...scores))].tMs;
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
