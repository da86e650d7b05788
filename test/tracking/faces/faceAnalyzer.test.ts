import { AppError } from '../../../src/domain/errors';
import { createFaceBox, setUpScene } from './scene';

const SCENE = { durationMs: 1000, people: [{ getBox: () => createFaceBox(0.5) }] };

test.each([
  [12, 12],
  [24, 15],
  [30, 15],
  [60, 15],
  [240, 15],
])('one second at %i fps is detected on %i frames', async (frameRate, expectedCount) => {
  const { analyzeFaces, faceDetector } = await setUpScene({ ...SCENE, frameRate });

  await analyzeFaces();

  expect(faceDetector.detectFaces).toHaveBeenCalledTimes(expectedCount);
});

test('progress ascends to 1', async () => {
  const { analyzeFaces, job } = await setUpScene(SCENE);

  await analyzeFaces();

  const values = job.onProgress.mock.calls.map(([progress]) => progress);
  expect(values).toEqual([...values].sort((first, second) => first - second));
  expect(values.at(-1)).toBe(1);
});

test('the session is closed after a complete analysis', async () => {
  const { analyzeFaces, mediaEngine } = await setUpScene(SCENE);

  await analyzeFaces();

  expect(mediaEngine.getOpenHandleCount()).toBe(0);
});

test('a detection without an area is ignored', async () => {
  const getDetections = () => [{ x: 0.5, y: 0.5, w: 0, h: 0.1, confidence: 1 }];
  const { analyzeFaces } = await setUpScene({ ...SCENE, getDetections });

  expect(await analyzeFaces()).toEqual([]);
});

test.each(['openVideoSession', 'readFrame'])(
  'a cancel during %s rejects before any detection and closes the session',
  async cancelledOperation => {
    const { analyzeFaces, mediaEngine, faceDetector, job } = await setUpScene(SCENE);
    mediaEngine.setHook(operation => {
      job.signal.aborted ||= operation === cancelledOperation;
    });

    await expect(analyzeFaces()).rejects.toThrow('aborted');

    expect(faceDetector.detectFaces).not.toHaveBeenCalled();
    expect(mediaEngine.getOpenHandleCount()).toBe(0);
  },
);

test('a cancel during linking stops at that step', async () => {
  const { analyzeFaces, yieldToEventLoop, job } = await setUpScene(SCENE);
  yieldToEventLoop.mockImplementation(async () => {
    job.signal.aborted = true;
  });

  await expect(analyzeFaces()).rejects.toThrow('aborted');

  expect(yieldToEventLoop).toHaveBeenCalledTimes(1);
});

test('a decoder error in mid-clip rejects with its cause and closes the session', async () => {
  const { analyzeFaces, mediaEngine } = await setUpScene(SCENE);
  mediaEngine.setHook((_, timestampMs = 0) => {
    if (timestampMs > 500) {
      throw new AppError('unsupportedFile', 'Damaged packet');
    }
  });

  await expect(analyzeFaces()).rejects.toMatchObject({ code: 'unsupportedFile' });

  expect(mediaEngine.getOpenHandleCount()).toBe(0);
});

test('a detector error rejects and closes the session', async () => {
  const { analyzeFaces, mediaEngine, faceDetector } = await setUpScene(SCENE);
  faceDetector.detectFaces.mockRejectedValue(new Error('The detector failed'));

  await expect(analyzeFaces()).rejects.toThrow('The detector failed');

  expect(mediaEngine.getOpenHandleCount()).toBe(0);
});
