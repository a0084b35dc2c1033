// fflate reads a ZIP only whole or front to back. The central directory gives the entry count at once and lets each
// entry be read alone. Field offsets follow PKWARE's APPNOTE.TXT, section 4.3.
import { createArchiveError } from './archiveError'
import { inflateBytes } from './decompress'
import { MAX_DIRECTORY_BYTES, MAX_ENTRY_BYTES } from './limits'

const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 }
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 }
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  size: 46,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
}
const ZIP64_FIELD = {
  id: 1,
  placeholder: 0xffffffff,
  valueNames: ['uncompressedSize', 'compressedSize', 'headerOffset'],
}
const EXTRA_FIELD_HEADER_BYTES = 4
const MAX_COMMENT_BYTES = 0xffff
const METHODS = { stored: 0, deflate: 8 }

function readInteger(bytes, offset, byteCount) {
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0)
}

function hasRecord(bytes, offset, record) {
  return offset + record.size <= bytes.length && readInteger(bytes, offset, 4) === record.signature
}

async function readDirectoryBytes(file) {
  const tailLength = Math.min(file.size, END_RECORD.size + MAX_COMMENT_BYTES)
  const tail = await file.readBytes(file.size - tailLength, tailLength)
  let endOffset = tail.length - END_RECORD.size
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--
  if (endOffset < 0) throw createArchiveError('truncatedFile', `${file.name} has no ZIP end record`)

  const size = readInteger(tail, endOffset + END_RECORD.directorySize, 4)
  const offset = readInteger(tail, endOffset + END_RECORD.directoryOffset, 4)
  if (offset + size > file.size) throw createArchiveError('truncatedFile', `${file.name} ends before its ZIP directory`)
  if (size > MAX_DIRECTORY_BYTES) throw createArchiveError('fileTooLarge', `The ZIP directory has ${size} bytes`)
  return file.readBytes(offset, size)
}

function findZip64Values(extraFields) {
  let offset = 0
  while (offset < extraFields.length && readInteger(extraFields, offset, 2) !== ZIP64_FIELD.id) {
    offset += EXTRA_FIELD_HEADER_BYTES + readInteger(extraFields, offset + 2, 2)
  }
  return extraFields.subarray(offset + EXTRA_FIELD_HEADER_BYTES)
}

function parseDirectoryRecord(bytes) {
  const nameEnd = DIRECTORY_RECORD.size + readInteger(bytes, DIRECTORY_RECORD.nameLength, 2)
  const extraEnd = nameEnd + readInteger(bytes, DIRECTORY_RECORD.extraLength, 2)
  const entry = {
    path: new TextDecoder().decode(bytes.subarray(DIRECTORY_RECORD.size, nameEnd)),
    method: readInteger(bytes, DIRECTORY_RECORD.method, 2),
    checksum: readInteger(bytes, DIRECTORY_RECORD.checksum, 4),
  }

  // Streaming writers use ZIP64 fields even for small entries.
  let zip64Values = findZip64Values(bytes.subarray(nameEnd, extraEnd))
  for (const valueName of ZIP64_FIELD.valueNames) {
    entry[valueName] = readInteger(bytes, DIRECTORY_RECORD[valueName], 4)
    if (entry[valueName] !== ZIP64_FIELD.placeholder) continue
    entry[valueName] = readInteger(zip64Values, 0, 8)
    zip64Values = zip64Values.subarray(8)
  }
  return { entry, recordSize: extraEnd + readInteger(bytes, DIRECTORY_RECORD.commentLength, 2) }
}

/** Resolves to the entries of a ZIP `file`, each with its `path`, without reading their data. */
export async function listZipEntries(file) {
  const directory = await readDirectoryBytes(file)
  const entries = []
  let offset = 0
  while (offset < directory.length) {
    if (!hasRecord(directory, offset, DIRECTORY_RECORD)) {
      throw createArchiveError('truncatedFile', `${file.name} has no ZIP directory record at offset ${offset}`)
    }
    const { entry, recordSize } = parseDirectoryRecord(directory.subarray(offset))
    entries.push(entry)
    offset += recordSize
  }
  return entries
}

/** Resolves to the decompressed data of one entry from listZipEntries. */
export async function readZipEntry(file, entry, maxBytes = MAX_ENTRY_BYTES) {
  const { method, compressedSize, uncompressedSize, headerOffset } = entry
  const size = Math.max(compressedSize, uncompressedSize)
  if (size > maxBytes) throw new Error(`The entry has ${size} bytes; the limit is ${maxBytes}`)
  if (!Object.values(METHODS).includes(method)) throw new Error(`ZIP compression method ${method} is not supported`)
  if (headerOffset + LOCAL_HEADER.size > file.size)
    throw new Error(`headerOffset ${headerOffset} is beyond the file's end`)

  const header = await file.readBytes(headerOffset, LOCAL_HEADER.size)
  if (!hasRecord(header, 0, LOCAL_HEADER)) throw new Error(`There is no ZIP local header at offset ${headerOffset}`)

  const headerSize =
    LOCAL_HEADER.size +
    readInteger(header, LOCAL_HEADER.nameLength, 2) +
    readInteger(header, LOCAL_HEADER.extraLength, 2)
  const dataOffset = headerOffset + headerSize
  if (dataOffset + compressedSize > file.size) throw new Error(`The entry at offset ${dataOffset} is truncated`)

  const bytes = await file.readBytes(dataOffset, compressedSize)
  return method === METHODS.stored ? bytes : inflateBytes(bytes, maxBytes)
}
