import { isDescriptor } from '../../food/foodWords'
import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { endsMidPhrase, joinLines } from '../line/joinLines'
import { hasDigit } from '../line/lineShapes'
import { parseIngredientLine } from '../parseIngredientLine'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { findGroupLabels, isGroupLabel } from './groupLabels'

const MAX_SHORT_SENTENCE_WORDS = 5

function isListLine({ kind, text, words, hasBullet, endsSentence }) {
  if (kind !== 'sentence') return kind === 'ingredient' || kind === 'phrase' || kind === 'ingredientHeading'
  return hasBullet || !endsSentence || (words.length <= MAX_SHORT_SENTENCE_WORDS && text.endsWith('.'))
}

function isRemark({ text, words }, language) {
  if (text.startsWith('(')) return text.endsWith(')')
  if (text.startsWith(',') || PHRASES.conjunctions.matchesStart(words)) return true
  return words.every(word => isDescriptor(word, language ?? 'en')) && !PHRASES.staples.matchesEnd(words)
}

function continuesIngredient(previousLine, line, language) {
  if (!previousLine || line.hasBullet || line.kind === 'ingredient') return false
  if (isGroupLabel(previousLine) || isGroupLabel(line)) return false

  const hasOpenParenthesis = previousLine.text.lastIndexOf('(') > previousLine.text.lastIndexOf(')')
  return endsMidPhrase(previousLine) || (hasOpenParenthesis && line.text.includes(')')) || isRemark(line, language)
}

function joinContinuations(lines, language) {
  const items = []
  lines.forEach((line, index) => {
    if (continuesIngredient(lines[index - 1], line, language)) items.at(-1).push(line)
    else items.push([line])
  })
  return items.map(joinLines)
}

// "Ingredients for the dough" names a group only when the list has several such headings.
function getGroupName({ kind, text, words }, headingCount) {
  if (PHRASES.ungroupedHeadings.matchesWhole(words)) return null

  const isListHeading = headingCount === 1 || hasDigit(text) || PHRASES.ingredientHeadings.matchesWhole(words)
  return kind === 'ingredientHeading' && isListHeading ? null : trimPunctuation(text)
}

/** Returns one ingredient for each of the classified `lines` that is not in the set of group `labels`. */
export function buildIngredients(lines, labels, language) {
  const headingCount = lines.filter(line => line.kind === 'ingredientHeading').length
  const ingredients = []
  let group = null
  for (const line of lines) {
    if (labels.has(line)) group = getGroupName(line, headingCount)
    else ingredients.push({ ...parseIngredientLine(line.text, language), group })
  }
  return ingredients
}

/** Reads the lines of the ingredient block into { ingredients, usedLines }. */
export function readIngredients(blockLines, language) {
  const usedLines = blockLines.filter(isListLine)
  const lines = joinContinuations(usedLines, language)
  return { ingredients: buildIngredients(lines, findGroupLabels(lines), language), usedLines }
}
