import { createMentionMatcher, listStems } from '../structure/mentions'
import { canBeTitle } from './titleText'

const MAX_TITLE_WORDS = 7
const LINE_COUNTS = { searched: 300, description: 25, cardHeader: 11, buttons: 3 }
const MIN_COMPOUND_LENGTH = 11
const TEXT_KINDS = ['phrase', 'instruction', 'sentence', 'ingredient', 'stepHeading']
const LOWER_CASE_WORD = /(?:^| )\p{Ll}\S{3}/gu

function countTitleSigns(line, linesBelow, { pageText, recipe, story }) {
  const { kind, text, words, stems } = line
  const countBelow = (length, kinds) => linesBelow.slice(0, length).filter(other => kinds.test(other.kind)).length
  const description = linesBelow.filter(other => other.endsSentence || other.words.length > MAX_TITLE_WORDS).slice(0, 2)
  const isSpecific = stems.length > 1 || words[0].length >= MIN_COMPOUND_LENGTH
  const signs = {
    isPhrase: kind === 'phrase' && words.length <= MAX_TITLE_WORDS,
    hasTitleCase: (text.match(LOWER_CASE_WORD) ?? []).length <= words.length / 4,
    isRepeated: isSpecific && pageText.split(stems.join(' '), 3).length > 2,
    sharesWordWithDescription: stems.some(stem => description.some(other => other.stems.includes(stem))),
    sharesWordsWithStory: story.countMentions(line) > 1,
    sharesWordWithRecipe: recipe.countMentions(line) > 0,
    sharesWordsWithRecipe: recipe.countMentions(line) > 1,
    isSpecific,
    precedesByline: countBelow(2, /source/) > 0,
    precedesButtons: countBelow(LINE_COUNTS.buttons, /boilerplate|metadata|endHeading/) > 0,
    precedesMetadata: countBelow(LINE_COUNTS.cardHeader, /metadata/) > 0,
  }
  return Object.values(signs).filter(Boolean).length
}

/** Returns the line above `recipeLines` that has the most signs of a title. The nearest one wins a tie. */
export function findPageTitleLine(pageLines, recipeLines) {
  const recipeStart = pageLines.indexOf(recipeLines[0])
  const start = Math.max(0, recipeStart - LINE_COUNTS.searched)
  const nearbyLines = pageLines.slice(start, recipeStart + LINE_COUNTS.searched)
  const lines = nearbyLines.map(line => ({ ...line, stems: listStems(line) }))
  const linesAbove = lines.slice(0, recipeStart - start)
  const [recipe, story] = [recipeLines, linesAbove.filter(line => line.endsSentence)].map(createMentionMatcher)
  const page = { pageText: lines.map(({ stems }) => stems.join(' ')).join(), recipe, story }
  const signCounts = linesAbove.map((line, index) => {
    // "Side dish" below "Course", and "Waffle iron" below "Equipment"
    const isValue = /metadata|equipment/.test(lines[index - 1]?.kind) && !/\d|: ./.test(lines[index - 1].text)
    const isCandidate = !isValue && TEXT_KINDS.includes(line.kind) && line.stems.length > 0 && canBeTitle(line)
    return isCandidate ? countTitleSigns(line, lines.slice(index + 1, index + LINE_COUNTS.description), page) : -1
  })
  return nearbyLines[signCounts.lastIndexOf(Math.max(0, ...signCounts))] ?? null
}
