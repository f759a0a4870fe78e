const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const fs = require('node:fs');

// Each layer may import only from the layers that follow it.
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services', 'storage', 'data', 'theme'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `./src/${name}`),
  message: 'Imports point from navigation down to domain; see docs/architecture.md.',
}));

const screenZones = fs
  .readdirSync('src/components')
  .filter((name) => name !== 'common')
  .map((name) => ({
    target: `./src/components/${name}`,
    from: './src/components',
    except: [`./${name}`, './common'],
    message: 'Screens share code through components/common only.',
  }));

const toolingZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './scripts'],
  message: 'Application code must not import from dev/, test/ or scripts/.',
};

module.exports = defineConfig([
  { ignores: ['build/', 'android/', 'ios/', '**/.expo/', 'test-results/', 'src/data/generated/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, toolingZone] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  {
    // React Navigation loads a screen lazily through `require` in `getComponent`.
    files: ['src/navigation/*.tsx', 'dev/baseline/index.tsx'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', 'zustand*'] }],
    },
  },
]);
