import { hasLeadingAmount, hasTemperature, hasTimeOrTemperature } from '../line/lineShapes'
import { findTimes } from '../metadata/parseTimes'
import { countIngredients, getVote, hasAmount } from './countIngredients'
import { findLabels } from './findLabels'
import { findSurroundingRemarks } from './findSurroundingRemarks'
import { createMentionMatcher } from './mentions'

// The role of a block's line, and the section that it opens. A line of any other type is removed.
const BLOCK_TYPES = {
  ingredientHeading: { role: 'heading', section: 'ingredient' },
  stepHeading: { role: 'heading', section: 'step' },
  noteHeading: { role: 'heading', section: 'note' },
  equipmentHeading: { role: 'note', section: 'note' },
  asideHeading: { section: 'removed' },
  endHeading: { section: 'removed' },
  tip: { role: 'note' },
  source: { role: 'note' },
  label: { role: 'label' },
  metadata: { role: 'metadata' },
}
// Every line of a side section has the section's name as its role.
const SIDE_SECTIONS = ['note', 'removed']

// Below the ingredients, "Backzeit: 45 Minuten" is a step unless it belongs to a table of times, and "ok and the lid
// stays on" only starts like small talk.
function isContent({ kind, foldedText, words }, previousLine, isBelowList) {
  if (kind === 'amount') return words.length > 0
  if (kind === 'smallTalk') return isBelowList && words.length > 3
  if (kind !== 'metadata') return ['ingredient', 'instruction', 'sentence', 'phrase'].includes(kind)
  if (!isBelowList || !hasTimeOrTemperature(foldedText)) return false
  const isInTable = ['metadata', 'stepHeading'].includes(previousLine?.kind)
  return hasTemperature(foldedText) || !(isInTable || findTimes(foldedText).total)
}

// An amount below a step starts another list, but "2 Brötchen einweichen" can stand inside one.
function continuesBlock(previousLine, line) {
  if (line.marker !== previousLine.marker || line.followsBlankLine || previousLine.text.endsWith(':')) return false
  return line.kind !== 'ingredient' || getVote(previousLine) >= 0 || hasLeadingAmount(previousLine.foldedText)
}

// Returns [{ type, lines }]. A 'content' block holds adjacent lines of one format. Every other line is a block of its
// own, whose type is 'label' or the line's kind.
function splitBlocks(lines) {
  const labels = findLabels(lines.filter(({ kind }) => kind !== 'boilerplate'))
  const listStart = lines.findIndex(hasAmount)
  const blocks = []
  lines.forEach((line, index) => {
    const [previousLine, block] = [lines[index - 1], blocks.at(-1)]
    if (!isContent(line, previousLine, index > listStart)) blocks.push({ type: line.kind, lines: [line] })
    else if (labels.has(line)) blocks.push({ type: 'label', lines: [line] })
    else if (block?.type === 'content' && continuesBlock(previousLine, line)) block.lines.push(line)
    else blocks.push({ type: 'content', lines: [line] })
  })
  return blocks
}

// A side section has no closing heading, so the recipe can go on below it without one.
function endsSideSection({ lines }, { section, steps, previousRole, expectsList, expectsIngredientHeading }) {
  if (lines[0].number === steps.at(-1)?.number + 1) return true
  if (expectsIngredientHeading || previousRole === 'heading') return false
  if (expectsList) return lines.some(hasAmount)
  return (section === 'removed' || steps.length === 0) && lines.some(({ kind }) => kind === 'instruction')
}

function findSection(block, state) {
  // A method with no list above it has its ingredients among the steps.
  if (block.type === 'stepHeading' && state.expectsList && !state.expectsIngredientHeading) return null
  const isClosed = SIDE_SECTIONS.includes(state.section) && endsSideSection(block, state)
  return BLOCK_TYPES[block.type]?.section ?? (isClosed ? null : state.section)
}

function findRole(line, { type, isIngredient }, state) {
  const { section, steps, listMatcher, hasSentences, expectsList, expectsStepHeading } = state
  if (SIDE_SECTIONS.includes(section) && (type === 'content' || type === 'label')) return section
  if (type !== 'content') return BLOCK_TYPES[type]?.role ?? 'removed'
  if (expectsList && /^\(.*\)$/.test(line.text)) return 'note'
  if (isIngredient) return line.text.endsWith(':') ? 'label' : 'ingredient'
  const isOvenSetting = hasTemperature(line.foldedText) && line.text.split(', ').length <= 2
  if (section !== 'step') return expectsStepHeading && steps.length === 0 && !isOvenSetting ? 'note' : 'step'
  // Some recipe cards repeat the ingredients of each step beside it.
  const isListLine = line.kind === 'ingredient' && !line.endsSentence && hasSentences
  return isListLine && listMatcher.isRepetition(line) ? 'removed' : 'step'
}

/**
 * Gives each of a recipe's `lines` a role, in document order: 'ingredient', 'step', 'note', 'heading', 'label',
 * 'metadata' or 'removed'. Returns a Map from line to role. Lists and steps can alternate any number of times.
 * `state` holds what the lines above were, and in its `expects…` fields what is still to come.
 */
export function assignRoles(lines) {
  const [blocks, rolesByLine] = [splitBlocks(lines), new Map()]
  const firstIngredientHeadingIndex = blocks.findIndex(({ type }) => type === 'ingredientHeading')
  const lastStepHeadingIndex = blocks.findLastIndex(({ type }) => type === 'stepHeading')
  const state = { section: null, openingSteps: [], steps: [], listMatcher: createMentionMatcher([]) }
  state.hasSentences = lines.some(({ kind, text }) => kind === 'instruction' && text.endsWith('.'))
  state.expectsList = lines.some(hasAmount)
  blocks.forEach((block, blockIndex) => {
    state.expectsIngredientHeading = blockIndex < firstIngredientHeadingIndex
    state.expectsStepHeading = blockIndex < lastStepHeadingIndex
    state.section = findSection(block, state)
    const ingredientCount = block.type === 'content' ? countIngredients(block.lines, state) : 0
    block.lines.forEach((line, index) => {
      const role = findRole(line, { type: block.type, isIngredient: index < ingredientCount }, state)
      rolesByLine.set(line, role)
      if (role === 'step') (state.expectsList && state.section !== 'step' ? state.openingSteps : state.steps).push(line)
      if (role === 'ingredient') state.listMatcher.addLine(line)
      state.expectsList &&= role !== 'ingredient'
      Object.assign(state, { previousLine: line, previousRole: role })
    })
  })
  // Amounts that never formed a list leave the whole text to the method.
  const remarks = state.expectsList ? [] : findSurroundingRemarks(lines, state)
  for (const line of remarks) rolesByLine.set(line, line.kind === 'smallTalk' ? 'removed' : 'note')
  return rolesByLine
}
