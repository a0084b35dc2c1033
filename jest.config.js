const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'mobx',
  'standard-navigation',
]

const matchTests = directories => [`<rootDir>/test/{${directories.join()}}/**/*.test.js`]

const nodeProject = {
  displayName: 'node',
  testMatch: matchTests(['catalog', 'database', 'domain', 'i18n', 'plugins', 'store', 'style']),
  transform: { '\\.m?js$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
}

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.js'],
    testMatch: matchTests(directories),
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  }
}

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', ['acceptance', 'services']),
    // The screens' code is the same on both platforms, except that Android also has a back button.
    createPlatformProject('android', ['acceptance', 'services', 'screens']),
  ],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
}
