import { analyzeRecipe } from '../../../app/domain/recipe/derivedFields'
import { getStepChips } from '../../../app/domain/timer/getStepChips'
import { relinkTimer } from '../../../app/domain/timer/relinkTimer'

const text = { en: 'Fry for 5 minutes.', tr: '5 dakika kızartın.', de: '5 Minuten backen.' }
const recipe = analyzeRecipe({
  id: 'pancakes',
  title: { en: 'Pancakes', tr: 'Pankek', de: 'Pfannkuchen' },
  ingredients: [],
  steps: [{ id: 'step-1', text }],
})

test.each([
  ['en', 'fry'],
  ['de', 'bake'],
])('a timer that started in %s keeps the activity %s', (language, expectedActivity) => {
  const [timer] = getStepChips(recipe, 0, language)

  expect(relinkTimer(timer, { recipe }).activity).toBe(expectedActivity)
})
