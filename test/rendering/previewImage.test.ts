import { renderMaskedImage, renderMaskPatch } from '../../src/rendering/previewImage';
import { generateFrame } from '../fakes/generatedMediaEngine';
import { getTestSkia } from '../support/skia';
import {
  copyFrame,
  createBoxMask,
  createPixelReader,
  createTexturedFrame,
  getMaxError,
  isAnyPixel,
  isInside,
} from './reference';
import { convertToFrame, renderCopy } from './renderHelpers';

const skia = getTestSkia();

test('a patch under a stronger mask shows what the whole masked frame shows there', () => {
  const frame = createTexturedFrame(320, 192);
  const strongMask = createBoxMask(frame, [20, 20, 150, 120], 'solid');
  const addedMask = createBoxMask(frame, [100, 60, 300, 170], 'mosaic');
  const readExpected = createPixelReader(renderCopy(frame, [strongMask, addedMask]));

  const { image, rect } = renderMaskPatch(skia, frame, frame, [strongMask], addedMask);

  const readShifted = (x, y, ...rest) => readExpected(x + rect.left, y + rect.top, ...rest);
  expect(getMaxError(convertToFrame(image), readShifted, isAnyPixel)).toBeLessThanOrEqual(1);
});

describe('renderMaskedImage', () => {
  const frame = createTexturedFrame(320, 192);
  const masks = [
    createBoxMask(frame, [20, 20, 150, 120], 'mosaic'),
    createBoxMask(frame, [140, 60, 300, 170], 'blur'),
  ];

  test('shows the frame itself without masks', () => {
    const preview = convertToFrame(renderMaskedImage(skia, frame, frame, []));
    expect(getMaxError(preview, createPixelReader(frame), isAnyPixel)).toBe(0);
  });

  test('shows what an export of the same frame holds', () => {
    const preview = convertToFrame(renderMaskedImage(skia, frame, frame, masks));
    expect(
      getMaxError(preview, createPixelReader(renderCopy(frame, masks)), isAnyPixel),
    ).toBeLessThanOrEqual(1);
  });

  test('leaves the frame unchanged', () => {
    const input = copyFrame(frame);
    renderMaskedImage(skia, input, frame, masks).dispose();
    expect(getMaxError(input, createPixelReader(frame), isAnyPixel)).toBe(0);
  });

  test.each([
    ['mosaic', 60],
    ['mosaic', 1],
    ['blur', 60],
  ])('scales %s at strength %i from source pixels to a reduced frame', (style, strength) => {
    const media = {
      width: 800,
      height: 600,
      getPixel: (x, y) => Array(3).fill(128 + 120 * Math.sin(x / 25) * Math.cos(y / 30)),
    };
    const source = generateFrame(media);
    const mask = createBoxMask(source, [200, 150, 600, 450], style, strength);
    const readExport = createPixelReader(renderCopy(source, [mask]));

    const reduced = generateFrame(media, { width: 400, height: 300 });
    const preview = convertToFrame(renderMaskedImage(skia, reduced, source, [mask]));

    const readReducedExport = (x, y, channel) => readExport(2 * x, 2 * y, channel);
    expect(
      getMaxError(preview, readReducedExport, isInside([100, 75, 300, 225])),
    ).toBeLessThanOrEqual(7);
  });
});
