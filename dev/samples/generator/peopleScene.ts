import { drawBuildings, drawSky, drawStreetSign, drawTree } from './scenery';
import { drawGroup, drawLine, drawRect, drawShape, type PixelBox, type Scene } from './svg';

const SIZE = { width: 864, height: 1080 };

interface Portrait {
  fileName: string;
  /** `outline` and `faceBox` are in the coordinates of the picture at this size. */
  width: number;
  height: number;
  outline: string;
  faceBox: PixelBox;
  scale: number;
  startX: number;
  startY: number;
  exitSeconds: number;
  /** Pixels per second, negative to the left. */
  exitSpeed: number;
}

const PORTRAITS: Portrait[] = [
  {
    fileName: 'eileen-collins.jpg',
    width: 1024,
    height: 1024,
    outline: `M70 1024 40 800 55 675 100 545 150 478 226 415 229 378 246 362Q275 298 368 298
      L364 266 340 238Q298 200 311 130 330 88 378 72 410 34 470 32 570 46 601 150 606 215 555 262
      L536 274 512 348Q590 385 610 470 685 505 704 590L728 698Q960 645 996 910L1020 940V1024Z`,
    faceBox: { x: 365, y: 165, w: 175, h: 185 },
    scale: 0.66,
    startX: -30,
    startY: 425,
    exitSeconds: 3.5,
    exitSpeed: -300,
  },
  {
    fileName: 'grace-hopper.jpg',
    width: 1008,
    height: 1181,
    outline: `M5 1800 26 1181 58 860Q75 775 112 750L200 716Q350 690 395 618L390 585Q318 565 316 490
      L316 445 302 400 302 230Q312 180 344 166 365 100 432 80 450 46 505 46 565 46 594 82
      680 105 695 170L720 174 732 280 726 355Q744 375 738 405L712 515Q708 585 652 612
      720 690 850 724L965 770 1006 880V1800Z`,
    faceBox: { x: 360, y: 300, w: 325, h: 345 },
    scale: 0.39,
    startX: 445,
    startY: 450,
    exitSeconds: 6,
    exitSpeed: 260,
  },
];

/** A person sways and steps in place, then walks out of the frame. */
function getPosition(portrait: Portrait, seconds: number): { x: number; y: number } {
  const walkSeconds = Math.max(0, seconds - portrait.exitSeconds);
  const easedSeconds = Math.hypot(walkSeconds, 0.4) - 0.4;
  const phase = portrait.exitSeconds;
  return {
    x: portrait.startX + 22 * Math.sin(seconds * 1.3 + phase) + portrait.exitSpeed * easedSeconds,
    y: portrait.startY + 7 * Math.sin(seconds * 6 + phase),
  };
}

/** From left to right. A box lies outside the frame once its person has left. */
export function getPeopleFaceBoxes(seconds: number): PixelBox[] {
  return PORTRAITS.map(portrait => {
    const { faceBox, scale } = portrait;
    const { x, y } = getPosition(portrait, seconds);
    return {
      x: x + faceBox.x * scale,
      y: y + faceBox.y * scale,
      w: faceBox.w * scale,
      h: faceBox.h * scale,
    };
  });
}

function drawPortrait(portrait: Portrait, seconds: number): string {
  const { fileName, width, height, outline, scale } = portrait;
  const { x, y } = getPosition(portrait, seconds);
  return drawGroup(x, y, scale, [
    `<clipPath id="${fileName}">${drawShape(outline, 'black')}</clipPath>`,
    drawLine(outline, 'white', 14 / scale),
    // Continues a dark jacket below the edge of its picture.
    drawShape(outline, '#0e0d15'),
    `<image href="portraits/${fileName}" width="${width}" height="${height}"
      clip-path="url(#${fileName})"/>`,
  ]);
}

export const PEOPLE_SCENE: Scene = {
  ...SIZE,
  durationSeconds: 9,
  drawFrame: seconds =>
    [
      drawSky(SIZE, seconds),
      drawGroup(-54, 790, 1.08, [drawBuildings(5)]),
      drawStreetSign(432, 330, 1.1),
      drawRect({ x: 0, y: 790, w: SIZE.width, h: 90 }, '#d9d2c7'),
      drawRect({ x: 0, y: 880, w: SIZE.width, h: 200 }, '#6f7280'),
      drawTree(50, 830, 1),
      drawTree(830, 830, 1.1),
      ...PORTRAITS.map(portrait => drawPortrait(portrait, seconds)),
    ].join(''),
};
