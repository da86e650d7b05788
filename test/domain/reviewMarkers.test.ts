import { setEnabled } from '../../src/domain/effectEdits';
import { dismissMoment, getAdjacentMoment, getReviewMoments } from '../../src/domain/reviewMarkers';
import { createEffectSet, createResult } from './effectBuilders';

const createMarker = (startMs, reason = 'gapBridged') => ({
  reason,
  startMs,
  endMs: startMs + 200,
});
const effectSet = createEffectSet(
  'face',
  createResult({ reviewMarkers: [createMarker(1000), createMarker(4000, 'faceEnded')] }),
  createResult({ reviewMarkers: [createMarker(2000)] }),
);
const moments = getReviewMoments(effectSet);
const getStartTimes = list => list.map(moment => moment.startMs);

test('moments of all tracks are in time order', () => {
  expect(getStartTimes(moments)).toEqual([1000, 2000, 4000]);
});

test('an uncovered face keeps only the moments at which it can be someone else', () => {
  const uncovered = setEnabled(effectSet, effectSet.effects[0].id, false);

  expect(getStartTimes(getReviewMoments(uncovered))).toEqual([1000, 2000]);
});

test('with no moment open, next is the first after the playhead', () => {
  expect(getAdjacentMoment(moments, null, 1500, 1).startMs).toBe(2000);
});

test('previous from the first moment wraps to the last', () => {
  expect(getAdjacentMoment(moments, moments[0], 1000, -1).startMs).toBe(4000);
});

test('a dismissed moment is removed and the others stay', () => {
  expect(getStartTimes(getReviewMoments(dismissMoment(effectSet, moments[0])))).toEqual([
    2000, 4000,
  ]);
});
