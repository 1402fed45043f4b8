import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const folder = (names, options) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'This layer may not import that one. See docs/architecture.md.',
  ...options,
});
const NO_PLATFORM = {
  regex: '^(react|expo|@expo|@react|@shopify|@tanstack|zustand)',
  message: 'Rules and storage run without React or Expo.',
};
const DOMAIN_PACKAGES = {
  regex: '^(?!\\.|dayjs|bignumber\\.js$)',
  message: 'The domain imports only dayjs and bignumber.js.',
};
const KIT_ONLY = [
  {
    name: 'react-native',
    importNames: ['Text', 'TextInput', 'Pressable', 'Modal', 'Alert'],
    message: 'Use the kit in src/components, which holds the font, colours and labels.',
  },
];
const layer = (files, patterns, paths = []) => ({
  files: files.map((path) => `src/${path}/**`),
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }] },
});

const SCREENS = ['navigation', 'features'];
const UI = [...SCREENS, 'context', 'components', 'forms'];
const areas = readdirSync(new URL('src/features', import.meta.url));
const otherAreas = (area) => ({
  regex: `^(\\.\\./)+(${areas.filter((other) => other !== area).join('|')})/`,
  message: 'Import another area through its index.ts.',
});

const banned = (message, names) =>
  names.map((name) => {
    const [object, property] = name.includes('.') ? name.split('.') : [undefined, name];
    return { ...(object && { object }), property, message };
  });
const NOT_IN_HERMES = 'Hermes lacks this, or runs it very slowly.';
const NO_NETWORK = 'The app makes no network calls.';
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'WebTransport', 'RTCPeerConnection'];

export default tseslint.config(
  { ignores: ['android', 'ios', 'dist', 'build', '.expo', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.js', '**/*.cjs', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // A write that nobody awaits could land outside its transaction.
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK.map((name) => ({ name, message: NO_NETWORK })),
        { name: 'crypto', message: NOT_IN_HERMES },
      ],
      'no-restricted-properties': [
        'error',
        ...banned(NO_NETWORK, [
          ...NETWORK,
          'sendBeacon',
          'downloadFileAsync',
          'downloadAsync',
          'uploadAsync',
        ]),
        ...banned(NOT_IN_HERMES, [
          'toSorted',
          'localeCompare',
          'toLocaleString',
          'Object.groupBy',
          'Map.groupBy',
          'Array.fromAsync',
          'Intl.PluralRules',
          'Intl.RelativeTimeFormat',
        ]),
      ],
    },
  },
  layer(['navigation'], [folder(['data'])], KIT_ONLY),
  ...areas.map((area) =>
    layer([`features/${area}`], [folder(['data', 'navigation']), otherAreas(area)], KIT_ONLY),
  ),
  layer(['context'], [folder([...SCREENS, 'data'])]),
  layer(['components'], [folder([...SCREENS, 'context', 'services', 'data'])]),
  layer(
    ['forms'],
    [folder([...SCREENS, 'context', 'components', 'native', 'services', 'data']), NO_PLATFORM],
  ),
  layer(['design', 'i18n'], [folder([...UI, 'services', 'data'])]),
  layer(
    ['native'],
    [folder([...UI, 'design', 'i18n']), folder(['services', 'data'], { allowTypeImports: true })],
  ),
  layer(['services'], [folder([...UI, 'design', 'i18n', 'native']), NO_PLATFORM]),
  layer(['data'], [folder([...UI, 'design', 'i18n', 'native', 'services']), NO_PLATFORM]),
  layer(['domain'], [folder([...UI, 'design', 'i18n', 'native', 'services', 'data']), DOMAIN_PACKAGES]),
);
