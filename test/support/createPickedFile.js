/** Returns what `fileSystem.pickFile` resolves to for a file with `content`, a string or bytes. */
export function createPickedFile(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content)
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    close: jest.fn(),
  }
}
