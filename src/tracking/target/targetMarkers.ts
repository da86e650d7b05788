import type { ReviewMarker } from '../../types/effect';
import { MIN_CONFIDENCE } from '../correlation/correlationTracker';
import { getVisibleRatio } from '../correlation/matchQuality';
import { findCutSides, isExtensionExhausted } from './cutSides';
import type { TargetPath, TargetSample } from './targetPath';

/** Below this confidence the object is half hidden or turning, which is when a box slips. */
const MIN_RELIABLE_CONFIDENCE = 0.65;
/** Confidence adapts to a match that worsens slowly, so the quality has a limit of its own. */
const MIN_RELIABLE_QUALITY = 0.42;
/** Unreliable frames this close together are reviewed as one moment. */
const MERGE_INTERVAL_MS = 700;
/** A single unreliable frame lies between two good ones, and the grown mask covers it. */
const MIN_UNRELIABLE_FRAME_COUNT = 2;
/** Confidence always falls as an object leaves the frame, so frames with less of it get no marker. */
const MIN_MARKED_VISIBLE_RATIO = 0.5;

function isUnreliable({ confidence, quality, box }: TargetSample): boolean {
  const isPoorMatch = confidence < MIN_RELIABLE_CONFIDENCE || quality < MIN_RELIABLE_QUALITY;
  return isPoorMatch && getVisibleRatio(box) >= MIN_MARKED_VISIBLE_RATIO;
}

function groupUnreliableSamples(samples: TargetSample[]): TargetSample[][] {
  const groups: TargetSample[][] = [];
  let previousMs = Infinity;
  for (const sample of samples.filter(isUnreliable)) {
    if (Math.abs(sample.timestampMs - previousMs) > MERGE_INTERVAL_MS) {
      groups.push([]);
    }
    groups[groups.length - 1].push(sample);
    previousMs = sample.timestampMs;
  }
  return groups;
}

/** The whole milliseconds that contain `samples`, which may be in either order. */
export function getSampleSpan(samples: TargetSample[]): Omit<ReviewMarker, 'reason'> {
  const firstMs = samples[0].timestampMs;
  const lastMs = samples[samples.length - 1].timestampMs;
  return {
    startMs: Math.floor(Math.min(firstMs, lastMs)),
    endMs: Math.ceil(Math.max(firstMs, lastMs)),
  };
}

/** In ascending order of time. */
export function createTargetMarkers({ samples, isLost }: TargetPath): ReviewMarker[] {
  const lastSample = samples[samples.length - 1];
  const markers = groupUnreliableSamples(samples)
    .filter(group => group.length >= MIN_UNRELIABLE_FRAME_COUNT)
    .map<ReviewMarker>(group => ({
      reason: group.some(({ confidence }) => confidence < MIN_CONFIDENCE)
        ? 'gapBridged'
        : 'lowConfidence',
      ...getSampleSpan(group),
    }));
  const cutSides = findCutSides(samples[0].box);
  const exhaustedSample = samples.find(({ box }) => isExtensionExhausted(box, cutSides));
  if (exhaustedSample) {
    markers.push({ reason: 'lowConfidence', ...getSampleSpan([exhaustedSample]) });
  }
  if (isLost) {
    markers.push({ reason: 'targetLost', ...getSampleSpan([lastSample]) });
  }
  return markers.sort((first, second) => first.startMs - second.startMs);
}
