import { getIou, scaleBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { isSuddenChange } from './appearance';
import { getRelativeDistance, MIN_FAST_MOTION_DISTANCE } from './boxMotion';
import { isStrong, predictBox, trackFace } from './follower';
import type { Trajectory } from './trajectory';
import type { Checkpoint, Detection, Observation, Sample } from './types';

export const MIN_MATCH_IOU = 0.3;
/** At this scale, boxes of one size reach MIN_MATCH_IOU up to two face widths apart. */
const ENLARGED_SCALE = 4;

export interface SampleMatches {
  detections: Map<Trajectory, Detection>;
  /** The tracker's result for each trajectory that had no detection where it was expected. */
  estimates: Map<Trajectory, Observation>;
  /** Pairs of trajectories that could have exchanged their faces on this sample. */
  ambiguousPairs: [Trajectory, Trajectory][];
}

/** Returns an IoU. Below MIN_MATCH_IOU the pair is no match. */
type ScoreMatch = (detection: Detection) => number;

/** Adds the best-scoring pairs to `matches`. Strong detections are assigned before weak ones. */
function assignDetections(
  matches: Map<Trajectory, Detection>,
  trajectories: Trajectory[],
  detections: Detection[],
  createScorer: (trajectory: Trajectory) => ScoreMatch,
): void {
  const unassignedDetections = detections.filter(detection => !detection.isAssigned);
  const candidates = [];
  for (const trajectory of trajectories.filter(candidate => !matches.has(candidate))) {
    const scoreMatch = createScorer(trajectory);
    for (const detection of unassignedDetections) {
      const score = scoreMatch(detection);
      if (score >= MIN_MATCH_IOU) {
        candidates.push({ trajectory, detection, priority: score + (isStrong(detection) ? 1 : 0) });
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

function createOverlapScorer(box: NormalizedBox): ScoreMatch {
  return detection => getIou(box, detection);
}

/** For a face that moved further than its own size. It also requires a similar appearance. */
function createEnlargedScorer(trajectory: Trajectory, timestampMs: number): ScoreMatch {
  const { follower, appearanceModel } = trajectory;
  const predictedBox = scaleBox(predictBox(follower, timestampMs), ENLARGED_SCALE);
  const lastBox = scaleBox(follower.lastMatch.box, ENLARGED_SCALE);
  return detection => {
    const box = scaleBox(detection, ENLARGED_SCALE);
    const score = Math.max(getIou(predictedBox, box), getIou(lastBox, box));
    return score < MIN_MATCH_IOU || isSuddenChange(appearanceModel, detection.appearance)
      ? 0
      : score;
  };
}

/** A face that the tracker sees where it was cannot be the one that was detected further away. */
function isStationary({ follower }: Trajectory, { source, box }: Observation): boolean {
  return (
    source === 'tracked' &&
    getRelativeDistance(follower.lastMatch.box, box) < MIN_FAST_MOTION_DISTANCE
  );
}

/** Pairs each of `trajectories` with the others whose detection it could have taken instead. */
function findAmbiguousPairs(
  matches: Map<Trajectory, Detection>,
  trajectories: Trajectory[],
  createScorer: (trajectory: Trajectory) => ScoreMatch,
): [Trajectory, Trajectory][] {
  const pairs: [Trajectory, Trajectory][] = [];
  for (const otherTrajectory of trajectories) {
    const scoreMatch = createScorer(otherTrajectory);
    for (const trajectory of trajectories) {
      const detection = matches.get(trajectory);
      if (detection && trajectory !== otherTrajectory && scoreMatch(detection) >= MIN_MATCH_IOU) {
        pairs.push([trajectory, otherTrajectory]);
      }
    }
  }
  return pairs;
}

/**
 * Gives each trajectory a detection of `sample`, or else an estimate. The evidence is tried from
 * the cheapest and most certain to the loosest, so the tracker runs only for the faces left over.
 */
export async function matchSample(
  trajectories: Trajectory[],
  previousFrame: PixelFrame,
  sample: Sample,
  checkpoint: Checkpoint,
): Promise<SampleMatches> {
  const { timestampMs } = sample.frame;
  const detections = new Map<Trajectory, Detection>();
  assignDetections(detections, trajectories, sample.detections, ({ follower }) =>
    createOverlapScorer(predictBox(follower, timestampMs)),
  );
  assignDetections(detections, trajectories, sample.detections, ({ follower }) =>
    createOverlapScorer(follower.lastMatch.box),
  );

  const estimates = new Map<Trajectory, Observation>();
  for (const trajectory of trajectories.filter(candidate => !detections.has(candidate))) {
    const estimate = await trackFace(trajectory.follower, previousFrame, sample, checkpoint);
    estimates.set(trajectory, estimate);
  }
  await checkpoint();
  const scoreCurrentBox = (trajectory: Trajectory) =>
    createOverlapScorer(detections.get(trajectory) ?? estimates.get(trajectory)!.box);
  assignDetections(detections, trajectories, sample.detections, scoreCurrentBox);

  const lostTrajectories = trajectories.filter(
    trajectory =>
      !detections.has(trajectory) && !isStationary(trajectory, estimates.get(trajectory)!),
  );
  const scoreEnlargedBox = (trajectory: Trajectory) =>
    createEnlargedScorer(trajectory, timestampMs);
  assignDetections(detections, lostTrajectories, sample.detections, scoreEnlargedBox);

  const ambiguousPairs = [
    ...findAmbiguousPairs(detections, trajectories, scoreCurrentBox),
    ...findAmbiguousPairs(detections, lostTrajectories, scoreEnlargedBox),
  ];
  return { detections, estimates, ambiguousPairs };
}
