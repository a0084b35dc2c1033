import { formatNumber } from '../domain/quantity/formatNumber'
import { splitSeconds } from '../domain/timer/timerDisplay'

const MIN_HOURS_SHOWN_AS_DAYS = 48

function splitDuration(totalSeconds) {
  const parts = splitSeconds(totalSeconds)
  return parts.hours < MIN_HOURS_SHOWN_AS_DAYS ? parts : { days: Math.floor(parts.hours / 24), hours: parts.hours % 24 }
}

export function formatDuration(totalSeconds, t) {
  const parts = Object.entries(splitDuration(totalSeconds))
    .filter(([, value]) => value > 0)
    .map(([unit, value]) => t(`duration.${unit}`, { value }))
  return parts.join(' ') || t('duration.seconds', { value: 0 })
}

export function formatYield(amount, yieldUnit, { t, language }) {
  return t(`yield.${yieldUnit}`, { count: amount, amount: formatNumber(amount, language, 1) })
}

export function formatRecipeCount(count, { t, language }) {
  return t('library.recipeCount', { count, amount: formatNumber(count, language, 0) })
}

/** Returns the chapter and total time of a recipe or summary, as far as they are known. */
export function formatRecipeCaption({ chapter, totalMinutes }, t) {
  const parts = [
    chapter ? t(`chapters.${chapter}`) : t('library.myRecipes'),
    totalMinutes && formatDuration(totalMinutes * 60, t),
  ]
  return parts.filter(Boolean).join(' · ')
}

function formatTimerDetail({ label, recipeTitle, activity, stepNumber }, t) {
  if (label && recipeTitle) return label
  if (activity) return t(`timers.activities.${activity}`)
  return stepNumber ? t('timers.step', { number: stepNumber }) : ''
}

/** Returns the `title` of a timer, usually its dish, and a `detail` such as "Bake", which may be empty. */
export function formatTimerLabelParts(timer, { t, language }) {
  const { label, recipeTitle, initialSec, ordinal } = timer
  return {
    title: recipeTitle?.[language] || label || t('timers.defaultName', { time: formatDuration(initialSec, t) }),
    detail: [formatTimerDetail(timer, t), ordinal > 1 && `(${ordinal})`].filter(Boolean).join(' '),
  }
}

export function formatTimerLabel(timer, translator) {
  const { title, detail } = formatTimerLabelParts(timer, translator)
  return detail ? `${title} · ${detail}` : title
}
