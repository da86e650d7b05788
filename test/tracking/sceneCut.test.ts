import { createSceneChangeDetector } from '../../src/tracking/sceneCut';
import { generateFrame, type Rgb } from '../fakes/generatedMediaEngine';
import { FRAME_SIZE, getBlockPatternPixel } from './faces/scene';

/** The indices of the samples, of ten, at which a change of shot is reported. */
function findChanges(getPixel: (x: number, y: number, sampleIndex: number) => Rgb): number[] {
  const detector = createSceneChangeDetector();
  return Array.from({ length: 10 }, (_, index) => index).filter(index =>
    detector.detectChange(generateFrame({ ...FRAME_SIZE, getPixel }, FRAME_SIZE, index)),
  );
}

test('a cut is reported on the first sample of the new shot', () => {
  expect(findChanges((x, y, index) => getBlockPatternPixel(x, y, index < 4 ? 1 : 2))).toEqual([4]);
});

test('both cuts around a shot of one sample are reported', () => {
  expect(findChanges((x, y, index) => getBlockPatternPixel(x, y, index === 4 ? 1 : 2))).toEqual([
    4, 5,
  ]);
});

test('a sudden fast pan is no cut', () => {
  expect(
    findChanges((x, y, index) => getBlockPatternPixel(x + 30 * Math.max(0, index - 4), y, 1)),
  ).toEqual([]);
});

test('a flash is no cut', () => {
  const getPixel = (x: number, y: number, index: number): Rgb => {
    const [red, green, blue] = getBlockPatternPixel(x, y, 1);
    const gain = index === 4 ? 1 : 0.3;
    return [red * gain, green * gain, blue * gain];
  };

  expect(findChanges(getPixel)).toEqual([]);
});

test('an object that appears in front of a plain wall is no cut', () => {
  const getPixel = (x: number, _: number, index: number): Rgb =>
    index >= 4 && x < 50 ? [0, 0, 0] : [200, 200, 200];

  expect(findChanges(getPixel)).toEqual([]);
});
