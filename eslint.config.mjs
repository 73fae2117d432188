import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer may import only the layers listed after it. */
const LAYERS = [
  'src/app',
  'src/features',
  'src/entities',
  'src/shared',
  'src/components',
  'contract',
];

const PHONE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-voice/*',
  'react-native-background-fetch',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-*',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-pdf-thumbnail',
  'react-native-permissions',
  'react-native-quick-*',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera*',
];

const featureNames = readdirSync(new URL('src/features', import.meta.url));

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' > ')}.`,
  })),
  ...featureNames.map(featureName => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [featureName],
    message: 'A feature never imports another. Move shared code down a layer.',
  })),
  {
    target: LAYERS,
    from: 'src/device',
    message: 'Only entry points import device adapters. Use useServices().',
  },
  {
    target: 'src/device',
    from: ['src/app', 'src/features', 'src/entities'],
    message: 'An adapter holds no domain logic.',
  },
  {
    target: ['src', 'contract', 'server', 'index.js'],
    from: ['dev', 'test'],
    message: 'Product code never imports dev/ or test/.',
  },
  {target: 'server', from: 'src', message: 'Share code through contract/.'},
  {
    target: ['src', 'contract'],
    from: 'server',
    message: 'Share code through contract/.',
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', '.cache', '**/build', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
      'import-x/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{pattern: '@{,contract}/**', group: 'internal'}],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  {
    files: ['{src,contract,server,dev}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The index bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [
            {
              group: PHONE_ONLY_PACKAGES,
              message: 'Only src/device imports a phone-only library.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**'],
    plugins: {jest},
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect*', '**.expect*']},
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
