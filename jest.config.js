const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
};

const frontendProject = {
  rootDir: 'app/frontend',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** Actions and repositories import no React Native, so they run once, in plain Node. */
const DATA_LAYER_TESTS = '<rootDir>/src/{actions,db}/**/*.test.ts';

module.exports = {
  // The first test of a screen suite also transforms the app when the cache is cold.
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'core', roots: ['<rootDir>/app/core'] },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/{app,dev}/functions/**/*.test.ts'],
    },
    { ...nodeProject, ...frontendProject, displayName: 'data', testMatch: [DATA_LAYER_TESTS] },
    ...['ios', 'android'].map((platform) => ({
      ...frontendProject,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}', `!${DATA_LAYER_TESTS}`],
    })),
  ],
};
