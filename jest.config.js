module.exports = {
  projects: [
    {
      displayName: 'packages',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/*/src/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/server'],
    },
  ],
};
