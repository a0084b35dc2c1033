import { isConvertible } from '../quantity/units'
import { upsertRecord } from '../records/recordLists'
import {
  removeContributions,
  removeRecipeContributions,
  resetAmount,
  setContributions,
  sumQuantities,
} from './contributions'
import { createRecipeEntries, getEntryKey, scaleEntry } from './shoppingEntries'
import { addEntry, createContribution } from './shoppingItems'

// A source is `{ id, recipeId, ratio }`: one use of a recipe on the list. The same recipe can have several. A source
// outlives its lines, so that an update does not bring back what was bought and cleared.
// Each exported function takes and returns a list, which is `{ items, sources, aislePreferences }`.

const MIN_AMOUNT = 1e-6

// An entry without an amount counts as 1, so that it is either listed or missing.
const getSize = quantity => quantity.amount ?? 1
const resizeEntry = (entry, size) =>
  size === getSize(entry) ? entry : { ...scaleEntry(entry, size / getSize(entry)), amount: entry.amount && size }

function createShareMatcher(source, entry) {
  const entryKey = getEntryKey(entry)
  return contribution => contribution.sourceId === source.id && contribution.entryKey === entryKey
}

function sumShares(items, isShare) {
  return items.flatMap(item => item.contributions.filter(isShare)).reduce((sum, share) => sum + getSize(share), 0)
}

/** Spreads `size` of `entry` over the lines that hold it: checked lines first, and the rest on one unchecked line. */
function setEntrySize(items, entry, size, { source, keepsCheckedAmounts, ...options }) {
  const isShare = createShareMatcher(source, entry)
  const lines = items
    .filter(item => item.contributions.some(isShare))
    .sort((first, second) => second.checked - first.checked)
  let updatedItems = items
  let remainingSize = size
  for (const line of lines) {
    const checkedSize = Math.min(sumShares([line], isShare), keepsCheckedAmounts ? Infinity : remainingSize)
    const shareSize = line.checked ? checkedSize : remainingSize
    remainingSize -= shareSize
    if (shareSize < MIN_AMOUNT) {
      updatedItems = removeContributions(updatedItems, (contribution, item) => item === line && isShare(contribution))
      continue
    }
    const share = createContribution(resizeEntry(entry, shareSize), source)
    const otherContributions = line.contributions.filter(contribution => !isShare(contribution))
    const updatedLine = setContributions(
      line,
      otherContributions.toSpliced(line.contributions.findIndex(isShare), 0, share),
    )
    updatedItems = upsertRecord(updatedItems, line.checked ? updatedLine : resetAmount(updatedLine))
  }
  if (remainingSize < MIN_AMOUNT) return updatedItems

  const remainder = resizeEntry(entry, remainingSize)
  const { name, nameKey, foodId, isTyped, aisle } = lines[0] ?? entry
  const contribution = createContribution(remainder, source)
  return addEntry(updatedItems, { ...remainder, name, nameKey, foodId, isTyped, aisle }, { ...options, contribution })
}

/** Applies the difference between `previousEntries` and `entries` to the contributions of `options.source`. */
function applyEntries(list, { entries, previousEntries }, options) {
  const { source } = options
  const entryKeys = entries.map(getEntryKey)
  let items = removeContributions(
    list.items,
    ({ sourceId, entryKey }) => sourceId === source.id && !entryKeys.includes(entryKey),
  )
  for (const entry of entries) {
    const previousEntry = previousEntries.find(candidate => getEntryKey(candidate) === getEntryKey(entry))
    if (previousEntry && previousEntry.amount === entry.amount && previousEntry.maxAmount === entry.maxAmount) continue

    const clearedSize = previousEntry ? getSize(previousEntry) - sumShares(items, createShareMatcher(source, entry)) : 0
    const size = getSize(entry) - (clearedSize > MIN_AMOUNT ? clearedSize : 0)
    items = setEntrySize(items, entry, size, { ...options, aislePreferences: list.aislePreferences })
  }
  return { ...list, items, sources: upsertRecord(list.sources, source) }
}

function mapContributions(items, isSelected, getChanges) {
  return items.map(item => {
    if (!item.contributions.some(isSelected)) return item
    const updateContribution = each => (isSelected(each) ? { ...each, ...getChanges(each, item) } : each)
    return { ...item, contributions: item.contributions.map(updateContribution) }
  })
}

// An entry's key changes when the dictionary reclassifies its name. Its food and unit then identify its contributions.
function relinkContributions(list, recipe, foodIndex) {
  const entries = createRecipeEntries(recipe, { ratio: 1, foodIndex })
  const entryKeys = entries.map(getEntryKey)
  const isUnlinked = ({ recipeId, entryKey }) => recipeId === recipe.id && !entryKeys.includes(entryKey)
  const items = mapContributions(list.items, isUnlinked, ({ unit }, { foodId }) => {
    const entry = entries.find(candidate => foodId !== null && candidate.foodId === foodId && candidate.unit === unit)
    return entry && { entryKey: getEntryKey(entry) }
  })
  return { ...list, items }
}

