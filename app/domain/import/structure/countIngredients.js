import { hasCookingVerb } from '../line/hasCommand'
import { hasTemperature } from '../line/lineShapes'
import { collectPhrases, PHRASES } from '../vocabulary/pageVocabulary'
import { resemblesItem } from './findLabels'

const MAX_NAME_WORDS = 4
// A word that occurs in sentences and not in the names of foods: "the", "ins", "naneyi"
const CLAUSE_WORD = new RegExp(`^(?:${collectPhrases('clauseWordSource').join('|')})$`)

export const hasAmount = ({ kind }) => kind === 'ingredient' || kind === 'amount'

// "rice in on high heat" has a verb or a clause word, or more words than a food without a remark.
function readsAsClause(line) {
  const { text, words } = line
  if (words.length <= 2) return words.length === 1 && hasCookingVerb(line)
  if (/^\S+ [-–] |\(/.test(text) || PHRASES.remarkWords.matchesPart(words)) return false
  const isLong = words.length > MAX_NAME_WORDS && !PHRASES.staples.hasWord(words.at(-1))
  return isLong || hasCookingVerb(line) || words.some(word => CLAUSE_WORD.test(word))
}

/**
 * Returns 1 for a line that reads like an ingredient, -1 for one that reads like a step, and 0 when it could be either.
 * `hasSentences` tells that the recipe's steps end with full stops, which a step would then have too.
 */
export function getVote(line, hasSentences = true) {
  const { kind, words } = line
  if (['instruction', 'metadata', 'smallTalk'].includes(kind)) return -1
  if (PHRASES.methodWords.matchesPart(words)) return hasAmount(line) ? 0 : -1
  if (hasAmount(line)) return 1
  if (kind === 'sentence') return words.length > MAX_NAME_WORDS + 1 || !resemblesItem(line) ? -1 : 0
  return !hasSentences && readsAsClause(line) ? -1 : 0
}

// A block is ingredients followed by steps. Returns the position between them that the most lines agree with.
function findVotedListEnd(lines, { hasSentences }) {
  let [balance, maxBalance, end] = [0, 0, 0]
  lines.forEach((line, index) => {
    balance += getVote(line, hasSentences)
    if (balance >= maxBalance) [maxBalance, end] = [balance, index + 1]
  })
  return end
}

// Between the two headings every line is an ingredient, up to the prose or the oven setting below the list.
function findEnclosedListEnd(lines) {
  const endsList = line => (line.endsSentence && line.words.length > MAX_NAME_WORDS) || hasTemperature(line.foldedText)
  const lastAmountIndex = lines.findLastIndex(hasAmount)
  const end = lines.findIndex((line, index) => index > lastAmountIndex && endsList(line))
  return end === -1 || (end > 0 && lines[end].marker) ? lines.length : end
}

// Unmarked text without amounts: a subtitle above the list, a remark below its bullets, or a link among its buttons.
function isDetachedText(lines, { previousLine, previousRole, expectsList }) {
  if (lines[0].marker || lines.some(hasAmount) || resemblesItem(lines[0])) return false
  if (previousRole === 'ingredient') return previousLine.marker !== null && !lines[0].text.endsWith(':')
  return previousRole !== 'label' && previousRole !== 'heading' && (expectsList || previousRole !== undefined)
}

// Returns whether `items`, which read like ingredients, stand where a list can.
function isList(items, { section, previousLine, previousRole, steps, expectsIngredientHeading }) {
  const [firstItem] = items
  const amountCount = items.filter(hasAmount).length
  if (section === 'step') return amountCount > 1 && previousRole === 'label'
  // The items below "Stir in:" are ingredients, unless the recipe has listed those under a heading.
  if (previousRole === 'step' && previousLine.text.endsWith(':')) return section === null
  if (firstItem.number && (amountCount < 2 || previousRole === 'step')) return false
  if (amountCount > 1 || previousRole === 'ingredient') return true
  if (expectsIngredientHeading || firstItem.endsSentence) return false
  if (steps.length === 0) return true

  // Below steps, a list with fewer than two amounts must be short or labeled.
  if (previousRole === 'label') return amountCount > 0 || firstItem.words.length <= 2
  return getVote(firstItem) > 0 && firstItem.words.length <= MAX_NAME_WORDS && !readsAsClause(firstItem)
}

/** Returns how many of a content block's `lines`, from its start, are ingredients. assignRoles describes `state`. */
export function countIngredients(lines, state) {
  if (isDetachedText(lines, state)) return 0
  if (state.section === 'ingredient' && state.expectsStepHeading) return findEnclosedListEnd(lines)

  const listEnd = findVotedListEnd(lines, state)
  return listEnd > 0 && isList(lines.slice(0, listEnd), state) ? listEnd : 0
}
