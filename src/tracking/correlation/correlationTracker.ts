import { clamp, interpolateBox } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { createBoxAligner } from './boxAligner';
import { createLocator, type Match } from './locator';
import { getConfidence, getMatchQuality, getVisibleRatio, MIN_VISIBLE_RATIO } from './matchQuality';
import { createMotion, decayMotion, predictBox, updateMotion } from './motionModel';
import { computeRamp } from './ramp';
import { createWideSearch } from './wideSearch';

/** Below this confidence the object counts as not seen. */
export const MIN_CONFIDENCE = 0.4;
/** Finding the object again takes more than keeping it, because the search has many chances to err. */
const MIN_RECOVERY_CONFIDENCE = 0.55;
/** Below this confidence, the object may be elsewhere. */
const WIDE_SEARCH_CONFIDENCE = 0.6;
/** How many times higher a distant match must peak to replace the nearby one. */
const DISTANT_PEAK_FACTOR = 1.3;
/** Beyond this offset the taper weakens and biases a match, so it is measured again from there. */
const MAX_CENTERED_OFFSET_RATIO = 0.08;
/** Share of the baseline quality that the background alone reaches as a peak. */
const MIN_PLAUSIBLE_PEAK_RATIO = 0.2;
/**
 * Confidences between which an unseen object's box goes from the prediction to the best match. A
 * blurred or turned object then stays inside the searched region until it can be recognized.
 */
const MIN_CORRECTION_CONFIDENCE = 0.2;
const FULL_CORRECTION_CONFIDENCE = 0.35;

/** Confidences between which learning goes from none to full, so an occluder is learnt slowly. */
const MIN_LEARNING_CONFIDENCE = 0.3;
const FULL_LEARNING_CONFIDENCE = 0.7;
/** With `hasStrictLearning`, only a match that would count as a recovery changes the appearance. */
const MIN_STRICT_LEARNING_CONFIDENCE = MIN_RECOVERY_CONFIDENCE;
/** Learning rates are per frame at 30 fps. Denser frames each count less. */
const REFERENCE_INTERVAL_MS = 1000 / 30;
/** Motion is not extrapolated further: a screen recording can hold one frame for seconds. */
const MAX_INTERVAL_MS = 200;

/** What the object usually scores starts between a rigid and a turning one, and adapts in 1 s. */
const INITIAL_BASELINE_QUALITY = 0.6;
const BASELINE_QUALITY_LEARNING_RATE = 0.05;

export interface TrackerEstimate {
  /** The object, without a margin. Below MIN_CONFIDENCE it is a prediction. */
  box: NormalizedBox;
  /** 0 to 1: whether the object is seen. */
  confidence: number;
  /** 0 to 1: how exactly `box` fits. An object that turns or deforms is seen, but fits loosely. */
  quality: number;
  hasLeftFrame: boolean;
}

export interface CorrelationTracker {
  /** Frames come in playback order or in reverse, at any resolution. None is retained. */
  trackFrame(frame: PixelFrame): TrackerEstimate;
}

export interface TrackerOptions {
  /** Looks for a missing object several boxes away. Among faces, that could find another person. */
  hasWideSearch?: boolean;
  /**
   * Learns no appearance from a half-hidden object. Without a detector to correct the track, an
   * occluder that is learnt during a slow pass replaces the object for the rest of the clip.
   */
  hasStrictLearning?: boolean;
  /**
   * Keeps the box off the background over a long track that no detector corrects: the filter is
   * weighted towards the object, and long-term edges and colours correct each box.
   */
  hasDriftCorrection?: boolean;
}

interface Candidate {
  match: Match;
  box: NormalizedBox;
  quality: number;
  confidence: number;
  /** False if the object was missing on the previous frame, or has jumped. */
  isContinuous: boolean;
}

/**
 * Each frame: predict the box from its motion, locate it with a correlation filter and colour, align
 * its size by its edges, rate the result, and learn from it only if the object is seen.
 */
