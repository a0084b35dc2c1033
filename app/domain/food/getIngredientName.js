import { isPlainCount } from '../quantity/units'
import { foldText } from '../text/foldText'

const MODIFIED_NOUN = /^(.*[ -])([^ -]+)$/

/** Returns whether the food after a quantity is named in the singular. */
export function isSingular(quantity) {
  return isPlainCount(quantity) && (quantity.maxAmount ?? quantity.amount) <= 1
}

// A user recipe has the same text in every slot, so its name can be a form of another language.
function findForms(name, food, language) {
  const foldedName = foldText(name)
  return [food.names[language], ...Object.values(food.names)].find(forms => forms.map(foldText).includes(foldedName))
}

function selectForm(name, forms, displayQuantity) {
  const [form, otherForm = ''] = isSingular(displayQuantity) ? forms : [...forms].reverse()
  // "Apfel" and "Äpfel" are equal when folded, so `name` is compared with the form that does not apply.
  return foldText(name) === foldText(otherForm) ? form : name
}

// A German adjective keeps its ending only before a feminine noun, which adds "n": "rote Zwiebel", but "großes Ei".
function hasVariableAdjective(modifiers, forms, food) {
  return forms === food.names.de && modifiers.includes(' ') && forms[1] !== `${forms[0]}n`
}

/**
 * Returns the ingredient's name in `language`. A name that is one of its food's forms, or a counted name that ends in
 * one, follows the number in `displayQuantity` ("1 Ei", "1 kg Kartoffeln", "3 large eggs"). Any other stays as typed.
 */
export function getIngredientName(ingredient, displayQuantity, { language, foodIndex }) {
  const name = ingredient.name[language]
  const food = foodIndex.getFood(ingredient.foodId)
  if (!food) return name

  const forms = findForms(name, food, language)
  if (forms) return selectForm(name, forms, displayQuantity)

  const [, modifiers, noun] = MODIFIED_NOUN.exec(name) ?? []
  const nounForms = noun && isPlainCount(displayQuantity) && findForms(noun, food, language)
  if (!nounForms || hasVariableAdjective(modifiers, nounForms, food)) return name
  return modifiers + selectForm(noun, nounForms, displayQuantity)
}
