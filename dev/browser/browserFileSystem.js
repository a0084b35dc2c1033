import { getDocumentAsync } from 'expo-document-picker'

async function downloadFile({ fileName, mimeType, writeContent }) {
  const chunks = []
  await writeContent(async bytes => chunks.push(bytes))
  const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  return true
}

export const browserFileSystem = {
  shareFile: downloadFile,
  saveFile: downloadFile,

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false })
    if (canceled) return null
    const [{ file }] = assets
    return {
      name: file.name,
      size: file.size,
      readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close() {},
    }
  },
}
