import { defineConfig } from '@playwright/test';

import { API_URL, CHROMIUM_PATH, FAKE_PAYMENT_PORT, PREVIEW_PORT, SERVER_ENVIRONMENT } from './e2e/support/environment';
import { SMALL_VIEWPORT } from './e2e/support/screenshots';

const serverOptions = {
  env: SERVER_ENVIRONMENT,
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

export default defineConfig({
  timeout: 150_000,
  expect: { timeout: 20_000 },
  workers: 1,
  retries: process.env.CI ? 2 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts.
    launchOptions: { executablePath: CHROMIUM_PATH, args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: `${__dirname}/e2e`, testIgnore: '**/screenshots/**' },
    { name: 'benchmark', testDir: `${__dirname}/e2e`, testMatch: '*.benchmark.ts', timeout: 900_000 },
    {
      name: 'screenshots',
      testDir: `${__dirname}/e2e/screenshots`,
      timeout: 900_000,
      use: { viewport: SMALL_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run -s manage -- prepare_database --reset && poetry -C server run python -m dev.api',
      url: `${API_URL}/health`,
    },
    { ...serverOptions, command: 'npm run -s dev:worker' },
    { ...serverOptions, command: 'npm run -s dev:payments', port: FAKE_PAYMENT_PORT },
    {
      command: `serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      port: PREVIEW_PORT,
    },
  ],
});
