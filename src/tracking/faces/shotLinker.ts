import { getIou } from '../../domain/geometry';
import type { TrackingResult } from '../../types/effect';
import type { DetectedFace, PixelFrame } from '../../types/media';
import { isSuddenChange, sampleAppearance, updateAppearanceModel } from './appearance';
import { followBackward } from './backwardFollowing';
import {
  advanceFollower,
  createDetectedObservation,
  hasTimedOut,
  MIN_STRONG_CONFIDENCE,
  predictBox,
  trackFace,
} from './follower';
import { bridgeGap } from './gapBridging';
import { divideIntoIdentities } from './identities';
import {
  absorbGhosts,
  assignDetections,
  type Matches,
  MIN_MATCH_IOU,
  scoreEnlargedMatch,
} from './matching';
import { createMarker, isAtFrameEdge, markGap } from './reviewMarkers';
import { createSampleHistory, MAX_HISTORY_SAMPLE_COUNT } from './sampleHistory';
import {
  addSplit,
  createTrajectory,
  flushObservations,
  shouldFlush,
  type Trajectory,
} from './trajectory';
import type { Checkpoint, Detection, Observation, Sample } from './types';

/** Links the detections of one shot, so that nothing is ever linked across a cut. */
export interface ShotLinker {
  /** Samples come in playback order. `frame` is not retained. */
  addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void>;
  /** Starts a new identity for every face, after a dissolve between these times. */
  splitIdentities(startMs: number, endMs: number): void;
  /** Faces that are still followed stay masked up to `endMs`, an integer. */
  finishShot(endMs: number): Promise<TrackingResult[]>;
}

