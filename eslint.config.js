const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.*',
  '**/*.perf-test.*',
  'mobile/test/**',
  'e2e/**',
  'playwright.config.ts',
];

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
          },
        ],
        patterns: [
          { regex: '^\\..*/(dev|test|e2e)/', message: 'Source must not import development code.' },
          ...patterns,
        ],
      },
    ],
  };
}

const NO_NATIVE_ADAPTERS = {
  regex: '/platform/native',
  message: 'Only entry points choose adapters; call usePlatform().',
};
const NO_SHELL = { regex: '^\\..*/shell/', message: 'Only entry points import src/shell.' };
const NO_FEATURES = { regex: '/features/', message: 'Shared code must not import a feature.' };
const NO_REACT = {
  regex: '^(react|react-native.*|react-i18next|expo.*)$|/ui/',
  message: 'src/core must not depend on React.',
};
const NO_AXIOS = { regex: '^axios$', message: 'Send requests through src/core/api.' };

module.exports = defineConfig(
  globalIgnores(['backend', '**/dist', '**/.expo', '**/*.generated.*', 'playwright-report']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and each one parses every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['accessibilityLabel', 'label', 'message', 'placeholder', 'subtitle', 'title'],
          },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'message', 'title'] },
          words: { exclude: [/^\P{L}*$/u] },
        },
      ],
    },
  },
  { files: ['mobile/src/**'], ignores: TEST_FILES, rules: restrictImports(NO_NATIVE_ADAPTERS) },
  {
    files: ['mobile/src/features/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NO_NATIVE_ADAPTERS, NO_SHELL, NO_AXIOS),
  },
  {
    files: ['mobile/src/{ui,navigation,platform}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NO_NATIVE_ADAPTERS, NO_SHELL, NO_FEATURES),
  },
  {
    files: ['mobile/src/core/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NO_NATIVE_ADAPTERS, NO_SHELL, NO_FEATURES, NO_REACT),
  },
);
