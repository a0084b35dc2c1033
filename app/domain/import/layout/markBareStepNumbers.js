import { classifyLine } from '../line/classifyLine'
import { isUnitOnly } from '../line/lineShapes'

// "2 Add flour.", "2 - Add flour", "2- 10 dk kaynatın"
const LEADING_NUMBER = /^(\d{1,2}) ?([–-])? ?(?=\p{L}|(?<=- )\d)/u
const MIN_WRAPPED_LINE_WORDS = 5

function matchLeadingNumber({ marker, text, words, endsSentence }) {
  const match = marker ? null : LEADING_NUMBER.exec(text)
  const isProse = !isUnitOnly(words[0] ?? '') && (endsSentence || words.length >= MIN_WRAPPED_LINE_WORDS)
  return match && (match[2] || isProse) ? match : null
}

/** Marks the step numbers that have no dot. Only their sequence tells them from amounts. */
export function markBareStepNumbers(lines) {
  const matches = lines.map(matchLeadingNumber)
  const lastSecondIndex = matches.findLastIndex(match => match?.[1] === '2')
  let lastNumber = NaN
  return lines.map((line, index) => {
    lastNumber = line.number ?? lastNumber
    const number = Number(matches[index]?.[1])
    if (number !== lastNumber + 1 && !(number === 1 && index < lastSecondIndex)) return line
    const step = classifyLine({ text: line.text.slice(matches[index][0].length), marker: 'number', number })
    if (number === 1 && step.kind !== 'instruction') return line
    lastNumber = number
    return step
  })
}
