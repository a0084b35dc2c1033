import { findFoldedMatches } from '../../quantity/textScanning'
import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { buildVocabularySource, PHRASES } from '../vocabulary/pageVocabulary'

const MAX_TITLE_WORDS = 16
const MAX_SEARCHED_LINES = 300
const MAX_SEARCHED_WORDS = 40
const DESCRIPTION_LINES = 25
const CARD_HEADER_LINES = 11
const TEXT_KINDS = ['phrase', 'instruction', 'sentence', 'ingredient']
const STEM_LENGTHS = { min: 3, max: 5 }
const MIN_COMPOUND_LENGTH = 11
const BREADCRUMBS = /^.* ?[»›>] /
// "Recipe: ", "Hi, here is the recipe for "
const TITLE_PREFIX = new RegExp(`^[^:]{0,50}?${buildVocabularySource(({ titlePrefixes }) => titlePrefixes)} `, 'g')
// "so for the " and " you need:" around the dish
const PURPOSE_PREFIX = new RegExp(
  String.raw`^.*\b${buildVocabularySource(({ purposeWords }) => purposeWords)} (?:${buildVocabularySource(({ fillers }) => fillers)} )?`,
  'g',
)
const TITLE_SUFFIX = new RegExp(` ${buildVocabularySource(({ titleSuffixes }) => titleSuffixes)}[:;]?$`, 'g')
// "Written by …", "3 May 2026"
const BYLINE = /^(?:\w+ )?(?:by|von)\b|\b20\d\d\b/
const HEADER_KINDS = ['boilerplate', 'metadata', 'endHeading']
const LOWER_CASE_WORD = /^\p{Ll}.{3}/u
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
    (['boilerplate', 'frontMatter', 'greeting'].includes(kind) || /[,?]$/.test(text)) &&
    (text.endsWith('?') || findFoldedMatches(text, TITLE_PREFIX).length === 0)
  const [line, nextLine] = lines.filter(candidate => !isSkipped(candidate))
  const isOnlySection = nextLine && !lines.some(other => other !== line && PHRASES.groupLabels.matchesLine(other.words))
  if (isOnlySection && findFoldedMatches(line.text, TITLE_SUFFIX).length > 0) return line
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

const isProse = ({ endsSentence, words }) => endsSentence || words.length > 8
const isHeaderLine = ({ kind, foldedText }) =>
  HEADER_KINDS.includes(kind) || (kind === 'phrase' && BYLINE.test(foldedText))

function countTitleSigns(index, { lines, keys, recipeStems, storyStems }) {
  const [{ kind, text, words }, key] = [lines[index], keys[index]]
  const stems = key.split(' ')
  const nextLines = lines.slice(index + 1, index + 1 + CARD_HEADER_LINES)
  const hasSeveralWords = stems.length > 1 || words.some(word => word.length >= MIN_COMPOUND_LENGTH)
  const descriptionStems = lines
    .slice(index + 1, index + DESCRIPTION_LINES)
    .filter(isProse)
    .slice(0, 2)
    .flatMap(getStems)
  const describedCount = countItems(stems, stem => descriptionStems.includes(stem))
  const signs = {
    isPhrase: kind === 'phrase' && words.length <= 10,
    hasTitleCase: countItems(text.split(' '), word => LOWER_CASE_WORD.test(word)) <= words.length / 4,
    isRepeated: hasSeveralWords && keys.some((otherKey, otherIndex) => otherIndex !== index && otherKey.includes(key)),
    sharesWordWithDescription: describedCount > 0,
    sharesHalfWithDescription: describedCount >= stems.length / 2,
    sharesWordsWithStory: countItems(stems, stem => storyStems.has(stem)) > 1,
    sharesWordWithRecipe: stems.some(stem => recipeStems.has(stem)),
    sharesWordsWithRecipe: countItems(stems, stem => recipeStems.has(stem)) > 1,
    precedesHeaderLine: nextLines.slice(0, 3).some(isHeaderLine),
    opensCard:
      nextLines.some(line => line.kind === 'metadata') ||
      nextLines.slice(0, 3).some(line => line.kind === 'ingredientHeading'),
    precedesMetadataList: countItems(nextLines, ({ kind }) => kind === 'metadata') > 1,
    isOutsideMenu: nextLines.slice(0, 2).some(({ kind }) => kind !== 'phrase'),
  }
  return countItems(Object.values(signs), Boolean)
}

// "Side dish" below "Course" is a value, and "How to bake eggs" is a title.
function canBePageTitle(line, previousLine) {
  const isText = TEXT_KINDS.includes(line.kind) || (line.kind === 'stepHeading' && !isSectionName(line))
  const isValue = ['metadata', 'equipmentHeading'].includes(previousLine?.kind) && !/\d|: ./.test(previousLine.text)
  return (
    isText &&
    !isValue &&
    !line.text.endsWith(':') &&
    hasTitleShape(line) &&
    !BYLINE.test(line.foldedText) &&
    !PHRASES.metadataLabels.matchesStart(line.words)
  )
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

  const signCounts = linesAbove.map((line, index) =>
    page.keys[index] && canBePageTitle(line, lines[index - 1]) ? countTitleSigns(index, page) : -1,
  )
  return linesAbove[signCounts.lastIndexOf(Math.max(0, ...signCounts))] ?? null
}

/** Returns the dish in `titleLine`, without breadcrumbs, the words that introduce it or a yield that was read from it. */
export function formatTitle(titleLine, yieldLine) {
  const [suffix] = findFoldedMatches(titleLine.text, TITLE_SUFFIX)
  const [prefix] = findFoldedMatches(titleLine.text, suffix ? PURPOSE_PREFIX : TITLE_PREFIX)
  const text = titleLine.text.slice(prefix?.end, suffix?.start).replace(BREADCRUMBS, '')
  return trimPunctuation(titleLine === yieldLine ? text.replace(TRAILING_YIELD, '') : text) || null
}
