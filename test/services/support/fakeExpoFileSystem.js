/** An in-memory replacement for the part of expo-file-system that the adapters call. Content has one byte a character. */
export const contentByUri = new Map()
export const openHandles = new Set()
export const Paths = { cache: 'file:///cache', document: 'file:///documents' }
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' }

const directoryUris = new Set()
const joinSegments = segments => segments.map(segment => segment.uri ?? segment).join('/')
const decodeBytes = bytes => Buffer.from(bytes).toString('latin1')

export function clearFileSystem() {
  contentByUri.clear()
  directoryUris.clear()
  directoryUris.add(Paths.cache)
}

export class Directory {
  static pickDirectoryAsync = jest.fn()

  constructor(...segments) {
    this.uri = joinSegments(segments)
  }

  get exists() {
    return directoryUris.has(this.uri)
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`)
    directoryUris.add(this.uri)
  }

  createFile(name) {
    const file = new File(this, name)
    if (file.exists) throw new Error(`${file.uri} already exists`)
    file.setContent('')
    return file
  }

  list() {
    return [...contentByUri.keys()].filter(uri => uri.startsWith(`${this.uri}/`)).map(uri => new File(uri))
  }

  async move(destination) {
    destination.create()
    for (const file of this.list()) await file.move(new File(destination, file.name))
    this.delete()
  }

  delete() {
    this.list().forEach(file => file.delete())
    directoryUris.delete(this.uri)
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinSegments(segments)
  }

  get name() {
    return this.uri.split('/').at(-1)
  }

  get exists() {
    return contentByUri.has(this.uri)
  }

  get size() {
    return this.textSync().length
  }

  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`)
    return contentByUri.get(this.uri)
  }

  async text() {
    return this.textSync()
  }

  async bytes() {
    return Uint8Array.from(Buffer.from(this.textSync(), 'latin1'))
  }

  setContent(content) {
    if (!directoryUris.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error(`${this.uri} has no parent directory`)
    contentByUri.set(this.uri, content)
  }

  async write(bytes) {
    await Promise.resolve()
    this.setContent(decodeBytes(bytes))
  }

  async move(destination) {
    destination.setContent(this.textSync())
    this.delete()
  }

  rename(name) {
    contentByUri.set(this.uri.replace(/[^/]+$/, name), this.textSync())
    this.delete()
  }

  delete() {
    if (!contentByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`)
  }

  open(mode) {
    const handle = {
      offset: 0,
      readBytes: async length => (await this.bytes()).slice(handle.offset, handle.offset + length),
      writeBytes: async bytes => {
        await Promise.resolve()
        if (mode !== FileMode.WriteOnly || !openHandles.has(handle)) throw new Error(`${this.uri} is not writable`)
        this.setContent(this.textSync() + decodeBytes(bytes))
      },
      close: () => openHandles.delete(handle),
    }
    openHandles.add(handle)
    return handle
  }
}