/** Faces that are present on the first sample are masked from `shotStartMs`, an integer. */
export function createShotLinker(shotStartMs: number, checkpoint: Checkpoint): ShotLinker {
  const history = createSampleHistory();
  const results: TrackingResult[] = [];
  let trajectories: Trajectory[] = [];
  let firstSampleMs: number | undefined;

  async function endTrajectory(trajectory: Trajectory, endMs: number): Promise<void> {
    await checkpoint();
    flushObservations(trajectory, 0);
    results.push(...divideIntoIdentities(trajectory, endMs));
  }

  async function endTimedOutTrajectories(timestampMs: number): Promise<void> {
    const timedOut = trajectories.filter(({ follower }) => hasTimedOut(follower, timestampMs));
    trajectories = trajectories.filter(trajectory => !timedOut.includes(trajectory));
    for (const trajectory of timedOut) {
      const { latest, lastMatch } = trajectory.follower;
      if (!isAtFrameEdge(lastMatch.box)) {
        trajectory.reviewMarkers.push(createMarker('faceEnded', latest.timestampMs));
      }
      await endTrajectory(trajectory, Math.ceil(latest.timestampMs));
    }
  }

  async function continueWithDetection(
    trajectory: Trajectory,
    detection: Detection,
    sample: Sample,
  ) {
    const { follower, appearanceModel } = trajectory;
    const { timestampMs } = sample.frame;
    const observation = createDetectedObservation(detection, timestampMs);
    absorbGhosts(trajectory, observation, sample.detections);
    if (isSuddenChange(appearanceModel, detection.appearance)) {
      const startMs = follower.lastDetection.timestampMs;
      addSplit(trajectory, { startMs, endMs: timestampMs, isCrossing: false });
    }
    updateAppearanceModel(appearanceModel, detection.appearance);
    if (follower.latest.source !== 'detected') {
      await bridgeGap(trajectory, observation, history.samples, checkpoint);
      markGap(trajectory, timestampMs);
    }
    return observation;
  }

  async function continueTrajectories(previousSample: Sample, sample: Sample): Promise<void> {
    const { detections } = sample;
    const { timestampMs } = sample.frame;
    const matches: Matches = new Map();
    const predictions = new Map(
      trajectories.map(trajectory => [trajectory, predictBox(trajectory.follower, timestampMs)]),
    );
    assignDetections(matches, trajectories, detections, (trajectory, detection) =>
      getIou(predictions.get(trajectory)!, detection),
    );
    assignDetections(matches, trajectories, detections, (trajectory, detection) =>
      getIou(trajectory.follower.lastMatch.box, detection),
    );
    const estimates = new Map<Trajectory, Observation>();
    for (const trajectory of trajectories.filter(candidate => !matches.has(candidate))) {
      estimates.set(
        trajectory,
        await trackFace(trajectory.follower, previousSample.frame, sample, checkpoint),
      );
    }
    assignDetections(matches, trajectories, detections, (trajectory, detection) =>
      getIou(estimates.get(trajectory)!.box, detection),
    );
    assignDetections(matches, trajectories, detections, (trajectory, detection) =>
      scoreEnlargedMatch(trajectory, detection, timestampMs),
    );
    for (const trajectory of trajectories) {
      const detection = matches.get(trajectory);
      const observation = detection
        ? await continueWithDetection(trajectory, detection, sample)
        : estimates.get(trajectory)!;
      advanceFollower(trajectory.follower, observation);
      trajectory.observations.push(observation);
    }
    for (const [trajectory, detection] of matches) {
      for (const other of trajectories) {
        if (other !== trajectory && getIou(other.follower.latest.box, detection) >= MIN_MATCH_IOU) {
          const split = {
            startMs: previousSample.frame.timestampMs,
            endMs: 2 * timestampMs - previousSample.frame.timestampMs,
            isCrossing: true,
          };
          addSplit(trajectory, split);
          addSplit(other, split);
        }
      }
    }
  }

  async function startTrajectory(detection: Detection, timestampMs: number): Promise<void> {
    detection.isAssigned = true;
    const observation = createDetectedObservation(detection, timestampMs);
    const earlier = await followBackward(observation, history.samples, checkpoint);
    const first = earlier[0] ?? observation;
    const isAtShotStart = first.timestampMs === firstSampleMs;
    const startMs = isAtShotStart ? shotStartMs : Math.floor(first.timestampMs);
    const trajectory = createTrajectory(detection, observation, earlier, startMs);
    const firstMatch = earlier.find(({ source }) => source !== 'predicted') ?? observation;
    if (!isAtShotStart && !isAtFrameEdge(firstMatch.box)) {
      trajectory.reviewMarkers.push(createMarker('faceBegan', first.timestampMs));
    }
    trajectories.push(trajectory);
  }

  async function addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void> {
    const { timestampMs } = frame;
    firstSampleMs ??= timestampMs;
    const detections = faces.map(face => ({
      ...face,
      appearance: sampleAppearance(frame, face),
      isAssigned: false,
    }));
    await checkpoint();
    const previousSample = history.samples[history.samples.length - 1];
    const sample = history.addSample(frame, detections);
    await endTimedOutTrajectories(timestampMs);
    await checkpoint();
    if (previousSample) {
      await continueTrajectories(previousSample, sample);
    }
    for (const detection of detections) {
      if (!detection.isAssigned && detection.confidence >= MIN_STRONG_CONFIDENCE) {
        await startTrajectory(detection, timestampMs);
      }
    }
    for (const trajectory of trajectories.filter(shouldFlush)) {
      await checkpoint();
      flushObservations(trajectory, MAX_HISTORY_SAMPLE_COUNT);
    }
  }

  function splitIdentities(startMs: number, endMs: number): void {
    trajectories.forEach(trajectory => addSplit(trajectory, { startMs, endMs, isCrossing: false }));
  }

  async function finishShot(endMs: number): Promise<TrackingResult[]> {
    for (const trajectory of trajectories) {
      await endTrajectory(trajectory, endMs);
    }
    return results;
  }

  return { addSample, splitIdentities, finishShot };
}
