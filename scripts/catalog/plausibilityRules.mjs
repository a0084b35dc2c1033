// The limits detect errors of about a factor of 3, such as a wrong unit, so every volume has the density of water.
const GRAMS_PER_UNIT = { g: 1, ml: 1, tsp: 5, tbsp: 15 }

const DISCARDED_PREPARATION_IDS = new Set([
  'for_boiling',
  'for_brine',
  'for_cooling',
  'for_crust',
  'for_curing',
  'for_deep_frying',
  'for_drawing_water',
  'for_poaching',
  'for_soaking',
  'for_steaming',
])
const DISCARDED_HINT = 'a discarded row needs a preparation such as for_boiling, for_poaching, for_brine or for_curing'

const CHAPTER_LIMITS = {
  mains: { servingGrams: [120, 1300], saltPercent: [0.1, 3] },
  'quick-suppers': { servingGrams: [100, 1000], saltPercent: [0.1, 3] },
  'soups-stews': { servingGrams: [170, 1500], saltPercent: [0.1, 2.2] },
  'pasta-grains': { servingGrams: [90, 1100], saltPercent: [0.1, 3] },
  seafood: { servingGrams: [50, 1300], saltPercent: [0.1, 3] },
  'plant-forward': { servingGrams: [50, 1100], saltPercent: [0.1, 3] },
  'baking-brunch': { servingGrams: [30, 800], saltPercent: [0, 3] },
  'sauces-sides': { servingGrams: [4, 900], saltPercent: [0, 4] },
  desserts: { servingGrams: [25, 650], saltPercent: [0, 1.5] },
}
const YIELD_UNIT_GRAMS = { piece: [3, 900], slice: [15, 450], loaf: [200, 2500], jar: [30, 4000] }

const MAX_SALT_GRAMS_PER_SERVING = 10
const MAX_CONDIMENT_SALT_PERCENT = 20
const MAX_CONDIMENT_SERVING_GRAMS = 80
const MIN_SWEET_DISH_SUGAR_PERCENT = 2

const MAX_LEAVENING_PERCENT = { baking_powder: 4.5, baking_soda: 1.5, instant_yeast: 2.2, fresh_yeast: 7 }
const FLOUR_ID = /flour|semolina/

// Salt cod is desalted before cooking, and the sodium of leavening does not season a dish.
const NON_SEASONING_FOOD_IDS = new Set(['salt_cod', ...Object.keys(MAX_LEAVENING_PERCENT)])

function isDiscarded(row) {
  return row.preparationIds.some(id => DISCARDED_PREPARATION_IDS.has(id))
}

/** Returns the grams that remain in the dish, with each row weighted by `getFraction(row)`. */
function sumGrams(rows, getFraction = () => 1) {
  return rows
    .filter(row => row.amount && !isDiscarded(row))
    .map(row => row.amount * (row.unit === 'piece' ? row.food.pieceGrams : GRAMS_PER_UNIT[row.unit]) * getFraction(row))
    .reduce((sum, grams) => sum + grams, 0)
}

function getSaltGrams({ ingredients }) {
  const seasoningRows = ingredients.filter(row => !NON_SEASONING_FOOD_IDS.has(row.foodId))
  return sumGrams(seasoningRows, row => row.food.saltPercent / 100)
}

function getWeightPercent({ ingredients }, grams) {
  return (100 * grams) / sumGrams(ingredients)
}

function getGramsPerYieldUnit({ ingredients, baseYield }) {
  return sumGrams(ingredients) / baseYield
}

function isCondiment(recipe) {
  if (recipe.yieldUnit === 'jar') return recipe.chapter !== 'desserts'
  return recipe.chapter === 'sauces-sides' && getGramsPerYieldUnit(recipe) <= MAX_CONDIMENT_SERVING_GRAMS
}

function isSweetDish(recipe) {
  const sugarGrams = sumGrams(recipe.ingredients.filter(row => row.foodId.endsWith('sugar')))
  return getWeightPercent(recipe, sugarGrams) >= MIN_SWEET_DISH_SUGAR_PERCENT
}

function hasUncountedSalt({ ingredients }) {
  return ingredients.some(
    row => row.food.saltPercent > 0 && (!row.amount || isDiscarded(row) || NON_SEASONING_FOOD_IDS.has(row.foodId)),
  )
}

export function* checkYieldWeight(recipe) {
  const { chapter, yieldUnit } = recipe
  const [minimum, maximum] =
    yieldUnit === 'serving' ? CHAPTER_LIMITS[chapter].servingGrams : YIELD_UNIT_GRAMS[yieldUnit]
  const grams = Math.round(getGramsPerYieldUnit(recipe))
  if (grams < minimum) yield `weight per ${yieldUnit} is ${grams} g; expected at least ${minimum} g`
  if (grams > maximum) yield `weight per ${yieldUnit} is ${grams} g; expected at most ${maximum} g (${DISCARDED_HINT})`
}

export function* checkSaltPercent(recipe) {
  const [minimum, chapterMaximum] = CHAPTER_LIMITS[recipe.chapter].saltPercent
  const maximum = isCondiment(recipe) ? MAX_CONDIMENT_SALT_PERCENT : chapterMaximum
  const percent = getWeightPercent(recipe, getSaltGrams(recipe))
  const description = `salt is ${percent.toFixed(2)}% of the dish's weight`
  if (percent > maximum) yield `${description}; expected at most ${maximum}% (${DISCARDED_HINT})`
  if (percent < minimum && !hasUncountedSalt(recipe) && !isSweetDish(recipe)) {
    yield `${description}; expected at least ${minimum}% or a salt row without an amount`
  }
}

export function* checkSaltPerServing(recipe) {
  const grams = getSaltGrams(recipe) / recipe.baseYield
  if (recipe.yieldUnit === 'serving' && grams > MAX_SALT_GRAMS_PER_SERVING) {
    yield `salt per serving is ${grams.toFixed(1)} g; expected at most ${MAX_SALT_GRAMS_PER_SERVING} g (${DISCARDED_HINT})`
  }
}

export function* checkLeavening(recipe) {
  // Flourless confections such as honeycomb take several times as much baking soda as any dough.
  if (!recipe.ingredients.some(row => FLOUR_ID.test(row.foodId))) return

  for (const [foodId, maximum] of Object.entries(MAX_LEAVENING_PERCENT)) {
    const percent = getWeightPercent(recipe, sumGrams(recipe.ingredients.filter(row => row.foodId === foodId)))
    if (percent > maximum) {
      yield `${foodId} is ${percent.toFixed(2)}% of the dish's weight; expected at most ${maximum}% (${DISCARDED_HINT})`
    }
  }
}
