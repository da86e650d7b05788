import { createFfmpegMediaEngine } from '../../dev/headless/ffmpegMediaEngine';
import type { PixelBox } from '../../dev/samples/generator/svg';
import type { PixelFrame } from '../../src/types/media';

/** A region that retains less is masked. */
export const MAX_MASKED_DETAIL = 0.15;
/** A region that retains more is visible. Compression takes the rest. */
export const MIN_VISIBLE_DETAIL = 0.6;

/** What compression can add to an opaque fill, out of 255. */
export const MAX_SOLID_DEVIATION = 2;

const GREEN_CHANNEL = 1;

/** The green byte of each pixel of `box` that has a right and a lower neighbour in the frame. */
function* getByteOffsets({ width, height }: PixelFrame, box: PixelBox): Generator<number> {
  for (let y = Math.max(0, Math.ceil(box.y)); y < Math.min(height, box.y + box.h) - 1; y++) {
    for (let x = Math.max(0, Math.ceil(box.x)); x < Math.min(width, box.x + box.w) - 1; x++) {
      yield (y * width + x) * 4 + GREEN_CHANNEL;
    }
  }
}

export function getStandardDeviation(frame: PixelFrame, box: PixelBox): number {
  const bytes = new Uint8Array(frame.pixels);
  const values = Array.from(getByteOffsets(frame, box), offset => bytes[offset]);
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

/**
 * The share of the edges in `box` of `before` that are still in `after`: 1 if nothing changed, and
 * about 0 under any mask. It is the regression slope between their gradients, so the new edges of
 * mosaic cells and outlines do not count.
 */
export function getRetainedDetail(before: PixelFrame, after: PixelFrame, box: PixelBox): number {
  const { width, height } = before;
  if (after.width !== width || after.height !== height) {
    throw new Error(`after is ${after.width}x${after.height}, expected ${width}x${height}`);
  }
  const beforeBytes = new Uint8Array(before.pixels);
  const afterBytes = new Uint8Array(after.pixels);
  let product = 0;
  let energy = 0;
  for (const offset of getByteOffsets(before, box)) {
    for (const neighborOffset of [offset + 4, offset + width * 4]) {
      const beforeGradient = beforeBytes[neighborOffset] - beforeBytes[offset];
      product += beforeGradient * (afterBytes[neighborOffset] - afterBytes[offset]);
      energy += beforeGradient ** 2;
    }
  }
  if (energy === 0) {
    throw new Error(`box ${JSON.stringify(box)} has no detail to compare`);
  }
  return product / energy;
}

export function decodePicture(path: string): Promise<PixelFrame> {
  return createFfmpegMediaEngine().decodePhoto(path, Number.MAX_SAFE_INTEGER);
}

export async function getPhotoDetail(
  sourcePath: string,
  outputPath: string,
  box: PixelBox,
): Promise<number> {
  return getRetainedDetail(await decodePicture(sourcePath), await decodePicture(outputPath), box);
}

/** Measures a moving box on every frame that shows at least a quarter of it. */
export async function measureVideoBox(
  sourcePath: string,
  outputPath: string,
  getBox: (seconds: number) => PixelBox,
  measure: (before: PixelFrame, after: PixelFrame, box: PixelBox) => number,
): Promise<number[]> {
  const engine = createFfmpegMediaEngine();
  const { width, height } = await engine.probeVideo(sourcePath);
  const options = { startMs: 0, width, height };
  const source = await engine.openVideoSession({ ...options, sourcePath });
  const output = await engine.openVideoSession({ ...options, sourcePath: outputPath });
  const values: number[] = [];
  try {
    for (let before = await source.readFrame(0); before; before = await source.readFrame(0)) {
      const after = await output.readFrame(0);
      if (after === undefined) {
        throw new Error(`${outputPath} has no frame at ${before.timestampMs} ms`);
      }
      const box = getBox(before.timestampMs / 1000);
      if (Math.min(box.x + box.w, width - box.x) >= box.w / 4) {
        values.push(measure(before, after, box));
      }
    }
  } finally {
    await Promise.all([source.closeSession(), output.closeSession()]);
  }
  if (values.length === 0) {
    throw new Error('getBox is outside the frame throughout');
  }
  return values;
}

export function getVideoDetails(
  sourcePath: string,
  outputPath: string,
  getBox: (seconds: number) => PixelBox,
): Promise<number[]> {
  return measureVideoBox(sourcePath, outputPath, getBox, getRetainedDetail);
}
