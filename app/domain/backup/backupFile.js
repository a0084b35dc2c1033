import { strFromU8 } from 'fflate'

import { userDataSchema } from './backupSchema'

export const MAX_BACKUP_MEGABYTES = 100

const BACKUP_FORMAT = 'simmerfold-backup'
const BACKUP_VERSION = 1

class BackupError extends Error {
  constructor(code, fieldPath = null) {
    super(`Backup rejected with code ${code}, fieldPath ${fieldPath}`)
    this.code = code
    this.fieldPath = fieldPath
  }
}

export function createBackupFile(userData, nowMs) {
  const createdAt = new Date(nowMs).toISOString()
  return {
    fileName: `simmerfold-backup-${createdAt.slice(0, 10)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, ...userData }),
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    throw new BackupError(text.includes(`"${BACKUP_FORMAT}"`) ? 'truncatedBackup' : 'notBackup')
  }
}

/** Validates the whole of a picked `file` and returns its user data. Rejects with a BackupError. */
export async function readBackupFile(file) {
  if (file.size > MAX_BACKUP_MEGABYTES * 1024 * 1024) throw new BackupError('backupTooLarge')

  const backup = parseJson(strFromU8(await file.readBytes(0, file.size)))
  if (backup?.format !== BACKUP_FORMAT) throw new BackupError('notBackup')
  if (backup.version > BACKUP_VERSION) throw new BackupError('newerBackup')
  if (backup.version !== BACKUP_VERSION) throw new BackupError('invalidBackup', 'version')

  const { data: userData, error } = userDataSchema.safeParse(backup)
  if (error) throw new BackupError('invalidBackup', error.issues[0].path.join('.'))
  return userData
}
