/** Splits a vocabulary list that is written as comma-separated text. */
export function splitPhrases(text) {
  return text.trim().split(/,\s*/)
}
