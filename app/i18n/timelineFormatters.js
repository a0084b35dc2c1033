import { toOvenDegrees } from '../domain/quantity/temperatures'
import { buildStepSegments, joinSegments } from '../domain/step/textSegments'
import { summarizeStep } from '../domain/timeline/summarizeStep'
import { formatDuration, joinCaption } from './formatters'

const TEMPERATURE_UNITS = { metric: '°C', imperial: '°F' }

/** `options` are those of buildStepSegments, and `t`. */
export function formatEventTitle(event, recipe, { t, ...options }) {
  if (event.type === 'preheat') {
    const temperature = `${toOvenDegrees(event.ovenCelsius, options.unitSystem)} ${TEMPERATURE_UNITS[options.unitSystem]}`
    return t(event.isAdjustment ? 'timeline.adjustOven' : 'timeline.heatOven', { temperature })
  }
  const language = recipe.textLanguage ?? options.language
  const text = joinSegments(buildStepSegments(recipe.steps[event.stepIndex], { ...options, language }))
  return summarizeStep(text, language)
}

/** Returns the dish of `event` and, for a step, its number and durations. */
export function formatEventCaption(event, recipe, { t, language }) {
  const title = recipe.title[language]
  if (event.type === 'preheat') return title

  const [handsOn, unattended] = [event.handsOnEndMs - event.startMs, event.endMs - event.handsOnEndMs].map(
    durationMs => durationMs > 0 && formatDuration(durationMs / 1000, t),
  )
  const wait =
    unattended && t(event.ovenCelsius === null ? 'timeline.waiting' : 'timeline.inOven', { duration: unattended })
  const durations = handsOn && wait ? t('timeline.sequence', { first: handsOn, second: wait }) : handsOn || wait
  return joinCaption([title, t('timers.step', { number: event.stepIndex + 1 }), durations])
}
