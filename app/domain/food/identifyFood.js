import { LANGUAGES } from '../recipe/enums'
import { foldText } from '../text/foldText'
import { splitUnicodeWords } from '../text/splitText'
import { listEquivalentNames } from './createFoodIndex'
import { findAisle, findForm, getFormAisle } from './findAisle'
import { NAMESAKES, NEUTRAL_WORDS, QUALIFIER_WORDS } from './foodVocabulary'
import { stemWord } from './foodWords'

const FORM_ID_PREFIX = /^(?:canned|dried|fresh|frozen)_/
// This Turkish measure is a can or a box, so it means canned only for a food that has a canned form.
const CAN_OR_BOX_LABEL = 'kutu'
const TURKISH_PIECE_WORD = 'tane'

/** Returns whether `clause` only says which kind to buy: "unsalted", "aus der Dose". */
export function isQualifier(clause) {
  const words = splitUnicodeWords(clause)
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

// What was read as a measure or a remark can be part of a food's name: "1 head garlic" is not a garlic clove,
// "2 ears of corn" are not kernels, and "3 tane yenibahar" are whole berries.
function findLabeledFood({ name, unit, unitLabel, note }, { language, foodIndex }) {
  const label = unitLabel ?? (unit === 'piece' && language === 'tr' ? TURKISH_PIECE_WORD : null)
  const [remark] = note?.split(', ', 1) ?? []
  const labeledNames = label ? [`${label} ${name}`, `${label} of ${name}`, `${name} ${label}`, name + label] : []
  const annotatedNames = remark ? [label ? `${remark} ${label} ${name}` : `${name} ${remark}`] : []
  const foods = [...annotatedNames, ...labeledNames].map(text => foodIndex.findFoodByExactName(text, language))
  // "2 limes, juice" counts limes.
  return foods.find(food => food && !(food.source && unit === 'piece'))
}

// "2 peppers" are a vegetable, and "1 TL Paprika" is a spice.
function findNamesake({ name, unit, unitLabel }, { language, foodIndex }) {
  const food = splitUnicodeWords(name).length === 1 ? foodIndex.findFood(name, language) : null
  const unitKey = foldText(unitLabel ?? unit ?? '')
  const namesake = NAMESAKES.find(({ foodId, units }) => foodId === food?.id && units.includes(unitKey))
  return namesake && foodIndex.getFood(namesake.namesakeId)
}

/** Returns the `foodId`, which can be null, and the `aisle` of an ingredient or a typed item. */
export function identifyFood(ingredient, { language, foodIndex }) {
  const { name, unitLabel } = ingredient
  const form = findForm(`${qualifyName(ingredient)} ${unitLabel ?? ''}`)
  const labeledFood =
    findLabeledFood(ingredient, { language, foodIndex }) ?? findNamesake(ingredient, { language, foodIndex })
  const namedFood = labeledFood ?? foodIndex.findFoodByExactName(name, language) ?? foodIndex.findFood(name, language)
  // A food's own name can hold the word for another form: "haşlanmış kuru fasulye" are canned, not dried.
  const hasOwnForm =
    !unitLabel &&
    qualifyName(ingredient) === name &&
    FORM_ID_PREFIX.test(namedFood?.id) &&
    isEquivalentName(name, namedFood)
  const specificFood = hasOwnForm
    ? namedFood
    : (findFoodInForm(namedFood, { form, unitLabel, foodIndex }) ?? labeledFood)
  return {
    foodId: (specificFood ?? namedFood)?.id ?? null,
    aisle: specificFood?.aisle ?? findAisle(name, { form, language, foodIndex }),
  }
}

/** Returns whether `name` is a name or synonym of `food`, as opposed to a variety, in one of `languages`. */
export function isEquivalentName(name, food, languages = LANGUAGES) {
  const candidates = languages.flatMap(language => listEquivalentNames(food, language))
  const getKey = text => splitUnicodeWords(text).join(' ')
  // Built-in recipes use the dictionary's spelling, so most names need no folding.
  return candidates.includes(name) || candidates.map(getKey).includes(getKey(name))
}

export function isNeutralWord(word) {
  return NEUTRAL_WORDS.has(word) || NEUTRAL_WORDS.has(stemWord(word, 'de'))
}

function removeNeutralWords(name, food) {
  const isSoldFresh = food.aisle === 'produce'
  const isNeutral = word => isNeutralWord(word) || (isSoldFresh && findForm(word) === 'fresh')
  return splitUnicodeWords(name)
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
