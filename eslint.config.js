const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'src/hooks', 'context', 'src/utils', 'src/data'];
const ENTRY_FILES = ['index.ts', 'App.tsx'];
const SHIPPED_FILES = [...ENTRY_FILES, ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  { target: [...ENTRY_FILES, ...LAYERS], from: ['dev', 'tests'], message: 'dev/ and tests/ do not ship.' },
  {
    target: 'src/utils',
    from: 'src/data',
    except: ['./schemas', './catalog', './themes.ts'],
    message: 'src/utils imports only schemas, themes and the catalog from src/data.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '{,dev/}{android,ios}', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted; sort a copy.' },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
          object: 'Intl',
          property,
          message: `Hermes lacks Intl.${property}.`,
        })),
        { object: 'process', property: 'env', message: 'Shipped code has no environment branch.' },
        { property: 'toLocaleLowerCase', message: 'Turkish lowercases INTEL to ıntel; use foldText.' },
      ],
    },
  },
  {
    files: ['src/utils/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'src/utils runs under plain Node.' }] },
      ],
    },
  },
  // The only module that chooses its imports at run time.
  { files: ['dev/createDevServices.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
