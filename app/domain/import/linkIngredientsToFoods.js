import { splitFoldedWords } from '../food/foodWords'
import { createMentionFinder } from './createMentionFinder'
import { PHRASES } from './vocabulary/pageVocabulary'

// "1 can tomatoes" is the food canned_tomato, which is in another aisle than tomato.
const CANNED_ID_PREFIX = 'canned_'

function findIngredientFood({ name, note, unitLabel }, language, foodIndex) {
  // A measure can be part of a food's name: "1 head garlic" is not a garlic clove.
  const labeledNames = unitLabel ? [`${unitLabel} ${name}`, `${name} ${unitLabel}`, name + unitLabel] : []
  const labeledFood = labeledNames
    .map(labeledName => foodIndex.findFoodByExactName(labeledName, language))
    .find(Boolean)
  const food = labeledFood ?? foodIndex.findFood(name, language)
  const isCanned = PHRASES.canWords.matchesPart(splitFoldedWords([unitLabel, name, note].join(' ')))
  return (food && isCanned && foodIndex.getFood(`${CANNED_ID_PREFIX}${food.id}`)) || food
}

function linkIngredient(ingredient, language, foodIndex) {
  if (ingredient.foodId) return ingredient

  const food = findIngredientFood(ingredient, language, foodIndex)
  return { ...ingredient, foodId: food?.id ?? null, aisle: food?.aisle ?? 'other' }
}

/** Adds `foodId` and `aisle` to each unlinked ingredient, and to each step the `ingredientIndexes` that it mentions. */
export function linkIngredientsToFoods(recipe, foodIndex) {
  const ingredients = recipe.ingredients.map(ingredient => linkIngredient(ingredient, recipe.language, foodIndex))
  const findMentions = createMentionFinder(ingredients, recipe.language ?? 'en', foodIndex)
  const steps = recipe.steps.map(step => ({ ...step, ingredientIndexes: findMentions(step.text) }))
  return { ...recipe, ingredients, steps }
}
