import { groupByKey } from '../records/groupByKey'
import { foldText } from '../text/foldText'

/** Returns the indexes of the `ingredients` of each name that is listed more than once. */
function listRepeatedRows(ingredients) {
  const indexesByName = groupByKey([...ingredients.keys()], index => foldText(ingredients[index].name))
  return [...indexesByName.values()].filter(indexes => indexes.length > 1)
}

/**
 * Returns `mentionsByStep` with only those of the equally named `rowIndexes` that each step means: the ones in the
 * groups of its other ingredients. Without groups, as many steps as rows take one each, in order.
 */
function selectRepeatedRows(mentionsByStep, rowIndexes, { ingredients, repeatedIndexes }) {
  const mentioningSteps = mentionsByStep.filter(mentions => mentions.includes(rowIndexes[0]))
  const getGroup = index => ingredients[index].group
  const hasGroups = new Set(rowIndexes.map(getGroup)).size > 1

  function listMeantRows(mentions) {
    if (!hasGroups)
      return mentioningSteps.length === rowIndexes.length ? [rowIndexes[mentioningSteps.indexOf(mentions)]] : []
    const groups = mentions.filter(index => !repeatedIndexes.includes(index)).map(getGroup)
    return rowIndexes.filter(index => groups.includes(getGroup(index)))
  }

  return mentionsByStep.map(mentions => {
    const meantRows = mentioningSteps.includes(mentions) ? listMeantRows(mentions) : []
    return mentions.filter(index => meantRows.length === 0 || meantRows.includes(index) || !rowIndexes.includes(index))
  })
}

/** `mentionsByStep` has the indexes of the `ingredients` that each step names. A name can be listed more than once. */
export function resolveRepeatedRows(mentionsByStep, ingredients) {
  const repeatedRows = listRepeatedRows(ingredients)
  const context = { ingredients, repeatedIndexes: repeatedRows.flat() }
  return repeatedRows.reduce(
    (mentions, rowIndexes) => selectRepeatedRows(mentions, rowIndexes, context),
    mentionsByStep,
  )
}
