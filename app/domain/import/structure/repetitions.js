const MIN_KNOWN_WORD_RATIO = 0.75
const MIN_COPY_RATIO = 0.8
const MIN_COPY_LENGTH = 4
const MAX_COMPARED_ITEMS = 150

/** Returns a function that tells whether a line only repeats the words of `ingredientLines`, in any amounts. */
export function createRepetitionTest(ingredientLines) {
  const knownWords = new Set(ingredientLines.flatMap(({ words }) => words))
  return ({ words }) => words.filter(word => knownWords.has(word)).length >= MIN_KNOWN_WORD_RATIO * words.length
}

/** A page can print its list once per unit system or yield. Returns the index of the second copy, or `end`. */
export function findListCopy(lines, start, end) {
  const items = lines
    .slice(start, end)
    .filter(({ kind }) => kind === 'ingredient')
    .slice(0, MAX_COMPARED_ITEMS)
  const names = items.map(({ words }) => words.at(-1))
  const isMostlyTrue = values => values.filter(Boolean).length > MIN_COPY_RATIO * values.length
  const isPeriod = length =>
    length >= MIN_COPY_LENGTH &&
    isMostlyTrue(names.slice(0, length).map((name, index) => name === names[length + index])) &&
    isMostlyTrue(names.slice(length).map(name => names.indexOf(name) < length))
  const firstCopiedItem = items.find((item, length) => isPeriod(length))
  if (!firstCopiedItem) return end

  const headerTexts = lines.slice(start, lines.indexOf(items[0])).map(({ text }) => text)
  let index = lines.indexOf(firstCopiedItem)
  while (headerTexts.includes(lines[index - 1].text)) index--
  return index
}
