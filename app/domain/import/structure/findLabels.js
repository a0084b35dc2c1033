import { hasDigit, hasTimeOrTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'

// "Olive Oil Glaze", but not "Grated Parmesan"
const TITLE_CASE = /^[A-Z][a-z]+(?:(?<!ed)| \w+) .*\b[A-Z][a-z]+\)?$/
const MAX_PART_LINES = 8
const MAX_WORD_COUNTS = { label: 9, subheading: 6 }

const isUpperCase = ({ text }) => text === text.toUpperCase()
const isIngredient = line => line?.kind === 'ingredient'
const isListLine = line => isIngredient(line) || line?.kind === 'phrase'

/** Returns true for "Salt", "lime for garnish" and "pesto (optional)". */
export const resemblesItem = ({ words, text }) =>
  words.slice(-2).some(PHRASES.staples.hasWord) || PHRASES.remarkWords.matchesPart(words) || /[\d)]/.test(text)

/** Returns true for "Lemon glaze" and "Dough for the buns". */
export const namesPart = ({ words }) =>
  PHRASES.partNames.hasWord(PHRASES.purposeWords.hasWord(words[1]) ? words[0] : words.at(-1))

// A few words between full sentences, such as "Make the glaze", title the next step.
function isSubheading({ kind, marker, words, endsSentence, text }, previousLine, nextLine) {
  if (!['phrase', 'instruction'].includes(kind) || endsSentence || hasDigit(text)) return false
  if (words.length > MAX_WORD_COUNTS.subheading || (marker && marker === nextLine.marker)) return false
  // "Baking" above "Time: 20 minutes"
  if (words.length === 1 && /: \d/.test(nextLine.text)) return previousLine?.kind === 'instruction'
  if (!nextLine.endsSentence || PHRASES.listConjunctions.hasWord(nextLine.words[0])) return false
  return previousLine?.kind === 'stepHeading' || previousLine?.endsSentence
}

// An unmarked phrase names a group by its wording, or stands out from the list below it by its format.
function isGroupName(line, previousLine, linesBelow) {
  const [{ text, words, followsBlankLine }, [nextLine, secondLine]] = [line, linesBelow]
  const endsList = isListLine(previousLine) && nextLine.followsBlankLine && !followsBlankLine && !isIngredient(nextLine)
  if (endsList || nextLine.kind === 'stepHeading') return false
  // "For the sauce", but not "kişniş (servis için)"
  if (PHRASES.groupLabels.matchesLine(words)) return !text.endsWith(')') || PHRASES.groupLabels.matchesStart(words)
  if (nextLine.marker === 'bullet' || (isUpperCase(line) && !isUpperCase(nextLine))) return true
  // "teriyaki sauce" inside a list is an ingredient when the part that it would name has fewer than two items.
  if (isListLine(previousLine) && !(isListLine(nextLine) && isListLine(secondLine))) return false
  if (namesPart(line) && !PHRASES.staples.hasWord(words.at(-2)) && !/^\p{Ll}+ /u.test(text)) return true
  if (!isIngredient(nextLine) || hasDigit(text) || PHRASES.staples.hasWord(words.at(-1))) return false

  // "Chickpeas" above "1 can chickpeas"
  const isListedBelow = words.every(word => linesBelow.some(other => isIngredient(other) && other.words.includes(word)))
  const hasOwnCase = TITLE_CASE.test(text) && !/ \p{Lu}/u.test(nextLine.text)
  return isListedBelow || hasOwnCase || (followsBlankLine && !nextLine.followsBlankLine)
}

function isLabel(line, index, lines) {
  const [{ kind, marker, text, words }, previousLine, nextLine] = [line, lines[index - 1], lines[index + 1]]
  if (marker === 'heading') return !isIngredient(line) && !hasTimeOrTemperature(line.foldedText)
  const isPhrase = kind === 'phrase' && words.length <= MAX_WORD_COUNTS.label
  // A semicolon ends a label, or every item of a list.
  if (isPhrase && /[:;-]$/.test(text)) return !text.endsWith(';') || !/^\d.*[;.]$/.test(nextLine?.text)
  if (!nextLine) return false
  // "- Dough" above a nested list, and "✨ To serve"
  const opensSublist = (nextLine.isIndented && !line.isIndented) || PHRASES.groupLabels.matchesWhole(words)
  if (marker === 'bullet') return isPhrase && isIngredient(nextLine) && opensSublist
  if (isSubheading(line, previousLine, nextLine)) return true
  const isBarePhrase = isPhrase && marker === null && !/[:,;] /.test(text)
  return isBarePhrase && isGroupName(line, previousLine, lines.slice(index + 1, index + MAX_PART_LINES))
}

/** Returns the set of the `lines` that name the ingredients or the steps below them. */
export function findLabels(lines) {
  // Bare names such as "Béchamel" are labels when the list opens with one and has more, each above two amounts.
  const isName = line => line.kind === 'phrase' && !line.marker && line.words.length <= 4 && !resemblesItem(line)
  const names = lines.filter((line, index) => isName(line) && [lines[index + 1], lines[index + 2]].every(isIngredient))
  const hasParts = names.length > 1 && (names[0] === lines[lines.findIndex(isIngredient) - 1] || names.some(namesPart))
  return new Set([...lines.filter(isLabel), ...(hasParts ? names : [])])
}
