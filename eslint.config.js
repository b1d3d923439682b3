const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const lingui = require('eslint-plugin-lingui');

/** A layer may import only from layers that come after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'controllers',
  'services',
  'reports',
  'chart',
  'text',
  'csv',
  'records',
  'growth',
  'styles',
];
const PURE_LAYERS = LAYERS.slice(LAYERS.indexOf('reports'));

const NO_TOOLING = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|e2e|bench|scripts)/',
  message: 'App source must not import development code.',
};
const NO_DEVICE_SERVICES = {
  regex: '^\\.{1,2}/(.*/)?device(/|$)',
  message: 'Only an entry point imports services/device.',
};
const NO_FRAMEWORK = {
  regex: '^@?(react|expo)',
  message: 'Pure directories must not import React or Expo.',
};

const NO_MESSAGES = {
  regex: '^@lingui/',
  message: 'Layers below text/ return codes and numbers, never sentences.',
};

const layerConfigs = LAYERS.map((layer, layerIndex) => {
  const patterns = [NO_TOOLING, NO_DEVICE_SERVICES];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^(\\.\\./)+(${LAYERS.slice(0, layerIndex).join('|')})/`,
      message: `src/${layer} must not import from a layer above it.`,
    });
  }
  if (layerIndex > LAYERS.indexOf('text')) patterns.push(NO_MESSAGES);
  if (PURE_LAYERS.includes(layer) || layer === 'controllers') patterns.push(NO_FRAMEWORK);
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'coverage/',
      'src/text/catalogs/',
      'test-results/',
    ],
  },
  expoConfig,
  prettierConfig,
  {
    rules: { 'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }] },
  },
  ...layerConfigs,
  {
    files: ['App.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, NO_DEVICE_SERVICES] }] },
  },
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING] }] },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/{navigation,screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color role from src/styles instead of a color literal.',
        },
        {
          selector:
            'JSXElement:not([openingElement.name.name=/Text$/]) > JSXExpressionContainer > Literal',
          message: 'On a phone, text outside a Text component is an error.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    // These layers return codes and numbers; their strings are file formats and developer errors.
    ignores: ['src/{growth,records,csv,styles}/**'],
    plugins: { lingui },
    rules: {
      'lingui/no-expression-in-message': 'error',
      'lingui/t-call-in-function': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Identifiers, keys, paths and unit symbols: one token that is not a capitalized word.
          ignore: ['^(?![A-Z][a-z]+[.?!…]?$)\\S+$'],
          ignoreNames: [
            'name',
            'screen',
            'tabName',
            'phase',
            'Authorization',

            { regex: { pattern: '_DIRECTORY$' } },
          ],
          ignoreFunctions: ['Error', 'RangeError', 'Directory', '*.navigate', 'StackActions.popTo'],
        },
      ],
    },
  },
  // The benchmark installs the peer chart's dependencies on demand.
  { files: ['bench/peer/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
