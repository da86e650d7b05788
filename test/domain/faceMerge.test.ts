import { setSpan } from '../../src/domain/effectEdits';
import { findUnmatchedFaces } from '../../src/domain/faceMerge';
import { splitTrack } from '../../src/domain/trackEdits';
import { createEffectSet, createResult } from './effectBuilders';

const knownFace = createResult({ fromX: 0.1, toX: 0.3 });
const effectSet = createEffectSet('face', knownFace);
const effectId = effectSet.effects[0].id;

test('a face that has a row is not added again', () => {
  expect(findUnmatchedFaces(effectSet, [knownFace])).toEqual([]);
});

test('a face elsewhere in the frame is added whole', () => {
  const newFace = createResult({ fromX: 0.7 });

  expect(findUnmatchedFaces(effectSet, [knownFace, newFace])).toEqual([newFace]);
});

test('a face that was split into two rows is not added again', () => {
  expect(findUnmatchedFaces(splitTrack(effectSet, effectId, 3000), [knownFace])).toEqual([]);
});

test('a face whose row was trimmed is added for the remaining time', () => {
  const trimmed = setSpan(effectSet, effectId, { startMs: 1000, endMs: 2000 });

  expect(findUnmatchedFaces(trimmed, [knownFace])).toMatchObject([{ startMs: 2001, endMs: 5000 }]);
});
