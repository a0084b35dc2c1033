import { findDurations } from '../duration/findDurations'
import { roundToStep } from '../quantity/roundAmount'
import { convertDegrees } from '../quantity/temperatures'
import { findFoldedMatches, sortSpans } from '../quantity/textScanning'
import { findTemperatures } from '../step/findTemperatures'
import { foldText } from '../text/foldText'
import { findActivity } from '../timer/findActivity'
import { listSequentialDurations } from './listSequentialDurations'
import { isOnlyPreheating } from './summarizeStep'
import {
  CONSTANT_WORK,
  DAY_COUNT,
  MEANWHILE,
  OVEN_HEATING,
  OVEN_USE,
  OVERNIGHT,
  STOVE_USE,
  UNTIMED_WAITS,
} from './timelineVocabulary'

const UNTIMED_STEP_MINUTES = 5
const UNTIMED_BAKING_MINUTES = 30
const SETUP_MINUTES = 2
const OVERNIGHT_MINUTES = 8 * 60
const MIN_UNATTENDED_MINUTES = 5
const MAX_HANDS_ON_MINUTES = 30
// In a step that names the stove, only a longer duration can be in the oven.
const MAX_STOVE_MINUTES = 10
const DEFAULT_OVEN_CELSIUS = 180
// A lower temperature is that of the food.
const MIN_OVEN_CELSIUS = 100
const HANDS_ON_ACTIVITIES = ['fry', 'grill', 'mix', 'knead']
const OVEN_ACTIVITIES = ['bake', 'roast', 'braise', 'cook', 'grill', 'fry', null]
const EXTENSIBLE_ACTIVITIES = ['soak', 'marinate', 'cool']
const MIN_EXTENSIBLE_MINUTES = 30
const WAITING_ACTIVITIES = [...EXTENSIBLE_ACTIVITIES, 'rest', 'rise']
const SECONDS_PER_DAY = 24 * 60 * 60

const timingsByRecipe = new WeakMap()

function findOvenCelsius(text) {
  return findTemperatures(text)
    .filter(temperature => !temperature.isDifference)
    .map(({ degrees, scale }) => (scale === 'F' ? roundToStep(convertDegrees(degrees, 'C'), 5) : degrees))
    .find(celsius => celsius >= MIN_OVEN_CELSIUS)
}

function listUntimedPeriods(foldedText) {
  if (OVEN_USE.test(foldedText) && !OVEN_HEATING.test(foldedText) && !STOVE_USE.test(foldedText)) {
    return [{ minutes: UNTIMED_BAKING_MINUTES, isInOven: true }]
  }
  return UNTIMED_WAITS.filter(({ pattern }) => pattern.test(foldedText)).map(({ minutes, canBeInOven }) => ({
    minutes,
    canBeInOven,
  }))
}

/** Returns the durations of a step's timers, and its waits of days, which are too long for a timer. */
function listDurations(step, language) {
  const text = step.text[language]
  const waits = findFoldedMatches(text, DAY_COUNT)
    .map(({ start, end, groups }) => ({ start, end, seconds: Number(groups.count) * SECONDS_PER_DAY }))
    .filter(duration => WAITING_ACTIVITIES.includes(findActivity(text, duration, language)))
  return sortSpans([...(step.durations?.[language] ?? findDurations(text)), ...waits])
}

/** Returns the parts of a step as `{ minutes, isHandsOn, isExtensible, isInOven, canBeInOven }`. */
function listPeriods(step, language) {
  const text = step.text[language]
  const foldedText = foldText(text)
  const isOnStove = STOVE_USE.test(foldedText)
  const namesOven = OVEN_USE.test(foldedText)
  const isConstantWork = CONSTANT_WORK.test(foldedText)
  const periods = listSequentialDurations(text, listDurations(step, language)).map(duration => {
    const activity = findActivity(text, duration, language)
    const minutes = Math.ceil(duration.seconds / 60)
    const canBeInOven = OVEN_ACTIVITIES.includes(activity) && !(isOnStove && minutes <= MAX_STOVE_MINUTES)
    const isBaking = activity === 'bake' && !isOnStove && minutes >= MIN_UNATTENDED_MINUTES
    const isInOven = canBeInOven && (namesOven || isBaking)
    const isAttended = HANDS_ON_ACTIVITIES.includes(activity) || isConstantWork
    const isHandsOn = minutes < MIN_UNATTENDED_MINUTES || (isAttended && !isInOven && minutes <= MAX_HANDS_ON_MINUTES)
    const isExtensible = EXTENSIBLE_ACTIVITIES.includes(activity) && minutes >= MIN_EXTENSIBLE_MINUTES
    return { minutes, isHandsOn, isExtensible, isInOven, canBeInOven }
  })
  if (!OVERNIGHT.test(foldedText)) return periods.length > 0 ? periods : listUntimedPeriods(foldedText)

  // "2 hours or overnight" is one wait.
  const longPeriod = periods.find(period => period.minutes >= 60)
  const overnightPeriod = { minutes: OVERNIGHT_MINUTES, ...longPeriod, isExtensible: !longPeriod?.isInOven }
  return [...periods.filter(period => period !== longPeriod), overnightPeriod]
}

const sumMinutes = periods => periods.reduce((sum, period) => sum + period.minutes, 0)

/** If a recipe heats the oven and never says what goes in, that is its longest cooking from `heatingIndex` on. */
function listOvenPeriods(periodsByStep, heatingIndex) {
  const ovenPeriods = periodsByStep.flat().filter(period => period.isInOven)
  if (ovenPeriods.length > 0 || heatingIndex === -1) return ovenPeriods
  const candidates = periodsByStep.slice(heatingIndex).flatMap(periods => periods.filter(period => period.canBeInOven))
  return candidates.sort((first, second) => second.minutes - first.minutes).slice(0, 1)
}

function estimateTimings({ steps, textLanguage }) {
  const language = textLanguage ?? 'en'
  const periodsByStep = steps.map(step => listPeriods(step, language))
  const heatingIndex = steps.findIndex(step => OVEN_HEATING.test(foldText(step.text[language])))
  const ovenPeriods = listOvenPeriods(periodsByStep, heatingIndex)
  let ovenCelsius = DEFAULT_OVEN_CELSIUS
  return periodsByStep.map((periods, stepIndex) => {
    const text = steps[stepIndex].text[language]
    ovenCelsius = findOvenCelsius(text) ?? ovenCelsius
    // The timeline has its own event for preheating, shortly before the oven is needed.
    if (periods.length === 0 && ovenPeriods.length > 0 && isOnlyPreheating(text, language)) {
      return { handsOnMinutes: 0, unattendedMinutes: 0 }
    }
    const handsOnMinutes = sumMinutes(periods.filter(period => period.isHandsOn))
    return {
      handsOnMinutes: periods.length === 0 ? UNTIMED_STEP_MINUTES : SETUP_MINUTES + handsOnMinutes,
      unattendedMinutes: sumMinutes(periods) - handsOnMinutes,
      ovenCelsius: periods.some(period => ovenPeriods.includes(period)) ? ovenCelsius : null,
      isConcurrent: MEANWHILE.test(text),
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
