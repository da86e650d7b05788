/** A power of 4, because every pass is radix 4. */
export const SIGNAL_LENGTH = 1024;

export interface ComplexSignal {
  real: Float32Array;
  imaginary: Float32Array;
}

const COSINES = new Float32Array(SIGNAL_LENGTH).map((_, index) =>
  Math.cos((2 * Math.PI * index) / SIGNAL_LENGTH),
);
const SINES = new Float32Array(SIGNAL_LENGTH).map((_, index) =>
  Math.sin((2 * Math.PI * index) / SIGNAL_LENGTH),
);

export function createSignal(): ComplexSignal {
  return { real: new Float32Array(SIGNAL_LENGTH), imaginary: new Float32Array(SIGNAL_LENGTH) };
}

/** One pass of Stockham's algorithm, which needs no bit reversal. */
function runPass(input: ComplexSignal, output: ComplexSignal, stride: number): void {
  const { real: inputRe, imaginary: inputIm } = input;
  const { real: outputRe, imaginary: outputIm } = output;
  const quarter = SIGNAL_LENGTH / 4;

  for (let start = 0; start < quarter; start += stride) {
    const cos1 = COSINES[start];
    const sin1 = SINES[start];
    const cos2 = cos1 * cos1 - sin1 * sin1;
    const sin2 = 2 * cos1 * sin1;
    const cos3 = cos1 * cos2 - sin1 * sin2;
    const sin3 = sin1 * cos2 + cos1 * sin2;

    for (let index0 = start, end = start + stride; index0 < end; index0++) {
      const index1 = index0 + quarter;
      const index2 = index1 + quarter;
      const index3 = index2 + quarter;
      const re0 = inputRe[index0];
      const im0 = inputIm[index0];
      const re1 = inputRe[index1];
      const im1 = inputIm[index1];
      const re2 = inputRe[index2];
      const im2 = inputIm[index2];
      const re3 = inputRe[index3];
      const im3 = inputIm[index3];

      let outputIndex = index0 + 3 * start;
      outputRe[outputIndex] = re0 + re2 + (re1 + re3);
      outputIm[outputIndex] = im0 + im2 + (im1 + im3);

      let re = re0 - re2 + (im1 - im3);
      let im = im0 - im2 - (re1 - re3);
      outputIndex += stride;
      outputRe[outputIndex] = re * cos1 + im * sin1;
      outputIm[outputIndex] = im * cos1 - re * sin1;

      re = re0 + re2 - (re1 + re3);
      im = im0 + im2 - (im1 + im3);
      outputIndex += stride;
      outputRe[outputIndex] = re * cos2 + im * sin2;
      outputIm[outputIndex] = im * cos2 - re * sin2;

      re = re0 - re2 - (im1 - im3);
      im = im0 - im2 + (re1 - re3);
      outputIndex += stride;
      outputRe[outputIndex] = re * cos3 + im * sin3;
      outputIm[outputIndex] = im * cos3 - re * sin3;
    }
  }
}

/**
 * Writes the discrete Fourier transform of `signal` to `spectrum`, and overwrites `signal`.
 * Radix 4 halves the array accesses of radix 2, and those dominate the cost in an interpreter.
 */
export function computeFft(signal: ComplexSignal, spectrum: ComplexSignal): void {
  runPass(signal, spectrum, 1);
  runPass(spectrum, signal, 4);
  runPass(signal, spectrum, 16);
  runPass(spectrum, signal, 64);
  runPass(signal, spectrum, 256);
}

/** Overwrites `spectrum`. The result is not divided by SIGNAL_LENGTH. */
export function computeInverseFft(spectrum: ComplexSignal, signal: ComplexSignal): void {
  computeFft(
    { real: spectrum.imaginary, imaginary: spectrum.real },
    { real: signal.imaginary, imaginary: signal.real },
  );
}
