import { foldText } from '../text/foldText'

/** Returns whether the food after a quantity is named in the singular. */
export function isSingular({ amount, maxAmount, unit, unitLabel }) {
  return unit === 'piece' && !unitLabel && (maxAmount ?? amount) <= 1
}

/**
 * Returns the ingredient's name in `language`. A name that is one of its food's forms follows the number in
 * `displayQuantity` ("1 Ei", "3 Eier", "1 kg Kartoffeln"); any other name stays as typed.
 */
export function getIngredientName(ingredient, displayQuantity, { language, foodIndex }) {
  const name = ingredient.name[language]
  const food = foodIndex.getFood(ingredient.foodId)
  if (!food) return name

  // A user recipe has the same text in every slot, so its name can be a form of another language.
  const isTypedForm = form => foldText(form) === foldText(name)
  const forms = [food.names[language], ...Object.values(food.names)].find(candidates => candidates.some(isTypedForm))
  if (!forms) return name

  const inflectedName = isSingular(displayQuantity) ? forms[0] : forms.at(-1)
  return isTypedForm(inflectedName) ? name : inflectedName
}
