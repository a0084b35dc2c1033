import { listOvenIntervals } from '../../../app/domain/timeline/oven'
import { scheduleMeal } from '../../../app/domain/timeline/scheduleMeal'
import { buildRecipe } from '../../support/recipeBuilders'
import { buildTimedRecipe, describeTasks, formatClock, parseTime, ROAST, SALAD, toMs } from '../../support/timedRecipes'

const scheduleRecipes = (recipes, clockText = '19:00') => scheduleMeal({ recipes, serveAtMs: parseTime(clockText) })
const listStarts = (recipes, clockText) => describeTasks(scheduleRecipes(recipes, clockText).tasks)
const listPreheats = ({ tasks }) =>
  listOvenIntervals(tasks).map(interval => `${formatClock(interval.preheatMs)} ${interval.ovenCelsius}`)

test('a dish fills the wait of another, and the one that keeps worst ends last', () => {
  expect(listStarts([SALAD, ROAST])).toEqual([
    '17:40 roast 1',
    '17:50 roast 2',
    '18:35 salad 1',
    '18:50 salad 2',
    '18:55 roast 3',
  ])
})

test('a task has its times and its oven temperature', () => {
  expect(scheduleRecipes([ROAST]).tasks.slice(0, 2)).toMatchObject([
    { ovenCelsius: null },
    {
      recipeId: 'roast',
      stepId: ROAST.steps[1].id,
      startMs: parseTime('17:50'),
      handsOnEndMs: parseTime('17:55'),
      endMs: parseTime('18:55'),
      ovenCelsius: 200,
    },
  ])
})

test('a concurrent step ends with the wait that it runs in', () => {
  expect(listStarts([buildTimedRecipe('ragu', '10+90 3+12c 5')])).toEqual([
    '17:15 ragu 1',
    '18:40 ragu 2',
    '18:55 ragu 3',
  ])
})

test('two last-minute dishes are both prepared before either is cooked', () => {
  const fields = { holdMinutes: 5, stepTexts: ['Chop everything.', 'Fry it.'] }
  const recipes = ['beef', 'greens'].map(id => buildTimedRecipe(id, '20 5', fields))

  expect(listStarts(recipes)).toEqual(['18:10 greens 1', '18:30 beef 1', '18:50 greens 2', '18:55 beef 2'])
})

test('a cold dessert is finished before the last half hour', () => {
  const trifle = buildTimedRecipe('trifle', '20+120x 5', { holdMinutes: 1440 })

  expect(listStarts([ROAST, trifle])).toEqual(expect.arrayContaining(['16:05 trifle 1', '18:25 trifle 2']))
})

test('dishes within 10 °C share the oven', () => {
  const schedule = scheduleRecipes([ROAST, buildTimedRecipe('gratin', '10+40@190')])

  expect([listPreheats(schedule), schedule.conflicts]).toEqual([['17:40 200'], []])
})

test('the oven gets time to change its temperature, and the dish that must wait is reported', () => {
  const chicken = buildTimedRecipe('chicken', '5+25@220', { holdMinutes: 5 })
  const schedule = scheduleRecipes([chicken, buildTimedRecipe('gratin', '10+60@160', { holdMinutes: 20 })])

  expect(listPreheats(schedule)).toEqual(['17:05 160', '18:20 220'])
  expect(schedule.conflicts).toEqual([
    { type: 'hotterOven', recipeId: 'gratin', otherRecipeId: 'chicken', waitMs: toMs(40) },
  ])
})

test('two dishes that need the cook until they are served conflict', () => {
  const { conflicts } = scheduleRecipes([
    buildTimedRecipe('risotto', '20', { holdMinutes: 0 }),
    buildTimedRecipe('fritters', '25'),
  ])

  expect(conflicts).toEqual([{ type: 'busyCook', recipeId: 'fritters', otherRecipeId: 'risotto', waitMs: toMs(20) }])
})

test('an extensible wait moves work from the night to the evening before', () => {
  const { tasks, conflicts } = scheduleRecipes([buildTimedRecipe('beans', '5+480x 10+50')], '12:00')

  expect([tasks.map(task => task.startMs), conflicts]).toEqual([[parseTime('22:55', 15), parseTime('11:00')], []])
})

test('work at night that no wait can avoid is reported', () => {
  const { conflicts } = scheduleRecipes([buildTimedRecipe('pork', '10+480@110 10')], '12:00')

  expect(conflicts).toEqual([{ type: 'nightWork', recipeId: 'pork', startMs: parseTime('03:40') }])
})

test('a meal just after midnight is cooked across it without a conflict', () => {
  const { tasks, conflicts } = scheduleRecipes([ROAST], '00:30')

  expect([tasks[0].startMs, conflicts]).toEqual([parseTime('23:10', 15), []])
})

test('a step with more hands-on time than a day has is scheduled', () => {
  expect(scheduleRecipes([buildTimedRecipe('stock', '2000+60x 5')]).tasks).toHaveLength(2)
})

test('a recipe without steps has no tasks', () => {
  expect(scheduleRecipes([buildRecipe('list', { stepTexts: [] })])).toEqual({ tasks: [], conflicts: [] })
})
