import { classifyLine } from '../line/classifyLine'
import { isInstruction } from '../line/isInstruction'
import { startsWithUnit } from '../line/lineShapes'

const BARE_NUMBER = /^(\d{1,2})[ -]?(?=[a-z])/
const MIN_PROSE_WORDS = 15
const NUMBER_ONLY = /^\d{1,2}$/

// A page can print each step's number on a line of its own.
function mergeNumberLines(lines) {
  const isStepNumber = index =>
    lines[index + 1]?.kind === 'sentence' &&
    NUMBER_ONLY.test(lines[index]?.text ?? '') &&
    isInstruction(lines[index + 1])
  return lines
    .map((line, index) => (isStepNumber(index - 1) ? { ...line, isNumbered: true } : line))
    .filter((line, index) => !isStepNumber(index))
}

/** Removes the numbers of "1 Melt the butter." and "2 Add flour.", which only their sequence tells from amounts. */
export function removeBareStepNumbers(lines) {
  const sequences = [[]]
  lines.forEach((line, index) => {
    const match = line.endsSentence && BARE_NUMBER.exec(line.foldedText)
    if (!match || startsWithUnit(line.foldedText.slice(match[0].length))) return

    const entry = { index, prefixLength: match[0].length }
    if (match[1] === '1') sequences.push(isInstruction(line) || line.words.length >= MIN_PROSE_WORDS ? [entry] : [])
    else if (Number(match[1]) === sequences.at(-1).length + 1) sequences.at(-1).push(entry)
  })

  const numberedLines = [...lines]
  for (const { index, prefixLength } of sequences.filter(sequence => sequence.length > 1).flat()) {
    numberedLines[index] = classifyLine({ text: lines[index].text.slice(prefixLength), isNumbered: true })
  }
  return mergeNumberLines(numberedLines)
}
