import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import { editorSizes } from '../../../config/editorTheme';
import { colors, spacing } from '../../../config/theme';
import { getStrokeRadius } from '../../../domain/effectRules';
import { getBoxCorners, getShortSide } from '../../../domain/geometry';
import { toViewPoint, toViewRect } from '../../../domain/viewport';
import { toSkRect } from '../../../rendering/pixelRects';
import type { PenStroke } from '../../../types/effect';
import type { NormalizedBox, ViewPoint, ViewRect } from '../../../types/geometry';
import type { Outline } from './scene';

const MIN_HANDLE_RADIUS = 3;

/** Calls `draw` with a paint that strokes at `strokeWidth`, or fills without one. */
function drawWithPaint(color: string, strokeWidth: number | null, draw: (paint: SkPaint) => void) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== null) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  draw(paint);
  paint.dispose();
}

/** A white ring on a dark one, which shows on any picture. */
export function drawRing(canvas: SkCanvas, { viewX, viewY }: ViewPoint, radius: number): void {
  const drawCircle = (paint: SkPaint) => canvas.drawCircle(viewX, viewY, radius, paint);
  drawWithPaint(colors.overlay, editorSizes.outline + 1, drawCircle);
  drawWithPaint(colors.text, editorSizes.outline, drawCircle);
}

function drawBoxOutline(
  canvas: SkCanvas,
  box: NormalizedBox,
  outline: Outline,
  frameRect: ViewRect,
) {
  const bounds = toViewRect(box, frameRect);
  const rect = toSkRect({ ...bounds, left: bounds.viewX, top: bounds.viewY });
  const dash = outline.isDashed
    ? Skia.PathEffect.MakeDash([editorSizes.outlineDash, editorSizes.outlineDash])
    : null;
  const drawRect = (paint: SkPaint) => {
    paint.setPathEffect(dash);
    canvas.drawRRect({ rect, rx: spacing.xxs, ry: spacing.xxs }, paint);
  };
  drawWithPaint(colors.overlay, editorSizes.outline + 1, drawRect);
  drawWithPaint(outline.color, editorSizes.outline, drawRect);
  dash?.dispose();

  if (outline.hasHandles) {
    // Full-size handles would hide a small box.
    const radius = Math.min(
      editorSizes.boxHandle,
      Math.max(MIN_HANDLE_RADIUS, getShortSide(bounds) / 4),
    );
    for (const corner of getBoxCorners(box)) {
      const { viewX, viewY } = toViewPoint(corner, frameRect);
      const drawHandle = (paint: SkPaint) => canvas.drawCircle(viewX, viewY, radius, paint);
      drawWithPaint(colors.text, null, drawHandle);
      drawWithPaint(outline.color, editorSizes.outline, drawHandle);
    }
  }
}

/** Draws the stroke slightly wider on a layer, then erases it at its own width. */
function drawStrokeOutline(
  canvas: SkCanvas,
  { points, widthNorm }: Omit<PenStroke, 'effectId'>,
  color: string,
  frameRect: ViewRect,
) {
  // The repeated first point gives a dot a segment to put its round caps on.
  const vertices = [points[0], ...points].map(point => {
    const { viewX, viewY } = toViewPoint(point, frameRect);
    return { x: viewX, y: viewY };
  });
  const path = Skia.Path.Polygon(vertices, false);
  const diameter = 2 * getStrokeRadius(widthNorm, frameRect);
  canvas.saveLayer();
  drawWithPaint(color, diameter + 2 * editorSizes.outline, paint => canvas.drawPath(path, paint));
  drawWithPaint(color, diameter, paint => {
    paint.setBlendMode(BlendMode.Clear);
    canvas.drawPath(path, paint);
  });
  canvas.restore();
  path.dispose();
}

export function drawOutline(canvas: SkCanvas, outline: Outline, frameRect: ViewRect): void {
  if (outline.shape.type === 'box') {
    drawBoxOutline(canvas, outline.shape.box, outline, frameRect);
  } else {
    drawStrokeOutline(canvas, outline.shape, outline.color, frameRect);
  }
}
