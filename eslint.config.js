const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** Directories under src/, highest layer first. A layer may not import from a higher one. */
const LAYERS = [['app'], ['components', 'hooks'], ['store'], ['api', 'services'], ['lib'], ['constants']];
const PURE_DIRECTORIES = ['lib', 'constants'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@test/*'],
  message: 'Production code must not import dev/ or test/.',
};
const IMPURE_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'],
  allowTypeImports: true,
  message: 'lib/ and constants/ must not depend on React or perform I/O.',
};
const HERMES_MESSAGE = 'Hermes does not implement this API: it passes in Jest and throws on a phone.';

function createLayerConfig(directory, higherDirectories) {
  const patterns = [
    DEV_IMPORTS,
    ...higherDirectories.map((higherDirectory) => ({
      group: [`@/${higherDirectory}/*`],
      // Every layer may use the generated API types.
      allowTypeImports: higherDirectory === 'api',
      message: `${directory}/ must not import the higher layer ${higherDirectory}/.`,
    })),
    ...(PURE_DIRECTORIES.includes(directory) ? [IMPURE_IMPORTS] : []),
  ];
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/public',
    'server',
    'playwright-report',
    'test-results',
    '**/*.json',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same errors, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/api/generated.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  LAYERS.flatMap((layer, layerIndex) =>
    layer.map((directory) => createLayerConfig(directory, LAYERS.slice(0, layerIndex).flat())),
  ),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },
]);
