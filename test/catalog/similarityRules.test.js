import { buildRecipe, buildRow, getProblemLines, buildLocalizedText, SOUP_FILE } from './catalogBuilders'

const LENTIL_SOUP = buildRecipe({
  texts: ['Rinse the red lentils in a sieve.', 'Simmer the red lentils until soft.', 'Blend and season with salt.'],
})

function compareWithLentilSoup(texts) {
  const ingredients = [buildRow('onion', 990), buildRow('salt', 10)]
  return getProblemLines({ [SOUP_FILE]: [LENTIL_SOUP, buildRecipe({ id: 'onion-soup', texts, ingredients })] })
}

test('a copy with swapped foods has similarity 1', () => {
  const texts = ['Rinse the onions in a sieve.', 'Simmer the onions until soft.', 'Blend and season with salt.']

  expect(compareWithLentilSoup(texts)).toContain(
    `${SOUP_FILE}: onion-soup: step similarity must be under 0.35 but is 1.00 with soup (${SOUP_FILE})`,
  )
})

test('a copy with one changed word in each step is a near-duplicate', () => {
  const texts = ['Wash the onions in a sieve.', 'Simmer the onions until tender.', 'Mash and season with salt.']

  expect(compareWithLentilSoup(texts)).toEqual([expect.stringContaining('but is 0.47 with soup')])
})

test('a separately written recipe is accepted', () => {
  const texts = ['Brown the onions slowly.', 'Cover and cook them until soft.', 'Taste and season with salt.']

  expect(compareWithLentilSoup(texts)).toEqual([])
})

test.each([
  [3, []],
  [4, ['catalog/recipes: 26 of 30 steps are unique; expected at least 90%']],
])('one step shared by %i of 10 recipes gives %j', (sharingCount, expectedLines) => {
  const recipes = Array.from({ length: 10 }, (_, index) =>
    buildRecipe({ id: `soup${index}`, step: index < sharingCount ? buildLocalizedText('Stir.') : {} }),
  )

  expect(getProblemLines({ [SOUP_FILE]: recipes })).toEqual(expectedLines)
})
