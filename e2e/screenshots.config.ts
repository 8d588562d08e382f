import { defineConfig } from '@playwright/test';
import journeys from './playwright.config.ts';

export default defineConfig(journeys, {
  testMatch: 'screenshots.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 1.5 },
});
