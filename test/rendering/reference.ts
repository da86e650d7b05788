// The formulas of each style in plain loops. Nothing here uses the renderer or its helpers.
import type { Mask } from '../../src/types/effect';
import type { PixelFrame } from '../../src/types/media';
import { generateFrame } from '../fakes/generatedMediaEngine';

// Jest's sandbox makes every lookup of a global slow, and these run for each pixel.
const { abs, floor, hypot, imul, max, min, sin } = Math;

const CHANNELS = [0, 1, 2];

function getNoise(x: number, y: number, seed: number): number {
  const hash = imul(imul(x + 1, 374761393) ^ imul(y + seed, 668265263), 1274126177);
  return (hash >>> 24) / 255;
}

/** Gradients, hard edges and pixel noise, all different in each channel. */
export function createTexturedFrame(width: number, height: number, seed = 1): PixelFrame {
  const getValue = (x: number, y: number, channel: number) =>
    70 +
    50 * sin(x / (23 + channel * 9) + y / 41) +
    ((floor(x / 37) + floor(y / 29) + channel) % 2) * 70 +
    60 * getNoise(x, y, seed + channel * 1000);
  return generateFrame({
    width,
    height,
    getPixel: (x, y) => [getValue(x, y, 0), getValue(x, y, 1), getValue(x, y, 2)],
  });
}

export function copyFrame(frame: PixelFrame): PixelFrame {
  return { ...frame, pixels: frame.pixels.slice(0) };
}

export function createPixelReader({ pixels, width }: PixelFrame) {
  const bytes = new Uint8Array(pixels);
  return (x: number, y: number, channel: number) => bytes[(y * width + x) * 4 + channel];
}

export type PixelReader = ReturnType<typeof createPixelReader>;

/** A box mask from pixel edges: left, top, right, bottom. */
export function createBoxMask(
  frame: PixelFrame,
  [left, top, right, bottom]: number[],
  style: Mask['style'],
  strength = 60,
): Mask {
  const { width, height } = frame;
  const box = {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
  return { style, strength, shape: { type: 'box', box } };
}

export function createMosaicReference(frame: PixelFrame, strength: number): PixelReader {
  const { width, height } = frame;
  const readPixel = createPixelReader(frame);
  const cellSize = max(4, Math.round((min(width, height) * strength) / 1000));
  const means: Record<number, number> = {};
  function computeMean(left: number, top: number, channel: number): number {
    let sum = 0;
    let count = 0;
    for (let y = top; y < min(top + cellSize, height); y += 1) {
      for (let x = left; x < min(left + cellSize, width); x += 1) {
        sum += readPixel(x, y, channel);
        count += 1;
      }
    }
    return sum / count;
  }
  return (x, y, channel) => {
    const [left, top] = [x - (x % cellSize), y - (y % cellSize)];
    const key = (top * width + left) * 3 + channel;
    return (means[key] ??= computeMean(left, top, channel));
  };
}

/** A true Gaussian. Valid at least four sigmas away from the frame's edges. */
export function createBlurReference(frame: PixelFrame, strength: number): PixelReader {
  const readPixel = createPixelReader(frame);
  const sigma = (min(frame.width, frame.height) * strength) / 2000;
  const radius = Math.ceil(4 * sigma);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma ** 2)),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  const convolve = (getValue: (offset: number) => number) =>
    weights.reduce((sum, weight, index) => sum + weight * getValue(index - radius), 0) / weightSum;
  return (x, y, channel) => convolve(dy => convolve(dx => readPixel(x + dx, y + dy, channel)));
}

/** The largest channel difference over every `step`th pixel that `isIncluded` accepts. */
export function getMaxError(
  frame: PixelFrame,
  expected: PixelReader,
  isIncluded: (x: number, y: number) => boolean,
  step = 1,
): number {
  const readPixel = createPixelReader(frame);
  let maxError = -1;
  for (let y = 0; y < frame.height; y += step) {
    for (let x = 0; x < frame.width; x += step) {
      if (isIncluded(x, y)) {
        for (const channel of CHANNELS) {
          maxError = max(maxError, abs(readPixel(x, y, channel) - expected(x, y, channel)));
        }
      }
    }
  }
  if (maxError < 0) {
    throw new Error('isIncluded accepts no pixel');
  }
  return maxError;
}

export function isAnyPixel(): boolean {
  return true;
}

export function isInside([left, top, right, bottom]: number[], outset = 0) {
  return (x: number, y: number) =>
    x >= left - outset && x < right + outset && y >= top - outset && y < bottom + outset;
}

export function isOutside(edges: number[], outset = 0) {
  const isInBox = isInside(edges, outset);
  return (x: number, y: number) => !isInBox(x, y);
}

/** Distance from the centre of a pixel to a polyline given in pixels. */
export function getPolylineDistance(points: number[][], x: number, y: number): number {
  const distances = points.map(([startX, startY], index) => {
    const [endX, endY] = points[min(index + 1, points.length - 1)];
    const [dx, dy, px, py] = [endX - startX, endY - startY, x + 0.5 - startX, y + 0.5 - startY];
    const fraction = min(1, max(0, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));
    return hypot(px - fraction * dx, py - fraction * dy);
  });
  return min(...distances);
}
