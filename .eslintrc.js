/** Application layers. A layer imports only the layers after it. */
const LAYERS = [
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./src/stores'],
  ['./src/services'],
  ['./src/platform'],
  ['./src/assets', './src/i18n', './src/theme', './src/utils'],
];

const layerZones = LAYERS.slice(0, -1).flatMap((directories, layerIndex) =>
  directories.map(directory => ({
    from: directory,
    target: LAYERS.slice(layerIndex + 1).flat(),
    except: directory === './src/navigation' ? ['./AppRouteParams.ts'] : [],
  })),
);

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['lib/', 'android/', 'ios/', 'coverage/', '!.*.js'],
  rules: {
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: [
              './App.tsx',
              './index.js',
              './src',
              './domain',
              './functions',
            ],
            from: ['./dev', './test', './bench', './scripts'],
          },
          { target: ['./domain', './functions'], from: './src' },
          { target: ['./domain', './src', './App.tsx'], from: './functions' },
          {
            target: [
              './App.tsx',
              ...LAYERS.flat().filter(
                directory => directory !== './src/platform',
              ),
            ],
            from: './src/platform/native',
            message: 'Only entry points import the phone implementations.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['App.tsx', 'domain/**', 'src/**'],
      excludedFiles: ['src/services/**', 'src/platform/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['firebase', 'firebase-*'] },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
