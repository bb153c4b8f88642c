const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const importZones = [
  { target: './components', from: './app' },
  { target: './hooks', from: ['./app', './components'] },
  { target: './lib', from: ['./app', './components', './hooks'] },
  {
    target: ['./index.tsx', './app', './components', './hooks', './lib'],
    from: ['./dev', './scripts', './server', './tests'],
    message: 'The app ships without this folder.',
  },
  {
    target: ['./app', './components', './hooks', './lib/*.ts', './lib/!(device)/**/*'],
    from: './lib/device',
    message: 'An entry point hands the real services in.',
  },
  {
    target: './server',
    from: '.',
    except: ['./server', './node_modules', './lib/ask/protocol.ts', './lib/content/sign-names.ts'],
    message: 'The server shares only the protocol and the names of the signs with the app.',
  },
];

const jestGlobals = 'jest describe test expect beforeAll beforeEach afterEach afterAll'.split(' ');

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo']),
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['lib/**'],
    ignores: ['lib/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)', message: 'Rules and stores are free of React.' }] },
      ],
    },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: Object.fromEntries(jestGlobals.map((name) => [name, 'readonly'])) },
  },
]);
