import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { API_PORT, DATABASE_URL } from './environment';

const PORT = String(Number(API_PORT) + 2);
const STARTUP_TIMEOUT_MS = 60_000;

export const EMPTY_API_URL = `http://127.0.0.1:${PORT}`;

function isApiReady(): Promise<boolean> {
  return fetch(`${EMPTY_API_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a second dev API whose database holds only an invitation. Returns its stop function. */
export async function startEmptyApi(adminEmail: string) {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += '_empty';
  const devCommand = ['python', '-m', 'dev', '--reset', '--invite-admin', adminEmail];
  const server = spawn('poetry', ['-C', 'backend', 'run', ...devCommand], {
    cwd: `${__dirname}/../../..`,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT,
      DATABASE_URL: databaseUrl.href,
      LOG_LEVEL: 'WARNING',
    },
  });
  const serverExit = once(server, 'exit');
  async function stopApi() {
    server.kill();
    await serverExit;
  }
  try {
    await expect.poll(isApiReady, { timeout: STARTUP_TIMEOUT_MS, intervals: [250] }).toBe(true);
  } catch (error) {
    await stopApi();
    throw error;
  }
  return stopApi;
}
