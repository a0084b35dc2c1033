const { default: Sequencer } = require('@jest/test-sequencer')

const DEFAULT_RANK = 1
const RANKS_BY_DIRECTORY = {
  // One file per platform. With an empty cache, two workers that start on the same platform both compile all of it.
  acceptance: 0,
  // These files are short, so all workers finish together.
  domain: 2,
  services: 2,
}

function getRank({ path, context }) {
  const [, , directory] = path.slice(context.config.rootDir.length).split(/[\\/]/)
  return RANKS_BY_DIRECTORY[directory] ?? DEFAULT_RANK
}

/** Orders test files by the rank of their directory, and within a rank as Jest does. */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getRank(first) - getRank(second))
  }
}
