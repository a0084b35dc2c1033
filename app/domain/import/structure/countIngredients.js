import { hasCookingVerb, isClauseWord } from '../line/hasCommand'
import { hasTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { createRepetitionTest } from './repetitions'
import { resemblesItem } from './findLabels'

const MAX_ITEM_WORDS = 5

export const hasAmount = ({ kind }) => kind === 'ingredient' || kind === 'amount'
const isLong = ({ words }) => words.length > MAX_ITEM_WORDS
// "Backen: 25 min, 180 °C", but not "water, at 38 °C"
export const isOvenSetting = ({ foldedText, words, endsSentence }) =>
  !endsSentence &&
  hasTemperature(foldedText) &&
  (words.some(PHRASES.ovenWords.hasWord) || hasCookingVerb({ words: words.slice(0, 1) }))
const isProse = line => line.endsSentence && !hasAmount(line) && isLong(line)

// In a note without full stops, a step has a verb or a place, or more words than a food without a remark.
function readsAsClause(line) {
  const { text, words } = line
  if (text.includes('(') || PHRASES.remarkWords.matchesPart(words)) return false
  if (words.length > 2 && (hasCookingVerb(line) || words.some(isClauseWord))) return true
  return words.length >= MAX_ITEM_WORDS && !PHRASES.staples.hasWord(words.at(-1))
}

// Returns 1 for a line that reads like an ingredient, -1 for one that reads like a step, and 0 when it could be either.
export function getVote(line, hasSentences = true) {
  const { kind, words } = line
  if (kind === 'instruction' || kind === 'metadata') return -1
  if (PHRASES.methodWords.matchesPart(words)) return hasAmount(line) ? 0 : -1
  if (hasAmount(line)) return 1
  if (kind === 'sentence') return isLong(line) || !resemblesItem(line) ? -1 : 0
  if (!hasSentences && readsAsClause(line)) return -1
  return words.length >= MAX_ITEM_WORDS && !resemblesItem(line) && hasCookingVerb(line) ? -1 : 0
}

// A block is ingredients followed by steps. Returns the position between them that the most lines agree with.
function findVotedListEnd(lines, { expectsInstruction, hasSentences }) {
  let [balance, maxBalance, end] = [0, 0, 0]
  lines.forEach((line, index) => {
    balance += getVote(line, hasSentences)
    const extendsList = balance === maxBalance && (end === index || line.marker === 'bullet')
    if (balance > maxBalance || extendsList) [maxBalance, end] = [balance, index + 1]
  })
  // With a method further down, one odd item does not end a bulleted list.
  const hasStepItems = lines.slice(end).filter(({ kind }) => kind === 'instruction').length > 1
  return lines[0].marker === 'bullet' && end > 1 && expectsInstruction && !hasStepItems ? lines.length : end
}

// Between the two headings every line is an ingredient, up to the prose or the buttons below the list.
function findEnclosedListEnd(lines) {
  if (lines[0].marker && !isProse(lines[0])) return lines.length

  const lastAmountIndex = lines.findLastIndex(hasAmount)
  const endsList = line =>
    isProse(line) || isOvenSetting(line) || (PHRASES.buttons.matchesStart(line.words) && line.words.length > 2)
  const end = lines.findIndex((line, index) => index > lastAmountIndex && endsList(line))
  return end === -1 ? lines.length : end
}

// Unmarked text without amounts: a subtitle above the list, a remark below its bullets, or a link among its buttons.
function isDetachedText(lines, { section, previousLine, previousRole, expectsList, ingredientLines }) {
  if (lines[0].marker || lines.some(hasAmount) || previousRole === 'label' || lines[0].text.endsWith(':')) return false
  if (ingredientLines.length === 0)
    return expectsList && (section === null || lines[0].endsSentence) && !lines.some(resemblesItem)
  if (previousRole === 'ingredient') return previousLine.marker !== null
  return previousRole !== 'heading' && !resemblesItem(lines[0])
}

// Among steps, only a label, a colon or new bullets make ingredients of lines with fewer than two amounts.
function opensShortList(lines, listEnd, { previousLine, previousRole }) {
  const hasBullets = lines[0].marker === 'bullet'
  if (hasBullets && previousLine?.text.endsWith(':')) return true
  if (lines.slice(0, listEnd).some(hasAmount)) {
    const isBareItem = !lines[0].marker && !lines[0].endsSentence && lines[0].words.length <= 4 && getVote(lines[0]) > 0
    return (
      isBareItem || ['label', 'ingredient'].includes(previousRole) || (hasBullets && previousLine?.marker !== 'bullet')
    )
  }
  return hasBullets && previousRole !== 'step' && listEnd === lines.length && !lines.some(isLong)
}

/** Returns how many of a content block's `lines`, from its start, are ingredients. assignRoles describes `state`. */
export function countIngredients(lines, state) {
  const { section, previousLine, previousRole, ingredientLines, hasSteps } = state
  if (isDetachedText(lines, state)) return 0

  const isBelowListHeading = section === 'ingredients' && previousRole !== 'step'
  if (isBelowListHeading && state.expectsStepHeading) return findEnclosedListEnd(lines)

  const listEnd = findVotedListEnd(lines, state)
  const amountCount = lines.slice(0, listEnd).filter(hasAmount).length
  const isNumbered = lines[0].marker === 'number'
  if (section === 'steps') {
    const isLabeledList = amountCount > 1 && previousRole === 'label' && !isNumbered
    return isLabeledList && !lines.slice(0, 2).every(createRepetitionTest(ingredientLines)) ? listEnd : 0
  }
  if (amountCount > 1) return isNumbered && previousRole === 'step' ? 0 : listEnd
  if (isBelowListHeading && ingredientLines.length === 0) return listEnd
  if (isNumbered || state.expectsIngredientHeading) return 0
  if (hasSteps || lines[0].endsSentence) return opensShortList(lines, listEnd, state) ? listEnd : 0

  // A heading that the vocabulary lacks can open the method: "Backen", "What happens next".
  const opensMethod =
    previousRole === 'label' && ((lines[0].marker && listEnd < lines.length) || previousLine.kind === 'instruction')
  return amountCount === 0 && opensMethod ? 0 : listEnd
}
