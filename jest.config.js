const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  'standard-navigation',
  '@formatjs',
  'd3-',
  'internmap',
  'yoga-layout',
];
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];

const PLATFORM_ROOTS = ['<rootDir>/test/screens', '<rootDir>/test/device'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: PLATFORM_ROOTS,
    transform: {
      // The caller that Metro passes, so that the tests run the React Compiler's output.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.ts'],
  };
}

module.exports = {
  // The first test of a file compiles React Native when the transform cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: PLATFORM_ROOTS,
      setupFiles: ['<rootDir>/test/support/setupLanguage.ts'],
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
