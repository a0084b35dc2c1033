// The fixtures stand for files on users' phones. Never regenerate one; add a file for each new format version.
import { copyFileSync, readFileSync } from 'node:fs'

import { createTestDatabase } from './createTestDatabase'
import { createTemporaryDatabasePath } from './databaseFaults'

export const VERSION_1_BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8')

/** Returns a test database on a temporary copy of the fixture `fileName`. */
export function openFixtureDatabase(fileName) {
  const databasePath = createTemporaryDatabasePath()
  copyFileSync(`test/fixtures/${fileName}`, databasePath)
  return createTestDatabase(databasePath)
}
