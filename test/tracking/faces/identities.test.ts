import type { TrackingResult } from '../../../src/types/effect';
import type { Rgb } from '../../fakes/generatedMediaEngine';
import {
  analyzeScene,
  createFaceBox,
  findExposedFrames,
  getReasons,
  getBlockPatternPixel,
  isBetween,
  type Person,
  type Scene,
  uncoverRowsAt,
} from './scene';

const CENTER_BOX = createFaceBox(0.5);

function createStillPerson(
  startMs: number,
  endMs: number,
  appearanceIndex = 0,
  box = CENTER_BOX,
): Person {
  return {
    appearanceIndex,
    getBox: timestampMs => (isBetween(timestampMs, startMs, endMs) ? box : undefined),
  };
}

test('a clip without faces has no identities', async () => {
  expect(await analyzeScene({ durationMs: 500, people: [] })).toEqual([]);
});

test('identities are ordered by start time, then from left to right', async () => {
  const results = await analyzeScene({
    durationMs: 2000,
    people: [
      createStillPerson(1500, 2000, 0, createFaceBox(0.15)),
      createStillPerson(0, 2000, 0, createFaceBox(0.85)),
      createStillPerson(0, 2000, 1, createFaceBox(0.5)),
    ],
  });

  const centers = results.map(({ keyframes: [{ x, w }] }) => x + w / 2);
  expect(centers).toEqual([expect.closeTo(0.5), expect.closeTo(0.85), expect.closeTo(0.15)]);
});

test('a face that is hidden for less than 0.5 s keeps its identity', async () => {
  const people = [createStillPerson(0, 1000), createStillPerson(1400, 2000)];

  expect(await analyzeScene({ durationMs: 2000, people })).toHaveLength(1);
});

test('a face that returns after more than 0.5 s gets a new identity', async () => {
  const people = [createStillPerson(0, 1000), createStillPerson(1600, 2000)];

  expect(await analyzeScene({ durationMs: 2000, people })).toHaveLength(2);
});

test('an identity ends within 0.5 s of its last match', async () => {
  const [result] = await analyzeScene({ durationMs: 3000, people: [createStillPerson(0, 1000)] });

  expect(result.endMs).toBeGreaterThanOrEqual(1000);
  expect(result.endMs).toBeLessThanOrEqual(1500);
});

test('a face keeps its identity when frames are more than 0.5 s apart', async () => {
  const people = [createStillPerson(0, 5000)];

  expect(await analyzeScene({ durationMs: 5000, frameRate: 1, people })).toHaveLength(1);
});

test('a face that was undetected for many seconds gets a new identity', async () => {
  const person = {
    getBox: () => CENTER_BOX,
    getConfidence: (timestampMs: number) => (isBetween(timestampMs, 2000, 7000) ? 0 : 1),
  };

  expect(await analyzeScene({ durationMs: 8000, frameRate: 5, people: [person] })).toHaveLength(2);
});

test('a detection box that jitters on a still face keeps one identity', async () => {
  const results = await analyzeScene({
    durationMs: 1000,
    people: [createStillPerson(0, 1000)],
    getDetections: timestampMs => [
      { ...createFaceBox(timestampMs < 500 ? 0.5 : 0.56), confidence: 1 },
    ],
  });

  expect(results).toHaveLength(1);
});

test('another person who briefly replaces a face stays masked when that face is uncovered', async () => {
  const otherPerson = createStillPerson(500, 800, 1);
  const people = [createStillPerson(0, 500), otherPerson, createStillPerson(800, 1500)];
  const scene = { durationMs: 1500, people };

  const remainingRows = uncoverRowsAt(await analyzeScene(scene), CENTER_BOX, 0);
  const results = uncoverRowsAt(remainingRows, CENTER_BOX, 1450);

  expect(findExposedFrames(scene, otherPerson, results)).toEqual([]);
});

test('weak detections start no identity', async () => {
  const person = { getBox: () => CENTER_BOX, getConfidence: () => 0.3 };

  expect(await analyzeScene({ durationMs: 1000, people: [person] })).toEqual([]);
});

test('weak detections continue an identity', async () => {
  const results = await analyzeScene({
    durationMs: 2000,
    people: [],
    getDetections: timestampMs => [{ ...CENTER_BOX, confidence: timestampMs === 0 ? 0.9 : 0.3 }],
  });

  expect(results).toMatchObject([{ startMs: 0, endMs: 2000 }]);
});

