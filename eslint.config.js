import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Bans imports from these files, by the patterns of no-restricted-imports. */
const ban = (files, message, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const workspaces = (...names) => names.flatMap((name) => [`@waste/${name}`, `**/${name}/src/**`]);
const layers = (...names) => [...workspaces('frontend', 'web', 'client'), ...names.map((name) => `**/${name}/**`)];
const SQL = ['kysely', 'better-sqlite3', 'pg'];

export default ts.config(
  { ignores: ['**/dist', '**/.expo', 'data', 'data-demo', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  { files: ['*/src/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'error' } },
  { files: ['client/*.js', 'client/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{frontend,web,client}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{core,frontend,client}/src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: "The phone's engine has no global crypto." }],
    },
  },
  ban(['core/src/**'], 'core is pure, and imports nothing of ours.', [
    ...workspaces('frontend', 'web', 'client', 'server'),
    'node:*',
    'react',
  ]),
  ban(['frontend/src/**'], 'frontend draws nothing, and imports only core.', [
    ...workspaces('web', 'client', 'server'),
    'react-native',
    'react-dom',
    '@mui/*',
  ]),
  ban(['web/src/**'], 'web imports only frontend and core.', workspaces('client', 'server')),
  ban(['client/src/**'], 'client imports only frontend and core.', workspaces('web', 'server')),
  ban(['server/src/**'], 'server imports only core.', layers()),
  ban(['server/src/routes/**'], 'Routes call controllers and services.', [...layers('models'), ...SQL]),
  ban(['server/src/controllers/**'], 'Controllers call services.', [...layers('routes', 'models'), ...SQL]),
  // services/routes holds the trucks' routes, so the HTTP layer of that name is told apart by how far up it is.
  ...[
    ['server/src/services/*', '../routes'],
    ['server/src/services/*/*', '../../routes'],
  ].map(([files, httpRoutes]) =>
    ban([files], 'Services know no HTTP, and leave SQL to models.', [
      ...layers('controllers', 'middleware'),
      httpRoutes,
      'express',
      ...SQL,
    ]),
  ),
  ban(['server/src/{models,db,gateways}/**'], 'Imports run from routes to models, never back.', [
    ...layers('routes', 'controllers', 'services'),
    'express',
  ]),
);
