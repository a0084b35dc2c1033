import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { parseIngredientLine } from '../import/parseIngredientLine'
import { MEASURES } from '../quantity/measures'
import { LANGUAGES } from '../recipe/enums'
import { foldText } from '../text/foldText'

// An entry is what gets added to the list: a name, a quantity, an aisle and the recipe that needs it.

function createNameKey(name, foodId) {
  return foodId ? `food:${foodId}` : `text:${foldText(name).trim().replace(/\s+/g, ' ')}`
}

function findCountedName(food, unitLabel, language) {
  if (!MEASURES[language].some(measure => measure.singular === unitLabel)) return null
  const wordStart = FOOD_VOCABULARY[language].hasClosedCompounds ? '' : ' '
  const [singularName] = food.names[language]
  return ` ${foldText(singularName)} `.includes(`${wordStart}${foldText(unitLabel)} `) ? singularName : null
}

// The dictionary counts garlic as "garlic clove", so "2 cloves garlic" is two plain pieces of that food.
function mergeUnitLabelIntoName(entry, foodIndex) {
  const food = entry.unitLabel && foodIndex.getFood(entry.foodId)
  const isCountable = food && food.names.en.length > 1
  if (!isCountable) return entry
  const countedName = LANGUAGES.map(language => findCountedName(food, entry.unitLabel, language)).find(Boolean)
  return countedName ? { ...entry, name: countedName, unitLabel: null } : entry
}

export function createRecipeEntries(recipe, { ratio, language, foodIndex }) {
  return recipe.ingredients
    .filter(ingredient => !foodIndex.getFood(ingredient.foodId)?.flags.includes('notPurchased'))
    .map(({ name, foodId, aisle, amount, maxAmount, unit, unitLabel }) => ({
      name: name[language],
      nameKey: createNameKey(name[language], foodId),
      foodId,
      aisle,
      isTyped: false,
      amount: amount && amount * ratio,
      maxAmount: maxAmount && maxAmount * ratio,
      unit,
      unitLabel,
      recipeId: recipe.id,
    }))
    .map(entry => mergeUnitLabelIntoName(entry, foodIndex))
}

/** Only an exact food name merges with that food. A longer name such as "organic milk" takes only its aisle. */
export function resolveTypedName(name, { language, foodIndex }) {
  const food = foodIndex.findFoodByExactName(name, language)
  const foodId = food?.id ?? null
  const aisle = (food ?? foodIndex.findFood(name, language))?.aisle ?? 'other'
  return { name, nameKey: createNameKey(name, foodId), foodId, aisle, isTyped: true }
}

export function createTypedEntry(text, { language, foodIndex }) {
  const { name, note, amount, maxAmount, unit, unitLabel } = parseIngredientLine(text, language)
  const typedName = amount === null ? text.trim() : [name, note].filter(Boolean).join(', ')
  const nameFields = resolveTypedName(typedName, { language, foodIndex })
  return mergeUnitLabelIntoName({ ...nameFields, amount, maxAmount, unit, unitLabel, recipeId: null }, foodIndex)
}
