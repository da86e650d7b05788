import { addStroke } from '../../src/domain/effectCreation';
import {
  deleteEffect,
  setAppearance,
  setEnabled,
  setSpan,
  setVisibleFaces,
  updateEffect,
} from '../../src/domain/effectEdits';
import { CONTEXT, createEffectSet, createResult, getMaskBoxes } from './effectBuilders';

const faces = createEffectSet('face', createResult({ fromX: 0.1 }), createResult({ fromX: 0.6 }));
const [firstId, secondId] = faces.effects.map(effect => effect.id);

test('a switched-off face has no mask and the other keeps its own', () => {
  const boxes = getMaskBoxes(setEnabled(faces, firstId, false), 2000);

  expect(boxes.map(box => box.x)).toEqual([0.6]);
});

test('deleting an effect deletes its track', () => {
  expect(deleteEffect(faces, firstId).tracks.map(track => track.effectId)).toEqual([secondId]);
});

test('deleting an effect does not renumber the others', () => {
  expect(deleteEffect(faces, firstId).effects.map(effect => effect.label)).toEqual(['Face 2']);
});

test('a span is rounded outward', () => {
  const { effects } = setSpan(faces, firstId, { startMs: 66.67, endMs: 133.33 });

  expect(effects[0]).toMatchObject({ startMs: 66, endMs: 134 });
});

test('a span extended past the last keyframe holds the last box', () => {
  const extended = setSpan(faces, firstId, { startMs: 1000, endMs: 9000 });

  expect(getMaskBoxes(extended, 8000).map(box => box.x)).toEqual([0.1]);
});

test('changing the appearance clears the automatic adjustment', () => {
  const raised = updateEffect(faces, firstId, { automaticAdjustment: 'strengthRaised' });

  expect(
    setAppearance(raised, firstId, { strength: 10 }).effects[0].automaticAdjustment,
  ).toBeNull();
});

test('showing only some faces covers every other face', () => {
  const { effects } = setVisibleFaces(setEnabled(faces, firstId, false), [secondId]);

  expect(effects.map(effect => effect.enabled)).toEqual([true, false]);
});

test('covering all faces leaves a switched-off stroke off', () => {
  const drawn = addStroke(faces, { widthNorm: 0.1, points: [{ x: 0, y: 0 }] }, 0, CONTEXT);
  const strokeOff = setEnabled(drawn, drawn.effects[2].id, false);

  expect(setVisibleFaces(strokeOff, []).effects[2].enabled).toBe(false);
});
