import {execFileSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import type {TestOptions} from './e2e/support/fixtures';
import {HOST_PORT, HOST_URL} from './e2e/support/host';

/** Set PREVIEW_URL to test a running `npm run preview` instead of a fresh export. */
const previewUrl = process.env.PREVIEW_URL;
const startHostCommand = 'npm run e2e:host --prefix server';

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  timeout: 150_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? HOST_URL,
    actionTimeout: 20_000,
    viewport: {width: Number(process.env.VIEWPORT_WIDTH ?? 390), height: 844},
    locale: 'en-AU',
    // Not Sydney, so that any use of the device's time zone shows.
    timezoneId: 'Australia/Perth',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.screens.ts', timeout: 300_000, use: {dataSet: 'demo'}},
    {name: 'bench', testMatch: '*.bench.ts', timeout: 600_000, use: {actionTimeout: 60_000}},
  ],
  webServer: {
    command: previewUrl ? startHostCommand : `npm run preview:export && ${startHostCommand}`,
    env: {E2E_PORT: String(HOST_PORT)},
    port: HOST_PORT,
    timeout: 600_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
  },
});
