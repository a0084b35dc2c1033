import { AISLES } from '../recipe/enums'

export const HOME_SECTION = 'home'
export const BASKET_SECTION = 'basket'

const SECTIONS = [...AISLES, HOME_SECTION, BASKET_SECTION]

export function isStaple(item, { staplePreferences, foodIndex }) {
  const preference = staplePreferences.find(({ nameKey }) => nameKey === item.nameKey)
  return preference?.isStaple ?? foodIndex.getFood(item.foodId)?.flags.includes('staple') ?? false
}

/** Returns whether `item` is a staple that only recipes added, and that the user has not moved to its aisle. */
export function isAtHome(item, options) {
  return !item.isNeeded && isStaple(item, options) && item.contributions.every(({ recipeId }) => recipeId !== null)
}

export function compareItems(first, second) {
  return first.aisle === second.aisle
    ? first.order - second.order
    : AISLES.indexOf(first.aisle) - AISLES.indexOf(second.aisle)
}

function getSection(item, options) {
  if (item.checked && !options.recentlyCheckedIds.includes(item.id)) return BASKET_SECTION
  return isAtHome(item, options) ? HOME_SECTION : item.aisle
}

/** Returns the non-empty `{ aisle, items }` in display order. `aisle` can also be HOME_SECTION or BASKET_SECTION. */
export function groupIntoSections(items, options) {
  const itemsBySection = new Map(SECTIONS.map(section => [section, []]))
  for (const item of items) itemsBySection.get(getSection(item, options)).push(item)
  return SECTIONS.map(aisle => ({ aisle, items: itemsBySection.get(aisle).sort(compareItems) })).filter(
    section => section.items.length > 0,
  )
}
