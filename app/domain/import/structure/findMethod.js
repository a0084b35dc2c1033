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
const givesSetting = line =>
  line.kind === 'instruction' && hasTimeOrTemperature(line.foldedText) && hasCookingVerb(line)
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

// Another section, a second copy of the list, a question to the reader, or other text below numbered steps.
function closesMethod([line, ...nextLines], { followsNumberedSteps, isRepeated }) {
  const { kind, marker, text, words } = line
  if (kind === 'ingredientHeading' && PHRASES.ingredientHeadings.matchesStart(words)) {
    return nextLines.filter(nextLine => nextLine.kind === 'ingredient').every(isRepeated)
  }
  if (METHOD_END_KINDS.includes(kind) || (text.includes('?') && PHRASES.endHeadings.matchesStart(words))) return true
  if (!followsNumberedSteps || marker || text.endsWith(':') || PHRASES.adLabels.matchesLine(words)) return false
  const precedesSteps = nextLines.some(({ number }) => number === 1) || nextLines.slice(0, 1).some(givesSetting)
  return ['phrase', 'sentence', 'boilerplate'].includes(kind) && !precedesSteps
}

// "Beitrag teilen" has no full stop, unlike the steps above it.
const resemblesButton = (line, previousLine) =>
  !line.marker && !line.endsSentence && !givesSetting(line) && !PHRASES.adLabels.matchesLine(previousLine.words)

// Where nothing closes the method, it ends with the last step before a gap.
function findMethodEnd(lines, methodStart, isRepeated) {
  let [end, gapLineCount, lastStep, lastNumber] = [methodStart, 0, null, NaN]
  for (let index = methodStart; index < Math.min(lines.length, methodStart + MAX_METHOD_LINES); index++) {
    const [line, nearLines] = [lines[index], lines.slice(index, index + 1 + MAX_GAP_LINES.betweenSteps)]
    const nextNumber = lines.slice(index, index + MAX_GAP_LINES.betweenNumbers).find(({ number }) => number)?.number
    // Whatever stands between two consecutive numbers belongs to the method.
    if (!line.number && nextNumber === lastNumber + 1) continue
    lastNumber = line.number ?? lastNumber

    const isAdjacent = index === end
    const followsNumberedSteps = isAdjacent && lastStep?.number > 2 && lines[end - 2]?.marker === 'number'
    if (lastStep && closesMethod(nearLines, { followsNumberedSteps, isRepeated })) break

    const isButton = lastStep?.endsSentence && resemblesButton(line, lines[index - 1])
    const isMethodLine = isAdjacent ? isStep(line) || isCookingSentence(line) : isStep(line) && !isButton
    if (isMethodLine) [end, gapLineCount, lastStep] = [index + 1, 0, line]
    else if (isAdjacent && (line.kind === 'tip' || (isImpersonal(line) && lines[index - 1] === lastStep))) end++
    else if (!['ingredient', 'stepHeading'].includes(line.kind) && !isCookingSentence(line)) gapLineCount++

    const expectsStep = !lastStep || nearLines.some(givesSetting)
    if (gapLineCount > (expectsStep ? MAX_GAP_LINES.belowHeading : MAX_GAP_LINES.betweenSteps)) break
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
  const isRepeated = createRepetitionTest(listLines)
  const measureMethod = methodStart => ({ methodStart, end: findMethodEnd(lines, methodStart, isRepeated) })
  const methods = listMethodStarts(lines, list).map(measureMethod)
  return methods.find(({ methodStart, end }) => isMethod(lines.slice(methodStart, end), listLines)) ?? methods[0]
}
