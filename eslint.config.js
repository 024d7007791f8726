const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_AND_TEST = ['**/dev/**', '**/test/**', '**/bench/**'];
const APP = ['@/*', '**/src/**'];
const SERVER = ['**/server/**'];
const NODE = ['node:*'];
const REACT = ['react', 'react-*', '@react-*/*', 'jotai'];
const NATIVE_MODULES = [
  '**/device/native/**',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@sayem314/*',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-sensors',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
];

function forbidImports(files, group) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] },
  };
}

module.exports = [
  { ignores: ['.dev', 'android', 'dist', 'ios', 'test-results'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/**'],
    rules: { 'no-console': 'error', 'react-native/no-color-literals': 'error' },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { __filename: 'readonly' } },
  },
  forbidImports(['index.js'], [...DEV_AND_TEST, ...SERVER]),
  forbidImports(
    ['App.tsx', 'src/**'],
    [...DEV_AND_TEST, ...SERVER, ...NODE, ...NATIVE_MODULES],
  ),
  forbidImports(
    ['src/device/native/**'],
    [...DEV_AND_TEST, ...SERVER, ...NODE],
  ),
  forbidImports(['server/**'], [...DEV_AND_TEST, ...APP, ...REACT]),
  forbidImports(
    ['domain/**'],
    [...DEV_AND_TEST, ...APP, ...SERVER, ...NODE, ...REACT],
  ),
];
