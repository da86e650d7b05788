import { MAX_EFFECT_COUNT } from '../../src/config/limits';
import {
  addFixedBox,
  addStroke,
  addTrackedEffects,
  EMPTY_EFFECT_SET,
} from '../../src/domain/effectCreation';
import {
  CONTEXT,
  createBoxAt,
  createEffectSet,
  createResult,
  getMaskBoxes,
} from './effectBuilders';

const STROKE = { widthNorm: 0.1, points: [{ x: 0.5, y: 0.5 }] };

test('a stroke on a video spans from the displayed frame to the end', () => {
  const { effects } = addStroke(EMPTY_EFFECT_SET, STROKE, 1033.67, CONTEXT);

  expect(effects[0]).toMatchObject({ label: 'Pen 1', startMs: 1033, endMs: 10_000 });
});

test('a stroke on a photo has the span 0 to 0', () => {
  const context = { ...CONTEXT, project: { ...CONTEXT.project, durationMs: null } };

  const { effects } = addStroke(EMPTY_EFFECT_SET, STROKE, 0, context);

  expect(effects[0]).toMatchObject({ startMs: 0, endMs: 0 });
});

test('a fixed box masks the same rectangle on the last frame', () => {
  const effectSet = addFixedBox(EMPTY_EFFECT_SET, 'target', createBoxAt(0.2), 500, CONTEXT);

  expect(getMaskBoxes(effectSet, 10_000)).toEqual([createBoxAt(0.2)]);
});

test('every new face starts enabled', () => {
  const { effects } = createEffectSet('face', createResult(), createResult());

  expect(effects.map(effect => effect.enabled)).toEqual([true, true]);
});

test('effects beyond the limit are refused', () => {
  const results = Array(MAX_EFFECT_COUNT + 1).fill(createResult());

  expect(() => addTrackedEffects(EMPTY_EFFECT_SET, 'face', results, CONTEXT)).toThrow(
    expect.objectContaining({ code: 'tooManyEffects' }),
  );
});
