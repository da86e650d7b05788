import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { PixelRect, Size } from '../types/geometry';
import { drawCellRects } from './cellRects';
import { createFill, type FillSource } from './fills';
import type { LayerShape, MaskLayer } from './maskLayers';
import { inflateRect, intersectRects, isEmptyRect, toSkRect } from './pixelRects';
import type { SkiaApi } from './skiaApi';
import { runInScope, type SkiaScope } from './skiaScope';

interface ShapePainter {
  /** Paints the shape grown by `outset` pixels. */
  paintShape(paint: SkPaint, outset: number): void;
  /** Removes the shape from the clip. */
  clipOutShape(): void;
}

/** Drawn in this order, they leave an opacity of 1/3 on the outer ring and 2/3 on the inner. */
const FEATHER_RINGS = [
  { widthShare: 1, alpha: 1 / 3 },
  { widthShare: 0.5, alpha: 1 / 2 },
];

function createBoxPainter(scope: SkiaScope, canvas: SkCanvas, rect: PixelRect): ShapePainter {
  return {
    paintShape: (paint, outset) => canvas.drawRect(toSkRect(inflateRect(rect, outset)), paint),
    clipOutShape: () => canvas.clipRect(toSkRect(rect), scope.skia.ClipOp.Difference, false),
  };
}

function createStrokePainter(
  { skia, retainObject }: SkiaScope,
  canvas: SkCanvas,
  { points, radius }: Extract<LayerShape, { type: 'stroke' }>,
  frameSize: Size,
): ShapePainter {
  const builder = retainObject(skia.Skia.PathBuilder.Make(), 'PathBuilder.Make');
  // Skia gives round caps to a segment of zero length, and none to a lone point.
  builder.addPoly(points.length === 1 ? [points[0], points[0]] : points, false);
  builder.transform([frameSize.width, 0, 0, 0, frameSize.height, 0, 0, 0, 1]);
  const centerLine = retainObject(builder.detach(), 'PathBuilder.detach');

  function createOutline(outset: number) {
    const options = {
      width: 2 * (radius + outset),
      cap: skia.StrokeCap.Round,
      join: skia.StrokeJoin.Round,
    };
    return retainObject(skia.Skia.Path.Stroke(centerLine, options), 'Path.Stroke');
  }
  const outline = createOutline(0);
  return {
    paintShape: (paint, outset) =>
      canvas.drawPath(outset > 0 ? createOutline(outset) : outline, paint),
    clipOutShape: () => canvas.clipPath(outline, skia.ClipOp.Difference, false),
  };
}

function drawLayer(
  scope: SkiaScope,
  canvas: SkCanvas,
  source: FillSource,
  { fill, shape, featherWidth }: MaskLayer,
  area: PixelRect,
): void {
  const { paint, largeCells } = createFill(scope, source, fill, area);
  const painter =
    shape.type === 'box'
      ? createBoxPainter(scope, canvas, shape.rect)
      : createStrokePainter(scope, canvas, shape, source.frameSize);
  if (largeCells && shape.type === 'box') {
    drawCellRects(scope, canvas, largeCells, shape.rect);
  } else {
    painter.paintShape(paint, 0);
  }

  canvas.save();
  painter.clipOutShape();
  paint.setBlendMode(scope.skia.BlendMode.SrcOver);
  for (const { widthShare, alpha } of FEATHER_RINGS) {
    paint.setAlphaf(alpha);
    painter.paintShape(paint, featherWidth * widthShare);
  }
  canvas.restore();
}

/**
 * The one renderer: draws `area` of the masked frame with its top left at the origin of `canvas`.
 * `source` is at the frame's scale, and holds `area` and the `getFillSourceRect` of each layer.
 * Throws `renderFailed` rather than leave a layer out.
 */
export function drawEffects(
  skia: SkiaApi,
  canvas: SkCanvas,
  source: FillSource,
  layers: MaskLayer[],
  area: PixelRect,
): void {
  canvas.save();
  canvas.translate(-area.left, -area.top);
  canvas.drawImage(source.image, source.rect.left, source.rect.top);
  for (const layer of layers) {
    const layerArea = intersectRects(layer.bounds, area);
    if (!isEmptyRect(layerArea)) {
      runInScope(skia, scope => drawLayer(scope, canvas, source, layer, layerArea));
    }
  }
  canvas.restore();
}
