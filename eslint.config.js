import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each list runs from low to high. A folder imports only from the rows before its own. */
const LAYERS = {
  '.': [['packages'], ['apps'], ['dev'], ['test'], ['bench']],
  packages: [
    ['market', 'tokens'],
    ['contract', 'map'],
  ],
  apps: [['mobile', 'server', 'console']],
  'apps/console/src': [['shared'], ['features'], ['pages'], ['app']],
  'apps/mobile/src': [
    ['shared'],
    ['entities'],
    ['features'],
    ['widgets'],
    ['pages'],
    ['root', 'native'],
  ],
  'apps/server/src': [['core'], ['outside'], ['modules'], ['flows', 'admin']],
  'apps/server/src/modules': [
    ['visibility', 'media', 'descriptions'],
    ['users', 'notifications'],
    ['auth', 'listings', 'ratings'],
    ['chat', 'following', 'deals', 'site'],
    ['requests'],
    ['alerts', 'trips', 'moderation'],
  ],
};

const zones = Object.entries(LAYERS).flatMap(([base, rows]) =>
  rows.flatMap((row, level) =>
    row.flatMap((folder) =>
      rows
        .slice(level)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({ target: `${base}/${folder}`, from: `${base}/${other}` })),
    ),
  ),
);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: ['tsconfig.json', 'apps/*/tsconfig.json', 'dev/browser/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'parent', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          named: { enabled: true, types: 'types-last' },
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{apps/mobile,apps/console,dev/browser}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
);
