import type { Effect, Keyframe } from '../types/effect';
import type { NormalizedBox } from '../types/geometry';
import { isActiveAt } from './effectRules';
import { uniteBoxes } from './geometry';
import { getBoxAt, sliceKeyframes } from './keyframes';

/** A correction fades out over this time on each side. */
const BLEND_DURATION_MS = 500;

/**
 * Moves `keyframe` by `weight` of the change from `original` to `corrected`. The result also keeps
 * its own area, because the user has not seen this frame and its mask may have been right.
 */
function extendTowards(
  keyframe: Keyframe,
  original: NormalizedBox,
  corrected: NormalizedBox,
  weight: number,
): Keyframe {
  const shifted = {
    x: keyframe.x + (corrected.x - original.x) * weight,
    y: keyframe.y + (corrected.y - original.y) * weight,
    w: keyframe.w + (corrected.w - original.w) * weight,
    h: keyframe.h + (corrected.h - original.h) * weight,
  };
  return weight > 0 ? { ...keyframe, ...uniteBoxes(keyframe, shifted) } : keyframe;
}

/** The keyframes that put the mask at `box` on one frame, and blend that into its neighbours. */
export function blendCorrection(
  effect: Effect,
  keyframes: Keyframe[],
  timestampMs: number,
  box: NormalizedBox,
): Keyframe[] {
  const { x, y, w, h } = box;
  // A fractional timestamp gets a keyframe on each side, so that its frame has exactly `box`.
  const firstMs = Math.floor(timestampMs);
  const lastMs = Math.ceil(timestampMs);
  const corrections = [...new Set([firstMs, lastMs])].map((tMs): Keyframe => ({
    x,
    y,
    w,
    h,
    tMs,
    confidence: 1,
    isManual: true,
  }));
  // Outside the span the offset is the object's own motion, not an error of the tracked path.
  if (!isActiveAt(effect, timestampMs)) {
    return corrections;
  }

  const manualTimesMs = keyframes.filter(({ isManual }) => isManual).map(({ tMs }) => tMs);
  const fadeStartMs = Math.max(
    firstMs - BLEND_DURATION_MS,
    ...manualTimesMs.filter(tMs => tMs < firstMs),
  );
  const fadeEndMs = Math.min(
    lastMs + BLEND_DURATION_MS,
    ...manualTimesMs.filter(tMs => tMs > lastMs),
  );
  const original = getBoxAt(keyframes, timestampMs);
  const fadeTo = (limitMs: number) => (keyframe: Keyframe) =>
    extendTowards(keyframe, original, box, (keyframe.tMs - limitMs) / (timestampMs - limitMs));

  const before = sliceKeyframes(keyframes, Math.max(fadeStartMs, effect.startMs), firstMs - 1);
  const after = sliceKeyframes(keyframes, lastMs + 1, Math.min(fadeEndMs, effect.endMs));
  return [...before.map(fadeTo(fadeStartMs)), ...corrections, ...after.map(fadeTo(fadeEndMs))];
}
