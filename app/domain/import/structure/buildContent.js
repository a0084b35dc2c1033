import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { endsMidPhrase, joinLines } from '../layout/joinLines'
import { isModifierPhrase } from '../line/lineShapes'
import { mentionsPan } from '../metadata/metadataPatterns'
import { parseIngredientLine } from '../parseIngredientLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

const MAX_JOINED_LINES = 4
// ", cubed", "(optional)", "or frozen)"
const REMARK = /^,|^\(.*\)$|^[^(]*\)/

// A remark, "or margarine" and "finely chopped" on a line of their own
function continuesIngredient(itemLines, { kind, marker, text, words }) {
  if (marker || kind === 'ingredient' || kind === 'amount') return false
  if (REMARK.test(text) || endsMidPhrase(itemLines.at(-1)) || PHRASES.alternativeWords.matchesStart(words)) return true
  return isModifierPhrase({ text, words })
}

// The rest of a numbered step's sentence, wrapped by hand
const continuesStep = (stepLines, { marker, followsBlankLine, text }) =>
  stepLines[0].number && !stepLines.at(-1).endsSentence && !marker && !followsBlankLine && /^\p{Ll}/u.test(text)

// Returns [{ line, role }], with one line for each ingredient and step.
function joinContinuations(rolesByLine) {
  const entries = []
  for (const [line, role] of rolesByLine) {
    const last = entries.at(-1)
    const continuesEntry = { ingredient: continuesIngredient, step: continuesStep }[role]
    const canContinue = last?.role === role && last.lines.length < MAX_JOINED_LINES
    if (canContinue && continuesEntry?.(last.lines, line)) last.lines.push(line)
    else entries.push({ lines: [line], role })
  }
  return entries.map(({ lines, role }) => ({ line: joinLines(lines), role }))
}

// Beside another heading, "Ingredients for the dough" names a part. A pan's name stays too, for scaling by pan size.
function namesGroup({ kind, foldedText, words }, headingCount) {
  if (kind !== 'ingredientHeading' || PHRASES.ingredientHeadings.matchesWhole(words)) return false
  return mentionsPan(foldedText) || (headingCount > 1 && !/\d/.test(foldedText))
}

/**
 * Returns { ingredients, steps, note, removedLines } for a Map from line to role. A label becomes the group of the
 * ingredients below it, or opens the step below it: "Sauce: Melt the butter." Besides the roles of assignRoles, a line
 * can be 'outside' the recipe, or 'used' for its title, yield or time.
 */
export function buildContent(rolesByLine, language, maxIngredientCount = Infinity) {
  const headingCount = [...rolesByLine.keys()].filter(({ kind }) => kind === 'ingredientHeading').length
  const lists = { ingredients: [], steps: [] }
  const [noteLines, removedLines, pendingLabels] = [[], [], []]
  let [listName, group] = ['ingredients', null]
  for (const { line, role } of joinContinuations(rolesByLine)) {
    const { text, words } = line
    if (role === 'ingredient' && lists.ingredients.length < maxIngredientCount) {
      if (pendingLabels.length > 0 || listName === 'steps') group = pendingLabels.splice(0).join(': ') || null
      lists.ingredients.push({ ...parseIngredientLine(text, language), group })
      listName = 'ingredients'
    } else if (role === 'step') {
      lists.steps.push({ text: [...pendingLabels.splice(0), text].join(': ') })
      listName = 'steps'
    } else if (PHRASES.ungroupedHeadings.matchesWhole(words) && role !== 'outside') group = null
    else if (role === 'label' || (role === 'heading' && namesGroup(line, headingCount)))
      pendingLabels.push(trimPunctuation(text))
    else if (role === 'heading') {
      listName = line.kind === 'ingredientHeading' ? 'ingredients' : 'steps'
      if (!PHRASES[`${line.kind}s`].matchesWhole(words)) removedLines.push({ text, position: null })
    } else if (role === 'note') noteLines.push(text)
    else if (role === 'outside') removedLines.push({ text, position: null })
    else if (role !== 'used') removedLines.push({ text, position: { list: listName, index: lists[listName].length } })
  }
  return { ...lists, note: [...noteLines, ...pendingLabels].join('\n') || null, removedLines }
}
