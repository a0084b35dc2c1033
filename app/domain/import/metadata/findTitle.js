import { foldText } from '../../text/foldText'
import { trimPunctuation } from '../ingredientLine/splitNameAndNotes'
import { collectPhrases, PHRASES } from '../vocabulary/pageVocabulary'

const MAX_WORD_COUNTS = { title: 16, usualTitle: 7, sentenceTitle: 4, searched: 40 }
const LINE_COUNTS = { searched: 300, description: 25, cardHeader: 11 }
const STEM_LENGTHS = { min: 3, max: 5 }
// The time of a template match grows with the square of the length.
const MAX_TEMPLATE_INPUT_LENGTH = 160
const MIN_COMPOUND_LENGTH = 11
const TEXT_KINDS = ['phrase', 'instruction', 'sentence', 'ingredient', 'stepHeading']
const HEADER_KINDS = ['boilerplate', 'metadata', 'endHeading']
// In a template, "_" is the dish, "…" any words and "/" a choice. The groups are the words before the dish, and the dish.
const PLACEHOLDER_SOURCES = { _: ')(.+? )', '…': '(?:.* )?' }
const compileWord = word => PLACEHOLDER_SOURCES[word] ?? `(?:${foldText(word).replaceAll('/', '|')})[^a-z]*? `
const TEMPLATES = collectPhrases('titleTemplates').map(
  text => new RegExp(`^(${text.split(' ').map(compileWord).join('')}$`),
)
// "Home » Soups » ", the full stop of "French toast." and closing emoji
const TITLE_MARGINS = /^.*[»›>] |(?<=\p{L}{4})\.$| [^\p{L}\p{N}\p{P}]+$/gu
// " (10 Stück)"
const TRAILING_YIELD = / \([^()\d]{0,12}\d[^()]{0,20}\)$/
// "Written by …", "3 May 2026"
const BYLINE = /^(?:(?:written |posted |recipe )?by|von)\b|\b20\d\d(?!\d)/
// "Makes:", "Soups · Vegan"
const LABEL_OR_TAGS = /:$|·/
const STATEMENT_END = /[^.]\.$|\?$/
const LOWER_CASE_WORD = /^\p{Ll}.{3}/u

const countItems = (items, predicate) => items.filter(predicate).length

// Returns "dal" for "Hi, here is the recipe for dal", and undefined when no template matches.
function findDish({ text, foldedText, words }) {
  if (text.length > MAX_TEMPLATE_INPUT_LENGTH || PHRASES.ingredientHeadings.matchesWhole(words)) return undefined
  const [, prefix, dish] = TEMPLATES.map(template => template.exec(`${foldedText} `)).find(Boolean) ?? []
  const countWords = spacedText => spacedText.split(' ').length - 1
  return (
    dish &&
    text
      .split(' ')
      .slice(countWords(prefix), countWords(prefix + dish))
      .join(' ')
  )
}

function canBeTitle({ kind, text, words }) {
  if (words.length > MAX_WORD_COUNTS.title || STATEMENT_END.test(text)) return false
  if (kind === 'ingredientHeading' || kind === 'metadata' || PHRASES.groupLabels.matchesLine(words)) return false
  return !kind.endsWith('Heading') || !PHRASES[`${kind}s`].matchesWhole(words)
}

/** Returns the title line of a note: its top heading, its first line unless that starts the recipe, or its subject. */
export function findNoteTitleLine(lines) {
  const listIndex = lines.findIndex(({ kind, marker }) => kind === 'ingredient' && marker !== 'heading')
  const heading = lines.slice(0, listIndex).find(line => line.level === 1 && canBeTitle(line))
  if (heading) return heading

  const firstLines = lines.slice(0, LINE_COUNTS.searched)
  const isSmallTalk = ({ kind, text }) => kind === 'boilerplate' || kind === 'greeting' || text.endsWith(',')
  const isRecipeText = line => !line.text.endsWith('?') && (!isSmallTalk(line) || findDish(line))
  const [line, nextLine] = firstLines.filter(line => line.kind !== 'frontMatter' && isRecipeText(line))
  if (!nextLine) return null

  // "Menemen için:" names the dish, unless the note has further labels of that form.
  const hasParts = lines.some(other => other !== line && PHRASES.groupLabels.matchesLine(other.words))
  const isShortSentence = line.kind === 'sentence' && line.words.length <= MAX_WORD_COUNTS.sentenceTitle
  if (isShortSentence || (!hasParts && findDish(line))) return line

  // "3 Bean Salad" looks like an ingredient, but stands in no list.
  const isItem = line.marker ? line.marker !== 'heading' : line.kind === 'ingredient'
  const startsList =
    isItem && line.marker === nextLine.marker && !['metadata', 'ingredientHeading'].includes(nextLine.kind)
  if (canBeTitle(line) && !startsList) return line
  return firstLines.find(other => other.kind === 'frontMatter' && findDish(other)) ?? null
}

