import { excludeRecords } from '../records/recordLists'
import { combineItems, removeContributions, resetAmount, setContributions } from './contributions'
import { canMerge } from './shoppingItems'

const getContributionKey = ({ sourceId, entryKey }) => `${sourceId}|${entryKey}`

function restoreItem(items, item) {
  const sameIndex = items.findIndex(other => other.id === item.id && other.checked === item.checked)
  if (sameIndex !== -1) {
    const contributions = [...items[sameIndex].contributions, ...item.contributions]
    return items.toSpliced(sameIndex, 1, setContributions(items[sameIndex], contributions))
  }
  const matchIndex = items.findIndex(other => canMerge(other, item))
  if (matchIndex !== -1) return items.toSpliced(matchIndex, 1, combineItems(items[matchIndex], item))

  const isIdTaken = items.some(other => other.id === item.id)
  return isIdTaken ? restoreItem(items, { ...item, id: `${item.id}+` }) : [...items, item]
}

/** Returns `items` plus those contributions of `otherItems` for which `isMissing(contribution, item)` is true. */
function restoreContributions(items, otherItems, isMissing) {
  const wholeItems = new Set(otherItems)
  return removeContributions(otherItems, (contribution, item) => !isMissing(contribution, item))
    .map(item => (wholeItems.has(item) ? item : resetAmount(item)))
    .reduce(restoreItem, items)
}

/** Returns `storedItems` plus the contributions that only `backupItems` has, so merging twice equals merging once. */
export function mergeShoppingItems(backupItems, storedItems) {
  const storedKeys = new Set(storedItems.flatMap(item => item.contributions.map(getContributionKey)))
  return restoreContributions(
    storedItems,
    backupItems,
    contribution => !storedKeys.has(getContributionKey(contribution)),
  )
}

/** Restores to `list` what a removal took from `listBefore` to give `listAfter`, except for sources changed since. */
export function undoRemoval(list, { listBefore, listAfter }) {
  if (list.items === listAfter.items && list.sources === listAfter.sources) {
    return { ...list, items: listBefore.items, sources: listBefore.sources }
  }
  const getRatio = ({ sources }, sourceId) => sources.find(source => source.id === sourceId)?.ratio
  const isUnchanged = sourceId => getRatio(list, sourceId) === getRatio(listAfter, sourceId)
  const keptContributions = new Set(listAfter.items.flatMap(item => item.contributions))
  const getKeys = ({ items }) => new Set(items.flatMap(item => item.contributions.map(getContributionKey)))
  const [currentKeys, keptKeys] = [list, listAfter].map(getKeys)
  const isAddedAgain = key => currentKeys.has(key) && !keptKeys.has(key)
  const isMissing = contribution =>
    !keptContributions.has(contribution) &&
    isUnchanged(contribution.sourceId) &&
    !isAddedAgain(getContributionKey(contribution))
  return {
    ...list,
    items: restoreContributions(list.items, listBefore.items, isMissing),
    sources: [...list.sources, ...excludeRecords(listBefore.sources, [...listAfter.sources, ...list.sources])],
  }
}
