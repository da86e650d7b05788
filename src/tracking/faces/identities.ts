import { sliceKeyframes } from '../../domain/keyframes';
import type { TrackingResult } from '../../types/effect';
import { createMarker } from './reviewMarkers';
import type { Trajectory } from './trajectory';
import type { Checkpoint } from './types';

/** The first whole millisecond of a span that leaves out the frame at `timestampMs`. */
export function getStartAfter(timestampMs: number): number {
  return Math.ceil(timestampMs) + 1;
}

/** The last whole millisecond of a span that leaves out the frame at `timestampMs`. */
export function getEndBefore(timestampMs: number): number {
  return Math.floor(timestampMs) - 1;
}

/**
 * Divides a flushed trajectory into one result for each identity. The results on both sides of a
 * split cover its whole span, so whoever is there stays masked when either one is switched off.
 */
export async function divideIntoIdentities(
  trajectory: Trajectory,
  endMs: number,
  checkpoint: Checkpoint,
): Promise<TrackingResult[]> {
  const lastDetectionMs = trajectory.follower.lastDetection.timestampMs;
  const splits = trajectory.splits.filter(split => lastDetectionMs >= split.minDetectionMs);
  const crossingMarkers = splits
    .filter(split => split.isCrossing)
    .map(split =>
      createMarker('ambiguousCrossing', (split.startMs + Math.min(split.endMs, endMs)) / 2),
    );
  const markers = [...trajectory.reviewMarkers, ...crossingMarkers].sort(
    (first, second) => first.startMs - second.startMs,
  );

  const startTimes = [trajectory.startMs, ...splits.map(split => getStartAfter(split.startMs))];
  const endTimes = [...splits.map(split => Math.min(getEndBefore(split.endMs), endMs)), endMs];
  const results: TrackingResult[] = [];
  for (const [index, startMs] of startTimes.entries()) {
    const nextStartMs = startTimes[index + 1] ?? Infinity;
    results.push({
      startMs,
      endMs: endTimes[index],
      keyframes: sliceKeyframes(trajectory.keyframes, startMs, endTimes[index]),
      reviewMarkers: markers.filter(
        marker => marker.startMs >= startMs && marker.startMs < nextStartMs,
      ),
    });
    await checkpoint();
  }
  return results;
}

/** By start time, and then from left to right. */
export function sortIdentities(results: TrackingResult[]): TrackingResult[] {
  return [...results].sort(
    (first, second) =>
      first.startMs - second.startMs || first.keyframes[0].x - second.keyframes[0].x,
  );
}
