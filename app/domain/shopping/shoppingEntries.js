import { FOOD_VOCABULARY } from '../food/foodVocabulary'
import { identifyFood, isEquivalentName, isSameProduct, qualifyName } from '../food/identifyFood'
import { getPackageSize, listAdditions } from '../recipe/noteQuantities'
import { MEASURES } from '../quantity/measures'
import { isPlainCount } from '../quantity/units'
import { LANGUAGES } from '../recipe/enums'
import { hasEmoji } from '../text/emoji'
import { foldText } from '../text/foldText'
import { pickQuantity, sumQuantities } from './contributions'

// An entry is what gets added to the list: the name, aisle and quantity fields of a line.

const COUNTING_NOUN = /\b(?:slice|clove|stalk|sprig|sheet)\b/
const CONJUNCTION = / (?:and|und|ve|&) /

/** Returns what identifies `entry` among the entries of its source. */
export function getEntryKey({ nameKey, unit, unitLabel, packageSize }) {
  return [nameKey, unit, unitLabel, packageSize?.amount, packageSize?.unit].filter(Boolean).join('|')
}

function findCountedName(food, unitLabel, language) {
  if (!MEASURES[language].some(measure => measure.singular === unitLabel)) return null
  const wordStart = FOOD_VOCABULARY[language].hasClosedCompounds ? '' : ' '
  const [singularName] = food.names[language]
  return ` ${foldText(singularName)} `.includes(`${wordStart}${foldText(unitLabel)} `) ? singularName : null
}

// The dictionary counts garlic as "garlic clove", so "2 cloves garlic" is two plain pieces of that food.
function mergeUnitLabelIntoName(entry, food) {
  if (!entry.unitLabel || food.names.en.length === 1) return entry
  const countedName = LANGUAGES.map(language => findCountedName(food, entry.unitLabel, language)).find(Boolean)
  return countedName ? { ...entry, name: countedName, unitLabel: null } : entry
}

// "1 sourdough" is a loaf, although the dictionary counts that food in slices.
function omitsCountingNoun(entry, food) {
  if (!isPlainCount(entry) || !COUNTING_NOUN.test(food.names.en[0])) return false
  return !Object.values(food.names).flat().map(foldText).includes(foldText(entry.name))
}

/** Adds `nameKey`, which is equal for names of the same thing to buy. */
export function addNameKey(entry, foodIndex) {
  const food = foodIndex.getFood(entry.foodId)
  const hasFoodName = food !== null && isEquivalentName(entry.name, food)
  // Every typed word and emoji counts, so "large onions" is "onions" only in a recipe.
  const isBareName = () => !hasEmoji(entry.name) && (hasFoodName || foodIndex.findFoodByExactName(entry.name))
  const canBeFood = food !== null && (!entry.isTyped || isBareName())
  if (!canBeFood || omitsCountingNoun(entry, food) || !isSameProduct(entry, food, foodIndex)) {
    return { ...entry, nameKey: `text:${foldText(entry.name).trim().replace(/\s+/g, ' ')}` }
  }
  const name = hasFoodName || entry.isTyped ? entry.name : food.names.en[0]
  return mergeUnitLabelIntoName({ ...entry, name, nameKey: `food:${food.id}` }, food)
}

/** Returns the entry for a typed `name` with the fields of its quantity. */
export function createTypedEntry(fields, { language, foodIndex }) {
  const entry = { packageSize: null, ...fields, ...identifyFood(fields, { language, foodIndex }), isTyped: true }
  return addNameKey(entry, foodIndex)
}

// "Salt and pepper" is no single food, but it belongs with the staples.
function findStapleId(name, { language, foodIndex }) {
  const foods = name.split(CONJUNCTION).map(part => foodIndex.findFood(part, language))
  return foods.every(food => food?.flags.includes('staple')) ? foods[0].id : null
}

// "1 limon suyu" is the juice of one lemon, so the thing to buy is a lemon.
function findCountedFruit(entry, foodIndex) {
  const source = foodIndex.getFood(entry.foodId)?.source
  return source && source.unit !== 'piece' && isPlainCount(entry) ? foodIndex.getFood(source.foodId) : null
}

function createIngredientEntry(ingredient, options) {
  const { foodId, aisle } = ingredient.foodId ? ingredient : identifyFood(ingredient, options)
  const entry = {
    ...pickQuantity(ingredient),
    name: qualifyName(ingredient),
    foodId: foodId ?? findStapleId(ingredient.name, options),
    aisle,
    isTyped: false,
    packageSize: getPackageSize(ingredient, options.language),
  }
  const fruit = findCountedFruit(entry, options.foodIndex)
  return addNameKey(fruit ? { ...entry, name: fruit.names.en[0], foodId: fruit.id } : entry, options.foodIndex)
}

function listUnscaledEntries(recipe, foodIndex) {
  const language = recipe.textLanguage ?? 'en'
  return recipe.ingredients.flatMap(row => {
    const { foodId, aisle } = row
    const name = row.name[language]
    if (recipe.source === 'builtin' && foodId) {
      return { ...pickQuantity(row), name, nameKey: `food:${foodId}`, foodId, aisle, isTyped: false, packageSize: null }
    }
    const ingredient = { ...row, name, note: row.note?.[language] ?? null }
    const ingredients = [ingredient, ...listAdditions(ingredient, language)]
    return ingredients.map(each => createIngredientEntry(each, { language, foodIndex }))
  })
}

export function scaleEntry(entry, ratio) {
  return {
    ...entry,
    amount: entry.amount && entry.amount * ratio,
    maxAmount: entry.maxAmount && entry.maxAmount * ratio,
  }
}

/** Returns what to buy for `recipe` at `ratio`, with one entry per key. */
export function createRecipeEntries(recipe, { ratio, foodIndex }) {
  const entriesByKey = new Map()
  for (const entry of listUnscaledEntries(recipe, foodIndex)) {
    if (foodIndex.getFood(entry.foodId)?.flags.includes('notPurchased')) continue
    const firstEntry = entriesByKey.get(getEntryKey(entry))
    entriesByKey.set(
      getEntryKey(entry),
      firstEntry ? { ...firstEntry, ...sumQuantities([firstEntry, entry], entry) } : entry,
    )
  }
  return [...entriesByKey.values()].map(entry => scaleEntry(entry, ratio))
}
