import { describeIngredient, getGroupHeading } from '../../../app/domain/recipe/describeIngredient'
import { buildRecipe, foodIndex } from '../../support/recipeBuilders'

test.each([
  ['de', '1 Ei', 3, { name: 'Eier', note: null }],
  ['en', '½ cup (115 g) butter', 2, { name: 'butter', note: '230 g' }],
])('in %s, %j × %d is described as %j', (language, line, ratio, expected) => {
  const [ingredient] = buildRecipe('recipe', { language, ingredientLines: [line] }).ingredients
  const options = { ratio, language, textLanguage: language, unitSystem: 'imperial', foodIndex }

  expect(describeIngredient(ingredient, options)).toEqual(expected)
})

test('only the first ingredient of a group has its heading', () => {
  const ingredients = [null, { en: 'Dough' }, { en: 'Dough' }, { en: 'Sauce' }].map(group => ({ group }))

  const headings = ingredients.map((_, index) => getGroupHeading(ingredients, index, 'en'))

  expect(headings).toEqual([null, 'Dough', null, 'Sauce'])
})
