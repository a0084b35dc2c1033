/** `code` is 'unsupportedFile', 'htmlExport', 'truncatedFile', 'fileTooLarge' or 'emptyArchive'. */
export function createArchiveError(code, message) {
  return Object.assign(new Error(message), { code })
}
