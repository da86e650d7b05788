import { getBoxArea, getBoxCenter, getIou, scaleBox, uniteBoxes } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import { isSuddenChange } from './appearance';
import { MIN_STRONG_CONFIDENCE, predictBox } from './follower';
import type { Trajectory } from './trajectory';
import type { Detection, Observation } from './types';

export const MIN_MATCH_IOU = 0.3;
/** At this scale, boxes of one size reach MIN_MATCH_IOU up to 1.6 face widths apart. */
const ENLARGED_SCALE = 3;
/** A face that moves more than this share of its size between samples can be imaged twice. */
const MIN_GHOSTING_DISTANCE = 0.7;
/** A second image lies within this multiple of the distance that the face moved. */
const MAX_GHOST_DISTANCE_RATIO = 1.3;
const MAX_GHOST_AREA_RATIO = 1.5;

export type Matches = Map<Trajectory, Detection>;

/** Returns an IoU. Below MIN_MATCH_IOU the pair is no match. */
type ScoreMatch = (trajectory: Trajectory, detection: Detection) => number;

/** Adds the best-scoring pairs to `matches`. Strong detections are assigned before weak ones. */
export function assignDetections(
  matches: Matches,
  trajectories: Trajectory[],
  detections: Detection[],
  scoreMatch: ScoreMatch,
): void {
  const candidates = [];
  for (const trajectory of trajectories.filter(candidate => !matches.has(candidate))) {
    for (const detection of detections) {
      const score = detection.isAssigned ? 0 : scoreMatch(trajectory, detection);
      if (score >= MIN_MATCH_IOU) {
        const priority = score + (detection.confidence >= MIN_STRONG_CONFIDENCE ? 1 : 0);
        candidates.push({ trajectory, detection, priority });
      }
    }
  }
  candidates.sort((first, second) => second.priority - first.priority);
  for (const { trajectory, detection } of candidates) {
    if (!matches.has(trajectory) && !detection.isAssigned) {
      matches.set(trajectory, detection);
      detection.isAssigned = true;
    }
  }
}

/** For a face that moved further than its own size. So loose a match must also look the same. */
export function scoreEnlargedMatch(
  { follower, appearanceModel }: Trajectory,
  detection: Detection,
  timestampMs: number,
): number {
  const getEnlargedIou = (box: NormalizedBox) =>
    getIou(scaleBox(box, ENLARGED_SCALE), scaleBox(detection, ENLARGED_SCALE));
  const score = Math.max(
    getEnlargedIou(predictBox(follower, timestampMs)),
    getEnlargedIou(follower.lastMatch.box),
  );
  return score < MIN_MATCH_IOU || isSuddenChange(appearanceModel, detection.appearance) ? 0 : score;
}

/** Between the centres, in sizes of `from`. */
function getRelativeDistance(from: NormalizedBox, to: NormalizedBox): number {
  const fromCenter = getBoxCenter(from);
  const toCenter = getBoxCenter(to);
  return Math.hypot((toCenter.x - fromCenter.x) / from.w, (toCenter.y - fromCenter.y) / from.h);
}

/**
 * Frame blending and long exposures show a fast face twice. Adds such unassigned second images to
 * `observation`, so that they are covered and start no trajectory.
 */
export function absorbGhosts(
  { follower, appearanceModel }: Trajectory,
  observation: Observation,
  detections: Detection[],
): void {
  const { box } = observation;
  const distance = getRelativeDistance(follower.lastMatch.box, box);
  if (distance < MIN_GHOSTING_DISTANCE) {
    return;
  }
  for (const detection of detections.filter(candidate => !candidate.isAssigned)) {
    const areaRatio = getBoxArea(detection) / getBoxArea(box);
    if (
      Math.max(areaRatio, 1 / areaRatio) <= MAX_GHOST_AREA_RATIO &&
      getRelativeDistance(box, detection) <= MAX_GHOST_DISTANCE_RATIO * distance &&
      !isSuddenChange(appearanceModel, detection.appearance)
    ) {
      detection.isAssigned = true;
      observation.extent = uniteBoxes(observation.extent, detection);
      const center = getBoxCenter(observation.extent);
      observation.box = { ...box, x: center.x - box.w / 2, y: center.y - box.h / 2 };
    }
  }
}
