import fc from 'fast-check';
import {
  FITTED_VIEWPORT,
  getFrameRect,
  pinchViewport,
  toNormalizedPoint,
  toViewPoint,
} from '../../src/domain/viewport';

const CANVAS = { width: 400, height: 400 };
const createTouches = (firstX, secondX) => [
  { viewX: firstX, viewY: 150 },
  { viewX: secondX, viewY: 150 },
];

test('a landscape frame is fitted and centred', () => {
  expect(getFrameRect(CANVAS, { width: 2000, height: 1000 }, FITTED_VIEWPORT)).toEqual({
    viewX: 0,
    viewY: 100,
    width: 400,
    height: 200,
  });
});

test('a pinch keeps the picture between the fingers', () => {
  const viewport = pinchViewport(
    FITTED_VIEWPORT,
    CANVAS,
    CANVAS,
    createTouches(80, 120),
    createTouches(40, 160),
  );

  const anchor = toViewPoint({ x: 0.25, y: 0.375 }, getFrameRect(CANVAS, CANVAS, viewport));

  expect(anchor).toEqual({ viewX: expect.closeTo(100), viewY: expect.closeTo(150) });
});

test('a pinch cannot make the frame smaller than fitted', () => {
  const viewport = pinchViewport(
    FITTED_VIEWPORT,
    CANVAS,
    CANVAS,
    createTouches(0, 300),
    createTouches(100, 150),
  );

  expect(viewport.zoom).toBe(1);
});

test('a zoomed frame cannot be panned off the canvas', () => {
  expect(getFrameRect(CANVAS, CANVAS, { zoom: 2, center: { x: -3, y: 9 } })).toMatchObject({
    viewX: 0,
    viewY: -400,
  });
});

test('a point survives the round trip to the canvas at any orientation and zoom', () => {
  const unit = fc.double({ min: 0, max: 1, noNaN: true });
  const point = fc.record({ x: unit, y: unit });
  const side = fc.integer({ min: 16, max: 8192 });
  const sourceSize = fc.record({ width: side, height: side });
  const viewport = fc.record({ zoom: fc.double({ min: 1, max: 10, noNaN: true }), center: point });

  fc.assert(
    fc.property(point, sourceSize, viewport, (original, size, view) => {
      const frameRect = getFrameRect(CANVAS, size, view);

      expect(toNormalizedPoint(toViewPoint(original, frameRect), frameRect)).toEqual({
        x: expect.closeTo(original.x, 9),
        y: expect.closeTo(original.y, 9),
      });
    }),
    { seed: 1 },
  );
});
