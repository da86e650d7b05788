import { addTrackedEffects, EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { createMaskIndex } from '../../src/domain/maskIndex';

export const PROJECT = { id: 'project', width: 1920, height: 1080, durationMs: 10_000 };
export const CONTEXT = { project: PROJECT, appearance: { style: 'mosaic', strength: 60 } };

export function createBoxAt(x) {
  return { x, y: 0.4, w: 0.1, h: 0.1 };
}

/** A box that moves horizontally at a constant speed. */
export function createResult({
  startMs = 1000,
  endMs = 5000,
  fromX = 0.1,
  toX = fromX,
  ...rest
} = {}) {
  const keyframes = [
    { ...createBoxAt(fromX), tMs: startMs, confidence: 1 },
    { ...createBoxAt(toX), tMs: endMs, confidence: 1 },
  ];
  return { startMs, endMs, keyframes, reviewMarkers: [], ...rest };
}

export function createEffectSet(kind, ...results) {
  return addTrackedEffects(EMPTY_EFFECT_SET, kind, results, CONTEXT);
}

export function getMaskBoxes(effectSet, timestampMs) {
  return createMaskIndex(effectSet)
    .getMasksAt(timestampMs)
    .map(mask => mask.shape.box);
}
