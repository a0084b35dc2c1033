import { Gunzip, Inflate } from 'fflate'

import { checkLimit, MAX_DIRECTORY_BYTES, MAX_ENTRY_BYTES } from './archiveError'

// DEFLATE expands at most about 1,000 times, so one chunk overshoots a limit by no more than 16 MB.
const INPUT_CHUNK_BYTES = 16 * 1024
const READ_BLOCK_BYTES = 1024 * 1024
// A nested ZIP is read from its end record backwards to its directory.
const REWIND_BYTES = MAX_DIRECTORY_BYTES

function copyRange(chunks, offset, length) {
  const bytes = new Uint8Array(length)
  let position = -offset
  for (const chunk of chunks) {
    if (position >= length) break
    if (position + chunk.length > 0) {
      bytes.set(chunk.subarray(Math.max(0, -position), length - position), Math.max(0, position))
    }
    position += chunk.length
  }
  return bytes
}

export function gunzipBytes(bytes) {
  const chunks = []
  let byteCount = 0
  // The output is counted, because the size that a file declares can be false.
  const decompressor = new Gunzip(chunk => {
    byteCount += chunk.length
    checkLimit('The decompressed size', byteCount, MAX_ENTRY_BYTES)
    chunks.push(chunk)
  })
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES
    decompressor.push(bytes.subarray(offset, end), end >= bytes.length)
  }
  return copyRange(chunks, 0, byteCount)
}

// Inflates front to back, and holds only the output from `startOffset` on.
class InflateWindow {
  startOffset = 0
  #endOffset = 0
  #chunks = []
  #input = new Uint8Array(0)
  #inputOffset = 0
  #source
  #inflater = new Inflate(chunk => {
    this.#chunks.push(chunk)
    this.#endOffset += chunk.length
  })

  constructor(source) {
    this.#source = source
  }

  async readBytes(offset, length) {
    while (this.#endOffset < offset + length) {
      await this.#inflateChunk()
      while (this.#chunks.length > 0 && this.startOffset + this.#chunks[0].length < offset - REWIND_BYTES) {
        this.startOffset += this.#chunks.shift().length
      }
    }
    return copyRange(this.#chunks, offset - this.startOffset, length)
  }

  async #inflateChunk() {
    const { size, readBytes } = this.#source
    if (this.#input.length === 0 && this.#inputOffset < size) {
      this.#input = await readBytes(this.#inputOffset, Math.min(READ_BLOCK_BYTES, size - this.#inputOffset))
    }
    const chunk = this.#input.subarray(0, INPUT_CHUNK_BYTES)
    if (chunk.length === 0) throw new Error(`The DEFLATE stream ends after ${this.#endOffset} bytes`)

    this.#input = this.#input.subarray(chunk.length)
    this.#inputOffset += chunk.length
    this.#inflater.push(chunk, this.#inputOffset === size)
  }
}

/** Returns `readBytes(offset, length)` for the inflated data of `source`, which is { size, readBytes }. */
export function createInflatingReader(source) {
  let inflateWindow = null
  return function readBytes(offset, length) {
    if (inflateWindow === null || offset < inflateWindow.startOffset) inflateWindow = new InflateWindow(source)
    return inflateWindow.readBytes(offset, length)
  }
}
