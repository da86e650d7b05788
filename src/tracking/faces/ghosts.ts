import { getBoxArea, getBoxCenter, uniteBoxes } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import { isSuddenChange } from './appearance';
import type { Trajectory } from './trajectory';
import type { Detection, Observation, Sample } from './types';

/** A face has to move this share of its size between samples before it can be imaged twice. */
const MIN_GHOSTING_DISTANCE = 0.4;
/** A second image lies within this multiple of the distance that the face moved. */
const MAX_GHOST_DISTANCE_RATIO = 2;
const MAX_GHOST_AREA_RATIO = 1.5;

/** Between the centres, in sizes of `from`. */
function getRelativeDistance(from: NormalizedBox, to: NormalizedBox): number {
  const fromCenter = getBoxCenter(from);
  const toCenter = getBoxCenter(to);
  return Math.hypot((toCenter.x - fromCenter.x) / from.w, (toCenter.y - fromCenter.y) / from.h);
}

function isGhost(trajectory: Trajectory, box: NormalizedBox, detection: Detection): boolean {
  const movedDistance = getRelativeDistance(trajectory.follower.lastMatch.box, box);
  const areaRatio = getBoxArea(detection) / getBoxArea(box);
  return (
    movedDistance >= MIN_GHOSTING_DISTANCE &&
    getRelativeDistance(box, detection) <= MAX_GHOST_DISTANCE_RATIO * movedDistance &&
    Math.max(areaRatio, 1 / areaRatio) <= MAX_GHOST_AREA_RATIO &&
    !isSuddenChange(trajectory.appearanceModel, detection.appearance)
  );
}

/**
 * Frame blending and long exposures show a fast face twice. Moves such a second image from
 * `sample` into the returned observation, so that it is covered and starts no trajectory.
 */
export function absorbGhost(
  trajectory: Trajectory,
  observation: Observation,
  sample: Sample,
): Observation {
  const { box } = observation;
  const ghost = sample.detections.find(
    detection => !detection.isAssigned && isGhost(trajectory, box, detection),
  );
  if (!ghost) {
    return observation;
  }
  sample.detections = sample.detections.filter(detection => detection !== ghost);
  const extent = uniteBoxes(observation.extent, ghost);
  const center = getBoxCenter(extent);
  return {
    ...observation,
    extent,
    box: { ...box, x: center.x - box.w / 2, y: center.y - box.h / 2 },
  };
}
