import { MEASURES } from '../../quantity/measures'
import { NUMBER_WORDS } from '../../quantity/numberWords'
import { NUMBER_SOURCE } from '../../quantity/parseNumber'
import { buildPhraseSource, findFoldedMatches, RANGE_SEPARATOR_SOURCE } from '../../quantity/textScanning'
import { UNIT_SOURCE } from '../../quantity/unitLookup'
import { mapLanguages } from '../../recipe/mapLanguages'
import { PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'

// Longer than any prefix, so that the cost of a match does not grow with the line.
const SEARCH_LENGTH = 60
const WORD_END = "(?![a-z'’])"
// "Dose(n)", "Zehe/n", and the Turkish case endings of "2 su bardağına yakın".
const UNIT_ENDING = String.raw`(?:\((?:e?[ns]|e)\)|/e?n|(?<=gi)n(?:a|dan))?`
// Turkish "2'şer" is "2 of each".
const DISTRIBUTIVE_ENDING = "(?:['’ ]s?[ae]r(?![a-z]))?"
const UNIT = String.raw`(?<unit>${UNIT_SOURCE})${UNIT_ENDING}(?:\.|${WORD_END}(?!-[a-z]))`
const LENGTH_UNIT = String.raw`(?:(?:inch(?:es)?|in|cm|mm)\.?${WORD_END}|["”″])`
export const NUMBER_OR_RANGE = `${NUMBER_SOURCE}(?:${RANGE_SEPARATOR_SOURCE}${NUMBER_SOURCE})?`
const DIMENSIONS = `${NUMBER_OR_RANGE}(?:(?:-by-| ?[x×] ?)${NUMBER_SOURCE})?`
const MEASUREMENT = String.raw`${DIMENSIONS}[ -]{0,2}(?:${UNIT_SOURCE}\.?${WORD_END}|${LENGTH_UNIT}(?:-[a-z]+)?)`
const MEASUREMENTS = `${MEASUREMENT}(?:[ /]${MEASUREMENT})?(?!-)`
const PARENTHESIS = String.raw`\([^()]*\)|\[[^\]]*\]`

// Compiles a `source` for folded text into a pattern for takePrefix.
const compilePrefix = source => new RegExp(`^(?:${source})`, 'g')

export const PREFIXES = {
  unit: compilePrefix(UNIT),
  rangeSeparator: compilePrefix(RANGE_SEPARATOR_SOURCE),
  multiplier: compilePrefix(String.raw`[x×](?=[ \d(]|$)`),
  // "(14 oz)", "15 oz (425 g)", "2 x 3 cm"
  size: compilePrefix(`${PARENTHESIS}|${MEASUREMENTS}(?: (?:${PARENTHESIS}))?`),
  // "(115 g)", "/3½ oz", "or 2 cups"
  secondAmount: compilePrefix(`${PARENTHESIS}|(?:[/|=–-] ?|or )?${MEASUREMENTS}`),
  // "8-ounce "
  hyphenatedSize: compilePrefix(String.raw`${NUMBER_SOURCE}-(?:${UNIT_SOURCE}|inch)\.?[ -]`),
}

/** Per language, a source for the words that introduce a further amount on a line: "plus", "or about". */
export const FURTHER_AMOUNT_SOURCES = mapLanguages(language => {
  const { additionWords, alternativeWords, companionWords, approximations } = PAGE_VOCABULARY[language]
  const introduction = buildPhraseSource([...additionWords, ...alternativeWords, ...companionWords])
  return String.raw`(?:\+ ?|(?<![a-z])${introduction}:? )(?:${buildPhraseSource(approximations)} )?`
})

function compileVocabulary(language) {
  const getSource = listName => buildPhraseSource(PAGE_VOCABULARY[language][listName] ?? [])
  const { amountWordSource, additionSource } = NUMBER_WORDS[language]
  const number = `(?<number>${NUMBER_SOURCE}|${amountWordSource}(?= ))${DISTRIBUTIVE_ENDING}`
  const packages = MEASURES[language].filter(measure => measure.isPackage)
  const packageName = buildPhraseSource(packages.flatMap(item => [item.singular, item.plural, ...item.spellings]))
  const part = String.raw`[^,(\d]+?(?= (?<connector>${getSource('connectors')}) )|[^,(\d]*\b${getSource('foodParts')}(?= )`
  const furtherAmount = String.raw`(?<furtherAmount>${FURTHER_AMOUNT_SOURCES[language]}${NUMBER_SOURCE}(?! ?%|[.,]\d|-[a-z]))`
  return {
    number: compilePrefix(`${number}(?: (?<addition>${additionSource}) )?`),
    approximation: compilePrefix(`${getSource('approximations')}${WORD_END}`),
    unitModifiers: compilePrefix(`(?:${getSource('unitModifiers')} ){1,2}`),
    literalLabel: compilePrefix(`${getSource('literalLabels')} `),
    qualifier: compilePrefix(`,? ?(?!bottle gourd)(?:${getSource('qualifiers')}|${packageName}),? `),
    additionWord: compilePrefix(String.raw`,? ?(?:\+|${getSource('additionWords')} )`),
    connectors: compilePrefix(`(?:${getSource('connectors')} )+`),
    // "zest" before "of 2 limes", "Saft" before "einer Zitrone", "Topping:" before "50 g almonds"
    introduction: compilePrefix(String.raw`${part}|[^:]+:(?= .*\d)`),
    // "Mehl Type", "salt (see" and "juice of 2 limes", after which a number is not the amount
    nameEnd: new RegExp(
      String.raw`\b${getSource('identifierWords')}\.?$|\([^()]*$| ${getSource('connectors')} ${number}`,
    ),
    // " plus 2", " to taste", and the second amount of "1 cup sugar 200 g", which scales only as part of the note
    remark: new RegExp(` (?:${furtherAmount}|${getSource('remarks')}(?![a-z])|${NUMBER_SOURCE} ?${UNIT_SOURCE}$)`, 'g'),
    portionCut: new RegExp(String.raw`${getSource('portionCuts')}[ns]?\b`),
  }
}

export const QUANTITY_PATTERNS = mapLanguages(compileVocabulary)

/** Returns { prefix, rest, groups } when `text` starts with `pattern`, else null. Only `groups` holds folded text. */
export function takePrefix(text, pattern) {
  const [match] = findFoldedMatches(text.slice(0, SEARCH_LENGTH), pattern)
  if (!match) return null
  return { prefix: text.slice(0, match.end).trim(), rest: text.slice(match.end).trimStart(), groups: match.groups }
}
