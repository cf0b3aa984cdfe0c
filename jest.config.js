// The phone's time zone in every test. It differs from UTC in summer, and from each governorate's.
process.env.TZ = 'Europe/London';

/** Packages that publish ES modules, JSX or Flow, which Babel must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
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

module.exports = {
  testTimeout: 60_000,
  // The tests share the emulators, so they run in one worker, which restarts before its heap is exhausted.
  maxWorkers: 1,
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
      testEnvironmentOptions: {
        customExportConditions: ['node', 'require', 'react-native'],
      },
      testMatch: [
        '<rootDir>/test/{acceptance,app,platform,screens}/**/*.test.{ts,tsx}',
      ],
    },
  ],
};
