import type { SkImage } from '@shopify/react-native-skia';
import { maskFrame } from '../../src/rendering/maskFrame';
import type { SkiaApi } from '../../src/rendering/skiaApi';
import type { Mask } from '../../src/types/effect';
import type { PixelFrame } from '../../src/types/media';
import { getTestSkia } from '../support/skia';
import { copyFrame } from './reference';

export function renderCopy(frame: PixelFrame, masks: Mask[]): PixelFrame {
  const copy = copyFrame(frame);
  maskFrame(getTestSkia(), copy, frame, masks);
  return copy;
}

/** Reads the pixels of `image`, and disposes it. */
export function convertToFrame(image: SkImage): PixelFrame {
  const { ColorType, AlphaType } = getTestSkia();
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return { ...size, pixels: new Uint8Array(pixels!).buffer, timestampMs: 0 };
}

export function decodeJpeg(base64: string): PixelFrame {
  const { Skia } = getTestSkia();
  return convertToFrame(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64))!);
}

/** Real Skia, except that every surface comes from `makeSurface`. */
export function replaceSurfaceFactory(makeSurface: SkiaApi['Skia']['Surface']['Make']): SkiaApi {
  const skia = getTestSkia();
  return { ...skia, Skia: { ...skia.Skia, Surface: { ...skia.Skia.Surface, Make: makeSurface } } };
}
