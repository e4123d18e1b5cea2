const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
};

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
  ],
};
