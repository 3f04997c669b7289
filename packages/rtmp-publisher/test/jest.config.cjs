module.exports = {
  rootDir: '../../..',
  roots: ['<rootDir>/packages/rtmp-publisher'],
  testEnvironment: 'node',
  testMatch: ['<rootDir>/packages/rtmp-publisher/test/*.test.ts'],
  testTimeout: 90_000,
  verbose: true,
};
