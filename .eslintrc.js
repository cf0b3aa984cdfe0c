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

/** Node.js has these, so tests pass with them, and the app then throws on a phone. */
const MISSING_FROM_HERMES = {
  globals: [
    'AggregateError',
    'Atomics',
    'document',
    'Event',
    'EventTarget',
    'FinalizationRegistry',
    'Iterator',
    'process',
    'SharedArrayBuffer',
    // These would reach a missing global indirectly.
    'global',
    'globalThis',
    'window',
  ],
  staticMembers: {
    AbortSignal: ['abort', 'any', 'timeout'],
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try', 'withResolvers'],
    URL: ['canParse', 'parse'],
  },
  methods: [
    'formatRange',
    'formatRangeToParts',
    'isWellFormed',
    'throwIfAborted',
    'toSorted',
    'toWellFormed',
  ],
};
const HERMES_MESSAGE = 'React Native with Hermes does not provide this API.';

const hermesRules = {
  // Refuses every other Node.js and browser global, such as crypto, TextDecoder and structuredClone.
  'no-undef': 'error',
  'no-restricted-globals': [
    'error',
    ...MISSING_FROM_HERMES.globals.map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_FROM_HERMES.staticMembers).flatMap(
      ([object, properties]) =>
        properties.map(property => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
    ),
    ...MISSING_FROM_HERMES.methods.map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
};

const RESTRICTED_VIEW_SYNTAX = [
  {
    selector:
      'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name=/^(KeyboardAvoidingView|Modal)$/]',
    message: 'Use the component in useDependencies().views.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="FlatList"]:not(:has(JSXAttribute[name.name="removeClippedSubviews"][value.expression.value=false]))',
    message:
      'Set removeClippedSubviews={false}: Android closes a sheet when the keyboard clips the row that contains it.',
  },
];

const DATE_FNS_INDEXES = ['date-fns', 'date-fns/fp', 'date-fns/locale'].map(
  name => ({
    name,
    message:
      'Import one function or locale, such as date-fns/addDays: Metro bundles every module that an index exports.',
  }),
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
      rules: {
        'no-restricted-imports': ['error', { paths: DATE_FNS_INDEXES }],
      },
    },
    {
      files: ['App.tsx', 'domain/**', 'src/**'],
      excludedFiles: ['src/services/**', 'src/platform/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: DATE_FNS_INDEXES, patterns: ['firebase', 'firebase-*'] },
        ],
      },
    },
    {
      files: ['App.tsx', 'domain/**', 'src/**'],
      globals: {
        AbortSignal: 'readonly',
        atob: 'readonly',
        btoa: 'readonly',
        TextEncoder: 'readonly',
      },
      rules: hermesRules,
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/platform/native/views/Modal.tsx'],
      rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_VIEW_SYNTAX] },
    },
    {
      files: ['test/**'],
      env: { es2021: true, jest: true, node: true },
      // tsc does not check the tests.
      rules: { 'no-undef': 'error' },
    },
  ],
};
