import type { Size } from '../../../src/types/geometry';

/** A CPU canvas, because every picture drawn on it is read back. */
export function createPixelContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`No 2D context for a canvas of ${width}x${height}`);
  }
  // Mipmaps keep a large reduction from aliasing.
  context.imageSmoothingQuality = 'medium';
  return context;
}

export function readPixels(context: OffscreenCanvasRenderingContext2D): ImageDataArray {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height).data;
}
