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

export function formatTimerLabel({ label, stepNumber }, t) {
  return stepNumber === null ? label : `${label} · ${t('timers.step', { number: stepNumber })}`
}
