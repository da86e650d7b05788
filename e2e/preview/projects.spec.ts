import { readFileSync, writeFileSync } from 'node:fs';
import { GROUP_FACE_BOXES } from '../../dev/samples/generator/groupScene';
import { SAMPLES } from '../../dev/samples/samples';
import { probeStreams } from '../headless/support/ffmpegTools';
import { getStableBounds } from '../support/canvasInspector';
import { expect, test } from '../support/guardedTest';
import {
  exportMedia,
  getButton,
  getEffectSwitch,
  getEffectSwitches,
  getProjectCards,
  getSamplePath,
  openInEditor,
  pickMedia,
  runAutoFaces,
  waitForEditor,
} from '../support/previewApp';
import { getPhotoDetail, MAX_MASKED_DETAIL } from '../support/pixelMeasures';
import { readStoredFiles } from '../support/storedFiles';
import { createTouchscreen } from '../support/touch';

test('a desktop window shows the app and its dialogs in a phone-sized frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const frame = page.frameLocator('iframe');
  await frame.getByRole('button', { name: 'Import' }).click();

  expect(await frame.getByRole('dialog').boundingBox()).toMatchObject({ width: 390 });
});

test('acceptance check 12: a reload in the editor restores every effect', async ({ page }) => {
  await openInEditor(page, SAMPLES.group);
  await runAutoFaces(page);
  await getEffectSwitch(page, 'Face 2').tap();
  await expect
    .poll(() => readStoredFiles(page))
    .toContainEqual(expect.objectContaining({ text: expect.stringContaining('"enabled":false') }));

  await page.reload();
  await getProjectCards(page).tap();
  await waitForEditor(page);

  await expect(
    page.getByRole('heading', { name: `Effects ${GROUP_FACE_BOXES.length}` }),
  ).toBeVisible();
  await expect(getEffectSwitch(page, 'Face 2')).not.toBeChecked();
  const outputPath = await exportMedia(page);
  const detail = await getPhotoDetail(
    getSamplePath(SAMPLES.group),
    outputPath,
    GROUP_FACE_BOXES[0],
  );
  expect(detail).toBeLessThan(MAX_MASKED_DETAIL);
});

test('the dialog that a long press opens stays open when the finger lifts', async ({ page }) => {
  await openInEditor(page, SAMPLES.group);
  await getButton(page, 'Back').tap();
  const { x, y, w, h } = await getStableBounds(getProjectCards(page));
  const touch = await createTouchscreen(page);
  const title = page.getByText('Delete this project?');
  await touch.pressFingers({ x: x + w / 2, y: y + h / 2 });
  await title.waitFor();

  await touch.liftFingers();

  // A closing dialog stays on screen until its animation ends.
  await page.waitForTimeout(1000);
  await expect(title).toBeVisible();
});

test('a truncated video is refused and leaves no file', async ({ page }) => {
  const sourcePath = test.info().outputPath('truncated.mp4');
  const bytes = readFileSync(getSamplePath(SAMPLES.people));
  writeFileSync(sourcePath, bytes.subarray(0, bytes.length / 2));
  await page.goto('/');

  await pickMedia(page, sourcePath);

  await expect(page.getByText("This file can't be opened")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  expect(await readStoredFiles(page)).toEqual([]);
});

test('a camera recording opens in the editor and exports with its sound', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Camera').tap();
  await page.getByRole('radio', { name: 'Video' }).tap();
  await getButton(page, 'Start recording').tap();
  await page.getByRole('timer', { name: /0:0[1-9]/ }).waitFor();
  await getButton(page, 'Stop recording').tap();
  await waitForEditor(page);
  await runAutoFaces(page);
  await expect(getEffectSwitches(page)).toHaveCount(2);

  const streams = probeStreams(await exportMedia(page));

  expect(streams.map(stream => stream.codec_name)).toEqual(['h264', 'aac']);
});
