export function appendToKey(listsByKey, key, element) {
  const elements = listsByKey.get(key)
  if (elements) elements.push(element)
  else listsByKey.set(key, [element])
}

/** Returns a Map from each `getKey(element)` to its elements, in their order. Node 20 lacks `Map.groupBy`. */
export function groupByKey(elements, getKey) {
  const elementsByKey = new Map()
  elements.forEach(element => appendToKey(elementsByKey, getKey(element), element))
  return elementsByKey
}
