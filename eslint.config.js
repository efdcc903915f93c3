const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers that follow it in this list.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['stores'],
  ['services'],
  ['domain'],
  ['utils'],
];
const PURE_DIRECTORIES = ['domain', 'utils'];

const TOOLING_IMPORTS = {
  regex: '^\\.\\.?/(.*/)?(dev|test|e2e)/',
  message: 'Production code must not import from dev/, test/ or e2e/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|@react|zustand)|/theme/(?!colors)',
  message: 'domain/ and utils/ must not import React, React Native or Expo.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(directory, layerIndex) {
  const upperLayerImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      regex: `^(\\.\\./)+${upperDirectory}/`,
      message: `${directory}/ must not import from ${upperDirectory}/.`,
    }));
  const frameworkImports = PURE_DIRECTORIES.includes(directory) ? [FRAMEWORK_IMPORTS] : [];
  return restrictImports(
    [`src/${directory}/**`],
    [TOOLING_IMPORTS, ...upperLayerImports, ...frameworkImports],
  );
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', 'test-results', 'coverage']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**'], [TOOLING_IMPORTS]),
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => restrictLayerImports(directory, layerIndex)),
  ),
]);
