import { FULL_FRAME, getIou } from '../../../src/domain/geometry';
import {
  createCorrelationTracker,
  MIN_CONFIDENCE,
  type TrackerOptions,
} from '../../../src/tracking/correlation/correlationTracker';
import { generateFrame } from '../../fakes/generatedMediaEngine';
import {
  createRect,
  createSceneMedia,
  FRAME_INTERVAL_MS,
  getObjectBox,
  getTimestamps,
  type Scene,
  SCENE_SIZE,
} from './scenes';

const MIN_IOU = 0.75;

function trackScene(scene: Scene, durationMs: number, options?: TrackerOptions) {
  const media = createSceneMedia(scene);
  const tracker = createCorrelationTracker(generateFrame(media), getObjectBox(scene, 0), options);
  return getTimestamps(durationMs)
    .slice(1)
    .map(timestampMs => {
      const estimate = tracker.trackFrame(generateFrame(media, SCENE_SIZE, timestampMs));
      const iou = scene.getObject(timestampMs)
        ? getIou(estimate.box, getObjectBox(scene, timestampMs))
        : 0;
      return { ...estimate, timestampMs, iou };
    });
}

describe('following', () => {
  const scenes: Record<string, Scene> = {
    'diagonal motion': { getObject: ms => createRect(30 + ms * 0.09, 30 + ms * 0.05) },
    'a camera pan': { getObject: ms => createRect(30 + ms * 0.1, 60), getPan: ms => ms * 0.1 },
    'a background that pans behind it': {
      getObject: () => createRect(80, 60),
      getPan: ms => ms / 8,
    },
    'camera shake': {
      getObject: ms => createRect(80 + 9 * Math.sin(ms / 25), 60),
      getPan: ms => 9 * Math.sin(ms / 25),
    },
    'a start from rest': { getObject: ms => createRect(40 + Math.max(0, ms - 500) * 0.1, 60) },
    'an approach to four times the size': {
      getObject: ms => createRect(80, 60, 24 + ms * 0.072, 20 + ms * 0.06),
    },
    'a retreat to a third of the size': {
      getObject: ms => createRect(80, 60, 72 - ms * 0.048, 60 - ms * 0.04),
    },
    'a change of width alone': { getObject: ms => createRect(80, 60, 24 + ms * 0.02, 20) },
    'a sudden growth of 25%': {
      getObject: ms => (ms < 500 ? createRect(80, 60, 32, 24) : createRect(80, 60, 40, 30)),
    },
  };

  test.each(Object.keys(scenes))('the box stays on the object through %s', name => {
    const estimates = trackScene(scenes[name], 1000);

    expect(estimates.filter(({ iou }) => iou < MIN_IOU)).toEqual([]);
  });

  test('a box as large as the frame stays in place', () => {
    const media = createSceneMedia({ getObject: () => undefined });
    const tracker = createCorrelationTracker(generateFrame(media), FULL_FRAME);

    const { box } = tracker.trackFrame(generateFrame(media, SCENE_SIZE, FRAME_INTERVAL_MS));

    expect(getIou(box, FULL_FRAME)).toBeGreaterThan(0.98);
  });

  test('frames may differ in resolution', () => {
    const scene: Scene = { getObject: ms => createRect(60 + ms * 0.1, 60, 40, 32) };
    const media = createSceneMedia(scene);
    const tracker = createCorrelationTracker(generateFrame(media), getObjectBox(scene, 0));

    const halfSizeFrame = generateFrame(media, { width: 80, height: 60 }, FRAME_INTERVAL_MS);
    const { box } = tracker.trackFrame(halfSizeFrame);

    expect(getIou(box, getObjectBox(scene, FRAME_INTERVAL_MS))).toBeGreaterThan(0.85);
  });
});

describe('confidence', () => {
  test('is full while the object is in plain view', () => {
    const estimates = trackScene({ getObject: ms => createRect(40 + ms * 0.05, 60) }, 500);

    expect(Math.min(...estimates.map(({ confidence }) => confidence))).toBeGreaterThan(0.9);
  });

  test('stays low after the object vanishes, because the background is not learnt', () => {
    const scene: Scene = { getObject: ms => (ms < 300 ? createRect(80, 60) : undefined) };

    const laterEstimates = trackScene(scene, 2000, { hasWideSearch: true }).filter(
      ({ timestampMs }) => timestampMs >= 300,
    );

    expect(Math.max(...laterEstimates.map(({ confidence }) => confidence))).toBeLessThan(
      MIN_CONFIDENCE,
    );
  });

  test.each([
    ['a featureless frame', { x: 0.4, y: 0.4, w: 0.2, h: 0.2 }],
    ['a box outside the frame', { x: 2, y: 2, w: 0.2, h: 0.2 }],
  ])('is low, with a finite box, for %s', (_, firstBox) => {
    const tracker = createCorrelationTracker(generateFrame(SCENE_SIZE), firstBox, {
      hasWideSearch: true,
    });

    const { box, confidence } = tracker.trackFrame(generateFrame(SCENE_SIZE, SCENE_SIZE, 33));

    expect(confidence).toBeLessThan(MIN_CONFIDENCE);
    expect(Object.values(box).every(Number.isFinite)).toBe(true);
  });
});

describe('wide search', () => {
  const jumpScene: Scene = { getObject: ms => createRect(ms < 300 ? 50 : 110, ms < 300 ? 50 : 75) };

  test('finds an object that jumped by more than twice its width, on that frame', () => {
    const estimates = trackScene(jumpScene, 500, { hasWideSearch: true });

    expect(estimates.filter(({ iou }) => iou < MIN_IOU)).toEqual([]);
  });

  test('is off by default', () => {
    expect(trackScene(jumpScene, 500).at(-1)!.confidence).toBeLessThan(MIN_CONFIDENCE);
  });
});
