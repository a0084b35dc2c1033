// Lower bounds, so that the rows always fill `mountHeight`. The chrome is the bar, hero, scale panel, heading and footer.
const CHROME_HEIGHT = 420
const INGREDIENT_HEIGHT = 57
const HEADING_HEIGHT = 44
const STEP_HEIGHT = 43

function countRows(height, rowHeight, rowCount) {
  return Math.max(0, Math.min(rowCount, Math.ceil(height / rowHeight)))
}

/** Returns what of a one-column recipe page can be within `mountHeight`. `hasEnd` is for what follows the steps. */
export function getRecipeRowLimits({ ingredients, steps }, mountHeight) {
  const ingredientsHeight = mountHeight - CHROME_HEIGHT
  const stepsHeight = ingredientsHeight - ingredients.length * INGREDIENT_HEIGHT - HEADING_HEIGHT
  return {
    ingredientLimit: countRows(ingredientsHeight, INGREDIENT_HEIGHT, ingredients.length),
    hasSteps: stepsHeight > -HEADING_HEIGHT,
    stepLimit: countRows(stepsHeight, STEP_HEIGHT, steps.length),
    hasEnd: stepsHeight > steps.length * STEP_HEIGHT,
  }
}
