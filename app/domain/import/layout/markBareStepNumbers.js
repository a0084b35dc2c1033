import { classifyLine } from '../line/classifyLine'
import { startsWithUnit } from '../line/lineShapes'

// "2 Add flour.", "2 - Add flour"
const LEADING_NUMBER = /^(\d{1,2}) ?([–-])? ?(?=[a-z])/
const NUMBER_ONLY = /^\d{1,2}$/

/** Marks the step numbers that have no dot. Only their sequence, or a line of their own, tells them from amounts. */
export function markBareStepNumbers(lines) {
  const isNumberLine = index =>
    NUMBER_ONLY.test(lines[index]?.text) && (lines[index + 1]?.endsSentence || lines[index + 1]?.kind === 'instruction')
  const matches = lines.map(({ marker, foldedText, endsSentence }) => {
    const match = marker ? null : LEADING_NUMBER.exec(foldedText)
    return match && (endsSentence || match[2]) && !startsWithUnit(foldedText.slice(match[0].length)) ? match : null
  })
  const lastSecondIndex = matches.findLastIndex(match => match?.[1] === '2')
  let lastNumber = NaN
  return lines.flatMap((line, index) => {
    if (isNumberLine(index)) return []
    if (isNumberLine(index - 1))
      return classifyLine({ ...line, marker: 'number', number: Number(lines[index - 1].text) })
    if (!matches[index]) return line

    const [mark, digits] = matches[index]
    const step = classifyLine({ text: line.text.slice(mark.length), marker: 'number', number: Number(digits) })
    const isFirstStep = step.number === 1 && step.kind === 'instruction' && index < lastSecondIndex
    if (!isFirstStep && step.number !== lastNumber + 1) return line
    lastNumber = step.number
    return step
  })
}
