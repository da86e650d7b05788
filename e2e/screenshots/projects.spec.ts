import { SAMPLES } from '../../dev/samples/samples';
import { test } from './screenshotTest';

const LONG_PRESS_DURATION_MS = 900;

test('projects without media', async ({ app }) => {
  const { projects } = app.text;
  await app.launch('slow=list');
  await app.getControl(projects.loading, 'progressbar').waitFor();
  await app.capture('projects-loading');

  await app.launch('fail=list');
  await app.waitForText(projects.failed.title);
  await app.capture('projects-failed');

  await app.launch();
  await app.waitForText(projects.empty.title);
  await app.capture('projects-empty');
});

test('import', async ({ app }) => {
  await app.launch('deny=picker');
  await app.tap(app.text.projects.import);
  await app.capture('import-denied');

  await app.launch();
  await app.pickMedia(__filename);
  await app.waitForText(app.text.errors.codes.unsupportedFile);
  await app.capture('import-unsupported');

  await app.launch('slow=import,save');
  await app.pickMedia(SAMPLES.group);
  await app.capture('import-running');
});

test('project grid and settings', async ({ app, page }) => {
  const { common, projects, settings } = app.text;
  await app.launch();
  for (const sample of [SAMPLES.screenshot, SAMPLES.car, SAMPLES.group, SAMPLES.people]) {
    await app.openSample(sample);
    if (sample === SAMPLES.group || sample === SAMPLES.people) {
      await app.findFaces();
    }
    await app.tap(common.back);
  }
  await page.locator('img[src^="blob:"]').nth(3).waitFor({ state: 'attached' });
  await app.capture('projects-grid');

  await app
    .getControl(new RegExp(`^${common.mediaTypes.video}, `))
    .click({ delay: LONG_PRESS_DURATION_MS });
  await app.capture('projects-delete');
  await app.tap(common.cancel);

  await app.tap(projects.settings);
  await app.capture('settings');
  await app.getControl(settings.about.notices).scrollIntoViewIfNeeded();
  await app.capture('settings-end');
  await app.tap(settings.storage.deleteAll);
  await app.capture('settings-delete-all');
  await app.tap(common.cancel);
  await app.tap(settings.about.notices);
  await app.capture('settings-notices');

  await app.launch();
  await app.getControl(projects.camera).waitFor();
  await app.setFaults('disk=lost');
  await app.tap(new RegExp(`^${common.mediaTypes.photo}, `));
  await app.waitForText(app.text.editor.openFailed);
  await app.capture('editor-media-missing');
});
