import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];
const onPhones = ['apps/mobile/src/**', 'packages/*/src/**'];

const notOnPhones = 'Phones run Hermes, which lacks this. Browser code belongs in a .web file.';
const globalsThatPhonesLack = [
  ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB'],
  ...['Buffer', 'crypto', 'DOMException', 'BroadcastChannel', 'Worker', 'WebAssembly'],
];
const propertiesThatPhonesLack = [
  { object: 'AbortSignal' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
];
// Spaces count too, unless they only part lines.
const bareText = [
  'JSXText[value=/\\S|^ +$/]',
  "JSXExpressionContainer[expression.type='Literal'][expression.raw!='null']",
];

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.data,.expo}/',
    'apps/mobile/{ios,android}/',
    '**/*.generated.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['apps/{mobile,console}/src/**'],
    ignores: tests,
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: onPhones,
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...globalsThatPhonesLack.map((name) => ({ name, message: notOnPhones })),
      ],
      'no-restricted-properties': [
        'error',
        ...propertiesThatPhonesLack.map((entry) => ({ ...entry, message: notOnPhones })),
      ],
      'no-restricted-syntax': [
        'error',
        ...bareText.map((child) => ({
          selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > ${child}`,
          message: 'A browser draws text anywhere, but a phone only inside a <Text>.',
        })),
      ],
    },
  },
  // Metro, Babel and jest load their settings, and jest its mocks, through `require`.
  {
    files: ['apps/mobile/*.js', '**/*.cjs', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/service-worker.js'], languageOptions: { globals: globals.serviceworker } },
);
