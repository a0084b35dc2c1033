const path = require('node:path')

const TEST_DIRECTORY = path.join(__dirname, '..')

// As with Metro's inlineRequires, a module loads at its first use, so Jest never compiles the unused parts of a library.
// The imports of test code stay eager, because support modules register hooks when they load.
module.exports = {
  overrides: [
    { include: TEST_DIRECTORY, presets: ['babel-preset-expo'] },
    { exclude: TEST_DIRECTORY, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
}
