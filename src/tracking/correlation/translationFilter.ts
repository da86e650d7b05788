import type { NormalizedBox } from '../../types/geometry';
import { type ComplexSignal, computeFft, computeInverseFft, createSignal } from './fft';
import { CELL_COUNT, getCellRect, GRID_SIDE, type SearchPatch } from './searchPatch';

/** Width, in cells, of the Gaussian peak that the filter is trained to answer with. */
const PEAK_SIGMA = 0.9;
/** Ridge term. It keeps frequencies that the object lacks from amplifying noise. */
const REGULARIZATION = 15;

/** A multi-channel correlation filter (Danelljan et al., DSST), kept as a running fraction. */
export interface TranslationFilter {
  numerators: ComplexSignal[];
  denominator: Float32Array;
  signal: ComplexSignal;
  spectrum: ComplexSignal;
}

export function createTranslationFilter(patch: SearchPatch): TranslationFilter {
  return {
    numerators: patch.spectra.map(createSignal),
    denominator: new Float32Array(CELL_COUNT),
    signal: createSignal(),
    spectrum: createSignal(),
  };
}

function writeGaussianPeak({ real, imaginary }: ComplexSignal, x: number, y: number): void {
  real.fill(0);
  imaginary.fill(0);
  const radius = 4 * PEAK_SIGMA;
  const endRow = Math.min(GRID_SIDE, y + radius);
  const endColumn = Math.min(GRID_SIDE, x + radius);
  for (let row = Math.max(0, Math.floor(y - radius)); row < endRow; row++) {
    for (let column = Math.max(0, Math.floor(x - radius)); column < endColumn; column++) {
      const squaredDistance = (column + 0.5 - x) ** 2 + (row + 0.5 - y) ** 2;
      real[row * GRID_SIDE + column] = Math.exp(-squaredDistance / (2 * PEAK_SIGMA ** 2));
    }
  }
}

/**
 * Learns that the object is at `box` in `patch`. The peak is placed off centre, so the patch that
 * found the object also trains the filter, and no second one is extracted. The filter matches
 * `templateSpectra`, and suppresses the frequencies that are common in the whole patch.
 */
export function trainFilter(
  filter: TranslationFilter,
  patch: SearchPatch,
  templateSpectra: ComplexSignal[],
  box: NormalizedBox,
  learningRate: number,
): void {
  const { left, top, width, height } = getCellRect(patch, box);
  writeGaussianPeak(filter.signal, left + width / 2, top + height / 2);
  computeFft(filter.signal, filter.spectrum);
  const { real: peakRe, imaginary: peakIm } = filter.spectrum;
  const { denominator } = filter;
  const retention = 1 - learningRate;

  patch.spectra.forEach(({ real: featureRe, imaginary: featureIm }, channelIndex) => {
    const { real: numeratorRe, imaginary: numeratorIm } = filter.numerators[channelIndex];
    const { real: templateRe, imaginary: templateIm } = templateSpectra[channelIndex];
    const denominatorRetention = channelIndex === 0 ? retention : 1;
    for (let index = 0; index < CELL_COUNT; index++) {
      const re = templateRe[index];
      const im = templateIm[index];
      const targetRe = peakRe[index] * learningRate;
      const targetIm = peakIm[index] * learningRate;
      numeratorRe[index] = numeratorRe[index] * retention + targetRe * re + targetIm * im;
      numeratorIm[index] = numeratorIm[index] * retention + targetIm * re - targetRe * im;
      const power = featureRe[index] * featureRe[index] + featureIm[index] * featureIm[index];
      denominator[index] = denominator[index] * denominatorRetention + power * learningRate;
    }
  });
}

/**
 * How well the object matches when centred on each cell: 1 on the training patch, and about 0 on
 * anything else. The result is valid until the next call with `filter`.
 */
export function computeFilterResponse(filter: TranslationFilter, patch: SearchPatch): Float32Array {
  const { real: sumRe, imaginary: sumIm } = filter.spectrum;
  const { denominator } = filter;
  sumRe.fill(0);
  sumIm.fill(0);

  patch.spectra.forEach(({ real: featureRe, imaginary: featureIm }, channelIndex) => {
    const { real: numeratorRe, imaginary: numeratorIm } = filter.numerators[channelIndex];
    for (let index = 0; index < CELL_COUNT; index++) {
      const re = featureRe[index];
      const im = featureIm[index];
      const filterRe = numeratorRe[index];
      const filterIm = numeratorIm[index];
      sumRe[index] += filterRe * re - filterIm * im;
      sumIm[index] += filterRe * im + filterIm * re;
    }
  });
  for (let index = 0; index < CELL_COUNT; index++) {
    const divisor = (denominator[index] + REGULARIZATION) * CELL_COUNT;
    sumRe[index] /= divisor;
    sumIm[index] /= divisor;
  }
  computeInverseFft(filter.spectrum, filter.signal);
  return filter.signal.real;
}
