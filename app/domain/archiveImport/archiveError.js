const MEGABYTE = 1024 * 1024

export const MAX_FILE_BYTES = 2048 * MEGABYTE
// One recipe with its photos, after decompression.
export const MAX_ENTRY_BYTES = 32 * MEGABYTE
export const MAX_ENTRY_COUNT = 10_000
// The ZIP central directory is read whole; this size holds MAX_ENTRY_COUNT records several times over.
export const MAX_DIRECTORY_BYTES = 16 * MEGABYTE

/** `code` names the cause, and is a key of the messages `transfer.errors`. */
export class ArchiveError extends Error {
  constructor(code, message) {
    super(message)
    this.code = code
  }
}

export function checkLimit(name, value, limit) {
  if (value > limit) throw new ArchiveError('fileTooLarge', `${name} is ${value}; the limit is ${limit}`)
}
