import { DRAFT_PROPERTY, readProperty, writeProperty } from '../propertyRepository'
import * as version1 from './version1'
import * as version2 from './version2'

// Entry N migrates from format version N to N + 1. Append entries; never edit a released one.
const MIGRATIONS = [version1, version2]

/** The `user_version` of the database and the `version` of a backup. */
export const FORMAT_VERSION = MIGRATIONS.length

/** The caller disables foreign keys, because rebuilding a table would otherwise delete the rows that reference it. */
export async function migrateDatabase(transaction, storedVersion) {
  for (const migration of MIGRATIONS.slice(storedVersion)) {
    await migration.migrateDatabase(transaction)
    const draft = await readProperty(transaction, DRAFT_PROPERTY)
    if (draft !== null) await writeProperty(transaction, DRAFT_PROPERTY, migration.migrateDraft(draft))
  }

  const [violation] = await transaction.getAllAsync('PRAGMA foreign_key_check', [])
  if (violation) throw new Error(`foreign_key_check found a row of ${violation.table} without its ${violation.parent}`)
  await transaction.execAsync(`PRAGMA user_version = ${FORMAT_VERSION}`)
}

/** Returns one part of a backup of `backupVersion` in the current format. The result is not validated. */
export function migrateBackupPart(part, backupVersion, context) {
  return MIGRATIONS.slice(backupVersion).reduce(
    (userData, migration) => migration.migrateBackupPart(userData, context),
    part,
  )
}
