import type { Page } from '@playwright/test';
import { SAMPLES } from '../../dev/samples/samples';
import { getFrameTimestampsMs } from '../headless/support/ffmpegTools';
import { addPenDot } from '../support/canvasInspector';
import { expect, test } from '../support/guardedTest';
import {
  chooseTool,
  getButton,
  getEffectSwitches,
  getSamplePath,
  openExportSheet,
  openInEditor,
  setQuery,
} from '../support/previewApp';
import { readStoredFiles } from '../support/storedFiles';

async function waitForProgress(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name })).toHaveAttribute('aria-valuenow', /^[1-9]/);
}

async function startCarExport(page: Page, query: string): Promise<void> {
  await openInEditor(page, SAMPLES.car, query);
  await addPenDot(page);
  await getButton(await openExportSheet(page), 'Export').tap();
}

test('acceptance check 11: cancelling Auto Faces adds no row', async ({ page }) => {
  await openInEditor(page, SAMPLES.people, 'slow=faces');
  await chooseTool(page, 'Auto Faces');
  await waitForProgress(page, 'Finding faces…');

  await getButton(page, 'Cancel').tap();

  await expect(getButton(page, 'Find faces')).toBeEnabled();
  await expect(getEffectSwitches(page)).toHaveCount(0);
});

test('cancelling an export saves nothing and leaves no file', async ({ page }) => {
  const downloadNames: string[] = [];
  page.on('download', download => downloadNames.push(download.suggestedFilename()));
  await startCarExport(page, 'slow=export');
  await waitForProgress(page, 'Exporting…');

  await getButton(page, 'Cancel').tap();

  await expect(page.getByRole('heading', { name: 'Export video' })).toBeVisible();
  expect(downloadNames).toEqual([]);
  expect((await readStoredFiles(page)).filter(({ path }) => path.startsWith('/cache'))).toEqual([]);
});

test('Retry after a failed export saves the whole video', async ({ page }) => {
  await startCarExport(page, 'fail=export');
  const retryButton = getButton(page.getByRole('dialog'), 'Retry');
  await retryButton.waitFor();
  await setQuery(page, '');

  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    retryButton.tap(),
  ]);

  const sourceTimestampsMs = getFrameTimestampsMs(getSamplePath(SAMPLES.car));
  expect(getFrameTimestampsMs(await download.path())).toEqual(sourceTimestampsMs);
});
