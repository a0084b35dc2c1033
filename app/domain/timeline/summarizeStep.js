import { capitalizeText } from '../text/capitalizeText'
import { CLAUSE_ENDS, MEANWHILE, PREHEATING } from './timelineVocabulary'

const MAX_SUMMARY_LENGTH = 120
const SENTENCE_END = /(?<!\b(?:ca|Min|Std|Pck|approx|tbsp|tsp))[.!?]\s+(?=[\p{Lu}\d])|[.!?]$|[;:]\s|\n/u

function splitFirstClause(sentence, language) {
  const match = CLAUSE_ENDS[language].exec(sentence.slice(0, 2 * MAX_SUMMARY_LENGTH))
  return match ? [sentence.slice(0, match.index), sentence.slice(match.index + match[0].length)] : [sentence, '']
}

function findFirstInstruction(text, language) {
  for (const sentence of text.split(SENTENCE_END)) {
    const [firstClause, remainder] = splitFirstClause(sentence.trim().replace(MEANWHILE, ''), language)
    const clause = PREHEATING.test(firstClause) ? splitFirstClause(remainder, language)[0] : firstClause
    if (clause !== '') return capitalizeText(clause, language)
  }
  return null
}

export const isOnlyPreheating = (text, language) => findFirstInstruction(text, language) === null

/** Returns the first instruction in a step's `text`. It skips preheating, which has its own line in a timeline. */
export function summarizeStep(text, language) {
  const summary = findFirstInstruction(text, language) ?? text.replace(/\.$/, '')
  return summary.length > MAX_SUMMARY_LENGTH
    ? `${summary.slice(0, MAX_SUMMARY_LENGTH).replace(/,? \S*$/, '')}…`
    : summary
}
