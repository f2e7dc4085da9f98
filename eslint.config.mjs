import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'expo-image-manipulator',
  'react-native-biometrics',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-pdf',
  'react-native-share',
];

function restrictLayerImports(layer, forbiddenLayers) {
  const patterns = [
    {
      group: forbiddenLayers.map(name => `@/${name}/*`),
      message: 'Imports point downward only: app, features, entities, shared.',
    },
    {group: ['../../*'], message: 'Use the @/ prefix outside the current feature.'},
    {group: ['**/dev/*', '**/test/*'], message: 'src/ never imports dev/ or test/.'},
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import lucide-react-native/icons/<name>; the barrel adds every icon to the bundle.',
    },
  ];
  if (layer !== 'native') {
    patterns.push({group: NATIVE_LIBRARIES, message: 'Use the service from useServices().'});
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

export default defineConfig(
  {ignores: ['android', 'ios', 'server', '**/dist', '**/.expo', 'src/shared/api/generated']},
  js.configs.recommended,
  {
    files: ['**/*.config.js'],
    languageOptions: {sourceType: 'commonjs', globals: {__dirname: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked, tseslint.configs.strict],
    plugins: {'react-hooks': reactHooks},
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'e2e/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  restrictLayerImports('app', ['native']),
  restrictLayerImports('features', ['native', 'app', 'features']),
  restrictLayerImports('entities', ['native', 'app', 'features']),
  restrictLayerImports('shared', ['native', 'app', 'features', 'entities']),
  restrictLayerImports('native', ['app', 'features', 'entities']),
  {
    // Response bodies and matchers are untyped, and tests need no annotations.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
