import type { Page } from '@playwright/test';
import { CAR_SCENE, getPlateBox } from '../../dev/samples/generator/carScene';
import { DOOR_CODE_BOX, MESSAGES_SCENE } from '../../dev/samples/generator/messagesScene';
import { SAMPLES } from '../../dev/samples/samples';
import { createCanvasInspector, getSliderPoint, getStableBounds } from '../support/canvasInspector';
import { createTouchscreen } from '../support/touch';
import { test, type ScreenshotDriver } from './screenshotTest';

/** A square of one pixel, so that a probe takes shares of the picture. */
const UNIT_SIZE = { width: 1, height: 1 };

function selectRow(app: ScreenshotDriver, label: string) {
  return app.tap(new RegExp(`^${label}, `));
}

async function dragDrawer(app: ScreenshotDriver, page: Page, offsetY: number) {
  const { x, y, w } = await getStableBounds(app.getControl(app.text.editor.list.resize, 'slider'));
  const touch = await createTouchscreen(page);
  await touch.dragFinger({ x: x + w / 2, y: y + 10 }, { x: x + w / 2, y: y + 10 + offsetY });
}

test('faces on a portrait video', async ({ app, page }) => {
  const { common, editor } = app.text;
  await app.launch();
  await app.openSample(SAMPLES.people);
  await app.capture('editor-start');

  await app.setFaults('fail=faces');
  await app.tap(editor.faces.find);
  await app.capture('faces-failed');
  await app.setFaults('slow=faces');
  await app.tap(editor.faces.find);
  await app.capture('faces-running');
  await app.tap(common.back);
  await app.capture('faces-leave');
  await app.tap(editor.job.stay);
  await app.setFaults('');

  await app.tap(editor.faces.isCovered.replace('{{label}}', app.getLabel('face', 1)), 'checkbox');
  await app.capture('faces-one-visible');
  await app.tap(editor.faces.showAll);
  await app.capture('faces-sheet');
  await app.tap(editor.faces.coverAll);

  await app.tap(editor.timeline.nextFrame);
  await selectRow(app, app.getLabel('face', 2));
  await app.capture('select-face');
  await dragDrawer(app, page, 130);
  await app.capture('list-collapsed');
  await dragDrawer(app, page, -300);
  await app.capture('list-expanded');
});

test('a target on a landscape video', async ({ app, page }) => {
  const { editor } = app.text;
  const boxedSeconds = 5;
  await app.launch();
  await app.openSample(SAMPLES.car);
  const share = boxedSeconds / CAR_SCENE.durationSeconds;
  const position = await getSliderPoint(page, editor.timeline.position, share);
  await page.touchscreen.tap(position.x, position.y);
  await app.tap(editor.tools.target, 'tab');
  await app.capture('target-empty');

  const touch = await createTouchscreen(page);
  const canvas = await createCanvasInspector(
    page,
    CAR_SCENE,
    app.getControl(editor.canvas.label, 'img'),
  );
  await touch.dragFinger(...canvas.getCorners({ x: 100, y: 100, w: 100, h: 6 }));
  await app.capture('target-too-small');
  await touch.dragFinger(...canvas.getCorners(getPlateBox(boxedSeconds)));
  await app.capture('target-drawn');
  await app.tap(editor.target.track);
  await app.getControl(editor.select.trackBackward).waitFor({ timeout: 0 });
  await app.capture('target-tracked');

  // A box moved far outside its span leaves an untracked gap, which is a moment to check.
  const earlyPosition = await getSliderPoint(page, editor.timeline.position, 0.4);
  await page.touchscreen.tap(earlyPosition.x, earlyPosition.y);
  const plateCenter = canvas.getCenter(getPlateBox(boxedSeconds));
  await app.waitForText(/^0:02/);
  await touch.dragFinger(plateCenter, { x: plateCenter.x, y: plateCenter.y - 24 });
  await app.tap(editor.review.next);
  await app.capture('review');

  await app.setFaults('fail=decode');
  await app.tap(app.text.common.play);
  await app.capture('preview-failed');
});

test('the pen on photos', async ({ app, page }) => {
  const { common, editor } = app.text;
  const touch = await createTouchscreen(page);
  const canvasLocator = app.getControl(editor.canvas.label, 'img');
  await app.launch();
  await app.openSample(SAMPLES.group);
  await app.findFaces();
  await app.capture('faces-photo');

  await app.tap(editor.tools.pen, 'tab');
  const unitCanvas = await createCanvasInspector(page, UNIT_SIZE, canvasLocator);
  await touch.pressFingers(unitCanvas.getPagePoint(0.38, 0.3));
  await touch.moveFingers(unitCanvas.getPagePoint(0.5, 0.3));
  await app.capture('pen-drawing');
  await touch.liftFingers();
  await app.tap(editor.tools.select, 'tab');
  await app.capture('select-empty');
  await app.tap(common.back);

  await app.openSample(SAMPLES.screenshot);
  await app.setFaults('faces=none');
  await app.tap(editor.faces.find);
  await app.waitForText(app.text.errors.toastTitles.noFacesFound);
  await app.capture('faces-none');
  await app.tap(editor.tools.pen, 'tab');
  await app.tap(editor.pen.rectangle, 'radio');
  await app.tap(common.styles.solid, 'radio');
  const canvas = await createCanvasInspector(page, MESSAGES_SCENE, canvasLocator);
  await app.setFaults('disk=full');
  await touch.dragFinger(...canvas.getCorners(DOOR_CODE_BOX));
  await app.capture('pen-save-failed');
  await app.setFaults('');
  await app.tap(common.retry);
  await selectRow(app, app.getLabel('pen', 1));
  await app.capture('select-solid');
});
