import { drawEllipse, drawLine, drawRect, drawText, type PixelBox, type Scene } from './svg';

const SIZE = { width: 840, height: 1120 };
const LINE_HEIGHT = 50;

const MESSAGES = [
  { y: 230, width: 520, isSent: false, lines: ['The flat is yours for the', 'weekend. Enjoy!'] },
  { y: 390, width: 500, isSent: true, lines: ['Thanks! How do I get in?'] },
  { y: 500, width: 500, isSent: false, lines: ['12 Elm Street, flat 4', 'Door code 4821 7730'] },
  { y: 660, width: 560, isSent: false, lines: ['Call me if anything is odd:', '+1 202 555 0143'] },
  { y: 820, width: 470, isSent: true, lines: ['Perfect, thank you!'] },
];

/** The line with the door code. */
export const DOOR_CODE_BOX: PixelBox = { x: 66, y: 572, w: 390, h: 42 };

function drawMessage({ y, width, isSent, lines }: (typeof MESSAGES)[number]): string {
  const x = isSent ? SIZE.width - 36 - width : 36;
  const bubble = { x, y, w: width, h: lines.length * LINE_HEIGHT + 36 };
  const style = `font-size: 36px; fill: ${isSent ? 'white' : '#1c1d24'}`;
  return [
    drawRect(bubble, isSent ? '#3570d4' : '#e8eaf0', 38),
    ...lines.map((line, index) => drawText(line, x + 34, y + 56 + index * LINE_HEIGHT, style)),
  ].join('');
}

export const MESSAGES_SCENE: Scene = {
  ...SIZE,
  durationSeconds: 0,
  drawFrame: () =>
    [
      drawRect({ x: 0, y: 0, w: SIZE.width, h: SIZE.height }, 'white'),
      drawRect({ x: 0, y: 0, w: SIZE.width, h: 140 }, '#f4f5f9'),
      drawLine('M62 50 42 70 62 90', '#3570d4', 6),
      drawEllipse(140, 70, 42, 42, '#e8875f'),
      drawText('L', 140, 84, 'font-size: 40px; font-weight: 600; fill: white; text-anchor: middle'),
      drawText('Landlord', 204, 84, 'font-size: 38px; font-weight: 600; fill: #1c1d24'),
      drawText('Today 9:32', 420, 196, 'font-size: 26px; fill: #7a7e8c; text-anchor: middle'),
      ...MESSAGES.map(drawMessage),
      drawRect({ x: 36, y: 990, w: 768, h: 88 }, '#f4f5f9', 44),
      drawText('Message', 74, 1046, 'font-size: 34px; fill: #9498a6'),
    ].join(''),
};
