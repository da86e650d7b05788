import { clamp } from '../../domain/geometry';
import type { ReviewMarker, ReviewReason } from '../../types/effect';
import type { NormalizedBox } from '../../types/geometry';

/** A face this close to an edge, as a share of its size, is entering or leaving the frame. */
const EDGE_DISTANCE_RATIO = 0.25;
/** A shorter time without a strong detection is routine, and marking it would bury the rest. */
const MIN_MARKED_DURATION_MS = 500;
/** A mask drifts away gradually, so a marker leaves out this time next to a strong detection. */
const TRUSTED_DURATION_MS = 1000;

/** Where the mask of a trajectory starts or ends. */
export interface TrajectoryEnd {
  timestampMs: number;
  /** The nearest detection or confident tracker match. */
  matchedBox: NormalizedBox;
  /** True at the start or the end of the clip, and at a cut. */
  isAtShotBoundary: boolean;
}

/** An instant in the middle if `startMs` is after `endMs`. */
export function createMarker(reason: ReviewReason, startMs: number, endMs = startMs): ReviewMarker {
  const middleMs = (startMs + endMs) / 2;
  return {
    reason,
    startMs: Math.round(Math.min(startMs, middleMs)),
    endMs: Math.round(Math.max(endMs, middleMs)),
  };
}

function isAtFrameEdge({ x, y, w, h }: NormalizedBox): boolean {
  return (
    Math.min(x, 1 - x - w) < EDGE_DISTANCE_RATIO * w ||
    Math.min(y, 1 - y - h) < EDGE_DISTANCE_RATIO * h
  );
}

/** For the time between two consecutive strong detections. */
export function getGapMarkers(startMs: number, endMs: number): ReviewMarker[] {
  return endMs - startMs > MIN_MARKED_DURATION_MS
    ? [createMarker('gapBridged', startMs + TRUSTED_DURATION_MS, endMs - TRUSTED_DURATION_MS)]
    : [];
}

/**
 * For the time between one end of a trajectory and the nearest strong detection. A face that begins
 * or ends for no visible cause is marked at that end. Otherwise only a long stretch is marked.
 */
export function getEndMarkers(
  reason: 'faceBegan' | 'faceEnded',
  { timestampMs, matchedBox, isAtShotBoundary }: TrajectoryEnd,
  strongDetectionMs: number,
): ReviewMarker[] {
  const offsetMs = timestampMs - strongDetectionMs;
  const isExplained = isAtShotBoundary || isAtFrameEdge(matchedBox);
  if (isExplained && Math.abs(offsetMs) <= MIN_MARKED_DURATION_MS) {
    return [];
  }
  const trustedMs = strongDetectionMs + clamp(offsetMs, -TRUSTED_DURATION_MS, TRUSTED_DURATION_MS);
  const [startMs, endMs] = [Math.min(trustedMs, timestampMs), Math.max(trustedMs, timestampMs)];
  return [createMarker(isExplained ? 'lowConfidence' : reason, startMs, endMs)];
}
