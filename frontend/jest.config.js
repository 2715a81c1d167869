const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '.*react-native',
  '@?expo',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'marked',
  'github-slugger',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which halves the speed of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a file also transforms its imports when the cache is cold.
  testTimeout: 60_000,
};
