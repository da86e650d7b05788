import { defineConfig } from '@playwright/test';
import { PREVIEW_OPTIONS, PREVIEW_SERVER } from '../support/previewConfig';

export default defineConfig({
  outputDir: '../../artifacts/screenshot-runs',
  reporter: 'list',
  workers: 1,
  timeout: 10 * 60 * 1000,
  webServer: PREVIEW_SERVER,
  use: PREVIEW_OPTIONS,
  // A project's name is the language of the app.
  projects: [{ name: 'en' }, { name: 'de' }],
});
