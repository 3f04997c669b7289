import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';

export default defineConfig(testConfig, {
  testMatch: '*.scenes.ts',
  fullyParallel: true,
  globalSetup: './support/setUpScreenshots.ts',
  outputDir: '../build/screenshot-results',
});
