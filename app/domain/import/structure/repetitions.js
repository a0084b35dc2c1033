import { isUnitOnly } from '../line/lineShapes'

const MIN_KNOWN_WORD_RATIO = 0.75
const MIN_COPY_RATIO = 0.8
const MIN_LONG_COPY_LENGTH = 5
const STEP_KEY_LENGTH = 40
const MAX_COMPARED_ITEMS = 200

/** Returns a function that tells whether a line only repeats the words of `ingredientLines`, in any amounts. */
export function createRepetitionTest(ingredientLines) {
  const knownWords = new Set(ingredientLines.flatMap(({ words }) => words))
  return ({ words }) => words.filter(word => knownWords.has(word)).length >= MIN_KNOWN_WORD_RATIO * words.length
}

const isItemOrLabel = ({ kind, words }) =>
  kind === 'ingredient' || kind === 'phrase' || (kind === 'ingredientHeading' && words.length > 1)

// A page can print its list, or each part of it, once per unit system or yield.
function findListCopies(lines) {
  const items = lines.filter(isItemOrLabel).slice(0, MAX_COMPARED_ITEMS)
  const fullNames = items.map(({ words }) => words.filter(word => !isUnitOnly(word)).join())
  const lastWords = items.map(({ words }) => words.at(-1))
  function isCopy(start, length) {
    // A long copy can rename foods, but a short run ends in the same words by chance: "…, chopped", "…, minced".
    const names = length < MIN_LONG_COPY_LENGTH ? fullNames : lastWords
    if (length < 2 || length > start || (start !== length && names[start] !== names[start - length])) return false
    const matches = names.slice(start, start + length).filter((name, index) => name === names[start - length + index])
    // Parts with the same foods differ in their labels.
    const hasOwnLabel = items
      .slice(start - length, start)
      .some(({ kind, text }, index) => kind !== 'ingredient' && text !== items[start + index]?.text)
    return matches.length > MIN_COPY_RATIO * length && !hasOwnLabel
  }

  const copies = []
  for (let start = 0; start < items.length;) {
    const length = [...items.keys()].find(candidate => isCopy(start, candidate)) ?? 0
    copies.push(...items.slice(start, start + length))
    start += Math.max(length, 1)
  }
  return copies
}

/** Removes the further copies of a list from `lines`, and the paragraphs that repeat the numbered steps. */
export function removeCopies(lines) {
  const getKey = ({ text }) => text.slice(0, STEP_KEY_LENGTH)
  const stepKeys = new Set(lines.filter(({ number }) => number).map(getKey))
  const copies = new Set(findListCopies(lines))
  return lines.filter(line => !copies.has(line) && !(line.endsSentence && !line.number && stepKeys.has(getKey(line))))
}
