import {
  buildCollection,
  buildFood,
  buildRecipe,
  getProblemLines,
  buildLocalizedText,
  SOUP_FILE,
} from './catalogBuilders'

const MAINS_FILE = 'catalog/recipes/mains/test.yaml'
const FOOD_FILE = 'catalog/foods/spices.yaml'
const COLLECTIONS_FILE = 'catalog/collections.yaml'

test.each([
  [{ id: 'soup' }, 'soup: id "soup"'],
  [{ title: { ...buildLocalizedText('Stew'), en: 'Sour-Soup' } }, 'stew: en title "sour soup"'],
  [{ title: { ...buildLocalizedText('Stew'), tr: 'EKŞİ ÇORBA' } }, 'stew: tr title "eksi corba"'],
])('a second recipe with %j is a duplicate', (overrides, expectedText) => {
  const soup = buildRecipe({ title: { en: 'Sour Soup', tr: 'Ekşi Çorba', de: 'Saure Suppe' } })
  const stew = buildRecipe({ id: 'stew', texts: ['Brown.', 'Braise.', 'Rest.'] })

  const lines = getProblemLines({ [SOUP_FILE]: [soup], [MAINS_FILE]: [{ ...stew, ...overrides }] })

  expect(lines).toEqual([`${MAINS_FILE}: ${expectedText} is also used by soup (${SOUP_FILE})`])
})

test.each([
  ['onion', {}, 'id "onion"'],
  ['shallot', { de: ['Schalotte', 'ZWIEBELN'] }, 'de name or synonym "zwiebeln"'],
  ['shallot', { synonyms: { tr: ['sogan'] } }, 'tr name or synonym "sogan"'],
])('a food %s with %j is a duplicate', (id, overrides, expectedText) => {
  expect(getProblemLines({ [FOOD_FILE]: { [id]: buildFood('shallot', overrides) } })).toEqual([
    `${FOOD_FILE}: ${id}: ${expectedText} is also used by onion (catalog/foods/produce.yaml)`,
  ])
})

test.each([
  ['in another language', { de: ['onion'] }],
  ['within one food', { synonyms: { en: ['Shallot'] } }],
])('a food name may repeat %s', (_, overrides) => {
  expect(getProblemLines({ [FOOD_FILE]: { shallot: buildFood('shallot', overrides) } })).toEqual([])
})

test.each([
  [{ recipeIds: ['soup'] }, 'baker: recipe id "soup" is also used by saucier'],
  [{ recipeIds: ['bread'] }, 'baker: recipe id "bread" matches no valid recipe'],
  [{ id: 'saucier', name: buildLocalizedText('Baker') }, 'saucier: id "saucier" is also used by saucier'],
])('a second collection with %j is rejected', (overrides, expectedText) => {
  const collections = [buildCollection({ recipeIds: ['soup'] }), buildCollection({ id: 'baker', ...overrides })]

  const lines = getProblemLines({ [SOUP_FILE]: [buildRecipe()], [COLLECTIONS_FILE]: collections })

  expect(lines).toEqual([expect.stringContaining(`${COLLECTIONS_FILE}: ${expectedText}`)])
})
