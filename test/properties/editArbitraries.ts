import fc from 'fast-check';
import { addFixedBox, addStroke, addTrackedEffects } from '../../src/domain/effectCreation';
import { deleteEffect, setAppearance, setEnabled, setSpan } from '../../src/domain/effectEdits';
import { continueTrack, correctTrack, findTrack, splitTrack } from '../../src/domain/trackEdits';
import type { EffectSet } from '../../src/types/effect';
import type { Project } from '../../src/types/project';

/** A fixed seed, so that a failure repeats. */
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };

/** Divides by a prime, to get values with every digit. */
const createFraction = (min: number, max: number) =>
  fc.integer({ min: 0, max: 9973 }).map(value => min + ((max - min) * value) / 9973);

const timestamp = createFraction(0, 2000);
const point = fc.record({ x: createFraction(-0.1, 1.1), y: createFraction(-0.1, 1.1) });
const box = fc.record({
  x: createFraction(-0.2, 1),
  y: createFraction(-0.2, 1),
  w: createFraction(0.02, 1),
  h: createFraction(0.02, 1),
});
const appearance = fc.record({
  style: fc.constantFrom('mosaic', 'blur', 'solid'),
  strength: fc.integer({ min: 1, max: 100 }),
});
const span = fc.tuple(timestamp, timestamp).map(times => ({
  startMs: Math.min(...times),
  endMs: Math.max(...times),
}));

const result = fc
  .uniqueArray(fc.tuple(fc.integer({ min: 0, max: 2000 }), box), {
    minLength: 1,
    selector: ([tMs]) => tMs,
  })
  .map(samples => {
    const keyframes = samples
      .map(([tMs, sample]) => ({ ...sample, tMs, confidence: 0.75 }))
      .sort((first, second) => first.tMs - second.tMs);
    const endMs = keyframes[keyframes.length - 1].tMs;
    const reviewMarkers = [{ reason: 'faceEnded', startMs: endMs, endMs }];
    return { startMs: keyframes[0].tMs, endMs, keyframes, reviewMarkers };
  });

/** The arguments of every edit. Each kind uses the ones that it needs. */
const edit = fc.record({
  kind: fc.constantFrom(
    ...['stroke', 'fixedBox', 'faces', 'target'],
    ...['appearance', 'switch', 'span', 'delete', 'split', 'correct', 'continue'],
  ),
  effectIndex: fc.nat(),
  points: fc.array(point, { minLength: 1 }),
  widthNorm: createFraction(0.005, 0.2),
  results: fc.array(result, { minLength: 1, maxLength: 3 }),
  timestampMs: timestamp,
  box,
  appearance,
  span,
});

export const editSequence = fc.array(edit, { maxLength: 30, size: 'max' });

function applyChange(effectSet: EffectSet, project: Project, edit): EffectSet {
  const { id, enabled } = effectSet.effects[edit.effectIndex % effectSet.effects.length];
  const track = findTrack(effectSet, id);
  switch (edit.kind) {
    case 'appearance':
      return setAppearance(effectSet, id, edit.appearance);
    case 'switch':
      return setEnabled(effectSet, id, !enabled);
    case 'span':
      return setSpan(effectSet, id, edit.span);
    case 'split':
      return splitTrack(effectSet, id, edit.timestampMs);
    case 'correct':
      return track ? correctTrack(effectSet, id, edit.timestampMs, edit.box) : effectSet;
    case 'continue':
      return track && !track.isFixed
        ? continueTrack(effectSet, id, edit.results[0], project)
        : effectSet;
    default:
      return deleteEffect(effectSet, id);
  }
}

export function applyEdit(effectSet: EffectSet, project: Project, edit): EffectSet {
  const { points, widthNorm, timestampMs, results } = edit;
  const context = { project, appearance: edit.appearance };
  switch (edit.kind) {
    case 'stroke':
      return addStroke(effectSet, { points, widthNorm }, timestampMs, context);
    case 'fixedBox':
      return addFixedBox(effectSet, 'target', edit.box, timestampMs, context);
    case 'faces':
      return addTrackedEffects(effectSet, 'face', results, context);
    case 'target':
      return addTrackedEffects(effectSet, 'target', [results[0]], context);
    default:
      return effectSet.effects.length > 0 ? applyChange(effectSet, project, edit) : effectSet;
  }
}
