import { clamp } from '../../domain/geometry';
import { BYTES_PER_PIXEL } from '../../domain/pixels';
import type { NormalizedBox } from '../../types/geometry';
import type { PixelFrame } from '../../types/media';

export const RED_OFFSET = 0;
/** Green stands in for luma: it carries most of it, and costs one read instead of three. */
export const GREEN_OFFSET = 1;
export const BLUE_OFFSET = 2;

export interface IndexRange {
  start: number;
  end: number;
}

/** For each sample along one axis: the byte offsets of two pixels, and the second one's weight. */
interface AxisTaps {
  firstOffsets: Int32Array;
  secondOffsets: Int32Array;
  weights: Float32Array;
}

/** One colour channel of a frame region, resampled to a square. */
export interface Plane {
  side: number;
  /** Row by row, 0 to 255. */
  values: Float32Array;
  columnTaps: AxisTaps;
  rowTaps: AxisTaps;
}

function createAxisTaps(side: number): AxisTaps {
  return {
    firstOffsets: new Int32Array(side),
    secondOffsets: new Int32Array(side),
    weights: new Float32Array(side),
  };
}

export function createPlane(side: number): Plane {
  return {
    side,
    values: new Float32Array(side * side),
    columnTaps: createAxisTaps(side),
    rowTaps: createAxisTaps(side),
  };
}

/**
 * Enlarging interpolates between neighbouring pixels. Reducing spreads the two taps over the
 * sample's footprint, which limits aliasing at a cost that does not depend on the region's size.
 */
function computeAxisTaps(
  { firstOffsets, secondOffsets, weights }: AxisTaps,
  start: number,
  length: number,
  pixelCount: number,
  byteStride: number,
): void {
  const sampleCount = weights.length;
  const step = (length * pixelCount) / sampleCount;
  const tapDistance = Math.max(1, Math.round(step / 2));
  for (let index = 0; index < sampleCount; index++) {
    const position = start * pixelCount + (index + 0.5) * step - 0.5;
    const firstPixel = Math.floor(position - (tapDistance - 1) / 2);
    firstOffsets[index] = clamp(firstPixel, 0, pixelCount - 1) * byteStride;
    secondOffsets[index] = clamp(firstPixel + tapDistance, 0, pixelCount - 1) * byteStride;
    weights[index] = (position - firstPixel) / tapDistance;
  }
}

/** Fills `plane` from `region`. Outside the frame, the edge pixels repeat. */
export function samplePlane(
  plane: Plane,
  frame: PixelFrame,
  region: NormalizedBox,
  channelOffset: number,
): void {
  const { side, values, columnTaps, rowTaps } = plane;
  computeAxisTaps(columnTaps, region.x, region.w, frame.width, BYTES_PER_PIXEL);
  computeAxisTaps(rowTaps, region.y, region.h, frame.height, frame.width * BYTES_PER_PIXEL);
  const { firstOffsets, secondOffsets, weights } = columnTaps;
  const bytes = new Uint8Array(frame.pixels);

  for (let row = 0, index = 0; row < side; row++) {
    const top = rowTaps.firstOffsets[row] + channelOffset;
    const bottom = rowTaps.secondOffsets[row] + channelOffset;
    const bottomWeight = rowTaps.weights[row];
    const topWeight = 1 - bottomWeight;
    for (let column = 0; column < side; column++, index++) {
      const left = firstOffsets[column];
      const right = secondOffsets[column];
      const leftValue = bytes[top + left] * topWeight + bytes[bottom + left] * bottomWeight;
      const rightValue = bytes[top + right] * topWeight + bytes[bottom + right] * bottomWeight;
      values[index] = leftValue + (rightValue - leftValue) * weights[column];
    }
  }
}

/** Of `sampleCount` samples from `start` over `length`, the indices in the frame; `end` is exclusive. */
export function getVisibleRange(start: number, length: number, sampleCount: number): IndexRange {
  const getIndex = (position: number) =>
    clamp(Math.round(((position - start) / length) * sampleCount), 0, sampleCount);
  return { start: getIndex(0), end: getIndex(1) };
}
