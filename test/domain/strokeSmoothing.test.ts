import { smoothStroke } from '../../src/domain/strokeSmoothing';

const CORNER = [
  { x: 0.2, y: 0.2 },
  { x: 0.8, y: 0.2 },
  { x: 0.8, y: 0.8 },
];

test('a smoothed stroke passes through every touch sample', () => {
  expect(smoothStroke(CORNER)).toEqual(expect.arrayContaining(CORNER));
});

test('the point inserted before a corner curves outward', () => {
  expect(smoothStroke(CORNER)[1].y).toBeLessThan(0.2);
});

test('one sample stays one point', () => {
  expect(smoothStroke([CORNER[0]])).toEqual([CORNER[0]]);
});
