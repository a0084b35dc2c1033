import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { endsMidPhrase, joinLines } from '../layout/joinLines'
import { isDescriptor } from '../../food/foodWords'
import { hasDigit } from '../line/lineShapes'
import { mentionsPan } from '../metadata/metadataPatterns'
import { parseIngredientLine } from '../parseIngredientLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

// Parsing an ingredient is the slowest step, so this limit bounds the parse time.
const MAX_INGREDIENT_COUNT = 200
const MAX_JOINED_LINES = 4

// "(optional)", ", cubed", "or margarine" and "finely chopped" on a line of their own
function continuesIngredient(previousLine, { kind, marker, text, words }, language) {
  if (marker || kind === 'ingredient' || kind === 'amount') return false
  if (text.startsWith('(')) return text.endsWith(')')
  if (text.startsWith(',') || endsMidPhrase(previousLine) || PHRASES.conjunctions.matchesStart(words)) return true
  if (previousLine.text.lastIndexOf('(') > previousLine.text.lastIndexOf(')')) return text.includes(')')
  return (
    words.length > 0 &&
    words.every(word => isDescriptor(word, language ?? 'en') || PHRASES.connectives.hasWord(word)) &&
    !PHRASES.staples.hasWord(words.at(-1))
  )
}

// Returns [{ line, role }], with one line for each ingredient.
function joinContinuations(rolesByLine, language) {
  const entries = []
  for (const [line, role] of rolesByLine) {
    const { lines, role: previousRole } = entries.at(-1) ?? {}
    const canContinue = role === 'ingredient' && previousRole === role && lines.length < MAX_JOINED_LINES
    if (canContinue && continuesIngredient(lines.at(-1), line, language)) lines.push(line)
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
 * ingredients below it, or opens the step below it: "Sauce: Melt the butter."
 */
export function buildContent(rolesByLine, language) {
  const entries = joinContinuations(rolesByLine, language)
  const content = { ingredients: [], steps: [] }
  const [noteTexts, removedLines] = [[], []]
  let [labels, group, list] = [[], null, 'ingredients']

  for (const { line, role } of entries) {
    const { text, kind, words } = line
    if (role === 'ingredient' && content.ingredients.length < MAX_INGREDIENT_COUNT) {
      if (labels.length > 0 || list === 'steps') group = labels.join(': ') || null
      content.ingredients.push({ ...parseIngredientLine(text, language), group })
      ;[labels, list] = [[], 'ingredients']
    } else if (role === 'step') {
      content.steps.push({ text: [...labels, text].join(': ') })
      ;[labels, list] = [[], 'steps']
    } else if (role === 'label' || (role === 'heading' && namesPart(line, entries))) {
      if (PHRASES.ungroupedHeadings.matchesWhole(words) || PHRASES.fillers.matchesWhole(words)) group = null
      else labels.push(trimPunctuation(text))
    } else if (role === 'heading') {
      list = kind === 'ingredientHeading' ? 'ingredients' : 'steps'
      if (!isPlainHeading(line)) removedLines.push({ text, position: null })
    } else if (role === 'note') {
      noteTexts.push(text)
    } else if (role !== 'used') {
      removedLines.push({ text, position: role === 'outside' ? null : { list, index: content[list].length } })
    }
  }
  return { ...content, note: [...noteTexts, ...labels].join('\n') || null, removedLines }
}
