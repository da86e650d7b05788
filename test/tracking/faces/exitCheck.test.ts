import { createExitCheck, sampleFaceColors } from '../../../src/tracking/faces/exitCheck';
import { generateFrame, type Rgb } from '../../fakes/generatedMediaEngine';

const FACE_COLOR: Rgb = [230, 180, 150];
const BACKGROUND: Rgb = [70, 160, 100];
const EDGE_BOX = { x: 0.8, y: 0.4, w: 0.2, h: 0.2 };
const CENTER_BOX = { ...EDGE_BOX, x: 0.4 };

/** Skin from `skinStartX`, in pixels of 100, to the right edge. */
function createFrame(skinStartX: number) {
  return generateFrame({
    width: 100,
    height: 100,
    getPixel: x => (x >= skinStartX ? FACE_COLOR : BACKGROUND),
  });
}

const FACE_COLORS = sampleFaceColors(createFrame(80), EDGE_BOX);

test('a box left on the background at an edge is an exit', () => {
  expect(createExitCheck(FACE_COLORS, EDGE_BOX)(createFrame(100), EDGE_BOX)).toBe(true);
});

test('a narrow strip of the face at an edge is no exit', () => {
  expect(createExitCheck(FACE_COLORS, EDGE_BOX)(createFrame(95), EDGE_BOX)).toBe(false);
});

test('a change of colour away from the edges is no exit', () => {
  expect(createExitCheck(FACE_COLORS, CENTER_BOX)(createFrame(100), CENTER_BOX)).toBe(false);
});
