import { maskFrame } from '../../src/rendering/maskFrame';
import { generateFrame } from '../fakes/generatedMediaEngine';
import { getTestSkia } from '../support/skia';
import {
  createBlurReference,
  createBoxMask,
  createMosaicReference,
  createPixelReader,
  createTexturedFrame,
  getMaxError,
  isAnyPixel,
  isInside,
  isOutside,
} from './reference';
import { renderCopy } from './renderHelpers';

const frame = createTexturedFrame(650, 370);
const BOX = [203, 111, 398, 262];
const WHOLE_FRAME = [0, 0, frame.width, frame.height];

describe('mosaic', () => {
  test.each([1, 14, 20, 35, 60, 81, 100])(
    'fills each cell with its mean at strength %i',
    strength => {
      const masked = renderCopy(frame, [createBoxMask(frame, BOX, 'mosaic', strength)]);
      expect(
        getMaxError(masked, createMosaicReference(frame, strength), isInside(BOX)),
      ).toBeLessThanOrEqual(4);
    },
  );

  test('fills cells of over 100 px with their means', () => {
    const photo = createTexturedFrame(1500, 1300);
    const box = [500, 400, 900, 800];
    const masked = renderCopy(photo, [createBoxMask(photo, box, 'mosaic', 100)]);
    expect(
      getMaxError(masked, createMosaicReference(photo, 100), isInside(box), 7),
    ).toBeLessThanOrEqual(4);
  });

  test('leaves no gap between large cells of a fractional size', () => {
    const sourceSize = { width: 1003, height: 701 };
    const getPixel = (x, y) => Array(3).fill(((x + y) % 2) * 255);
    const reduced = generateFrame({ width: 704, height: 492, getPixel });
    maskFrame(getTestSkia(), reduced, sourceSize, [
      createBoxMask(reduced, [0, 0, 704, 492], 'mosaic', 93),
    ]);
    expect(getMaxError(reduced, () => 127.5, isAnyPixel)).toBeLessThanOrEqual(4);
  });

  test('changes nothing outside the feather with large cells', () => {
    const photo = createTexturedFrame(640, 480);
    const masked = renderCopy(photo, [createBoxMask(photo, BOX, 'mosaic', 100)]);
    expect(getMaxError(masked, createPixelReader(photo), isOutside(BOX, 2))).toBe(0);
  });

  test('averages only the pixels within the frame in a cell that the edge cuts', () => {
    const masked = renderCopy(frame, [createBoxMask(frame, [-50, -50, 700, 420], 'mosaic', 65)]);
    expect(
      getMaxError(masked, createMosaicReference(frame, 65), isInside(WHOLE_FRAME)),
    ).toBeLessThanOrEqual(4);
  });

  test('leaves one colour in each cell', () => {
    const cellSize = 22;
    const masked = renderCopy(frame, [createBoxMask(frame, WHOLE_FRAME, 'mosaic', 60)]);
    const readPixel = createPixelReader(masked);
    const readCellCorner = (x, y, channel) =>
      readPixel(x - (x % cellSize), y - (y % cellSize), channel);
    expect(getMaxError(masked, readCellCorner, isInside(WHOLE_FRAME))).toBe(0);
  });

  test('keeps its cells still when the box moves', () => {
    const first = renderCopy(frame, [createBoxMask(frame, BOX, 'mosaic')]);
    const moved = renderCopy(frame, [createBoxMask(frame, [210, 116, 405, 267], 'mosaic')]);
    expect(
      getMaxError(moved, createPixelReader(first), isInside([210, 116, 398, 262])),
    ).toBeLessThanOrEqual(1);
  });
});

describe('blur', () => {
  /** The standard deviation of the slope of a blurred step edge is the blur's sigma. */
  function measureSigma(strength: number): number {
    const edge = generateFrame({
      width: 800,
      height: 720,
      getPixel: x => (x < 400 ? [0, 0, 0] : [255, 255, 255]),
    });
    const readPixel = createPixelReader(
      renderCopy(edge, [createBoxMask(edge, [200, 350, 600, 370], 'blur', strength)]),
    );
    let variance = 0;
    for (let x = 201; x < 600; x += 1) {
      variance += ((readPixel(x, 360, 0) - readPixel(x - 1, 360, 0)) / 255) * (x - 400) ** 2;
    }
    return Math.sqrt(variance);
  }

  test.each([3, 6, 10, 30, 60, 100])('has the sigma of the formula at strength %i', strength => {
    expect(Math.abs(measureSigma(strength) / ((720 * strength) / 2000) - 1)).toBeLessThan(0.08);
  });

  test.each([20, 60, 100])(
    'matches a Gaussian up to the edge of the box at strength %i',
    strength => {
      const masked = renderCopy(frame, [createBoxMask(frame, BOX, 'blur', strength)]);
      expect(
        getMaxError(masked, createBlurReference(frame, strength), isInside(BOX), 17),
      ).toBeLessThanOrEqual(6);
    },
  );

  test('does not darken towards the edges of the frame', () => {
    const flat = generateFrame({ width: 300, height: 200, getPixel: () => [200, 200, 200] });
    const masked = renderCopy(flat, [createBoxMask(flat, [0, 0, 300, 200], 'blur', 100)]);
    expect(getMaxError(masked, () => 200, isAnyPixel)).toBeLessThanOrEqual(1);
  });
});

test.each(['mosaic', 'blur'])('%s leaves no fine detail, even at the edges of the frame', style => {
  const [first, second] = [0, 1].map(phase => {
    const getPixel = (x, y) => Array(3).fill(((x + y + phase) % 2) * 255);
    const checkerboard = generateFrame({ width: 650, height: 370, getPixel });
    return renderCopy(checkerboard, [createBoxMask(checkerboard, WHOLE_FRAME, style)]);
  });
  expect(getMaxError(first, createPixelReader(second), isInside(WHOLE_FRAME))).toBeLessThanOrEqual(
    2,
  );
});

test('solid holds nothing of the original', () => {
  const masked = renderCopy(frame, [createBoxMask(frame, BOX, 'solid', 1)]);
  expect(getMaxError(masked, () => 0, isInside(BOX))).toBe(0);
});

test.each(['mosaic', 'blur', 'solid'])('%s leaves every pixel opaque', style => {
  const { pixels } = renderCopy(frame, [createBoxMask(frame, [-20, -20, 300, 500], style)]);
  expect(new Set(new Uint8Array(pixels).filter((_, offset) => offset % 4 === 3))).toEqual(
    new Set([255]),
  );
});
