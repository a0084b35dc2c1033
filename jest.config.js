// The packages that are published as ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  'react-native/',
  'react-native-(gesture-handler|reanimated|worklets)/',
  'react-native-(keyboard-controller|safe-area-context)/jest/',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'mobx',
  'standard-navigation',
]

// In Jest's sandbox, each read of a global variable is a slow call. Modules receive these as parameters instead.
// A global that a test replaces (Date) or that a package declares as its own (Symbol) cannot be listed.
const sandboxInjectedGlobals = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'process',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
]

const matchTests = directories => [`<rootDir>/test/{${directories.join()}}/**/*.test.js`]

function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform }
  return ['babel-jest', { caller, configFile: require.resolve('./test/support/babel.config.js') }]
}

const nodeProject = {
  displayName: 'node',
  sandboxInjectedGlobals,
  testMatch: matchTests(['catalog', 'database', 'domain', 'i18n', 'plugins', 'store', 'style']),
  transform: { '\\.m?js$': createTransform() },
}

function createPlatformProject(platform, directories) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios'
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.js'],
    testMatch: matchTests(directories),
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.js$`],
    transform: { '\\.[jt]sx?$': createTransform(platform) },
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
  testSequencer: '<rootDir>/test/support/TestSequencer.js',
  // With an empty cache, the first screen test also compiles the app.
  testTimeout: 120_000,
}
