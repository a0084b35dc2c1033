const MEGABYTE = 1024 * 1024

export const MAX_FILE_BYTES = 2048 * MEGABYTE

// One recipe with its photos, after decompression.
export const MAX_ENTRY_BYTES = 32 * MEGABYTE

export const MAX_ENTRY_COUNT = 10_000

// The ZIP central directory is read whole; this size holds MAX_ENTRY_COUNT records several times over.
export const MAX_DIRECTORY_BYTES = 16 * MEGABYTE
