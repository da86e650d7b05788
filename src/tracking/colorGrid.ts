import { clamp } from '../domain/geometry';
import { BYTES_PER_PIXEL } from '../domain/pixels';
import type { NormalizedBox } from '../types/geometry';
import type { PixelFrame } from '../types/media';

const CHANNEL_COUNT = 3;
/** A cell is the mean of this many points squared, so its cost does not depend on its size. */
const POINTS_PER_CELL_SIDE = 3;
/** Variance (of 255 squared) added to both grids, so that two flat ones count as equal. */
const NOISE_VARIANCE = 25;
/** Compression and sensor noise move a cell by less than this (of 255). */
const MAX_NOISE_DIFFERENCE = 16;
/** Shading moves one surface's colour by less than this in each channel. */
const MAX_SAME_COLOR_DIFFERENCE = 32;

function getPointOffsets(
  start: number,
  length: number,
  pointCount: number,
  pixelCount: number,
  byteStride: number,
): Int32Array {
  return new Int32Array(pointCount).map((_, index) => {
    const position = start + (length * (index + 0.5)) / pointCount;
    return clamp(Math.floor(position * pixelCount), 0, pixelCount - 1) * byteStride;
  });
}

/** The mean RGB of each of `side` x `side` cells over `region`, row by row. */
export function sampleColorGrid(
  { pixels, width, height }: PixelFrame,
  region: NormalizedBox,
  side: number,
): Float32Array {
  const pointCount = side * POINTS_PER_CELL_SIDE;
  const columnOffsets = getPointOffsets(region.x, region.w, pointCount, width, BYTES_PER_PIXEL);
  const rowStride = width * BYTES_PER_PIXEL;
  const rowOffsets = getPointOffsets(region.y, region.h, pointCount, height, rowStride);
  const bytes = new Uint8Array(pixels);
  const grid = new Float32Array(side * side * CHANNEL_COUNT);
  const weight = 1 / POINTS_PER_CELL_SIDE ** 2;

  for (let top = 0, index = 0; top < pointCount; top += POINTS_PER_CELL_SIDE) {
    for (let left = 0; left < pointCount; left += POINTS_PER_CELL_SIDE) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = top; row < top + POINTS_PER_CELL_SIDE; row++) {
        for (let column = left; column < left + POINTS_PER_CELL_SIDE; column++) {
          const offset = rowOffsets[row] + columnOffsets[column];
          red += bytes[offset];
          green += bytes[offset + 1];
          blue += bytes[offset + 2];
        }
      }
      grid[index++] = red * weight;
      grid[index++] = green * weight;
      grid[index++] = blue * weight;
    }
  }
  return grid;
}

/**
 * Normalized cross-correlation, -1 to 1, of two grids of one size where they overlap after
 * `second` is shifted by whole cells. Brightness and contrast do not change it.
 */
export function getCorrelation(
  first: Float32Array,
  second: Float32Array,
  columnShift = 0,
  rowShift = 0,
): number {
  const side = Math.sqrt(first.length / CHANNEL_COUNT);
  const shift = (rowShift * side + columnShift) * CHANNEL_COUNT;
  const rowLength = (side - Math.abs(columnShift)) * CHANNEL_COUNT;
  const rowCount = side - Math.abs(rowShift);
  let firstSum = 0;
  let secondSum = 0;
  let squareSumOfFirst = 0;
  let squareSumOfSecond = 0;
  let productSum = 0;
  for (let row = 0; row < rowCount; row++) {
    const start =
      ((row + Math.max(0, -rowShift)) * side + Math.max(0, -columnShift)) * CHANNEL_COUNT;
    for (let index = start; index < start + rowLength; index++) {
      const firstValue = first[index];
      const secondValue = second[index + shift];
      firstSum += firstValue;
      secondSum += secondValue;
      squareSumOfFirst += firstValue * firstValue;
      squareSumOfSecond += secondValue * secondValue;
      productSum += firstValue * secondValue;
    }
  }
  const count = rowLength * rowCount;
  const getCovariance = (sumOfProducts: number, leftSum: number, rightSum: number) =>
    (sumOfProducts - (leftSum * rightSum) / count) / count + NOISE_VARIANCE;
  return (
    getCovariance(productSum, firstSum, secondSum) /
    Math.sqrt(
      getCovariance(squareSumOfFirst, firstSum, firstSum) *
        getCovariance(squareSumOfSecond, secondSum, secondSum),
    )
  );
}

/** Share of the values that differ by more than noise. */
export function getChangedShare(first: Float32Array, second: Float32Array): number {
  let changedCount = 0;
  for (let index = 0; index < first.length; index++) {
    changedCount += Math.abs(first[index] - second[index]) > MAX_NOISE_DIFFERENCE ? 1 : 0;
  }
  return changedCount / first.length;
}

/** Mean absolute difference as a share of the mean value, so that dark faces count alike. */
export function getRelativeDifference(first: Float32Array, second: Float32Array): number {
  let differenceSum = 0;
  let valueSum = 0;
  for (let index = 0; index < first.length; index++) {
    differenceSum += Math.abs(first[index] - second[index]);
    valueSum += (first[index] + second[index]) / 2 + MAX_NOISE_DIFFERENCE;
  }
  return differenceSum / valueSum;
}

/** Share of the cells of `first` whose colour also occurs in some cell of `second`. */
export function getCommonColorShare(first: Float32Array, second: Float32Array): number {
  let commonCount = 0;
  for (let index = 0; index < first.length; index += CHANNEL_COUNT) {
    for (let otherIndex = 0; otherIndex < second.length; otherIndex += CHANNEL_COUNT) {
      const difference = Math.max(
        Math.abs(first[index] - second[otherIndex]),
        Math.abs(first[index + 1] - second[otherIndex + 1]),
        Math.abs(first[index + 2] - second[otherIndex + 2]),
      );
      if (difference <= MAX_SAME_COLOR_DIFFERENCE) {
        commonCount += 1;
        break;
      }
    }
  }
  return (commonCount * CHANNEL_COUNT) / first.length;
}
