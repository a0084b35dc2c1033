import * as fc from 'fast-check'

import { addTypedItems, editItem } from '../../../app/domain/shopping/editShoppingList'
import { mergeShoppingItems, undoRemoval } from '../../../app/domain/shopping/mergeShoppingItems'
import { mergeDuplicateItems } from '../../../app/domain/shopping/shoppingItems'
import * as shoppingSources from '../../../app/domain/shopping/shoppingSources'
import { buildRecipe } from '../../support/recipeBuilders'
import { ExpectedList, FOODS } from './ExpectedList'
import { EMPTY_LIST, OPTIONS } from './shoppingLists'

const INITIAL_GRAMS = { cake: { butter: 100, sugar: 200 }, pie: { butter: 60, flour: 300 } }

function buildRecipeFromGrams(id, gramsByFood) {
  const ingredientLines = Object.entries(gramsByFood).map(([food, grams]) => `${grams} g ${food}`)
  return buildRecipe(id, { source: 'manual', ingredientLines })
}

const food = fc.constantFrom(...FOODS)
const grams = fc.constantFrom(20, 60, 100, 200)
const ratio = fc.constantFrom(0.5, 1, 2)
const recipeId = fc.constantFrom('cake', 'pie')
const day = fc.constantFrom('monday', 'thursday')
const clearChecked = list => ({ ...list, items: list.items.filter(item => !item.checked) })

// Each action applies to the real `list`, which it returns. The model has a method of the same name.
const ACTIONS = {
  addRecipe: [
    { recipeId, ratio },
    (list, { recipe, ratio }) => shoppingSources.addRecipe(list, recipe, { ...OPTIONS, ratio }),
  ],
  replaceRecipe: [
    { recipeId, ratio },
    (list, { recipe, ratio }) => shoppingSources.replaceRecipe(list, recipe, { ...OPTIONS, ratio }),
  ],
  saveRecipe: [
    { recipeId, gramsByFood: fc.dictionary(food, grams, { minKeys: 1, maxKeys: FOODS.length }) },
    (list, { recipe, gramsByFood }) =>
      shoppingSources.updateRecipe(list, {
        ...OPTIONS,
        previousRecipe: recipe,
        recipe: buildRecipeFromGrams(recipe.id, gramsByFood),
      }),
  ],
  removeRecipe: [{ recipeId }, (list, { recipeId }) => shoppingSources.removeRecipe(list, recipeId)],
  planRecipe: [
    { recipeId, day, ratio },
    (list, { recipe, day, ratio }) =>
      shoppingSources.setSource(list, { id: `${recipe.id}:${day}`, recipe, ratio }, OPTIONS),
  ],
  unplanRecipe: [
    { recipeId, day },
    (list, { recipeId, day }) => shoppingSources.removeSource(list, `${recipeId}:${day}`),
  ],
  typeItem: [{ food, grams }, (list, { food, grams }) => addTypedItems(list, `${grams} g ${food}`, OPTIONS)],
  raiseAmount: [
    { food, grams },
    (list, { food, grams }) => {
      const item = list.items.find(({ foodId, checked }) => foodId === food && !checked)
      return item ? editItem(list, item, { quantity: { ...item, amount: item.amount + grams } }, OPTIONS) : list
    },
  ],
  setChecked: [
    { food, checked: fc.boolean() },
    (list, { food, checked }) => ({
      ...list,
      items: list.items.map(item => (item.foodId === food ? { ...item, checked } : item)),
    }),
  ],
  clearChecked: [{}, clearChecked],
  removeAndUndo: [
    { recipeId, removesRecipe: fc.boolean() },
    (listBefore, { recipeId, removesRecipe }) => {
      const listAfter = removesRecipe ? shoppingSources.removeRecipe(listBefore, recipeId) : clearChecked(listBefore)
      return undoRemoval(addTypedItems(listAfter, 'soap', OPTIONS), { listBefore, listAfter })
    },
  ],
}

const actionSequence = fc.array(
  fc.oneof(...Object.entries(ACTIONS).map(([type, [fields]]) => fc.record({ type: fc.constant(type), ...fields }))),
  { maxLength: 30, size: 'max' },
)

function* runActions(actions) {
  const expectedList = new ExpectedList(INITIAL_GRAMS)
  let list = EMPTY_LIST
  for (const action of actions) {
    if (!expectedList.supportsAction(action)) continue
    const recipe = action.recipeId && buildRecipeFromGrams(action.recipeId, expectedList.gramsByRecipe[action.recipeId])
    const [, applyAction] = ACTIONS[action.type]
    list = applyAction(list, { ...action, recipe })
    list = { ...list, items: mergeDuplicateItems(list.items, item => item.unit) }
    expectedList[action.type](action)
    yield { list, expectedList }
  }
}

function getAmounts({ items }, food) {
  const listAmounts = checked =>
    items.filter(item => item.foodId === food && item.checked === checked).map(item => item.amount)
  return { unchecked: listAmounts(false), checkedTotal: listAmounts(true).reduce((sum, amount) => sum + amount, 0) }
}

test('after any sequence of actions, each line has the amount that the cook expects', () => {
  const property = fc.property(actionSequence, actions => {
    for (const { list, expectedList } of runActions(actions)) {
      expect(FOODS.map(food => getAmounts(list, food))).toEqual(FOODS.map(food => expectedList.getAmounts(food)))
    }
  })

  fc.assert(property, { seed: 1, numRuns: 200 })
})

describe('merging an earlier state of the list', () => {
  function assertForAllMerges(checkMerge) {
    const property = fc.property(actionSequence, fc.nat(), (actions, stateIndex) => {
      const states = [[], ...[...runActions(actions)].map(({ list }) => list.items)]
      const backupItems = states[stateIndex % states.length]
      checkMerge({ backupItems, mergedItems: mergeShoppingItems(backupItems, states.at(-1)) })
    })
    fc.assert(property, { seed: 1, numRuns: 50 })
  }

  test('twice equals merging it once', () => {
    assertForAllMerges(({ backupItems, mergedItems }) => {
      expect(mergeShoppingItems(backupItems, mergedItems)).toEqual(mergedItems)
    })
  })

  test('keeps line ids unique', () => {
    assertForAllMerges(({ mergedItems }) => {
      expect(new Set(mergedItems.map(item => item.id)).size).toBe(mergedItems.length)
    })
  })
})
