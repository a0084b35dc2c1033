// Runs test/domain/ and test/hermes/ on the engine that phones use. Usage: HERMES_PATH=FILE npm run test:hermes
import { describeMissingHermes, runOnHermes } from './support/runOnHermes.mjs'

const SUCCESS_SUMMARY = /^[1-9]\d* passed, 0 failed$/m

if (!process.env.HERMES_PATH) {
  console.error(describeMissingHermes())
  process.exit(1)
}

const { status, stdout } = runOnHermes('test/hermes/index.js', { includesSqlite: true })
console.log(stdout)
// Hermes exits with status 0 after an unhandled rejection, so the summary decides.
process.exitCode = status === 0 && SUCCESS_SUMMARY.test(stdout) ? 0 : 1
