import type { NormalizedBox } from '../../types/geometry';
import { type ComplexSignal, computeFft, createSignal } from './fft';
import { getCellCoverage, getCellRect, GRID_SIDE, type SearchPatch } from './searchPatch';

/**
 * Feature weights outside and inside the box. The context keeps a share, because it locates a blurred
 * object and one under changing light. Together they keep the filter's peak at its unweighted height.
 */
const CONTEXT_WEIGHT = 0.6;
const OBJECT_WEIGHT = 1.1;

/** Weights a patch towards the object, so that a filter follows it and not a static background. */
export interface ObjectWeighting {
  /** The result is valid until the next call. */
  computeSpectra(patch: SearchPatch, box: NormalizedBox): ComplexSignal[];
}

export function createObjectWeighting({ spectra }: SearchPatch): ObjectWeighting {
  const weightedSpectra = spectra.map(createSignal);
  const signal = createSignal();

  function computeSpectra(patch: SearchPatch, box: NormalizedBox): ComplexSignal[] {
    const { left, top, width, height } = getCellRect(patch, box);
    const columnCoverage = getCellCoverage(left, width);
    const rowCoverage = getCellCoverage(top, height);
    const { real: weightedRe, imaginary: weightedIm } = signal;

    Object.values(patch.channels).forEach(({ real, imaginary }, channelIndex) => {
      for (let row = 0, cell = 0; row < GRID_SIDE; row++) {
        const extraWeight = (OBJECT_WEIGHT - CONTEXT_WEIGHT) * rowCoverage[row];
        for (let column = 0; column < GRID_SIDE; column++, cell++) {
          const weight = CONTEXT_WEIGHT + extraWeight * columnCoverage[column];
          weightedRe[cell] = real[cell] * weight;
          weightedIm[cell] = imaginary[cell] * weight;
        }
      }
      computeFft(signal, weightedSpectra[channelIndex]);
    });
    return weightedSpectra;
  }

  return { computeSpectra };
}
