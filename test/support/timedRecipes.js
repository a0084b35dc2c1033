import { MS_PER_MINUTE } from '../../app/domain/records/calendarDates'
import { buildRecipe } from './recipeBuilders'

const TIMING_TOKEN = /^(\d+)(?:\+(\d+))?(?:@(\d+))?(c)?(x)?$/

function parseTiming(token) {
  const [, handsOn, unattended = 0, celsius, concurrentMark, extensibleMark] = TIMING_TOKEN.exec(token)
  return {
    handsOnMinutes: Number(handsOn),
    unattendedMinutes: Number(unattended),
    ...(celsius && { ovenCelsius: Number(celsius) }),
    isConcurrent: Boolean(concurrentMark),
    isExtensible: Boolean(extensibleMark),
  }
}

/** `timingText` has one token per step: `HANDS_ON[+UNATTENDED][@CELSIUS]`, then `c` if concurrent, `x` if extensible. */
export function buildTimedRecipe(id, timingText, { holdMinutes = 10, ...fields } = {}) {
  const timings = timingText.split(' ').map(parseTiming)
  const recipe = buildRecipe(id, { stepTexts: timings.map(() => 'Cook.'), ...fields })
  return { ...recipe, holdMinutes, steps: recipe.steps.map((step, index) => ({ ...step, timing: timings[index] })) }
}

/** Returns the local time `clockText`, such as '19:30', on a day of January 2027. The 16th is a Saturday. */
export function parseTime(clockText, day = 16) {
  return new Date(2027, 0, day, ...clockText.split(':').map(Number)).getTime()
}

export function formatClock(timeMs) {
  return new Date(timeMs).toTimeString().slice(0, 5)
}

export const toMs = minutes => minutes * MS_PER_MINUTE

export const describeTasks = tasks =>
  tasks.map(task => `${formatClock(task.startMs)} ${task.recipeId} ${task.stepIndex + 1}`)

export const ROAST = buildTimedRecipe('roast', '10 5+60@200 5', {
  title: 'Roast',
  ingredientLines: ['1 kg beef'],
  stepTexts: ['Sear the beef.', 'Roast for 60 min.', 'Carve.'],
})

export const SALAD = buildTimedRecipe('salad', '15 5', {
  title: 'Salad',
  holdMinutes: 20,
  ingredientLines: ['400 g tomatoes'],
  stepTexts: ['Slice 400 g tomatoes.', 'Toss.'],
})
