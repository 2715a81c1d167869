import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  DEVICE_OPTIONS,
} from './e2e/support/environment';

const FIND_CHROMIUM =
  'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome';

export default defineConfig({
  // The tests share one database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...DEVICE_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: execSync(FIND_CHROMIUM, { encoding: 'utf8' }).trim() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.ts' },
  ],
  webServer: [
    {
      command: 'npm run dev:api -- --reset',
      cwd: '..',
      url: `${API_URL}/health`,
      env: {
        HOST: '127.0.0.1',
        PORT: API_PORT,
        DATABASE_URL,
        RATELIMIT_ENABLED: 'false',
        LOG_LEVEL: 'WARNING',
      },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: 'npm run build:preview && sirv frontend/dev/dist --single --quiet',
      cwd: '..',
      url: APP_URL,
      env: { HOST: '127.0.0.1', PORT: APP_PORT },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
