import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';
import { readdirSync } from 'node:fs';

const foldersIn = parent =>
  readdirSync(new URL(parent, import.meta.url), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

const throughIndex = (target, from, ...otherDoors) => ({
  target,
  from,
  except: ['./index.js', ...otherDoors],
  message: 'Reach another feature through its index file.',
});

const backendFeatures = foldersIn('backend').filter(
  folder => !['commands', 'data'].includes(folder),
);

const zones = [
  { target: './domain', from: ['./src', './backend'] },
  { target: './src', from: './backend' },
  { target: './backend', from: './src' },
  ...foldersIn('src/features').map(feature =>
    throughIndex(
      ['./src/!(features)/**', `./src/features/!(${feature})/**`],
      `./src/features/${feature}`,
    ),
  ),
  ...backendFeatures.flatMap(feature => [
    throughIndex(
      [`./backend/!(${feature})/**`, './backend/!(app).js'],
      `./backend/${feature}`,
    ),
    // Routes stay out of the index, so commands and workers do not load Express.
    throughIndex('./backend/app.js', `./backend/${feature}`, './routes.js'),
  ]),
];

export default [
  { ignores: ['build/', 'data/', '.expo/', 'ios/', 'android/'] },
  js.configs.recommended,
  ...expo,
  {
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Packages resolve through `exports`, which this resolver does not read.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{backend,bench,e2e,scripts,__tests__}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: ['__tests__/app/**'], languageOptions: { globals: globals.jest } },
];
