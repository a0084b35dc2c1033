export class NewerSchemaError extends Error {
  constructor(schemaVersion, supportedVersion) {
    super(`user_version ${schemaVersion} exceeds the supported schema version ${supportedVersion}`)
    this.name = 'NewerSchemaError'
  }
}

/** Returns 'newerSchema', 'diskFull', 'damaged' or 'unknown'. expo-sqlite exposes SQLite's result only as text. */
export function classifyDatabaseError(error) {
  if (error instanceof NewerSchemaError) return 'newerSchema'
  if (/database or disk is full/.test(error.message)) return 'diskFull'
  if (/disk image is malformed|malformed database schema|file is not a database/.test(error.message)) return 'damaged'
  if (/^foreign_key_check/.test(error.message)) return 'damaged'
  // SQLite has no checksums, so damage inside a value surfaces only when JavaScript or SQLite parses its JSON.
  if (error instanceof SyntaxError || /malformed JSON/.test(error.message)) return 'damaged'
  return 'unknown'
}
