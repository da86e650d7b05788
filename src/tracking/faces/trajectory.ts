import type { Keyframe, ReviewMarker } from '../../types/effect';
import { reduceKeyframes } from '../keyframeReduction';
import type { AppearanceModel } from './appearance';
import type { Follower } from './follower';
import { createMaskKeyframes, MASK_CONTEXT_COUNT } from './maskKeyframes';
import { MAX_HISTORY_SAMPLE_COUNT } from './sampleHistory';
import type { Observation } from './types';

/** Observations become keyframes in batches of this size, so a long trajectory has no long step. */
const FLUSH_BATCH_SIZE = 60;
/** Two heads that pass each other overlap on and off. Within this time it is one crossing. */
const MAX_CROSSING_PAUSE_MS = 500;

/** Between these times, both exclusive, the trajectory may have passed to another person. */
export interface IdentitySplit {
  startMs: number;
  endMs: number;
  /** Unless the face is detected at or after this time, there is no second person to separate. */
  minDetectionMs: number;
  isCrossing: boolean;
}

/**
 * One unbroken chain of masks. Its splits divide it into identities afterwards, so no doubt about
 * who a face is can uncover a frame.
 */
export interface Trajectory {
  follower: Follower;
  appearanceModel: AppearanceModel;
  firstDetectionMs: number;
  lastStrongDetectionMs: number;
  /** Integer. The first time that the mask covers. */
  startMs: number;
  /** The latest observations, which a later detection can still revise. */
  observations: Observation[];
  /** The reduced masks of all earlier observations. */
  keyframes: Keyframe[];
  splits: IdentitySplit[];
  reviewMarkers: ReviewMarker[];
}

/** Merges `split` with the earlier splits that it overlaps. */
export function addSplit({ splits }: Trajectory, split: IdentitySplit): void {
  const merged = { ...split };
  while (splits.length > 0) {
    const previous = splits[splits.length - 1];
    const maxPauseMs = split.isCrossing && previous.isCrossing ? MAX_CROSSING_PAUSE_MS : 0;
    if (merged.startMs >= previous.endMs + maxPauseMs) {
      break;
    }
    splits.pop();
    merged.startMs = Math.min(merged.startMs, previous.startMs);
    merged.endMs = Math.max(merged.endMs, previous.endMs);
    merged.minDetectionMs = Math.min(merged.minDetectionMs, previous.minDetectionMs);
    merged.isCrossing ||= previous.isCrossing;
  }
  splits.push(merged);
}

export function shouldFlush({ observations }: Trajectory): boolean {
  return observations.length >= MAX_HISTORY_SAMPLE_COUNT + FLUSH_BATCH_SIZE;
}

/**
 * Turns the observations into keyframes, except the last `keptCount`. Those stay, after the flushed
 * ones that their own keyframes will depend on.
 */
export function flushObservations(trajectory: Trajectory, keptCount: number): void {
  const { observations, keyframes } = trajectory;
  const flushedCount = observations.length - keptCount;
  const contextCount = keyframes.length > 0 ? MASK_CONTEXT_COUNT : 0;
  const masks = createMaskKeyframes(observations.slice(0, flushedCount + MASK_CONTEXT_COUNT));
  keyframes.push(...reduceKeyframes(masks.slice(contextCount, flushedCount)));
  trajectory.observations = observations.slice(flushedCount - MASK_CONTEXT_COUNT);
}
