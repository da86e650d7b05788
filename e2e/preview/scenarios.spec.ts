import { CAR_SCENE, getPlateBox } from '../../dev/samples/generator/carScene';
import { GROUP_FACE_BOXES } from '../../dev/samples/generator/groupScene';
import { DOOR_CODE_BOX, MESSAGES_SCENE } from '../../dev/samples/generator/messagesScene';
import { getPeopleFaceBoxes } from '../../dev/samples/generator/peopleScene';
import type { PixelBox } from '../../dev/samples/generator/svg';
import { SAMPLES } from '../../dev/samples/samples';
import { probeStreams, readMetadataTags } from '../headless/support/ffmpegTools';
import { createCanvasInspector, getSliderPoint } from '../support/canvasInspector';
import { expect, test } from '../support/guardedTest';
import { PRIVATE_TAG_PATTERN, writeLocatedSample } from '../support/phoneClip';
import {
  chooseTool,
  exportMedia,
  finishExport,
  getButton,
  getEffectRow,
  getSamplePath,
  openExportSheet,
  openInEditor,
  runAutoFaces,
  waitForEffect,
} from '../support/previewApp';
import {
  decodePicture,
  getStandardDeviation,
  getPhotoDetail,
  getVideoDetails,
  MAX_MASKED_DETAIL,
  MAX_SOLID_DEVIATION,
  measureVideoBox,
  MIN_VISIBLE_DETAIL,
} from '../support/pixelMeasures';
import { createTouchscreen } from '../support/touch';

test('a parent keeps one child visible in a group', async ({ page }) => {
  const childIndex = 1;
  await openInEditor(page, SAMPLES.group);
  await runAutoFaces(page);
  await getButton(page, 'All faces').tap();
  const faceTiles = page.getByRole('dialog').getByRole('checkbox');
  await expect(faceTiles).toHaveCount(GROUP_FACE_BOXES.length);
  await faceTiles.nth(childIndex).tap();
  await getButton(page, 'Show only these').tap();
  await expect(await openExportSheet(page)).toContainText('1 face stays visible: Face 2');

  const outputPath = await finishExport(page);

  const getDetail = (box: PixelBox) =>
    getPhotoDetail(getSamplePath(SAMPLES.group), outputPath, box);
  const details = await Promise.all(GROUP_FACE_BOXES.map(getDetail));
  expect(details[childIndex]).toBeGreaterThan(MIN_VISIBLE_DETAIL);
  expect(Math.max(...details.toSpliced(childIndex, 1))).toBeLessThan(MAX_MASKED_DETAIL);
});

test('a driver boxes a near plate and covers its whole approach', async ({ page }) => {
  const boxedSeconds = 5;
  await openInEditor(page, SAMPLES.car);
  const position = await getSliderPoint(page, 'Position', boxedSeconds / CAR_SCENE.durationSeconds);
  await page.touchscreen.tap(position.x, position.y);
  await chooseTool(page, 'Target');
  const canvas = await createCanvasInspector(page, CAR_SCENE);
  const touch = await createTouchscreen(page);
  await touch.dragFinger(...canvas.getCorners(getPlateBox(boxedSeconds)));
  await getButton(page, 'Track').tap();
  await waitForEffect(page, 'Target 1');
  await getButton(page, 'Track backward').tap();
  await getButton(page, /^Target 1, 0:00 – /).waitFor({ timeout: 0 });

  const outputPath = await exportMedia(page);

  const details = await getVideoDetails(getSamplePath(SAMPLES.car), outputPath, getPlateBox);
  expect(Math.max(...details)).toBeLessThan(MAX_MASKED_DETAIL);
});

test('a reporter exports solid faces with no sound and no location', async ({ page }) => {
  const sourcePath = test.info().outputPath('source.mp4');
  writeLocatedSample(sourcePath);
  await openInEditor(page, sourcePath);
  await runAutoFaces(page);
  for (const label of ['Face 1', 'Face 2']) {
    await getEffectRow(page, label).tap();
    await getButton(page, `Delete ${label}`).waitFor();
    await page.getByRole('radio', { name: 'Solid' }).tap();
  }
  await openExportSheet(page);
  await page.getByRole('switch', { name: 'Remove sound' }).tap();

  const outputPath = await finishExport(page);

  expect(probeStreams(outputPath).map(stream => stream.codec_type)).toEqual(['video']);
  expect(JSON.stringify(readMetadataTags(sourcePath))).toMatch(PRIVATE_TAG_PATTERN);
  expect(JSON.stringify(readMetadataTags(outputPath))).not.toMatch(PRIVATE_TAG_PATTERN);
  for (const faceIndex of [0, 1]) {
    const deviations = await measureVideoBox(
      sourcePath,
      outputPath,
      seconds => getPeopleFaceBoxes(seconds)[faceIndex],
      (_before, after, box) => getStandardDeviation(after, box),
    );
    expect(Math.max(...deviations)).toBeLessThan(MAX_SOLID_DEVIATION);
  }
});

test('someone hides a line of text in a screenshot', async ({ page }) => {
  const { x, y, w, h } = DOOR_CODE_BOX;
  await openInEditor(page, SAMPLES.screenshot);
  await chooseTool(page, 'Pen');
  await page.getByRole('radio', { name: 'Rectangle' }).tap();
  await page.getByRole('radio', { name: 'Solid' }).tap();
  const canvas = await createCanvasInspector(page, MESSAGES_SCENE);
  const touch = await createTouchscreen(page);
  await touch.dragFinger(...canvas.getCorners({ x: x - 8, y: y - 8, w: w + 16, h: h + 16 }));
  await waitForEffect(page, 'Pen 1');

  const outputPath = await exportMedia(page);

  const deviation = getStandardDeviation(await decodePicture(outputPath), DOOR_CODE_BOX);
  expect(deviation).toBeLessThan(MAX_SOLID_DEVIATION);
  const lineAbove = { x, y: y - 50, w, h: 32 };
  const detail = await getPhotoDetail(getSamplePath(SAMPLES.screenshot), outputPath, lineAbove);
  expect(detail).toBeGreaterThan(MIN_VISIBLE_DETAIL);
});
