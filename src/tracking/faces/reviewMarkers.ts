import type { ReviewMarker, ReviewReason } from '../../types/effect';
import type { NormalizedBox } from '../../types/geometry';
import type { Trajectory } from './trajectory';

const EDGE_DISTANCE_RATIO = 0.25;
const MIN_MARKED_GAP_MS = 500;

export function createMarker(reason: ReviewReason, timestampMs: number): ReviewMarker {
  const timeMs = Math.round(timestampMs);
  return { reason, startMs: timeMs, endMs: timeMs };
}

export function isAtFrameEdge({ x, y, w, h }: NormalizedBox): boolean {
  return (
    Math.min(x, 1 - x - w) < EDGE_DISTANCE_RATIO * w ||
    Math.min(y, 1 - y - h) < EDGE_DISTANCE_RATIO * h
  );
}

export function markGap({ follower, reviewMarkers }: Trajectory, endMs: number): void {
  const startMs = follower.lastDetection.timestampMs;
  if (endMs - startMs > MIN_MARKED_GAP_MS) {
    reviewMarkers.push(createMarker('gapBridged', (startMs + endMs) / 2));
  }
}
