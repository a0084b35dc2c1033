import { LANGUAGES } from './enums'

/** Returns `{ en, tr, de }` with the result of `getValue(language)` for each language. */
export function mapLanguages(getValue) {
  return Object.fromEntries(LANGUAGES.map(language => [language, getValue(language)]))
}