/** Returns `previousEntry` in the unit that an edit gave it in `entries`: 500 g is 0.5 kg once the recipe says 1 kg. */
function convertToEditedUnit(previousEntry, { entries, previousEntries }) {
  const hasEntry = (candidates, entry) => candidates.some(other => getEntryKey(other) === getEntryKey(entry))
  if (hasEntry(entries, previousEntry)) return previousEntry

  const convertedEntries = entries
    .filter(entry => isConvertible(previousEntry, entry))
    .map(entry => ({ ...previousEntry, ...sumQuantities([previousEntry], entry) }))
  return convertedEntries.find(entry => hasEntry(entries, entry) && !hasEntry(previousEntries, entry)) ?? previousEntry
}

/** Like `applyEntries`, but an entry whose unit was edited keeps its lines. */
function applyEditedEntries(list, entryLists, options) {
  let { items } = list
  const previousEntries = entryLists.previousEntries.map(entry => convertToEditedUnit(entry, entryLists))
  previousEntries.forEach((entry, index) => {
    const originalEntry = entryLists.previousEntries[index]
    const convertShare = share => ({ ...sumQuantities([share], entry), entryKey: getEntryKey(entry) })
    if (entry !== originalEntry)
      items = mapContributions(items, createShareMatcher(options.source, originalEntry), convertShare)
  })
  return applyEntries({ ...list, items }, { ...entryLists, previousEntries }, options)
}

// A source from a version 1 list has no ratio, but its amounts imply one.
function getSourceRatio({ items }, source, recipe, foodIndex) {
  if (source.ratio !== null) return source.ratio
  const entries = createRecipeEntries(recipe, { ratio: 1, foodIndex }).filter(entry => entry.amount)
  return entries.map(entry => sumShares(items, createShareMatcher(source, entry)) / entry.amount).find(Boolean) ?? 1
}

/** Adds `recipe` at `ratio` to what the list has of it. Its source has the recipe's id. */
export function addRecipe(list, recipe, { ratio, foodIndex, createId }) {
  const isListed = list.items.some(item => item.contributions.some(({ sourceId }) => sourceId === recipe.id))
  const listedSource = isListed && list.sources.find(source => source.id === recipe.id)
  const listedRatio = listedSource ? getSourceRatio(list, listedSource, recipe, foodIndex) : 0
  const source = { id: recipe.id, recipeId: recipe.id, ratio: listedRatio + ratio }
  const { aislePreferences } = list
  const items = createRecipeEntries(recipe, { ratio, foodIndex }).reduce(
    (allItems, entry) =>
      addEntry(allItems, entry, { contribution: createContribution(entry, source), aislePreferences, createId }),
    list.items,
  )
  return { ...list, items, sources: upsertRecord(list.sources, source) }
}

/** Makes the list hold all of `recipe` exactly once, at `ratio`. Its lines keep their checks, names and order. */
export function replaceRecipe(list, recipe, { ratio, foodIndex, createId }) {
  const source = { id: recipe.id, recipeId: recipe.id, ratio }
  const linkedItems = relinkContributions(list, recipe, foodIndex).items
  const items = mapContributions(
    linkedItems,
    ({ recipeId }) => recipeId === recipe.id,
    () => ({ sourceId: source.id }),
  )
  const entries = createRecipeEntries(recipe, { ratio, foodIndex })
  return applyEntries({ ...list, items }, { entries, previousEntries: [] }, { source, createId })
}

/** Updates the lines of every source of a recipe that changed from `previousRecipe` to `recipe`. */
export function updateRecipe(list, { previousRecipe, recipe, foodIndex, createId }) {
  const hasLines = source => list.items.some(item => item.contributions.some(({ sourceId }) => sourceId === source.id))
  const sources = list.sources.filter(source => source.recipeId === recipe.id && hasLines(source))
  if (sources.length === 0) return list

  return sources.reduce(
    (updatedList, source) => {
      const ratio = getSourceRatio(updatedList, source, previousRecipe, foodIndex)
      const [previousEntries, entries] = [previousRecipe, recipe].map(each =>
        createRecipeEntries(each, { ratio, foodIndex }),
      )
      return applyEditedEntries(updatedList, { entries, previousEntries }, { source: { ...source, ratio }, createId })
    },
    relinkContributions(list, previousRecipe, foodIndex),
  )
}

export function removeRecipe(list, recipeId) {
  const sources = list.sources.filter(source => source.recipeId !== recipeId)
  return { ...list, items: removeRecipeContributions(list.items, recipeId), sources }
}

/** Adds `recipe` as the source `id`, or changes the unchecked share of that source to match `ratio`. */
export function setSource(list, { id, recipe, ratio }, { foodIndex, createId }) {
  const previousSource = list.sources.find(source => source.id === id)
  const entries = createRecipeEntries(recipe, { ratio, foodIndex })
  const previousEntries = previousSource ? createRecipeEntries(recipe, { ratio: previousSource.ratio, foodIndex }) : []
  const source = { id, recipeId: recipe.id, ratio }
  return applyEntries(list, { entries, previousEntries }, { source, keepsCheckedAmounts: true, createId })
}

/** Removes the source `id` and its unchecked share. */
export function removeSource(list, id) {
  const items = removeContributions(list.items, ({ sourceId }, item) => sourceId === id && !item.checked)
  return { ...list, items, sources: list.sources.filter(source => source.id !== id) }
}
