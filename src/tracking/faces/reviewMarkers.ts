import { clamp } from '../../domain/geometry';
import type { ReviewMarker, ReviewReason } from '../../types/effect';
import type { NormalizedBox } from '../../types/geometry';
import { isNearFrameEdge } from './exitCheck';

/** A face this close to an edge, as a share of its size, is entering or leaving the frame. */
const EDGE_DISTANCE_RATIO = 0.25;
/** A shorter time without a strong detection is common, and gets no marker. */
const MIN_MARKED_DURATION_MS = 500;
/** Passing an edge takes up to a second undetected, and the mask lasts for the match timeout more. */
const MAX_EDGE_PASSAGE_MS = 1500;
/** A mask drifts away gradually, so a marker leaves out this time next to a strong detection. */
const TRUSTED_DURATION_MS = 1000;
/** A marker points at the least certain part of a span: the one furthest from a detection. */
const MAX_MARKER_DURATION_MS = 1000;
/** A face whose strong detections span less than this is one event, and gets one marker. */
const MAX_BRIEF_DURATION_MS = 300;

/** Where the mask of a trajectory starts or ends. */
export interface TrajectoryEnd {
  timestampMs: number;
  /** The nearest detection or confident tracker match. */
  matchedBox: NormalizedBox;
  /** True at the start or the end of the clip, and at a cut. */
  isAtShotBoundary: boolean;
}

export function createMarker(reason: ReviewReason, centerMs: number, durationMs = 0): ReviewMarker {
  return {
    reason,
    startMs: Math.round(centerMs - durationMs / 2),
    endMs: Math.round(centerMs + durationMs / 2),
  };
}

/** For the time between two consecutive strong detections. */
export function getGapMarkers(startMs: number, endMs: number): ReviewMarker[] {
  const gapMs = endMs - startMs;
  const durationMs = clamp(gapMs - 2 * TRUSTED_DURATION_MS, 0, MAX_MARKER_DURATION_MS);
  return gapMs > MIN_MARKED_DURATION_MS
    ? [createMarker('gapBridged', startMs + gapMs / 2, durationMs)]
    : [];
}

/**
 * For the time between one end of a trajectory and the nearest strong detection. A face that begins
 * or ends for no visible cause is always marked. Otherwise only a long span is.
 */
export function getEndMarkers(
  reason: 'faceBegan' | 'faceEnded',
  { timestampMs, matchedBox, isAtShotBoundary }: TrajectoryEnd,
  strongDetectionMs: number,
): ReviewMarker[] {
  const offsetMs = timestampMs - strongDetectionMs;
  const isExplained = isAtShotBoundary || isNearFrameEdge(matchedBox, EDGE_DISTANCE_RATIO);
  const maxUnmarkedMs = isAtShotBoundary ? MIN_MARKED_DURATION_MS : MAX_EDGE_PASSAGE_MS;
  if (isExplained && Math.abs(offsetMs) <= maxUnmarkedMs) {
    return [];
  }
  const durationMs = clamp(Math.abs(offsetMs) - TRUSTED_DURATION_MS, 0, MAX_MARKER_DURATION_MS);
  const centerMs = timestampMs - (Math.sign(offsetMs) * durationMs) / 2;
  return [createMarker(isExplained ? 'lowConfidence' : reason, centerMs, durationMs)];
}

/** A crowd yields many faces that are detected only briefly. Each gets one marker at most. */
export function condenseMarkers(
  markers: ReviewMarker[],
  firstDetectionMs: number,
  lastDetectionMs: number,
): ReviewMarker[] {
  return markers.length > 0 && lastDetectionMs - firstDetectionMs < MAX_BRIEF_DURATION_MS
    ? [createMarker('lowConfidence', firstDetectionMs)]
    : markers;
}
