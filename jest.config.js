const os = require('node:os');

// The phone's time zone in every test. It differs from UTC in summer, and from each governorate's.
process.env.TZ = 'Europe/London';

/** Packages that publish ES modules, JSX or Flow, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@exodus/bytes',
  '@sentry',
  'standard-navigation',
  'p-timeout',
  'supercluster',
  'kdbush',
];

const commonConfig = {
  modulePathIgnorePatterns: [
    '<rootDir>/functions/lib',
    '<rootDir>/dev/functions/lib',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

/** The peak of one worker with its emulators, and a margin. */
const WORKER_MEMORY_BYTES = 4 * 1024 ** 3;

/** Leaves one core for the emulators. */
function getDefaultWorkerCount() {
  const coreLimit = os.availableParallelism() - 1;
  const memoryLimit = Math.floor(os.totalmem() / WORKER_MEMORY_BYTES);
  return Math.max(1, Math.min(coreLimit, memoryLimit));
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: getDefaultWorkerCount(),
  // A worker retains memory after each test file, so it restarts before its heap is exhausted.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/test/{domain,functions,rules,scripts}/**/*.test.ts',
      ],
    },
    {
      ...commonConfig,
      displayName: 'app',
      preset: 'react-native',
      setupFilesAfterEnv: ['<rootDir>/test/fixtures/setUpScreenTests.ts'],
      testEnvironment: '<rootDir>/test/fixtures/AppTestEnvironment.js',
      testEnvironmentOptions: {
        customExportConditions: ['node', 'require', 'react-native'],
      },
      testMatch: [
        '<rootDir>/test/{acceptance,app,platform,screens}/**/*.test.{ts,tsx}',
      ],
    },
  ],
};
