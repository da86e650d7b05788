import { uniteBoxes } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import {
  createCorrelationTracker,
  MIN_CONFIDENCE,
  type TrackerOptions,
} from '../correlation/correlationTracker';
import { computeRamp } from '../correlation/ramp';

/** Tracking stops once the confidence has stayed below MIN_CONFIDENCE for this long. */
const LOST_TIMEOUT_MS = 1000;
/** Match qualities between which the uncertainty rises from 0 to 1. */
const EXACT_QUALITY = 0.9;
const LOOSE_QUALITY = 0.35;
/**
 * Time in which the uncertainty can fall from 1 to 0, before and after a poor match. An error starts
 * before the quality shows it and outlasts it, and a mask that changes slowly does not flicker.
 */
const UNCERTAINTY_FADE_MS = 1500;

export interface TargetSample {
  timestampMs: number;
  /** Everywhere that the object may be, without a margin. */
  box: NormalizedBox;
  confidence: number;
  quality: number;
  /** 0 to 1: how far `box` may be off. */
  uncertainty: number;
  hasLeftFrame: boolean;
}

export interface TargetPath {
  /** In tracking order, from the start frame to the last frame that needs a mask. */
  samples: TargetSample[];
  /** True if the object vanished inside the frame: it neither left it nor lasted to the end. */
  isLost: boolean;
}

export interface TargetFollower {
  /** Returns false once further frames cannot extend the path. */
  followFrame(frame: PixelFrame): boolean;
  getPath(): TargetPath;
}

function getFadedUncertainty(source: TargetSample, timestampMs: number): number {
  return source.uncertainty - Math.abs(timestampMs - source.timestampMs) / UNCERTAINTY_FADE_MS;
}

/** Raises the uncertainty of the samples before the last one, as far back as it reaches. */
function spreadUncertainty(samples: TargetSample[]): void {
  const source = samples[samples.length - 1];
  for (let index = samples.length - 2; index >= 0; index--) {
    const uncertainty = getFadedUncertainty(source, samples[index].timestampMs);
    if (uncertainty <= samples[index].uncertainty) {
      return;
    }
    samples[index].uncertainty = uncertainty;
  }
}

/**
 * Covers the samples between `lastSeenIndex` and the last one from end to end, because an unseen
 * object may have kept its course, or jumped at any moment.
 */
function bridgeGap(samples: TargetSample[], lastSeenIndex: number): void {
  const gapBounds = uniteBoxes(samples[lastSeenIndex].box, samples[samples.length - 1].box);
  for (const sample of samples.slice(lastSeenIndex + 1, -1)) {
    sample.box = uniteBoxes(sample.box, gapBounds);
  }
}

/**
 * Applies the stop rule. An object that left the frame gets the same timeout as a hidden one,
 * because a hand-held camera often brings it straight back.
 */
export function createTargetFollower(
  firstFrame: PixelFrame,
  firstBox: NormalizedBox,
  { hasDriftCorrection }: Pick<TrackerOptions, 'hasDriftCorrection'>,
): TargetFollower {
  const tracker = createCorrelationTracker(firstFrame, firstBox, {
    hasWideSearch: true,
    hasStrictLearning: true,
    hasDriftCorrection,
  });
  const samples: TargetSample[] = [
    {
      timestampMs: firstFrame.timestampMs,
      box: firstBox,
      confidence: 1,
      quality: 1,
      uncertainty: 0,
      hasLeftFrame: false,
    },
  ];
  let lastSeenIndex = 0;

  function followFrame(frame: PixelFrame): boolean {
    const { timestampMs } = frame;
    const estimate = tracker.trackFrame(frame);
    const uncertainty = Math.max(
      computeRamp(estimate.quality, EXACT_QUALITY, LOOSE_QUALITY),
      getFadedUncertainty(samples[samples.length - 1], timestampMs),
    );
    samples.push({ ...estimate, timestampMs, uncertainty });
    spreadUncertainty(samples);

    if (estimate.confidence < MIN_CONFIDENCE) {
      return Math.abs(timestampMs - samples[lastSeenIndex + 1].timestampMs) < LOST_TIMEOUT_MS;
    }
    bridgeGap(samples, lastSeenIndex);
    lastSeenIndex = samples.length - 1;
    return true;
  }

  function getPath(): TargetPath {
    const unseenSamples = samples.slice(lastSeenIndex + 1);
    // The last strip of a leaving object is too thin to match, so its predicted path stays masked.
    const exitOffset = unseenSamples.findIndex(sample => sample.hasLeftFrame);
    return {
      samples: samples.slice(0, lastSeenIndex + 1 + Math.max(exitOffset, 0)),
      isLost: unseenSamples.length > 0 && exitOffset < 0,
    };
  }

  return { followFrame, getPath };
}
