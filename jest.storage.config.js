const { projects, testTimeout } = require('./jest.config');

/** The tests that need an S3-compatible server. Run them with `npm run test:storage`. */
module.exports = {
  ...projects.find(project => project.displayName === 'server'),
  displayName: 'storage',
  testMatch: ['<rootDir>/test/storage/**/*.test.ts'],
  testTimeout,
};
