import { findTemperatures } from '../../app/domain/step/findTemperatures'

const HEATING_VERB = /\b(heat|heating|warm|bring)\b/i
const FRYING_VESSEL = /\b(pot|pan|saucepan|skillet|wok|Dutch oven)\b/i

const RAW_RICE_ID = /^(?!cooked_|puffed_|flattened_).+_rice$/
const DRIED_LEGUME_ID = /^dried_.*(bean|pea)$|(_lentil|_split_pea|_dal|mung_bean|urad_bean)$/
const COOKING_LIQUID_ID = /^(water|dashi|milk)$|_stock$/
const MIN_COLD_LIQUID_ML = { withRiceOrLegumes: 100, otherwise: 700 }
const EXEMPT_LIQUID_PREPARATION_IDS = ['boiling', 'hot', 'warmed', 'for_soaking', 'for_steaming']
const LOW_HEAT = /\blow(est)? heat\b|\bon (medium-)?low\b/i
const BOIL = /\bboil|\bto a (\w+ )?simmer\b/i

const WHOLE_BIRD_ID = /^(whole_(chicken|duck|goose|turkey)|cornish_hen)$/
// The minimum for red meat is the temperature at which a rare roast leaves the oven. Ham is only reheated.
const CORE_TEMPERATURES = [
  { foodIdPattern: WHOLE_BIRD_ID, minCelsius: 74 },
  { foodIdPattern: /^turkey_breast$/, minCelsius: 74 },
  { foodIdPattern: /^wild_boar_leg$/, minCelsius: 71 },
  { foodIdPattern: /^pork_(belly|knuckle|loin|neck|shoulder|tenderloin)$/, minCelsius: 63 },
  { foodIdPattern: /^(bone_in_ham|kassler)$/, minCelsius: 60 },
  { foodIdPattern: /^beef_(brisket|round|rump_cap|sirloin_roast|tenderloin)$/, minCelsius: 48 },
  { foodIdPattern: /^(lamb|veal|venison)_(breast|leg|loin|rack|saddle|shoulder)$/, minCelsius: 48 },
]
const MIN_ROAST_GRAMS = 500
const OVEN = /(?<!Dutch )\boven\b/
const NO_PREHEATING = /\bbroil|\bcold oven\b/i
const MAX_CORE_CELSIUS = 99
const CUT_PREPARATION_IDS = [
  'bite_size',
  'chopped',
  'chunks',
  'cubed',
  'diced',
  'pieces',
  'sliced',
  'strips',
  'thin_strips',
  'thinly_sliced',
]

function hasAnyPreparation(row, preparationIds) {
  return row.preparationIds.some(id => preparationIds.includes(id))
}

function isRiceOrLegume({ foodId }) {
  return RAW_RICE_ID.test(foodId) || DRIED_LEGUME_ID.test(foodId)
}

function isColdCookingLiquid(row) {
  const isCookingLiquid = COOKING_LIQUID_ID.test(row.foodId) && row.unit === 'ml'
  return isCookingLiquid && !hasAnyPreparation(row, EXEMPT_LIQUID_PREPARATION_IDS)
}

export function* checkDeepFryingVessel({ ingredients, steps }) {
  for (const { id } of ingredients.filter(row => row.preparationIds.includes('for_deep_frying'))) {
    const rowSteps = steps.filter(step => step.ingredientIds.includes(id))
    if (!rowSteps.some(step => HEATING_VERB.test(step.en) && FRYING_VESSEL.test(step.en))) {
      yield `row ${id}: for_deep_frying requires a step that heats it in a pot, pan or wok`
    }
  }
}

// Cold liquid on low heat uses up much of the step's duration before it starts to simmer.
export function* checkBoilBeforeLowHeat({ ingredients, steps }) {
  const getRows = step => ingredients.filter(row => step.ingredientIds.includes(row.id))
  for (const [index, step] of steps.entries()) {
    const lowHeatOffset = step.en.search(LOW_HEAT)
    if (lowHeatOffset < 0 || step.durations.en.length === 0 || BOIL.test(step.en.slice(0, lowHeatOffset))) continue
    // The row of rinsed, soaked or toasted rice or legumes belongs to the previous step.
    const hasRiceOrLegume = steps
      .slice(Math.max(index - 1, 0), index + 1)
      .flatMap(getRows)
      .some(isRiceOrLegume)
    const liquidMl = getRows(step)
      .filter(isColdCookingLiquid)
      .reduce((sum, row) => sum + row.amount, 0)
    if (liquidMl >= (hasRiceOrLegume ? MIN_COLD_LIQUID_ML.withRiceOrLegumes : MIN_COLD_LIQUID_ML.otherwise)) {
      yield `step ${index + 1} en: cold liquid requires a boil before a duration on low heat`
    }
  }
}

export function* checkOvenPreheating({ steps }) {
  const ovenStepIndex = steps.findIndex(step => step.timing.ovenCelsius)
  if (ovenStepIndex < 1 || NO_PREHEATING.test(steps[ovenStepIndex].en)) return
  if (!steps.slice(0, ovenStepIndex).some(step => OVEN.test(step.en) || NO_PREHEATING.test(step.en))) {
    yield `step ${ovenStepIndex + 1}: an earlier step must heat the oven`
  }
}

function isWholeBirdOrRoast(row, steps) {
  if (hasAnyPreparation(row, CUT_PREPARATION_IDS)) return false
  const isLargeCut = row.unit === 'piece' || row.amount >= MIN_ROAST_GRAMS
  return WHOLE_BIRD_ID.test(row.foodId) || (isLargeCut && steps.some(step => OVEN.test(step.en)))
}

export function* checkCoreTemperature({ ingredients, steps }) {
  for (const row of ingredients) {
    const minCelsius = CORE_TEMPERATURES.find(({ foodIdPattern }) => foodIdPattern.test(row.foodId))?.minCelsius
    if (!minCelsius || !isWholeBirdOrRoast(row, steps)) continue
    const temperatures = steps.flatMap(step => findTemperatures(step.en))
    if (!temperatures.some(({ degrees }) => degrees >= minCelsius && degrees <= MAX_CORE_CELSIUS)) {
      yield `row ${row.id}: a whole bird or roast requires a core temperature of at least ${minCelsius} °C`
    }
  }
}
