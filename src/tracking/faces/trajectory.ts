import type { Keyframe, ReviewMarker } from '../../types/effect';
import { reduceKeyframes } from '../keyframeReduction';
import type { AppearanceModel } from './appearance';
import type { Follower } from './follower';
import { createMaskKeyframes, MASK_CONTEXT_COUNT } from './maskKeyframes';
import { MAX_HISTORY_SAMPLE_COUNT } from './sampleHistory';
import type { Observation } from './types';

/** Observations become keyframes in batches of this size, so a long trajectory has no long step. */
const FLUSH_BATCH_SIZE = 60;
/** Uncertain spans closer than this are one event, and give one split. */
const MAX_SPLIT_MERGE_GAP_MS = 500;

/** Between these times, both exclusive, the trajectory may have passed to another person. */
export interface IdentitySplit {
  startMs: number;
  endMs: number;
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

/** Splits must be added in order of `endMs`. */
export function addSplit({ splits }: Trajectory, split: IdentitySplit): void {
  const merged = { ...split };
  while (splits.length > 0) {
    const previous = splits[splits.length - 1];
    if (merged.startMs - previous.endMs > MAX_SPLIT_MERGE_GAP_MS) {
      break;
    }
    splits.pop();
    merged.startMs = Math.min(merged.startMs, previous.startMs);
    merged.endMs = Math.max(merged.endMs, previous.endMs);
    merged.isCrossing ||= previous.isCrossing;
  }
  splits.push(merged);
}

export function shouldFlush({ observations }: Trajectory): boolean {
  return observations.length >= MAX_HISTORY_SAMPLE_COUNT + FLUSH_BATCH_SIZE;
}

/** Turns the observations into keyframes, except the last `keptCount`. */
export function flushObservations(trajectory: Trajectory, keptCount: number): void {
  const { observations, keyframes } = trajectory;
  const flushedCount = observations.length - keptCount;
  const contextCount = keyframes.length > 0 ? MASK_CONTEXT_COUNT : 0;
  const masks = createMaskKeyframes(observations.slice(0, flushedCount + MASK_CONTEXT_COUNT));
  keyframes.push(...reduceKeyframes(masks.slice(contextCount, flushedCount)));
  trajectory.observations = observations.slice(flushedCount - MASK_CONTEXT_COUNT);
}
