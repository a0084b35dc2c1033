import { SERVING_UNIT, TIME_UNIT } from './metadataPatterns'
import { findTimes, getTotalMinutes, parseMinutes } from './parseTimes'
import { findLabeledYield, findUnlabeledYield, UNIT_COUNT } from './parseYield'

const MAX_ENTRY_COUNT = 30
const MAX_ENTRY_LENGTH = 300
// A label and its value can be spread over this many lines.
const ENTRY_LINE_COUNT = 5
// Metadata mostly stands above the ingredients, so a line below them counts as this many lines further away.
const BELOW_PENALTY_LINES = 10
// "Easy | Serves 4", "Waffeln (10 Stück)"
const METADATA_HINT = new RegExp(String.raw`[:|(·] ?(?:[a-z.]+ ){0,2}\d|\d ?(?:${SERVING_UNIT}|${TIME_UNIT}\b)`)
const VALUE_LINE = /^\d[^:]{0,20}$/
const LABEL_LINE = /^[^\d:]+$/

function canHoldMetadata({ kind, foldedText, endsSentence }) {
  if (kind === 'metadata' || kind === 'ingredientHeading' || UNIT_COUNT.test(foldedText)) return true
  return kind !== 'ingredient' && !endsSentence && METADATA_HINT.test(foldedText.slice(0, MAX_ENTRY_LENGTH))
}

const isLabel = line => line?.kind === 'metadata' && LABEL_LINE.test(line.text)
const isValue = line => (line?.kind === 'metadata' || line?.kind === 'amount') && VALUE_LINE.test(line.text)

// Some pages put each value above its label. Such a run of labels and values starts with a value.
function hasValueAbove(lines, index) {
  if (!isLabel(lines[index]) || !isValue(lines[index - 1])) return false
  return !isLabel(lines[index - 2]) || hasValueAbove(lines, index - 2)
}

function getEntryText(lines, index) {
  const valueLines = hasValueAbove(lines, index) ? [lines[index - 1]] : lines.slice(index + 1, index + ENTRY_LINE_COUNT)
  return [lines[index], ...valueLines].map(line => line.foldedText.slice(0, MAX_ENTRY_LENGTH)).join('\n')
}

// Sidebars show the metadata of other recipes, so the entries nearest to the ingredients come first.
function listEntries(allLines, rolesByLine) {
  const isListRow = line => ['ingredient', 'step'].includes(rolesByLine.get(line))
  const start = Math.max(allLines.findIndex(isListRow), 0)
  const lines = allLines.filter(line => !isListRow(line))
  const getDistance = index => (index < start ? start - index : BELOW_PENALTY_LINES + index - start)
  return [...lines.keys()]
    .filter(index => canHoldMetadata(lines[index]))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_ENTRY_COUNT)
    .map(index => ({ line: lines[index], text: getEntryText(lines, index), isAbove: index < start }))
}

function readYield(entries, language) {
  for (const findYield of [findLabeledYield, findUnlabeledYield]) {
    const entry = entries.find(({ text }) => findYield(text, language))
    if (entry) return { ...findYield(entry.text, language), yieldLine: entry.line }
  }
  return { baseYield: null, yieldUnit: null, yieldLine: null }
}

function readTotalMinutes(entries) {
  let minutesByKind = {}
  for (const { line, text } of entries) {
    minutesByKind = { ...findTimes(text), ...minutesByKind }
    if (minutesByKind.total) return { totalMinutes: minutesByKind.total, timeLine: line }
  }
  if (Object.keys(minutesByKind).length > 0) return { totalMinutes: getTotalMinutes(minutesByKind), timeLine: null }

  const entry = entries.find(({ line, isAbove }) => isAbove && parseMinutes(line.text))
  return {
    totalMinutes: entry ? parseMinutes(entry.line.text) : null,
    timeLine: entry?.line.kind === 'metadata' ? entry.line : null,
  }
}

/** Returns { baseYield, yieldUnit, totalMinutes }, and as `yieldLine` and `timeLine` the lines that state them. */
export function readMetadata(lines, rolesByLine, language) {
  const entries = listEntries(lines, rolesByLine)
  return { ...readYield(entries, language), ...readTotalMinutes(entries) }
}
