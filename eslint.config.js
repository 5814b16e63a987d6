const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['contexts'],
  ['theme', 'i18n'],
  ['store'],
  ['storage'],
  ['services'],
  ['domain'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(1, index + 1).flat(),
}));
const navigationZones = [
  { target: LAYERS.slice(1, 4).flat(), from: './src/navigation', except: ['./types.ts'] },
  { target: LAYERS.slice(4).flat(), from: './src/navigation' },
];
const screenAreaZones = readdirSync('src/screens').map((area) => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
  message: 'Screen areas share screens by route and parts through src/components.',
}));
const productionZone = {
  target: ['./src', './App.tsx', './index.tsx'],
  from: ['./dev', './test', './bench', './scripts'],
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_METHODS = [
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const NETWORK_MESSAGE = 'The app makes no network call.';

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones.slice(1), ...navigationZones, ...screenAreaZones, productionZone] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        ...[
          'date-fns',
          'lucide-react-native',
          '@expo-google-fonts/inter',
          '@expo-google-fonts/fredoka',
        ].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by path; the package root adds every module to the bundle.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
        { selector: 'ImportSpecifier[imported.name=/PushToken/]', message: NETWORK_MESSAGE },
      ],
    },
  },
]);
