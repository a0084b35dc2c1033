import { formatQuantity } from '../quantity/formatQuantity'
import { getDisplayQuantity } from '../quantity/getDisplayQuantity'
import { UNIT_DEFINITIONS } from '../quantity/units'
import { foldText } from '../text/foldText'

function isDictionaryName(name, food) {
  const nameLists = Object.values(food.names)
  // Built-in recipes use the dictionary's spelling, so most lines need no folding.
  return nameLists.some(names => names.includes(name)) || nameLists.flat().map(foldText).includes(foldText(name))
}

function getItemName(item, { language, foodIndex }) {
  const food = item.isTyped ? null : foodIndex.getFood(item.foodId)
  if (!food || !isDictionaryName(item.name, food)) return item.name

  const forms = food.names[language]
  return food.listName[language] ?? (item.unit === 'piece' && !item.unitLabel ? forms[0] : forms.at(-1))
}

/** Returns a line's `name`, its displayed `quantity`, its formatted `quantityText`, and the whole line as `text`. */
export function describeShoppingItem(item, { language, unitSystem, foodIndex }) {
  const hasOnlyTypedAmounts = item.contributions.every(contribution => contribution.recipeId === null)
  const options = {
    ratio: 1,
    language,
    unitSystem: (hasOnlyTypedAmounts && UNIT_DEFINITIONS[item.unit]?.system) || unitSystem,
    isComputed: !hasOnlyTypedAmounts,
  }
  const name = getItemName(item, { language, foodIndex })
  const quantityText = formatQuantity(item, options)
  return { name, quantity: getDisplayQuantity(item, options), quantityText, text: `${name} ${quantityText}`.trim() }
}
