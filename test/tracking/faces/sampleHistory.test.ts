import { createSampleHistory } from '../../../src/tracking/faces/sampleHistory';
import { generateFrame } from '../../fakes/generatedMediaEngine';

test.each([
  { width: 1280, height: 720 },
  { width: 320, height: 240 },
])('the history of a $width x $height clip allocates under 32 MB in all', size => {
  const history = createSampleHistory();
  const frame = { ...size, pixels: new ArrayBuffer(size.width * size.height * 4), timestampMs: 0 };

  const buffers = new Set(
    Array.from({ length: 150 }, () => history.addSample(frame, []).frame.pixels),
  );

  expect([...buffers].reduce((sum, buffer) => sum + buffer.byteLength, 0)).toBeLessThan(32e6);
});

test('a sample keeps its picture when the decoder reuses the buffer', () => {
  const frame = generateFrame({ width: 4, height: 4, getPixel: () => [10, 20, 30] });

  const sample = createSampleHistory().addSample(frame, []);
  new Uint8Array(frame.pixels).fill(0);

  expect([...new Uint8Array(sample.frame.pixels, 0, 3)]).toEqual([10, 20, 30]);
});

test('a downscaled sample shows the whole frame', () => {
  const frame = generateFrame({ width: 1000, height: 600, getPixel: (x, y) => [x / 4, y / 4, 0] });

  const { pixels } = createSampleHistory().addSample(frame, []).frame;

  expect([...new Uint8Array(pixels).slice(-4, -2)]).toEqual([249, 149]);
});
