import { AppError } from '../../src/domain/errors';
import {
  createResumingFaceDetector,
  createResumingMediaEngine,
} from '../../src/services/resumeAfterInterruption';

const TIMESTAMPS_MS = [0, 33.37, 66.73, 100, 133.47];
const OPTIONS = { sourcePath: '/clip.mov', startMs: 0, width: 2, height: 2 };

/** A phone whose decoders and detector fail from the moment that the app leaves the foreground. */
function createPhone() {
  let isInBackground = false;
  let foregroundListeners = [];
  const sessions = [];

  function throwIfInBackground() {
    if (isInBackground) {
      throw new AppError('interrupted', 'The app is in the background');
    }
  }

  const engine = {
    async openVideoSession({ startMs }) {
      throwIfInBackground();
      const remaining = TIMESTAMPS_MS.filter(timestampMs => timestampMs >= startMs);
      const session = {
        isClosed: false,
        async readFrame(minTimestampMs) {
          throwIfInBackground();
          while (remaining[0] < minTimestampMs) {
            remaining.shift();
          }
          return remaining.length > 0 ? { timestampMs: remaining.shift() } : undefined;
        },
        async closeSession() {
          session.isClosed = true;
        },
      };
      sessions.push(session);
      return session;
    },
    async openFrameExtractor() {
      throwIfInBackground();
      return {
        async extractFrame(timestampMs) {
          throwIfInBackground();
          return { timestampMs };
        },
      };
    },
    async probeVideo(sourcePath) {
      throwIfInBackground();
      return { sourcePath };
    },
    async decodePhoto(sourcePath, maxLongSide) {
      throwIfInBackground();
      return { sourcePath, width: maxLongSide };
    },
  };

  const detector = {
    async detectFaces(frame) {
      throwIfInBackground();
      return [{ x: new Uint8Array(frame.pixels)[0] }];
    },
  };

  const waitForForeground = () =>
    new Promise(resolve => (isInBackground ? foregroundListeners.push(resolve) : resolve()));

  return {
    sessions,
    nativeEngine: engine,
    engine: createResumingMediaEngine(engine, waitForForeground),
    detector: createResumingFaceDetector(detector, waitForForeground),
    enterBackground() {
      isInBackground = true;
    },
    async enterForeground() {
      await flushPromises();
      isInBackground = false;
      foregroundListeners.forEach(listener => listener());
      foregroundListeners = [];
    },
  };
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function readInBackground(phone, session, minTimestampMs = 0) {
  phone.enterBackground();
  const frame = session.readFrame(minTimestampMs);
  await phone.enterForeground();
  return frame;
}

test('returns every frame exactly once when each read is interrupted', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession(OPTIONS);

  const timestampsMs = [];
  for (let frame; (frame = await readInBackground(phone, session));) {
    timestampsMs.push(frame.timestampMs);
  }

  expect(timestampsMs).toEqual(TIMESTAMPS_MS);
});

test('keeps startMs when the first read is interrupted', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession({ ...OPTIONS, startMs: 50 });

  expect(await readInBackground(phone, session)).toEqual({ timestampMs: 66.73 });
});

test('keeps minTimestampMs across an interruption', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession(OPTIONS);
  await session.readFrame(0);

  expect(await readInBackground(phone, session, 90)).toEqual({ timestampMs: 100 });
});

test('closes the interrupted session', async () => {
  const phone = createPhone();
  await readInBackground(phone, await phone.engine.openVideoSession(OPTIONS));

  expect(phone.sessions.map(session => session.isClosed)).toEqual([true, false]);
});

test('opens a session that was requested in the background', async () => {
  const phone = createPhone();
  phone.enterBackground();
  const opening = phone.engine.openVideoSession(OPTIONS);
  await phone.enterForeground();

  expect(await (await opening).readFrame(0)).toEqual({ timestampMs: 0 });
});

test('closeSession rejects a read that waits for the foreground', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession(OPTIONS);
  phone.enterBackground();
  const frame = session.readFrame(0);
  await flushPromises();

  await session.closeSession();

  await expect(frame).rejects.toThrow('closed');
});

test('closes a session that reopens after closeSession', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession(OPTIONS);
  const { openVideoSession } = phone.nativeEngine;
  phone.nativeEngine.openVideoSession = async options => {
    await session.closeSession();
    return openVideoSession(options);
  };

  await expect(readInBackground(phone, session)).rejects.toThrow('closed');
  expect(phone.sessions.map(({ isClosed }) => isClosed)).toEqual([true, true]);
});

test('rejects a second read while one waits', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession(OPTIONS);
  phone.enterBackground();
  session.readFrame(0);

  await expect(session.readFrame(0)).rejects.toThrow('pending');
});

test('lets an export fail', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession({ ...OPTIONS, outputOptions: {} });
  phone.enterBackground();

  await expect(session.readFrame(0)).rejects.toMatchObject({ code: 'interrupted' });
});

test('does not retry another error', async () => {
  const phone = createPhone();
  const session = await phone.engine.openVideoSession(OPTIONS);
  phone.sessions[0].readFrame = () => Promise.reject(new AppError('unsupportedFile', 'Damaged'));

  await expect(session.readFrame(0)).rejects.toMatchObject({ code: 'unsupportedFile' });
});

test('stops retrying an interruption that persists in the foreground', async () => {
  const detectFaces = () => Promise.reject(new AppError('interrupted', 'The GPU was reset'));
  const detector = createResumingFaceDetector({ detectFaces }, async () => {});

  await expect(detector.detectFaces({ pixels: new ArrayBuffer(4) })).rejects.toMatchObject({
    code: 'interrupted',
  });
});

test('repeats an interrupted extraction', async () => {
  const phone = createPhone();
  const extractor = await phone.engine.openFrameExtractor(OPTIONS);
  phone.enterBackground();
  const frame = extractor.extractFrame(100, 'exact');
  await phone.enterForeground();

  expect(await frame).toEqual({ timestampMs: 100 });
});

test('opens an extractor that was requested in the background', async () => {
  const phone = createPhone();
  phone.enterBackground();
  const opening = phone.engine.openFrameExtractor(OPTIONS);
  await phone.enterForeground();

  expect(await (await opening).extractFrame(100, 'exact')).toEqual({ timestampMs: 100 });
});

test('repeats an interrupted video probe', async () => {
  const phone = createPhone();
  phone.enterBackground();
  const metadata = phone.engine.probeVideo('/clip.mov');
  await phone.enterForeground();

  expect(await metadata).toEqual({ sourcePath: '/clip.mov' });
});

test('repeats an interrupted photo decode', async () => {
  const phone = createPhone();
  phone.enterBackground();
  const frame = phone.engine.decodePhoto('/photo.heic', 64);
  await phone.enterForeground();

  expect(await frame).toEqual({ sourcePath: '/photo.heic', width: 64 });
});

test('repeats a detection on the original pixels after the caller reused the buffer', async () => {
  const phone = createPhone();
  const bytes = Uint8Array.of(7, 0, 0, 255);
  phone.enterBackground();
  const faces = phone.detector.detectFaces({ pixels: bytes.buffer });
  bytes[0] = 9;
  await phone.enterForeground();

  expect(await faces).toEqual([{ x: 7 }]);
});
