import { defineConfig } from '@playwright/test';
import { PREVIEW_OPTIONS, PREVIEW_SERVER } from './support/previewConfig';

export default defineConfig({
  outputDir: '../artifacts/e2e',
  reporter: 'list',
  forbidOnly: process.env.CI !== undefined,
  // One test already keeps two cores busy with a software encoder and a software GPU.
  workers: 1,
  // These only catch a hang. No test asserts a duration.
  timeout: 5 * 60 * 1000,
  expect: { timeout: 30 * 1000 },
  webServer: PREVIEW_SERVER,
  projects: [
    { name: 'headless', testDir: 'headless' },
    { name: 'preview', testDir: 'preview', use: PREVIEW_OPTIONS },
  ],
});
