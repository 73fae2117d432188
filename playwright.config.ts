import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/node/chromium';

const port = process.env.E2E_PORT ?? '5273';
const baseURL = `http://127.0.0.1:${port}`;
const previewCommand =
  'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `node --import tsx test/e2e/support/runWithDatabase.ts "${previewCommand}"`,
    url: baseURL,
    // All tests call the server from one address.
    env: {PORT: port, CALLER_LIMIT_FACTOR: '1000'},
    gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
    timeout: 300_000,
  },
});
