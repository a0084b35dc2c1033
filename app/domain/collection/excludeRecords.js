/** Returns the `records` whose id is not among those of `excludedRecords`. */
export function excludeRecords(records, excludedRecords) {
  const excludedIds = new Set(excludedRecords.map(record => record.id))
  return records.filter(record => !excludedIds.has(record.id))
}
