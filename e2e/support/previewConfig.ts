import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import { findChromium } from '../../dev/findChromium';

const PORT = Number(process.env.E2E_PORT ?? 5183);

export const PREVIEW_SERVER = {
  command: `npm run dev -- --port ${PORT}`,
  cwd: path.join(__dirname, '../..'),
  env: { PREVIEW_HMR: 'off' },
  url: `http://127.0.0.1:${PORT}`,
} satisfies PlaywrightTestConfig['webServer'];

export const PREVIEW_OPTIONS = {
  baseURL: PREVIEW_SERVER.url,
  launchOptions: { executablePath: findChromium() },
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  // The first action also waits for Vite to bundle the dependencies.
  actionTimeout: 90 * 1000,
  screenshot: 'only-on-failure',
} satisfies PlaywrightTestConfig['use'];
