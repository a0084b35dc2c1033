import { findFoldedMatches } from '../../quantity/textScanning'
import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

const MAX_TITLE_WORDS = 16
const MAX_SEARCHED_LINES = 300
const MAX_SEARCHED_WORDS = 40
const CARD_HEADER_LINES = 11
const TEXT_KINDS = ['phrase', 'instruction', 'sentence', 'ingredient']
const STEM_LENGTHS = { min: 3, max: 5 }
const MIN_COMPOUND_LENGTH = 11
const BREADCRUMBS = /^.* ?[»›>] /
// "Recipe: ", "Hi, here is the recipe for "
const TITLE_PREFIX = new RegExp(`^.{0,50}?${buildVocabularySource(({ titlePrefixes }) => titlePrefixes)} `, 'g')
const TRAILING_YIELD = / \([^()\d]{0,12}\d[^()]{0,20}\)$/
const STATEMENT_END = /[^.]\.$|\?$/

function hasTitleShape({ text, words }) {
  return words.length <= MAX_TITLE_WORDS && !STATEMENT_END.test(text)
}

function isSectionName({ kind, words }) {
  if (kind === 'ingredientHeading' || PHRASES.groupLabels.matchesLine(words)) return true
  return kind.endsWith('Heading') && PHRASES[`${kind}s`].matchesWhole(words)
}

/** Returns the title line of a note: its top heading, or else its first line unless that already starts the recipe. */
export function findNoteTitleLine(lines) {
  const listIndex = lines.findIndex(({ kind, marker }) => kind === 'ingredient' && marker !== 'heading')
  const heading = lines.slice(0, listIndex).find(line => line.level === 1 && !isSectionName(line))
  if (heading) return heading

  const isSkipped = ({ kind, text }) =>
    (['boilerplate', 'frontMatter', 'greeting'].includes(kind) || text.endsWith(',')) &&
    findFoldedMatches(text, TITLE_PREFIX).length === 0
  const [line, nextLine] = lines.filter(candidate => !isSkipped(candidate))
  if (!nextLine || !hasTitleShape(line) || isSectionName(line) || line.kind === 'metadata') return null
  if (line.marker === 'heading') return line

  // "3 Bean Salad" looks like an ingredient, but stands in no list.
  const isListItem = line.marker === nextLine.marker && (line.marker !== null || line.kind === 'ingredient')
  return isListItem && !['metadata', 'ingredientHeading'].includes(nextLine.kind) ? null : line
}

function getStems({ words }) {
  return words
    .slice(0, MAX_SEARCHED_WORDS)
    .filter(
      word => word.length >= STEM_LENGTHS.min && !PHRASES.fillers.hasWord(word) && !PHRASES.connectives.hasWord(word),
    )
    .map(word => word.slice(0, STEM_LENGTHS.max))
}

const countItems = (items, predicate) => items.filter(predicate).length

function countTitleSigns(index, { lines, keys, recipeStems, storyStems }) {
  const [line, key] = [lines[index], keys[index]]
  const stems = key.split(' ')
  const nextLines = lines.slice(index + 1, index + 1 + CARD_HEADER_LINES)
  const metadataCount = countItems(nextLines, ({ kind }) => kind === 'metadata')
  const hasSeveralWords = stems.length > 1 || line.words.some(word => word.length >= MIN_COMPOUND_LENGTH)
  const signs = {
    isPhrase: line.kind === 'phrase',
    isRepeated: hasSeveralWords && keys.some((otherKey, otherIndex) => otherIndex !== index && otherKey.includes(key)),
    isTopicOfStory: countItems(stems, stem => storyStems.has(stem)) > 1,
    sharesWordWithRecipe: stems.some(stem => recipeStems.has(stem)),
    sharesWordsWithRecipe: countItems(stems, stem => recipeStems.has(stem)) > 1,
    opensCard: metadataCount > 0 || nextLines.slice(0, 3).some(({ kind }) => kind === 'ingredientHeading'),
    precedesMetadataList: metadataCount > 1,
    isOutsideMenu: nextLines.slice(0, 2).some(({ kind }) => kind !== 'phrase'),
  }
  return countItems(Object.values(signs), Boolean)
}

/** Returns the line above `recipeLines` that has the most signs of a title. The nearest one wins a tie. */
export function findPageTitleLine(pageLines, recipeLines) {
  const recipeStart = pageLines.indexOf(recipeLines[0])
  const linesAbove = pageLines.slice(Math.max(0, recipeStart - MAX_SEARCHED_LINES), recipeStart)
  const lines = [...linesAbove, ...pageLines.slice(recipeStart, recipeStart + MAX_SEARCHED_LINES)]
  const page = {
    lines,
    keys: lines.map(line => getStems(line).join(' ')),
    recipeStems: new Set(recipeLines.flatMap(getStems)),
    storyStems: new Set(linesAbove.filter(line => line.endsSentence).flatMap(getStems)),
  }

  let best = { line: null, signCount: 0 }
  let isEquipment = false
  linesAbove.forEach((line, index) => {
    if (line.kind !== 'phrase' && line.kind !== 'ingredient') isEquipment = line.kind === 'equipmentHeading'
    const isText = TEXT_KINDS.includes(line.kind) && !PHRASES.metadataLabels.matchesStart(line.words)
    if (!isText || isEquipment || !page.keys[index] || !hasTitleShape(line)) return
    const signCount = countTitleSigns(index, page)
    if (signCount >= best.signCount) best = { line, signCount }
  })
  return best.line
}

/** Returns the text of `titleLine` without breadcrumbs, a label such as "Recipe:" or a yield that was read from it. */
export function formatTitle(titleLine, yieldLine) {
  const text = titleLine.text.slice(findFoldedMatches(titleLine.text, TITLE_PREFIX)[0]?.end).replace(BREADCRUMBS, '')
  return trimPunctuation(titleLine === yieldLine ? text.replace(TRAILING_YIELD, '') : text) || null
}
