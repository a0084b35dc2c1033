import { Gunzip, Inflate } from 'fflate'

import { MAX_ENTRY_BYTES } from './limits'

// DEFLATE expands at most about 1,000 times, so one chunk overshoots the limit by no more than 16 MB.
const INPUT_CHUNK_BYTES = 16 * 1024

function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

// It counts the output, because the size that a file declares can be false.
function decompressBytes(Decompressor, bytes, maxBytes = MAX_ENTRY_BYTES) {
  const chunks = []
  let byteCount = 0
  const decompressor = new Decompressor(chunk => {
    byteCount += chunk.length
    if (byteCount > maxBytes) throw new Error(`The decompressed size exceeds ${maxBytes} bytes`)
    chunks.push(chunk)
  })
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES
    decompressor.push(bytes.subarray(offset, end), end >= bytes.length)
  }
  return concatenateChunks(chunks, byteCount)
}

export const inflateBytes = (bytes, maxBytes) => decompressBytes(Inflate, bytes, maxBytes)

export const gunzipBytes = bytes => decompressBytes(Gunzip, bytes)
