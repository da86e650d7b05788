import { SAMPLES } from '../../dev/samples/samples';
import { test } from './screenshotTest';

test('export of a video', async ({ app, page }) => {
  const { common, editor, export: sheet } = app.text;
  await app.launch();
  await app.openSample(SAMPLES.people);
  await app.findFaces();
  await app.tap(editor.faces.isCovered.replace('{{label}}', app.getLabel('face', 1)), 'checkbox');
  await app.tap(editor.export);
  await app.capture('export-video');

  await app.setFaults('fail=export');
  await app.tap(sheet.export);
  await app.getControl(common.retry).waitFor();
  await app.capture('export-failed');

  await app.setFaults('slow=export');
  await app.tap(common.retry);
  await app.capture('export-running');
  await page.keyboard.press('Escape');
  await app.capture('export-stop');
  await app.tap(sheet.stopDialog.cancel);

  await app.setFaults('');
  await app.getControl(sheet.saved.share).waitFor({ timeout: 0 });
  await app.capture('export-saved');
});

test('export of a photo', async ({ app, page }) => {
  const { common, editor, export: sheet } = app.text;
  await app.launch();
  await app.openSample(SAMPLES.group);
  await app.setFaults('disk=low');
  await app.tap(editor.export);
  await app.capture('export-disk-full');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await app.setFaults('deny=library');
  await app.tap(editor.export);
  await app.capture('export-photo');
  await app.tap(sheet.export);
  await app.capture('export-nothing-covered');
  await app.tap(sheet.uncoveredDialog.confirm);
  await app.getControl(common.openSettings).waitFor();
  await app.capture('export-library-denied');
});
