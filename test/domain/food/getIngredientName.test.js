import { getIngredientName } from '../../../app/domain/food/getIngredientName'
import { foodIndex } from '../../support/recipeBuilders'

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
  ['large egg', 'egg', { amount: 3 }, 'en', 'large eggs'],
  ['chopped onion', 'onion', { amount: 2, unit: 'cup' }, 'en', 'chopped onion'],
  ['kleine Zwiebeln', 'onion', { amount: 1 }, 'de', 'kleine Zwiebel'],
  ['Bio-Ei', 'egg', { amount: 2 }, 'de', 'Bio-Eier'],
  ['großes Ei', 'egg', { amount: 2 }, 'de', 'großes Ei'],
  ['Äpfel', 'apple', { amount: 1 }, 'de', 'Apfel'],
  ['Apfel', 'apple', { amount: 2 }, 'de', 'Äpfel'],
  ['quince', null, { amount: 3 }, 'en', 'quince'],
])('%p (%s) with %j in %s reads %p', (text, foodId, quantity, language, expectedName) => {
  const ingredient = { name: { en: text, tr: text, de: text }, foodId }
  const displayQuantity = { maxAmount: null, unit: 'piece', unitLabel: null, ...quantity }

  expect(getIngredientName(ingredient, displayQuantity, { language, foodIndex })).toBe(expectedName)
})
