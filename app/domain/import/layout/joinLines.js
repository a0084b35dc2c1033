import { classifyLine } from '../line/classifyLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

const HYPHENATED_END = /\p{L}[-‐¬]$/u
const LETTER_END = /\p{L}$/u
// "Bio-" and "Zitrone" are a compound; "Zit-" and "rone" are one word.
const COMPOUND_BREAK = /^\p{Ll}-\P{Ll}/u
// "Tip:", but not "Notes:" or "Notizen:"
const SINGULAR_LABEL = /^[a-z]+(?<!s|en|l[ae]r):$/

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

/** Joins "Tip:" to the sentence below it where both stand between steps, so that the label opens no section. */
export function joinTips(lines) {
  const isTipLabel = index =>
    lines[index]?.kind === 'noteHeading' &&
    SINGULAR_LABEL.test(lines[index].foldedText) &&
    lines[index - 1]?.kind === 'instruction' &&
    lines[index + 1]?.endsSentence
  return lines.flatMap((line, index) =>
    isTipLabel(index) ? [] : joinLines(isTipLabel(index - 1) ? [lines[index - 1], line] : [line]),
  )
}
