const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const APP = 'apps/frontend/src';
const SERVER = 'apps/backend/src';
const SHARED = 'packages/shared/src';

const within = (root, paths) => paths.map((path) => `${root}/${path}`);

/** Layers run from top to bottom, and none imports one above it. */
function oneWay(root, layers) {
  const message = `Imports run one way: ${layers.map((layer) => layer.join(', ')).join(' → ')}.`;
  return layers.slice(1).map((layer, index) => ({
    target: within(root, layer),
    from: within(root, layers.slice(0, index + 1).flat()),
    message,
  }));
}

const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['sync'],
  ['db', 'api'],
  ['theme', 'i18n', 'platform'],
];

const ZONES = [
  // navigation/routes.ts holds only the route types, which any layer may name.
  ...oneWay(APP, APP_LAYERS).map((zone) => ({ ...zone, except: ['./routes.ts'] })),
  {
    target: `${APP}/navigation/routes.ts`,
    from: within(APP, APP_LAYERS.slice(0, -1).flat()),
    message: 'Every layer may import the route types, so they import no layer.',
  },
  {
    target: within(APP, ['screens', 'components', 'hooks']),
    from: within(APP, ['sync', 'db', 'api']),
    message: 'Go through a store.',
  },
  {
    target: within(APP, ['*.*', '!(platform)/**', 'platform/*.*']),
    from: within(APP, ['platform/phone', 'platform/browser']),
    message: 'Use the interface. An entry point hands the device service in.',
  },
  ...oneWay(SERVER, [['api'], ['services'], ['models', 'core']]),
  { target: [APP, SHARED], from: 'apps/backend', message: 'What both sides need lives in packages/shared.' },
  {
    target: [SERVER, SHARED],
    from: 'apps/frontend',
    message: 'What both sides need lives in packages/shared.',
  },
  {
    target: [APP, SERVER, SHARED, 'apps/frontend/index.ts'],
    from: ['dev', 'test', 'apps/frontend/test', 'apps/backend/test', 'packages/shared/test'],
    message: 'A release holds nothing of dev/ or test/.',
  },
];

const ICON_BARRELS = ['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.6 MB.',
}));

const ALERT = {
  name: 'react-native',
  importNames: ['Alert'],
  message: "Use the app's dialog, which is themed and works in a browser.",
};

const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use components/Text or components/Field, which follow the system text size.',
};

const DEV_SWITCH = {
  selector: 'Identifier[name="__DEV__"]',
  message: 'Hand the difference in from the entry point in dev/.',
};

const LABEL = '/(label|title|placeholder|hint|message|description|caption|heading|text|error)$/i';

/** Strings matching `words` that are the value of `parent`: directly, in a template or as a branch. */
function stringsUnder(parent, words) {
  const branch = ':matches(ConditionalExpression, LogicalExpression)';
  return [parent, `${parent} > ${branch}`, `${parent} > ${branch} > ${branch}`].flatMap((holder) => [
    `${holder} > Literal[value=${words}]:not(.key)`,
    `${holder} > TemplateLiteral > TemplateElement[value.cooked=${words}]`,
  ]);
}

const LETTERS = '/\\p{L}/u';

const UNTRANSLATED = {
  selector: [
    `JSXText[value=${LETTERS}]`,
    ...stringsUnder(':matches(JSXElement, JSXFragment) > JSXExpressionContainer', LETTERS),
    `JSXAttribute[name.name=${LABEL}] > Literal[value=${LETTERS}]`,
    ...stringsUnder(`JSXAttribute[name.name=${LABEL}] > JSXExpressionContainer`, LETTERS),
    // A property may hold a translation key, so only what reads as a phrase counts.
    ...stringsUnder(`Property[key.name=${LABEL}]`, '/^\\p{Lu}\\p{Ll}|\\p{L} \\p{L}/u'),
  ].join(', '),
  message: 'What the user reads or hears comes from t(), in both languages.',
};

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
].map((feature) => ({ ...feature, message: 'Hermes lacks it, so it would fail only on a phone.' }));

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'caches',
  'crypto',
].map((name) => ({ name, message: 'A phone lacks this browser API. Add a service to platform/.' }));

const BROWSER_ONLY_PROPS = [
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'iOS ignores aria-live, and so does Text on Android. Use LiveText or useAnnouncement.',
  },
  {
    selector: 'JSXOpeningElement[name.name="ActivityIndicator"] > JSXAttribute[name.name="aria-label"]',
    message: 'ActivityIndicator ignores aria-label on a phone. Use accessibilityLabel.',
  },
];

module.exports = defineConfig([
  globalIgnores(['out/', '**/dist/', '**/.expo/']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', DEV_SWITCH],
      // These parse every imported library, which takes longer than all the other rules together.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js', '**/metro.shared.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [`{${APP},${SERVER},${SHARED}}/**/*.{ts,tsx}`, 'apps/frontend/index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ZONES }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [`{${APP},${SHARED}}/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [...ICON_BARRELS, ALERT, RAW_TEXT] }],
    },
  },
  {
    files: [`${APP}/components/{Text,Field,FormScrollView}.tsx`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: [...ICON_BARRELS, ALERT] }] },
  },
  {
    files: [`${APP}/{navigation,screens,components,hooks}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-syntax': ['error', DEV_SWITCH, UNTRANSLATED, ...BROWSER_ONLY_PROPS] },
  },
  {
    files: [`{${APP},${SHARED}}/**/*.{ts,tsx}`],
    ignores: [`${APP}/platform/browser/**`],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] },
  },
  {
    files: ['test/browser/**/*.ts'],
    // Playwright reads a fixture's needs from its first parameter, so one with none takes `{}`.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
