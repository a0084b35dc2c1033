import { UnzipInflate } from 'fflate'

import { MAX_ENTRY_BYTES } from './limits'

// DEFLATE expands at most about 1,000 times, so one chunk overshoots the limit by no more than 16 MB.
const INPUT_CHUNK_BYTES = 16 * 1024
const GZIP_HEADER_BYTES = 10
const GZIP_TRAILER_BYTES = 8
const GZIP_FLAGS = { headerChecksum: 2, extraField: 4, fileName: 8, comment: 16 }

function concatenateChunks(chunks, byteCount) {
  const bytes = new Uint8Array(byteCount)
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }
  return bytes
}

/** Inflates raw DEFLATE data. It counts the output, because the size that a file declares can be false. */
export function inflateBytes(bytes) {
  const chunks = []
  let byteCount = 0
  const inflater = new UnzipInflate()
  inflater.ondata = (error, chunk) => {
    if (error) throw error
    byteCount += chunk.length
    if (byteCount > MAX_ENTRY_BYTES) throw new Error(`The decompressed size exceeds ${MAX_ENTRY_BYTES} bytes`)
    chunks.push(chunk)
  }
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const end = offset + INPUT_CHUNK_BYTES
    inflater.push(bytes.subarray(offset, end), end >= bytes.length)
  }
  return concatenateChunks(chunks, byteCount)
}

/** Inflates one gzip member (RFC 1952). fflate's gunzipSync cannot stop at a size limit. */
export function gunzipBytes(bytes) {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) throw new Error('The data has no gzip signature')

  const flags = bytes[3]
  let offset = GZIP_HEADER_BYTES
  if (flags & GZIP_FLAGS.extraField) offset += 2 + bytes[offset] + 256 * bytes[offset + 1]
  if (flags & GZIP_FLAGS.fileName) offset = bytes.indexOf(0, offset) + 1
  if (flags & GZIP_FLAGS.comment) offset = bytes.indexOf(0, offset) + 1
  if (flags & GZIP_FLAGS.headerChecksum) offset += 2
  return inflateBytes(bytes.subarray(offset, -GZIP_TRAILER_BYTES))
}
