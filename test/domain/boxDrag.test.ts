import { dragBox, isTrackableBox } from '../../src/domain/boxDrag';

const BOX = { x: 0.25, y: 0.25, w: 0.25, h: 0.25 };
const ORIGIN = { x: 0, y: 0 };

test('dragging a corner past the opposite one flips the box', () => {
  const box = dragBox(BOX, { type: 'corner', cornerIndex: 0 }, ORIGIN, { x: 0.5, y: 0.5 });

  expect(box).toEqual({ x: 0.5, y: 0.5, w: 0.25, h: 0.25 });
});

test('a moved box keeps its centre in the frame', () => {
  expect(dragBox(BOX, { type: 'body' }, ORIGIN, { x: 5, y: 0 }).x).toBe(0.875);
});

test.each([
  [0.02, 0.02, true],
  [0.019, 0.5, false],
  [0.5, 0.019, false],
])('a box of %f by %f is trackable: %s', (w, h, expected) => {
  expect(isTrackableBox({ x: 0, y: 0, w, h })).toBe(expected);
});
