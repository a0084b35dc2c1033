import { PHRASES } from '../vocabulary/pageVocabulary'
import { createRepetitionTest } from './createRepetitionTest'
import { resemblesItem } from './findLabels'
import { splitBlocks } from './splitBlocks'

const MAX_ITEM_WORDS = 5
const SECTIONS_BY_TYPE = {
  ingredientHeading: 'ingredients',
  stepHeading: 'steps',
  noteHeading: 'notes',
  equipmentHeading: 'equipment',
  asideHeading: 'aside',
  endHeading: 'aside',
}
const ROLES_BY_TYPE = {
  ingredientHeading: 'heading',
  stepHeading: 'heading',
  noteHeading: 'heading',
  equipmentHeading: 'note',
  tip: 'note',
  source: 'note',
  label: 'label',
  metadata: 'metadata',
}
const ROLES_BY_SIDE_SECTION = { notes: 'note', equipment: 'note', aside: 'removed' }

const hasAmount = ({ kind }) => kind === 'ingredient' || kind === 'amount'

const isProse = line => line.endsSentence && !hasAmount(line) && line.words.length > MAX_ITEM_WORDS

// Returns 1 for a line that reads like an ingredient, -1 for one that reads like a step, and 0 when it could be either.
function getListVote(line) {
  const { kind, words } = line
  if (kind === 'instruction' || kind === 'metadata') return -1
  if (PHRASES.methodWords.matchesPart(words)) return hasAmount(line) ? 0 : -1
  if (hasAmount(line)) return 1
  return kind === 'sentence' && (words.length > MAX_ITEM_WORDS || !resemblesItem(line)) ? -1 : 0
}

// A block is ingredients followed by steps. Returns the position between them that the most lines agree with.
function findListEnd(lines) {
  let [balance, maxBalance, end] = [0, 0, 0]
  lines.forEach((line, index) => {
    balance += getListVote(line)
    const isTieAfterList = balance === maxBalance && (end === index || line.marker === 'bullet')
    if (balance > maxBalance || isTieAfterList) [maxBalance, end] = [balance, index + 1]
  })
  return end
}

// Between the two headings every line is an ingredient, up to the prose or the buttons below the list.
function findClosedListEnd(lines, { previousRole, ingredientLines }) {
  const lastAmountIndex = lines.findLastIndex(hasAmount)
  const isDetached = ingredientLines.length > 0 && ['removed', 'metadata', 'note'].includes(previousRole)
  if (isDetached && lastAmountIndex === -1 && !lines.some(resemblesItem)) return 0

  const endsList = line => isProse(line) || (PHRASES.buttons.matchesStart(line.words) && line.words.length > 2)
  const end = lines.findIndex((line, index) => index > lastAmountIndex && endsList(line))
  return end === -1 ? lines.length : end
}

// Returns how many lines at the start of a content block are ingredients.
function countIngredients(lines, state) {
  const { section, previousLine, previousRole, expectsStepHeading, expectsIngredientHeading, hasSteps } = state
  const [{ marker }] = lines
  const listEnd = findListEnd(lines)
  const amountCount = lines.slice(0, listEnd).filter(hasAmount).length
  if (section === 'ingredients' && previousRole !== 'step') {
    if (expectsStepHeading) return marker && !isProse(lines[0]) ? lines.length : findClosedListEnd(lines, state)
    return amountCount > 0 || marker !== 'number' || state.ingredientLines.length === 0 ? listEnd : 0
  }
  if (section === 'steps') return amountCount > 1 && previousRole === 'label' && marker !== 'number' ? listEnd : 0
  if (expectsIngredientHeading && amountCount < 2) return 0
  if (marker === 'number') return amountCount > 1 && previousRole !== 'step' ? listEnd : 0
  if (amountCount > 1 || (!hasSteps && (marker || !lines[0].endsSentence))) return listEnd

  // Among steps, only a new list or a label makes ingredients of a line or two.
  const opensList = marker === 'bullet' && (previousLine.marker !== 'bullet' || previousLine.text.endsWith(':'))
  return opensList || (amountCount > 0 && ['label', 'ingredient'].includes(previousRole)) ? listEnd : 0
}

