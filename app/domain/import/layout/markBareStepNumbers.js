import { classifyLine } from '../line/classifyLine'
import { startsWithUnit } from '../line/lineShapes'

const LEADING_NUMBER = /^(\d{1,2})[ –-]{0,3}(?=[a-z])/
const DASH = /[–-]/
const NUMBER_ONLY = /^\d{1,2}$/
const MIN_PROSE_WORDS = 15

// A page can print each step's number on a line of its own.
function mergeNumberLines(lines) {
  const isStepNumber = index =>
    lines[index]?.kind === 'amount' &&
    (lines[index + 1]?.endsSentence || lines[index + 1]?.kind === 'instruction') &&
    NUMBER_ONLY.test(lines[index].text)
  return lines
    .map((line, index) =>
      isStepNumber(index - 1)
        ? classifyLine({ ...line, marker: 'number', number: Number(lines[index - 1].text) })
        : line,
    )
    .filter((line, index) => !isStepNumber(index))
}

/** Marks the numbers of "1 Melt the butter." and "2 Add flour.", which only their sequence tells from amounts. */
export function markBareStepNumbers(lines) {
  const sequences = [[]]
  for (const line of lines) {
    const match = !line.marker && LEADING_NUMBER.exec(line.foldedText)
    if (!match || !(line.endsSentence || DASH.test(match[0])) || startsWithUnit(line.foldedText.slice(match[0].length)))
      continue

    const step = classifyLine({ text: line.text.slice(match[0].length), marker: 'number', number: Number(match[1]) })
    const isProse = step.kind === 'instruction' || step.words.length >= MIN_PROSE_WORDS
    if (!isProse && !line.endsSentence) continue
    if (step.number === 1) sequences.push(isProse ? [[line, step]] : [])
    else if (step.number === sequences.at(-1).length + 1) sequences.at(-1).push([line, step])
  }
  const stepsByLine = new Map(sequences.filter(sequence => sequence.length > 1).flat())
  return mergeNumberLines(lines.map(line => stepsByLine.get(line) ?? line))
}
