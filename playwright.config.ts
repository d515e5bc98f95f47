import {defineConfig} from '@playwright/test';
import {launchOptions} from './test/e2e/support/chromium';

// Not the port of `npm run dev`, so that both can run at once.
const port = process.env.PORT ?? '5174';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  forbidOnly: true,
  workers: 1,
  // The first test also waits for Vite to bundle the libraries.
  timeout: 300_000,
  expect: {timeout: 60_000},
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npx vite --config dev/vite.config.mts',
    env: {PORT: port, VITE_EMULATORS: 'test'},
    url: baseURL,
    timeout: 300_000,
  },
});
