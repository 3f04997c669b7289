import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/setUpTests.ts',
  outputDir: '../build/e2e-results',
  forbidOnly: true,
  workers: 2,
  // The report lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--font-render-hinting=none'] },
  },
});
