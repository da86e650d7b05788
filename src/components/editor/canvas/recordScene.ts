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
import type { PositionedImage } from '../../../rendering/rasterImages';
import type { ViewPoint } from '../../../types/geometry';
import { drawOutline, drawRing } from './drawOutline';
import type { Scene } from './scene';

const LOUPE_MAGNIFICATION = 2;

/** The masked frame, and the part of it that the Pen's draft replaces. */
interface SceneImages {
  image: SkImage;
  patch: PositionedImage | undefined;
}

function drawImages(canvas: SkCanvas, { image, patch }: SceneImages, { frame, frameRect }: Scene) {
  canvas.save();
  canvas.translate(frameRect.viewX, frameRect.viewY);
  canvas.scale(frameRect.width / frame.width, frameRect.height / frame.height);
  // Unlike drawImageRectOptions, this call uses the mipmaps, which keep small text legible.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  if (patch) {
    const { left, top } = patch.rect;
    canvas.drawImageOptions(patch.image, left, top, FilterMode.Linear, MipmapMode.Linear);
  }
  canvas.restore();
}

function drawContent(canvas: SkCanvas, images: SceneImages, scene: Scene) {
  const { frameRect, outlines, brush } = scene;
  drawImages(canvas, images, scene);
  outlines.forEach(outline => drawOutline(canvas, outline, frameRect));
  if (brush) {
    drawRing(canvas, brush.center, brush.radius);
  }
}

/** Magnifies what the finger hides. It sits at the top left, or top right when the finger is there. */
function drawLoupe(canvas: SkCanvas, images: SceneImages, scene: Scene, focus: ViewPoint) {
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
  drawContent(canvas, images, scene);
  canvas.restore();
  drawRing(canvas, center, radius);
}

/** Records `images` with the scene's overlays. The caller disposes the picture. */
export function recordScene(scene: Scene, images: SceneImages): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...scene.canvasSize });
  drawContent(canvas, images, scene);
  if (scene.loupeFocus) {
    drawLoupe(canvas, images, scene, scene.loupeFocus);
  }
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
