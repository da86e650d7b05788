import { findBoxHandleAt, findRegionAt } from '../../src/domain/hitTest';

const FRAME_RECT = { viewX: 0, viewY: 0, width: 400, height: 400 };
const createBoxRegion = (x, side) => ({
  shape: { type: 'box', box: { x, y: x, w: side, h: side } },
});
const createPoint = (viewX, viewY = viewX) => ({ viewX, viewY });
const diagonalStroke = {
  shape: {
    type: 'stroke',
    widthNorm: 0.05,
    points: [
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ],
  },
};

test('a small box inside a large one is the one that a tap selects', () => {
  const smallRegion = createBoxRegion(0.4, 0.1);
  const regions = [createBoxRegion(0.1, 0.8), smallRegion];

  expect(findRegionAt(regions, createPoint(180), FRAME_RECT)).toBe(smallRegion);
});

test('a tap just beside a tiny box selects it', () => {
  const region = createBoxRegion(0.5, 0.01);

  expect(findRegionAt([region], createPoint(190), FRAME_RECT)).toBe(region);
});

test('a tap between two points of a stroke selects it', () => {
  expect(findRegionAt([diagonalStroke], createPoint(200), FRAME_RECT)).toBe(diagonalStroke);
});

test('a tap inside the bounds of a stroke but far from its path selects nothing', () => {
  expect(findRegionAt([diagonalStroke], createPoint(350, 50), FRAME_RECT)).toBeUndefined();
});

test('a touch near a corner drags that corner', () => {
  const box = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

  expect(findBoxHandleAt(box, createPoint(310), FRAME_RECT)).toEqual({
    type: 'corner',
    cornerIndex: 2,
  });
});

test('a touch in the middle of a tiny box moves it', () => {
  const box = { x: 0.49, y: 0.49, w: 0.02, h: 0.02 };

  expect(findBoxHandleAt(box, createPoint(200), FRAME_RECT)).toEqual({ type: 'body' });
});
