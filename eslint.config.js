import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];

/**
 * Each folder's layers, from the top. Nothing imports from a layer above its own, and an entry that
 * is not listed is above them all. Within a layer, `npm run folders` forbids rings.
 */
const LAYERS = {
  'apps/mobile/src': [
    ['app'],
    ['features'],
    ['data', 'components'],
    ['hooks'],
    ['device'],
    ['theme'],
    ['lib'],
  ],
  'apps/api/src': [
    ['moderation', 'pages'],
    ['import', 'leaderboard'],
    ['videos', 'profile'],
    ['lifts'],
    ['auth'],
    ['infrastructure'],
  ],
  'packages/analysis/src': [
    ['tracking', 'report', 'clip'],
    ['pose', 'reps', 'bar', 'checks', 'fingerprint', 'tracks.ts'],
    ['video', 'body', 'skeleton.ts'],
    ['joints.ts', 'observation.ts', 'series.ts', 'geometry.ts'],
  ],
};

/** `target` may not import `from`. */
const ONE_WAY_IMPORTS = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
  { target: './packages', from: './apps' },
  { target: './packages/shared', from: './packages/analysis' },
  { target: './apps/mobile/src/components', from: './apps/mobile/src/data' },
  { target: './apps/mobile/src/data', from: './apps/mobile/src/components' },
  ...Object.entries(LAYERS).flatMap(([folder, layers]) =>
    layers.map((layer, index) => ({
      target: layer.map((name) => `./${folder}/${name}`),
      from: `./${folder}`,
      except: layers.slice(index).flat(),
      message: 'This import points up. See LAYERS in eslint.config.js.',
    })),
  ),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'apps/mobile/tsconfig.json' }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: ONE_WAY_IMPORTS }],
    },
  },
  {
    files: ['apps/mobile/**', 'dev/preview/**'].map((dir) => `${dir}/*.{ts,tsx}`),
    ...reactHooks.configs.flat.recommended,
  },
  {
    // Apple deprecated `videoExportPreset`, but the picker has no other way to export at 720p.
    files: ['apps/mobile/src/device/video-library.ts'],
    rules: { '@typescript-eslint/no-deprecated': 'off' },
  },
  {
    // Nest declares its plain options object as a class.
    files: ['apps/api/src/server.ts'],
    rules: { '@typescript-eslint/no-unsafe-class-instance-assignment': 'off' },
  },
  {
    // Tests and tool settings carry no types, so they get the rules that need none.
    files: [...TESTS, '**/*.js'],
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import-x/no-restricted-paths': 'off',
    },
  },
);