function getStems({ words }) {
  const { fillers, connectives } = PHRASES
  return words
    .slice(0, MAX_WORD_COUNTS.searched)
    .filter(word => word.length >= STEM_LENGTHS.min && !fillers.hasWord(word) && !connectives.hasWord(word))
    .map(word => word.slice(0, STEM_LENGTHS.max))
}

function countTitleSigns(index, { lines, listText, recipeStems, storyStems }) {
  const { kind, text, foldedText, words, stems, key } = lines[index]
  const getNextLines = count => lines.slice(index + 1, index + 1 + count)
  const description = getNextLines(LINE_COUNTS.description)
    .filter(line => line.isProse)
    .slice(0, 2)
  const describedCount = countItems(stems, stem => description.some(line => line.stems.includes(stem)))
  const recipeWordCount = countItems(stems, stem => recipeStems.has(stem))
  const metadataCount = countItems(getNextLines(LINE_COUNTS.cardHeader), line => line.kind === 'metadata')
  const isSpecific = stems.length > 1 || words[0].length >= MIN_COMPOUND_LENGTH
  const signs = {
    isPhrase: kind === 'phrase' && words.length <= MAX_WORD_COUNTS.usualTitle,
    hasTitleCase: countItems(text.split(' '), word => LOWER_CASE_WORD.test(word)) <= words.length / 4,
    isRepeated: isSpecific && lines.some((line, otherIndex) => otherIndex !== index && line.key.includes(key)),
    isNoIngredient: !listText.includes(foldedText),
    sharesWordWithDescription: describedCount > 0,
    sharesHalfWithDescription: describedCount >= stems.length / 2,
    sharesWordsWithStory: countItems(stems, stem => storyStems.has(stem)) > 1,
    sharesWordWithRecipe: recipeWordCount > 0,
    sharesWordsWithRecipe: recipeWordCount > 1,
    precedesByline: getNextLines(2).some(line => line.isByline),
    precedesButtons: getNextLines(3).some(line => HEADER_KINDS.includes(line.kind)),
    opensCard: metadataCount > 0 || getNextLines(3).some(line => line.kind === 'ingredientHeading'),
    precedesMetadataList: metadataCount > 1,
    isOutsideMenu: getNextLines(2).some(line => line.kind !== 'phrase' || line.isByline),
  }
  return countItems(Object.values(signs), Boolean)
}

function describePageLine(line) {
  const stems = getStems(line)
  const isProse = line.endsSentence || line.words.length > MAX_WORD_COUNTS.usualTitle
  const isByline = line.words.length <= MAX_WORD_COUNTS.title && BYLINE.test(line.foldedText)
  return { ...line, stems, key: stems.join(' '), isProse, isByline }
}

function isCandidate(line, previousLine) {
  // "Side dish" below "Course", and "Waffle iron" below "Equipment"
  if (['metadata', 'equipmentHeading'].includes(previousLine?.kind) && !/\d|: ./.test(previousLine.text)) return false
  if (line.isByline || LABEL_OR_TAGS.test(line.text) || PHRASES.metadataLabels.matchesStart(line.words)) return false
  return TEXT_KINDS.includes(line.kind) && line.key !== '' && canBeTitle(line)
}

/** Returns the line above `recipeLines` that has the most signs of a title. The nearest one wins a tie. */
export function findPageTitleLine(pageLines, recipeLines) {
  const recipeStart = pageLines.indexOf(recipeLines[0])
  const start = Math.max(0, recipeStart - LINE_COUNTS.searched)
  const lines = pageLines.slice(start, recipeStart + LINE_COUNTS.searched).map(describePageLine)
  const linesAbove = lines.slice(0, recipeStart - start)
  const page = {
    lines,
    listText: recipeLines.map(({ kind, foldedText }) => (kind === 'ingredient' ? foldedText : '')).join(),
    recipeStems: new Set(recipeLines.flatMap(getStems)),
    storyStems: new Set(linesAbove.flatMap(({ endsSentence, stems }) => (endsSentence ? stems : []))),
  }
  const signCounts = linesAbove.map((line, index) =>
    isCandidate(line, lines[index - 1]) ? countTitleSigns(index, page) : -1,
  )
  const index = signCounts.lastIndexOf(Math.max(0, ...signCounts))
  return index === -1 ? null : pageLines[start + index]
}

/** Returns the dish in `titleLine`, without breadcrumbs, the words that introduce it or a yield read from it. */
export function formatTitle(titleLine, yieldLine) {
  const text = (findDish(titleLine) ?? titleLine.text).replace(TITLE_MARGINS, '')
  return trimPunctuation(titleLine === yieldLine ? text.replace(TRAILING_YIELD, '') : text) || null
}
