import { createFoodIndex } from '../../../app/domain/food/createFoodIndex'
import { getIngredientName } from '../../../app/domain/food/getIngredientName'
import { SAMPLE_FOODS } from './sampleFoods'

const foodIndex = createFoodIndex(SAMPLE_FOODS)

test.each([
  ['Ei', 'egg', { amount: 3 }, 'de', 'Eier'],
  ['Eier', 'egg', { amount: 1 }, 'de', 'Ei'],
  ['onions', 'onion', { amount: 0.5 }, 'en', 'onion'],
  ['onion', 'onion', { amount: 1, maxAmount: 2 }, 'en', 'onions'],
  ['Zwiebel', 'onion', { amount: 1, unit: 'kg' }, 'de', 'Zwiebeln'],
  ['onion', 'onion', { amount: 1, unitLabel: 'bag' }, 'en', 'onions'],
  ['onion', 'onion', { amount: null, unit: null }, 'en', 'onions'],
  ['yumurta', 'egg', { amount: 3 }, 'tr', 'yumurta'],
  ['Ei', 'egg', { amount: 3 }, 'en', 'Eier'],
  ['Eggs', 'egg', { amount: 2 }, 'en', 'Eggs'],
  ['large egg', 'egg', { amount: 3 }, 'en', 'large egg'],
  ['quince', null, { amount: 3 }, 'en', 'quince'],
])('%p (%s) with %j in %s reads %p', (text, foodId, quantity, language, expectedName) => {
  const ingredient = { name: { en: text, tr: text, de: text }, foodId }
  const displayQuantity = { maxAmount: null, unit: 'piece', unitLabel: null, ...quantity }

  expect(getIngredientName(ingredient, displayQuantity, { language, foodIndex })).toBe(expectedName)
})
