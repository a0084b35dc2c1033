import { findDurations } from '../duration/findDurations'
import { roundToStep } from '../quantity/roundAmount'
import { findTemperatures } from '../step/findTemperatures'
import { foldText } from '../text/foldText'
import { findActivity } from '../timer/findActivity'
import { MEANWHILE, OVEN_USE, OVERNIGHT, STOVE_USE } from './timelineVocabulary'

const UNTIMED_STEP_MINUTES = 5
const UNTIMED_BAKING_MINUTES = 30
const SETUP_MINUTES = 2
const OVERNIGHT_MINUTES = 8 * 60
const MIN_UNATTENDED_MINUTES = 5
const MAX_HANDS_ON_MINUTES = 30
const DEFAULT_OVEN_CELSIUS = 180
// A lower temperature is that of the food.
const MIN_OVEN_CELSIUS = 100
const HANDS_ON_ACTIVITIES = ['fry', 'grill', 'mix', 'knead']
const OVEN_ACTIVITIES = ['bake', 'roast', 'braise', 'cook', 'grill', 'fry', null]
const EXTENSIBLE_ACTIVITIES = ['soak', 'marinate', 'cool']
const MIN_EXTENSIBLE_MINUTES = 30

const timingsByRecipe = new WeakMap()

function findOvenCelsius(text) {
  return findTemperatures(text)
    .filter(temperature => !temperature.isDifference)
    .map(({ degrees, scale }) => (scale === 'F' ? roundToStep(((degrees - 32) * 5) / 9, 5) : degrees))
    .find(celsius => celsius >= MIN_OVEN_CELSIUS)
}

function listPeriods({ text, durations }, language) {
  const foldedText = foldText(text[language])
  const periods = (durations?.[language] ?? findDurations(text[language])).map(duration => {
    const activity = findActivity(text[language], duration, language)
    const minutes = Math.ceil(duration.seconds / 60)
    const isInOven =
      (activity === 'bake' && !STOVE_USE.test(foldedText)) ||
      (OVEN_ACTIVITIES.includes(activity) && OVEN_USE.test(foldedText))
    const needsCook = HANDS_ON_ACTIVITIES.includes(activity) && !isInOven && minutes <= MAX_HANDS_ON_MINUTES
    const isExtensible = EXTENSIBLE_ACTIVITIES.includes(activity) && minutes >= MIN_EXTENSIBLE_MINUTES
    return { minutes, isInOven, isExtensible, isHandsOn: needsCook || minutes < MIN_UNATTENDED_MINUTES }
  })
  if (periods.length === 0 && OVEN_USE.test(foldedText)) return [{ minutes: UNTIMED_BAKING_MINUTES, isInOven: true }]
  if (!OVERNIGHT.test(foldedText)) return periods

  // "2 hours or overnight" is one wait.
  const longPeriod = periods.find(period => period.minutes >= 60)
  const overnightPeriod = { minutes: OVERNIGHT_MINUTES, ...longPeriod, isExtensible: !longPeriod?.isInOven }
  return [...periods.filter(period => period !== longPeriod), overnightPeriod]
}

const sumMinutes = periods => periods.reduce((sum, period) => sum + period.minutes, 0)

function estimateTimings({ steps, textLanguage }) {
  const language = textLanguage ?? 'en'
  let ovenCelsius = DEFAULT_OVEN_CELSIUS
  return steps.map(step => {
    ovenCelsius = findOvenCelsius(step.text[language]) ?? ovenCelsius
    const periods = listPeriods(step, language)
    const handsOnMinutes = sumMinutes(periods.filter(period => period.isHandsOn))
    const isInOven = periods.some(period => period.isInOven)
    return {
      handsOnMinutes: periods.length === 0 ? UNTIMED_STEP_MINUTES : SETUP_MINUTES + handsOnMinutes,
      unattendedMinutes: sumMinutes(periods) - handsOnMinutes,
      ovenCelsius: isInOven ? ovenCelsius : null,
      isConcurrent: MEANWHILE.test(step.text[language]),
      isExtensible: Boolean(periods.at(-1)?.isExtensible),
    }
  })
}

export const hasEstimatedTimings = recipe => recipe.steps.some(step => !step.timing)

/** Returns the `timing` of each step. A user recipe has none, so it is estimated from the text, once per recipe. */
export function getStepTimings(recipe) {
  if (!hasEstimatedTimings(recipe)) return recipe.steps.map(step => step.timing)
  if (!timingsByRecipe.has(recipe)) timingsByRecipe.set(recipe, estimateTimings(recipe))
  return timingsByRecipe.get(recipe)
}
