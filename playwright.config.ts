import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import type { DisplayOptions } from './e2e/support/fixtures';

const port = Number(process.env.PREVIEW_PORT ?? 8082);

const PHONE_VIEWPORT = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'small-light': { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  'small-dark': { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  'large-text-light': { colorScheme: 'light', viewport: { width: 360, height: 844 }, textScale: 2 },
  'large-text-dark': { colorScheme: 'dark', viewport: { width: 360, height: 844 }, textScale: 2 },
} as const;

export default defineConfig<DisplayOptions>({
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  globalSetup: './e2e/support/globalSetup.ts',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, variant]) => ({
      name,
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' as const },
        ...variant,
      },
    })),
  ],
  webServer: {
    command: `npm start --workspace dev -- --port ${port} ${process.env.PREVIEW_FLAGS ?? ''}`,
    port,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
