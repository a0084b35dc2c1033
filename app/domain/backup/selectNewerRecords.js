/** Returns the `records` that are absent from `storedRecords` or have a later `updatedAt` than their stored version. */
export function selectNewerRecords(records, storedRecords, keyField) {
  const storedRecordsByKey = new Map(storedRecords.map(record => [record[keyField], record]))
  return records.filter(record => {
    const storedRecord = storedRecordsByKey.get(record[keyField])
    return !storedRecord || record.updatedAt > storedRecord.updatedAt
  })
}
