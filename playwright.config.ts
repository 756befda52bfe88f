import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'tests/benchmarks', timeout: 600_000 },
  ],
  webServer: {
    command: `sirv dev/dist --single --quiet --maxage 3600 --host 127.0.0.1 --port ${port}`,
    port,
  },
});
