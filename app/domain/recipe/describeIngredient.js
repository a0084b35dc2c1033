import { getIngredientName } from '../food/getIngredientName'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { scaleIngredientNote } from '../step/scaleAmountsInText'

/** Returns the `{ name, note }` that go with an ingredient's displayed amount. */
export function describeIngredient(ingredient, { textLanguage, foodIndex, ...displayOptions }) {
  const { ratio, language } = displayOptions
  return {
    name: getIngredientName(ingredient, getDisplayQuantity(ingredient, displayOptions), { language, foodIndex }),
    note: scaleIngredientNote(ingredient.note?.[language] ?? null, ingredient, {
      ratio,
      language: textLanguage ?? language,
    }),
  }
}

/** Returns the name of the group that starts at `index`, or null. */
export function getGroupHeading(ingredients, index, language) {
  const group = ingredients[index].group?.[language] ?? null
  return group === ingredients[index - 1]?.group?.[language] ? null : group
}
