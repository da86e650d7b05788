import type { TrackingResult } from '../../types/effect';
import type { DetectedFace, PixelFrame } from '../../types/media';
import { sampleAppearance } from './appearance';
import { hasTimedOut, isStrong } from './follower';
import {
  addDetection,
  addObservation,
  applyDissolve,
  endTrajectory,
  type ShotContext,
  startTrajectory,
} from './lifecycle';
import { matchSample } from './matching';
import { createSampleHistory, MAX_HISTORY_SAMPLE_COUNT } from './sampleHistory';
import { addSplit, flushObservations, shouldFlush, type Trajectory } from './trajectory';
import type { Checkpoint, Sample } from './types';

/** Links the detections of one shot, so that nothing is ever linked across a cut. */
export interface ShotLinker {
  /** Samples come in playback order. `frame` is not retained. */
  addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void>;
  /** Gives the faces from before a dissolve new identities after it. */
  addDissolve(startMs: number, endMs: number): void;
  /** Faces that are still followed stay masked up to `endMs`, an integer. */
  finishShot(endMs: number): Promise<TrackingResult[]>;
}

export function createShotLinker(
  start: Pick<ShotContext, 'startMs' | 'firstSampleMs'>,
  checkpoint: Checkpoint,
): ShotLinker {
  const history = createSampleHistory();
  const shot: ShotContext = { ...start, samples: history.samples, checkpoint };
  const results: TrackingResult[] = [];
  let trajectories: Trajectory[] = [];

  async function endTimedOutTrajectories(timestampMs: number): Promise<void> {
    const timedOut = trajectories.filter(({ follower }) => hasTimedOut(follower, timestampMs));
    trajectories = trajectories.filter(trajectory => !timedOut.includes(trajectory));
    for (const trajectory of timedOut) {
      const endMs = Math.ceil(trajectory.follower.latest.timestampMs);
      results.push(...(await endTrajectory(trajectory, endMs, false, checkpoint)));
    }
  }

  async function continueTrajectories(previousFrame: PixelFrame, sample: Sample): Promise<void> {
    const matches = await matchSample(trajectories, previousFrame, sample, checkpoint);
    for (const trajectory of trajectories) {
      const detection = matches.detections.get(trajectory);
      if (detection) {
        await addDetection(trajectory, detection, shot);
      } else {
        addObservation(trajectory, matches.estimates.get(trajectory)!);
      }
    }
    // An identity switch shows on this sample or on the next, one sample interval later.
    const startMs = previousFrame.timestampMs;
    const minDetectionMs = sample.frame.timestampMs;
    const endMs = startMs + 2 * (minDetectionMs - startMs);
    for (const trajectory of matches.ambiguousPairs.flat()) {
      addSplit(trajectory, { startMs, endMs, minDetectionMs, isCrossing: true });
    }
  }

  async function startTrajectories(sample: Sample): Promise<void> {
    for (const detection of sample.detections) {
      if (!detection.isAssigned && isStrong(detection)) {
        trajectories.push(await startTrajectory(detection, shot));
      }
    }
  }

  async function flushTrajectories(): Promise<void> {
    for (const trajectory of trajectories.filter(shouldFlush)) {
      await checkpoint();
      flushObservations(trajectory, MAX_HISTORY_SAMPLE_COUNT);
    }
  }

  async function addSample(frame: PixelFrame, faces: DetectedFace[]): Promise<void> {
    const detections = faces.map(face => ({
      ...face,
      appearance: sampleAppearance(frame, face),
      isAssigned: false,
    }));
    await checkpoint();
    const previousSample: Sample | undefined = history.samples[history.samples.length - 1];
    const sample = history.addSample(frame, detections);
    await checkpoint();

    await endTimedOutTrajectories(frame.timestampMs);
    if (previousSample) {
      await continueTrajectories(previousSample.frame, sample);
    }
    await startTrajectories(sample);
    await flushTrajectories();
  }

  function addDissolve(startMs: number, endMs: number): void {
    history.dropSamplesBefore(startMs);
    trajectories.forEach(trajectory => applyDissolve(trajectory, startMs, endMs));
  }

  async function finishShot(endMs: number): Promise<TrackingResult[]> {
    for (const trajectory of trajectories) {
      results.push(...(await endTrajectory(trajectory, endMs, true, checkpoint)));
    }
    return results;
  }

  return { addSample, addDissolve, finishShot };
}
