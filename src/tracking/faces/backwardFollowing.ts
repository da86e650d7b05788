import { getIou } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import {
  advanceFollower,
  createDetectedObservation,
  createFollower,
  hasTimedOut,
  trackFace,
} from './follower';
import { MIN_MATCH_IOU } from './matching';
import type { Checkpoint, Detection, Observation, Sample } from './types';

function findUnassignedDetection(sample: Sample, box: NormalizedBox): Detection | undefined {
  return sample.detections.find(
    detection => !detection.isAssigned && getIou(detection, box) >= MIN_MATCH_IOU,
  );
}

/**
 * Follows a face from its detection on the last of `samples` toward the first, until it has had no
 * match for the timeout. Weak detections that started nothing now count. Returns the observations
 * before `detection`, in playback order.
 */
export async function followBackward(
  detection: Observation,
  samples: Sample[],
  checkpoint: Checkpoint,
): Promise<Observation[]> {
  const follower = createFollower(detection, samples[samples.length - 1].frame);
  const observations: Observation[] = [];
  for (let index = samples.length - 2; index >= 0; index--) {
    const sample = samples[index];
    const { timestampMs } = sample.frame;
    if (hasTimedOut(follower, timestampMs)) {
      break;
    }
    let observation = await trackFace(follower, samples[index + 1].frame, sample, checkpoint);
    const weakDetection = findUnassignedDetection(sample, observation.box);
    if (weakDetection) {
      weakDetection.isAssigned = true;
      observation = createDetectedObservation(weakDetection, timestampMs);
    }
    advanceFollower(follower, observation);
    observations.unshift(observation);
  }
  return observations;
}
