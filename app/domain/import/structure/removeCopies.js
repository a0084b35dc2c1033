import { isUnitOnly } from '../line/lineShapes'

const MIN_LONG_COPY_LENGTH = 5
const MAX_COMPARED_ITEMS = 150

/** Removes the further copies from `lines`, where a page prints a list or each part once per unit system or yield. */
export function removeCopies(lines) {
  const items = lines.filter(({ kind }) => /^(?:ingredient|phrase)/.test(kind)).slice(0, MAX_COMPARED_ITEMS)
  const names = items.map(({ words }) => words.filter(word => !isUnitOnly(word)).join())
  // A long copy can rename foods. A label counts whole, since parts with the same foods differ only there.
  const lastWords = items.map(({ kind, words }) => (kind === 'ingredient' ? words.at(-1) : words.join()))
  const copies = items.flatMap((item, start) => {
    const firstIndex = lastWords.slice(0, Math.max(start - 1, 0)).findIndex((word, index) => {
      const keys = start - index < MIN_LONG_COPY_LENGTH ? names : lastWords
      return word === lastWords[start] && keys.slice(index, start).every((key, offset) => key === keys[start + offset])
    })
    return firstIndex === -1 ? [] : items.slice(start, 2 * start - firstIndex)
  })
  return lines.filter(line => !copies.includes(line))
}
