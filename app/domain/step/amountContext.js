import { buildPhraseSource } from '../quantity/textScanning'
import { UNIT_DEFINITIONS } from '../quantity/units'
import { mapLanguages } from '../recipe/mapLanguages'
import { AMOUNT_VOCABULARIES } from './amountVocabulary'

export const FIXED = { role: 'fixed' }
export const APPROXIMATION = String.raw`(?:(?:about|around|roughly|approx\.?|approximately|ca\.|etwa|yaklasik) |~ ?)?`
// Turkish divides by a number in the dative, without a noun: "8'e bölün", "sekize ayırın".
export const DIVISION_ENDING = String.raw`['’]?y?[ae]\s(?:bol|ayir|kes)`
// Neither the dot of an abbreviation nor the comma of "for each pancake," ends a clause.
const CLAUSE_PUNCTUATION = String.raw`[;:!?]|(?<!for each [a-z]+),|(?<!\b(?:ca|approx|oz|lb|tsp|tbsp|gr))\.`

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]))
}

const SOURCES = mapLanguages(language => {
  const { buildNounSource, ...lists } = AMOUNT_VOCABULARIES[language]
  const phrases = mapValues(lists, list => buildPhraseSource(list.flat()))
  const stems = mapValues(phrases, source => `\\b${source}`)
  const words = mapValues(phrases, source => `\\b${source}\\b`)
  const nouns = mapValues(phrases, source => `\\b${buildNounSource(source)}\\b`)
  return { language, phrases, stems, words, nouns, nextWord: `(?: (?!${words.conjunctions})[a-z\\d'’-]+)` }
})

/**
 * Returns, per language, the patterns for the sources that `buildSources` returns by name. It receives each list of
 * the vocabulary as a source for folded text: bare in `phrases`, at the start of a word in `stems`, as whole `words`,
 * and as inflected `nouns`. `nextWord` matches a space and any word but a conjunction.
 */
export function compilePatterns(buildSources) {
  return mapLanguages(language => mapValues(buildSources(SOURCES[language]), source => new RegExp(source)))
}

const PATTERNS = compilePatterns(({ phrases, words, nouns }) => ({
  clauseBoundary: `${CLAUSE_PUNCTUATION}|${words.conjunctions}|${words.clauseWords}`,
  // In "2 Eier mit je 1 TL Salz", "je" belongs to the second amount.
  fromNextAmount: `(?:${words.distributives} ${APPROXIMATION})?[\\d¼-¾⅐-⅞].*`,
  distributive: `(?:${words.distributives}|#.*${words.repetitions})(?! ${words.distributiveExceptions})`,
  containerBefore: `${nouns.containers} ?(?:\\(|a |von )${APPROXIMATION}$`,
  containerAfter: `^\\)?[ -](?:${words.containerModifiers} )*${nouns.containers}`,
  resultPrefix: `${words.resultPrefixes} ${APPROXIMATION}$`,
  shareAfter: `^ ${words.shareWords}`,
  totalWord: words.totalWords,
  sizePrefix: `${words.sizePrefixes} $`,
  portionBefore: `${nouns.portions} (?:\\(|of |von |zu )${APPROXIMATION}$`,
  portionAfter: `^\\)?[ -]${phrases.portions}[a-z]?\\b`,
}))

/** Returns the folded text around `amount`, with "#" for the amount itself. */
export const getSurroundingText = ({ textBefore, textAfter }) => `${textBefore}#${textAfter}`

/** Returns the folded clause around `amount`, with "#" for the amount itself. */
export function getClause({ textBefore, textAfter }, language) {
  const { clauseBoundary, fromNextAmount } = PATTERNS[language]
  return `${textBefore.split(clauseBoundary).at(-1)}#${textAfter.replace(fromNextAmount, '').split(clauseBoundary)[0]}`
}

/** Returns whether the clause says that `amount` is used many times: "30 g each", "1 tbsp at a time". */
export function isDistributed(amount, language) {
  return PATTERNS[language].distributive.test(getClause(amount, language))
}

/** Returns whether `amount` is what a step produces: "into 8 slices". */
export function isResult({ textBefore }, language) {
  return PATTERNS[language].resultPrefix.test(textBefore)
}

/** Returns whether `amount` is a fraction of a food that the ratio has already scaled: "1/3 of the eggs". */
export function isShare({ quantity, textAfterNumber }, language) {
  return quantity.amount < 1 && PATTERNS[language].shareAfter.test(textAfterNumber)
}

/** Returns whether the folded `clause` gives the amount of all packages together: "800 g in all". */
export const statesTotal = (clause, language) => PATTERNS[language].totalWord.test(clause)

/** Returns whether `amount` is the size of a vessel or a package: "a 2 quart dish", "14-ounce". */
export function isContainerSize({ quantity, textBefore, textAfter, isHyphenated, hasSizeEnding }, language) {
  const { containerBefore, containerAfter } = PATTERNS[language]
  const isCapacity = hasSizeEnding && UNIT_DEFINITIONS[quantity.unit].dimension !== 'weight'
  return isHyphenated || isCapacity || containerBefore.test(textBefore) || containerAfter.test(textAfter)
}

/** Returns the role 'perPiece' for the size of a portion, 'fixed' for that of a container, and otherwise null. */
export function getSizeRole(amount, language) {
  const { quantity, textBefore, textAfter, hasSizeEnding } = amount
  const { sizePrefix, portionBefore, portionAfter } = PATTERNS[language]
  if (portionBefore.test(textBefore) || portionAfter.test(textAfter)) return 'perPiece'
  // The article of "a ½ cup of milk" belongs to the fraction.
  if (isContainerSize(amount, language) || (quantity.amount >= 1 && sizePrefix.test(textBefore))) return 'fixed'
  return hasSizeEnding ? 'perPiece' : null
}
