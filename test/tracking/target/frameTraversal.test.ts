import {
  MAX_CHUNK_FRAME_COUNT,
  traverseBackward,
  traverseForward,
} from '../../../src/services/analysis/frameTraversal';
import type { PixelFrame } from '../../../src/types/media';
import { getTimestamps } from '../correlation/scenes';
import { createTestEngine } from './trackScene';

function getMarkerValue(timestampMs: number): number {
  return Math.round(timestampMs) % 251;
}

async function prepareTraversal(timestampsMs: number[], originMs: number) {
  const { mediaEngine, sourcePath } = await createTestEngine();
  const size = { width: 2, height: 2 };
  await mediaEngine.addVideo(sourcePath, {
    ...size,
    durationMs: timestampsMs.at(-1)! + 33,
    timestampsMs,
    getPixel: (_x, _y, timestampMs) => [getMarkerValue(timestampMs), 0, 0],
  });
  const visits: { timestampMs: number; value: number; pixels: ArrayBuffer }[] = [];
  const traversal = {
    mediaEngine,
    video: { sourcePath, ...size },
    originMs,
    signal: { aborted: false },
    frameRate: 30,
    yieldStep: async () => {},
    visitFrame({ timestampMs, pixels }: PixelFrame) {
      visits.push({ timestampMs, value: new Uint8Array(pixels)[0], pixels });
      return true;
    },
  };
  return { mediaEngine, traversal, visits };
}

test('forward visits every frame after the origin', async () => {
  const timestampsMs = getTimestamps(1000);
  const { traversal, visits } = await prepareTraversal(timestampsMs, timestampsMs[10]);

  await traverseForward(traversal);

  expect(visits.map(({ timestampMs }) => timestampMs)).toEqual(timestampsMs.slice(11));
});

test.each([
  ['a constant rate', getTimestamps(9000)],
  ['a burst denser than the average rate', Array.from({ length: 400 }, (_, index) => index * 4)],
  ['a pause longer than a chunk', [0, 40, 80, 9000, 9040, 9080]],
  ['a first frame after time 0', [500, 540, 580]],
])('backward visits every earlier frame once, with its own pixels, at %s', async (_, times) => {
  const { traversal, visits } = await prepareTraversal(times, times.at(-1)!);

  await traverseBackward(traversal);

  const expectedTimes = times.slice(0, -1).reverse();
  expect(visits).toMatchObject(
    expectedTimes.map(timestampMs => ({ timestampMs, value: getMarkerValue(timestampMs) })),
  );
});

test('backward reuses one chunk of buffers', async () => {
  const timestampsMs = getTimestamps(20_000);
  const { traversal, visits } = await prepareTraversal(timestampsMs, timestampsMs.at(-1)!);

  await traverseBackward(traversal);

  expect(new Set(visits.map(({ pixels }) => pixels)).size).toBeLessThanOrEqual(
    MAX_CHUNK_FRAME_COUNT,
  );
});

test('backward reads no further chunk once the visitor stops', async () => {
  const { mediaEngine, traversal } = await prepareTraversal(getTimestamps(9000), 8000);

  await traverseBackward({ ...traversal, visitFrame: () => false });

  expect(mediaEngine.sessionOptions).toHaveLength(1);
});
