import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from './scripts/programs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: chromiumLaunch() },
});
