import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const app = ['src/**', 'phone/**', 'web/**', 'index.js'];
const shipped = ['src', 'phone', 'web', 'domain', 'server', 'index.js'];

// Imports point one way. Each zone names what its target may not import.
const zones = [
  {target: shipped, from: ['dev', 'test', 'bench']},
  {target: 'domain', from: ['src', 'server', 'phone', 'web']},
  {target: 'server', from: ['src', 'phone', 'web']},
  {target: 'src', from: ['server', 'phone', 'web']},
  {target: 'phone', from: ['server', 'web']},
  {target: 'web', from: ['server', 'phone']},
  {target: 'src/screens', from: 'src/navigation'},
  {
    target: ['src/components', 'src/hooks', 'src/store', 'src/services'],
    from: ['src/navigation', 'src/screens'],
  },
  {target: ['src/store', 'src/services'], from: 'src/components'},
  {target: 'src/services', from: 'src/store'},
];

const useTheClock = 'Take the time from the clock that is handed in.';

export default [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'dist',
      '.data',
      '.expo',
      'test-results',
    ],
  },
  js.configs.recommended,
  {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    plugins: {import: imports, react},
    settings: {react: {version: 'detect'}},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', {zones}],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: [
      'server/**',
      'dev/**',
      'test/**',
      'bench/**',
      'scripts/**',
      '*.config.{js,cjs}',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['web/**', 'dev/web/**', 'dev/page/**', 'test/e2e/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/phone/**'], languageOptions: {globals: globals.jest}},
  {
    files: app,
    // Only what Hermes and browsers both have.
    languageOptions: {
      globals: Object.fromEntries(
        [
          'AbortController',
          'FormData',
          'TextEncoder',
          'URL',
          'URLSearchParams',
          'WebSocket',
          'XMLHttpRequest',
          'cancelAnimationFrame',
          'clearInterval',
          'clearTimeout',
          'console',
          'fetch',
          'requestAnimationFrame',
          'setInterval',
          'setTimeout',
        ].map((name) => [name, 'readonly']),
      ),
    },
    plugins: {'react-hooks': reactHooks, 'react-native': reactNative},
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/**', 'domain/**', 'server/**'],
    ignores: ['server/systemClock.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: useTheClock},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: useTheClock,
        },
        {
          selector: 'CallExpression[callee.name="moment"][arguments.length=0]',
          message: useTheClock,
        },
      ],
    },
  },
];
