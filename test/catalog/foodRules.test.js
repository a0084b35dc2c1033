import { buildFood, getProblemLines } from './catalogBuilders'

const FOOD_FILE = 'catalog/foods/meat_fish.yaml'

test.each([
  [{ source: { foodId: 'pig', amount: 1, unit: 'g' } }, 'source.foodId "pig" matches no food'],
  [{ families: ['shellfish'] }, 'family shellfish requires flag fish'],
  [{ families: ['egg', 'egg'] }, 'contains a duplicate family'],
  [{ families: ['sugar'] }, 'families'],
  [{ tr: ['jambon'], flags: ['meat', 'pork'] }, 'must contain "domuz"'],
  [{ varieties: { en: ['onion'] } }, '"onion" is also used by'],
])('a food with %j is rejected', (overrides, expectedText) => {
  const problemLines = getProblemLines({ [FOOD_FILE]: { ham: buildFood('ham', overrides) } })

  expect(problemLines).toEqual([expect.stringContaining(expectedText)])
})
