import { createFoodIndex } from '../../../app/domain/food/createFoodIndex'
import { SAMPLE_FOODS } from './sampleFoods'

const foodIndex = createFoodIndex(SAMPLE_FOODS)

test('createFoodIndex reads no food before the first lookup', () => {
  const readProperty = jest.fn()

  createFoodIndex([new Proxy({}, { get: readProperty })])

  expect(readProperty).not.toHaveBeenCalled()
})

test('getFood returns the food with that id', () => {
  expect(foodIndex.getFood('egg').aisle).toBe('dairy')
})

test.each(['unknown', 'constructor', null])('getFood returns null for the id %p', id => {
  expect(foodIndex.getFood(id)).toBeNull()
})

test.each([
  ['onions', 'en', 'onion'],
  ['ZWIEBELN', 'en', 'onion'],
  [' Kuru\u00a0SOĞAN ', 'de', 'onion'],
  ['Paprika', 'de', 'bell_pepper'],
  ['Paprika', 'en', 'paprika'],
  ['Ei', null, 'egg'],
])('findFoodByExactName(%p, %p) finds %s', (name, language, expectedId) => {
  expect(foodIndex.findFoodByExactName(name, language).id).toBe(expectedId)
})

test.each(['large onions', '', '%'])('findFoodByExactName returns null for %p', name => {
  expect(foodIndex.findFoodByExactName(name, 'en')).toBeNull()
})

test.each([
  ['large yellow onions', 'en', 'onion'],
  ['finely chopped red onion', 'en', 'red_onion'],
  ['extra-virgin olive oil for frying', 'en', 'olive_oil'],
  ['fresh parsley leaves', 'en', 'parsley'],
  ['chicken or vegetable stock', 'en', 'chicken_stock'],
  ['butter or margarine', 'en', 'butter'],
  ['frische glatte Petersilie', 'de', 'parsley'],
  ['kleine roten Zwiebeln', 'de', 'red_onion'],
  ['Ei(er)', 'de', 'egg'],
  ['Butter für die Form', 'de', 'butter'],
  ['orta boy soğan', 'tr', 'onion'],
  ['kızartmak için zeytinyağ', 'tr', 'olive_oil'],
  ['orta boy soğan', 'en', 'onion'],
])('findFood(%p, %p) finds %s', (name, language, expectedId) => {
  expect(foodIndex.findFood(name, language).id).toBe(expectedId)
})

test.each([
  ['peanut butter', 'en'],
  ['rose water', 'en'],
  ['rose water', 'de'],
  ['onion powder', 'en'],
  ['pickled onions', 'en'],
  ['salt and freshly ground black pepper', 'en'],
  ['Erdnussbutter', 'de'],
  ['vegane Butter', 'de'],
  ['Salz & Pfeffer', 'de'],
  ['gül suyu', 'tr'],
  ['soğan tozu', 'tr'],
])('findFood(%p, %p) returns null instead of a wrong food', (name, language) => {
  expect(foodIndex.findFood(name, language)).toBeNull()
})
