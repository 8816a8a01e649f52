/** Prefixes of the packages that publish JSX, Flow or ES modules only. Other packages skip Babel. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'onnxruntime-react-native',
  'p-limit',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'yocto-queue',
];

/** A file named `*.test.ios.ts` or `*.test.android.ts` runs in that project only. */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // Jest then crawls this directory alone, instead of the whole repository.
    roots: ['<rootDir>/test/adapters'],
    testMatch: [`**/*.test?(.${platform}).ts?(x)`],
    cacheDirectory: '<rootDir>/node_modules/.cache/jest',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.css$': '<rootDir>/test/adapters/support/cssTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-reanimated/plugin)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/adapters/support/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // React Native requires its modules lazily, so with a cold cache Babel runs inside the first test.
  testTimeout: 180_000,
  maxWorkers: 2,
};
