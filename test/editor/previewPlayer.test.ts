import { createPreviewPlayer } from '../../src/services/preview/previewPlayer';
import { probeMedia } from '../../src/services/probeMedia';
import { createGeneratedMediaEngine } from '../fakes/generatedMediaEngine';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';

const TIMESTAMPS_MS = [0, 16.67, 33.33, 400, 433.33, 800];

let mediaEngine;
let player;
const getDisplayedMs = () => player.store.getState().frame.timestampMs;

beforeEach(async () => {
  jest.useFakeTimers();
  global.requestAnimationFrame = callback => setTimeout(callback, 8);
  const fileSystem = createMemoryFileSystem();
  const path = `${fileSystem.cacheDirectory}/variable.mp4`;
  mediaEngine = createGeneratedMediaEngine(fileSystem);
  await mediaEngine.addVideo(path, {
    width: 32,
    height: 18,
    durationMs: 833,
    timestampsMs: TIMESTAMPS_MS,
  });
  player = createPreviewPlayer(
    mediaEngine,
    await probeMedia(mediaEngine, { path, mediaType: 'video' }),
  );
  await player.seekTo(0);
});

afterEach(() => jest.useRealTimers());

async function playFor(durationMs) {
  void player.play();
  await jest.advanceTimersByTimeAsync(durationMs);
}

test('a seek shows the frame on screen at that time', async () => {
  await player.seekTo(399);

  expect(getDisplayedMs()).toBe(33.33);
});

test('a burst of seeks decodes only the first and the last', async () => {
  const decodedTimesMs = [];
  mediaEngine.setHook((_operation, timestampMs) => void decodedTimesMs.push(timestampMs));

  await Promise.all([100, 200, 300, 500].map(player.seekTo));

  expect(decodedTimesMs).toHaveLength(2);
  expect(getDisplayedMs()).toBe(433.33);
});

test('quick steps forward move one frame each at a variable frame rate', async () => {
  await Promise.all([1, 1, 1].map(player.stepFrame));

  expect(getDisplayedMs()).toBe(400);
});

test('a step back moves one frame at a variable frame rate', async () => {
  await player.seekTo(420);

  await player.stepFrame(-1);

  expect(getDisplayedMs()).toBe(33.33);
});

test('playback holds a frame until the next one is due', async () => {
  await playFor(380);

  expect(getDisplayedMs()).toBe(33.33);
});

test('playback follows the position of the sound', async () => {
  await playFor(100);

  player.store.getState().clock.synchronize(400);
  await jest.advanceTimersByTimeAsync(10);

  expect(getDisplayedMs()).toBe(400);
});

test('playback stops on the last frame', async () => {
  await playFor(1000);

  expect(player.store.getState()).toMatchObject({ isPlaying: false, frame: { timestampMs: 800 } });
});

test('playing at the end starts again', async () => {
  await player.seekTo(833);

  await playFor(10);

  expect(getDisplayedMs()).toBe(0);
});

test('a release during playback closes every decoder', async () => {
  await playFor(100);

  player.releasePlayer();
  await jest.advanceTimersByTimeAsync(50);

  expect(mediaEngine.getOpenHandleCount()).toBe(0);
});

test('a seek after a decoder failure recovers', async () => {
  mediaEngine.setHook(() => Promise.reject(new Error('decoder failed')));
  await player.seekTo(400);
  mediaEngine.setHook(undefined);

  await player.seekTo(400);

  expect(player.store.getState()).toMatchObject({ error: null, frame: { timestampMs: 400 } });
});
