const NOT_IN_HERMES = 'Hermes in React Native 0.86 does not implement it.';

/** Each layer of src/, with the layers that it may import. */
const ALLOWED_IMPORTS = {
  species: [],
  firstAid: ['species'],
  sightings: ['species'],
  theme: ['species'],
  services: [],
  storage: ['species', 'sightings', 'services'],
  store: ['species', 'sightings', 'services', 'storage'],
  components: ['species', 'firstAid', 'sightings', 'theme', 'services', 'store', 'navigation/routes.ts', 'edition.ts'],
  screens: ['species', 'firstAid', 'sightings', 'theme', 'services', 'store', 'navigation/routes.ts', 'components'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedPaths].map(path => `./${path}`),
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  ignorePatterns: ['out/', 'android/', 'ios/', '!.eslintrc.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    // Hints are for controls whose label leaves the result unclear, not for every label.
    'react-native-a11y/has-accessibility-hint': 'off',
    // This rule predates the `role` prop. The shared controls require a role in their types.
    'react-native-a11y/has-valid-accessibility-descriptors': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      excludedFiles: ['test/**', '*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              { target: './src', from: ['./dev', './test', './tools', './assets'] },
              { target: ['./src/*.tsx', './src/!(services)/**'], from: './src/services/native/**' },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['crypto', 'TextDecoder', 'structuredClone', 'window', 'document'].map(name => ({
            name,
            message: NOT_IN_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: NOT_IN_HERMES },
          { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
          { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
        ],
      },
    },
    {
      files: ['src/species/**', 'src/sightings/**', 'src/firstAid/**', 'src/storage/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*'] }] },
    },
    { files: ['tools/**', 'test/**', '*.test.ts', '*.config.js'], env: { node: true, es2022: true } },
    // The renderer packs and hashes integers.
    { files: ['tools/illustrations/**'], rules: { 'no-bitwise': 'off' } },
    { files: ['dev/**', 'test/browser/**', 'tools/preview/**', 'tools/benchmarks/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
