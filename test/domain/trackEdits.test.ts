import { addFixedBox, EMPTY_EFFECT_SET } from '../../src/domain/effectCreation';
import { setEnabled, setSpan } from '../../src/domain/effectEdits';
import { continueTrack, correctTrack, splitTrack } from '../../src/domain/trackEdits';
import {
  CONTEXT,
  createBoxAt,
  createEffectSet,
  createResult,
  getMaskBoxes,
  PROJECT,
} from './effectBuilders';

const getMaskX = (effectSet, timestampMs) => getMaskBoxes(effectSet, timestampMs)[0].x;

describe('correcting a track', () => {
  const effectSet = createEffectSet('target', createResult({ fromX: 0.1 }));
  const effectId = effectSet.effects[0].id;
  const corrected = correctTrack(effectSet, effectId, 3000, createBoxAt(0.5));

  test('puts the mask at the new box on that frame', () => {
    expect(getMaskX(corrected, 3000)).toBeCloseTo(0.5);
  });

  test.each([2750, 3250])('reaches halfway to the new box at %i ms', timestampMs => {
    const [{ x, w }] = getMaskBoxes(corrected, timestampMs);

    expect(x + w).toBeCloseTo(0.4);
  });

  test.each([2967, 3033])('keeps covering the old position at %i ms', timestampMs => {
    expect(getMaskX(corrected, timestampMs)).toBeCloseTo(0.1);
  });

  test('gives a frame with a fractional timestamp exactly the new box', () => {
    const fractional = correctTrack(effectSet, effectId, 3033.33, createBoxAt(0.5));

    expect(getMaskBoxes(fractional, 3033.33)).toEqual([createBoxAt(0.5)]);
  });

  test('keeps the path outside a trimmed span', () => {
    const moving = createEffectSet('target', createResult({ fromX: 0.1, toX: 0.8 }));
    const { id } = moving.effects[0];
    const trimmed = setSpan(moving, id, { startMs: 1000, endMs: 2000 });

    const edited = correctTrack(trimmed, id, 1500, createBoxAt(0.2));

    expect(getMaskX(setSpan(edited, id, { startMs: 1000, endMs: 5000 }), 5000)).toBeCloseTo(0.8);
  });

  test.each([2400, 3600])('leaves the path at %i ms unchanged', timestampMs => {
    expect(getMaskX(corrected, timestampMs)).toBeCloseTo(0.1);
  });

  test('does not move an earlier correction nearby', () => {
    const correctedTwice = correctTrack(corrected, effectId, 3033, createBoxAt(0.8));

    expect(getMaskX(correctedTwice, 3000)).toBeCloseTo(0.5);
  });

  test('after the end extends the span to that frame', () => {
    const extended = correctTrack(effectSet, effectId, 5200, createBoxAt(0.5));

    expect(getMaskX(extended, 5200.4)).toBeCloseTo(0.5);
  });

  test('after the end leaves the tracked path unchanged', () => {
    const extended = correctTrack(effectSet, effectId, 5200, createBoxAt(0.5));

    expect(getMaskX(extended, 5000)).toBeCloseTo(0.1);
  });

  test('moves a fixed box on every frame', () => {
    const fixed = addFixedBox(EMPTY_EFFECT_SET, 'target', createBoxAt(0.1), 0, CONTEXT);

    const moved = correctTrack(fixed, fixed.effects[0].id, 3000, createBoxAt(0.5));

    expect(getMaskX(moved, 0)).toBeCloseTo(0.5);
  });
});

describe('continuing a track', () => {
  const lostMarker = { reason: 'targetLost', startMs: 5000, endMs: 5000 };
  const effectSet = createEffectSet('target', createResult({ reviewMarkers: [lostMarker] }));
  const continueWith = result => continueTrack(effectSet, effectSet.effects[0].id, result, PROJECT);

  test('forward extends the end', () => {
    const { effects } = continueWith(createResult({ startMs: 5000, endMs: 8000 }));

    expect(effects[0]).toMatchObject({ startMs: 1000, endMs: 8000 });
  });

  test('backward extends the start', () => {
    const { effects } = continueWith(createResult({ startMs: 0, endMs: 1000 }));

    expect(effects[0]).toMatchObject({ startMs: 0, endMs: 5000 });
  });

  test('keeps the old path where the new run did not reach', () => {
    const continued = continueWith(createResult({ startMs: 2000, endMs: 3000, fromX: 0.7 }));

    const xs = [1966, 2500, 3033].map(timestampMs => getMaskX(continued, timestampMs));

    expect(xs).toEqual([0.1, 0.7, 0.1]);
  });

  test('forward removes the lost marker', () => {
    const { tracks } = continueWith(createResult({ startMs: 5033, endMs: 8000 }));

    expect(tracks[0].reviewMarkers).toEqual([]);
  });

  test('from a much later frame marks the untracked gap', () => {
    const { tracks } = continueWith(createResult({ startMs: 7000, endMs: 8000 }));

    expect(tracks[0].reviewMarkers).toEqual([{ reason: 'gapBridged', startMs: 5000, endMs: 7000 }]);
  });

  test('keeps a correction that the run passes over', () => {
    const { id } = effectSet.effects[0];
    const corrected = correctTrack(effectSet, id, 4000, createBoxAt(0.5));

    const continued = continueTrack(corrected, id, createResult({ startMs: 2000 }), PROJECT);

    expect(getMaskX(continued, 4000)).toBeCloseTo(0.5);
  });

  test('backward keeps the lost marker at the end', () => {
    const { tracks } = continueWith(createResult({ startMs: 0, endMs: 5000 }));

    expect(tracks[0].reviewMarkers).toEqual([lostMarker]);
  });

  test('raises the strength for an object that came closer', () => {
    const keyframes = [{ x: 0, y: 0, w: 0.5, h: 0.3, tMs: 5000, confidence: 1 }];

    const { effects } = continueWith(createResult({ startMs: 5000, endMs: 6000, keyframes }));

    expect(effects[0].strength).toBe(100);
  });
});

describe('splitting a face', () => {
  const effectSet = createEffectSet('face', createResult({ fromX: 0.1, toX: 0.5 }));
  const effectId = effectSet.effects[0].id;

  test.each([2966.67, 3000, 3033.33])('leaves one mask on the same path at %f ms', timestampMs => {
    const boxes = getMaskBoxes(splitTrack(effectSet, effectId, 3000), timestampMs);

    expect(boxes.map(box => box.x)).toEqual([expect.closeTo(getMaskX(effectSet, timestampMs))]);
  });

  test('covers the later part of a visible face', () => {
    const { effects } = splitTrack(setEnabled(effectSet, effectId, false), effectId, 3000);

    expect(effects).toMatchObject([
      { label: 'Face 1', enabled: false },
      { label: 'Face 2', enabled: true },
    ]);
  });

  test('on its first frame changes nothing', () => {
    expect(splitTrack(effectSet, effectId, 1000)).toBe(effectSet);
  });
});
