import { classifyDatabaseError } from '../../database/databaseErrors'

const FILE_SYSTEM_FULL = /ENOSPC|No space left/

export function isDiskFullError(error) {
  return classifyDatabaseError(error) === 'diskFull' || FILE_SYSTEM_FULL.test(error.message)
}
