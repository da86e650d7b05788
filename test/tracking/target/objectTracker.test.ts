import { AppError } from '../../../src/domain/errors';
import { getBoxArea } from '../../../src/domain/geometry';
import { getBoxAt } from '../../../src/domain/keyframes';
import { createRect, getObjectBox, type Scene, SCENE_SIZE } from '../correlation/scenes';
import { prepareScene } from './trackScene';

const MOVING_SCENE: Scene = { getObject: ms => createRect(30 + ms * 0.09, 40 + ms * 0.03) };
const LAST_FRAME_MS = 29_000 / 30;

async function trackScene(scene: Scene, durationMs: number) {
  const { trackObject, findExposedTimestamps } = await prepareScene(scene, durationMs);
  const result = await trackObject();
  return { ...result, exposedTimestamps: findExposedTimestamps(result) };
}

describe('an object in plain view', () => {
  test('is masked on every frame to the end of the clip, without a marker', async () => {
    expect(await trackScene(MOVING_SCENE, 1000)).toMatchObject({
      startMs: 0,
      endMs: 967,
      exposedTimestamps: [],
      reviewMarkers: [],
    });
  });

  test('has a mask little larger than the margin of its kind', async () => {
    const { trackObject } = await prepareScene(MOVING_SCENE, 1000);

    const { keyframes } = await trackObject({ kind: 'face' });

    const widthRatio = getBoxAt(keyframes, 500).w / getObjectBox(MOVING_SCENE, 500).w;
    expect(widthRatio).toBeGreaterThan(1.38);
    expect(widthRatio).toBeLessThan(1.55);
  });

  test('needs few keyframes while it stands still', async () => {
    const { keyframes } = await trackScene({ getObject: () => createRect(80, 60) }, 1000);

    expect(keyframes.length).toBeLessThan(5);
  });

  test('is masked from the frame on screen at the requested time', async () => {
    const { trackObject } = await prepareScene(MOVING_SCENE, 1000);

    expect(await trackObject({ timestampMs: 845 })).toMatchObject({ startMs: 833 });
  });

  test.each([
    ['forward', LAST_FRAME_MS],
    ['backward', 0],
  ] as const)('has one keyframe if no frame lies %s', async (direction, timestampMs) => {
    const { trackObject } = await prepareScene(MOVING_SCENE, 1000);

    const { keyframes } = await trackObject({ direction, timestampMs });

    expect(keyframes.map(({ tMs }) => tMs)).toEqual([Math.round(timestampMs)]);
  });
});

describe('an object that passes behind another', () => {
  const scene: Scene = {
    getObject: ms => createRect(20 + ms * 0.08, 60),
    occluder: { left: 60, top: 0, width: 40, height: 120 },
  };
  let result: Awaited<ReturnType<typeof trackScene>>;
  beforeAll(async () => {
    result = await trackScene(scene, 1500);
  });

  test('is masked before, during and after', () => {
    expect(result.exposedTimestamps).toEqual([]);
  });

  test('has a larger mask while it is hidden', () => {
    const getMaskArea = (timestampMs: number) =>
      getBoxArea(getBoxAt(result.keyframes, timestampMs));

    expect(getMaskArea(750)).toBeGreaterThan(1.5 * getMaskArea(0));
  });

  test('has one marker, over the time that it is hidden', () => {
    const [marker] = result.reviewMarkers;

    expect(result.reviewMarkers).toEqual([expect.objectContaining({ reason: 'gapBridged' })]);
    expect(marker.startMs).toBeLessThan(750);
    expect(marker.endMs).toBeGreaterThan(750);
  });
});

test('an object that passes slowly behind a pole is masked as it emerges', async () => {
  const scene: Scene = {
    getObject: ms => createRect(45 + ms * 0.02, 60),
    occluder: { left: 64, top: 0, width: 24, height: 120 },
  };
  // The object's right side passes the pole's right side, at x = 88.
  const emergenceMs = 1550;

  const { exposedTimestamps } = await trackScene(scene, 3300);

  expect(exposedTimestamps.filter(timestampMs => timestampMs >= emergenceMs)).toEqual([]);
});

test('a thin object is masked throughout although most of its box is static background', async () => {
  const scene: Scene = { getObject: ms => createRect(40 + ms * 0.03, 60, 8, 30) };
  const looseBox = getObjectBox({ getObject: () => createRect(40, 60, 24, 40) }, 0);
  const { trackObject, findExposedTimestamps } = await prepareScene(scene, 1500);

  expect(findExposedTimestamps(await trackObject({ box: looseBox }))).toEqual([]);
});

