import { LANGUAGES } from '../recipe/enums'
import { listEquivalentNames } from './createFoodIndex'
import { findAisle, findForm, getFormAisle } from './findAisle'
import { NEUTRAL_WORDS, QUALIFIER_WORDS } from './foodVocabulary'
import { splitFoldedWords, stemWord } from './foodWords'

const FORM_ID_PREFIX = /^(?:canned|dried|fresh|frozen)_/
// This Turkish measure is a can or a box, so it means canned only for a food that has a canned form.
const CAN_OR_BOX_LABEL = 'kutu'

/** Returns whether `clause` only says which kind to buy: "unsalted", "aus der Dose". */
export function isQualifier(clause) {
  const words = splitFoldedWords(clause)
  return words.length > 0 && words.every(word => QUALIFIER_WORDS.has(word) || findForm(word))
}

/** Returns `name` with those clauses of `note` that change what is bought. */
export function qualifyName({ name, note }) {
  return [name, ...(note?.split(', ').filter(isQualifier) ?? [])].join(', ')
}

// "1 can tomatoes" is the food canned_tomato.
function findFoodInForm(food, { form, unitLabel, foodIndex }) {
  const idPrefix = unitLabel === CAN_OR_BOX_LABEL ? 'canned' : form
  return food && foodIndex.getFood(`${idPrefix}_${food.id.replace(FORM_ID_PREFIX, '')}`)
}

// A measure can be part of a food's name: "1 head garlic" is not a garlic clove.
function findLabeledFood({ name, unitLabel }, { language, foodIndex }) {
  const labeledNames = unitLabel ? [`${unitLabel} ${name}`, `${name} ${unitLabel}`, name + unitLabel] : []
  return labeledNames.map(labeledName => foodIndex.findFoodByExactName(labeledName, language)).find(Boolean)
}

/** Returns the `foodId`, which can be null, and the `aisle` of an ingredient or a typed item. */
export function identifyFood(ingredient, { language, foodIndex }) {
  const { name, unitLabel } = ingredient
  const form = findForm(`${qualifyName(ingredient)} ${unitLabel ?? ''}`)
  const labeledFood = findLabeledFood(ingredient, { language, foodIndex })
  const namedFood = labeledFood ?? foodIndex.findFoodByExactName(name, language) ?? foodIndex.findFood(name, language)
  const specificFood = findFoodInForm(namedFood, { form, unitLabel, foodIndex }) ?? labeledFood
  return {
    foodId: (specificFood ?? namedFood)?.id ?? null,
    aisle: specificFood?.aisle ?? findAisle(name, { form, language, foodIndex }),
  }
}

/** Returns whether `name` is a name or synonym of `food`, as opposed to a variety, in one of `languages`. */
export function isEquivalentName(name, food, languages = LANGUAGES) {
  const candidates = languages.flatMap(language => listEquivalentNames(food, language))
  const getKey = text => splitFoldedWords(text).join(' ')
  // Built-in recipes use the dictionary's spelling, so most names need no folding.
  return candidates.includes(name) || candidates.map(getKey).includes(getKey(name))
}

function removeNeutralWords(name, food) {
  const isSoldFresh = food.aisle === 'produce'
  const isNeutral = word =>
    NEUTRAL_WORDS.has(word) || NEUTRAL_WORDS.has(stemWord(word, 'de')) || (isSoldFresh && findForm(word) === 'fresh')
  return splitFoldedWords(name)
    .filter(word => !isNeutral(word))
    .join(' ')
}

/** Returns whether `name` with `unitLabel` is the same thing to buy as `food`, and not a variety or another form. */
export function isSameProduct({ name, unitLabel }, food, foodIndex) {
  const form = findForm(unitLabel ?? '')
  if (getFormAisle(food, form) !== food.aisle) return false
  if (isEquivalentName(name, food) || isEquivalentName(removeNeutralWords(name, food), food)) return true
  if (findLabeledFood({ name, unitLabel }, { foodIndex }) === food) return true

  const namedFood = foodIndex.findFoodByExactName(name)
  return findFoodInForm(namedFood, { form, unitLabel, foodIndex }) === food && isEquivalentName(name, namedFood)
}
