import type { Page } from '@playwright/test';
import { CAR_SCENE, getPlateBox } from '../../dev/samples/generator/carScene';
import { GROUP_FACE_BOXES, GROUP_SCENE } from '../../dev/samples/generator/groupScene';
import type { PixelBox } from '../../dev/samples/generator/svg';
import { SAMPLES } from '../../dev/samples/samples';
import {
  capturePage,
  createCanvasInspector,
  getSliderPoint,
  setSlider,
} from '../support/canvasInspector';
import { expect, test } from '../support/guardedTest';
import {
  chooseTool,
  exportMedia,
  getButton,
  getEffectRow,
  getEffectSwitch,
  getEffectSwitches,
  getSamplePath,
  openInEditor,
  waitForEffect,
} from '../support/previewApp';
import {
  getPhotoDetail,
  getRetainedDetail,
  MAX_MASKED_DETAIL,
  MIN_VISIBLE_DETAIL,
} from '../support/pixelMeasures';
import { createTouchscreen } from '../support/touch';

/** The middle of each face, which a stroke through its centre covers. */
const FACE_CENTERS: PixelBox[] = GROUP_FACE_BOXES.map(({ x, y, w, h }) => ({
  x: x + w / 2 - 40,
  y: y + h / 2 - 40,
  w: 80,
  h: 80,
}));

/** The group photo with a wide pen, and a picture of the page before any stroke. */
async function openGroupWithPen(page: Page) {
  await openInEditor(page, SAMPLES.group);
  await chooseTool(page, 'Pen');
  const original = await capturePage(page);
  const touch = await createTouchscreen(page);
  await setSlider(page, touch, 'Width', 60);
  const canvas = await createCanvasInspector(page, GROUP_SCENE);
  return {
    touch,
    canvas,
    facePoints: FACE_CENTERS.map(canvas.getCenter),
    getFaceDetail: (faceIndex: number) => canvas.getDetail(original, FACE_CENTERS[faceIndex]),
  };
}

test('acceptance check 3: mosaic appears along a pen stroke, and only there', async ({ page }) => {
  const { touch, facePoints, getFaceDetail } = await openGroupWithPen(page);
  await setSlider(page, touch, 'Strength', 80);

  await touch.dragFinger(...facePoints.slice(0, 3));

  await expect(getEffectRow(page, 'Pen 1')).toBeVisible();
  for (const faceIndex of [0, 1, 2]) {
    await expect.poll(() => getFaceDetail(faceIndex)).toBeLessThan(MAX_MASKED_DETAIL);
  }
  expect(await getFaceDetail(3)).toBeCloseTo(1);
});

test('the effect shows under the finger before it lifts', async ({ page }) => {
  const { touch, facePoints, getFaceDetail } = await openGroupWithPen(page);

  await touch.pressFingers(facePoints[1]);
  await touch.moveFingers(facePoints[2]);

  await expect.poll(() => getFaceDetail(1)).toBeLessThan(MAX_MASKED_DETAIL);
  await expect(getEffectSwitches(page)).toHaveCount(0);
});

test('acceptance check 4: the preview follows the strength slider during a drag', async ({
  page,
}) => {
  const { touch, facePoints, getFaceDetail } = await openGroupWithPen(page);
  await touch.dragFinger(facePoints[1], facePoints[2]);
  await getEffectRow(page, 'Pen 1').tap();
  await page.getByRole('radio', { name: 'Blur' }).tap();
  const [weakPoint, strongPoint] = [
    await getSliderPoint(page, 'Strength', 0),
    await getSliderPoint(page, 'Strength', 0.9),
  ];

  await touch.pressFingers(strongPoint);
  await touch.moveFingers(weakPoint);
  await expect.poll(() => getFaceDetail(1)).toBeGreaterThan(MIN_VISIBLE_DETAIL);

  await touch.moveFingers(strongPoint);
  await expect.poll(() => getFaceDetail(1)).toBeLessThan(MAX_MASKED_DETAIL);
});

