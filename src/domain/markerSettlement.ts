import type { Effect, ReviewMarker, ReviewReason, TrackingResult } from '../types/effect';

type Span = Pick<Effect, 'startMs' | 'endMs'>;

/** A straight path over a few frames is as good as a tracked one. */
const MAX_UNMARKED_GAP_MS = 200;
const SPAN_END_REASONS: ReviewReason[] = ['targetLost', 'faceBegan', 'faceEnded'];

/** Marks the time between two spans, over which a mask is only interpolated. */
export function markGap(first: Span, second: Span): ReviewMarker[] {
  const startMs = Math.min(first.endMs, second.endMs);
  const endMs = Math.max(first.startMs, second.startMs);
  return endMs - startMs > MAX_UNMARKED_GAP_MS ? [{ reason: 'gapBridged', startMs, endMs }] : [];
}

function isSettledBy(marker: ReviewMarker, span: Span, run: Span): boolean {
  if (!SPAN_END_REASONS.includes(marker.reason)) {
    return marker.startMs >= run.startMs && marker.endMs <= run.endMs;
  }
  const isAtStart = marker.startMs - span.startMs < span.endMs - marker.endMs;
  return isAtStart ? run.startMs < span.startMs : run.endMs > span.endMs;
}

/** The markers of a track with `span` after `run`: the run's own, and those that it left open. */
export function settleMarkers(
  markers: ReviewMarker[],
  span: Span,
  run: TrackingResult,
): ReviewMarker[] {
  const isRepeated = ({ reason, startMs }: ReviewMarker) =>
    run.reviewMarkers.some(marker => marker.reason === reason && marker.startMs === startMs);
  return markers
    .filter(marker => !isSettledBy(marker, span, run) && !isRepeated(marker))
    .concat(run.reviewMarkers);
}
