// Starts the dev API, which prints its address and the test logins, then Expo in this terminal.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const apiPort = process.env.PORT ?? '8000';
const apiUrl = `http://127.0.0.1:${apiPort}`;
const children = [];

function stopAll(exitCode) {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(command, args, options) {
  const child = spawn(command, args, options);
  child.on('error', (error) => {
    console.error(`Cannot run ${command}: ${error.message}`);
    stopAll(1);
  });
  child.on('exit', (exitCode) => stopAll(exitCode ?? 1));
  children.push(child);
}

function isApiReady() {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

startProcess('poetry', ['-C', 'backend', 'run', 'python', '-m', 'dev'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  // A log line for each request would scroll the QR code away.
  env: { LOG_LEVEL: 'WARNING', ...process.env },
});
while (!(await isApiReady())) {
  await sleep(300);
}

console.log('App: scan the QR code with a phone on this network, or press w for the browser');

// --offline keeps Expo from contacting its hosted service; the local network still works.
startProcess('expo', ['start', '--offline', ...process.argv.slice(2)], {
  cwd: 'frontend/dev',
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort },
});
