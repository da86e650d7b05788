import { PaintStyle, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { getDefaultAppearance } from '../../domain/effectRules';
import { createSurface, readCanvasPixels } from '../../rendering/rasterImages';
import type { SkiaApi } from '../../rendering/skiaApi';
import { runInScope } from '../../rendering/skiaScope';
import type { Mask } from '../../types/effect';
import type { PixelFrame } from '../../types/media';
import type { Settings } from '../../types/settings';

export const SAMPLE_SIZE = { width: 720, height: 320 };

function createRectPath(left: number, top: number, width: number, height: number): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

function createOvalPath(centerX: number, centerY: number, radiusX: number, radiusY: number) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

function createWindowsPath(left: number, top: number, columnCount: number): string {
  return Array.from({ length: columnCount * 4 }, (_, index) =>
    createRectPath(
      left + (index % columnCount) * 40,
      top + Math.floor(index / columnCount) * 48,
      20,
      26,
    ),
  ).join('');
}

/** A street with a person and a car, back to front. A shape with `strokeWidth` is a line. */
const SHAPES: { color: string; path: string; strokeWidth?: number }[] = [
  { color: '#8EC5EC', path: createRectPath(0, 0, 720, 320) },
  { color: '#C97F5D', path: createRectPath(0, 52, 140, 220) },
  { color: '#E6C79C', path: createRectPath(140, 96, 140, 180) },
  { color: '#7D8FAB', path: createRectPath(280, 24, 140, 250) },
  { color: '#D8A7A0', path: createRectPath(420, 72, 160, 200) },
  { color: '#97A783', path: createRectPath(580, 40, 140, 230) },
  {
    color: '#FFFFFF66',
    path: [
      createWindowsPath(20, 72, 3),
      createWindowsPath(160, 116, 3),
      createWindowsPath(300, 44, 3),
      createWindowsPath(448, 92, 3),
      createWindowsPath(600, 60, 3),
    ].join(''),
  },
  { color: '#676B73', path: createRectPath(0, 244, 720, 76) },

  { color: '#1B1B1F', path: createRectPath(408, 270, 44, 34) + createRectPath(600, 270, 44, 34) },
  {
    color: '#2D63B8',
    path: 'M422 170l16 -52q6 -18 26 -18h124q20 0 26 18l16 52q34 6 34 38v56q0 18 -18 18h-240q-18 0 -18 -18v-56q0 -32 34 -38z',
  },
  { color: '#CFE2F5', path: 'M444 168l12 -42q2 -8 12 -8h116q10 0 12 8l12 42z' },
  { color: '#FF5A52', path: 'M410 200h32M610 200h32', strokeWidth: 18 },
  { color: '#FFFFFF', path: createRectPath(462, 220, 128, 38) },
  {
    color: '#1B1B1F',
    path: 'M474 248l6 -18l6 18M476 243h8M494 230h11l-11 18h11M522 233l4 -3v18M535 230h10l-6 18M562 248v-18l-9 13h12M573 233l4 -3v18',
    strokeWidth: 3,
  },

  { color: '#A8552A', path: 'M118 120q0 -84 72 -84t72 84v112h-144z' },
  { color: '#E5B48F', path: createRectPath(170, 180, 40, 60) },
  { color: '#F2C14E', path: 'M84 320v-36q0 -58 84 -62q22 22 44 0q84 4 84 62v36z' },
  { color: '#F3C9A6', path: createOvalPath(190, 130, 56, 68) },
  { color: '#A8552A', path: 'M130 120q0 -66 60 -66t60 66q-28 -10 -42 -36q-30 28 -78 36z' },
  { color: '#2B2024', path: createOvalPath(168, 132, 6, 7) + createOvalPath(212, 132, 6, 7) },
  { color: '#A8403F', path: 'M170 164q20 18 40 0', strokeWidth: 6 },
];

/** A box on the face and a pen stroke along the number plate. */
export function getSampleMasks(settings: Omit<Settings, 'exportMode'>): Mask[] {
  const appearance = getDefaultAppearance(settings);
  const points = [
    { x: 0.665, y: 0.747 },
    { x: 0.797, y: 0.747 },
  ];
  return [
    { ...appearance, shape: { type: 'box', box: { x: 0.16, y: 0.15, w: 0.208, h: 0.5 } } },
    { ...appearance, shape: { type: 'stroke', points, widthNorm: settings.defaultWidthNorm } },
  ];
}

export function drawSampleFrame(skia: SkiaApi): PixelFrame {
  const { Skia } = skia;
  return runInScope(skia, scope => {
    const canvas = createSurface(scope, SAMPLE_SIZE).getCanvas();
    const paint = scope.retainObject(Skia.Paint(), 'Paint');
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    for (const { color, path, strokeWidth } of SHAPES) {
      paint.setColor(Skia.Color(color));
      paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(strokeWidth ?? 0);
      canvas.drawPath(
        scope.retainObject(Skia.Path.MakeFromSVGString(path), 'Path.MakeFromSVGString'),
        paint,
      );
    }
    const pixels = new Uint8Array(readCanvasPixels(skia, canvas, SAMPLE_SIZE)).buffer;
    return { ...SAMPLE_SIZE, pixels, timestampMs: 0 };
  });
}
