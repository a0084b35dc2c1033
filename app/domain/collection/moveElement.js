/** Returns a copy of `elements` with the one at `fromIndex` moved to `toIndex`; unchanged if that is out of range. */
export function moveElement(elements, fromIndex, toIndex) {
  if (toIndex < 0 || toIndex >= elements.length) return elements
  return elements.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, elements[fromIndex])
}
