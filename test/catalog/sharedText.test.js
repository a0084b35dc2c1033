import { formatRecipeText } from '../../app/domain/recipe/formatRecipeText'
import { linkIngredientsToFoods } from '../../app/domain/recipe/linkIngredientsToFoods'
import { parseRecipeText } from '../../app/domain/import/parseRecipeText'
import { LANGUAGES } from '../../app/domain/recipe/enums'
import { ingredientSchema } from '../../app/domain/recipe/recipeSchema'
import { buildStepSegments, joinSegments } from '../../app/domain/step/textSegments'
import { foodIndex } from '../support/recipeBuilders'
import { CATALOG_RECIPES } from '../support/testCatalog'

const recipes = CATALOG_RECIPES.map(recipe => ({
  ...recipe,
  ingredients: recipe.ingredients.map(ingredient => ({ ...ingredient, ...ingredientSchema.parse(ingredient) })),
}))

test.each(LANGUAGES)('the shared text of every catalog recipe reads back equal in %s', language => {
  const options = { ratio: 1, unitSystem: 'metric', language, foodIndex }

  for (const recipe of recipes) {
    const { title, baseYield, yieldUnit, totalMinutes, ingredients, steps } = recipe

    const parseResult = linkIngredientsToFoods(parseRecipeText(formatRecipeText(recipe, options)), foodIndex)

    expect(parseResult).toMatchObject({
      title: title[language],
      baseYield,
      yieldUnit,
      totalMinutes,
      language,
      ingredients: ingredients.map(({ amount, unit, foodId, group }) => ({
        amount: amount && expect.closeTo(amount, 1),
        unit,
        foodId,
        group: group?.[language] ?? null,
      })),
      steps: steps.map(step => ({ text: joinSegments(buildStepSegments(step, options)) })),
      note: null,
      removedLines: [],
    })
  }
})
