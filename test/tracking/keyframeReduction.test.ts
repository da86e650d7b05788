import fc from 'fast-check';
import { getBoxArea, getIntersectionArea } from '../../src/domain/geometry';
import { getBoxAt } from '../../src/domain/keyframes';
import { reduceKeyframes } from '../../src/tracking/keyframeReduction';
import type { Keyframe } from '../../src/types/effect';

function createKeyframes(positions: number[]): Keyframe[] {
  return positions.map((x, index) => ({
    x,
    y: 0.4,
    w: 0.2,
    h: 0.2,
    tMs: index * 100,
    confidence: 1,
  }));
}

const getTimes = (keyframes: Keyframe[]) => keyframes.map(keyframe => keyframe.tMs);

test('a linear path keeps only its ends', () => {
  expect(getTimes(reduceKeyframes(createKeyframes([0, 0.1, 0.2, 0.3])))).toEqual([0, 300]);
});

test('a turning point is kept', () => {
  const keyframes = createKeyframes([0, 0.1, 0.2, 0.1, 0]);

  expect(getTimes(reduceKeyframes(keyframes))).toEqual([0, 200, 400]);
});

test('a single keyframe is unchanged', () => {
  expect(reduceKeyframes(createKeyframes([0.3]))).toEqual(createKeyframes([0.3]));
});

describe('on a jittering path', () => {
  const arbitraryPath = fc
    .array(fc.double({ min: 0.3, max: 0.308, noNaN: true }), {
      minLength: 2,
      maxLength: 60,
      size: 'max',
    })
    .map(createKeyframes);

  function compareMasks(keyframes: Keyframe[]) {
    const reducedKeyframes = reduceKeyframes(keyframes);
    return Array.from({ length: keyframes.length * 2 }, (_, index) => ({
      original: getBoxAt(keyframes, index * 50),
      reduced: getBoxAt(reducedKeyframes, index * 50),
    }));
  }

  test('the reduced mask contains the original at every time', () => {
    const property = fc.property(arbitraryPath, keyframes =>
      compareMasks(keyframes).every(
        ({ original, reduced }) =>
          getIntersectionArea(original, reduced) > getBoxArea(original) - 1e-9,
      ),
    );
    fc.assert(property, { seed: 1 });
  });

  test('the reduced mask is less than 10% larger', () => {
    const property = fc.property(arbitraryPath, keyframes =>
      compareMasks(keyframes).every(
        ({ original, reduced }) => getBoxArea(reduced) < 1.1 * getBoxArea(original),
      ),
    );
    fc.assert(property, { seed: 1 });
  });
});
