import { addMargin } from '../../domain/geometry';
import type { Keyframe, TrackingResult } from '../../types/effect';
import { reduceKeyframes } from '../keyframeReduction';
import { type CutSides, extendCutSides, findCutSides } from './cutSides';
import { createTargetMarkers, getSampleSpan } from './targetMarkers';
import type { TargetPath, TargetSample } from './targetPath';

/** Added on every side at full uncertainty: about the error of a box on an object that turns. */
const MAX_EXTRA_MARGIN_RATIO = 0.14;
/** Samples that are turned into keyframes in one synchronous step. */
const BATCH_SAMPLE_COUNT = 120;

function createKeyframe(sample: TargetSample, cutSides: CutSides, marginRatio: number): Keyframe {
  const box = extendCutSides(sample.box, cutSides);
  return {
    ...addMargin(box, marginRatio + MAX_EXTRA_MARGIN_RATIO * sample.uncertainty),
    tMs: Math.round(sample.timestampMs),
    confidence: sample.confidence,
  };
}

/** Samples must be at least 1 ms apart. `yieldStep` is awaited between synchronous steps. */
export async function createTargetResult(
  path: TargetPath,
  marginRatio: number,
  yieldStep: () => Promise<void>,
): Promise<TrackingResult> {
  const cutSides = findCutSides(path.samples[0].box);
  const samples = path.samples.slice();
  if (samples[0].timestampMs > samples[samples.length - 1].timestampMs) {
    samples.reverse();
  }
  const keyframes: Keyframe[] = [];
  for (let start = 0; start < samples.length; start += BATCH_SAMPLE_COUNT) {
    const batch = samples.slice(start, start + BATCH_SAMPLE_COUNT);
    keyframes.push(
      ...reduceKeyframes(batch.map(sample => createKeyframe(sample, cutSides, marginRatio))),
    );
    await yieldStep();
  }
  return { ...getSampleSpan(samples), keyframes, reviewMarkers: createTargetMarkers(path) };
}
