import type { PixelRect, Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';

/** Every frame is packed 8-bit RGBA. */
export const BYTES_PER_PIXEL = 4;

export function getFrameByteCount({ width, height }: Size): number {
  return width * height * BYTES_PER_PIXEL;
}

/** Copies a rectangle that lies within `frame` into a buffer of its own. */
export function cropFrame(frame: PixelFrame, { left, top, width, height }: PixelRect): PixelFrame {
  const rowByteCount = width * BYTES_PER_PIXEL;
  const pixels = new ArrayBuffer(rowByteCount * height);
  const bytes = new Uint8Array(pixels);
  for (let row = 0; row < height; row++) {
    const offset = ((top + row) * frame.width + left) * BYTES_PER_PIXEL;
    bytes.set(new Uint8Array(frame.pixels, offset, rowByteCount), row * rowByteCount);
  }
  return { pixels, width, height, timestampMs: frame.timestampMs };
}
