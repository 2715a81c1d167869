// Exports the dev entry for the browser into frontend/dev/dist, unless its sources are unchanged.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const HASH_PATH = 'frontend/dev/dist/source-hash';
const SOURCES = ['package-lock.json', 'frontend', ':!frontend/e2e', ':!*.test.ts', ':!*.test.tsx'];

function hashSources() {
  const gitArgs = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...SOURCES];
  const paths = execFileSync('git', gitArgs, { encoding: 'utf8' }).split('\0');
  const hash = createHash('sha256');
  for (const path of paths.filter(existsSync).sort()) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

const sourceHash = hashSources();
if (!existsSync(HASH_PATH) || readFileSync(HASH_PATH, 'utf8') !== sourceHash) {
  execFileSync('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: 'frontend/dev',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  writeFileSync(HASH_PATH, sourceHash);
}
