import type { Size } from '../../../src/types/geometry';
import { drawEllipse, drawGroup, drawRect, drawRepeated, drawText } from './svg';

const BUILDING_WIDTH = 180;
const BUILDINGS = [
  { color: '#d98560', height: 470 },
  { color: '#edcb9c', height: 390 },
  { color: '#8398b8', height: 540 },
  { color: '#e0aba5', height: 420 },
  { color: '#9db58c', height: 490 },
];

function drawCloud(x: number, y: number, scale: number): string {
  return drawGroup(x, y, scale, [
    drawRect({ x: -90, y: 0, w: 190, h: 44 }, '#f6fafd', 22),
    drawEllipse(-22, 2, 42, 38, '#f6fafd'),
    drawEllipse(34, 8, 32, 28, '#f6fafd'),
  ]);
}

export function drawSky({ width, height }: Size, seconds: number): string {
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#6fb3ea"/><stop offset="0.7" stop-color="#fbe9d7"/>
    </linearGradient>
    ${drawRect({ x: 0, y: 0, w: width, h: height }, 'url(#sky)')}
    ${drawCloud(width * 0.16 + seconds * 4, height * 0.1, 0.9)}
    ${drawCloud(width * 0.8 + seconds * 3, height * 0.07, 0.65)}`;
}

/** A row of `count` buildings that stand on y = 0. */
export function drawBuildings(count: number): string {
  return drawRepeated(count, index => {
    const { color, height } = BUILDINGS[index % BUILDINGS.length];
    const windows = drawRepeated(3 * Math.floor(height / 72), windowIndex => {
      const x = 24 + (windowIndex % 3) * 50;
      const y = 34 + Math.floor(windowIndex / 3) * 68;
      const isLit = (windowIndex * 5 + index * 3) % 7 === 0;
      return drawRect({ x, y, w: 32, h: 42 }, isLit ? '#fff3c9' : '#ffffff66', 4);
    });
    return drawGroup(index * BUILDING_WIDTH, -height, 1, [
      drawRect({ x: 0, y: 0, w: BUILDING_WIDTH + 1, h: height }, color),
      drawRect({ x: 0, y: 0, w: BUILDING_WIDTH, h: 12 }, '#00000022'),
      windows,
    ]);
  });
}

export function drawTree(x: number, groundY: number, scale: number): string {
  return drawGroup(x, groundY, scale, [
    drawRect({ x: -9, y: -130, w: 18, h: 130 }, '#7a5540', 4),
    drawEllipse(-42, -150, 56, 52, '#4f9160'),
    drawEllipse(44, -156, 54, 52, '#4f9160'),
    drawEllipse(0, -200, 68, 66, '#62a872'),
  ]);
}

export function drawStreetSign(x: number, y: number, scale: number): string {
  return drawGroup(x, y, scale, [
    drawRect({ x: -78, y: -27, w: 156, h: 54 }, 'white', 8),
    drawText(
      '12 Elm St',
      0,
      10,
      'font-size: 28px; font-weight: 700; fill: #242638; text-anchor: middle',
    ),
  ]);
}
