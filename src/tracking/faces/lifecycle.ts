import { getBoxCenter, getIou } from '../../domain/geometry';
import type { TrackingResult } from '../../types/effect';
import type { PixelFrame } from '../../types/media';
import {
  createAppearanceModel,
  isSuddenChange,
  sampleAppearance,
  updateAppearanceModel,
} from './appearance';
import { followBackward } from './backwardFollowing';
import { centerBoxAt } from './boxMotion';
import {
  advanceFollower,
  createDetectedObservation,
  createFollower,
  isStrong,
  predictBox,
} from './follower';
import { sampleFaceColors } from './exitCheck';
import { bridgeGap } from './gapBridging';
import { mergeDuplicateDetection } from './duplicateDetections';
import { divideIntoIdentities } from './identities';
import { MIN_MATCH_IOU } from './matching';
import { condenseMarkers, getEndMarkers, getGapMarkers } from './reviewMarkers';
import { addSplit, flushObservations, type Trajectory } from './trajectory';
import type { Checkpoint, Detection, Observation, Sample } from './types';

/** After this long without a detection, another person may be at the tracker's position. */
const MAX_IDENTITY_GAP_MS = 4000;

export interface ShotContext {
  /** Integer. A face that is present on the shot's first sample is masked from this time. */
  startMs: number;
  firstSampleMs: number;
  /** The history, which ends with the current sample. */
  samples: Sample[];
  checkpoint: Checkpoint;
}

function getCurrentSample({ samples }: ShotContext): Sample {
  return samples[samples.length - 1];
}

/** Starts at a strong detection of the current sample, and reaches back as far as the face does. */
export async function startTrajectory(
  detection: Detection,
  shot: ShotContext,
): Promise<Trajectory> {
  const { frame } = getCurrentSample(shot);
  const { timestampMs } = frame;
  const observation = createDetectedObservation(detection, timestampMs);
  detection.isAssigned = true;
  const observations = await followBackward(observation, shot.samples, shot.checkpoint);
  observations.push(observation);

  const isAtShotBoundary = observations[0].timestampMs === shot.firstSampleMs;
  const startMs = isAtShotBoundary ? shot.startMs : Math.floor(observations[0].timestampMs);
  const firstMatch = observations.find(({ source }) => source !== 'predicted') ?? observation;
  const start = { timestampMs: startMs, matchedBox: firstMatch.box, isAtShotBoundary };
  return {
    follower: createFollower(observation, frame),
    appearanceModel: createAppearanceModel(detection.appearance),
    firstDetectionMs: timestampMs,
    lastStrongDetectionMs: timestampMs,
    startMs,
    observations,
    keyframes: [],
    splits: [],
    reviewMarkers: getEndMarkers('faceBegan', start, timestampMs),
  };
}

export function addObservation(trajectory: Trajectory, observation: Observation): void {
  advanceFollower(trajectory.follower, observation);
  trajectory.observations.push(observation);
}

/**
 * A detector's box jitters, which shifts the picture inside it. So a change counts only if it also
 * shows in the boxes where the face was expected.
 */
function hasAppearanceChanged(
  { follower, appearanceModel }: Trajectory,
  detection: Detection,
  frame: PixelFrame,
): boolean {
  const lastBox = follower.lastDetection.box;
  const expectedBoxes = [
    lastBox,
    predictBox(follower, frame.timestampMs),
    centerBoxAt(lastBox, getBoxCenter(detection)),
  ];
  return (
    isSuddenChange(appearanceModel, detection.appearance) &&
    expectedBoxes
      .filter(box => getIou(box, detection) >= MIN_MATCH_IOU)
      .every(box => isSuddenChange(appearanceModel, sampleAppearance(frame, box)))
  );
}

/** Continues `trajectory` with a detection of the current sample. */
export async function addDetection(
  trajectory: Trajectory,
  detection: Detection,
  shot: ShotContext,
): Promise<void> {
  const { follower, appearanceModel } = trajectory;
  const sample = getCurrentSample(shot);
  const { timestampMs } = sample.frame;
  const observation = mergeDuplicateDetection(
    trajectory,
    createDetectedObservation(detection, timestampMs),
    sample,
  );

  const lastDetectionMs = follower.lastDetection.timestampMs;
  const isNewPerson =
    timestampMs - lastDetectionMs > MAX_IDENTITY_GAP_MS ||
    hasAppearanceChanged(trajectory, detection, sample.frame);
  if (isNewPerson) {
    addSplit(trajectory, {
      startMs: lastDetectionMs,
      endMs: timestampMs,
      minDetectionMs: timestampMs,
      isCrossing: false,
    });
  }
  updateAppearanceModel(appearanceModel, detection.appearance, isNewPerson);

  if (follower.latest.source !== 'detected') {
    await bridgeGap(trajectory, observation, shot.samples, shot.checkpoint);
  }
  if (isStrong(detection)) {
    trajectory.reviewMarkers.push(...getGapMarkers(trajectory.lastStrongDetectionMs, timestampMs));
    trajectory.lastStrongDetectionMs = timestampMs;
    follower.faceColors = sampleFaceColors(sample.frame, detection);
  }
  addObservation(trajectory, observation);
}

/** A dissolve is detected only at its end, when the tracker has already adapted to the new shot. */
export function applyDissolve(trajectory: Trajectory, startMs: number, endMs: number): void {
  if (trajectory.firstDetectionMs <= startMs) {
    addSplit(trajectory, { startMs, endMs, minDetectionMs: endMs, isCrossing: false });
    trajectory.follower.maxUndetectedMs = 0;
  } else if (trajectory.startMs < startMs) {
    // A face of the new shot was followed backward into the old one.
    trajectory.startMs = Math.floor(startMs);
  }
}

/** `endMs` is an integer: the last time that the mask covers. */
export function endTrajectory(
  trajectory: Trajectory,
  endMs: number,
  isAtShotBoundary: boolean,
  checkpoint: Checkpoint,
): Promise<TrackingResult[]> {
  const { follower, reviewMarkers, firstDetectionMs, lastStrongDetectionMs } = trajectory;
  const end = { timestampMs: endMs, matchedBox: follower.lastMatch.box, isAtShotBoundary };
  reviewMarkers.push(...getEndMarkers('faceEnded', end, lastStrongDetectionMs));
  trajectory.reviewMarkers = condenseMarkers(
    reviewMarkers,
    firstDetectionMs,
    lastStrongDetectionMs,
  );
  flushObservations(trajectory, 0);
  return divideIntoIdentities(trajectory, endMs, checkpoint);
}