test('a single false detection on the background is not masked for the whole clip', async () => {
  const [result] = await analyzeScene({
    durationMs: 5000,
    people: [],
    getBackground: (x, y) => getBlockPatternPixel(x, y, 1),
    getDetections: timestampMs => (timestampMs === 0 ? [{ ...CENTER_BOX, confidence: 1 }] : []),
  });

  expect(result.endMs).toBeLessThan(3000);
});

test('a face that moves further than its width between samples keeps its identity', async () => {
  const getBox = (timestampMs: number) => createFaceBox(0.1 + timestampMs / 400);

  expect(await analyzeScene({ durationMs: 330, people: [{ getBox }] })).toHaveLength(1);
});

test('the second image of a fast face starts no identity', async () => {
  const getBox = (timestampMs: number) => createFaceBox(0.1 + Math.max(timestampMs, 0) / 450);
  const getDuplicateBox = (timestampMs: number) =>
    timestampMs > 0 ? getBox(timestampMs - 33) : undefined;

  const people = [{ getBox: getDuplicateBox }, { getBox }];
  expect(await analyzeScene({ durationMs: 330, people })).toHaveLength(1);
});

describe.each<[string, Omit<Scene, 'durationMs'>]>([
  [
    'a cut to a look-alike in the same position',
    {
      people: [createStillPerson(0, 1020), createStillPerson(1020, 2000)],
      getBackground: (x, y, timestampMs) => getBlockPatternPixel(x, y, timestampMs < 1020 ? 1 : 2),
    },
  ],
  [
    'a dissolve to a look-alike in the same position',
    {
      people: [createStillPerson(0, 1020), createStillPerson(1020, 2000)],
      getBackground(x, y, timestampMs): Rgb {
        const fraction = Math.min(Math.max((timestampMs - 800) / 400, 0), 1);
        const [from, to] = [getBlockPatternPixel(x, y, 1), getBlockPatternPixel(x, y, 2)];
        const blendChannel = (channel: number) =>
          from[channel] + (to[channel] - from[channel]) * fraction;
        return [blendChannel(0), blendChannel(1), blendChannel(2)];
      },
    },
  ],
  [
    'another person who replaces a face within a shot',
    { people: [createStillPerson(0, 1020, 0), createStillPerson(1020, 2000, 1)] },
  ],
])('%s', (_, options) => {
  const scene = { ...options, durationMs: 2000 };
  const [first, second] = scene.people;
  let allRows: TrackingResult[];

  beforeAll(async () => {
    allRows = await analyzeScene(scene);
  });

  test('gives two identities', () => {
    expect(allRows).toHaveLength(2);
  });

  test('leaves the second person masked when the first is uncovered', () => {
    const results = uncoverRowsAt(allRows, CENTER_BOX, 0);

    expect(findExposedFrames(scene, second, results)).toEqual([]);
  });

  test('leaves the first person masked when the second is uncovered', () => {
    const results = uncoverRowsAt(allRows, CENTER_BOX, 1950);

    expect(findExposedFrames(scene, first, results)).toEqual([]);
  });
});

describe.each([
  ['cross', (timestampMs: number) => 0.3 - timestampMs / 3400],
  ['meet and turn back', (timestampMs: number) => Math.abs(0.3 - timestampMs / 3400)],
])('two look-alikes who %s', (_, getOffset) => {
  const people = [1, -1].map(side => ({
    getBox: (timestampMs: number) => createFaceBox(0.5 + side * getOffset(timestampMs)),
  }));
  const scene = { durationMs: 2000, people };
  let allRows: TrackingResult[];

  beforeAll(async () => {
    allRows = await analyzeScene(scene);
  });

  test('get new identities after they part', () => {
    expect(allRows).toHaveLength(4);
  });

  test.each([0, 1])('leave the other masked when person %i is uncovered', index => {
    const { getBox } = people[index];
    const remainingRows = uncoverRowsAt(allRows, getBox(0), 0);
    const results = uncoverRowsAt(remainingRows, getBox(1950), 1950);

    expect(findExposedFrames(scene, people[1 - index], results)).toEqual([]);
  });

  test('are marked for review', () => {
    expect(getReasons(allRows)).toContain('ambiguousCrossing');
  });
});

test('two people who walk side by side keep one identity each', async () => {
  const people = [0.15, 0.35].map((startX, appearanceIndex) => ({
    appearanceIndex,
    getBox: (timestampMs: number) => createFaceBox(startX + timestampMs / 4000),
  }));

  expect(await analyzeScene({ durationMs: 2000, people })).toHaveLength(2);
});
