import { isActiveAt } from '../../../src/domain/effectRules';
import { clipBoxToFrame, FULL_FRAME, getIntersectionArea } from '../../../src/domain/geometry';
import { getBoxAt } from '../../../src/domain/keyframes';
import { createFaceAnalyzer } from '../../../src/services/analysis/faceAnalyzer';
import type { TrackingResult } from '../../../src/types/effect';
import type { NormalizedBox } from '../../../src/types/geometry';
import type { DetectedFace } from '../../../src/types/media';
import type { SourceMedia } from '../../../src/types/project';
import { createGeneratedMediaEngine, type Rgb } from '../../fakes/generatedMediaEngine';
import { createMemoryFileSystem } from '../../fakes/memoryFileSystem';

export const FRAME_SIZE = { width: 160, height: 120 };
export const FRAME_INTERVAL_MS = 1000 / 30;

export interface Person {
  /** Chooses the colour and the features. People with the same number look the same. */
  appearanceIndex?: number;
  /** Undefined while the person is not in the picture. */
  getBox(timestampMs: number): NormalizedBox | undefined;
  /** 0 if the detector misses the face. The default is 1, which ML Kit always reports. */
  getConfidence?(timestampMs: number): number;
}

export interface Scene {
  durationMs: number;
  frameRate?: number;
  people: Person[];
  /** The default is one flat colour. */
  getBackground?(x: number, y: number, timestampMs: number): Rgb;
  /** Replaces the detections that follow from `people`. */
  getDetections?(timestampMs: number): DetectedFace[];
}

const PLAIN_BACKGROUND: Rgb = [110, 120, 130];
const SKIN_COLORS: Rgb[] = [
  [240, 190, 160],
  [110, 70, 45],
];

/** A repeatable pseudo-random value from 0 to 1. */
function getNoise(column: number, row: number, seed: number): number {
  const hash = Math.imul(column * 7919 + row * 104729 + seed * 15485863, 0x9e3779b1);
  return (Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 24) / 255;
}

/** Large coloured blocks, in a layout that `seed` chooses. */
export function getBlockPatternPixel(x: number, y: number, seed: number): Rgb {
  const getChannel = (channel: number) =>
    255 * getNoise(Math.floor(x / 40), Math.floor(y / 40), seed * 3 + channel);
  return [getChannel(0), getChannel(1), getChannel(2)];
}

export function createFaceBox(centerX: number, centerY = 0.5): NormalizedBox {
  return { x: centerX - 0.075, y: centerY - 0.1, w: 0.15, h: 0.2 };
}

export function isBetween(timestampMs: number, startMs: number, endMs: number): boolean {
  return timestampMs >= startMs && timestampMs < endMs;
}

/** Later people are in front of earlier ones. */
function getScenePixel(scene: Scene, x: number, y: number, timestampMs: number): Rgb {
  for (let index = scene.people.length - 1; index >= 0; index--) {
    const { getBox, appearanceIndex = 0 } = scene.people[index];
    const box = getBox(timestampMs);
    if (box) {
      const faceX = (x / FRAME_SIZE.width - box.x) / box.w;
      const faceY = (y / FRAME_SIZE.height - box.y) / box.h;
      if (faceX >= 0 && faceX < 1 && faceY >= 0 && faceY < 1) {
        const shade =
          0.5 + getNoise(Math.floor(faceX * 4), Math.floor(faceY * 4), appearanceIndex) / 2;
        const [red, green, blue] = SKIN_COLORS[appearanceIndex];
        return [red * shade, green * shade, blue * shade];
      }
    }
  }
  return scene.getBackground?.(x, y, timestampMs) ?? PLAIN_BACKGROUND;
}

/** Like a real detector, it misses a face that is mostly outside the frame. */
function getSceneDetections({ people }: Scene, timestampMs: number): DetectedFace[] {
  return people.flatMap(({ getBox, getConfidence }) => {
    const box = getBox(timestampMs);
    const confidence = getConfidence?.(timestampMs) ?? 1;
    const isVisible = box && getIntersectionArea(box, FULL_FRAME) > 0.8 * box.w * box.h;
    return isVisible && confidence > 0 ? [{ ...box, confidence }] : [];
  });
}

export async function setUpScene(scene: Scene) {
  const { durationMs, frameRate = 30 } = scene;
  const mediaEngine = createGeneratedMediaEngine(createMemoryFileSystem());
  const source: SourceMedia = {
    ...FRAME_SIZE,
    mediaType: 'video',
    sourceUri: '/cache/scene.mp4',
    durationMs,
    fps: frameRate,
    hasAudio: false,
    rotation: 0,
  };
  await mediaEngine.addVideo(source.sourceUri, {
    ...FRAME_SIZE,
    durationMs,
    frameRate,
    getPixel: (x, y, timestampMs) => getScenePixel(scene, x, y, timestampMs),
  });
  const faceDetector = {
    smallestFace: { sizeRatio: 0, sizePx: 0 },
    detectFaces: jest.fn(
      async ({ timestampMs }) =>
        scene.getDetections?.(timestampMs) ?? getSceneDetections(scene, timestampMs),
    ),
  };
  const yieldToEventLoop = jest.fn(async () => {});
  const job = { signal: { aborted: false }, onProgress: jest.fn() };
  const analyzer = createFaceAnalyzer({ mediaEngine, faceDetector, yieldToEventLoop });
  const analyzeFaces = () => analyzer.analyzeFaces(source, job);
  return { mediaEngine, faceDetector, yieldToEventLoop, job, analyzeFaces };
}

export async function analyzeScene(scene: Scene): Promise<TrackingResult[]> {
  return (await setUpScene(scene)).analyzeFaces();
}

/** Whether one mask contains all of `box` that is in the frame. */
export function isMasked(results: TrackingResult[], box: NormalizedBox, timestampMs: number) {
  const visibleBox = clipBoxToFrame(box);
  const visibleArea = getIntersectionArea(box, FULL_FRAME);
  return (
    visibleArea === 0 ||
    results.some(
      result =>
        isActiveAt(result, timestampMs) &&
        getIntersectionArea(getBoxAt(result.keyframes, timestampMs), visibleBox) >
          visibleArea - 1e-9,
    )
  );
}

/** Indices of the 30 fps frames on which `results` leave a part of `person` visible. */
export function findExposedFrames(scene: Scene, person: Person, results: TrackingResult[]) {
  const frameCount = Math.round(scene.durationMs / FRAME_INTERVAL_MS);
  return Array.from({ length: frameCount }, (_, index) => index).filter(index => {
    const timestampMs = (index * 1000) / 30;
    const box = person.getBox(timestampMs);
    return box && !isMasked(results, box, timestampMs);
  });
}

/** The rows that stay on when the user uncovers whoever is at `box` at `timestampMs`. */
export function uncoverRowsAt(results: TrackingResult[], box: NormalizedBox, timestampMs: number) {
  return results.filter(result => !isMasked([result], box, timestampMs));
}

export function getReasons(results: TrackingResult[]) {
  return results.flatMap(result => result.reviewMarkers.map(marker => marker.reason));
}
