import { drawBuildings, drawSky, drawStreetSign, drawTree } from './scenery';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawShape,
  type PixelBox,
  type Scene,
} from './svg';

const SIZE = { width: 1440, height: 1200 };

interface Person {
  /** The centre of the head. */
  x: number;
  y: number;
  scale: number;
  skin: string;
  hair: string;
  shirt: string;
  hasLongHair: boolean;
}

/** From left to right. The two children are smaller, and stand in front. */
const PEOPLE: Person[] = [
  {
    x: 250,
    y: 560,
    scale: 1.15,
    skin: '#e9b48c',
    hair: '#3a271c',
    shirt: '#2f8487',
    hasLongHair: false,
  },
  {
    x: 560,
    y: 770,
    scale: 0.98,
    skin: '#f6cba8',
    hair: '#b0582b',
    shirt: '#f3c14b',
    hasLongHair: true,
  },
  {
    x: 880,
    y: 800,
    scale: 0.95,
    skin: '#b57a50',
    hair: '#1d1614',
    shirt: '#6d7fd6',
    hasLongHair: false,
  },
  {
    x: 1190,
    y: 590,
    scale: 1.12,
    skin: '#c98f65',
    hair: '#241a18',
    shirt: '#dc5650',
    hasLongHair: true,
  },
];

export const GROUP_FACE_BOXES: PixelBox[] = PEOPLE.map(({ x, y, scale }) => ({
  x: x - 60 * scale,
  y: y - 40 * scale,
  w: 120 * scale,
  h: 125 * scale,
}));

/** One eye, brow and cheek. `side` is -1 for the left and 1 for the right. */
function drawFaceSide(side: number, hair: string): string {
  return drawGroup(31 * side, -6, 1, [
    drawEllipse(0, -3, 21, 14, '#5a2a1018'),
    drawShape('M-15 1Q0-14 15 1 0 11-15 1Z', 'white'),
    drawEllipse(0, -0.5, 7, 7, '#3a2418'),
    drawEllipse(2.5, -3, 2, 2, 'white'),
    drawLine('M-15 1Q0-14 15 1', '#2b1a12', 3),
    drawLine('M-16-21Q0-29 16-21', hair, 5.5),
    drawEllipse(14 * side, 36, 15, 10, '#f0605a2e'),
  ]);
}

function drawPerson({ x, y, scale, skin, hair, shirt, hasLongHair }: Person): string {
  const fringe = hasLongHair
    ? 'M-84 6C-100-140 100-140 84 6 70-24 44-44 22-72-6-44-62-42-84 6Z'
    : 'M-78-6C-108-142 108-142 78-6L68-46Q30-52 8-68-26-48-68-46Z';
  return drawGroup(x, y, scale, [
    hasLongHair ? drawRect({ x: -100, y: -112, w: 200, h: 290 }, hair, 96) : '',
    drawShape('M-180 700-165 250Q-155 150-40 132H40Q155 150 165 250L180 700Z', shirt),
    drawLine('M-112 290-116 700M112 290 116 700', '#00000020', 6),
    drawEllipse(0, 134, 50, 44, '#00000024'),
    drawRect({ x: -34, y: 50, w: 68, h: 114 }, skin, 34),
    drawShape('M-34 70H34V100Q0 128-34 100Z', '#5a2a1030'),
    drawEllipse(-77, 6, 13, 21, skin),
    drawEllipse(77, 6, 13, 21, skin),
    drawShape('M-76-20C-76-124 76-124 76-20 76 56 42 98 0 98S-76 56-76-20Z', skin),
    drawFaceSide(-1, hair),
    drawFaceSide(1, hair),
    drawShape('M-5 0-14 26Q0 36 14 26L5 0Z', '#5a2a1018'),
    drawLine('M-12 27Q0 36 12 27', '#5a2a1077', 3.5),
    drawShape('M-30 49Q0 55 30 49 22 76 0 76T-30 49Z', '#9c3a3c'),
    drawShape('M-25 52Q0 57 25 52 20 64 0 64T-25 52Z', 'white'),
    drawShape(fringe, hair),
  ]);
}

export const GROUP_SCENE: Scene = {
  ...SIZE,
  durationSeconds: 0,
  drawFrame: () =>
    [
      drawSky(SIZE, 0),
      drawGroup(0, 880, 1.15, [drawBuildings(7)]),
      drawStreetSign(517, 380, 1.2),
      drawRect({ x: 0, y: 880, w: SIZE.width, h: 320 }, '#8fc08a'),
      drawTree(20, 920, 1.3),
      drawTree(1430, 920, 1.4),
      ...PEOPLE.toSorted((a, b) => a.y - b.y).map(drawPerson),
    ].join(''),
};
