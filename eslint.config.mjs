import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const TOOLING = ['dev', 'test', 'bench'];
const DEVICE = ['platform', 'modules'];
const UI = ['screens', 'components', 'hooks', 'navigation', 'theme'];

const FRAMEWORK_PACKAGES = {
  regex: '^(react$|react-native|@react-|expo|@expo|@shopify|@gorhom)',
  message: 'This layer is independent of React Native and Expo.',
};
const DEVICE_PACKAGES = {
  regex:
    '^(expo-(audio|constants|document-picker|file-system|haptics|keep-awake|linking|secure-store|sharing)|react-native-tcp-socket|@react-native-async-storage)',
  message: 'Only src/platform imports device APIs.',
};
const NODE_PACKAGES = { regex: '^node:', message: 'Hermes has no Node modules.' };

/** Forbids `files` to import from `directories` and from the packages in `packagePatterns`. */
function restrictImports(files, directories, packagePatterns) {
  const directoryPattern = {
    regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
    message: 'Imports run downward: screens, store, services, core. See docs/architecture.md.',
  };
  const patterns = [directoryPattern, NODE_PACKAGES, ...packagePatterns];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['ios', 'android', 'screenshots', '**/dist', '**/.expo', '**/test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks, 'import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs}'],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports('src/**', [...TOOLING, ...DEVICE], [DEVICE_PACKAGES]),
  restrictImports('src/platform/**', [...TOOLING, ...UI, 'store'], []),
  restrictImports('src/store/**', [...TOOLING, ...DEVICE, ...UI], [FRAMEWORK_PACKAGES]),
  restrictImports('src/services/**', [...TOOLING, ...DEVICE, ...UI, 'store'], [FRAMEWORK_PACKAGES]),
  restrictImports(
    'src/core/**',
    [...TOOLING, ...DEVICE, ...UI, 'store', 'services'],
    [FRAMEWORK_PACKAGES],
  ),
);
