import type { ReviewMarker, ReviewReason, TimeSpan, TrackingResult } from '../types/effect';

/** A straight path over a few frames is as good as a tracked one. */
const MAX_UNMARKED_GAP_MS = 200;
const SPAN_END_REASONS: ReviewReason[] = ['targetLost', 'faceBegan', 'faceEnded'];

/** Marks the time between two spans, over which a mask is only interpolated. */
export function createGapMarkers(first: TimeSpan, second: TimeSpan): ReviewMarker[] {
  const startMs = Math.min(first.endMs, second.endMs);
  const endMs = Math.max(first.startMs, second.startMs);
  return endMs - startMs > MAX_UNMARKED_GAP_MS ? [{ reason: 'gapBridged', startMs, endMs }] : [];
}

function isResolvedBy(marker: ReviewMarker, span: TimeSpan, run: TimeSpan): boolean {
  if (!SPAN_END_REASONS.includes(marker.reason)) {
    return marker.startMs >= run.startMs && marker.endMs <= run.endMs;
  }
  const isAtStart = marker.startMs - span.startMs < span.endMs - marker.endMs;
  return isAtStart ? run.startMs < span.startMs : run.endMs > span.endMs;
}

/** The markers of a track with `span` after `run`: the run's own, and those that it did not resolve. */
export function mergeMarkers(
  markers: ReviewMarker[],
  span: TimeSpan,
  run: TrackingResult,
): ReviewMarker[] {
  const isRepeated = ({ reason, startMs }: ReviewMarker) =>
    run.reviewMarkers.some(marker => marker.reason === reason && marker.startMs === startMs);
  return markers
    .filter(marker => !isResolvedBy(marker, span, run) && !isRepeated(marker))
    .concat(run.reviewMarkers);
}
