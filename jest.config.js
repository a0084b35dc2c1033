const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'fast-check',
  'mobx',
  'pure-rand',
  'standard-navigation',
]
const NODE_TEST_DIRECTORIES = 'catalog|database|domain|i18n|plugins|store|style'

const sharedConfig = { transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`] }

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testRegex: `/test/(${NODE_TEST_DIRECTORIES})/.*\\.test\\.js$`,
  transform: { '\\.m?js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.js'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: [`/test/(${NODE_TEST_DIRECTORIES})/`],
  }
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
}
