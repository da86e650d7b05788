import { test, type Locator, type Page } from '@playwright/test';
import type { PixelBox } from '../../dev/samples/generator/svg';
import type { Size } from '../../src/types/geometry';
import type { PixelFrame } from '../../src/types/media';
import { chooseTool, getCanvas, waitForEffect } from './previewApp';
import { decodePicture, getRetainedDetail } from './pixelMeasures';
import type { PagePoint, Touchscreen } from './touch';

/** Relates the media's pixels to the page, while the canvas is not zoomed. */
export interface CanvasInspector {
  getPagePoint(mediaX: number, mediaY: number): PagePoint;
  getPageBox(mediaBox: PixelBox): PixelBox;
  getCenter(mediaBox: PixelBox): PagePoint;
  /** The top-left and the bottom-right corner, for a drag that draws the box. */
  getCorners(mediaBox: PixelBox): [PagePoint, PagePoint];
  /** Compares the page as it is now with `before`. */
  getDetail(before: PixelFrame, mediaBox: PixelBox): Promise<number>;
}

export async function capturePage(page: Page): Promise<PixelFrame> {
  const path = test.info().outputPath('page.png');
  await page.screenshot({ path });
  return decodePicture(path);
}

/** Waits until `locator` has stopped moving. */
export async function getStableBounds(locator: Locator): Promise<PixelBox> {
  await locator.tap({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x, y, w: width, h: height };
}

/** The point at `share` of a slider's width, from 0 to 1. */
export async function getSliderPoint(page: Page, name: string, share: number): Promise<PagePoint> {
  const { x, y, w, h } = await getStableBounds(page.getByRole('slider', { name }));
  return { x: x + w * share, y: y + h / 2 };
}

/** Drags a slider of about 1 to 100 to near `value`. */
export async function setSlider(
  page: Page,
  touch: Touchscreen,
  name: string,
  value: number,
): Promise<void> {
  await touch.dragFinger(
    await getSliderPoint(page, name, 0.3),
    await getSliderPoint(page, name, value / 100),
  );
}

/** The quickest effect, for a test that only needs something to export. */
export async function addPenDot(page: Page): Promise<void> {
  await chooseTool(page, 'Pen');
  await getCanvas(page).tap();
  await waitForEffect(page, 'Pen 1');
}

export async function createCanvasInspector(
  page: Page,
  media: Size,
  canvasLocator = getCanvas(page),
): Promise<CanvasInspector> {
  const canvas = await getStableBounds(canvasLocator);
  const scale = Math.min(canvas.w / media.width, canvas.h / media.height);
  const getPagePoint = (mediaX: number, mediaY: number) => ({
    x: canvas.x + canvas.w / 2 + (mediaX - media.width / 2) * scale,
    y: canvas.y + canvas.h / 2 + (mediaY - media.height / 2) * scale,
  });
  const getPageBox = ({ x, y, w, h }: PixelBox) => ({
    ...getPagePoint(x, y),
    w: w * scale,
    h: h * scale,
  });
  return {
    getPagePoint,
    getPageBox,
    getCenter: ({ x, y, w, h }) => getPagePoint(x + w / 2, y + h / 2),
    getCorners: ({ x, y, w, h }) => [getPagePoint(x, y), getPagePoint(x + w, y + h)],
    getDetail: async (before, mediaBox) =>
      getRetainedDetail(before, await capturePage(page), getPageBox(mediaBox)),
  };
}
