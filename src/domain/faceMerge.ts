import type { EffectSet, TrackingResult } from '../types/effect';
import { getIou } from './geometry';
import { getBoxAt, sliceKeyframes } from './keyframes';

type FacePath = Omit<TrackingResult, 'reviewMarkers'>;

/** Higher than the linking threshold, because the masks of neighbours in a crowd overlap. */
const MIN_SAME_FACE_IOU = 0.5;
/** Where two paths are compared, as shares of the time that they have in common. */
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

function isSameFace(first: FacePath, second: FacePath): boolean {
  const startMs = Math.max(first.startMs, second.startMs);
  const endMs = Math.min(first.endMs, second.endMs);
  if (endMs < startMs) {
    return false;
  }
  const matchCount = SAMPLE_FRACTIONS.filter(fraction => {
    const timestampMs = startMs + (endMs - startMs) * fraction;
    const iou = getIou(
      getBoxAt(first.keyframes, timestampMs),
      getBoxAt(second.keyframes, timestampMs),
    );
    return iou >= MIN_SAME_FACE_IOU;
  }).length;
  return matchCount > SAMPLE_FRACTIONS.length / 2;
}

function sliceResult(result: TrackingResult, startMs: number, endMs: number): TrackingResult {
  return {
    startMs,
    endMs,
    keyframes: sliceKeyframes(result.keyframes, startMs, endMs),
    reviewMarkers: result.reviewMarkers.filter(
      marker => marker.startMs <= endMs && marker.endMs >= startMs,
    ),
  };
}

/** The parts of `result` outside the spans of `matches`, which are sorted by start time. */
function subtractSpans(result: TrackingResult, matches: FacePath[]): TrackingResult[] {
  const parts: TrackingResult[] = [];
  let startMs = result.startMs;
  for (const match of matches) {
    if (match.startMs > startMs) {
      parts.push(sliceResult(result, startMs, match.startMs - 1));
    }
    startMs = Math.max(startMs, match.endMs + 1);
  }
  return startMs <= result.endMs ? [...parts, sliceResult(result, startMs, result.endMs)] : parts;
}

/**
 * What a repeated analysis adds. A face that an existing row follows for only part of its time
 * comes back for the rest, so that a trimmed or half-deleted row leaves no frame unaccounted for.
 */
export function findUnmatchedFaces(
  effectSet: EffectSet,
  results: TrackingResult[],
): TrackingResult[] {
  const keyframesByEffectId = new Map(
    effectSet.tracks.map(({ effectId, keyframes }) => [effectId, keyframes]),
  );
  const existingPaths = effectSet.effects
    .flatMap(({ id, kind, startMs, endMs }) => {
      const keyframes = keyframesByEffectId.get(id);
      return kind === 'face' && keyframes ? [{ startMs, endMs, keyframes }] : [];
    })
    .sort((first, second) => first.startMs - second.startMs);

  return results.flatMap(result => {
    const matches = existingPaths.filter(path => isSameFace(path, result));
    return matches.length > 0 ? subtractSpans(result, matches) : [result];
  });
}
