import { classifyLine } from '../line/classifyLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

const HYPHENATED_END = /\p{L}[-‐¬]$/u
const LETTER_END = /\p{L}$/u
// "Bio-" and "Zitrone" are a compound; "Zit-" and "rone" are one word.
const COMPOUND_BREAK = /^\p{Ll}-\P{Ll}/u

const isHyphenated = text => HYPHENATED_END.test(text.slice(-2))

/** Returns whether `line` stops where no sentence or list item can: at a hyphen, or at a word such as "and". */
export function endsMidPhrase({ text, words }) {
  return isHyphenated(text) || (PHRASES.connectives.hasWord(words.at(-1)) && LETTER_END.test(text.slice(-1)))
}

function getTextBefore({ text }, nextLine) {
  if (!nextLine || nextLine.text.startsWith(',')) return text
  // The hyphen of "Ober- und Unterhitze" stays, with its space.
  if (!isHyphenated(text) || PHRASES.conjunctions.matchesStart(nextLine.words)) return `${text} `
  return COMPOUND_BREAK.test(text.slice(-2) + nextLine.text[0]) ? text : text.slice(0, -1)
}

/** Joins consecutive classified `lines` into one, undoing hyphenation. */
export function joinLines(lines) {
  if (lines.length === 1) return lines[0]
  return classifyLine({ ...lines[0], text: lines.map((line, index) => getTextBefore(line, lines[index + 1])).join('') })
}

// The indented second line of a list item, or the line after "and".
function continuesLine(previousLine, line) {
  if (line.marker || line.followsBlankLine || previousLine.marker === 'heading') return false
  if (previousLine.marker) return line.isIndented && !previousLine.isIndented && line.kind !== 'ingredient'
  return line.kind === 'instruction' && PHRASES.conjunctions.hasWord(previousLine.words.at(-1))
}

/** Joins each line that evidently continues the one above it. */
export function joinContinuedLines(lines) {
  const groups = []
  for (const line of lines) {
    const group = groups.at(-1)
    if (group && continuesLine(group[0].marker ? group[0] : group.at(-1), line)) group.push(line)
    else groups.push([line])
  }
  return groups.map(joinLines)
}
