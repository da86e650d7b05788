import { clamp } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import { CELL_COUNT, getCellRect, GRID_SIDE, type SearchPatch } from './searchPatch';

/** Added to both histograms, so that a colour that neither has seen is undecided. */
const PRIOR_FREQUENCY = 1e-4;
const INTEGRAL_SIDE = GRID_SIDE + 1;

/**
 * Colour histograms of the object and its surroundings (Bertinetto et al., Staple). They ignore
 * shape, so they still find an object that turned, deformed or blurred.
 */
export interface ColorModel {
  /** Bits kept of each colour channel. */
  bitCount: number;
  objectHistogram: Float32Array;
  backgroundHistogram: Float32Array;
  /** Each cell's probability of belonging to the object. */
  probabilities: Float32Array;
  /** Summed-area table of `probabilities`. */
  integral: Float32Array;
}

/** Shares of each histogram that one frame replaces. */
export interface ColorLearningRates {
  object: number;
  background: number;
}

export function createColorModel(bitCount: number): ColorModel {
  const binCount = 2 ** (3 * bitCount);
  return {
    bitCount,
    objectHistogram: new Float32Array(binCount),
    backgroundHistogram: new Float32Array(binCount),
    probabilities: new Float32Array(CELL_COUNT),
    integral: new Float32Array(INTEGRAL_SIDE * INTEGRAL_SIDE),
  };
}

function getBinIndex(red: number, green: number, blue: number, bitCount: number): number {
  const shift = 8 - bitCount;
  return ((red >> shift) << (2 * bitCount)) | ((green >> shift) << bitCount) | (blue >> shift);
}

export function trainColorModel(
  { bitCount, objectHistogram, backgroundHistogram }: ColorModel,
  patch: SearchPatch,
  box: NormalizedBox,
  learningRates: ColorLearningRates,
): void {
  const { left, top, width, height } = getCellRect(patch, box);
  const { green, taper } = patch;
  const reds = patch.red.values;
  const blues = patch.blue.values;
  const objectRetention = 1 - learningRates.object;
  const backgroundRetention = 1 - learningRates.background;
  for (let bin = 0, { length } = objectHistogram; bin < length; bin++) {
    objectHistogram[bin] *= objectRetention;
    backgroundHistogram[bin] *= backgroundRetention;
  }
  const objectWeight = learningRates.object / (width * height);
  const backgroundWeight = learningRates.background / (CELL_COUNT - width * height);
  for (let y = 0.5, cell = 0; y < GRID_SIDE; y++) {
    const isObjectRow = y >= top && y < top + height;
    for (let x = 0.5; x < GRID_SIDE; x++, cell++) {
      if (taper[cell] > 0) {
        const bin = getBinIndex(reds[cell], green[cell], blues[cell], bitCount);
        if (isObjectRow && x >= left && x < left + width) {
          objectHistogram[bin] += objectWeight;
        } else {
          backgroundHistogram[bin] += backgroundWeight;
        }
      }
    }
  }
}

/** Fills `probabilities` and prepares `getColorScore` for `patch`. */
export function classifyColors(model: ColorModel, patch: SearchPatch): void {
  const { bitCount, objectHistogram, backgroundHistogram, probabilities, integral } = model;
  const { green } = patch;
  const reds = patch.red.values;
  const blues = patch.blue.values;
  for (let row = 0, cell = 0; row < GRID_SIDE; row++) {
    let rowSum = 0;
    let index = (row + 1) * INTEGRAL_SIDE + 1;
    for (let column = 0; column < GRID_SIDE; column++, cell++, index++) {
      const bin = getBinIndex(reds[cell], green[cell], blues[cell], bitCount);
      const objectFrequency = objectHistogram[bin] + PRIOR_FREQUENCY;
      const probability =
        objectFrequency / (objectFrequency + backgroundHistogram[bin] + PRIOR_FREQUENCY);
      probabilities[cell] = probability;
      rowSum += probability;
      integral[index] = integral[index - INTEGRAL_SIDE] + rowSum;
    }
  }
}

/** Mean object probability, 0 to 1, of the cells within the radii of one cell. */
export function getColorScore(
  { integral }: ColorModel,
  column: number,
  row: number,
  columnRadius: number,
  rowRadius: number,
): number {
  const left = clamp(column - columnRadius, 0, GRID_SIDE);
  const right = clamp(column + columnRadius + 1, 0, GRID_SIDE);
  const top = clamp(row - rowRadius, 0, GRID_SIDE);
  const bottom = clamp(row + rowRadius + 1, 0, GRID_SIDE);
  const sum =
    integral[bottom * INTEGRAL_SIDE + right] -
    integral[bottom * INTEGRAL_SIDE + left] -
    integral[top * INTEGRAL_SIDE + right] +
    integral[top * INTEGRAL_SIDE + left];
  return sum / ((right - left) * (bottom - top));
}
