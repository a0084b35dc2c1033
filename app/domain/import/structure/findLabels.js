import { hasDigit, hasTimeOrTemperature } from '../line/lineShapes'
import { PHRASES } from '../vocabulary/pageVocabulary'

const INNER_PUNCTUATION = /[:,;] /
// "Olive Oil Glaze", but not "Grated Parmesan"
const TITLE_CASE = /^[A-Z][a-z]+(?:(?<!ed)| \w+) .*\b[A-Z][a-z]+\)?$/
const MAX_BARE_LABEL_COUNT = 12
const ITEM_KINDS = ['ingredient', 'phrase']
const MAX_PART_LINES = 8
const MAX_WORD_COUNTS = { label: 9, subheading: 6, bareLabel: 4 }

const isUpperCase = ({ text }) => text === text.toUpperCase()
const isIngredient = line => line?.kind === 'ingredient'
const standsOut = (line, nextLine = line) =>
  nextLine.marker === 'bullet' || (isUpperCase(line) && !isUpperCase(nextLine))

/** Returns whether `line` is marked as a label: "# Sauce", "Sos için:". "Whisk in:" is a step. */
export function isMarkedLabel({ text, foldedText, words, kind, marker }) {
  if (text.endsWith(':') && PHRASES.connectives.hasWord(words.at(-1)) && words.length > 2) return false
  if (marker === 'heading') return kind !== 'ingredient' && !hasTimeOrTemperature(foldedText)
  return kind === 'phrase' && words.length <= MAX_WORD_COUNTS.label && ':;-'.includes(text.at(-1))
}

function isBarePhrase({ kind, marker, text, words }, maxWordCount) {
  return kind === 'phrase' && marker === null && words.length <= maxWordCount && !INNER_PUNCTUATION.test(text)
}

/** Returns true for "Salt", "lime for garnish" and "pesto (optional)". */
export function resemblesItem({ words, text }) {
  return words.slice(-2).some(PHRASES.staples.hasWord) || PHRASES.remarkWords.matchesPart(words) || /[\d)]/.test(text)
}

// "For the sauce", "Lemon glaze" and "Dough for the buns", but not "kişniş (servis için)"
function hasLabelWording(line) {
  const { text, words } = line
  const { groupLabels, partNames, purposeWords } = PHRASES
  if (groupLabels.matchesLine(words)) return !text.endsWith(')') || groupLabels.matchesStart(words)
  if (purposeWords.hasWord(words[1])) return partNames.matchesStart(words)
  return partNames.matchesEnd(words) && !resemblesItem(line)
}

// The line stands out from the list below it by its marker, its case or the space above it.
function hasLabelFormat(line, nextLine) {
  if (standsOut(line, nextLine)) return true
  if (!isIngredient(nextLine) || hasDigit(line.text) || PHRASES.staples.hasWord(line.words.at(-1))) return false
  const isTitleCase = TITLE_CASE.test(line.text) && !/ \p{Lu}/u.test(nextLine.text)
  return isTitleCase || (line.followsBlankLine && !nextLine.followsBlankLine)
}

// A few words between full sentences, such as "Make the glaze", title the next step.
function isSubheading({ kind, marker, words, endsSentence, text }, previousLine, nextLine) {
  if (!['phrase', 'instruction'].includes(kind) || endsSentence || hasDigit(text)) return false
  if (words.length > MAX_WORD_COUNTS.subheading || (marker && marker === nextLine.marker)) return false
  // "Baking" above "Time: 20 minutes"
  if (words.length === 1 && /: \d/.test(nextLine.text)) return previousLine?.kind === 'instruction'
  const followsStep =
    previousLine?.kind === 'stepHeading' || (previousLine?.endsSentence && !isIngredient(previousLine))
  return followsStep && nextLine.endsSentence
}

function isLabel(line, index, lines) {
  const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]]
  // A semicolon ends a label, or every item of a list.
  if (isMarkedLabel(line)) return !(line.text.endsWith(';') && isIngredient(nextLine) && /[;.]$/.test(nextLine.text))
  if (!nextLine) return false
  // "- Dough" above a nested list
  if (line.marker === 'bullet')
    return line.kind === 'phrase' && isIngredient(nextLine) && nextLine.isIndented && !line.isIndented
  if (isSubheading(line, previousLine, nextLine)) return true

  const endsList = isIngredient(previousLine) && nextLine.followsBlankLine && !line.followsBlankLine
  const precedesContent = ['ingredient', 'phrase', 'instruction', 'ingredientHeading'].includes(nextLine.kind)
  if ((endsList && !isIngredient(nextLine)) || !precedesContent || !isBarePhrase(line, MAX_WORD_COUNTS.label))
    return false
  return hasLabelWording(line) || hasLabelFormat(line, nextLine)
}

// "Chickpeas" above "1 can chickpeas", and "Custard" with the step "For the custard, whisk the yolks"
function namesPart(line, lines) {
  const index = lines.indexOf(line)
  const items = lines.slice(index + 1, index + MAX_PART_LINES).filter(isIngredient)
  const isListed = word => items.some(({ words }) => words.includes(word))
  const opensStep = ({ words }) =>
    PHRASES.purposeWords.hasWord(words[0]) && words.slice(1, 5).includes(line.words.at(-1))
  const titlesStep = (step, stepIndex) =>
    step.endsSentence && stepIndex > index + 1 && lines[stepIndex - 1].text === line.text
  return (items.length > 1 && line.words.every(isListed)) || lines.some(opensStep) || lines.some(titlesStep)
}

// A bare name such as "Béchamel" is a label when it names a part, or when the list has more such names.
function findBareLabels(lines) {
  const isName = line => isBarePhrase(line, MAX_WORD_COUNTS.bareLabel) && !resemblesItem(line) && !isMarkedLabel(line)
  const names = lines.filter(isName).slice(0, MAX_BARE_LABEL_COUNT)
  const precedesAmount = (line, distance) => isIngredient(lines[lines.indexOf(line) + distance])
  const candidates = names.filter(line => precedesAmount(line, 1))
  const opensList = candidates[0] === lines[lines.findIndex(isIngredient) - 1]
  const hasParts = candidates.some(hasLabelWording) || (opensList && candidates.every(line => precedesAmount(line, 2)))
  return [...(hasParts && candidates.length > 1 ? candidates : []), ...names.filter(line => namesPart(line, lines))]
}

// "teriyaki sauce" inside a list is an ingredient when the part that it would name has fewer than two items.
function isItemOfList(line, lines, labels) {
  if (!isBarePhrase(line, MAX_WORD_COUNTS.bareLabel) || isMarkedLabel(line)) return false
  const index = lines.indexOf(line)
  const [previousLine, ...nextLines] = [lines[index - 1], lines[index + 1], lines[index + 2]]
  const isListLine = other => [...ITEM_KINDS, 'ingredientHeading'].includes(other?.kind)
  if (!ITEM_KINDS.includes(previousLine?.kind) || PHRASES.groupLabels.matchesLine(line.words)) return false
  return !standsOut(line, nextLines[0]) && !nextLines.every(other => isListLine(other) && !labels.has(other))
}

/** Returns the set of the `lines` that name the ingredients or the steps below them. */
export function findLabels(lines) {
  const labels = new Set([...lines.filter(isLabel), ...findBareLabels(lines)])
  return new Set([...labels].filter(line => !isItemOfList(line, lines, labels)))
}
