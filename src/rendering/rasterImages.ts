import type { ImageInfo, SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import { BYTES_PER_PIXEL, cropFrame } from '../domain/pixels';
import type { PixelRect, Size } from '../types/geometry';
import type { PixelFrame } from '../types/media';
import { toSkRect } from './pixelRects';
import type { SkiaApi } from './skiaApi';
import { requireResult, type SkiaScope } from './skiaScope';

/** An image, and the rectangle of the frame that it stands for. The two can differ in scale. */
export interface PositionedImage {
  image: SkImage;
  rect: PixelRect;
}

export type Sampling = 'nearest' | 'linear' | 'mipmap';

function getRgbaInfo(skia: SkiaApi, size: Size, alphaType: ImageInfo['alphaType']): ImageInfo {
  return { width: size.width, height: size.height, colorType: skia.ColorType.RGBA_8888, alphaType };
}

/** Native `Data.fromBytes` ignores a view's offset, so a crop needs a buffer of its own. */
function cropPixels(frame: PixelFrame, rect: PixelRect): Uint8Array {
  const isWholeFrame = rect.width === frame.width && rect.height === frame.height;
  return new Uint8Array(isWholeFrame ? frame.pixels : cropFrame(frame, rect).pixels);
}

/** Copies `rect`, which lies within `frame`, to a raster image that the caller disposes. */
export function copyToImage(skia: SkiaApi, frame: PixelFrame, rect: PixelRect): SkImage {
  const data = requireResult(skia.Skia.Data.fromBytes(cropPixels(frame, rect)), 'Data.fromBytes');
  try {
    const info = getRgbaInfo(skia, rect, skia.AlphaType.Opaque);
    const image = skia.Skia.Image.MakeImage(info, data, rect.width * BYTES_PER_PIXEL);
    return requireResult(image, 'Image.MakeImage');
  } finally {
    data.dispose();
  }
}

/** Reads through the canvas, because the native `SkImage.readPixels` creates a GPU context. */
export function readCanvasPixels(skia: SkiaApi, canvas: SkCanvas, size: Size): Uint8Array {
  const pixels = canvas.readPixels(0, 0, getRgbaInfo(skia, size, skia.AlphaType.Unpremul));
  // The 8-bit colour type always yields bytes.
  return requireResult(pixels, 'Canvas.readPixels') as Uint8Array;
}

/** A CPU surface: it has no size limit of a GPU, and its images can be used on any thread. */
export function createSurface(scope: SkiaScope, { width, height }: Size) {
  return scope.retainObject(scope.skia.Skia.Surface.Make(width, height), 'Surface.Make');
}

export function drawToImage(
  scope: SkiaScope,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = createSurface(scope, size);
  draw(surface.getCanvas());
  return scope.retainObject(surface.makeImageSnapshot(), 'Surface.makeImageSnapshot');
}

/** A paint that replaces whole pixels, so that nothing under it can show through. */
export function createReplacingPaint(scope: SkiaScope): SkPaint {
  const paint = scope.retainObject(scope.skia.Skia.Paint(), 'Paint');
  paint.setAntiAlias(false);
  paint.setBlendMode(scope.skia.BlendMode.Src);
  return paint;
}

/** Shades `rect` with `image`, and repeats the edge pixels beyond it. */
export function createImageShader(
  scope: SkiaScope,
  { image, rect }: PositionedImage,
  sampling: Sampling,
): SkShader {
  const { Skia, FilterMode, MipmapMode, TileMode } = scope.skia;
  const scaleX = rect.width / image.width();
  const scaleY = rect.height / image.height();
  const matrix = Skia.Matrix([scaleX, 0, rect.left, 0, scaleY, rect.top, 0, 0, 1]);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    sampling === 'nearest' ? FilterMode.Nearest : FilterMode.Linear,
    sampling === 'mipmap' ? MipmapMode.Nearest : MipmapMode.None,
    scope.retainObject(matrix, 'Matrix'),
  );
  return scope.retainObject(shader, 'Image.makeShaderOptions');
}

/** Reduces `sourceRect` of the frame to fill `targetRect` of `canvas`. */
export function drawReduced(
  scope: SkiaScope,
  canvas: SkCanvas,
  original: PositionedImage,
  sourceRect: PixelRect,
  targetRect: PixelRect,
): void {
  const scaleX = targetRect.width / sourceRect.width;
  const scaleY = targetRect.height / sourceRect.height;
  const rect = {
    left: targetRect.left + (original.rect.left - sourceRect.left) * scaleX,
    top: targetRect.top + (original.rect.top - sourceRect.top) * scaleY,
    width: original.rect.width * scaleX,
    height: original.rect.height * scaleY,
  };
  // A shader, because `drawImageRectOptions` ignores mipmaps.
  const paint = createReplacingPaint(scope);
  paint.setShader(createImageShader(scope, { image: original.image, rect }, 'mipmap'));
  canvas.drawRect(toSkRect(targetRect), paint);
}
