import { createSearchKey } from './createSearchKey'
import { createPostingTable } from './postingTable'

/** Maps each value in `valueLists` to the indexes of the lists that contain it. */
function invertLists(valueLists) {
  const indexesByValue = new Map()
  valueLists.forEach((values, index) => {
    values.forEach(value => {
      const indexes = indexesByValue.get(value)
      if (indexes) indexes.push(index)
      else indexesByValue.set(value, [index])
    })
  })
  return indexesByValue
}

function createWordPostings(keys) {
  const indexesByWord = invertLists(keys.map(key => (key ? key.trim().split(' ') : [])))
  return Array.from(indexesByWord, ([word, indexes]) => ({ key: ` ${word} `, indexes }))
}

function createFoodPostings(summaries, foodKeysById) {
  return [...invertLists(summaries.map(summary => summary.foodIds))]
    .filter(([foodId]) => foodKeysById.has(foodId))
    .map(([foodId, indexes]) => ({ key: foodKeysById.get(foodId).key, indexes }))
}

/** Maps the id of each food to its search key and the distinct characters of that key. */
export function createFoodKeys(foods, language) {
  return new Map(
    foods.map(({ id, names, synonyms, varieties }) => {
      const key = createSearchKey([...names[language], ...synonyms[language], ...varieties[language]].join(' '))
      return [id, { key, characters: [...new Set(key)].join('') }]
    }),
  )
}

/**
 * Indexes the titles and the ingredients of `summaries`. Each of the two fields has an inverted index, `postingTable`,
 * and `characterLists`, one string per summary that contains every character of the field.
 */
export function buildSearchSegment(summaries, foodKeysById, language) {
  const titleKeys = summaries.map(summary => createSearchKey(summary.title[language]))
  const nameKeys = summaries.map(({ ingredientNames }) => (ingredientNames ? createSearchKey(ingredientNames) : ''))
  const getFoodCharacters = foodId => foodKeysById.get(foodId)?.characters ?? ''
  return {
    summaries,
    titleKeys,
    titleField: { postingTable: createPostingTable(createWordPostings(titleKeys)), characterLists: titleKeys },
    ingredientField: {
      postingTable: createPostingTable([
        ...createFoodPostings(summaries, foodKeysById),
        ...createWordPostings(nameKeys),
      ]),
      characterLists: summaries.map(({ foodIds }, index) => foodIds.map(getFoodCharacters).join('') + nameKeys[index]),
    },
  }
}
