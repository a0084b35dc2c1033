/**
 * Compares two arrays of immutable records, in which a changed record is a different object.
 * Returns the new or changed records, and the `keyField` values of the removed ones.
 */
export function diffRecords(records, previousRecords, keyField) {
  // Most records keep their index, and need no hashing.
  const candidates = records.filter((record, index) => record !== previousRecords[index])
  const previousCandidates = previousRecords.filter((record, index) => record !== records[index])

  const keys = new Set(candidates.map(record => record[keyField]))
  const unchangedRecords = new Set(previousCandidates)
  return {
    changedRecords: candidates.filter(record => !unchangedRecords.has(record)),
    removedKeys: previousCandidates.map(record => record[keyField]).filter(key => !keys.has(key)),
  }
}

export function indexRecords(records, keyField = 'id') {
  return new Map(records.map(record => [record[keyField], record]))
}

/** Returns `records` with a result of diffRecords applied; the same array if that is empty. */
export function applyDifference(records, { changedRecords, removedKeys }, keyField) {
  if (changedRecords.length + removedKeys.length === 0) return records
  const recordsByKey = indexRecords([...records, ...changedRecords], keyField)
  for (const key of removedKeys) recordsByKey.delete(key)
  return [...recordsByKey.values()]
}

/** Returns the `records` whose id is not among those of `excludedRecords`. */
export function excludeRecords(records, excludedRecords) {
  const excludedIds = new Set(excludedRecords.map(record => record.id))
  return records.filter(record => !excludedIds.has(record.id))
}

/** Returns a copy of `elements` with the one at `fromIndex` moved to `toIndex`; unchanged if either is out of range. */
export function moveElement(elements, fromIndex, toIndex) {
  if (!(fromIndex in elements && toIndex in elements)) return elements
  return elements.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, elements[fromIndex])
}

export function splitIntoBatches(elements, batchSize) {
  const batches = []
  for (let index = 0; index < elements.length; index += batchSize) {
    batches.push(elements.slice(index, index + batchSize))
  }
  return batches
}

/** Returns a copy of `records` in which `record` replaces the one with the same `keyField`, or is appended. */
export function upsertRecord(records, record, keyField = 'id') {
  const index = records.findIndex(candidate => candidate[keyField] === record[keyField])
  return index === -1 ? [...records, record] : records.toSpliced(index, 1, record)
}
