import { FACE_MARGIN_RATIO } from '../../domain/effectRules';
import { addMargin } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';
import { getRelativeDifference, sampleColorGrid } from '../colorGrid';

/** Coarse enough to survive a change of expression. */
const GRID_SIDE = 6;
/** Different people in one shot rarely differ by less. A still face differs by about 0.05. */
const MIN_IDENTITY_DIFFERENCE = 0.19;
/** A face whose appearance varies constantly must exceed its own recent difference by this factor. */
const MIN_SUDDEN_CHANGE_RATIO = 2.5;
const RECENT_DIFFERENCE_WEIGHT = 0.3;
/** With several appearances stored, the end of a blur or of an occlusion is no change. */
const RECENT_APPEARANCE_COUNT = 6;

/** The colours of a head, hair included. It tells people apart, and cannot identify anyone. */
export type AppearanceDescriptor = Float32Array;

export interface AppearanceModel {
  /** Of the latest detections, newest first. */
  appearances: AppearanceDescriptor[];
  /** Moving average of each detection's difference from the model. */
  recentDifference: number;
}

export function sampleAppearance(frame: PixelFrame, face: NormalizedBox): AppearanceDescriptor {
  return sampleColorGrid(frame, addMargin(face, FACE_MARGIN_RATIO), GRID_SIDE);
}

export function createAppearanceModel(appearance: AppearanceDescriptor): AppearanceModel {
  return { appearances: [appearance], recentDifference: 0 };
}

function getDifference({ appearances }: AppearanceModel, appearance: AppearanceDescriptor): number {
  return Math.min(...appearances.map(stored => getRelativeDifference(stored, appearance)));
}

export function isSuddenChange(model: AppearanceModel, appearance: AppearanceDescriptor): boolean {
  return (
    getDifference(model, appearance) >
    Math.max(MIN_IDENTITY_DIFFERENCE, MIN_SUDDEN_CHANGE_RATIO * model.recentDifference)
  );
}

/** After a change of person the earlier appearances are dropped, so that a change back is noticed too. */
export function updateAppearanceModel(
  model: AppearanceModel,
  appearance: AppearanceDescriptor,
  isNewPerson: boolean,
): void {
  const difference = getDifference(model, appearance);
  model.recentDifference += RECENT_DIFFERENCE_WEIGHT * (difference - model.recentDifference);
  const keptCount = isNewPerson ? 0 : RECENT_APPEARANCE_COUNT - 1;
  model.appearances = [appearance, ...model.appearances.slice(0, keptCount)];
}
