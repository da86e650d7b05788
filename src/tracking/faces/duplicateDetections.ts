import { getBoxArea, getBoxCenter, uniteBoxes } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import { isSuddenChange } from './appearance';
import { centerBoxAt, getRelativeDistance, MIN_FAST_MOTION_DISTANCE } from './boxMotion';
import type { Trajectory } from './trajectory';
import type { Detection, Observation, Sample } from './types';

/** A second image lies within this multiple of the distance that the face moved. */
const MAX_DUPLICATE_DISTANCE_RATIO = 2;
const MAX_DUPLICATE_AREA_RATIO = 1.5;

function isDuplicate(trajectory: Trajectory, box: NormalizedBox, detection: Detection): boolean {
  const movedDistance = getRelativeDistance(trajectory.follower.lastMatch.box, box);
  const areaRatio = getBoxArea(detection) / getBoxArea(box);
  return (
    movedDistance >= MIN_FAST_MOTION_DISTANCE &&
    getRelativeDistance(box, detection) <= MAX_DUPLICATE_DISTANCE_RATIO * movedDistance &&
    Math.max(areaRatio, 1 / areaRatio) <= MAX_DUPLICATE_AREA_RATIO &&
    !isSuddenChange(trajectory.appearanceModel, detection.appearance)
  );
}

/**
 * Frame blending and long exposures show a fast face twice. Moves such a second image from
 * `sample` into the returned observation, so that it is covered and starts no trajectory.
 */
export function mergeDuplicateDetection(
  trajectory: Trajectory,
  observation: Observation,
  sample: Sample,
): Observation {
  const { box } = observation;
  const duplicate = sample.detections.find(
    detection => !detection.isAssigned && isDuplicate(trajectory, box, detection),
  );
  if (!duplicate) {
    return observation;
  }
  sample.detections = sample.detections.filter(detection => detection !== duplicate);
  const extent = uniteBoxes(observation.extent, duplicate);
  return { ...observation, extent, box: centerBoxAt(box, getBoxCenter(extent)) };
}
