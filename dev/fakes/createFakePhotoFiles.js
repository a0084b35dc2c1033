/** Keeps the photo files in `bytesByFileName`. The bytes of an image given by URI are that URI. */
export function createFakePhotoFiles() {
  const bytesByFileName = new Map()
  return {
    async saveImage(fileName, source) {
      bytesByFileName.set(fileName, typeof source === 'string' ? new TextEncoder().encode(source) : source)
    },
    getUri: fileName => `file:///photos/${fileName}`,
    async readBytes(fileName) {
      if (!bytesByFileName.has(fileName)) throw new Error(`${fileName} does not exist`)
      return bytesByFileName.get(fileName)
    },
    writeBytes: async (fileName, bytes) => bytesByFileName.set(fileName, bytes),
    deleteFile: fileName => bytesByFileName.delete(fileName),
    listFileNames: () => [...bytesByFileName.keys()],

    bytesByFileName,
  }
}
