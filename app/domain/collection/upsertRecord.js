/** Returns a copy of `records` in which `record` replaces the one with the same `keyField`, or is appended. */
export function upsertRecord(records, record, keyField = 'id') {
  const index = records.findIndex(candidate => candidate[keyField] === record[keyField])
  return index === -1 ? [...records, record] : records.toSpliced(index, 1, record)
}
