import { buildUserRecipe } from '../../../app/domain/recipe/buildUserRecipe'
import { buildParsedRecipe, createIdGenerator, foodIndex } from '../../support/recipeBuilders'

const RECIPE_FIELDS = { id: 'dish', source: 'manual', createdAt: 1, updatedAt: 1 }

const convertRecipe = fields =>
  buildUserRecipe(buildParsedRecipe(fields), { ...RECIPE_FIELDS, foodIndex, createId: createIdGenerator() })

test('the text fills all three language slots', () => {
  expect(convertRecipe({ title: 'Suppe', language: 'de' })).toMatchObject({
    title: { en: 'Suppe', tr: 'Suppe', de: 'Suppe' },
    textLanguage: 'de',
  })
})

test('durations are stored per language', () => {
  const durations = [{ start: 7, end: 13, seconds: 1080 }]

  const [step] = convertRecipe({ stepTexts: ['Simmer 18 min.'] }).steps

  expect(step.durations).toEqual({ en: durations, tr: durations, de: durations })
})

test('a step links to the ingredients that it mentions', () => {
  const [step] = convertRecipe({ ingredientLines: ['1 egg', '2 onions'], stepTexts: ['Chop the onions.'] }).steps

  expect(step.ingredientIds).toEqual(['id-2'])
})

test('an unknown yield becomes one batch', () => {
  expect(convertRecipe({ baseYield: null })).toMatchObject({ baseYield: 1, yieldUnit: 'batch' })
})
