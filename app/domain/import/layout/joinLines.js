import { classifyLine } from '../line/classifyLine'
import { PHRASES } from '../vocabulary/pageVocabulary'

// "Bio-" and "Zitrone" are a compound; "Zit-" and "rone" are one word.
const COMPOUND_BREAK = /^\p{Ll}-\P{Ll}/u

const isHyphenated = text => /\p{L}[-‐¬]/u.test(text.slice(-2))

/** Returns whether `line` stops where no sentence or list item can: at a hyphen, or at a word such as "and". */
export function endsMidPhrase({ text, words }) {
  const endsWithConnective = PHRASES.connectives.hasWord(words.at(-1)) && /\p{L}/u.test(text.at(-1))
  // A German participle with an ending stands before its noun: "frisch geriebene".
  return endsWithConnective || isHyphenated(text) || / ge\S{3,20}(?:t|en)e[rs]?$/.test(text)
}

function getTextBefore({ text }, nextLine) {
  if (!nextLine || nextLine.text.startsWith(',')) return text
  // The hyphen of "Ober- und Unterhitze" stays, with its space.
  if (!isHyphenated(text) || PHRASES.listConjunctions.hasWord(nextLine.words[0])) return `${text} `
  return COMPOUND_BREAK.test(text.slice(-2) + nextLine.text[0]) ? text : text.slice(0, -1)
}

/** Joins consecutive classified `lines` into one, undoing hyphenation. */
export function joinLines(lines) {
  if (lines.length === 1) return lines[0]
  return classifyLine({ ...lines[0], text: lines.map((line, index) => getTextBefore(line, lines[index + 1])).join('') })
}

/** Joins "Tip:", but not "Tips:", to the line below it, so that between two steps the label opens no section. */
export function joinTips(lines) {
  const isTipLabel = line => line?.kind === 'noteHeading' && /(?<!s|en):$/i.test(line.text) && line !== lines.at(-1)
  const joinLabel = (line, index) => (isTipLabel(lines[index - 1]) ? joinLines([lines[index - 1], line]) : line)
  return lines.map(joinLabel).filter(line => !isTipLabel(line))
}
