import { getIou, interpolateBox, uniteBoxes } from '../../domain/geometry';
import { followBackward } from './backwardFollowing';
import type { Trajectory } from './trajectory';
import type { Checkpoint, Observation, Sample } from './types';

/** A tracker that ends this close to the next detection did not drift during the gap. */
const MIN_AGREEMENT_IOU = 0.5;

/** Adds to each observation without a match the position between the matches around it. */
function coverInterpolatedBoxes(observations: Observation[]): void {
  let previousMatch: Observation | undefined;
  let unmatched: Observation[] = [];
  for (const observation of observations) {
    if (observation.source === 'predicted') {
      unmatched.push(observation);
      continue;
    }
    const from = previousMatch ?? observation;
    for (const prediction of unmatched) {
      const fraction = previousMatch
        ? (prediction.timestampMs - from.timestampMs) / (observation.timestampMs - from.timestampMs)
        : 0;
      prediction.extent = uniteBoxes(
        prediction.extent,
        interpolateBox(from.box, observation.box, fraction),
      );
    }
    previousMatch = observation;
    unmatched = [];
  }
}

/**
 * Revises the samples between a trajectory's last detection and `detection`, which ends the gap.
 * Where forward tracking lost the face or drifted, the mask also covers the backward estimate.
 */
export async function bridgeGap(
  { follower, observations }: Trajectory,
  detection: Observation,
  samples: Sample[],
  checkpoint: Checkpoint,
): Promise<void> {
  const gapStartMs = follower.lastDetection.timestampMs;
  const gap = observations.filter(({ timestampMs }) => timestampMs > gapStartMs);
  coverInterpolatedBoxes([follower.lastDetection, ...gap, detection]);

  const wasFollowed =
    gap.every(({ source }) => source === 'tracked') &&
    getIou(follower.latest.box, detection.box) >= MIN_AGREEMENT_IOU;
  if (wasFollowed) {
    return;
  }
  const gapSamples = samples.filter(({ frame }) => frame.timestampMs > gapStartMs);
  for (const backward of await followBackward(detection, gapSamples, checkpoint)) {
    const forward = gap.find(({ timestampMs }) => timestampMs === backward.timestampMs);
    if (forward && backward.source !== 'predicted') {
      forward.extent = uniteBoxes(forward.extent, backward.extent);
    }
  }
}
