import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const ROOT = import.meta.dirname;
const TYPESCRIPT = ['**/*.{ts,tsx}'];
const UNIT_TESTS = ['**/*.test.{ts,tsx}'];

const LAYERS = [
  { target: 'domain', from: ['mobile', 'server'], message: 'The rules depend on neither side.' },
  { target: 'mobile', from: 'server', message: 'Share it through domain/.' },
  { target: 'server', from: 'mobile', message: 'Share it through domain/.' },
  {
    target: ['mobile/components', 'mobile/constants', 'mobile/services'],
    from: ['mobile/features', 'mobile/app'],
    message: 'Features use the kit and the services, never the other way round.',
  },
  {
    target: ['mobile/features', 'mobile/hooks', 'mobile/store'],
    from: 'mobile/app',
    message: 'Only the router loads routes.',
  },
];

const RELEASE = {
  target: ['domain', 'mobile', 'server', 'scripts'],
  from: ['dev', 'test'],
  message: 'A release must work with dev/ and test/ deleted.',
};

function importLines(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: ROOT, zones }] };
}

const CONCURRENT_RENDER_IMPORTS = {
  name: 'react',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList throws after an interrupted render. Use useDelayedValue instead.',
};

const COLOUR_CODE = String.raw`/^#([\da-f]{3,4})$|#([\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const COLOUR_SLOT = '/^(color|fill|stroke)$|Color$/';
const COLOUR_NAME = '/^(black|white|gr[ae]y|red|orange|yellow|green|blue|navy|purple|pink)$/';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR_CODE}]`,
  `TemplateElement[value.raw=${COLOUR_CODE}]`,
  `Property[key.name=${COLOUR_SLOT}] > Literal[value=${COLOUR_NAME}]`,
  `JSXAttribute[name.name=${COLOUR_SLOT}] > Literal[value=${COLOUR_NAME}]`,
].map((selector) => ({ selector, message: 'Take the colour from constants/theme.ts.' }));

const NO_PLATFORM_LOCALE =
  "The platform's zone data is an hour wrong for Vancouver in winter, and its locale varies by " +
  'device. Format with domain/.';

const LOCALE_METHODS = ['String', 'DateString', 'TimeString', 'LowerCase', 'UpperCase'].map(
  (ending) => ({ property: `toLocale${ending}`, message: NO_PLATFORM_LOCALE }),
);

const NOT_IN_HERMES = [
  ...['toSorted', 'groupBy', 'fromAsync', 'withResolvers', 'isWellFormed', 'toWellFormed'],
  ...['intersection', 'difference', 'symmetricDifference', 'isSubsetOf', 'randomUUID'],
].map((property) => ({ property, message: "The phones' JavaScript engine, Hermes, lacks it." }));

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'data/',
    'mobile/{ios,android}/',
    'mobile/expo-env.d.ts',
  ]),

  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.strict],
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['dev/page/public/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // These read other files, so their cached verdicts go stale. TypeScript checks the same.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: globals.node } },

  { files: TYPESCRIPT, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: TYPESCRIPT,
    ignores: ['test/**', ...UNIT_TESTS],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },

  {
    plugins: { import: importPlugin.flatConfigs.recommended.plugins.import },
    settings: {
      'import/resolver': { typescript: { project: `${ROOT}/mobile/tsconfig.json` } },
    },
    rules: importLines([...LAYERS, RELEASE]),
  },
  { files: UNIT_TESTS, rules: importLines(LAYERS) },

  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['mobile/constants/theme.ts', 'mobile/app.config.ts'],
    rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS] },
  },
  {
    files: ['{domain,mobile,server}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: NO_PLATFORM_LOCALE }],
      'no-restricted-properties': ['error', ...LOCALE_METHODS],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: ['**/*.web.*', ...UNIT_TESTS],
    rules: { 'no-restricted-properties': ['error', ...LOCALE_METHODS, ...NOT_IN_HERMES] },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', CONCURRENT_RENDER_IMPORTS] },
  },
);
