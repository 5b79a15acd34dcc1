const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of `src` that each directory may import. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'queries', 'operations', 'ui', 'i18n', 'services', 'domain'],
  features: ['queries', 'operations', 'ui', 'i18n', 'services', 'domain'],
  queries: ['operations', 'database', 'i18n', 'services', 'domain'],
  operations: ['database', 'i18n', 'services', 'domain'],
  database: ['services', 'domain'],
  adapters: ['services', 'domain'],
  ui: ['i18n', 'services', 'domain'],
  i18n: ['domain'],
  services: ['domain'],
  domain: [],
};

const DEVICE_LIBRARIES = [
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-document-scanner-plugin',
  'react-native-pdf',
  'react-native-quick-crypto',
  'react-native-share',
];

const HERMES_MISSING_METHODS = ['toSorted', 'groupBy'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers, 'routes.ts'].map((name) => `./${name}`),
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'coverage']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': ['error', { 'newlines-between': 'always', alphabetize: { order: 'asc' } }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_METHODS.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: './src/*.{ts,tsx}', from: './src/adapters' },
            { target: './src', from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_LIBRARIES, message: 'Reach the device through Services.' }] },
      ],
    },
  },
]);
