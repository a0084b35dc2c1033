import { groupByKey } from '../records/groupByKey'

export const MAX_ENTRY_TEXT_LENGTH = 120

/** Returns the `entries` of each date in the order in which they were planned. */
export function groupEntriesByDate(entries) {
  const orderedEntries = [...entries].sort((first, second) => first.order - second.order)
  return groupByKey(orderedEntries, entry => entry.date)
}

export const getNextOrder = dayEntries => (dayEntries.at(-1)?.order ?? 0) + 1

/** A recipe that is planned twice on one day is cooked once, at the sum of the ratios. */
export function sumRatios(dayEntries, recipeId) {
  return dayEntries.filter(entry => entry.recipeId === recipeId).reduce((sum, entry) => sum + entry.ratio, 0)
}
