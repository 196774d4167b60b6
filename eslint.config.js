const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A layer may import the layers after it, never those before it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'features', 'store', 'context', 'hooks'],
  ['database', 'formats'],
  ['diagram'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const ABORT_MESSAGE = "React Native's AbortSignal does not implement this API.";

// These work in the browser preview and in Jest.
const IGNORED_PROPS = {
  ActivityIndicator: 'aria-label',
  ScrollView: 'aria-label',
  Text: 'aria-live',
};

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    languageOptions: {
      globals: {
        ...globals.es2021,
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**/*.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': [
        'error',
        { devDependencies: false },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './e2e', './bench'] },
            { target: './src/!(services)/**', from: './src/services' },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'document', 'navigator', 'window'],
      'no-restricted-syntax': [
        'error',
        ...Object.entries(IGNORED_PROPS).map(([component, prop]) => ({
          selector: `JSXOpeningElement[name.name="${component}"] > JSXAttribute[name.name="${prop}"]`,
          message: `React Native ignores ${prop} on ${component}.`,
        })),
        {
          selector:
            'MemberExpression[object.name="FONTS"][property.name="italic"]:not([id.name="ITALIC_STYLE"] *)',
          message: 'iOS also needs fontStyle. Use ITALIC_STYLE.',
        },
        {
          selector: 'Property[key.name="flexBasis"][value.value=/%$/]',
          message:
            'Yoga does not resolve a percentage flexBasis again after a rotation. Use width.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['formatRange', 'formatToParts', 'toSorted'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'throwIfAborted', message: ABORT_MESSAGE },
        { object: 'signal', property: 'reason', message: ABORT_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'RelativeTimeFormat',
          'Segmenter',
        ].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/{diagram,formats,database}/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'aria-label',
              'error',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
        },
      ],
    },
  },
  {
    files: ['*.js', '.*.js', '{bench,dev,e2e,scripts,test}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,e2e}/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
];
