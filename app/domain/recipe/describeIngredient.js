import { getIngredientName } from '../food/getIngredientName'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { buildTextSegments, joinSegments } from '../step/textSegments'

function formatNote({ note, noteSpans }, options) {
  const { language } = options
  return note ? joinSegments(buildTextSegments({ text: note[language], spans: noteSpans?.[language] }, options)) : null
}

/** Returns the `{ name, note }` that go with an ingredient's displayed amount. */
export function describeIngredient(ingredient, { textLanguage, foodIndex, ...displayOptions }) {
  const { language } = displayOptions
  return {
    name: getIngredientName(ingredient, getDisplayQuantity(ingredient, displayOptions), { language, foodIndex }),
    note: formatNote(ingredient, { ...displayOptions, language: textLanguage ?? language, foodIndex }),
  }
}

/** Returns the name of the group that starts at `index`, or null. */
export function getGroupHeading(ingredients, index, language) {
  const group = ingredients[index].group?.[language] ?? null
  return group === ingredients[index - 1]?.group?.[language] ? null : group
}
