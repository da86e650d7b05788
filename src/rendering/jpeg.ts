import type { SkImage } from '@shopify/react-native-skia';
import type { PixelFrame } from '../types/media';
import { getFullRect } from './pixelRects';
import { copyToImage } from './rasterImages';
import type { SkiaApi } from './skiaApi';
import { requireResult, runInScope } from './skiaScope';

/** Base64. `quality` is 0 to 100. Only pixels are encoded, so the file has no source metadata. */
export function encodeImageAsJpeg(skia: SkiaApi, image: SkImage, quality: number): string {
  return requireResult(
    image.encodeToBase64(skia.ImageFormat.JPEG, quality),
    'Image.encodeToBase64',
  );
}

/** Holds one more copy of the frame while it runs. */
export function encodeFrameAsJpeg(skia: SkiaApi, frame: PixelFrame, quality: number): string {
  return runInScope(skia, scope => {
    const image = scope.retainObject(
      copyToImage(skia, frame, getFullRect(frame)),
      'Image.MakeImage',
    );
    return encodeImageAsJpeg(skia, image, quality);
  });
}

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
