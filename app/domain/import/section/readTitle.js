import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { compilePrefix, takePrefix } from '../ingredientLine/takePrefix'
import { buildVocabularySource } from '../vocabulary/pageVocabulary'

const TITLE_PREFIX = compilePrefix(`${buildVocabularySource(({ titlePrefixes }) => titlePrefixes)} `)
const TRAILING_FACT = / \([^()\d]{0,12}\d[^()]{0,20}\)$/

/** Returns the text of `titleLine` without a label such as "Recipe:", and without a yield that was read from it. */
export function readTitle(titleLine, factLines) {
  const text = takePrefix(titleLine.text, TITLE_PREFIX)?.rest ?? titleLine.text
  return trimPunctuation(factLines.includes(titleLine) ? text.replace(TRAILING_FACT, '') : text) || null
}
