// fflate reads a ZIP only whole or front to back. The central directory gives the entry count at once and lets each
// entry be read alone. Field offsets follow PKWARE's APPNOTE.TXT, section 4.3.
import { ZipPassThrough } from 'fflate'

import { ArchiveError, checkLimit, MAX_DIRECTORY_BYTES, MAX_ENTRY_BYTES } from './archiveError'
import { createInflatingReader } from './decompress'

const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16, fieldSize: 4 }
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56, directorySize: 40, directoryOffset: 48, fieldSize: 8 }
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20, recordOffset: 8 }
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

function checkRange(file, offset, length) {
  if (offset + length > file.size) {
    throw new ArchiveError('truncatedFile', `${file.name} ends before offset ${offset + length}`)
  }
}

async function readRecord(file, offset, record) {
  checkRange(file, offset, record.size)
  const bytes = await file.readBytes(offset, record.size)
  if (hasRecord(bytes, 0, record)) return bytes
  throw new ArchiveError('truncatedFile', `${file.name} has no ZIP record at offset ${offset}`)
}

async function readEndRecord(file) {
  const tailLength = Math.min(file.size, END_RECORD.size + MAX_COMMENT_BYTES)
  const tail = await file.readBytes(file.size - tailLength, tailLength)
  let endOffset = tail.length - END_RECORD.size
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--
  if (endOffset < 0) throw new ArchiveError('truncatedFile', `${file.name} has no ZIP end record`)

  const locatorOffset = endOffset - ZIP64_LOCATOR.size
  if (locatorOffset < 0 || !hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return { bytes: tail.subarray(endOffset), layout: END_RECORD }
  }
  const recordOffset = readInteger(tail, locatorOffset + ZIP64_LOCATOR.recordOffset, 8)
  return { bytes: await readRecord(file, recordOffset, ZIP64_END_RECORD), layout: ZIP64_END_RECORD }
}

async function readDirectoryBytes(file) {
  const { bytes, layout } = await readEndRecord(file)
  const size = readInteger(bytes, layout.directorySize, layout.fieldSize)
  const offset = readInteger(bytes, layout.directoryOffset, layout.fieldSize)
  checkRange(file, offset, size)
  checkLimit('The size of the ZIP directory', size, MAX_DIRECTORY_BYTES)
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
    // macOS decomposes accents, and Windows PowerShell writes backslashes.
    path: new TextDecoder()
      .decode(bytes.subarray(DIRECTORY_RECORD.size, nameEnd))
      .normalize('NFC')
      .replaceAll('\\', '/'),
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
      throw new ArchiveError('truncatedFile', `${file.name} has no ZIP directory record at offset ${offset}`)
    }
    const { entry, recordSize } = parseDirectoryRecord(directory.subarray(offset))
    entries.push(entry)
    offset += recordSize
  }
  return entries
}

/** Resolves to one entry from listZipEntries as a file, { name, size, checksum, readBytes }, that inflates on demand. */
export async function openZipEntry(file, { path, method, checksum, compressedSize, uncompressedSize, headerOffset }) {
  if (!Object.values(METHODS).includes(method)) {
    throw new ArchiveError('unsupportedFile', `ZIP compression method ${method} is not supported`)
  }
  const header = await readRecord(file, headerOffset, LOCAL_HEADER)
  const dataOffset =
    headerOffset +
    LOCAL_HEADER.size +
    readInteger(header, LOCAL_HEADER.nameLength, 2) +
    readInteger(header, LOCAL_HEADER.extraLength, 2)
  checkRange(file, dataOffset, compressedSize)

  const data = { size: compressedSize, readBytes: (offset, length) => file.readBytes(dataOffset + offset, length) }
  if (method === METHODS.stored) return { name: path, checksum, ...data }
  return { name: path, checksum, size: uncompressedSize, readBytes: createInflatingReader(data) }
}

// fflate computes CRC-32 only as part of a ZIP entry.
function computeChecksum(bytes) {
  const entry = Object.assign(new ZipPassThrough(''), { ondata() {} })
  entry.push(bytes, true)
  return entry.crc >>> 0
}

/** Verifies the `checksum` of a `file` from openZipEntry. */
export async function readWholeFile(file, maxBytes = MAX_ENTRY_BYTES) {
  checkLimit(`The size of ${file.name}`, file.size, maxBytes)
  const bytes = await file.readBytes(0, file.size)
  if (file.checksum !== undefined && computeChecksum(bytes) !== file.checksum) {
    throw new ArchiveError('truncatedFile', `${file.name} does not match its checksum`)
  }
  return bytes
}

/** Resolves to the decompressed data of one entry from listZipEntries. */
export async function readZipEntry(file, entry, maxBytes) {
  return readWholeFile(await openZipEntry(file, entry), maxBytes)
}
