// A backup is a ZIP of a manifest, data parts and photos. A part is a JSON object with an array of records per table
// name, and is small enough to be held in memory. Version 1 is a single JSON file that is both manifest and part.
export const BACKUP_FORMAT = 'simmerfold-backup'
export const MANIFEST_PATH = `${BACKUP_FORMAT}.json`

export const getPartPath = partIndex => `data/${partIndex + 1}.json`
export const getPhotoPath = fileName => `photos/${fileName}`

/** `code` is 'notBackup', 'damagedBackup', 'newerBackup' or 'backupSizeLimit'. */
export class BackupError extends Error {
  constructor(code, message) {
    super(message)
    this.code = code
  }
}
