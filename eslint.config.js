const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const IMPLEMENTATION_IMPORTS = [
  {
    regex: '^(\\.\\./)+(dev|test|tools)/',
    message: 'src/ must not import dev/, test/ or tools/.',
  },
  {
    regex:
      '^(react-native-audio-api|expo-(file-system|sharing|document-picker|keep-awake|haptics|network))',
    message: 'Device libraries belong in an adapter under dev/, behind src/services.',
  },
];

function restrictImports(files, extraPatterns = []) {
  const patterns = [...IMPLEMENTATION_IMPORTS, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';
const hermesRules = {
  files: ['src/**', 'dev/**'],
  ignores: [...TEST_FILES, 'dev/browser/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['WebAssembly', 'SharedArrayBuffer', 'Atomics'].map((name) => ({
        name,
        message: HERMES_MESSAGE,
      })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'ImportDeclaration[source.value="d3-array"] ImportSpecifier[imported.name=/^(median|quantile)$/]',
        message:
          'It builds a typed array from an iterator, which is empty on Hermes. Use quantileSorted.',
      },
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'Locale' },
      ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
    ],
  },
};

module.exports = defineConfig([
  globalIgnores(['dist', 'build', '.cache', '.expo', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    // tsc checks these, and the rules parse every imported package to repeat that work.
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...TEST_FILES, 'test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    // The package is added only on a machine with a phone toolchain.
    files: ['test/acceptance/detox/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^detox$'] }] },
  },
  restrictImports(['src/**']),
  restrictImports(
    ['src/tempo/**'],
    [
      {
        regex: '^((\\.\\./)+(app|features|i18n|services|skins|storage|ui)/|react|expo|@reduxjs)',
        message: 'src/tempo must not import the app or React.',
      },
    ],
  ),
  restrictImports(
    ['src/{ui,skins,services,storage,i18n}/**'],
    [
      {
        regex: '^((\\.\\./)+(app|features)/|react-redux)',
        message: 'Shared modules must not import a feature or the store.',
      },
    ],
  ),
  hermesRules,
]);
