import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const MOBILE_FILES = ['apps/mobile/**/*.{js,ts,tsx}', 'dev/mobile/**/*.{js,ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{js,ts,tsx}', 'e2e/**/*.ts'];
const MOBILE_SHARED_LAYERS = [
  'jobs',
  'api',
  'storage',
  'platform',
  'components',
  'theme',
  'formatting',
];

const DEV_IMPORTS = {
  regex: '(^|/)dev/|^@earmark/dev',
  message: 'Production code must not import dev/.',
};
const MOBILE_FEATURE_IMPORTS = {
  regex: `^@/(?!(${MOBILE_SHARED_LAYERS.join('|')})/)`,
  message: 'A shared layer must not import a feature.',
};
const HTTP_AND_SQL_IMPORTS = {
  regex: '^(fastify|@fastify/|drizzle-orm|pg$|graphile-worker)|/database/',
  message: 'ai/ must not serve HTTP or run SQL.',
};
const APP_IMPORTS = {
  regex: '^@/|^@earmark/(server|mobile)|/apps/',
  message: 'The contract must not import an app.',
};

// Node, the browser preview and TypeScript's libraries all have these APIs, so only a phone would fail.
const HERMES_MESSAGE = 'Hermes, React Native and Expo do not provide this API.';
const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DisposableStack',
  'DOMParser',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'Worker',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'sessionStorage',
];
const MISSING_PROPERTIES_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose', 'species'],
  Uint8Array: ['fromBase64', 'fromHex'],
  crypto: ['subtle'],
  signal: ['reason'],
};
const MISSING_METHODS = [
  'getOrInsert',
  'getOrInsertComputed',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'transferToFixedLength',
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
  '[object.callee.object.name!="Object"]' +
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
    ...Object.entries(MISSING_PROPERTIES_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: ITERATOR_HELPER_SELECTOR,
      message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no `v` flag. Use `u`.' },
    { selector: 'VariableDeclaration[kind=/using/]', message: 'Hermes has no `Symbol.dispose`.' },
  ],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/.expo/', '**/dist/', '.data/', '**/expo-env.d.ts', '*/mobile/{android,ios}/']),
  {
    files: MOBILE_FILES,
    extends: [expoConfig],
    // TypeScript checks imports; these rules would parse every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An `async` implementation of an asynchronous interface turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.disableTypeChecked] },
  restrictImports(['apps/**/*.{ts,tsx}'], []),
  restrictImports(
    [`apps/mobile/src/{${MOBILE_SHARED_LAYERS.join(',')}}/**/*.{ts,tsx}`],
    [MOBILE_FEATURE_IMPORTS],
  ),
  restrictImports(['apps/server/src/ai/**/*.ts'], [HTTP_AND_SQL_IMPORTS]),
  restrictImports(['packages/**/*.ts'], [APP_IMPORTS]),
  {
    files: [
      'apps/mobile/{app,src}/**/*.{ts,tsx}',
      'apps/mobile/index.tsx',
      'packages/contract/**/*.ts',
    ],
    ignores: TEST_FILES,
    rules: HERMES_RULES,
  },
);
