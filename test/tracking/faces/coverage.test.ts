import fc from 'fast-check';
import { getBoxAt } from '../../../src/domain/keyframes';
import {
  analyzeScene,
  createFaceBox,
  findExposedFrames,
  getBlockPatternPixel,
  isBetween,
  isMasked,
  type Person,
  type Scene,
} from './scene';

const getWalkingBox = (timestampMs: number) => createFaceBox(0.2 + timestampMs / 6000);

async function analyzePerson(person: Person, options: Partial<Scene> = {}) {
  const scene = { durationMs: 2000, people: [person], ...options };
  const results = await analyzeScene(scene);
  return { results, exposedFrames: findExposedFrames(scene, person, results) };
}

test('a still face is masked with 20% added on every side', async () => {
  const { results } = await analyzePerson({ getBox: () => ({ x: 0.4, y: 0.3, w: 0.2, h: 0.3 }) });

  expect(getBoxAt(results[0].keyframes, 1000)).toEqual({
    x: expect.closeTo(0.36),
    y: expect.closeTo(0.24),
    w: expect.closeTo(0.28),
    h: expect.closeTo(0.42),
  });
});

test('a moving face is masked on every frame, from the first to the last', async () => {
  const { exposedFrames } = await analyzePerson({ getBox: getWalkingBox });

  expect(exposedFrames).toEqual([]);
});

test('a face that reverses quickly between samples stays masked', async () => {
  const getBox = (timestampMs: number) => createFaceBox(0.5 + 0.3 * Math.sin(timestampMs / 130));

  const { exposedFrames } = await analyzePerson({ getBox });

  expect(exposedFrames).toEqual([]);
});

test.each([
  ['before its first detection', 0, 1500],
  ['through a long gap in its detections', 500, 2500],
  ['after its last detection', 1000, 3000],
])('a visible face is masked %s, as one identity', async (_, gapStartMs, gapEndMs) => {
  const getConfidence = (timestampMs: number) =>
    isBetween(timestampMs, gapStartMs, gapEndMs) ? 0 : 1;

  const { results, exposedFrames } = await analyzePerson(
    { getBox: getWalkingBox, getConfidence },
    { durationMs: 3000 },
  );

  expect(exposedFrames).toEqual([]);
  expect(results).toHaveLength(1);
});

describe.each([
  ['left', (depth: number) => createFaceBox(depth)],
  ['right', (depth: number) => createFaceBox(1 - depth)],
  ['top', (depth: number) => createFaceBox(0.5, depth)],
  ['bottom', (depth: number) => createFaceBox(0.5, 1 - depth)],
])('at the %s edge', (_, getBoxAtDepth) => {
  test('an entering face is masked from its first visible pixel', async () => {
    const { exposedFrames } = await analyzePerson({
      getBox: timestampMs => getBoxAtDepth(-0.3 + timestampMs / 3000),
    });

    expect(exposedFrames).toEqual([]);
  });

  test('a leaving face is masked to its last visible pixel', async () => {
    const { exposedFrames } = await analyzePerson({
      getBox: timestampMs => getBoxAtDepth(0.35 - timestampMs / 3000),
    });

    expect(exposedFrames).toEqual([]);
  });
});

test('a camera pan keeps an undetected face masked, as one identity', async () => {
  const getPanOffset = (timestampMs: number) => timestampMs / 3000;
  const person = {
    getBox: (timestampMs: number) => createFaceBox(0.85 - getPanOffset(timestampMs)),
    getConfidence: (timestampMs: number) => (isBetween(timestampMs, 500, 1400) ? 0 : 1),
  };

  const { results, exposedFrames } = await analyzePerson(person, {
    getBackground: (x, y, timestampMs) =>
      getBlockPatternPixel(x + 160 * getPanOffset(timestampMs), y, 1),
  });

  expect(exposedFrames).toEqual([]);
  expect(results).toHaveLength(1);
});

describe('on a clip longer than the history', () => {
  const getBox = (timestampMs: number) => createFaceBox(0.5 + 0.3 * Math.sin(timestampMs / 700));
  let analysis: Awaited<ReturnType<typeof analyzePerson>>;

  beforeAll(async () => {
    analysis = await analyzePerson({ getBox }, { durationMs: 14_000 });
  });

  test('a face stays masked', () => {
    expect(analysis.exposedFrames).toEqual([]);
  });

  test('keyframe times strictly ascend', () => {
    const timesMs = analysis.results[0].keyframes.map(keyframe => keyframe.tMs);

    expect(timesMs.filter((tMs, index) => tMs <= timesMs[index - 1])).toEqual([]);
  });
});

test('a clip of one frame is masked', async () => {
  const { exposedFrames } = await analyzePerson({ getBox: getWalkingBox }, { durationMs: 33 });

  expect(exposedFrames).toEqual([]);
});

describe('for arbitrary detections', () => {
  const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const arbitraryFace = fc.record({
    x: createRange(-0.1, 0.9),
    y: createRange(-0.1, 0.9),
    w: createRange(0.03, 0.5),
    h: createRange(0.03, 0.5),
    confidence: createRange(0.2, 1),
  });
  const arbitrarySamples = fc.array(fc.array(arbitraryFace, { maxLength: 3 }), {
    minLength: 1,
    maxLength: 14,
    size: 'max',
  });
  const options = { seed: 7, numRuns: 25 };

  test('every strong detection lies inside a mask at its time', async () => {
    const property = fc.asyncProperty(arbitrarySamples, fc.nat(14), async (samples, cutIndex) => {
      const results = await analyzeScene({
        durationMs: samples.length * 100,
        frameRate: 10,
        people: [],
        getBackground: (x, y, timestampMs) =>
          getBlockPatternPixel(x, y, timestampMs < cutIndex * 100 ? 1 : 2),
        getDetections: timestampMs => samples[timestampMs / 100],
      });

      const exposedFaces = samples.flatMap((faces, index) =>
        faces.filter(face => face.confidence >= 0.5 && !isMasked(results, face, index * 100)),
      );
      expect(exposedFaces).toEqual([]);
    });
    await fc.assert(property, options);
  });

  test('every weak detection that continues a face lies inside a mask at its time', async () => {
    const arbitraryStep = fc.record({ x: createRange(-0.03, 0.03), y: createRange(-0.03, 0.03) });
    const property = fc.asyncProperty(fc.array(arbitraryStep, { minLength: 1 }), async steps => {
      const faces = [{ ...createFaceBox(0.5), confidence: 1 }];
      for (const step of steps) {
        const face = faces[faces.length - 1];
        faces.push({ ...face, x: face.x + step.x, y: face.y + step.y, confidence: 0.3 });
      }

      const results = await analyzeScene({
        durationMs: faces.length * 100,
        frameRate: 10,
        people: [],
        getDetections: timestampMs => [faces[timestampMs / 100]],
      });

      expect(faces.filter((face, index) => !isMasked(results, face, index * 100))).toEqual([]);
    });
    await fc.assert(property, options);
  });
});
