import type { Keyframe } from '../types/effect';
import type { NormalizedBox } from '../types/geometry';
import { interpolateBox } from './geometry';

/** Index of the first keyframe after `timestampMs`, or the length if there is none. */
function findNextKeyframeIndex(keyframes: Keyframe[], timestampMs: number): number {
  let lowIndex = 0;
  let highIndex = keyframes.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (keyframes[middleIndex].tMs <= timestampMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Interpolates linearly between keyframes. The first and the last hold beyond their times. */
export function getBoxAt(keyframes: Keyframe[], timestampMs: number): NormalizedBox {
  const nextIndex = findNextKeyframeIndex(keyframes, timestampMs);
  const previous = keyframes[Math.max(nextIndex - 1, 0)];
  const next = keyframes[Math.min(nextIndex, keyframes.length - 1)];
  const fraction = previous === next ? 0 : (timestampMs - previous.tMs) / (next.tMs - previous.tMs);
  return interpolateBox(previous, next, fraction);
}

/** A keyframe at `tMs` that leaves the interpolated path unchanged. */
export function sampleKeyframe(keyframes: Keyframe[], tMs: number): Keyframe {
  const previous = keyframes[Math.max(findNextKeyframeIndex(keyframes, tMs) - 1, 0)];
  return previous.tMs === tMs
    ? previous
    : { ...getBoxAt(keyframes, tMs), tMs, confidence: previous.confidence };
}

/** The path from `startMs` to `endMs`, with a keyframe at both ends. Empty if `endMs` is earlier. */
export function sliceKeyframes(keyframes: Keyframe[], startMs: number, endMs: number): Keyframe[] {
  if (endMs <= startMs) {
    return endMs === startMs ? [sampleKeyframe(keyframes, startMs)] : [];
  }
  return [
    sampleKeyframe(keyframes, startMs),
    ...keyframes.filter(({ tMs }) => tMs > startMs && tMs < endMs),
    sampleKeyframe(keyframes, endMs),
  ];
}
