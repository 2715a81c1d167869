import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, type Page } from '@playwright/test';

/** Starts backend/dev/canned_socket_server.py and points the sockets of `page` at it. */
export async function startCannedSocketServer(page: Page) {
  const command = ['-C', 'backend', 'run', 'python', '-m', 'dev.canned_socket_server'];
  const server = spawn('poetry', command, {
    cwd: `${__dirname}/../../..`,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const serverExit = once(server, 'exit');
  const [url] = await once(createInterface(server.stdout), 'line');

  await page.addInitScript((port) => {
    window.WebSocket = class extends WebSocket {
      constructor(apiUrl: string | URL) {
        super(Object.assign(new URL(apiUrl), { port }));
      }
    };
  }, new URL(url).port);

  return {
    /** Waits until the app has connected. */
    async emitEvent(name: string) {
      const sendEvent = () => fetch(`${url}/events/${name}`, { method: 'POST' });
      await expect.poll(async () => (await sendEvent()).status).toBe(204);
    },
    async stop() {
      server.kill();
      await serverExit;
    },
  };
}