export function createCorrelationTracker(
  firstFrame: PixelFrame,
  firstBox: NormalizedBox,
  {
    hasWideSearch = false,
    hasStrictLearning = false,
    hasDriftCorrection = false,
  }: TrackerOptions = {},
): CorrelationTracker {
  const locator = createLocator(firstFrame, firstBox, hasDriftCorrection);
  const aligner = createBoxAligner(firstFrame, firstBox, hasDriftCorrection);
  const wideSearch = hasWideSearch ? createWideSearch(firstFrame, firstBox) : undefined;
  const minAppearanceConfidence = hasStrictLearning
    ? MIN_STRICT_LEARNING_CONFIDENCE
    : MIN_LEARNING_CONFIDENCE;
  let motion = createMotion(firstBox);
  let previousTimestampMs = firstFrame.timestampMs;
  let baselineQuality = INITIAL_BASELINE_QUALITY;
  let wasSeen = true;

  function scoreMatch(frame: PixelFrame, match: Match, isContinuous: boolean): Candidate {
    const alignment = aligner.alignBox(frame, match.box, match.peak);
    const quality = getMatchQuality(match, alignment);
    let confidence = getConfidence(quality, baselineQuality);
    if (!isContinuous && confidence < MIN_RECOVERY_CONFIDENCE) {
      confidence *= MIN_CONFIDENCE / MIN_RECOVERY_CONFIDENCE;
    }
    return { match, box: alignment.box, quality, confidence, isContinuous };
  }

  /** Makes at most two searches, which bounds the duration of a step. */
  function findCandidate(frame: PixelFrame, expectedBox: NormalizedBox): Candidate {
    const firstMatch = locator.findMatch(frame, expectedBox);
    const isPlausible = wasSeen && firstMatch.peak >= MIN_PLAUSIBLE_PEAK_RATIO * baselineQuality;
    if (isPlausible && firstMatch.offsetRatio > MAX_CENTERED_OFFSET_RATIO) {
      return scoreMatch(frame, locator.findMatch(frame, firstMatch.box), true);
    }
    const nearby = scoreMatch(frame, firstMatch, wasSeen);
    const proposedBox =
      nearby.confidence < WIDE_SEARCH_CONFIDENCE && wideSearch?.proposeBox(frame, expectedBox);
    if (!proposedBox) {
      return nearby;
    }
    const match = locator.findMatch(frame, proposedBox, nearby.match);
    if (match.peak < nearby.match.peak * DISTANT_PEAK_FACTOR) {
      return nearby;
    }
    const distant = scoreMatch(frame, match, false);
    return distant.confidence > nearby.confidence ? distant : nearby;
  }

  function learnAppearance(frame: PixelFrame, candidate: Candidate, elapsedMs: number): void {
    const { match, box, quality, confidence } = candidate;
    const getWeight = (minConfidence: number) =>
      computeRamp(confidence, minConfidence, FULL_LEARNING_CONFIDENCE) *
      computeRamp(elapsedMs, 0, REFERENCE_INTERVAL_MS);
    // baselineQuality also follows weaker matches, so that a lasting change is learnt after a delay.
    const qualityWeight = getWeight(MIN_LEARNING_CONFIDENCE);
    baselineQuality += BASELINE_QUALITY_LEARNING_RATE * qualityWeight * (quality - baselineQuality);

    const weight = getWeight(minAppearanceConfidence);
    locator.learnAppearance(match, box, weight);
    aligner.learnAppearance(frame, box, weight);
    wideSearch?.learnAppearance(frame, box, weight);
  }

  function trackFrame(frame: PixelFrame): TrackerEstimate {
    const elapsedMs = clamp(Math.abs(frame.timestampMs - previousTimestampMs), 1, MAX_INTERVAL_MS);
    previousTimestampMs = frame.timestampMs;

    const expectedBox = predictBox(motion, elapsedMs);
    const candidate = findCandidate(frame, expectedBox);
    const { match, confidence, quality, isContinuous } = candidate;
    wasSeen = confidence >= MIN_CONFIDENCE;
    if (wasSeen) {
      const box = hasDriftCorrection
        ? locator.centerBox(match, candidate.box, quality)
        : candidate.box;
      motion = isContinuous ? updateMotion(motion, box, elapsedMs) : createMotion(box);
      learnAppearance(frame, { ...candidate, box }, elapsedMs);
    } else {
      const correctionWeight = computeRamp(
        confidence,
        MIN_CORRECTION_CONFIDENCE,
        FULL_CORRECTION_CONFIDENCE,
      );
      const assumedBox = interpolateBox(expectedBox, match.box, correctionWeight);
      motion = decayMotion(motion, assumedBox, elapsedMs);
    }
    const hasLeftFrame = getVisibleRatio(motion.box) < MIN_VISIBLE_RATIO;
    return { box: motion.box, confidence, quality, hasLeftFrame };
  }

  return { trackFrame };
}
