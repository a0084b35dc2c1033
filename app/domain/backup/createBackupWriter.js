import { Zip, ZipPassThrough } from 'fflate'

import { toLocalDateTime } from '../records/calendarDates'
import { BACKUP_FORMAT, BackupError, getPartPath, getPhotoPath, MANIFEST_PATH } from './backupFormat'

// fflate writes no ZIP64 records, so every offset must fit in 32 bits.
const MAX_ZIP_BYTES = 2 ** 32 - 1

export function describeBackupFile(nowMs) {
  const timestamp = toLocalDateTime(nowMs).replace('T', '-').replaceAll(':', '')
  return { fileName: `${BACKUP_FORMAT}-${timestamp}.zip`, mimeType: 'application/zip' }
}

/** Streams a backup to the async `writeBytes(bytes)`, holding one entry in memory at a time. */
export function createBackupWriter(writeBytes) {
  const pendingChunks = []
  let byteCount = 0
  let partCount = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    pendingChunks.push(chunk)
  })

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      byteCount += chunk.length
      if (byteCount > MAX_ZIP_BYTES) throw new BackupError('backupSizeLimit', `The ZIP exceeds ${MAX_ZIP_BYTES} bytes`)
      await writeBytes(chunk)
    }
  }

  // Entries are not compressed: photos do not shrink, and deflating the rest would take most of the time on Hermes.
  function writeEntry(path, bytes) {
    const entry = new ZipPassThrough(path)
    zip.add(entry)
    entry.push(bytes, true)
    return flushChunks()
  }

  const writeJson = (path, value) => writeEntry(path, new TextEncoder().encode(JSON.stringify(value)))

  return {
    /** Must be first: the name of the first entry identifies a backup even if its end is missing. */
    writeManifest: manifest => writeJson(MANIFEST_PATH, { format: BACKUP_FORMAT, ...manifest }),
    writePart: userData => writeJson(getPartPath(partCount++), userData),
    writePhoto: (fileName, bytes) => writeEntry(getPhotoPath(fileName), bytes),
    finishBackup() {
      zip.end()
      return flushChunks()
    },
  }
}
