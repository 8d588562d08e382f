import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

// These load every imported package. The compiler and dependency-cruiser make the same checks faster.
const IMPORT_RULES_CHECKED_ELSEWHERE = [
  'import/default',
  'import/export',
  'import/named',
  'import/namespace',
  'import/no-named-as-default',
  'import/no-named-as-default-member',
  'import/no-unresolved',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '.cache/',
    '.data/',
    'app/{.expo,ios,android}/',
    '**/test-results/',
    '**/playwright-report/',
  ]),
  { linterOptions: { noInlineConfig: true } },
  {
    files: ['app/**'],
    extends: [expo],
    rules: Object.fromEntries(IMPORT_RULES_CHECKED_ELSEWHERE.map((rule) => [rule, 'off'])),
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    extends: [js.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Metro loads assets, and Jest its mocks, with require().
    files: ['app/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$', 'mock', 'jest'] }],
    },
  },
  {
    files: ['app/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'A browser ignores a space outside Text, but on a phone it is an error.',
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/config.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only config.ts reads the environment.' },
      ],
    },
  },
);
