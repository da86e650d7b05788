import { encodeThumbnail } from '../../src/rendering/thumbnail';
import { generateFrame } from '../fakes/generatedMediaEngine';
import { getTestSkia } from '../support/skia';
import { getMaxError, isAnyPixel } from './reference';
import { decodeJpeg } from './renderHelpers';

const skia = getTestSkia();

describe('encodeThumbnail', () => {
  const frame = generateFrame({
    width: 400,
    height: 200,
    getPixel: x => (x < 200 ? [20, 20, 20] : [220, 220, 220]),
  });

  test('scales the frame down to maxLongSide', () => {
    expect(decodeJpeg(encodeThumbnail(skia, frame, { maxLongSide: 100 }))).toMatchObject({
      width: 100,
      height: 50,
    });
  });

  test('shows only the part of the crop that lies within the frame', () => {
    const crop = { x: 0.75, y: 0.5, w: 0.5, h: 0.25 };
    const thumbnail = decodeJpeg(encodeThumbnail(skia, frame, { crop, maxLongSide: 500 }));
    expect(thumbnail).toMatchObject({ width: 100, height: 50 });
    expect(getMaxError(thumbnail, () => 220, isAnyPixel)).toBeLessThanOrEqual(2);
  });

  test('gives one pixel for a crop that has left the frame', () => {
    const crop = { x: 1.5, y: -1, w: 0.2, h: 0.2 };
    expect(decodeJpeg(encodeThumbnail(skia, frame, { crop, maxLongSide: 50 }))).toMatchObject({
      width: 1,
      height: 1,
    });
  });
});
