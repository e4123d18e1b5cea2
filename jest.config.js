const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: ['/node_modules/(?!d3-)'],
};

const frontendProject = {
  rootDir: 'app/frontend',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** Actions and repositories import no React Native, so they run once, in plain Node. */
const DATA_LAYER_TESTS = '/src/(actions|db)/.*\\.test\\.ts$';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

module.exports = {
  // The first test of a screen suite also transforms the app when the cache is cold.
  testTimeout: 120_000,
  // The default reserves a core, which halves the speed on two.
  maxWorkers: '100%',
  projects: [
    { ...nodeProject, displayName: 'core', roots: ['<rootDir>/app/core'] },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/{app,dev}/functions/**/*.test.ts'],
    },
    { ...nodeProject, ...frontendProject, displayName: 'data', testRegex: DATA_LAYER_TESTS },
    ...['ios', 'android'].map((platform) => ({
      ...frontendProject,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
      transform: {
        '\\.mjs$': '@swc/jest',
        '\\.[jt]sx?$': [
          'babel-jest',
          { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
      testPathIgnorePatterns: ['/node_modules/', DATA_LAYER_TESTS],
    })),
  ],
};
