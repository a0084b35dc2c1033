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
