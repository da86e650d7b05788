import { clamp } from '../../domain/geometry';
import type { NormalizedBox } from '../../types/geometry';
import { CELL_COUNT, getCellRect, GRID_SIDE, type SearchPatch } from './searchPatch';

/** 8 levels a channel: a patch has too few cells to fill a finer histogram. */
const BIN_COUNT = 512;
/** Added to both histograms, so that a colour that neither has seen is undecided. */
const PRIOR_FREQUENCY = 1e-4;
const INTEGRAL_SIDE = GRID_SIDE + 1;

/**
 * Colour histograms of the object and its surroundings (Bertinetto et al., Staple). They ignore
 * shape, so they still find an object that turned, deformed or blurred.
 */
export interface ColorModel {
  objectHistogram: Float32Array;
  backgroundHistogram: Float32Array;
  /** Summed-area table of each cell's probability of belonging to the object. */
  integral: Float32Array;
}

export function createColorModel(): ColorModel {
  return {
    objectHistogram: new Float32Array(BIN_COUNT),
    backgroundHistogram: new Float32Array(BIN_COUNT),
    integral: new Float32Array(INTEGRAL_SIDE * INTEGRAL_SIDE),
  };
}

function getBinIndex(red: number, green: number, blue: number): number {
  return ((red >> 5) << 6) | ((green >> 5) << 3) | (blue >> 5);
}

export function trainColorModel(
  { objectHistogram, backgroundHistogram }: ColorModel,
  patch: SearchPatch,
  box: NormalizedBox,
  learningRate: number,
): void {
  const { left, top, width, height } = getCellRect(patch, box);
  const { green, taper } = patch;
  const reds = patch.red.values;
  const blues = patch.blue.values;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    objectHistogram[bin] *= 1 - learningRate;
    backgroundHistogram[bin] *= 1 - learningRate;
  }
  const objectWeight = learningRate / (width * height);
  const backgroundWeight = learningRate / (CELL_COUNT - width * height);
  for (let y = 0.5, cell = 0; y < GRID_SIDE; y++) {
    const isObjectRow = y >= top && y < top + height;
    for (let x = 0.5; x < GRID_SIDE; x++, cell++) {
      if (taper[cell] > 0) {
        const bin = getBinIndex(reds[cell], green[cell], blues[cell]);
        if (isObjectRow && x >= left && x < left + width) {
          objectHistogram[bin] += objectWeight;
        } else {
          backgroundHistogram[bin] += backgroundWeight;
        }
      }
    }
  }
}

/** Prepares `getColorScore` for `patch`. */
export function classifyColors(model: ColorModel, patch: SearchPatch): void {
  const { objectHistogram, backgroundHistogram, integral } = model;
  const { green } = patch;
  const reds = patch.red.values;
  const blues = patch.blue.values;
  for (let row = 0, cell = 0; row < GRID_SIDE; row++) {
    let rowSum = 0;
    let index = (row + 1) * INTEGRAL_SIDE + 1;
    for (let column = 0; column < GRID_SIDE; column++, cell++, index++) {
      const bin = getBinIndex(reds[cell], green[cell], blues[cell]);
      const objectFrequency = objectHistogram[bin] + PRIOR_FREQUENCY;
      rowSum += objectFrequency / (objectFrequency + backgroundHistogram[bin] + PRIOR_FREQUENCY);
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
