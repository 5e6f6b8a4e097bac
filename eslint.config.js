const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const APP_FILES = ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const COMPONENT_IMPORTS = ['hooks', 'i18n', 'constants', 'domain', 'types'];
const SCREEN_IMPORTS = ['components', 'store', ...COMPONENT_IMPORTS];

/** Maps each directory in src/ to the other directories that it may import. */
const ALLOWED_IMPORTS_BY_LAYER = {
  domain: [],
  constants: [],
  types: ['domain'],
  i18n: ['domain'],
  db: ['domain', 'types'],
  platform: ['domain', 'types'],
  services: ['db', 'i18n', 'domain', 'types'],
  store: ['services', 'domain', 'types'],
  hooks: ['store', 'i18n', 'constants', 'domain', 'types'],
  components: COMPONENT_IMPORTS,
  screens: SCREEN_IMPORTS,
  navigation: ['screens', ...SCREEN_IMPORTS],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  {
    target: 'App.tsx',
    from: 'src/platform',
    message: 'Only an entry point imports an adapter; use Dependencies.',
  },
  {
    target: ['App.tsx', 'index.js', 'src'],
    from: ['bench', 'dev', 'e2e', 'scripts', 'test'],
    message: 'The release bundle must not contain development code.',
  },
];

const BARREL_IMPORTS = [
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
  },
].map(restriction => ({ ...restriction, allowTypeImports: true }));

const NETWORK_MESSAGE = 'The app makes no network requests.';
const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];

// Jest runs on Node, which implements most of these, so tests do not catch them.
const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const HERMES_MISSING_GLOBALS = ['crypto', 'Iterator', 'Temporal'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'formatToParts' },
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
];
const HERMES_MISSING_SYNTAX = [
  {
    selector: 'Literal[regex.flags=/v/]',
    message: 'Hermes does not implement the v flag; use u.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]',
    message:
      'Hermes has no iterator helpers; spread the iterator into an array.',
  },
];

const COLOR_PATTERN =
  '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';
const COLOR_LITERAL_SYNTAX = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a color token from src/constants.',
};

const LETTER_PATTERN = '/\\p{L}/u';
const TEXT_PROP_PATTERN =
  '/^(accessibilityHint|accessibilityLabel|alt|aria-label|label|message|placeholder|title)$/';
const TEXT_LITERAL_SYNTAX = {
  selector: [
    `JSXText[value=${LETTER_PATTERN}]`,
    `JSXElement > JSXExpressionContainer > Literal[value=${LETTER_PATTERN}]`,
    `JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > Literal[value=${LETTER_PATTERN}]`,
  ].join(', '),
  message: 'Move user-visible text to src/i18n/locales.',
};

module.exports = [
  {
    ignores: [
      '**/.expo',
      'android',
      'build',
      'coverage',
      'ios',
      'playwright-report',
      'test-results',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': {
        node: { extensions: ['.ts', '.tsx', '.js', '.mjs', '.json'] },
      },
    },
    rules: {
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...NETWORK_GLOBALS.map(name => ({
              name,
              message: NETWORK_MESSAGE,
            })),
            ...HERMES_MISSING_GLOBALS.map(name => ({
              name,
              message: HERMES_MESSAGE,
            })),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...BARREL_IMPORTS,
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'downloadFileAsync', message: NETWORK_MESSAGE },
        ...HERMES_MISSING_PROPERTIES.map(restriction => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX,
        COLOR_LITERAL_SYNTAX,
        TEXT_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: ['src/constants/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX] },
  },
];
