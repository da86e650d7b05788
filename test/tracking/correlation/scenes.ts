import type { NormalizedBox, PixelRect } from '../../../src/types/geometry';
import type { GeneratedPhoto, Rgb } from '../../fakes/generatedMediaEngine';

export const SCENE_SIZE = { width: 160, height: 120 };
export const FRAME_INTERVAL_MS = 1000 / 30;

export interface Scene {
  /** Where the object is, or `undefined` while it is absent. */
  getObject(timestampMs: number): PixelRect | undefined;
  /** Drawn in front of the object. */
  occluder?: PixelRect;
  /** Pixels by which the background has moved to the right. */
  getPan?(timestampMs: number): number;
}

// Jest's sandbox makes every lookup of a global slow.
const { floor, imul } = Math;
const OBJECT_BLOCK_COUNT = 5;
const BACKGROUND_BLOCK_SIDE = 7;

/** A repeatable value from 0 to 255. */
function hashBlock(column: number, row: number): number {
  const mixed = imul(column, 374761393) + imul(row, 668265263);
  return imul(mixed ^ (mixed >>> 13), 1274126177) >>> 24;
}

function containsPixel(rect: PixelRect, x: number, y: number): boolean {
  return (
    x >= rect.left && x < rect.left + rect.width && y >= rect.top && y < rect.top + rect.height
  );
}

/** A patterned red object on a patterned grey-green background. */
export function createSceneMedia({ getObject, occluder, getPan }: Scene): GeneratedPhoto {
  function getPixel(x: number, y: number, timestampMs: number): Rgb {
    if (occluder && containsPixel(occluder, x, y)) {
      return [40, 60, 120 + hashBlock(floor(x / 4), floor(y / 9)) / 4];
    }
    const object = getObject(timestampMs);
    if (object && containsPixel(object, x + 0.5, y + 0.5)) {
      const column = floor(((x + 0.5 - object.left) / object.width) * OBJECT_BLOCK_COUNT);
      const row = floor(((y + 0.5 - object.top) / object.height) * OBJECT_BLOCK_COUNT);
      return [230, hashBlock(column + 100, row + 100), 50];
    }
    const column = floor((x - (getPan?.(timestampMs) ?? 0)) / BACKGROUND_BLOCK_SIDE);
    const value = 70 + hashBlock(column, floor(y / BACKGROUND_BLOCK_SIDE)) / 3;
    return [value - 20, value, value - 10];
  }
  return { ...SCENE_SIZE, getPixel };
}

export function createRect(centerX: number, centerY: number, width = 24, height = 20): PixelRect {
  return { left: centerX - width / 2, top: centerY - height / 2, width, height };
}

export function getObjectBox(scene: Scene, timestampMs: number): NormalizedBox {
  const { left, top, width, height } = scene.getObject(timestampMs)!;
  return {
    x: left / SCENE_SIZE.width,
    y: top / SCENE_SIZE.height,
    w: width / SCENE_SIZE.width,
    h: height / SCENE_SIZE.height,
  };
}

export function getTimestamps(durationMs: number): number[] {
  const length = Math.round(durationMs / FRAME_INTERVAL_MS);
  return Array.from({ length }, (_, index) => (index * 1000) / 30);
}
