const { availableParallelism } = require('node:os');

const BABEL_FILE_PATTERN = '\\.[jt]sx?$';
/** Packages that are published as ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'd3-',
  'music-metadata',
  'strtok3',
  'token-types',
  '@borewit',
  '@tokenizer',
  'win-guid',
  'media-typer',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { [BABEL_FILE_PATTERN]: babelTransform, ...assetTransforms } = preset.transform;
  const babelOptions = {
    ...babelTransform[1],
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/../../dev/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/src/test/jest-environment.js',
    setupFilesAfterEnv: ['<rootDir>/src/test/jest-setup.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest cannot parse this package's `exports` patterns.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
    },
    transform: { ...assetTransforms, '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
