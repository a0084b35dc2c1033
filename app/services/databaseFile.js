import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite'

import { getPhotoDirectory } from './photoFiles'

const DATABASE_NAME = 'simmerfold.db'
// The main file moves last, so that an interrupted move never leaves an old write-ahead log beside a new database.
const FILE_SUFFIXES = ['-wal', '-shm', '']

function getDatabaseFile(suffix = '') {
  return new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix)
}

export function openDatabase() {
  return openDatabaseAsync(DATABASE_NAME)
}

/** The caller closes the connection first: expo-sqlite caches open connections by path and would reuse it. */
export async function renameCorruptDatabase() {
  const archiveName = `simmerfold-damaged-${Date.now()}`
  // The new database has no photo records, so it would delete the files.
  const photoDirectory = getPhotoDirectory()
  // Before Android 8, rename() leaves the content of a directory behind.
  if (photoDirectory.exists) await photoDirectory.move(new Directory(Paths.document, `${archiveName}-photos`))
  for (const suffix of FILE_SUFFIXES) {
    const file = getDatabaseFile(suffix)
    if (file.exists) file.rename(`${archiveName}.db${suffix}`)
  }
}

/** The caller closes the connection first, which checkpoints the write-ahead log into the shared file. */
export function shareDatabaseFile() {
  return shareAsync(getDatabaseFile().uri)
}
