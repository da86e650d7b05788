import fc from 'fast-check';
import { createFaceAnalyzer } from '../../../src/services/analysis/faceAnalyzer';
import { isPlausibleInTile, mergeDetections, planTiles } from '../../../src/tracking/faces/tiles';
import type { PixelRect } from '../../../src/types/geometry';
import type { DetectedFace, PixelFrame } from '../../../src/types/media';
import type { MediaType } from '../../../src/types/project';
import { createGeneratedMediaEngine, type Rgb } from '../../fakes/generatedMediaEngine';
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem';
import { isMasked } from './scene';

const SIZE = { width: 320, height: 240 };
const SMALLEST_FACE = { sizeRatio: 0.05, sizePx: 4 };
const WHITE: Rgb = [255, 255, 255];
const BLACK: Rgb = [0, 0, 0];

/** Finds the one white rectangle of a frame, if it reaches SMALLEST_FACE. */
async function detectFaces({ pixels, width, height }: PixelFrame): Promise<DetectedFace[]> {
  const isWhite = (pixel: number) => pixel === 0xffffffff;
  const firstIndex = new Uint32Array(pixels).findIndex(isWhite);
  const lastIndex = new Uint32Array(pixels).findLastIndex(isWhite);
  const left = firstIndex % width;
  const top = Math.floor(firstIndex / width);
  const w = (lastIndex % width) - left + 1;
  const h = Math.floor(lastIndex / width) - top + 1;
  return Math.min(w, h) < SMALLEST_FACE.sizeRatio * Math.max(width, height)
    ? []
    : [{ x: left / width, y: top / height, w: w / width, h: h / height, confidence: 1 }];
}

async function analyzeRectangle(mediaType: MediaType, { left, top, width, height }: PixelRect) {
  const mediaEngine = createGeneratedMediaEngine(createMemoryFileSystem());
  const getPixel = (x: number, y: number) =>
    x >= left && x < left + width && y >= top && y < top + height ? WHITE : BLACK;
  const sourceUri = '/cache/media';
  const durationMs = 1500;
  await (mediaType === 'photo'
    ? mediaEngine.addPhoto(sourceUri, { ...SIZE, getPixel })
    : mediaEngine.addVideo(sourceUri, { ...SIZE, getPixel, durationMs }));
  const analyzer = createFaceAnalyzer({
    mediaEngine,
    faceDetector: { smallestFace: SMALLEST_FACE, detectFaces },
    yieldToEventLoop: async () => {},
  });
  return analyzer.analyzeFaces(
    { ...SIZE, mediaType, sourceUri, durationMs, fps: 30, hasAudio: false, rotation: 0 },
    { signal: { aborted: false }, onProgress() {} },
  );
}

test('a face on a photo becomes one single-frame result with 20% added on every side', async () => {
  const results = await analyzeRectangle('photo', { left: 120, top: 90, width: 80, height: 60 });

  const [x, y, w, h] = [0.325, 0.325, 0.35, 0.35].map(value => expect.closeTo(value));
  expect(results).toMatchObject([{ startMs: 0, endMs: 0, keyframes: [{ tMs: 0, x, y, w, h }] }]);
});

test('a face too small for the whole photo is found once, wherever it is', async () => {
  const property = fc.asyncProperty(fc.nat(312), fc.nat(232), async (left, top) => {
    const results = await analyzeRectangle('photo', { left, top, width: 8, height: 8 });

    expect(results).toHaveLength(1);
    const box = { x: left / 320, y: top / 240, w: 8 / 320, h: 8 / 240 };
    expect(isMasked(results, box, 0)).toBe(true);
  });
  await fc.assert(property, { seed: 3, numRuns: 15 });
});

test('a face that only tiles reveal is one identity for the whole video', async () => {
  const results = await analyzeRectangle('video', { left: 50, top: 50, width: 12, height: 12 });

  expect(results).toMatchObject([{ startMs: 0, endMs: 1500 }]);
});

test('no tile is planned if the pixel size limits the detector', () => {
  expect(planTiles({ width: 1280, height: 720 }, { sizeRatio: 0.02, sizePx: 32 }, 3)).toEqual([]);
});

test.each([
  { width: 4032, height: 3024 },
  { width: 720, height: 1280 },
  { width: 4096, height: 300 },
])('every tile of a $width x $height frame lies inside it', size => {
  const tiles = planTiles(size, SMALLEST_FACE, 3);

  expect(Math.min(...tiles.flatMap(tile => [tile.left, tile.top]))).toBe(0);
  expect(Math.max(...tiles.map(tile => tile.left + tile.width))).toBe(size.width);
  expect(Math.max(...tiles.map(tile => tile.top + tile.height))).toBe(size.height);
});

test('a part of a face and the whole face merge into the whole', () => {
  const whole = { x: 0.25, y: 0.25, w: 0.5, h: 0.5, confidence: 0.9 };
  const part = { ...whole, w: 0.125, confidence: 0.4 };

  expect(mergeDetections([part], [whole])).toEqual([whole]);
});

test('neighbouring faces do not merge', () => {
  const face = { x: 0.2, y: 0.2, w: 0.1, h: 0.1, confidence: 1 };

  expect(mergeDetections([face], [{ ...face, x: 0.28 }])).toHaveLength(2);
});

test.each([
  { side: 0.06, confidence: 0.3, expected: true },
  { side: 0.2, confidence: 0.9, expected: true },
  { side: 0.2, confidence: 0.3, expected: false },
])(
  'a tile detection of side $side at $confidence is kept: $expected',
  ({ side, confidence, expected }) => {
    expect(isPlausibleInTile({ x: 0, y: 0, w: side, h: side, confidence }, SMALLEST_FACE)).toBe(
      expected,
    );
  },
);
