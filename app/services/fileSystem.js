import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { renameCorruptDatabase, shareDatabaseFile } from './databaseFile'

const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']

// `writeContent(writeBytes)` streams the content. An incomplete file is deleted.
async function writeFile(file, writeContent) {
  try {
    const handle = file.open(FileMode.WriteOnly)
    await writeContent(bytes => handle.writeBytes(bytes)).finally(() => handle.close())
  } catch (error) {
    file.delete()
    throw error
  }
}

// The file stays in the cache until the next one, because the receiving app can read it after shareAsync resolves.
async function shareFile({ fileName, mimeType, writeContent }) {
  const directory = new Directory(Paths.cache, 'shared')
  if (directory.exists) directory.delete()
  directory.create()
  const file = directory.createFile(fileName, mimeType)
  await writeFile(file, writeContent)
  await shareAsync(file.uri, { mimeType })
}

/** Resolves to false if the user picks no directory. Android's share sheet cannot save a file on the device. */
async function saveFile({ fileName, mimeType, writeContent }) {
  const directory = await Directory.pickDirectoryAsync().catch(error => {
    if (!PICKER_CANCELLED_CODES.includes(error.code)) throw error
  })
  if (directory) await writeFile(directory.createFile(fileName, mimeType), writeContent)
  return directory !== undefined
}

// A handle has a single offset, so concurrent reads cannot share one.
async function readByteRange(file, offset, length) {
  const handle = file.open(FileMode.ReadOnly)
  try {
    handle.offset = offset
    return await handle.readBytes(length)
  } finally {
    handle.close()
  }
}

async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })
  if (canceled) return null
  const [{ name, uri }] = assets
  const cachedFile = new File(uri)
  return {
    name,
    size: cachedFile.size,
    readBytes: (offset, length) => readByteRange(cachedFile, offset, length),
    close() {
      if (cachedFile.exists) cachedFile.delete()
    },
  }
}

export const fileSystem = { shareFile, saveFile, pickFile, renameCorruptDatabase, shareDatabaseFile }
