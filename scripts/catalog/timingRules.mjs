import { findTemperatures } from '../../app/domain/step/findTemperatures'
import { findActivity } from '../../app/domain/timer/findActivity'

const TOTAL_ROUNDING_MINUTES = 5
const BROILER = /\bbroil/i
const BROILER_CELSIUS = 250
const RESTING_ACTIVITIES = ['rest', 'cool']
const MAX_TRAILING_REST_MINUTES = 5

/**
 * A step starts when every earlier step has ended. Concurrent steps instead run one after another during the
 * unattended time of the step before them.
 */
export function sumTotalMinutes(timings) {
  let endMinute = 0
  let concurrentStartMinute = 0
  for (const { handsOnMinutes, unattendedMinutes = 0, isConcurrent } of timings) {
    const handsOnEndMinute = (isConcurrent ? concurrentStartMinute : endMinute) + handsOnMinutes
    concurrentStartMinute = isConcurrent ? handsOnEndMinute + unattendedMinutes : handsOnEndMinute
    endMinute = Math.max(endMinute, handsOnEndMinute + unattendedMinutes)
  }
  return Math.ceil(endMinute / TOTAL_ROUNDING_MINUTES) * TOTAL_ROUNDING_MINUTES
}

export function* checkTimingTotal({ steps, totalMinutes }) {
  const expectedMinutes = sumTotalMinutes(steps.map(step => step.timing))
  if (totalMinutes !== expectedMinutes)
    yield `totalMinutes is ${totalMinutes}; the step timing gives ${expectedMinutes}`
}

export function* checkTimingCoversDurations({ steps }) {
  for (const [index, { timing, durations }] of steps.entries()) {
    const stepMinutes = timing.handsOnMinutes + timing.unattendedMinutes
    const textMinutes = Math.ceil(durations.en.reduce((sum, { seconds }) => sum + seconds, 0) / 60)
    if (stepMinutes < textMinutes) yield `step ${index + 1}: timing has ${stepMinutes} min; the text has ${textMinutes}`
  }
}

export function* checkConcurrentSteps({ steps }) {
  for (const [index, { timing }] of steps.entries()) {
    if (!timing.isConcurrent) continue
    const sequentialStep = steps.slice(0, index).findLast(step => !step.timing.isConcurrent)
    if (!sequentialStep?.timing.unattendedMinutes) {
      yield `step ${index + 1}: isConcurrent requires unattendedMinutes in the sequential step before it`
    }
  }
}

export function* checkOvenTemperatures({ steps }) {
  const namedDegrees = new Set()
  for (const [index, { timing, en }] of steps.entries()) {
    for (const { degrees } of findTemperatures(en)) namedDegrees.add(degrees)
    if (BROILER.test(en)) namedDegrees.add(BROILER_CELSIUS)
    if (timing.ovenCelsius && !namedDegrees.has(timing.ovenCelsius)) {
      yield `step ${index + 1}: ovenCelsius ${timing.ovenCelsius} is named by neither this step nor an earlier one`
    }
  }
}

// The timeline reserves the oven until the end of a step.
export function* checkRestAfterBaking({ steps }) {
  for (const [index, { timing, en, durations }] of steps.entries()) {
    if (!timing.ovenCelsius || durations.en.length < 2) continue
    const lastDuration = durations.en.at(-1)
    const isRest = RESTING_ACTIVITIES.includes(findActivity(en, lastDuration, 'en'))
    if (isRest && lastDuration.seconds > MAX_TRAILING_REST_MINUTES * 60) {
      yield `step ${index + 1}: a rest of over ${MAX_TRAILING_REST_MINUTES} min after baking requires its own step`
    }
  }
}
