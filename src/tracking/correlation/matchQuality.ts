import { clamp, FULL_FRAME, getBoxArea, getIntersectionArea } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { Alignment } from './boxAligner';
import type { Match } from './locator';
import { computeRamp } from './ramp';

/**
 * Three cues that fail differently. The filter's peak is the most selective, but it also answers to
 * the context and drops when the object tilts. Edges see the object alone, and colour survives blur.
 */
const SIMILARITY_WEIGHT = 0.3;
const COLOR_SCORE_WEIGHT = 0.2;
/** The colour score of a box on the background. */
const BACKGROUND_COLOR_SCORE = 0.35;

/** With less than this share of its box in the frame, an object has left. */
export const MIN_VISIBLE_RATIO = 0.05;
/** A thinner strip has so few edges and colours that they match almost anything. */
const RELIABLE_VISIBLE_RATIO = 0.25;

/**
 * Limits of the quality that counts as full confidence. The lower one keeps a track that drifts onto
 * the background from lowering its own standard. The upper one allows for a plate that blurs.
 */
const MIN_BASELINE_QUALITY = 0.45;
const MAX_BASELINE_QUALITY = 0.8;

export function getVisibleRatio(box: NormalizedBox): number {
  return getIntersectionArea(box, FULL_FRAME) / getBoxArea(box);
}

/** About 1 on a rigid, sharp object, 0.5 on one that turns or deforms, and 0.15 on anything else. */
export function getMatchQuality(
  { peak, colorScore }: Match,
  { box, similarity }: Alignment,
): number {
  const visibleRatio = getVisibleRatio(box);
  if (visibleRatio < MIN_VISIBLE_RATIO) {
    return 0;
  }
  const support =
    SIMILARITY_WEIGHT * similarity + COLOR_SCORE_WEIGHT * (colorScore - BACKGROUND_COLOR_SCORE);
  return clamp(peak + support * computeRamp(visibleRatio, 0, RELIABLE_VISIBLE_RATIO), 0, 1);
}

/** Relative to what this object usually scores, so that one threshold suits every kind of object. */
export function getConfidence(quality: number, baselineQuality: number): number {
  return Math.min(1, quality / clamp(baselineQuality, MIN_BASELINE_QUALITY, MAX_BASELINE_QUALITY));
}
