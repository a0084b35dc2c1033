import { scheduleMeal } from '../../../app/domain/timeline/scheduleMeal'
import { listEvents } from '../../../app/domain/timeline/timelineEvents'
import { buildRecipe } from '../../support/recipeBuilders'
import { formatClock, parseTime } from '../../support/timedRecipes'

test('a step that only preheats the oven is replaced by the preheat event', () => {
  const stepTexts = ['Preheat the oven to 200C.', 'Marinate for 2 hours.', 'Bake for 30 minutes.']
  const recipes = [buildRecipe('own', { source: 'manual', stepTexts })]

  const events = listEvents(scheduleMeal({ recipes, serveAtMs: parseTime('19:00') }).tasks, 0)

  expect(events.map(event => `${formatClock(event.startMs)} ${event.type}`)).toEqual([
    '16:26 step',
    '18:15 preheat',
    '18:28 step',
  ])
})
