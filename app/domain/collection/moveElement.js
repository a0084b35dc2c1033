/** Returns a copy of `elements` with the one at `fromIndex` moved to `toIndex`; unchanged if either is out of range. */
export function moveElement(elements, fromIndex, toIndex) {
  if (!(fromIndex in elements && toIndex in elements)) return elements
  return elements.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, elements[fromIndex])
}
