import { applyProgress } from '../../../app/domain/timeline/applyProgress'
import { scheduleMeal } from '../../../app/domain/timeline/scheduleMeal'
import { buildTimedRecipe, describeTasks, formatClock, parseTime, ROAST, SALAD } from '../../support/timedRecipes'

const SERVE_AT_MS = parseTime('19:00')

/** `exitTimes` are those at which the cook left the steps of the first of `recipes`. */
function listForecast(clockText, exitTimes, recipes = [ROAST, SALAD]) {
  const progressByRecipeId = new Map(
    recipes.map(({ id }) => [id, { stepIndex: 0, startedAtMs: parseTime('12:00'), stepTimes: {} }]),
  )
  Object.assign(progressByRecipeId.get(recipes[0].id), {
    stepIndex: exitTimes.length,
    stepTimes: Object.fromEntries(
      exitTimes.map((time, index) => [recipes[0].steps[index].id, { exitMs: parseTime(time) }]),
    ),
  })
  const schedule = { ...scheduleMeal({ recipes, serveAtMs: SERVE_AT_MS }), serveAtMs: SERVE_AT_MS }
  const { tasks, readyAtMs } = applyProgress(schedule, { progressByRecipeId, nowMs: parseTime(clockText) })
  return [...describeTasks(tasks.filter(task => !task.isDone)), formatClock(readyAtMs)]
}

test('a step within its time moves nothing', () => {
  expect(listForecast('17:45', [])).toEqual([
    '17:40 roast 1',
    '17:50 roast 2',
    '18:35 salad 1',
    '18:50 salad 2',
    '18:55 roast 3',
    '19:00',
  ])
})

test('a step that overruns moves the later steps of every dish', () => {
  expect(listForecast('18:10', []).slice(1)).toEqual([
    '18:10 roast 2',
    '18:55 salad 1',
    '19:10 salad 2',
    '19:15 roast 3',
    '19:20',
  ])
})

test.each(['18:30', '18:40'])(
  'at %s a dish that has not started keeps the delay of the dish in the oven',
  clockText => {
    expect(listForecast(clockText, ['18:20', '18:25'])[0]).toBe('19:05 salad 1')
  },
)

test('a dish that is only prepared takes on the delay of another dish', () => {
  expect(listForecast('18:20', ['17:00'], [SALAD, ROAST]).slice(2)).toEqual(['19:20 salad 2', '19:25 roast 3', '19:30'])
})

test('being early does not bring the meal forward', () => {
  expect(listForecast('17:00', ['17:00'])[0]).toBe('17:50 roast 2')
})

test('leaving a step early in its wait starts the wait', () => {
  expect(listForecast('18:05', ['17:50', '18:05'], [ROAST])).toEqual(['19:05 roast 3', '19:10'])
})

test('leaving a step at the end of its wait ends the wait', () => {
  expect(listForecast('18:55', ['17:50', '18:55'], [ROAST])).toEqual(['18:55 roast 3', '19:00'])
})

test('a dish that is late in the oven delays one that needs another temperature', () => {
  const recipes = [buildTimedRecipe('cake', '10+40@160 1', { holdMinutes: 200 }), buildTimedRecipe('pizza', '5+10@250')]

  expect(listForecast('18:05', ['18:05'], recipes)).toEqual(['18:45 cake 2', '18:55 pizza 1', '19:10'])
})
