import { classifyLine } from '../line/classifyLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

const MAX_TITLE_WORDS = 16
const USUAL_TITLE_WORDS = 9
const MAX_SEARCHED_LINES = 300
const MAX_SEARCHED_WORDS = 40
const MAX_NOTE_LINES = 10
const NEAR_LINE_COUNT = 8
const WINDOW_LINE_COUNTS = { adjacent: 3, factsAfter: 11, factsBefore: 6 }
const BREADCRUMB_SEPARATOR = / ?[»›>] ?/
const MIN_COMPOUND_LENGTH = 12
const MIN_STEM_LENGTH = 3
const MAX_STEM_LENGTH = 5

// Each feature is between 0 and 1. The weights are a softmax regression on labelled pages, rounded to halves.
const FEATURE_WEIGHTS = {
  recipeWordCount: 3.5,
  recipeWordRatio: 1.5,
  proseWordRatio: 2,
  isRepeated: 2.5,
  proximity: 3,
  precedesControlOrFact: 2,
  precedesFactList: 2.5,
  precedesByline: 1.5,
  precedesRating: 1.5,
  followsFactList: -1.5,
  followsPhrase: -0.5,
  isInList: -1.5,
  isShort: -3,
  isLong: -2.5,
  isSentence: -2,
  opensNote: 5,
  isMarkedHeading: 5,
}

// "Recipes > Soups > Leek Soup" ends with the title.
function shortenBreadcrumb(line) {
  const segments = line.text.split(BREADCRUMB_SEPARATOR)
  return segments.length > 1 ? classifyLine({ text: segments.at(-1) }) : line
}

function getStems({ words }) {
  return words
    .slice(0, MAX_SEARCHED_WORDS)
    .filter(word => word.length >= MIN_STEM_LENGTH && !PHRASES.genericWords.hasWord(word))
    .map(word => word.slice(0, MAX_STEM_LENGTH))
}

function canBeTitle({ kind, words, text }, neighbors) {
  if (words.length > MAX_TITLE_WORDS || text.endsWith('?') || PHRASES.factLabels.matchesStart(words)) return false
  // "3 Bean Salad" looks like an ingredient, but stands in no list.
  if (kind === 'ingredient') return neighbors.filter(line => line.kind === 'ingredient').length === 1
  return kind === 'phrase' || (kind === 'sentence' && !/[^.]\.$/.test(text))
}

function getMatchRatio(items, predicate, maxCount) {
  return Math.min(items.filter(predicate).length, maxCount) / maxCount
}

const isFact = line => line.kind === 'fact'

// A recipe card opens with the title; the author, rating, buttons and facts follow.
function getPositionFeatures(index, lines) {
  const nextLines = lines.slice(index + 1, index + 1 + WINDOW_LINE_COUNTS.adjacent)
  return {
    proximity: NEAR_LINE_COUNT / (NEAR_LINE_COUNT + lines.length - index),
    precedesControlOrFact: nextLines.some(line => line.kind === 'control' || isFact(line)),
    precedesFactList: getMatchRatio(lines.slice(index + 1, index + 1 + WINDOW_LINE_COUNTS.factsAfter), isFact, 2),
    precedesByline: nextLines.some(({ words }) => PHRASES.factLabels.matchesStart(words)),
    precedesRating: nextLines.some(({ words }) => PHRASES.counters.matchesPart(words)),
    followsFactList: getMatchRatio(lines.slice(Math.max(0, index - WINDOW_LINE_COUNTS.factsBefore), index), isFact, 2),
    followsPhrase: lines[index - 1]?.kind === 'phrase',
    isInList: getMatchRatio(nextLines, ({ kind }) => kind === 'phrase', WINDOW_LINE_COUNTS.adjacent),
    opensNote: index === 0 && lines.length <= MAX_NOTE_LINES,
  }
}

function getWordingFeatures(index, { lines, stemsByLine, keys, proseStems, recipeStems }) {
  const [line, stems, key] = [lines[index], stemsByLine[index], keys[index]]
  // A German compound holds several words.
  const partCount = stems.length + line.words.filter(word => word.length >= MIN_COMPOUND_LENGTH).length
  const isRepeatedIn = (otherKey, otherIndex) => otherIndex !== index && otherKey.includes(key)
  return {
    recipeWordCount: getMatchRatio(stems, stem => recipeStems.has(stem), 2),
    recipeWordRatio: getMatchRatio(stems, stem => recipeStems.has(stem), stems.length),
    proseWordRatio: getMatchRatio(stems, stem => proseStems.has(stem), stems.length),
    isRepeated: partCount > 1 && getMatchRatio(keys, isRepeatedIn, 2),
    isShort: Math.max(0, 3 - partCount) / 2,
    isLong: line.words.length > USUAL_TITLE_WORDS,
    isSentence: line.endsSentence,
    isMarkedHeading: line.isMarkedHeading,
  }
}

// The first line of a note is its title even when it reads like a heading: "How to cook rice".
function findNoteTitle(lines) {
  if (lines.length === 0 || lines.length > MAX_NOTE_LINES) return null

  const { kind, words } = lines[0]
  const isHeadingLike = kind === 'endHeading' || (kind === 'stepHeading' && !PHRASES.stepHeadings.matchesWhole(words))
  return kind === 'phrase' || isHeadingLike ? lines[0] : null
}

/** Returns the most likely title among the `precedingLines`, or null. A page repeats and discusses its title. */
export function findTitleLine(precedingLines, recipeLines) {
  const lines = precedingLines.slice(-MAX_SEARCHED_LINES).map(shortenBreadcrumb)
  const stemsByLine = lines.map(getStems)
  const context = {
    lines,
    stemsByLine,
    keys: stemsByLine.map(stems => stems.join(' ')),
    proseStems: new Set(stemsByLine.filter((stems, index) => lines[index].kind !== 'phrase').flat()),
    recipeStems: new Set(recipeLines.flatMap(getStems)),
  }

  let titleLine = findNoteTitle(lines)
  let bestScore = -Infinity
  lines.forEach((line, index) => {
    if (stemsByLine[index].length === 0 || !canBeTitle(line, lines.slice(Math.max(0, index - 2), index + 3))) return
    const features = { ...getPositionFeatures(index, lines), ...getWordingFeatures(index, context) }
    const score = Object.keys(features).reduce((sum, name) => sum + FEATURE_WEIGHTS[name] * Number(features[name]), 0)
    if (score > bestScore) [titleLine, bestScore] = [line, score]
  })
  return titleLine
}
