import { Directory, File, Paths } from 'expo-file-system'

import { saveJpegCopy } from './saveJpegCopy'

const JPEG_OPTIONS = { maxSizePx: 1440, quality: 0.75 }

// An iOS update moves the app's container, so only file names are stored and their path is resolved on each use.
export const getPhotoDirectory = () => new Directory(Paths.document, 'photos')

const getPhotoFile = fileName => new File(getPhotoDirectory(), fileName)

function preparePhotoFile(fileName) {
  getPhotoDirectory().create({ idempotent: true })
  return getPhotoFile(fileName)
}

async function saveImageFromUri(fileName, uri) {
  await new File(await saveJpegCopy(uri, JPEG_OPTIONS)).move(preparePhotoFile(fileName))
}

async function saveImageFromBytes(fileName, bytes) {
  const temporaryFile = new File(Paths.cache, fileName)
  try {
    await temporaryFile.write(bytes)
    await saveImageFromUri(fileName, temporaryFile.uri)
  } finally {
    if (temporaryFile.exists) temporaryFile.delete()
  }
}

export const photoFiles = {
  /** Stores a resized JPEG without metadata. `source` is the URI or the bytes of an image. */
  saveImage: (fileName, source) =>
    typeof source === 'string' ? saveImageFromUri(fileName, source) : saveImageFromBytes(fileName, source),
  getUri: fileName => getPhotoFile(fileName).uri,
  readBytes: fileName => getPhotoFile(fileName).bytes(),
  writeBytes: (fileName, bytes) => preparePhotoFile(fileName).write(bytes),
  deleteFile: fileName => getPhotoFile(fileName).delete(),
  listFileNames() {
    const directory = getPhotoDirectory()
    return directory.exists ? directory.list().map(file => file.name) : []
  },
}
