import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { renameCorruptDatabase, shareDatabaseFile } from './databaseFile'

// The file stays in the cache directory, because the receiving app can read it after shareAsync resolves.
async function shareFile({ fileName, text, mimeType }) {
  const file = new File(Paths.cache, fileName)
  file.create({ overwrite: true })
  await file.write(text)
  await shareAsync(file.uri, { mimeType })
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

export const fileSystem = { shareFile, pickFile, renameCorruptDatabase, shareDatabaseFile }
