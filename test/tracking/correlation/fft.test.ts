import {
  computeFft,
  computeInverseFft,
  createSignal,
  SIGNAL_LENGTH,
} from '../../../src/tracking/correlation/fft';

function createTestSignal() {
  const signal = createSignal();
  signal.real.forEach((_, index) => {
    signal.real[index] = Math.sin(index * index);
    signal.imaginary[index] = Math.cos(index * 3.7);
  });
  return signal;
}

test.each([0, 1, 37, 512, 1023])('frequency %i equals the defining sum', frequency => {
  const { real, imaginary } = createTestSignal();
  let expectedRe = 0;
  let expectedIm = 0;
  real.forEach((re, index) => {
    const angle = (-2 * Math.PI * frequency * index) / SIGNAL_LENGTH;
    expectedRe += re * Math.cos(angle) - imaginary[index] * Math.sin(angle);
    expectedIm += re * Math.sin(angle) + imaginary[index] * Math.cos(angle);
  });

  const spectrum = createSignal();
  computeFft(createTestSignal(), spectrum);

  expect(spectrum.real[frequency]).toBeCloseTo(expectedRe, 3);
  expect(spectrum.imaginary[frequency]).toBeCloseTo(expectedIm, 3);
});

test('the inverse restores the signal, multiplied by its length', () => {
  const spectrum = createSignal();
  const restored = createSignal();
  computeFft(createTestSignal(), spectrum);
  computeInverseFft(spectrum, restored);

  const errors = createTestSignal().real.map((expected, index) =>
    Math.abs(restored.real[index] / SIGNAL_LENGTH - expected),
  );
  expect(Math.max(...errors)).toBeLessThan(1e-4);
});
