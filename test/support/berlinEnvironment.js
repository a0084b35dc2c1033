import { TestEnvironment } from 'jest-environment-node'

/** Runs a test file in a time zone with daylight saving time. A test cannot set TZ, because its process.env is a copy. */
export default class BerlinEnvironment extends TestEnvironment {
  async setup() {
    this.originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone
    this.global.setTimeZone = timeZone => (process.env.TZ = timeZone)
    process.env.TZ = 'Europe/Berlin'
    await super.setup()
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone
    await super.teardown()
  }
}
