import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import { editorSizes } from '../../../config/editorTheme';
import { colors, spacing } from '../../../config/theme';
import type { ViewPoint } from '../../../types/geometry';
import { drawOutline, drawRing, toSkRect } from './drawOutline';
import type { Scene } from './scene';

const LOUPE_MAGNIFICATION = 2;

function drawContent(canvas: SkCanvas, image: SkImage, { frameRect, outlines, brush }: Scene) {
  const imageRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(
    image,
    imageRect,
    toSkRect(frameRect),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  outlines.forEach(outline => drawOutline(canvas, outline, frameRect));
  if (brush) {
    drawRing(canvas, brush.center, brush.radius);
  }
}

/** Magnifies what the finger hides. It sits at the top left, or top right when the finger is there. */
function drawLoupe(canvas: SkCanvas, image: SkImage, scene: Scene, focus: ViewPoint) {
  const radius = editorSizes.loupe / 2;
  const inset = radius + spacing.md;
  const isFingerAtTopLeft = focus.viewX < scene.canvasSize.width / 2 && focus.viewY < 3 * inset;
  const center = {
    viewX: isFingerAtTopLeft ? scene.canvasSize.width - inset : inset,
    viewY: inset,
  };
  const bounds = {
    x: center.viewX - radius,
    y: center.viewY - radius,
    width: editorSizes.loupe,
    height: editorSizes.loupe,
  };
  canvas.save();
  canvas.clipRRect({ rect: bounds, rx: radius, ry: radius }, ClipOp.Intersect, true);
  canvas.drawColor(Skia.Color(colors.canvas));
  canvas.translate(center.viewX, center.viewY);
  canvas.scale(LOUPE_MAGNIFICATION, LOUPE_MAGNIFICATION);
  canvas.translate(-focus.viewX, -focus.viewY);
  drawContent(canvas, image, scene);
  canvas.restore();
  drawRing(canvas, center, radius);
}

/** Records the masked `image` with the scene's overlays. The caller disposes the picture. */
export function recordScene(scene: Scene, image: SkImage): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...scene.canvasSize });
  drawContent(canvas, image, scene);
  if (scene.loupeFocus) {
    drawLoupe(canvas, image, scene, scene.loupeFocus);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
