import { isDescriptor } from '../../food/foodWords'
import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { endsMidPhrase, joinLines } from '../layout/joinLines'
import { hasCapitalizedWord, hasDigit } from '../line/lineShapes'
import { mentionsPan } from '../metadata/metadataPatterns'
import { parseIngredientLine } from '../parseIngredientLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

const MAX_JOINED_LINES = 4

// "(optional)", ", cubed", "or margarine" and "finely chopped" on a line of their own
function continuesIngredient(previousLine, { kind, marker, text, words }, language) {
  if (marker || kind === 'ingredient' || kind === 'amount' || words.length === 0) return false
  if (text.startsWith('(')) return text.endsWith(')')
  if (text.startsWith(',') || endsMidPhrase(previousLine) || PHRASES.conjunctions.matchesStart(words)) return true
  if (previousLine.text.lastIndexOf('(') > previousLine.text.lastIndexOf(')')) return text.includes(')')
  const isModifier = word => isDescriptor(word, language ?? 'en') || PHRASES.connectives.hasWord(word)
  return words.every(isModifier) && !hasCapitalizedWord(text) && !PHRASES.staples.hasWord(words.at(-1))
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

class ContentBuilder {
  ingredients = []
  steps = []
  noteLines = []
  removedLines = []
  // The labels that wait for the next row.
  labels = []
  #listName = 'ingredients'
  #group = null

  addIngredient(ingredient) {
    if (this.labels.length > 0 || this.#listName === 'steps') this.#group = this.labels.splice(0).join(': ') || null
    this.ingredients.push({ ...ingredient, group: this.#group })
    this.#listName = 'ingredients'
  }

  addStep({ text }) {
    this.steps.push({ text: [...this.labels.splice(0), text].join(': ') })
    this.#listName = 'steps'
  }

  addLabel({ text, words }) {
    if (PHRASES.ungroupedHeadings.matchesWhole(words) || PHRASES.fillers.matchesWhole(words)) this.#group = null
    else this.labels.push(trimPunctuation(text))
  }

  addHeading(line) {
    this.#listName = line.kind === 'ingredientHeading' ? 'ingredients' : 'steps'
    if (!isPlainHeading(line)) this.removeLine(line, { isInside: false })
  }

  removeLine({ text }, { isInside }) {
    const position = isInside ? { list: this.#listName, index: this[this.#listName].length } : null
    this.removedLines.push({ text, position })
  }
}

/**
 * Returns { ingredients, steps, note, removedLines } for a Map from line to role. A label becomes the group of the
 * ingredients below it, or opens the step below it: "Sauce: Melt the butter." Besides the roles of assignRoles, a line
 * can be 'outside' the recipe, or 'used' for its title, yield or time.
 */
export function buildContent(rolesByLine, language, maxIngredientCount = Infinity) {
  const entries = joinContinuations(rolesByLine, language)
  const builder = new ContentBuilder()
  const { ingredients, steps, noteLines, labels, removedLines } = builder
  for (const { line, role } of entries) {
    const isIngredient = role === 'ingredient' && ingredients.length < maxIngredientCount
    if (isIngredient) builder.addIngredient(parseIngredientLine(line.text, language))
    else if (role === 'step') builder.addStep(line)
    else if (role === 'label' || (role === 'heading' && namesPart(line, entries))) builder.addLabel(line)
    else if (role === 'heading') builder.addHeading(line)
    else if (role === 'note') noteLines.push(line.text)
    else if (role !== 'used') builder.removeLine(line, { isInside: role !== 'outside' })
  }
  return { ingredients, steps, note: [...noteLines, ...labels].join('\n') || null, removedLines }
}
