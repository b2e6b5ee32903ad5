module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/server'],
  testMatch: ['<rootDir>/server/test/**/*.test.ts'],
  globalSetup: '<rootDir>/server/test/checkDatabase.ts',
  // Tests spawn server processes, and some wait for the server's own timeouts.
  testTimeout: 60_000,
  // Each server opens up to 10 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
};
