const { default: Sequencer } = require('@jest/test-sequencer')

const isShortFile = ({ path }) => /[\\/]test[\\/](domain|services)[\\/]/.test(path)

/**
 * Runs the short test files last, so that all workers finish together. Without the durations of an earlier run, Jest
 * orders files by size, and some of the smallest take longest.
 */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => isShortFile(first) - isShortFile(second))
  }
}
