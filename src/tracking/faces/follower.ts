import { getBoxCenter, getIou, scaleBox } from '../../domain/geometry';
import type { NormalizedBox, NormalizedPoint } from '../../types/geometry';
import type { DetectedFace, PixelFrame } from '../../types/media';
import {
  type CorrelationTracker,
  createCorrelationTracker,
  MIN_CONFIDENCE,
} from '../correlation/correlationTracker';
import { createExitCheck, type ExitCheck, sampleFaceColors } from './exitCheck';
import type { Checkpoint, Observation, Sample } from './types';

/** A face with no match for this long has left the frame or is hidden. */
const MATCH_TIMEOUT_MS = 500;
/** A face is tracked without a detection for this long, plus the next constant per detection. */
const BASE_TRACKING_DURATION_MS = 1500;
/** So a real face stays covered while it is turned away, and a false detection does not stay. */
const TRACKING_DURATION_PER_DETECTION_MS = 500;
/** Velocity is extrapolated this far at most, because heads soon change direction. */
const MAX_EXTRAPOLATION_MS = 200;
/** Weight of the newest displacement. The rest damps the detector's jitter. */
const VELOCITY_WEIGHT = 0.7;
/** A tracker box that overlaps another person's detection this much has jumped to that person. */
const MIN_IDENTITY_SWITCH_IOU = 0.5;
/** Ranks tracked keyframes below detected ones, where a face's thumbnail is best taken. */
const TRACKED_CONFIDENCE_SCALE = 0.5;
/** A mask grows by this share of the face for each second since the last detection. */
const TRACKED_GROWTH_PER_SECOND = 1;
const MAX_TRACKED_GROWTH = 0.3;
/** The same, in addition, for each second since the last match of any kind. */
const PREDICTED_GROWTH_PER_SECOND = 1;
/** A detector that is unsure of a face is also unsure of its outline. */
const WEAK_DETECTION_GROWTH = 0.25;
/** A weaker detection continues a trajectory and starts none. */
const MIN_STRONG_CONFIDENCE = 0.5;

/** The position and motion of one face, advanced sample by sample in either time direction. */
export interface Follower {
  lastDetection: Observation;
  /** The last detection or confident tracker match. */
  lastMatch: Observation;
  latest: Observation;
  /** Of the centre, for each millisecond of playback time. */
  velocity: NormalizedPoint;
  /** For how long after the last detection a tracker match counts. */
  maxUndetectedMs: number;
  /** Of the last strong detection. */
  faceColors: Float32Array;
  /** Exists only while detections are missing. */
  tracking?: { tracker: CorrelationTracker; hasExited: ExitCheck };
}

export function isStrong(face: DetectedFace): boolean {
  return face.confidence >= MIN_STRONG_CONFIDENCE;
}

export function createDetectedObservation(face: DetectedFace, timestampMs: number): Observation {
  const { x, y, w, h, confidence } = face;
  const box = { x, y, w, h };
  const extent = isStrong(face) ? box : scaleBox(box, 1 + WEAK_DETECTION_GROWTH);
  return { timestampMs, box, source: 'detected', confidence, extent };
}

export function createFollower(detection: Observation, frame: PixelFrame): Follower {
  return {
    lastDetection: detection,
    lastMatch: detection,
    latest: detection,
    velocity: { x: 0, y: 0 },
    faceColors: sampleFaceColors(frame, detection.box),
    maxUndetectedMs: BASE_TRACKING_DURATION_MS,
  };
}

export function predictBox({ lastMatch, velocity }: Follower, timestampMs: number): NormalizedBox {
  const elapsedMs = timestampMs - lastMatch.timestampMs;
  const durationMs = Math.sign(elapsedMs) * Math.min(Math.abs(elapsedMs), MAX_EXTRAPOLATION_MS);
  const { box } = lastMatch;
  return { ...box, x: box.x + velocity.x * durationMs, y: box.y + velocity.y * durationMs };
}

