import type { SkCanvas } from '@shopify/react-native-skia';
import { BYTES_PER_PIXEL } from '../domain/pixels';
import type { PixelRect } from '../types/geometry';
import { intersectRects, isEmptyRect, toSkRect } from './pixelRects';
import {
  createReplacingPaint,
  createSurface,
  readCanvasPixels,
  type PositionedImage,
} from './rasterImages';
import type { SkiaScope } from './skiaScope';

/** Neighbouring cells share one rounded edge, so no row or column can fall between them. */
function getCellEdges(start: number, length: number, cellCount: number): number[] {
  return Array.from({ length: cellCount + 1 }, (_, index) =>
    Math.round(start + (index * length) / cellCount),
  );
}

/** Fills the part of `area` that `cells` covers, with one flat rectangle for each pixel of `cells`. */
export function drawCellRects(
  scope: SkiaScope,
  canvas: SkCanvas,
  cells: PositionedImage,
  area: PixelRect,
): void {
  const gridSize = { width: cells.image.width(), height: cells.image.height() };
  const gridCanvas = createSurface(scope, gridSize).getCanvas();
  gridCanvas.drawImage(cells.image, 0, 0);
  const colors = readCanvasPixels(scope.skia, gridCanvas, gridSize);
  const columnEdges = getCellEdges(cells.rect.left, cells.rect.width, gridSize.width);
  const rowEdges = getCellEdges(cells.rect.top, cells.rect.height, gridSize.height);

  const paint = createReplacingPaint(scope);
  for (let row = 0; row < gridSize.height; row += 1) {
    for (let column = 0; column < gridSize.width; column += 1) {
      const [left, top] = [columnEdges[column], rowEdges[row]];
      const cellRect = {
        left,
        top,
        width: columnEdges[column + 1] - left,
        height: rowEdges[row + 1] - top,
      };
      const rect = intersectRects(cellRect, area);
      if (!isEmptyRect(rect)) {
        const offset = (row * gridSize.width + column) * BYTES_PER_PIXEL;
        paint.setColor(
          Float32Array.of(
            colors[offset] / 255,
            colors[offset + 1] / 255,
            colors[offset + 2] / 255,
            1,
          ),
        );
        canvas.drawRect(toSkRect(rect), paint);
      }
    }
  }
}
