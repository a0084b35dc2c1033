import { MEASURES } from '../../quantity/measures'
import { NUMBER_WORDS } from '../../quantity/numberWords'
import { NUMBER_SOURCE } from '../../quantity/parseNumber'
import { buildPhraseSource, findFoldedMatches, RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { UNIT_SOURCE } from '../../quantity/unitLookup'
import { mapLanguages } from '../../recipe/mapLanguages'
import { INGREDIENT_VOCABULARY } from '../vocabulary/ingredientVocabulary'

// Longer than any prefix, so that the cost of a match does not grow with the line.
const SEARCH_LENGTH = 60
const WORD_END = "(?![a-z'’])"
// "Dose(n)", "Zehe/n", and the Turkish case endings of "2 su bardağına yakın".
const UNIT_ENDING = String.raw`(?:\((?:e?[ns]|e)\)|/e?n|(?<=gi)n(?:a|dan))?`
// Turkish "2'şer" is "2 of each".
const DISTRIBUTIVE_ENDING = "(?:['’]s?[ae]r)?"
const UNIT = String.raw`(?<unit>${UNIT_SOURCE})${UNIT_ENDING}(?:\.|${WORD_END}(?!-[a-z]))`
const LENGTH_UNIT = String.raw`(?:(?:inch(?:es)?|in|cm|mm)\.?${WORD_END}|["”″])`
const NUMBER_OR_RANGE = `${NUMBER_SOURCE}(?:${RANGE_SEPARATOR_SOURCE}${NUMBER_SOURCE})?`
const DIMENSIONS = `${NUMBER_OR_RANGE}(?:(?:-by-| ?[x×] ?)${NUMBER_SOURCE})?`
const MEASUREMENT = String.raw`${DIMENSIONS}[ -]{0,2}(?:${UNIT_SOURCE}\.?${WORD_END}|${LENGTH_UNIT}(?:-[a-z]+)?)`
const MEASUREMENTS = `${MEASUREMENT}(?:[ /]${MEASUREMENT})?(?!-)`
const PARENTHESIS = String.raw`\([^()]*\)|\[[^\]]*\]`

/** Compiles a `source` for folded text into a pattern for takePrefix. */
export const compilePrefix = source => new RegExp(`^(?:${source})`, 'g')

export const UNIT_PREFIX = compilePrefix(UNIT)
export const RANGE_SEPARATOR_PREFIX = compilePrefix(RANGE_SEPARATOR_SOURCE)
export const MULTIPLIER_PREFIX = compilePrefix(String.raw`[x×](?=[ \d(]|$)`)
export const PARENTHESIS_PREFIX = compilePrefix(PARENTHESIS)
export const HYPHENATED_SIZE_PREFIX = compilePrefix(String.raw`${NUMBER_SOURCE}-(?:${UNIT_SOURCE}|inch)\.?[ -]`)
export const SIZE_PREFIX = compilePrefix(MEASUREMENTS)
export const SECOND_AMOUNT_PREFIX = compilePrefix(`(?:[/|=–-] ?|or )?${MEASUREMENTS}`)

function listPackageNames(language) {
  return MEASURES[language]
    .filter(measure => measure.isPackage)
    .flatMap(({ singular, plural, spellings }) => [singular, plural, ...spellings])
}

function compileVocabulary(language) {
  const vocabulary = INGREDIENT_VOCABULARY[language]
  const { amountWordSource, additionSource } = NUMBER_WORDS[language]
  const qualifier = buildPhraseSource([...vocabulary.qualifiers, ...listPackageNames(language)])
  return {
    number: compilePrefix(
      `(?<number>${NUMBER_SOURCE}|${amountWordSource}(?= ))${DISTRIBUTIVE_ENDING}(?: (?<addition>${additionSource}) )?`,
    ),
    approximation: compilePrefix(`${buildPhraseSource(vocabulary.approximations)}${WORD_END}`),
    unitModifiers: compilePrefix(`(?:${buildPhraseSource(vocabulary.unitModifiers)} ){1,2}`),
    literalLabel: compilePrefix(`${buildPhraseSource(vocabulary.literalLabels)} `),
    qualifier: compilePrefix(`,? ?(?!bottle gourd)${qualifier},? `),
    portionCut: new RegExp(String.raw`${buildPhraseSource(vocabulary.portionCuts)}[ns]?\b`),
    totalWord: new RegExp(String.raw`\b${buildPhraseSource(vocabulary.totalWords)}\b`),
    additionWord: compilePrefix(String.raw`,? ?(?:\+|${buildPhraseSource(vocabulary.additionWords)} )`),
  }
}

/** Per language, a source for the words that introduce a further amount on a line: "plus", "or about". */
export const FURTHER_AMOUNT_SOURCES = mapLanguages(language => {
  const { additionWords, alternativeWords, companionWords, approximations } = INGREDIENT_VOCABULARY[language]
  const introduction = buildPhraseSource([...additionWords, ...alternativeWords, ...companionWords])
  return String.raw`(?:\+ ?|(?<![a-z])${introduction}:? )(?:${buildPhraseSource(approximations)} )?`
})

export const QUANTITY_PATTERNS = mapLanguages(compileVocabulary)

/** Returns { prefix, rest, groups } when `text` starts with `pattern`, else null. Only `groups` holds folded text. */
export function takePrefix(text, pattern) {
  const [match] = findFoldedMatches(text.slice(0, SEARCH_LENGTH), pattern)
  if (!match) return null
  return { prefix: text.slice(0, match.end).trim(), rest: text.slice(match.end).trimStart(), groups: match.groups }
}
