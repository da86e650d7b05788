import { FACE_MARGIN_RATIO } from '../../domain/effectRules';
import { addMargin } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { getRelativeDifference, sampleColorGrid } from './colorGrid';

/** Coarse enough to survive a detector's jitter and a change of expression. */
const GRID_SIDE = 6;
/** About 95% of pairs of different people differ by more; a calm face differs by 0.05. */
const MIN_STRANGER_DIFFERENCE = 0.19;
/** A face that flickers all the time has to exceed its own recent difference by this factor. */
const MIN_SUDDEN_CHANGE_RATIO = 2.5;
const RECENT_DIFFERENCE_WEIGHT = 0.3;

/** The colours of a head, hair included. It tells people apart, and cannot identify anyone. */
export type Appearance = Float32Array;

export interface AppearanceModel {
  latest: Appearance;
  /** Moving average of the difference between consecutive detections. */
  recentDifference: number;
}

export function sampleAppearance(frame: PixelFrame, face: NormalizedBox): Appearance {
  return sampleColorGrid(frame, addMargin(face, FACE_MARGIN_RATIO), GRID_SIDE);
}

export function createAppearanceModel(appearance: Appearance): AppearanceModel {
  return { latest: appearance, recentDifference: 0 };
}

export function isSuddenChange(model: AppearanceModel, appearance: Appearance): boolean {
  return (
    getRelativeDifference(model.latest, appearance) >
    Math.max(MIN_STRANGER_DIFFERENCE, MIN_SUDDEN_CHANGE_RATIO * model.recentDifference)
  );
}

export function updateAppearanceModel(model: AppearanceModel, appearance: Appearance): void {
  const difference = getRelativeDifference(model.latest, appearance);
  model.recentDifference += RECENT_DIFFERENCE_WEIGHT * (difference - model.recentDifference);
  model.latest = appearance;
}
