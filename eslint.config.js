const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const DEVELOPMENT_MODULES = ['@dev/*', '@tests/*', '**/dev/**', '**/tests/**'];
const SERVER_MODULES = ['**/server/**', 'firebase-admin*', 'firebase-functions*'];
const UI_MODULES = ['@/screens/*', '@/components/*', '@/hooks/*', '@/navigation/*'];
const FIREBASE_MODULES = ['firebase', 'firebase/*'];
const PLATFORM_MODULES = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', ...FIREBASE_MODULES];

/** Forbids `modules`, and all development code, in the non-test files that match `files`. */
function restrictImports(files, modules) {
  const message = 'This import breaks the dependency direction in docs/architecture.md.';
  const patterns = [{ group: [...DEVELOPMENT_MODULES, ...modules], message }];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The type checker reports these faults, and these rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: {
      'import/internal-regex': '^@(shared|dev|tests)?/',
      'import/resolver': { typescript: true },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  restrictImports(['client/**'], SERVER_MODULES),
  restrictImports(['client/screens/**'], [...SERVER_MODULES, ...FIREBASE_MODULES, 'expo-*']),
  restrictImports(['client/stores/**'], [...SERVER_MODULES, ...UI_MODULES, ...PLATFORM_MODULES]),
  restrictImports(
    ['client/domain/**'],
    [...SERVER_MODULES, ...UI_MODULES, ...PLATFORM_MODULES, '@/stores/*', '@/services/*'],
  ),
  restrictImports(['shared/**'], [...SERVER_MODULES, ...PLATFORM_MODULES, '@/*', '**/client/**']),
  restrictImports(['server/**'], ['@/*', '**/client/**']),
]);