export function advanceFollower(follower: Follower, observation: Observation): void {
  follower.latest = observation;
  if (observation.source === 'predicted') {
    return;
  }
  const { lastMatch, velocity } = follower;
  const elapsedMs = observation.timestampMs - lastMatch.timestampMs;
  const from = getBoxCenter(lastMatch.box);
  const to = getBoxCenter(observation.box);
  follower.velocity = {
    x: velocity.x + VELOCITY_WEIGHT * ((to.x - from.x) / elapsedMs - velocity.x),
    y: velocity.y + VELOCITY_WEIGHT * ((to.y - from.y) / elapsedMs - velocity.y),
  };
  follower.lastMatch = observation;
  if (observation.source === 'detected') {
    follower.lastDetection = observation;
    follower.maxUndetectedMs += TRACKING_DURATION_PER_DETECTION_MS;
    follower.tracking = undefined;
  }
}

/** Requires an unmatched sample: a time-lapse or a screen recording can hold one frame for seconds. */
export function hasTimedOut({ latest, lastMatch }: Follower, timestampMs: number): boolean {
  // Rounded, so that samples exactly the timeout apart are not lost to floating-point error.
  const unmatchedMs = Math.round(Math.abs(timestampMs - lastMatch.timestampMs));
  return latest.source === 'predicted' && unmatchedMs > MATCH_TIMEOUT_MS;
}

/** The share by which a mask is enlarged `durationMs` away from the nearest detection. */
function getTrackedGrowth(durationMs: number): number {
  return Math.min(MAX_TRACKED_GROWTH, (TRACKED_GROWTH_PER_SECOND * durationMs) / 1000);
}

async function findTrackerMatch(
  follower: Follower,
  latestFrame: PixelFrame,
  sample: Sample,
  checkpoint: Checkpoint,
): Promise<Pick<Observation, 'box' | 'confidence'> | undefined> {
  if (!follower.tracking) {
    await checkpoint();
    follower.tracking = {
      tracker: createCorrelationTracker(latestFrame, follower.latest.box),
      hasExited: createExitCheck(follower.faceColors, follower.latest.box),
    };
  }
  await checkpoint();
  const { tracker, hasExited } = follower.tracking;
  const { box, confidence, hasLeftFrame } = tracker.trackFrame(sample.frame);
  const hasSwitchedIdentity = sample.detections.some(
    detection => detection.isAssigned && getIou(detection, box) >= MIN_IDENTITY_SWITCH_IOU,
  );
  const isLost = confidence < MIN_CONFIDENCE || hasLeftFrame || hasExited(sample.frame, box);
  return isLost || hasSwitchedIdentity
    ? undefined
    : { box, confidence: confidence * TRACKED_CONFIDENCE_SCALE };
}

/**
 * Looks for an undetected face on `sample` with the correlation tracker, without advancing the
 * follower. `latestFrame` is the frame of `follower.latest`.
 */
export async function trackFace(
  follower: Follower,
  latestFrame: PixelFrame,
  sample: Sample,
  checkpoint: Checkpoint,
): Promise<Observation> {
  const { timestampMs } = sample.frame;
  const undetectedMs = Math.abs(timestampMs - follower.lastDetection.timestampMs);
  const growth = getTrackedGrowth(undetectedMs);

  if (undetectedMs <= follower.maxUndetectedMs) {
    const match = await findTrackerMatch(follower, latestFrame, sample, checkpoint);
    if (match) {
      return { ...match, timestampMs, source: 'tracked', extent: scaleBox(match.box, 1 + growth) };
    }
  }

  const unmatchedMs = Math.min(
    Math.abs(timestampMs - follower.lastMatch.timestampMs),
    MATCH_TIMEOUT_MS,
  );
  const box = predictBox(follower, timestampMs);
  const extent = scaleBox(box, 1 + growth + (PREDICTED_GROWTH_PER_SECOND * unmatchedMs) / 1000);
  return { timestampMs, box, source: 'predicted', confidence: 0, extent };
}
