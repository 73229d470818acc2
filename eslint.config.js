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
);
