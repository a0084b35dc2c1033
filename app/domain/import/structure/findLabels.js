import { hasDigit, hasTimeOrTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'

const INNER_PUNCTUATION = /[:,;] /
// "Olive Oil Glaze", but not "Grated Parmesan"
const TITLE_CASE = /^[A-Z][a-z]+(?:(?<!ed)| \w+) .*\b[A-Z][a-z]+\)?$/
const MAX_PART_LINES = 8
const MAX_BARE_LABEL_COUNT = 12
const MAX_WORD_COUNTS = { label: 9, subheading: 6, bareLabel: 4 }

const isUpperCase = ({ text }) => text === text.toUpperCase()

/** Returns whether `line` is marked as a label: "# Sauce", "Sos için:". "Whisk in:" is a step. */
export function isMarkedLabel({ text, foldedText, words, kind, marker, endsSentence }) {
  if (marker === 'heading') return kind !== 'ingredient' && !hasTimeOrTemperature(foldedText)
  return (
    kind === 'phrase' &&
    !endsSentence &&
    words.length <= MAX_WORD_COUNTS.label &&
    (marker ? ':' : ':;-').includes(text.at(-1))
  )
}

function isBarePhrase({ kind, marker, text, words }, maxWordCount) {
  return kind === 'phrase' && marker === null && words.length <= maxWordCount && !INNER_PUNCTUATION.test(text)
}

/** Returns true for "Salt", "lime for garnish", "rice or noodles" and "pesto (optional)". */
export function resemblesItem({ words, text }) {
  const { staples, purposeWords, conjunctions } = PHRASES
  return (
    words.slice(-2).some(staples.hasWord) ||
    purposeWords.matchesPart(words) ||
    conjunctions.matchesPart(words) ||
    /[\d)]/.test(text)
  )
}

// "For the sauce" and "Lemon glaze", but not "kişniş (servis için)"
function hasLabelWording(line) {
  const { text, words } = line
  if (text.endsWith(')') && !PHRASES.groupLabels.matchesStart(words)) return false
  if (PHRASES.partNames.hasWord(words[0]) && PHRASES.purposeWords.hasWord(words[1]) && !hasDigit(text)) return true
  return (
    PHRASES.groupLabels.matchesLine(words) ||
    ((PHRASES.partNames.matchesWhole(words.slice(-1)) || PHRASES.partNames.matchesWhole(words.slice(-2))) &&
      !resemblesItem(line))
  )
}

// The line stands out from the one below it by its marker, its case or the space above it.
function hasLabelFormat(line, previousLine, nextLine) {
  if (nextLine.marker === 'bullet' || (isUpperCase(line) && !isUpperCase(nextLine))) return true
  // "Baking" above "Time: 20 minutes"
  if (line.words.length === 1 && nextLine.text.includes(': ') && hasTimeOrTemperature(nextLine.foldedText))
    return previousLine?.kind === 'instruction'
  if (nextLine.kind === 'ingredientHeading') return line.followsBlankLine
  if (hasDigit(line.text) || nextLine.kind !== 'ingredient' || PHRASES.staples.hasWord(line.words.at(-1))) return false
  const isTitleCase = TITLE_CASE.test(line.text) && !/ \p{Lu}/u.test(nextLine.text)
  return isTitleCase || (line.followsBlankLine && !nextLine.followsBlankLine && !resemblesItem(line))
}

// "- Dough" above a nested list, or "- For the dough" above an amount
function isParentItem({ kind, words, isIndented }, nextLine) {
  if (kind !== 'phrase' || nextLine.kind !== 'ingredient' || words.length > MAX_WORD_COUNTS.bareLabel) return false
  return (
    (nextLine.isIndented && !isIndented) ||
    (PHRASES.groupLabels.matchesLine(words) && PHRASES.partNames.hasWord(words.at(-1)))
  )
}

// A few words between full sentences, such as "Make the glaze", title the next step.
function isSubheading(line, previousLine, nextLine) {
  const { kind, marker, words, endsSentence, foldedText } = line
  if (!['phrase', 'instruction'].includes(kind) || endsSentence || words.length > MAX_WORD_COUNTS.subheading)
    return false
  if (hasDigit(foldedText) || marker === 'bullet' || (marker === 'number' && nextLine.marker === 'number')) return false
  const followsStep =
    previousLine?.kind === 'stepHeading' || (previousLine?.endsSentence && previousLine.kind !== 'ingredient')
  return followsStep && (nextLine.endsSentence || (kind === 'phrase' && nextLine.kind === 'ingredientHeading'))
}

// "For the custard, whisk the yolks"
function isNamedAsPart({ words: nameWords }, lines) {
  const namesPart = ({ words }) =>
    PHRASES.purposeWords.hasWord(words[0]) && words.slice(1, 5).includes(nameWords.at(-1))
  return lines.some(line => line.endsSentence && namesPart(line))
}

// "Chickpeas" above "1 can chickpeas" is no ingredient, because each of its words has a row below it.
function isListedBelow(line, index, lines) {
  if (!isBarePhrase(line, MAX_WORD_COUNTS.bareLabel) || resemblesItem(line)) return false
  const items = lines.slice(index + 1, index + MAX_PART_LINES).filter(({ kind }) => kind === 'ingredient')
  return line.words.every(word => items.some(({ foldedText }) => foldedText.replace('(', '').includes(` ${word}`)))
}

// A bare name such as "Béchamel" is a label when the method calls it a part, or the list has more such names.
function findBareLabels(lines) {
  const isCandidate = (line, index) =>
    isBarePhrase(line, MAX_WORD_COUNTS.bareLabel) && lines[index + 1]?.kind === 'ingredient' && !resemblesItem(line)
  const candidates = lines.filter(isCandidate).slice(0, MAX_BARE_LABEL_COUNT)
  const opensList = candidates[0] === lines[lines.findIndex(({ kind }) => kind === 'ingredient') - 1]
  const hasBareLabels =
    candidates.length > 1 &&
    (opensList || candidates.some(hasLabelWording)) &&
    candidates.some(line => lines[lines.indexOf(line) + 2]?.kind === 'ingredient')
  return hasBareLabels ? candidates : candidates.filter(line => isNamedAsPart(line, lines))
}

/** Returns the set of the `lines` that name the ingredients or the steps below them. */
export function findLabels(lines) {
  function isLabel(line, index) {
    const nextLine = lines[index + 1]
    if (isMarkedLabel(line)) return true
    if (!nextLine) return false
    if (line.marker === 'bullet') return isParentItem(line, nextLine)
    if (isSubheading(line, lines[index - 1], nextLine)) return true
    const precedesContent =
      nextLine.marker !== 'heading' &&
      !(
        nextLine.followsBlankLine &&
        !line.followsBlankLine &&
        lines[index - 1]?.kind === 'ingredient' &&
        nextLine.kind !== 'ingredient'
      ) &&
      ['ingredient', 'phrase', 'instruction', 'ingredientHeading'].includes(nextLine.kind)
    return (
      precedesContent &&
      isBarePhrase(line, MAX_WORD_COUNTS.label) &&
      (hasLabelWording(line) || hasLabelFormat(line, lines[index - 1], nextLine))
    )
  }
  return new Set([...lines.filter(isLabel), ...lines.filter(isListedBelow), ...findBareLabels(lines)])
}
