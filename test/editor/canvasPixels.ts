import { Picture, Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';
import { getCanvasSize } from './editorDriver';

/** Black and white stripes, one canvas pixel wide. Mosaic and blur turn them grey. */
const getPixel = x => (x % 2 === 0 ? [0, 0, 0] : [255, 255, 255]);
export const STRIPED_VIDEO = { width: 320, height: 180, getPixel };
export const STRIPED_PHOTO = { width: 320, height: 240, getPixel };

/** Draws the canvas's current picture, and returns the red values of a short row of pixels. */
export function readCanvasRow([x, y]) {
  const { width, height } = getCanvasSize();
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().drawPicture(screen.UNSAFE_getByType(Picture).props.picture.get());
  const pixels = surface.makeImageSnapshot().readPixels();
  const offset = Math.round(y * height) * width + Math.round(x * width);
  return [-2, -1, 0, 1].map(step => pixels[(offset + step) * 4]);
}

function getContrast(point) {
  const row = readCanvasRow(point);
  return Math.max(...row) - Math.min(...row);
}

/** Waits until the canvas shows grey instead of stripes at a normalized point. */
export function expectMaskedAt(point) {
  return waitFor(() => {
    expect(getContrast(point)).toBeLessThan(40);
    expect(readCanvasRow(point)[0]).toBeGreaterThan(80);
  });
}

export function expectClearAt(point) {
  return waitFor(() => expect(getContrast(point)).toBe(255));
}
