import { hasCookingVerb } from '../line/hasCommand'
import { hasTimeOrTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'
import { hasAmount } from './countIngredients'
import { createMentionMatcher } from './mentions'

const MAX_COUNTS = { methodLines: 300, linesBelowList: 100, starts: 6 }
const MAX_GAP_LINES = { nextNumber: 25, setting: 14, instruction: 3 }
const END_KINDS = ['noteHeading', 'equipmentHeading', 'asideHeading', 'endHeading', 'source', 'smallTalk']

const givesSetting = line => hasTimeOrTemperature(line.foldedText) && hasCookingVerb(line)
export const isStep = ({ kind, marker }) => kind === 'instruction' || marker === 'number'

// The more a line looks like a step, the more other lines can stand between it and the `lastStep`.
function continuesMethod(line, lastStep, gapLineCount) {
  const isStatement = ['sentence', 'tip'].includes(line.kind) && !line.text.endsWith('?')
  if (!lastStep) return (isStep(line) || (isStatement && hasCookingVerb(line))) && gapLineCount <= MAX_GAP_LINES.setting
  if (line.endsSentence && givesSetting(line)) return gapLineCount <= MAX_GAP_LINES.setting
  if (gapLineCount === 0) return isStep(line) || (isStatement && lastStep.kind !== 'tip')
  // "Beitrag teilen" has no full stop, and a paragraph no number, unlike the steps above them.
  const hasStepFormat = line.marker || (!(lastStep.number > 2) && (line.endsSentence || !lastStep.endsSentence))
  return isStep(line) && hasStepFormat && gapLineCount <= MAX_GAP_LINES.instruction
}

// Another section, a question to the reader or a second copy of the list
function closesMethod([line, ...nextLines], { isRepetition }) {
  if (line.kind === 'ingredientHeading') return nextLines.filter(hasAmount).every(isRepetition)
  return END_KINDS.includes(line.kind) || (line.text.includes('?') && PHRASES.endHeadings.matchesStart(line.words))
}

// Only the next step number reopens a closed method.
function findMethodEnd(lines, start, listMatcher) {
  let [end, gapLineCount, lastNumber, isClosed] = [start, 0, NaN, false]
  for (let index = start; index < Math.min(lines.length, start + MAX_COUNTS.methodLines); index++) {
    const [line, lastStep] = [lines[index], end > start && lines[end - 1]]
    isClosed ||= lastStep && closesMethod(lines.slice(index, index + 4), listMatcher)
    const isNextStep = line.number === lastNumber + 1 && (!isClosed || line.endsSentence)
    if (isNextStep || (!isClosed && continuesMethod(line, lastStep, gapLineCount))) {
      ;[end, gapLineCount, lastNumber, isClosed] = [index + 1, 0, line.number ?? lastNumber, false]
    } else if (!['ingredient', 'stepHeading'].includes(line.kind) && ++gapLineCount > MAX_GAP_LINES.nextNumber) break
  }
  return end
}

/** Returns { start, end }, the range of the method that belongs to the ingredient `list` of a web page. */
export function findMethod(lines, list) {
  const linesBelow = lines.slice(list.end, list.end + MAX_COUNTS.linesBelowList)
  // In order of preference: headings and step 1, the first instruction, headings above the list
  const startLines = [
    ...linesBelow.filter(({ kind, number }) => kind === 'stepHeading' || number === 1),
    linesBelow.find(line => isStep(line) && line.endsSentence) ?? linesBelow[0],
    ...lines.filter(({ kind }, index) => kind === 'stepHeading' && index < list.start).reverse(),
  ]
  const starts = startLines.slice(0, MAX_COUNTS.starts).map(line => (line ? lines.indexOf(line) : list.end))
  const listMatcher = createMentionMatcher(lines.slice(list.start, list.end))
  const methods = starts.map(start => ({ start, end: findMethodEnd(lines, start, listMatcher) }))
  // A tab or a teaser can look like the start of the method, but it gives no time and names no ingredients.
  const namesFoods = line => listMatcher.countMentions(line) > 1 || PHRASES.ingredientHeadings.matchesPart(line.words)
  const isEvident = line => line.kind === 'instruction' && line.endsSentence && (givesSetting(line) || namesFoods(line))
  return methods.find(({ start, end }) => lines.slice(start, end).some(isEvident)) ?? methods[0]
}
