import { hasTemperature, hasTimeOrTemperature } from '../line/lineShapes'
import { findTimes } from '../metadata/parseTimes'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { countIngredients, getVote, hasAmount } from './countIngredients'
import { findLabels } from './findLabels'
import { createRepetitionTest } from './repetitions'

const CONTENT_KINDS = ['ingredient', 'instruction', 'sentence', 'phrase']
// The role of a block's line, and the section that it opens. A line of any other type is removed.
const BLOCK_TYPES = {
  ingredientHeading: { role: 'heading', section: 'ingredients' },
  stepHeading: { role: 'heading', section: 'steps' },
  noteHeading: { role: 'heading', section: 'notes' },
  equipmentHeading: { role: 'note', section: 'notes' },
  asideHeading: { section: 'aside' },
  endHeading: { section: 'aside' },
  tip: { role: 'note' },
  source: { role: 'note' },
  label: { role: 'label' },
  metadata: { role: 'metadata' },
}
const ROLES_BY_SIDE_SECTION = { notes: 'note', aside: 'removed' }

// "Backzeit: 45 Minuten" is metadata above the ingredients, and an instruction below them.
function isCookingTime({ foldedText }, previousType) {
  if (!hasTimeOrTemperature(foldedText)) return false
  return hasTemperature(foldedText) || (previousType !== 'metadata' && !findTimes(foldedText).total)
}

// An amount below a step starts another list.
function continuesBlock(previousLine, line) {
  if (line.marker !== previousLine.marker || line.followsBlankLine || previousLine.text.endsWith(':')) return false
  return line.kind !== 'ingredient' || getVote(previousLine) >= 0
}

// Returns [{ type, lines }]. A 'content' block holds adjacent lines of one format. Every other line is a block of its
// own, whose type is 'label' or the line's kind.
function splitBlocks(lines) {
  const labels = findLabels(lines.filter(({ kind }) => kind !== 'boilerplate'))
  const listStart = lines.findIndex(({ kind }) => kind === 'ingredient')
  const methodEnd = lines.findLastIndex(({ kind }) => kind === 'instruction')
  const blocks = []

  function getType(line, index) {
    const { kind, text, words } = line
    if (text.endsWith('!') && kind !== 'instruction' && PHRASES.adLabels.matchesLine(lines[index - 1]?.words ?? []))
      return 'boilerplate'
    // The name below "Love,"
    if (index === lines.length - 1 && kind === 'phrase' && lines[index - 1]?.kind === 'greeting') return 'greeting'
    // Inside the recipe, "ok and the lid stays on" only starts like small talk.
    if (kind === 'greeting' && words.length > 3 && index > Math.max(listStart, 0) && index < methodEnd) return 'content'
    if (kind === 'phrase' && index === 0 && /^\(.*\)$/.test(text)) return 'source'
    if (CONTENT_KINDS.includes(kind)) return labels.has(line) ? 'label' : 'content'
    const isStep = kind === 'metadata' && index > Math.max(listStart, 0) && isCookingTime(line, blocks.at(-1).type)
    return isStep || (kind === 'amount' && words.length > 0) ? 'content' : kind
  }

  lines.forEach((line, index) => {
    const [type, block] = [getType(line, index), blocks.at(-1)]
    if (type === 'content' && block?.type === type && continuesBlock(lines[index - 1], line)) block.lines.push(line)
    else blocks.push({ type, lines: [line] })
  })
  return blocks
}

// A side section has no closing heading, so the recipe can go on below it without one.
function endsSideSection({ type, lines }, state) {
  const { section, sectionLine, previousLine } = state
  if (type === 'label') return lines[0].level <= (sectionLine.level ?? Infinity)
  if (lines[0].number === state.stepNumber + 1) return true
  if (state.expectsIngredientHeading || (section === 'notes' && previousLine === sectionLine)) return false
  if (state.expectsList) return lines.some(hasAmount)
  return (section === 'aside' || !state.hasSteps) && lines.some(({ kind }) => kind === 'instruction')
}

function findSection(block, state) {
  // A method with no list above it has its ingredients among the steps.
  if (block.type === 'stepHeading' && state.expectsList && !state.expectsIngredientHeading) return null
  const isClosed = state.section in ROLES_BY_SIDE_SECTION && endsSideSection(block, state)
  return BLOCK_TYPES[block.type]?.section ?? (isClosed ? null : state.section)
}

function findProseRole(line, state) {
  if (state.section === 'steps') {
    // Some recipe cards repeat the ingredients of each step beside it.
    const isListLine = line.kind === 'ingredient' && !line.endsSentence && state.hasSentences
    return isListLine && createRepetitionTest(state.ingredientLines)(line) ? 'removed' : 'step'
  }
  const isIntroduction = state.expectsStepHeading || (state.expectsList && line.kind !== 'instruction')
  const isOvenSetting = !line.endsSentence && hasTemperature(line.foldedText)
  return isIntroduction && !state.hasSteps && !isOvenSetting ? 'note' : 'step'
}

function findRole(line, { type, isIngredient }, state) {
  const sideRole = ROLES_BY_SIDE_SECTION[state.section]
  if (sideRole && (type === 'content' || type === 'label')) return sideRole
  if (type !== 'content') return BLOCK_TYPES[type]?.role ?? 'removed'
  if (!isIngredient) return findProseRole(line, state)
  return line.text.endsWith(':') && !hasAmount(line) ? 'label' : 'ingredient'
}

function recordLine(state, line, role) {
  state.previousLine = line
  state.previousRole = role
  if (BLOCK_TYPES[line.kind]?.section) state.sectionLine = line
  if (role === 'ingredient') state.ingredientLines.push(line)
  if (role === 'step') state.stepNumber = line.number
  state.expectsList &&= role !== 'ingredient'
  state.hasSteps ||= role === 'step'
}

/**
 * Gives each of a recipe's `lines` a role, in document order: 'ingredient', 'step', 'note', 'heading', 'label',
 * 'metadata' or 'removed'. Returns a Map from line to role. Lists and steps can alternate any number of times.
 * `state` holds what the lines above were, and in its `expects…` fields what is still to come.
 */
export function assignRoles(lines) {
  const blocks = splitBlocks(lines)
  const firstIngredientHeadingIndex = blocks.findIndex(({ type }) => type === 'ingredientHeading')
  const lastStepHeadingIndex = blocks.findLastIndex(({ type }) => type === 'stepHeading')
  const lastInstructionIndex = blocks.findLastIndex(block => block.lines.some(({ kind }) => kind === 'instruction'))
  const state = {
    section: null,
    ingredientLines: [],
    hasSteps: false,
    hasSentences: lines.some(({ kind, text }) => kind === 'instruction' && text.endsWith('.')),
    expectsList: lines.some(hasAmount),
  }
  const rolesByLine = new Map()
  blocks.forEach((block, blockIndex) => {
    state.expectsIngredientHeading = blockIndex < firstIngredientHeadingIndex
    state.expectsStepHeading = blockIndex < lastStepHeadingIndex
    state.expectsInstruction = blockIndex < lastInstructionIndex
    state.section = findSection(block, state)
    const ingredientCount = block.type === 'content' ? countIngredients(block.lines, state) : 0
    block.lines.forEach((line, index) => {
      const role = findRole(line, { type: block.type, isIngredient: index < ingredientCount }, state)
      rolesByLine.set(line, role)
      recordLine(state, line, role)
    })
  })
  return rolesByLine
}
