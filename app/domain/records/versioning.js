// Of two versions of a record, a restore keeps the one with the later `updatedAt`. A removal is a version too, so
// that an older backup does not revert it.
import { indexRecords } from './recordLists'

/** The `updatedAt` of an imported or default value, which any change by the user overrides. */
export const UNEDITED_TIME = 0

/** Returns the `updatedAt` for a change to the optional `previousRecord`. It increases even if the clock is set back. */
export function getUpdateTime(previousRecord, nowMs) {
  return Math.max(nowMs, (previousRecord?.updatedAt ?? 0) + 1)
}

export function selectNewerRecord(record, storedRecord) {
  return !storedRecord || record.updatedAt > storedRecord.updatedAt ? record : storedRecord
}

const getEditTime = recipe => (recipe.updatedAt > recipe.createdAt ? recipe.updatedAt : UNEDITED_TIME)

/** An unedited recipe never replaces a stored one, and only the catalog replaces a built-in one. */
export function isNewerRecipe(recipe, storedRecipe) {
  if (!storedRecipe) return true
  return ![recipe.source, storedRecipe.source].includes('builtin') && getEditTime(recipe) > getEditTime(storedRecipe)
}

/** Returns `records` with each of `changedRecords` as the latest version of the record with its `keyField`. */
export function upsertVersions(records, changedRecords, { keyField, nowMs }) {
  const recordsByKey = indexRecords(records, keyField)
  for (const record of changedRecords) {
    const key = record[keyField]
    recordsByKey.set(key, { ...record, updatedAt: getUpdateTime(recordsByKey.get(key), nowMs) })
  }
  return [...recordsByKey.values()]
}
