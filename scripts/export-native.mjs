// Compiles the production entry to Hermes bytecode and checks what the bundles hold.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 8_000_000;
const PRODUCTION_ENTRY_PATTERN = /(^|\/)frontend\/index\.tsx$/;
const NON_PRODUCT_PATTERN = /(^|\/)frontend\/(dev|e2e|.*testing)\/|\.test\.tsx?$/;

function findProblems(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${bundlePath}: ${size} bytes from ${sources.length} modules`);
  return [
    !bundlePath.endsWith('.hbc') && 'is not Hermes bytecode',
    size > MAX_BUNDLE_BYTES && `exceeds ${MAX_BUNDLE_BYTES} bytes`,
    !sources.some((source) => PRODUCTION_ENTRY_PATTERN.test(source)) && 'lacks frontend/index.tsx',
    ...sources.map((source) => NON_PRODUCT_PATTERN.test(source) && `contains ${source}`),
  ]
    .filter(Boolean)
    .map((problem) => `${bundlePath} ${problem}`);
}

const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformArgs, '--source-maps'], {
  cwd: 'frontend',
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

const { fileMetadata } = JSON.parse(readFileSync('frontend/dist/metadata.json', 'utf8'));
const problems = PLATFORMS.flatMap((platform) =>
  findProblems(`frontend/dist/${fileMetadata[platform].bundle}`),
);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
