import { LANGUAGES } from '../recipe/enums'
import { groupByKey } from '../records/groupByKey'
import { foldText } from '../text/foldText'

// Each gives a key that sorts in ascending order. A recipe without a value comes last.
const KEY_GETTERS_BY_ORDER = {
  name: (summary, { language }) => foldText(summary.title[language]),
  time: summary => summary.totalMinutes ?? Number.MAX_VALUE,
  // The `createdAt` of a built-in recipe is only the time at which the catalog was stored.
  newest: summary => (summary.source === 'builtin' ? 1 : -summary.createdAt),
  rating: (summary, { ratingsByRecipeId }) => -(ratingsByRecipeId.get(summary.id) ?? 0),
  lastCooked: (summary, { datesByRecipeId }) =>
    datesByRecipeId.has(summary.id) ? -Date.parse(datesByRecipeId.get(summary.id)[0]) : 0,
}

export const SORT_ORDERS = ['bestMatch', ...Object.keys(KEY_GETTERS_BY_ORDER)]

/** A stable sort by keys that are all numbers or all strings. It compares only distinct keys, and strings natively. */
function sortByKey(elements, getKey) {
  const elementsByKey = groupByKey(elements, getKey)
  const keys = [...elementsByKey.keys()]
  keys.sort(typeof keys[0] === 'number' ? (first, second) => first - second : undefined)
  return keys.flatMap(key => elementsByKey.get(key))
}

/** `summaries` are in the order of best match, which also breaks ties. */
export function sortRecipes(summaries, sortOrder, context) {
  const getKey = KEY_GETTERS_BY_ORDER[sortOrder]
  return getKey ? sortByKey(summaries, summary => getKey(summary, context)) : summaries
}

// Above the everyday dishes of other languages, and below those of the current one.
const USER_RECIPE_FAMILIARITY = LANGUAGES.length

function getFamiliarity({ everydayIn, source, kinds }, language) {
  if (source !== 'builtin') return USER_RECIPE_FAMILIARITY
  if (!everydayIn.includes(language)) return everydayIn.length
  // Everybody knows béchamel, but a list should open with dishes.
  return USER_RECIPE_FAMILIARITY + (kinds[0] === 'condiment' ? 1 : everydayIn.length)
}

const MAX_TITLE_LENGTH = 100

/** Returns the indexes of `summaries`, best known first. Among equals, the shorter title is the plainer dish. */
export function getDefaultOrder(summaries, language) {
  return sortByKey([...summaries.keys()], index => {
    const summary = summaries[index]
    return Math.min(summary.title[language].length / MAX_TITLE_LENGTH, 1) - getFamiliarity(summary, language)
  })
}
