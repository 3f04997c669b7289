import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'packages/*/test/**'];
const SHIPPED_FILES = ['src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@rondo/video-encoder',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-permissions',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-vision-camera',
];

const featureZones = readdirSync(new URL('src/ui/features', import.meta.url)).map(feature => ({
  target: `./src/ui/features/${feature}`,
  from: './src/ui/features',
  except: [`./${feature}`],
  message: 'Features share code through src/ui/shared.',
}));

const layerZones = [
  { target: ['./src', './packages'], from: ['./dev', './e2e', './server'] },
  { target: './packages', from: './src' },
  { target: './src/device', from: ['./src/data', './src/ui'] },
  { target: './src/data', from: ['./src/ui', './src/device/native'] },
  { target: './src/ui', from: './src/device/native' },
  { target: './src/ui/shared', from: ['./src/ui/features', './src/ui/app'] },
  { target: './src/ui/features', from: './src/ui/app' },
];

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'server', '**/nitrogen', '**/*.generated.ts'] },
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/device/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_ONLY_LIBRARIES.map(name => ({ name, message: 'Use it through DeviceServices.' })),
        {
          name: 'react-native',
          importNames: ['StatusBar'],
          message: "It has no effect from iOS 27. Use the navigator's statusBarStyle and statusBarHidden options.",
        },
      ],
    },
  },
  {
    files: ['src/ui/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/ui/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i], TemplateElement[value.raw=/#[0-9a-f]{6}|rgba?\\(/i]',
          message: 'Colour literals belong in src/ui/shared/theme.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: { __dirname: 'readonly', module: 'writable', require: 'readonly', URL: 'readonly' },
    },
  },
);
