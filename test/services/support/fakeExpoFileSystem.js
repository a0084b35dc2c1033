/** An in-memory replacement for the part of expo-file-system that the adapters call. */
export const contentByUri = new Map()
export const openHandles = new Set()
export const Paths = { cache: 'file:///cache' }
export const FileMode = { ReadOnly: 'r' }

export class File {
  constructor(...segments) {
    this.uri = segments.join('/')
  }

  get exists() {
    return contentByUri.has(this.uri)
  }

  get size() {
    return Buffer.byteLength(this.textSync())
  }

  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`)
    return contentByUri.get(this.uri)
  }

  async text() {
    return this.textSync()
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`)
    contentByUri.set(this.uri, '')
  }

  async write(text) {
    await Promise.resolve()
    contentByUri.set(this.uri, text)
  }

  rename(name) {
    contentByUri.set(this.uri.replace(/[^/]+$/, name), this.textSync())
    this.delete()
  }

  delete() {
    if (!contentByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`)
  }

  open() {
    const bytes = Uint8Array.from(Buffer.from(this.textSync()))
    const handle = {
      offset: 0,
      readBytes: length => Promise.resolve().then(() => bytes.slice(handle.offset, handle.offset + length)),
      close: () => openHandles.delete(handle),
    }
    openHandles.add(handle)
    return handle
  }
}
