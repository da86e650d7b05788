import { test as baseTest, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import type { Sample } from '../../dev/samples/samples';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';
import type { Translations } from '../../src/i18n/translationTypes';
import { getButton, setQuery } from '../support/previewApp';

type Role = Parameters<Page['getByRole']>[0];

const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');
const TRANSLATIONS: Record<string, Translations> = { en, de };
/** The default size is last, so that the steps between captures run at that size. */
const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];
/** Long enough for a fade or a spring to end. */
const SETTLE_DURATION_MS = 500;

function createDriver(page: Page, language: string) {
  const text = TRANSLATIONS[language];

  /** The last match is the frontmost, where a sheet repeats a label of the screen under it. */
  function getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return page.getByRole(role, { name, exact: true }).last();
  }

  async function pickMedia(media: Sample | string) {
    await getControl(text.projects.import).tap();
    const picker = page.getByRole('dialog', { name: 'Photos' });
    await (typeof media === 'string'
      ? picker.locator('input[type=file]').setInputFiles(media)
      : getButton(picker, media.title).tap());
  }

  async function waitForEditor() {
    await getControl(text.editor.canvas.label, 'img').waitFor();
    await getControl(text.editor.opening, 'progressbar').waitFor({ state: 'hidden' });
  }

  return {
    text,
    getControl,
    pickMedia,
    waitForEditor,
    tap: (name: string | RegExp, role?: Role) => getControl(name, role).tap(),
    launch: (query = '') => page.goto(`/?language=${language}&${query}`),
    setFaults: (query: string) => setQuery(page, query),
    waitForText: (content: string | RegExp) =>
      page.getByText(content).last().waitFor({ timeout: 0 }),
    getLabel: (kind: 'face' | 'target' | 'pen', labelNumber: number) =>
      text.editor.labels[kind].replace('{{number}}', String(labelNumber)),

    async openSample(sample: Sample) {
      await pickMedia(sample);
      await waitForEditor();
    },

    async findFaces() {
      await getControl(text.editor.tools.faces, 'tab').tap();
      await getControl(text.editor.faces.findAgain).waitFor({ timeout: 0 });
    },

    /** Saves the current state at every size. */
    async capture(stateName: string) {
      for (const { width, height } of VIEWPORTS) {
        await page.setViewportSize({ width, height });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        const directoryName = `${language}-${width}x${height}`;
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, directoryName, `${stateName}.png`),
        });
      }
    },
  };
}

export type ScreenshotDriver = ReturnType<typeof createDriver>;

/** Drives the app through the labels of the project's language. */
export const test = baseTest.extend<{ app: ScreenshotDriver }>({
  app: ({ page }, runTest, { project }) => runTest(createDriver(page, project.name)),
});
