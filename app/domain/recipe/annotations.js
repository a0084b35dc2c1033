// The id of a tag or cooked date derives from its content, so that two devices give the same fact the same id.
import { appendToKey } from '../records/groupByKey'
import { foldText } from '../text/foldText'

export const MAX_RATING = 5
export const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1)

const normalizeTagName = name => name.normalize('NFC').trim().replace(/\s+/g, ' ')

/** Names that differ only in case, diacritics or spacing are one tag. */
export const getTagKey = name => foldText(normalizeTagName(name))

/** Splits typed `text` at commas and semicolons, and drops the # that may lead a name. */
export function parseTagNames(text) {
  return text
    .split(/[,;]|(?:^|\s)#(?=\D)/)
    .map(normalizeTagName)
    .filter(name => getTagKey(name) !== '')
}

export function createTagRecord(recipeId, name) {
  return { id: `${recipeId}#${getTagKey(name)}`, recipeId, name: normalizeTagName(name), isAssigned: true }
}

export function createCookedDateRecord(recipeId, date) {
  return { id: `${recipeId}#${date}`, recipeId, date, isCooked: true }
}

/** Returns a Map from tag key to `{ key, name, recipeIds }`, where `name` is the latest spelling. */
export function groupTagRecords(records) {
  const tagsByKey = new Map()
  const assignedRecords = records.filter(record => record.isAssigned)
  for (const { name, recipeId } of assignedRecords.sort((first, second) => second.updatedAt - first.updatedAt)) {
    const key = foldText(name)
    if (!tagsByKey.has(key)) tagsByKey.set(key, { key, name, recipeIds: new Set() })
    tagsByKey.get(key).recipeIds.add(recipeId)
  }
  return tagsByKey
}

/** Returns a Map from recipe id to its dates. Both the recipes and their dates are ordered latest first. */
export function groupCookedDates(records) {
  const compareLatestFirst = (first, second) =>
    first.date === second.date ? second.updatedAt - first.updatedAt : first.date < second.date ? 1 : -1
  const datesByRecipeId = new Map()
  for (const { recipeId, date } of records.filter(record => record.isCooked).sort(compareLatestFirst)) {
    appendToKey(datesByRecipeId, recipeId, date)
  }
  return datesByRecipeId
}
