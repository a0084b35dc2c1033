import { hasCookingVerb } from '../line/hasCommand'
import { hasTimeOrTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { createRepetitionTest } from './repetitions'

const MAX_METHOD_LINES = 300
const MIN_FOOD_LENGTH = 4
const MAX_START_COUNT = 6
const MAX_GAP_LINES = { belowList: 100, belowHeading: 14, betweenSteps: 3, betweenNumbers: 25 }
export const METHOD_END_KINDS = ['noteHeading', 'equipmentHeading', 'asideHeading', 'endHeading', 'source', 'greeting']

export const isStep = ({ kind, marker, endsSentence }) =>
  kind === 'instruction' || (marker === 'number' && (kind !== 'ingredient' || endsSentence))
export const isStatement = ({ kind, text, endsSentence }) =>
  (kind === 'sentence' || (kind === 'ingredient' && endsSentence)) && !text.endsWith('?')
const givesSetting = ({ kind, foldedText }) => kind === 'instruction' && hasTimeOrTemperature(foldedText)
// A blogger's story has cooking verbs too, but in the first person.
const isImpersonal = line => isStatement(line) && !PHRASES.firstPersonWords.matchesStart(line.words)
const isCookingSentence = line => isImpersonal(line) && hasCookingVerb(line)

// In order of preference: plain headings, other headings and step 1, the first instruction, headings above the list.
function listMethodStarts(lines, { start, end }) {
  const isHeading = ({ kind }) => kind === 'stepHeading'
  const linesBelow = lines.slice(end, end + MAX_GAP_LINES.belowList)
  const startLines = new Set([
    ...linesBelow.filter(line => isHeading(line) && PHRASES.stepHeadings.matchesWhole(line.words)),
    ...linesBelow.filter(line => isHeading(line) || line.number === 1),
    linesBelow.find(line => isStep(line) && line.endsSentence) ?? linesBelow[0],
    ...lines.slice(0, start).filter(isHeading).reverse(),
  ])
  return [...startLines].slice(0, MAX_START_COUNT).map(line => (line ? lines.indexOf(line) : end))
}

// The heading of another section, a second copy of the list, a question to the reader, or other text below numbered steps.
function closesMethod([line, ...nextLines], { followsNumberedSteps, isRepeated }) {
  const { kind, text, words } = line
  if (kind === 'ingredientHeading' && PHRASES.ingredientHeadings.matchesStart(words)) {
    return nextLines.filter(nextLine => nextLine.kind === 'ingredient').every(isRepeated)
  }
  if (METHOD_END_KINDS.includes(kind) || (text.includes('?') && PHRASES.endHeadings.matchesStart(words))) return true
  const opensPart =
    text.endsWith(':') || nextLines.some(({ number }) => number === 1) || givesSetting(nextLines[0] ?? line)
  return followsNumberedSteps && !line.marker && ['phrase', 'sentence', 'boilerplate'].includes(kind) && !opensPart
}

// Where nothing closes the method, it ends with the last step before a gap.
function findMethodEnd(lines, methodStart, listLines) {
  const isRepeated = createRepetitionTest(listLines)
  let [end, gapLineCount, lastStep, lastNumber] = [methodStart, 0, null, NaN]
  for (let index = methodStart; index < Math.min(lines.length, methodStart + MAX_METHOD_LINES); index++) {
    const line = lines[index]
    const nextNumber = lines.slice(index, index + MAX_GAP_LINES.betweenNumbers).find(({ number }) => number)?.number
    // Whatever stands between two consecutive numbers belongs to the method.
    if (!line.number && nextNumber === lastNumber + 1) continue
    lastNumber = line.number ?? lastNumber

    const isAdjacent = index === end
    const followsNumberedSteps = isAdjacent && lastStep?.number > 2 && lines[end - 2]?.marker === 'number'
    if (
      lastStep &&
      closesMethod(lines.slice(index, index + 1 + MAX_GAP_LINES.betweenSteps), { followsNumberedSteps, isRepeated })
    )
      break

    // Below a gap, "Beitrag teilen" is a button.
    const isButton = !isAdjacent && lastStep?.endsSentence && !line.marker && !line.endsSentence && !givesSetting(line)
    if ((isStep(line) && !isButton) || (isAdjacent && isCookingSentence(line)))
      [end, gapLineCount, lastStep] = [index + 1, 0, line]
    else if (isAdjacent && (line.kind === 'tip' || (isImpersonal(line) && lines[index - 1] === lastStep))) end++
    else if (!['ingredient', 'stepHeading'].includes(line.kind) && !isCookingSentence(line)) gapLineCount++
    if (gapLineCount > (lastStep ? MAX_GAP_LINES.betweenSteps : MAX_GAP_LINES.belowHeading)) break
  }
  return end
}

// A tab or a teaser can look like the start of the method, but it gives no time and names no ingredients.
function isMethod(methodLines, listLines) {
  const instructions = methodLines.filter(({ kind }) => kind === 'instruction')
  const methodWords = new Set(instructions.flatMap(({ words }) => words.filter(word => word.length >= MIN_FOOD_LENGTH)))
  const mentionCount = listLines.filter(({ words }) => words.some(word => methodWords.has(word))).length
  return mentionCount > 1 || instructions.some(line => line.endsSentence && givesSetting(line))
}

/** Returns { methodStart, end }, the range of the method that belongs to the ingredient `list` of a web page. */
export function findMethod(lines, list) {
  const listLines = lines.slice(list.start, list.end)
  const methods = listMethodStarts(lines, list).map(methodStart => ({
    methodStart,
    end: findMethodEnd(lines, methodStart, listLines),
  }))
  const method = methods.find(({ methodStart, end }) => isMethod(lines.slice(methodStart, end), listLines))
  return method ?? methods[0]
}
