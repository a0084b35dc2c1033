import { normalizeText } from './line/normalizeText'

export const MAX_IMPORT_LENGTH = 50_000

const URL = String.raw`(?:https?://|www\.)\S+`
const BARE_DOMAIN = String.raw`[a-z\d-]+(?:\.[a-z\d-]+)*\.[a-z]{2,}(?:/\S*)?`
// A browser's share sheet puts the page title in front of the address.
const PAGE_TITLE = String.raw`[^\n]{1,120}\s+`
const LINK_ONLY = new RegExp(`^(?:(?:${PAGE_TITLE})?${URL}|${BARE_DOMAIN})$`, 'i')

/** Returns why `text` cannot be imported, as 'empty', 'url' or 'tooLong', or null when it can. */
export function findImportTextError(text) {
  if (text.length > MAX_IMPORT_LENGTH) return 'tooLong'

  const content = normalizeText(text).trim()
  if (content === '') return 'empty'
  return LINK_ONLY.test(content) ? 'url' : null
}
