import { FACE_MARGIN_RATIO } from '../../domain/effectRules';
import { addMargin } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { getRelativeDifference, sampleColorGrid } from './colorGrid';

/** Coarse enough to survive a change of expression. */
const GRID_SIDE = 6;
/** Different people in one shot rarely differ by less. A calm face differs by about 0.05. */
const MIN_STRANGER_DIFFERENCE = 0.19;
/** A face that flickers all the time has to exceed its own recent difference by this factor. */
const MIN_SUDDEN_CHANGE_RATIO = 2.5;
const RECENT_DIFFERENCE_WEIGHT = 0.3;
/** With several looks remembered, the end of a blur or of a passing hand is no change. */
const RECENT_APPEARANCE_COUNT = 6;

/** The colours of a head, hair included. It tells people apart, and cannot identify anyone. */
export type Appearance = Float32Array;

export interface AppearanceModel {
  /** Of the latest detections, newest first. */
  appearances: Appearance[];
  /** Moving average of each detection's difference from the model. */
  recentDifference: number;
}

export function sampleAppearance(frame: PixelFrame, face: NormalizedBox): Appearance {
  return sampleColorGrid(frame, addMargin(face, FACE_MARGIN_RATIO), GRID_SIDE);
}

export function createAppearanceModel(appearance: Appearance): AppearanceModel {
  return { appearances: [appearance], recentDifference: 0 };
}

function getDifference({ appearances }: AppearanceModel, appearance: Appearance): number {
  return Math.min(...appearances.map(known => getRelativeDifference(known, appearance)));
}

export function isSuddenChange(model: AppearanceModel, appearance: Appearance): boolean {
  return (
    getDifference(model, appearance) >
    Math.max(MIN_STRANGER_DIFFERENCE, MIN_SUDDEN_CHANGE_RATIO * model.recentDifference)
  );
}

/** After a change of person the earlier looks are dropped, so that a change back is noticed too. */
export function updateAppearanceModel(
  model: AppearanceModel,
  appearance: Appearance,
  isNewPerson: boolean,
): void {
  const difference = getDifference(model, appearance);
  model.recentDifference += RECENT_DIFFERENCE_WEIGHT * (difference - model.recentDifference);
  const keptCount = isNewPerson ? 0 : RECENT_APPEARANCE_COUNT - 1;
  model.appearances = [appearance, ...model.appearances.slice(0, keptCount)];
}
