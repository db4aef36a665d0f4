// Directories of src/, highest first. A directory imports only from those after it.
const LAYERS = [
  'navigation',
  'sets',
  'programs',
  'machines',
  'settings',
  'components',
  'hooks',
  'lib',
  'services',
  'reports',
  'storage',
  'controller',
  'theme',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map(higherLayer => ({
    target: `src/${layer}`,
    from: `src/${higherLayer}`,
    except: higherLayer === 'navigation' ? ['./routes.ts'] : [],
  }))
);

const NATIVE_ONLY_PACKAGES = {
  group: [
    '@/lib/*',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-ble-plx',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-share',
  ],
  message: 'Only src/lib imports native-only packages. Use useServices().',
};

const REACT_PACKAGES = {
  group: ['react', 'react-native*', '@react-*', 'nativewind'],
  message: 'This directory must not depend on React or React Native.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const DOM_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage'];
const GLOBALS_MISSING_IN_HERMES = [
  'TextDecoder',
  'structuredClone',
  'FinalizationRegistry',
  'Buffer',
  'crypto',
];
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'groupBy', 'fromAsync', 'throwIfAborted', 'toBase64', 'fromBase64'].map(
    property => ({ property })
  ),
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'AbortSignal' },
  { object: 'signal', property: 'reason' },
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'android/', 'ios/', '!.eslintrc.js'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { typescript: { project: 'tsconfig.json' } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        pathGroups: [{ pattern: '@/**', group: 'internal' }],
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { zones: [{ target: 'src', from: ['dev', 'test', 'bench'] }, ...layerZones] },
        ],
        'no-restricted-globals': [
          'error',
          '__DEV__',
          ...NETWORK_GLOBALS,
          ...DOM_GLOBALS,
          ...GLOBALS_MISSING_IN_HERMES,
        ],
        'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_PACKAGES] }],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
            message:
              'NativeWind discards a style function on Android and iOS. Use active: classes.',
          },
        ],
      },
    },
    {
      files: ['src/{domain,controller,storage,reports}/**', 'src/theme/tokens.ts'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': ['error', { patterns: [NATIVE_ONLY_PACKAGES, REACT_PACKAGES] }],
      },
    },
    {
      files: ['src/lib/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            name: '@dr.pogodin/react-native-fs',
            importNames: ['downloadFile', 'uploadFiles'],
            message: 'The app makes no network requests.',
          },
        ],
      },
    },
    { files: TEST_FILES, env: { jest: true } },
  ],
};
