/** Returns what lists and search need of a recipe. The ingredient names of built-in recipes come from `foodIds`. */
export function summarizeRecipe({ ingredients, steps, ...fields }) {
  return {
    ...fields,
    foodIds: [...new Set(ingredients.map(ingredient => ingredient.foodId))],
    ingredientNames: fields.source === 'builtin' ? null : ingredients.map(ingredient => ingredient.name.en).join(' '),
  }
}
