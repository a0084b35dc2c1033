import { defineConfig } from '@playwright/test'

import { chromiumLaunchOptions } from './scripts/support/chromiumLaunchOptions.mjs'

const PORT = Number(process.env.PREVIEW_PORT ?? 8099)

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    // Two clicks on one point within 300 ms would be a double tap.
    launchOptions: { ...chromiumLaunchOptions, slowMo: 300 },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
  },
  projects: [
    { name: 'checks', testIgnore: 'screenshots.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.spec.js', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    port: PORT,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    env: { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
})
