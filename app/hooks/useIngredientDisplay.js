import { useAppStores } from '../context/AppContext'
import { formatQuantityParts } from '../domain/quantity/formatQuantity'
import { describeIngredient } from '../domain/recipe/describeIngredient'
import { useComputed } from './useComputed'

/** Inside an observer: returns `{ amountText, unitText, quantityText, name, note }` at the recipe's current scale. */
export function useIngredientDisplay(recipe, ingredient) {
  const { sessions, foodIndex } = useAppStores()
  return useComputed(() => {
    const { displayOptions } = sessions.getSession(recipe.id)
    const { amountText, unitText } = formatQuantityParts(ingredient, displayOptions)
    const description = describeIngredient(ingredient, {
      ...displayOptions,
      textLanguage: recipe.textLanguage,
      foodIndex,
    })
    return { amountText, unitText, quantityText: `${amountText} ${unitText}`.trim(), ...description }
  })
}
