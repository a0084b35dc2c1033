import { PHRASES } from '../vocabulary/pageVocabulary'

// The first letters of a word are the same in most of its forms: "Zwiebeln", "Zwiebelkuchen".
const STEM_LENGTHS = { min: 3, max: 5 }
const MAX_SEARCHED_WORDS = 40
const MIN_REPEATED_RATIO = 0.75

const { fillers, connectives } = PHRASES
const isKeyword = word => word.length >= STEM_LENGTHS.min && !fillers.hasWord(word) && !connectives.hasWord(word)

/** Returns the stems of the words that tell what `line` is about. */
export function listStems({ words }) {
  const keywords = words.slice(0, MAX_SEARCHED_WORDS).filter(isKeyword)
  return keywords.map(word => word.slice(0, STEM_LENGTHS.max))
}

/** Returns tests for how much of a line occurs in `lines`. It needs no language and no food dictionary. */
export function createMentionMatcher(lines) {
  const stems = new Set(lines.flatMap(listStems))
  const addLine = line => listStems(line).forEach(stem => stems.add(stem))
  const countMentions = line => listStems(line).filter(stem => stems.has(stem)).length
  const isRepetition = line => countMentions(line) >= MIN_REPEATED_RATIO * listStems(line).length
  return { addLine, countMentions, isRepetition }
}
