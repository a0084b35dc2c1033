import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { endsMidPhrase, joinLines } from '../layout/joinLines'
import { hasDigit, isModifierPhrase } from '../line/lineShapes'
import { mentionsPan } from '../metadata/metadataPatterns'
import { parseIngredientLine } from '../parseIngredientLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

const MAX_JOINED_LINES = 4
// Bounds the parse time.
const MAX_TESTED_LINES = 300
// ", cubed", "(optional)", "or frozen)"
const REMARK = /^,|^\(.*\)$|^[^(]*\)/

// A remark, "or margarine" and "finely chopped" on a line of their own
function continuesIngredient(previousLine, { kind, marker, text, words }) {
  if (marker || kind === 'ingredient' || kind === 'amount') return false
  if (REMARK.test(text) || endsMidPhrase(previousLine) || PHRASES.conjunctions.hasWord(words[0])) return true
  return isModifierPhrase({ text, words })
}

// Returns [{ line, role }], with one line for each ingredient.
function joinContinuations(rolesByLine) {
  const entries = []
  let testedCount = 0
  for (const [line, role] of rolesByLine) {
    const { lines, role: previousRole } = entries.at(-1) ?? {}
    const canContinue = role === 'ingredient' && previousRole === role && lines.length < MAX_JOINED_LINES
    if (canContinue && testedCount++ < MAX_TESTED_LINES && continuesIngredient(lines.at(-1), line)) lines.push(line)
    else entries.push({ lines: [line], role })
  }
  return entries.map(({ lines, role }) => ({ line: joinLines(lines), role }))
}

const isPlainHeading = ({ kind, words }) => PHRASES[`${kind}s`].matchesWhole(words)

// "Ingredients for the dough" names a part only in a recipe with several headings of its kind. A heading that
// names a pan stays too, for scaling by pan size.
function namesPart(line, entries) {
  if (line.kind === 'ingredientHeading' && mentionsPan(line.foldedText)) return true
  const isSibling = entry => entry.role === 'heading' && entry.line.kind === line.kind && entry.line !== line
  return line.kind !== 'noteHeading' && !hasDigit(line.text) && !isPlainHeading(line) && entries.some(isSibling)
}

/**
 * Returns { ingredients, steps, note, removedLines } for a Map from line to role. A label becomes the group of the
 * ingredients below it, or opens the step below it: "Sauce: Melt the butter." Besides the roles of assignRoles, a line
 * can be 'outside' the recipe, or 'used' for its title, yield or time.
 */
export function buildContent(rolesByLine, language, maxIngredientCount = Infinity) {
  const entries = joinContinuations(rolesByLine)
  const lists = { ingredients: [], steps: [] }
  const [noteLines, removedLines, pendingLabels] = [[], [], []]
  let [listName, group] = ['ingredients', null]
  for (const { line, role } of entries) {
    const { text, words } = line
    if (role === 'ingredient' && lists.ingredients.length < maxIngredientCount) {
      if (pendingLabels.length > 0 || listName === 'steps') group = pendingLabels.splice(0).join(': ') || null
      lists.ingredients.push({ ...parseIngredientLine(text, language), group })
      listName = 'ingredients'
    } else if (role === 'step') {
      lists.steps.push({ text: [...pendingLabels.splice(0), text].join(': ') })
      listName = 'steps'
    } else if (role === 'label' || (role === 'heading' && namesPart(line, entries))) {
      if (PHRASES.ungroupedHeadings.matchesWhole(words) || PHRASES.fillers.matchesWhole(words)) group = null
      else pendingLabels.push(trimPunctuation(text))
    } else if (role === 'heading') {
      listName = line.kind === 'ingredientHeading' ? 'ingredients' : 'steps'
      if (!isPlainHeading(line)) removedLines.push({ text, position: null })
    } else if (role === 'note') noteLines.push(text)
    else if (role === 'outside') removedLines.push({ text, position: null })
    else if (role !== 'used') removedLines.push({ text, position: { list: listName, index: lists[listName].length } })
  }
  return { ...lists, note: [...noteLines, ...pendingLabels].join('\n') || null, removedLines }
}