describe('an object that vanishes', () => {
  const createScene = (absenceMs: number): Scene => ({
    getObject: ms => (ms < 310 || ms > 310 + absenceMs ? createRect(80, 60) : undefined),
  });

  test('for under 1 s is followed again', async () => {
    expect(await trackScene(createScene(900), 1500)).toMatchObject({ endMs: 1467 });
  });

  test('for over 1 s ends with a marker on the last frame that showed it', async () => {
    expect(await trackScene(createScene(1100), 1700)).toMatchObject({
      endMs: 300,
      reviewMarkers: [{ reason: 'targetLost', startMs: 300, endMs: 300 }],
    });
  });

  test('just before the clip ends is reported as lost', async () => {
    const { reviewMarkers } = await trackScene(createScene(1100), 600);

    expect(reviewMarkers).toMatchObject([{ reason: 'targetLost' }]);
  });

  test('while tracking backward has its marker at the start', async () => {
    const { trackObject } = await prepareScene(createScene(1100), 1700);

    expect(await trackObject({ direction: 'backward', timestampMs: 1600 })).toMatchObject({
      startMs: 1433,
      reviewMarkers: [{ reason: 'targetLost', startMs: 1433 }],
    });
  });
});

describe('an object that leaves the frame', () => {
  const EXIT_MS = 600;

  test.each([
    ['left', -92, 0],
    ['right', 92, 0],
    ['top', 0, -70],
    ['bottom', 0, 70],
  ])('at the %s is masked until it is out, without a marker', async (_, distanceX, distanceY) => {
    const getObject = (ms: number) =>
      createRect(80 + (distanceX * ms) / EXIT_MS, 60 + (distanceY * ms) / EXIT_MS);

    const result = await trackScene({ getObject }, 1800);

    expect(result).toMatchObject({ exposedTimestamps: [], reviewMarkers: [] });
    expect(result.endMs).toBeLessThan(EXIT_MS + 200);
  });

  test('and returns within 1 s is masked again', async () => {
    const getObject = (ms: number) => createRect(110 + 80 * Math.sin((Math.PI * ms) / 1400), 60);

    expect(await trackScene({ getObject }, 1400)).toMatchObject({ exposedTimestamps: [] });
  });
});

describe('an object that was boxed while half outside the frame', () => {
  const scene: Scene = { getObject: ms => createRect(2 + ms * 0.06, 60, 40, 20) };
  const visibleBox = { ...getObjectBox(scene, 0), x: 0, w: 22 / SCENE_SIZE.width };

  test('is masked whole as it enters', async () => {
    const { trackObject, findExposedTimestamps } = await prepareScene(scene, 1000);

    expect(findExposedTimestamps(await trackObject({ box: visibleBox }))).toEqual([]);
  });

  test('has a marker where more of it could appear than the mask allows for', async () => {
    const { trackObject } = await prepareScene(scene, 1000);

    const { reviewMarkers } = await trackObject({ box: visibleBox });

    expect(reviewMarkers).toMatchObject([{ reason: 'lowConfidence' }]);
    expect(Math.abs(reviewMarkers[0].startMs - 22 / 0.06)).toBeLessThan(100);
  });
});

test('tracking backward covers the approach, with ascending keyframes', async () => {
  const getObject = (ms: number) => createRect(40 + ms * 0.04, 60, 20 + ms * 0.04, 15 + ms * 0.03);
  const { trackObject, findExposedTimestamps } = await prepareScene({ getObject }, 1000);

  const result = await trackObject({ direction: 'backward', timestampMs: LAST_FRAME_MS });

  const times = result.keyframes.map(({ tMs }) => tMs);
  expect(findExposedTimestamps(result)).toEqual([]);
  expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
});

describe.each(['forward', 'backward'] as const)('a %s job', direction => {
  const request = { direction, timestampMs: 500 };

  test('reports progress that rises to 1', async () => {
    const { trackObject } = await prepareScene(MOVING_SCENE, 1000);
    const values: number[] = [];

    await trackObject(request, { onProgress: progress => values.push(progress) });

    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect([values[0] < 0.1, values.at(-1)]).toEqual([true, 1]);
  });

  test('stops on the frame after a cancel, and closes its session', async () => {
    const { mediaEngine, trackObject } = await prepareScene(MOVING_SCENE, 1000);
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await expect(trackObject(request, { signal: controller.signal, onProgress })).rejects.toThrow(
      'aborted',
    );

    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(mediaEngine.getOpenHandleCount()).toBe(0);
  });

  test.each(['extractFrame', 'openVideoSession', 'readFrame'])(
    'passes on a failure of %s, and leaves nothing open',
    async failingOperation => {
      const { mediaEngine, trackObject } = await prepareScene(MOVING_SCENE, 1000);
      mediaEngine.setHook(operation => {
        if (operation === failingOperation) {
          throw new AppError('decoderUnavailable', `${operation} failed`);
        }
      });

      await expect(trackObject(request)).rejects.toMatchObject({ code: 'decoderUnavailable' });

      expect(mediaEngine.getOpenHandleCount()).toBe(0);
    },
  );
});

describe('a request is refused', () => {
  test.each([0, -0.1, NaN])('for a box of width %d', async w => {
    const { trackObject } = await prepareScene(MOVING_SCENE, 100);

    await expect(trackObject({ box: { x: 0.1, y: 0.1, w, h: 0.1 } })).rejects.toThrow('box must');
  });

  test('for a photo', async () => {
    const { source, trackObject } = await prepareScene(MOVING_SCENE, 100);
    const photo = { ...source, mediaType: 'photo', durationMs: null, fps: null } as const;

    await expect(trackObject({ source: photo })).rejects.toThrow('must be video');
  });
});
