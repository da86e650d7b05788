import { drawBuildings, drawSky, drawTree } from './scenery';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawRect,
  drawRepeated,
  drawShape,
  drawText,
  type PixelBox,
  type Scene,
} from './svg';

const SIZE = { width: 1080, height: 810 };
const DURATION_SECONDS = 6;
const HORIZON_Y = 400;
const CENTER_X = SIZE.width / 2;
/** In the car's coordinates, whose origin is on the road between its wheels. */
const PLATE_BOX = { x: -88, y: -112, w: 176, h: 52 };

/** The car comes closer at a constant speed, so its scale is the inverse of its distance. */
function getCarPose(seconds: number): { x: number; y: number; scale: number } {
  const scale = 1 / (3.2 - (2.4 * seconds) / DURATION_SECONDS);
  return {
    x: CENTER_X + scale * (-90 + 130 * Math.sin(seconds * 0.8 - 1.6)),
    y: HORIZON_Y + scale * (290 + 1.5 * Math.sin(seconds * 9)),
    scale,
  };
}

export function getPlateBox(seconds: number): PixelBox {
  const { x, y, scale } = getCarPose(seconds);
  return {
    x: x + PLATE_BOX.x * scale,
    y: y + PLATE_BOX.y * scale,
    w: PLATE_BOX.w * scale,
    h: PLATE_BOX.h * scale,
  };
}

function drawCar(seconds: number): string {
  const { x, y, scale } = getCarPose(seconds);
  const sides = [-1, 1];
  return drawGroup(x, y, scale, [
    drawEllipse(0, -2, 262, 20, '#00000040'),
    ...sides.map(side => drawRect({ x: side * 172 - 36, y: -80, w: 72, h: 80 }, '#1c1d24', 16)),
    ...sides.map(side => drawRect({ x: side * 222 - 26, y: -262, w: 52, h: 32 }, '#2756a8', 14)),
    drawShape('M-200-225-160-345Q-150-372-115-372H115Q150-372 160-345L200-225Z', '#2f66c4'),
    drawShape('M-172-240-142-334Q-136-350-114-350H114Q136-350 142-334L172-240Z', '#cfe5f6'),
    drawShape('M-40-350H20L-50-240H-110Z', '#ffffff66'),
    drawRect({ x: -232, y: -236, w: 464, h: 196 }, '#3570d4', 52),
    drawRect({ x: -232, y: -116, w: 464, h: 76 }, '#2756a8', 30),
    ...sides.map(side => drawRect({ x: side * 162 - 46, y: -190, w: 92, h: 46 }, '#fff4cf', 22)),
    drawRect({ x: -96, y: -186, w: 192, h: 48 }, '#1d2b4a', 18),
    drawLine('M-78-170H78M-78-154H78', '#5f76a6', 4),
    drawRect(PLATE_BOX, 'white', 7),
    drawText(
      'AB 1234',
      0,
      -73,
      'font-size: 37px; font-weight: 700; fill: #16171d; text-anchor: middle; text-rendering: geometricPrecision',
    ),
  ]);
}

function drawLaneMark(index: number): string {
  const nearScale = 1 / (0.6 + index * 0.7);
  const farScale = 1 / (0.9 + index * 0.7);
  const getPoint = (x: number, scale: number) =>
    `${CENTER_X + x * scale} ${HORIZON_Y + 290 * scale}`;
  return drawShape(
    `M${getPoint(290, nearScale)} ${getPoint(310, nearScale)}
      ${getPoint(310, farScale)} ${getPoint(290, farScale)}Z`,
    '#f4efe2',
  );
}

export const CAR_SCENE: Scene = {
  ...SIZE,
  durationSeconds: DURATION_SECONDS,
  drawFrame: seconds =>
    [
      drawSky(SIZE, seconds),
      drawGroup(0, HORIZON_Y, 0.42, [drawBuildings(15)]),
      drawRect({ x: 0, y: HORIZON_Y, w: SIZE.width, h: SIZE.height }, '#8fc08a'),
      drawShape(`M${CENTER_X - 40} ${HORIZON_Y}h80L1800 ${SIZE.height}H-480Z`, '#d9d2c7'),
      drawShape(`M${CENTER_X - 30} ${HORIZON_Y}h60L1600 ${SIZE.height}H-300Z`, '#6f7280'),
      drawRepeated(12, drawLaneMark),
      ...[0.16, 0.3, 0.52].flatMap(scale =>
        [-900, 1020].map(x => drawTree(CENTER_X + x * scale, HORIZON_Y + 230 * scale, 2.2 * scale)),
      ),
      drawCar(seconds),
    ].join(''),
};
