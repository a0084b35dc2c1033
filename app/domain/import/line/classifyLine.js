import { foldText } from '../../text/foldText'
import { buildVocabularySource, PHRASES, splitWords } from '../vocabulary/pageVocabulary'
import { startsWithFact } from './factPatterns'
import {
  hasDigit,
  hasDuration,
  hasLeadingAmount,
  hasLeadingWordAmount,
  hasSentenceEnd,
  hasTrailingAmount,
  isAmountOnly,
  isClauseFinalVerb,
  isCookingVerb,
} from './lineShapes'

const MAX_WORD_COUNTS = {
  heading: 9,
  button: 8,
  numericButton: 4,
  trailingAmount: 5,
  fact: 6,
  phrase: 14,
  ingredient: 45,
}
const MIN_INSTRUCTION_WORDS = 3
const SCALE_BUTTONS = String.raw`^(?:[\d½./]{1,3} ?[x×] ?)+$`
const UNIT_SWITCH = String.raw`metric$|^u\.s\.$`
const PRICE = String.raw`^[$£€] ?\d|\d ?[€₺]`
const ADDRESS = String.raw`^(?:https?:\S+|[@#]\w.*|\w{3,}\.\w{2,}\S*)$`
const CONTROL_SHAPE = new RegExp([SCALE_BUTTONS, UNIT_SWITCH, PRICE, ADDRESS].join('|'))
const PHOTO_CREDIT = new RegExp(`[-–—|(] ?${buildVocabularySource(({ creditLabels }) => creditLabels)}: `)

// "Zutaten verrühren" only starts like a heading; "Mix the dry ingredients" and "stock (see notes)" only end like one.
function matchesHeading({ text, words, hasBullet }, headings) {
  if (headings.matchesStart(words)) {
    return headings.matchesWhole(words) || !isClauseFinalVerb(words.at(-1)) || PHRASES.purposeWords.matchesPart(words)
  }
  return headings.matchesEnd(words) && !isCookingVerb(words[0]) && !hasBullet && !/[,(]/.test(text)
}

// A whole nutrition table can stand on the line of its heading.
function isNutritionSummary({ words, endsSentence }) {
  return (
    !endsSentence &&
    PHRASES.endHeadings.matchesStart(words) &&
    PHRASES.nutrients.matchesPart(words) &&
    !PHRASES.nonHeadings.matchesStart(words)
  )
}

function findHeadingKind(line) {
  const { text, words, isNumbered } = line
  if (isNutritionSummary(line)) return 'endHeading'
  if (isNumbered || words.length > MAX_WORD_COUNTS.heading || (text.endsWith('.') && words.length > 2)) return null
  if (matchesHeading(line, PHRASES.endHeadings)) return PHRASES.nonHeadings.matchesPart(words) ? null : 'endHeading'
  if (matchesHeading(line, PHRASES.ingredientHeadings)) return 'ingredientHeading'
  return matchesHeading(line, PHRASES.stepHeadings) ? 'stepHeading' : null
}

function isEvidentInstruction({ text, foldedText, words }) {
  if (!text.endsWith('.')) return false
  return isCookingVerb(words[0]) || (hasDuration(foldedText) && words.some(isCookingVerb))
}

// "Share the batter between two pans and bake" starts like a button, but has a cooking verb.
function isControl(line) {
  const { text, foldedText, words, isNumbered } = line
  if (isNumbered) return false
  if (PHRASES.boilerplate.matchesPart(words) || PHOTO_CREDIT.test(foldedText)) return !isEvidentInstruction(line)
  if (words.length > MAX_WORD_COUNTS.button) return false
  if (CONTROL_SHAPE.test(foldedText) || PHRASES.controls.matchesWhole(words)) return true
  if (PHRASES.controlSuffixes.matchesEnd(words)) return !PHRASES.endHeadings.matchesPart(words)
  return PHRASES.controlPrefixes.matchesStart(words) && !text.endsWith('.') && !words.slice(2).some(isCookingVerb)
}

function findKindWithAmount({ foldedText, words, endsSentence }) {
  if (isAmountOnly(foldedText)) return 'amount'
  if (words.length === 0 || PHRASES.counters.matchesEnd(words)) return 'control'
  if (words.length <= MAX_WORD_COUNTS.numericButton && CONTROL_SHAPE.test(foldedText)) return 'control'
  if (startsWithFact(foldedText)) return 'fact'

  // German and Turkish instructions can start with an amount, and end with their verb.
  const isInstruction = endsSentence && words.length >= MIN_INSTRUCTION_WORDS && isCookingVerb(words.at(-1))
  return isInstruction || words.length > MAX_WORD_COUNTS.ingredient ? 'sentence' : 'ingredient'
}

// "Servis: Yoğurtla karıştırın." starts with the label of a fact, but is an instruction.
function isFact({ foldedText, words, isNumbered, endsSentence }) {
  if (isNumbered || !startsWithFact(foldedText)) return false
  return !endsSentence || (words.length <= MAX_WORD_COUNTS.fact && !isCookingVerb(words.at(-1)))
}

function isNameBeforeAmount({ foldedText, words }) {
  return words.length <= MAX_WORD_COUNTS.trailingAmount && hasTrailingAmount(foldedText) && !isCookingVerb(words[0])
}

function isItemWithWordAmount({ foldedText, words, endsSentence }) {
  return !endsSentence && hasLeadingWordAmount(foldedText) && !isCookingVerb(words.at(-1))
}

function findKind(line) {
  const { foldedText, words, endsSentence, isNumbered } = line
  const hasNumber = hasDigit(foldedText)
  if (hasNumber && hasLeadingAmount(foldedText)) return findKindWithAmount(line)
  if (PHRASES.closings.matchesStart(words) && !isNumbered) return 'endHeading'
  if (isControl(line)) return 'control'
  if (PHRASES.vagueAmounts.matchesWhole(words)) return 'amount'

  const headingKind = findHeadingKind(line)
  // "Zubereitung: 20 Min." is a fact, and "Zutaten für 4 Personen" a heading.
  if (headingKind) return headingKind === 'stepHeading' && hasNumber && isFact(line) ? 'fact' : headingKind
  if (isFact(line)) return 'fact'
  if ((hasNumber && isNameBeforeAmount(line)) || isItemWithWordAmount(line)) return 'ingredient'
  return endsSentence || words.length > MAX_WORD_COUNTS.phrase ? 'sentence' : 'phrase'
}

/**
 * Adds `foldedText`, `words`, `endsSentence` and `kind` to a line. The kinds are ingredientHeading,
 * stepHeading, endHeading (notes, comments and the like), control (buttons and boilerplate), fact (yield, time,
 * nutrition), amount (with no name), ingredient (with an amount), sentence and phrase.
 */
export function classifyLine({ text, isMarkedHeading = false, hasBullet = false, isNumbered = false }) {
  const foldedText = foldText(text)
  const words = splitWords(foldedText)
  const endsSentence = hasSentenceEnd(foldedText)
  const line = { text, isMarkedHeading, hasBullet, isNumbered, foldedText, words, endsSentence, kind: null }
  line.kind = findKind(line)
  return line
}
