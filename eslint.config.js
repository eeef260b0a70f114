const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const FEATURE_LEVELS = [
  ['preferences', 'location', 'map', 'routing', 'search', 'health', 'liveStatus'],
  ['elevation', 'weather', 'pois', 'offline'],
  ['planner', 'discover', 'library', 'history'],
  ['ride'],
  ['routeReady', 'home', 'settings'],
];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

const MISSING_IN_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted)$/]',
  // Iterator helpers, as in `map.values().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]' +
    '[property.name=/^(map|filter|flatMap|some|every|find|forEach|reduce|take|drop|toArray)$/]',
].map((selector) => ({ selector, message: 'The types allow this, but the phones’ engine lacks it.' }));

const ban = (regex, message) => ({ regex, message });
const aboveFeatures = ban('^@(navigation|bootstrap|tools|test)/', 'Imports run one way.');
const intoFeature = ban('^@features/[^/]+/', 'Reach a feature through its index.');
const intoCore = ban('^@core/[^/]+/', 'Reach a part of core through its index.');

const imports = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [ban('^\\.\\./\\.\\./', 'Use an alias across folders.'), ...patterns] },
    ],
  },
});

const featureImports = FEATURE_LEVELS.flatMap((level, index) => {
  const notLower = ban(
    `^@features/(${FEATURE_LEVELS.slice(index).flat().join('|')})$`,
    'A feature uses only features of a lower level.',
  );
  return level.map((name) => imports(`src/features/${name}`, aboveFeatures, intoFeature, intoCore, notLower));
});

module.exports = defineConfig([
  { ignores: ['dist', 'public', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type checker covers these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            {
              pattern: '@{root,assets,core,shared,features,navigation,bootstrap,test,tools}/**',
              group: 'internal',
            },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  { files: ['src/**'], ignores: TESTS, rules: { 'no-restricted-syntax': ['error', ...MISSING_IN_HERMES] } },
  { files: ['*.js', '**/*.mjs', 'plugins/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
  imports(
    'src/core',
    aboveFeatures,
    ban('^(@shared/|@features/|react|@react-|@?expo|zustand|node:)', 'Core is plain TypeScript.'),
  ),
  {
    files: ['src/core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
  imports('src/shared', aboveFeatures, intoCore, ban('^@features/', 'Shared code knows no feature.')),
  ...featureImports,
  imports('src/navigation', intoFeature, intoCore, ban('^@bootstrap/', 'Imports run one way.')),
  imports('src/bootstrap', intoFeature, intoCore),
]);
