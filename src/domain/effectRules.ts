import { MAX_STRENGTH } from '../config/limits';
import type { Appearance, Effect, EffectKind, Keyframe, TimeSpan } from '../types/effect';
import type { Size } from '../types/geometry';
import type { Settings } from '../types/settings';
import { getShortSide } from './geometry';

/** Share of a detected face's size that its mask adds on every side. */
export const FACE_MARGIN_RATIO = 0.2;
/** Share of a tracked target's size that its mask adds on every side. */
export const TARGET_MARGIN_RATIO = 0.1;
/** Source pixels over which a mask fades out. They lie outside the mask. */
export const FEATHER_WIDTH_PX = 2;

/** People still name familiar faces at about 12 cells across. */
const SAFE_CELL_COUNT = 6;
/** A face with more cells than this at full strength is covered with a solid fill. */
const MAX_FACE_CELL_COUNT = 10;

export function getMarginRatio(kind: EffectKind): number {
  return kind === 'face' ? FACE_MARGIN_RATIO : TARGET_MARGIN_RATIO;
}

/** Side of a mosaic cell, in source pixels. */
export function getCellSize(sourceSize: Size, strength: number): number {
  return Math.max(4, Math.round((getShortSide(sourceSize) * strength) / 1000));
}

/** Half of the pen's width, in the units of `frameSize`. */
export function getStrokeRadius(widthNorm: number, frameSize: Size): number {
  return (widthNorm * getShortSide(frameSize)) / 2;
}

/** Gaussian sigma, in source pixels. */
export function getBlurSigma(sourceSize: Size, strength: number): number {
  return (getShortSide(sourceSize) * strength) / 2000;
}

/**
 * Spans are whole milliseconds and frame timestamps are fractional, so a frame within 1 ms of a
 * span belongs to it. No rounding can then uncover the first or the last frame.
 */
export function isActiveAt(span: TimeSpan, timestampMs: number): boolean {
  return timestampMs > span.startMs - 1 && timestampMs < span.endMs + 1;
}

/** In source pixels. */
export function getLargestBoxSide(keyframes: Keyframe[], sourceSize: Size): number {
  return keyframes.reduce(
    (side, { w, h }) => Math.max(side, w * sourceSize.width, h * sourceSize.height),
    0,
  );
}

export function getDefaultAppearance(
  settings: Pick<Settings, 'defaultStyle' | 'defaultStrength'>,
): Appearance {
  return { style: settings.defaultStyle, strength: settings.defaultStrength };
}

/** Raises the user's defaults until the largest box of a new face or target is unreadable. */
export function getSafeAppearance(
  kind: 'face' | 'target',
  keyframes: Keyframe[],
  sourceSize: Size,
  defaults: Appearance,
): Appearance & Pick<Effect, 'automaticAdjustment'> {
  if (defaults.style === 'solid') {
    return { ...defaults, automaticAdjustment: null };
  }
  const boxSide = getLargestBoxSide(keyframes, sourceSize);
  const getCellCount = (strength: number) => boxSide / getCellSize(sourceSize, strength);

  let strength = defaults.strength;
  while (strength < MAX_STRENGTH && getCellCount(strength) > SAFE_CELL_COUNT) {
    strength += 1;
  }
  if (kind === 'face' && getCellCount(MAX_STRENGTH) > MAX_FACE_CELL_COUNT) {
    return { style: 'solid', strength, automaticAdjustment: 'solidApplied' };
  }
  const automaticAdjustment = strength > defaults.strength ? 'strengthRaised' : null;
  return { style: defaults.style, strength, automaticAdjustment };
}
