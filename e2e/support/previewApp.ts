// What a user does in the app, through its roles and English labels.
import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import type { Sample } from '../../dev/samples/samples';

export function getSamplePath(sample: Sample): string {
  return path.join(__dirname, '../../dev/samples', sample.fileName);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getCanvas(page: Page): Locator {
  return page.getByRole('img', { name: 'Preview' });
}

/** The switch of every row in the effect list. */
export function getEffectSwitches(page: Page): Locator {
  return page.getByRole('switch', { name: /^Cover / });
}

export function getEffectSwitch(page: Page, label: string): Locator {
  return page.getByRole('switch', { name: `Cover ${label}`, exact: true });
}

export function getEffectRow(page: Page, label: string): Locator {
  return getButton(page, new RegExp(`^${label}, `));
}

export function getProjectCards(page: Page): Locator {
  return getButton(page, /^(Photo|Video), /);
}

/** Changes the stand-ins' faults without a reload. dev/README.md lists the parameters. */
export async function setQuery(page: Page, query: string): Promise<void> {
  await page.evaluate(search => history.replaceState(null, '', search), `?${query}`);
}

/** Waits until the editor shows its first frame. */
export async function waitForEditor(page: Page): Promise<void> {
  await getCanvas(page).waitFor();
  await page.getByRole('progressbar', { name: 'Opening…' }).waitFor({ state: 'hidden' });
}

/** Taps Import and picks a sample, or the file at a path. */
export async function pickMedia(page: Page, media: Sample | string): Promise<void> {
  await getButton(page, 'Import').tap();
  const picker = page.getByRole('dialog', { name: 'Photos' });
  if (typeof media === 'string') {
    await picker.locator('input[type=file]').setInputFiles(media);
  } else {
    await getButton(picker, media.title).tap();
  }
}

export async function openInEditor(page: Page, media: Sample | string, query = ''): Promise<void> {
  await page.goto(`/?${query}`);
  await pickMedia(page, media);
  await waitForEditor(page);
}

export async function chooseTool(
  page: Page,
  name: 'Pen' | 'Auto Faces' | 'Target' | 'Select',
): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** A job takes as long as the machine needs, so only the test's own timeout applies. */
export async function waitForEffect(page: Page, label: string): Promise<void> {
  await getEffectSwitch(page, label).waitFor({ timeout: 0 });
}

export async function runAutoFaces(page: Page): Promise<void> {
  await chooseTool(page, 'Auto Faces');
  await waitForEffect(page, 'Face 1');
}

export async function openExportSheet(page: Page): Promise<Locator> {
  await getButton(page, 'Export').tap();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: /^Export / })).toBeVisible();
  return sheet;
}

/** Starts the export in the open sheet, and resolves with the path of the saved file. */
export async function finishExport(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    getButton(page.getByRole('dialog'), 'Export').tap(),
  ]);
  await expect(page.getByRole('heading', { name: 'Saved to your library' })).toBeVisible();
  return download.path();
}

export async function exportMedia(page: Page): Promise<string> {
  await openExportSheet(page);
  return finishExport(page);
}
