import { getMaskSteps, maskFrame } from '../../src/rendering/maskFrame';
import { getTestSkia } from '../support/skia';
import {
  copyFrame,
  createBlurReference,
  createBoxMask,
  createMosaicReference,
  createPixelReader,
  createTexturedFrame,
  getMaxError,
  isInside,
} from './reference';
import { renderCopy, replaceSurfaceFactory } from './renderHelpers';

const frame = createTexturedFrame(480, 320);
const FIRST_BOX = [100, 90, 260, 200];
const SECOND_BOX = [200, 130, 380, 230];
const OVERLAP = [200, 130, 260, 200];

describe.each([
  ['first', masks => masks],
  ['last', masks => [...masks].reverse()],
])('where masks overlap and the stronger one is listed %s', (_, orderMasks) => {
  test('the stronger one is on top', () => {
    const masks = [
      createBoxMask(frame, FIRST_BOX, 'mosaic', 90),
      createBoxMask(frame, SECOND_BOX, 'blur', 5),
    ];
    const masked = renderCopy(frame, orderMasks(masks));
    expect(
      getMaxError(masked, createMosaicReference(frame, 90), isInside(OVERLAP)),
    ).toBeLessThanOrEqual(4);
  });

  test('solid is on top whatever its strength', () => {
    const masks = [
      createBoxMask(frame, FIRST_BOX, 'solid', 1),
      createBoxMask(frame, SECOND_BOX, 'mosaic', 100),
    ];
    expect(getMaxError(renderCopy(frame, orderMasks(masks)), () => 0, isInside(OVERLAP))).toBe(0);
  });
});

test('a blur reads the original pixels under a separate solid mask nearby', () => {
  const blurBox = [200, 100, 300, 200];
  const masks = [
    createBoxMask(frame, [100, 100, 195, 200], 'solid'),
    createBoxMask(frame, blurBox, 'blur', 100),
    createBoxMask(frame, [305, 100, 400, 200], 'solid'),
  ];
  const maxError = getMaxError(
    renderCopy(frame, masks),
    createBlurReference(frame, 100),
    isInside(blurBox),
    20,
  );
  expect(maxError).toBeLessThanOrEqual(6);
});

test('a mask reads the original pixels under a weaker one', () => {
  const strongMask = createBoxMask(frame, FIRST_BOX, 'blur', 70);
  const masked = renderCopy(frame, [strongMask, createBoxMask(frame, SECOND_BOX, 'mosaic', 65)]);
  const expected = createPixelReader(renderCopy(frame, [strongMask]));
  expect(getMaxError(masked, expected, isInside(FIRST_BOX))).toBeLessThanOrEqual(1);
});

describe('a mask larger than one step', () => {
  const wideFrame = createTexturedFrame(2300, 300);
  const box = [60, 130, 2240, 170];

  test('is split into several steps', () => {
    const steps = getMaskSteps(getTestSkia(), wideFrame, wideFrame, [
      createBoxMask(wideFrame, box, 'blur'),
    ]);
    expect(steps).toHaveLength(3);
  });

  test('has no seam in a mosaic', () => {
    const masked = renderCopy(wideFrame, [createBoxMask(wideFrame, box, 'mosaic', 90)]);
    expect(
      getMaxError(masked, createMosaicReference(wideFrame, 90), isInside(box)),
    ).toBeLessThanOrEqual(4);
  });

  test('has no seam in a blur', () => {
    const masked = renderCopy(wideFrame, [createBoxMask(wideFrame, box, 'blur')]);
    const seam = [1070, 148, 1096, 152];
    expect(
      getMaxError(masked, createBlurReference(wideFrame, 60), isInside(seam)),
    ).toBeLessThanOrEqual(6);
  });
});

describe('failure', () => {
  const renderFailed = expect.objectContaining({ code: 'renderFailed' });
  const masks = [
    createBoxMask(frame, FIRST_BOX, 'mosaic'),
    createBoxMask(frame, SECOND_BOX, 'blur'),
  ];

  /** Returns null for the surface at `failingIndex`, and records all others. */
  function createRecordingSkia(failingIndex: number) {
    const surfaces = [];
    const skia = replaceSurfaceFactory((width, height) => {
      if (surfaces.length === failingIndex) {
        return null;
      }
      const surface = getTestSkia().Skia.Surface.Make(width, height);
      surfaces.push(jest.spyOn(surface, 'dispose'));
      return surface;
    });
    return { skia, getDisposeCounts: () => surfaces.map(dispose => dispose.mock.calls.length) };
  }

  test.each([0, 1, 3, 6, 7])(
    'throws if surface %i cannot be made, and disposes the others',
    index => {
      const { skia, getDisposeCounts } = createRecordingSkia(index);
      expect(() => maskFrame(skia, copyFrame(frame), frame, masks)).toThrow(renderFailed);
      expect(getDisposeCounts()).toEqual(Array(index).fill(1));
    },
  );

  test.each([
    ['a box with NaN', { type: 'box', box: { x: NaN, y: 0, w: 0.5, h: 0.5 } }],
    ['a box with a negative width', { type: 'box', box: { x: 0.8, y: 0, w: -0.5, h: 0.5 } }],
    ['a stroke without points', { type: 'stroke', widthNorm: 0.1, points: [] }],
    [
      'a stroke with one NaN point',
      {
        type: 'stroke',
        widthNorm: 0.1,
        points: [
          { x: 0.2, y: 0.2 },
          { x: NaN, y: 0.5 },
        ],
      },
    ],
  ])('throws for %s instead of drawing nothing', (_, shape) => {
    expect(() => renderCopy(frame, [{ style: 'solid', strength: 60, shape }])).toThrow(
      renderFailed,
    );
  });
});
