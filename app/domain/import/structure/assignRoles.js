import { countIngredients, hasAmount, isOvenSetting } from './countIngredients'
import { createRepetitionTest } from './repetitions'
import { splitBlocks } from './splitBlocks'

// A block of any other type is removed.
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
const SECTIONS_BY_TYPE = {
  ingredientHeading: 'ingredients',
  stepHeading: 'steps',
  noteHeading: 'notes',
  equipmentHeading: 'notes',
  asideHeading: 'aside',
  endHeading: 'aside',
}
const ROLES_BY_SIDE_SECTION = { notes: 'note', aside: 'removed' }

// A side section has no closing heading, so the recipe can go on below it without one.
function endsSideSection({ type, lines }, state) {
  const { section, sectionLine, previousLine } = state
  if (type === 'label') return lines[0].level <= (sectionLine.level ?? Infinity)
  if (type !== 'content') return false
  if (lines[0].number === state.stepNumber + 1 && previousLine.marker !== 'number') return true
  if (state.expectsIngredientHeading || (section === 'notes' && previousLine === sectionLine)) return false
  if (state.ingredientLines.length === 0 && (lines.some(hasAmount) || lines[0].marker === 'bullet')) return true

  const expectsSteps = section === 'aside' || !state.hasSteps
  return expectsSteps && !state.expectsStepHeading && lines.some(({ kind }) => kind === 'instruction')
}

function findSection(block, state) {
  // A method with no list above it has its ingredients among the steps.
  if (block.type === 'stepHeading' && state.expectsList && !state.expectsIngredientHeading) return null
  // "Tags: quick, vegan" is a whole section on one line.
  if (block.type === 'asideHeading' && block.lines[0].text.includes(': ')) return state.section
  if (block.type in SECTIONS_BY_TYPE) return SECTIONS_BY_TYPE[block.type]
  if (state.section in ROLES_BY_SIDE_SECTION) return endsSideSection(block, state) ? null : state.section
  // "## Filling" below "### Method" starts another part.
  return state.section === 'steps' && block.lines[0].level < state.sectionLine.level ? null : state.section
}

// Some recipe cards repeat the ingredients of each step below it.
function repeatsIngredients(line, { previousLine, previousRole, ingredientLines }) {
  const isBelowStep = previousLine.endsSentence || previousRole === 'removed'
  const isListLine = line.kind === 'ingredient' && !line.marker && !line.endsSentence
  return isBelowStep && isListLine && createRepetitionTest(ingredientLines)(line)
}

function findProseRole(line, state) {
  const { section, previousLine } = state
  // The name below "Love,"
  if (line.kind === 'phrase' && line.words.length <= 2 && previousLine?.kind === 'greeting') return 'removed'
  if (section === 'steps') return repeatsIngredients(line, state) ? 'removed' : 'step'
  if (state.hasSteps || isOvenSetting(line)) return 'step'
  if (state.expectsStepHeading) return 'note'
  return state.expectsList && line.kind !== 'instruction' && line.marker !== 'number' ? 'note' : 'step'
}

function findRole(line, { type, isIngredient }, state) {
  const sideRole = ROLES_BY_SIDE_SECTION[state.section]
  // A card can list the equipment of each step above its text.
  const isBelowStepEquipment =
    state.sectionLine?.kind === 'equipmentHeading' && !state.expectsList && !state.expectsStepHeading
  if (isBelowStepEquipment && line.kind === 'instruction') return 'step'
  if (sideRole && (type === 'content' || type === 'label')) return sideRole
  if (type !== 'content') return ROLES_BY_TYPE[type] ?? 'removed'
  if (!isIngredient) return findProseRole(line, state)
  return line.text.endsWith(':') && !hasAmount(line) ? 'label' : 'ingredient'
}

function recordLine(state, line, role) {
  state.previousLine = line
  state.previousRole = role
  if (line.kind in SECTIONS_BY_TYPE) state.sectionLine = line
  if (role === 'ingredient') state.ingredientLines.push(line)
  if (role === 'step') state.stepNumber = line.number
  state.expectsList &&= role !== 'ingredient'
  state.hasSteps ||= role === 'step' || (line.kind === 'stepHeading' && state.section === null)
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
  const state = { section: null, ingredientLines: [], hasSteps: false, expectsList: lines.some(hasAmount) }
  state.hasSentences = lines.some(({ kind, text }) => kind === 'instruction' && text.endsWith('.'))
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
