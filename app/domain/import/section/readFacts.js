import { SERVING_UNIT, TIME_UNIT } from '../line/factPatterns'
import { findTimes, getTotalMinutes, parseMinutes } from './readTimes'
import { findLabeledYield, findUnlabeledYield } from './readYield'

const MAX_FACT_COUNT = 30
const MAX_FACT_LENGTH = 300
// A label and its value can be spread over this many lines.
const FACT_LINE_SPAN = 5
// Facts mostly stand above the ingredients, so one below them counts as this many lines further away.
const BELOW_PENALTY_LINES = 20
const FACT_HINT = new RegExp(String.raw`[:|(·] ?(?:[a-z]+ )?\d|\d ?(?:${SERVING_UNIT}|${TIME_UNIT}\b)`)
const VALUE_LINE = /^\d[^:]{0,20}$/
const LABEL_LINE = /^[^\d:]+$/

function canHoldFact({ kind, foldedText, endsSentence }) {
  if (kind === 'fact' || kind === 'ingredientHeading') return true
  return kind !== 'ingredient' && !endsSentence && FACT_HINT.test(foldedText)
}

const isLabel = line => line?.kind === 'fact' && LABEL_LINE.test(line.text)
const isValue = line => (line?.kind === 'fact' || line?.kind === 'amount') && VALUE_LINE.test(line.text)

// Follows alternating labels and values from the label at `index`, in the `direction` +1 or -1.
function findOutermostLabel(lines, index, direction) {
  let labelIndex = index
  while (isValue(lines[labelIndex + direction]) && isLabel(lines[labelIndex + 2 * direction])) {
    labelIndex += 2 * direction
    if (Math.abs(labelIndex - index) > MAX_FACT_COUNT) break
  }
  return labelIndex
}

// Some pages put each value above its label. Such a run starts with a value and ends with a label.
function hasValueAbove(lines, index) {
  if (!isLabel(lines[index])) return false
  return (
    isValue(lines[findOutermostLabel(lines, index, -1) - 1]) && !isValue(lines[findOutermostLabel(lines, index, 1) + 1])
  )
}

function getFactText(lines, index) {
  const getText = line => line.foldedText.slice(0, MAX_FACT_LENGTH)
  const factLines = hasValueAbove(lines, index)
    ? [lines[index], lines[index - 1]]
    : lines.slice(index, index + FACT_LINE_SPAN)
  return factLines.map(getText).join('\n')
}

// Sidebars show the facts of other recipes, so the nearest to the ingredients come first.
function listFacts(lines, { start, end }) {
  const getDistance = index => (index < end ? Math.abs(start - index) : BELOW_PENALTY_LINES + index - end)
  return [...lines.keys()]
    .filter(index => canHoldFact(lines[index]))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_FACT_COUNT)
    .map(index => ({ line: lines[index], text: getFactText(lines, index), isAbove: index < start }))
}

function readYield(facts, language) {
  for (const findYield of [findLabeledYield, findUnlabeledYield]) {
    const fact = facts.find(({ text }) => findYield(text, language))
    if (fact) return { ...findYield(fact.text, language), yieldLine: fact.line }
  }
  return { baseYield: null, yieldUnit: null, yieldLine: null }
}

function readTotalMinutes(facts) {
  let minutesByKind = {}
  for (const { line, text } of facts) {
    minutesByKind = { ...findTimes(text), ...minutesByKind }
    if (minutesByKind.total) return { totalMinutes: minutesByKind.total, timeLine: line }
  }
  if (Object.keys(minutesByKind).length > 0) return { totalMinutes: getTotalMinutes(minutesByKind), timeLine: null }

  const unlabeledFact = facts.find(({ line, isAbove }) => isAbove && line.kind === 'fact' && parseMinutes(line.text))
  return { totalMinutes: unlabeledFact ? parseMinutes(unlabeledFact.line.text) : null, timeLine: null }
}

/** Returns { baseYield, yieldUnit, totalMinutes, usedLines }. */
export function readFacts(lines, ingredientBlock, language) {
  const facts = listFacts(lines, ingredientBlock)
  const { baseYield, yieldUnit, yieldLine } = readYield(facts, language)
  const { totalMinutes, timeLine } = readTotalMinutes(facts)
  return { baseYield, yieldUnit, totalMinutes, usedLines: [yieldLine, timeLine] }
}