test('acceptance check 7: the mask follows a tracked plate during playback', async ({ page }) => {
  const endSeconds = CAR_SCENE.durationSeconds;
  await openInEditor(page, SAMPLES.car);
  await chooseTool(page, 'Target');
  const canvas = await createCanvasInspector(page, CAR_SCENE);
  const touch = await createTouchscreen(page);
  await touch.dragFinger(...canvas.getCorners(getPlateBox(0)));
  await getButton(page, 'Track').tap();
  await waitForEffect(page, 'Target 1');

  await getButton(page, 'Play').tap();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /0:0[56]/,
  );
  await getButton(page, 'Play').waitFor();

  // Playback has stopped on the last frame. Switching the mask off gives the picture to compare.
  const masked = await capturePage(page);
  await getEffectSwitch(page, 'Target 1').tap();
  const plateBox = canvas.getPageBox(getPlateBox(endSeconds));
  await expect
    .poll(async () => getRetainedDetail(await capturePage(page), masked, plateBox))
    .toBeLessThan(MAX_MASKED_DETAIL);
});

test('acceptance check 8: the trash deletes a tapped region, and Undo restores it', async ({
  page,
}) => {
  const { facePoints, getFaceDetail } = await openGroupWithPen(page);
  for (const [index, { x, y }] of facePoints.slice(0, 3).entries()) {
    await page.touchscreen.tap(x, y);
    await waitForEffect(page, `Pen ${index + 1}`);
  }
  await chooseTool(page, 'Select');

  await page.touchscreen.tap(facePoints[1].x, facePoints[1].y);
  await getButton(page, 'Delete Pen 2').tap();

  await expect(getEffectRow(page, 'Pen 2')).toBeHidden();
  await expect.poll(() => getFaceDetail(1)).toBeCloseTo(1);
  expect(await getFaceDetail(0)).toBeLessThan(MAX_MASKED_DETAIL);
  expect(await getFaceDetail(2)).toBeLessThan(MAX_MASKED_DETAIL);

  await getButton(page, 'Undo').tap();

  await expect(getEffectRow(page, 'Pen 2')).toBeVisible();
  await expect.poll(() => getFaceDetail(1)).toBeLessThan(MAX_MASKED_DETAIL);
});

test('after a two-finger zoom, the pen covers what is under the finger', async ({ page }) => {
  const { touch, facePoints } = await openGroupWithPen(page);
  const [, center, neighbor] = facePoints;
  const getFingers = (radius: number) =>
    [-radius, radius].map(dx => ({ x: center.x + dx, y: center.y }));

  await touch.pressFingers(...getFingers(30));
  await touch.moveFingers(...getFingers(60));
  await touch.liftFingers();
  await expect(getButton(page, 'Reset zoom')).toBeVisible();
  // At twice the size, the next face is twice as far from the centre of the pinch.
  await page.touchscreen.tap(2 * neighbor.x - center.x, 2 * neighbor.y - center.y);
  await waitForEffect(page, 'Pen 1');

  const outputPath = await exportMedia(page);
  const getDetail = (box: PixelBox) =>
    getPhotoDetail(getSamplePath(SAMPLES.group), outputPath, box);
  expect(await getDetail(FACE_CENTERS[2])).toBeLessThan(MAX_MASKED_DETAIL);
  expect(await getDetail(FACE_CENTERS[1])).toBeGreaterThan(MIN_VISIBLE_DETAIL);
});

test('a second finger cancels the stroke in progress', async ({ page }) => {
  const { touch, facePoints, getFaceDetail } = await openGroupWithPen(page);
  await touch.pressFingers(facePoints[1]);
  await touch.moveFingers(facePoints[2]);
  await expect.poll(() => getFaceDetail(1)).toBeLessThan(MAX_MASKED_DETAIL);

  await touch.pressFingers(facePoints[2], facePoints[3]);
  await touch.liftFingers();

  await expect.poll(() => getFaceDetail(1)).toBeCloseTo(1);
  await expect(getEffectSwitches(page)).toHaveCount(0);
});
