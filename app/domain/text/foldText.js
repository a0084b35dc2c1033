const NON_ASCII = /[^\0-\x7f]/
const MARKS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g

/**
 * Returns `text` in lower case without diacritics, for comparison in any of the three languages.
 * The result can differ in length from `text`, so its offsets do not apply to the original.
 */
export function foldText(text) {
  const lowerCaseText = text.toLowerCase()
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText

  // "ı" and "ß" have no canonical decomposition.
  return lowerCaseText.normalize('NFD').replace(MARKS_AND_INVISIBLES, '').replaceAll('ı', 'i').replaceAll('ß', 'ss')
}
