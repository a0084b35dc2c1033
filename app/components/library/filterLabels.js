import { formatCuisine } from '../../i18n/formatters'

const MAX_LISTED_NAME_COUNT = 4
const TOGGLE_NAMES = ['isQuick', 'isVegetarian', 'isPorkFree']

/** The plural, where a food has one. */
export const getFoodLabel = (food, language) => food.listName[language] ?? food.names[language].at(-1)

function formatFoodList(names, t) {
  const foods = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')
  const amount = names.length - MAX_LISTED_NAME_COUNT
  return amount > 0 ? t('filters.andMore', { foods, amount }) : foods
}

/** Returns "Contains cashews" for the `foods` of a recipe that the filters exclude, or null if there are none. */
export function formatContainsText(foods, { t, language }) {
  const names = foods.map(food => getFoodLabel(food, language))
  return names.length > 0 ? t('filters.contains', { foods: formatFoodList(names, t) }) : null
}

/** `name` is 'cuisine', 'kind' or 'tag', and a `value` of null stands for any. */
export function getCriterionLabel(name, value, t) {
  if (value === null) return t(`filters.any.${name}`)
  if (name === 'cuisine') return formatCuisine(value, t)
  return name === 'kind' ? t(`dishKinds.${value}`) : value
}

/** Returns the ids of `cuisines` in the alphabetical order of their names. */
export function sortCuisineIds(cuisines, { t, language }) {
  const collator = new Intl.Collator(language)
  return cuisines
    .map(({ id }) => ({ id, name: formatCuisine(id, t) }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ id }) => id)
}

/** Returns a label for each active one of the saved `filters`, with one for all that is left out. */
export function listFilterLabels(filters, excludedFoods, { t, language }) {
  const excludedNames = [
    ...filters.excludedFamilies.map(family => t(`foodFamilies.${family}`)),
    ...excludedFoods.map(food => getFoodLabel(food, language)),
  ]
  return [
    ...TOGGLE_NAMES.filter(name => filters[name]).map(name => t(`filters.${name}`)),
    ...(excludedNames.length > 0 ? [t('filters.without', { foods: formatFoodList(excludedNames, t) })] : []),
  ]
}
