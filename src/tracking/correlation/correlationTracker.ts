import { clamp, FULL_FRAME, getBoxArea, getIntersectionArea } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { createLocator } from './locator';

/** Below this confidence the object counts as not seen. */
export const MIN_CONFIDENCE = 0.4;
const LEARNING_RATE = 0.025;
const FULL_CONFIDENCE_PEAK = 0.45;
const MAX_CENTERED_OFFSET_RATIO = 0.08;
const MIN_VISIBLE_RATIO = 0.1;

export interface TrackerEstimate {
  /** The object, without a margin. Below MIN_CONFIDENCE it is a prediction. */
  box: NormalizedBox;
  /** 0 to 1. */
  confidence: number;
  hasLeftFrame: boolean;
}

export interface CorrelationTracker {
  /** Frames come in playback order or in reverse, at any resolution. None is retained. */
  trackFrame(frame: PixelFrame): TrackerEstimate;
}

export function createCorrelationTracker(
  firstFrame: PixelFrame,
  firstBox: NormalizedBox,
): CorrelationTracker {
  const locator = createLocator(firstFrame, firstBox);
  let box = firstBox;

  function trackFrame(frame: PixelFrame): TrackerEstimate {
    let match = locator.findMatch(frame, box);
    if (match.offsetRatio > MAX_CENTERED_OFFSET_RATIO) {
      match = locator.findMatch(frame, match.box);
    }
    const confidence = clamp(match.peak / FULL_CONFIDENCE_PEAK, 0, 1);
    if (confidence >= MIN_CONFIDENCE) {
      box = match.box;
      locator.learnAppearance(match.patch, box, LEARNING_RATE);
    }
    const hasLeftFrame = getIntersectionArea(box, FULL_FRAME) < MIN_VISIBLE_RATIO * getBoxArea(box);
    return { box, confidence, hasLeftFrame };
  }

  return { trackFrame };
}
