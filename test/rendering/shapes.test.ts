import { generateFrame } from '../fakes/generatedMediaEngine';
import {
  createBoxMask,
  createMosaicReference,
  createPixelReader,
  createTexturedFrame,
  getMaxError,
  getPolylineDistance,
  isAnyPixel,
  isInside,
  isOutside,
} from './reference';
import { renderCopy } from './renderHelpers';

const frame = createTexturedFrame(320, 200);
const whiteFrame = generateFrame({ width: 320, height: 200, getPixel: () => [255, 255, 255] });
const BOX = [101, 53, 198, 142];

describe('box', () => {
  test.each(['mosaic', 'blur', 'solid'])('%s changes nothing outside the 2 px feather', style => {
    const masked = renderCopy(frame, [createBoxMask(frame, BOX, style)]);
    expect(getMaxError(masked, createPixelReader(frame), isOutside(BOX, 2))).toBe(0);
  });

  test('fades out over the 2 px outside it', () => {
    const readPixel = createPixelReader(
      renderCopy(whiteFrame, [createBoxMask(whiteFrame, BOX, 'solid')]),
    );
    const opacityInThirds = [98, 99, 100, 101].map(x =>
      Math.round(3 - (3 * readPixel(x, 100, 0)) / 255),
    );
    expect(opacityInThirds).toEqual([0, 1, 2, 3]);
  });

  test('covers the pixels that it only touches', () => {
    const masked = renderCopy(whiteFrame, [
      createBoxMask(whiteFrame, [101.9, 53.9, 197.1, 141.1], 'solid'),
    ]);
    expect(getMaxError(masked, () => 0, isInside(BOX))).toBe(0);
  });

  test.each([
    ['top left', [-40, -40, 30, 30]],
    ['bottom right', [319, 199, 400, 300]],
  ])('is clipped at the %s of the frame', (_, box) => {
    const masked = renderCopy(frame, [createBoxMask(frame, box, 'solid')]);
    expect(getMaxError(masked, () => 0, isInside(box))).toBe(0);
    expect(getMaxError(masked, createPixelReader(frame), isOutside(box, 2))).toBe(0);
  });

  test('changes nothing from outside the frame', () => {
    const masked = renderCopy(frame, [createBoxMask(frame, [400, 50, 500, 100], 'blur')]);
    expect(getMaxError(masked, createPixelReader(frame), isAnyPixel)).toBe(0);
  });
});

describe.each([
  ['dot', [[160, 100]]],
  [
    'dot recorded twice',
    [
      [160, 100],
      [160, 100],
    ],
  ],
  [
    'zigzag that crosses itself',
    [
      [40, 40],
      [280, 150],
      [270, 30],
      [60, 170],
      [65, 160],
    ],
  ],
  [
    'stroke that turns straight back',
    [
      [40, 100],
      [200, 100],
      [40, 100],
    ],
  ],
  [
    'stroke that leaves the frame',
    [
      [200, 100],
      [350, 220],
    ],
  ],
])('%s', (_, points) => {
  const radius = 15;
  const shape = {
    type: 'stroke',
    widthNorm: (2 * radius) / 200,
    points: points.map(([x, y]) => ({ x: x / 320, y: y / 200 })),
  };
  const getDistance = (x, y) => getPolylineDistance(points, x, y);

  test('is fully covered within the pen width', () => {
    const masked = renderCopy(frame, [{ style: 'mosaic', strength: 80, shape }]);
    const isInStroke = (x, y) => getDistance(x, y) <= radius;
    expect(getMaxError(masked, createMosaicReference(frame, 80), isInStroke)).toBeLessThanOrEqual(
      4,
    );
  });

  test('changes no pixel that lies wholly outside the feather', () => {
    const masked = renderCopy(frame, [{ style: 'solid', strength: 80, shape }]);
    const isBeyondFeather = (x, y) => getDistance(x, y) > radius + 2 + Math.SQRT1_2;
    expect(getMaxError(masked, createPixelReader(frame), isBeyondFeather)).toBe(0);
  });
});
