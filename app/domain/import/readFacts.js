import { findTimes, getTotalMinutes, parseMinutes } from './readTimes'
import { findLabeledYield, findServingCount } from './readYield'

const MAX_FACT_COUNT = 30
const MAX_FACT_LENGTH = 300
// A label and its value can be spread over this many lines.
const FACT_LINE_SPAN = 5
// Facts mostly stand above the ingredients, so one below them counts as this many lines further away.
const BELOW_PENALTY_LINES = 20
const FACT_HINT = /[:|(·] ?(?:[a-z]+ )?\d|\d ?(?:serv|port|pers|kisi|min)/
const VALUE_LINE = /^\d[^:]{0,20}$/
const LABEL_LINE = /^[^\d:]+$/

function canHoldFact({ kind, foldedText, endsSentence }) {
  if (kind === 'fact' || kind === 'ingredientHeading') return true
  return kind !== 'ingredient' && !endsSentence && FACT_HINT.test(foldedText)
}

// Some pages put each value above its label. Such a run of pairs starts with a value.
function hasValueAbove(lines, index) {
  const isLabel = line => line?.kind === 'fact' && LABEL_LINE.test(line.text)
  const isValue = line => (line?.kind === 'fact' || line?.kind === 'amount') && VALUE_LINE.test(line.text)
  if (!isLabel(lines[index])) return false

  let firstIndex = index
  while (index - firstIndex < MAX_FACT_COUNT && isValue(lines[firstIndex - 1]) && isLabel(lines[firstIndex - 2]))
    firstIndex -= 2
  let lastIndex = index
  while (lastIndex - index < MAX_FACT_COUNT && isValue(lines[lastIndex + 1]) && isLabel(lines[lastIndex + 2]))
    lastIndex += 2
  return isValue(lines[firstIndex - 1]) && !/^\d/.test(lines[lastIndex + 1]?.text)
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
  const indexes = []
  lines.forEach((line, index) => canHoldFact(line) && indexes.push(index))
  return indexes
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_FACT_COUNT)
    .map(index => ({ line: lines[index], text: getFactText(lines, index), isAbove: index < start }))
}

function readYield(facts, language) {
  for (const findYield of [findLabeledYield, findServingCount]) {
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
