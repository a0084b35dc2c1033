import { formatNumber } from '../domain/quantity/formatNumber'
import { getHandsOnMinutes } from '../domain/recipe/getHandsOnMinutes'
import { parseCalendarDate, toCalendarDate } from '../domain/records/calendarDates'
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

/** Returns `calendarDate` as "3 January", with its year unless that is the current one. */
export function formatDate(calendarDate, t) {
  const date = parseCalendarDate(calendarDate)
  const values = { day: date.getDate(), month: t(`dates.months.${date.getMonth()}`), year: date.getFullYear() }
  return t(values.year === new Date().getFullYear() ? 'dates.dayMonth' : 'dates.dayMonthYear', values)
}

export function formatCookedDate(calendarDate, t) {
  if (calendarDate === toCalendarDate(Date.now())) return t('history.cookedToday')
  return t('history.cookedOn', { date: formatDate(calendarDate, t) })
}

/** Omits the falsy `parts`. */
export function joinCaption(parts) {
  return parts.filter(Boolean).join(' · ')
}

/** A backup from a later release can hold a `cuisine` that has no name here. */
export function formatCuisine(cuisine, t) {
  return t([`cuisines.${cuisine}`, 'cuisines.intl'])
}

export function formatChapter(chapter, t) {
  return t(chapter ? `chapters.${chapter}` : 'library.myRecipes')
}

/** Returns the origin, or else the chapter, and the total time of a recipe or summary. */
export function formatRecipeCaption({ cuisine, chapter, totalMinutes }, t) {
  return joinCaption([
    cuisine ? formatCuisine(cuisine, t) : formatChapter(chapter, t),
    totalMinutes && formatDuration(totalMinutes * 60, t),
  ])
}

/** Returns the total and hands-on time of `recipe`, as far as they are known. */
export function formatRecipeTimes(recipe, t) {
  const handsOnMinutes = getHandsOnMinutes(recipe)
  return joinCaption([
    recipe.totalMinutes && formatDuration(recipe.totalMinutes * 60, t),
    handsOnMinutes && t('recipe.handsOn', { time: formatDuration(handsOnMinutes * 60, t) }),
  ])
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
