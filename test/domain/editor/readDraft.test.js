import { createDraft, flattenRecipe } from '../../../app/domain/editor/createDraft'
import { findDraftErrors, readDraft } from '../../../app/domain/editor/readDraft'
import { buildParsedRecipe, createIdGenerator, USER_STEW } from '../../support/recipeBuilders'

function buildDraft(parsedRecipe = buildParsedRecipe({ ingredientLines: ['1 onion'] })) {
  return createDraft(parsedRecipe, { createId: createIdGenerator('row'), inputLanguage: 'en' })
}

function updateFirstIngredient(draft, changes) {
  return { ...draft, ingredientRows: draft.ingredientRows.with(0, { ...draft.ingredientRows[0], ...changes }) }
}

test.each([
  [{ yieldText: '', minutesText: '', ingredientRows: [] }, {}],
  [{ title: ' \u00a0' }, { title: 'titleRequired' }],
  [{ stepRows: [], entryTexts: { stepRows: 'Mix' } }, {}],
  [{ stepRows: [] }, { stepRows: 'stepRequired' }],
  [{ stepRows: [{ kind: 'step', text: '\r\n' }] }, { stepRows: 'stepRequired' }],
  [{ stepRows: [{ kind: 'removed', text: 'Share' }] }, { stepRows: 'stepRequired' }],
  [{ yieldText: '0' }, { yieldText: 'invalidYield' }],
  [{ yieldText: '0.0001' }, { yieldText: 'invalidYield' }],
  [{ yieldText: 'many' }, { yieldText: 'invalidYield' }],
  [{ minutesText: '-5' }, { minutesText: 'invalidMinutes' }],
  [{ minutesText: '999999999' }, { minutesText: 'invalidMinutes' }],
])('a draft with %j has the errors %j', (changes, expected) => {
  expect(findDraftErrors({ ...buildDraft(), ...changes })).toEqual(expected)
})

test.each([
  [{ amountText: 'some' }, { 'row-1.amountText': 'invalidAmount' }],
  [{ name: '' }, { 'row-1.name': 'nameRequired' }],
  [{ amountText: '', name: '' }, {}],
])('an ingredient row with %j has the errors %j', (changes, expected) => {
  expect(findDraftErrors(updateFirstIngredient(buildDraft(), changes))).toEqual(expected)
})

test.each([
  [{ minutesText: '45' }, { totalMinutes: 45 }],
  [{ minutesText: '1 hour 15 min' }, { totalMinutes: 75 }],
  [{ minutesText: '1:30' }, { totalMinutes: 90 }],
  [{ minutesText: '36 hours' }, { totalMinutes: 2160 }],
  [{ minutesText: '' }, { totalMinutes: null }],
  [{ yieldText: '1½' }, { baseYield: 1.5 }],
  [{ title: ' Stew ' }, { title: 'Stew' }],
])('%j is read as %j', (changes, expected) => {
  expect(readDraft({ ...buildDraft(), ...changes })).toMatchObject(expected)
})

test('groups survive the draft, including an ungrouped ingredient after a group', () => {
  const groups = [null, 'Dough', 'Dough', null]
  const parsedRecipe = buildParsedRecipe({ ingredientLines: ['salt', 'flour', 'milk', 'oil'] })
  const ingredients = parsedRecipe.ingredients.map((ingredient, index) => ({ ...ingredient, group: groups[index] }))

  const recipe = readDraft(buildDraft({ ...parsedRecipe, ingredients }))

  expect(recipe.ingredients.map(ingredient => ingredient.group)).toEqual(groups)
})

test('a renamed ingredient loses its food link', () => {
  const draft = updateFirstIngredient(buildDraft(flattenRecipe(USER_STEW)), { name: 'leeks' })

  expect(readDraft(draft).ingredients[0]).toMatchObject({ name: 'leeks', foodId: null })
})

test('a step loses its link to an ingredient whose row was cleared', () => {
  const draft = updateFirstIngredient(buildDraft(flattenRecipe(USER_STEW)), { amountText: '', name: '' })

  expect(readDraft(draft).steps.map(step => step.ingredientIds)).toEqual([[], ['stew-2'], []])
})