// Returns the role of a content line that is no ingredient.
function getProseRole(line, state) {
  const { section, ingredientLines, expectsStepHeading, expectsList, hasSteps } = state
  if (section === 'steps') {
    // Some recipe cards repeat the ingredients of each step below it.
    const isRepeated =
      line.kind === 'ingredient' && !line.marker && !line.endsSentence && createRepetitionTest(ingredientLines)(line)
    return isRepeated ? 'removed' : 'step'
  }
  if (hasSteps) return 'step'
  if (section === 'ingredients' && expectsStepHeading && line.kind === 'phrase') return 'removed'
  return expectsStepHeading || (expectsList && line.kind !== 'instruction' && line.marker !== 'number')
    ? 'note'
    : 'step'
}

// A side section has no closing heading, so the recipe can go on below it.
function resumesRecipe({ type, lines }, state) {
  const [line] = lines
  if (type === 'label') return line.level <= (state.sectionLine.level ?? Infinity)
  if (type !== 'content') return false
  if (line.number === state.stepNumber + 1 && state.previousLine.marker !== 'number') return true
  const isAside = state.section === 'aside'
  if (state.expectsIngredientHeading || (state.previousLine === state.sectionLine && !isAside)) return false
  if (state.expectsList) return lines.filter(hasAmount).length > 1
  return (isAside || !state.hasSteps) && !state.expectsStepHeading && lines.some(({ kind }) => kind === 'instruction')
}

function updateSection(block, state) {
  const [line] = block.lines
  if (block.type in SECTIONS_BY_TYPE) {
    // A method with no list above it has its ingredients among the steps.
    const holdsLists = block.type === 'stepHeading' && state.expectsList && !state.expectsIngredientHeading
    state.section = holdsLists ? null : SECTIONS_BY_TYPE[block.type]
    state.hasSteps ||= holdsLists
    state.sectionLine = line
  } else if (
    state.section in ROLES_BY_SIDE_SECTION
      ? resumesRecipe(block, state)
      : state.section === 'steps' && line.level < state.sectionLine.level
  ) {
    state.section = null
  }
}

function listRoles({ type, lines }, state) {
  const sideRole = ROLES_BY_SIDE_SECTION[state.section]
  if (sideRole && (type === 'content' || type === 'label')) return lines.map(() => sideRole)
  if (type !== 'content') return [ROLES_BY_TYPE[type] ?? 'removed']
  // The name below "Love,"
  if (state.hasSteps && state.previousLine.kind === 'greeting' && lines.length === 1 && lines[0].kind === 'phrase')
    return ['removed']

  const ingredientCount = countIngredients(lines, state)
  state.ingredientLines.push(...lines.slice(0, ingredientCount))
  state.expectsList &&= ingredientCount === 0
  return lines.map((line, index) => {
    if (index >= ingredientCount) return getProseRole(line, state)
    return line.text.endsWith(':') ? 'label' : 'ingredient'
  })
}

/**
 * Gives each of a recipe's `lines` a role, in document order: 'ingredient', 'step', 'note', 'heading', 'label',
 * 'metadata' or 'removed'. Returns a Map from line to role. Lists and steps can alternate any number of times.
 */
export function assignRoles(lines) {
  const blocks = splitBlocks(lines)
  const firstIngredientHeadingIndex = blocks.findIndex(({ type }) => type === 'ingredientHeading')
  const lastStepHeadingIndex = blocks.findLastIndex(({ type }) => type === 'stepHeading')
  const state = { section: null, ingredientLines: [], hasSteps: false, expectsList: lines.some(hasAmount) }
  const rolesByLine = new Map()
  blocks.forEach((block, index) => {
    state.expectsIngredientHeading = index < firstIngredientHeadingIndex
    state.expectsStepHeading = index < lastStepHeadingIndex
    updateSection(block, state)
    const roles = listRoles(block, state)
    block.lines.forEach((line, lineIndex) => rolesByLine.set(line, roles[lineIndex]))
    state.previousLine = block.lines.at(-1)
    state.previousRole = roles.at(-1)
    if (state.previousRole === 'step') Object.assign(state, { hasSteps: true, stepNumber: state.previousLine.number })
  })
  return rolesByLine
}
