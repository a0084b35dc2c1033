import { getDocumentAsync } from 'expo-document-picker'

export const browserFileSystem = {
  async shareFile({ fileName, text, mimeType }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
  },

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
