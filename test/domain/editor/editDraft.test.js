import { createDraft } from '../../../app/domain/editor/createDraft'
import { formatRow } from '../../../app/domain/editor/draftRows'
import * as edits from '../../../app/domain/editor/editDraft'
import { readDraft } from '../../../app/domain/editor/readDraft'
import { buildParsedRecipe, createIdGenerator } from '../../support/recipeBuilders'

const createId = createIdGenerator('row')

const buildDraft = fields => createDraft(buildParsedRecipe(fields), { createId, mode: 'review', inputLanguage: 'en' })
const describeRows = rows => rows.map(row => `${row.kind}: ${formatRow(row)}`)

function convertFirstRow(draft, listName, kind) {
  return edits.convertRow(draft, listName, draft[listName][0].id, { kind, createId })
}

describe('enterText', () => {
  test('pasted lines become ingredients and groups', () => {
    const draft = edits.enterText(
      buildDraft(),
      'ingredientRows',
      'Dough:\r\n- 200g flour\r\n\r\n• 2 eggs, beaten',
      createId,
    )

    expect(readDraft(draft).ingredients).toMatchObject([
      { amount: 200, unit: 'g', name: 'flour', group: 'Dough' },
      { amount: 2, name: 'eggs', note: 'beaten' },
    ])
  })

  test('a line with several amounts becomes several ingredients', () => {
    const draft = edits.enterText(buildDraft(), 'ingredientRows', '500 g mince, 1 onion, salt\n', createId)

    expect(draft.ingredientRows.map(formatRow)).toEqual(['500 g mince', '1 onion', 'salt'])
  })

  test('pasted steps lose their numbers', () => {
    const draft = edits.enterText(buildDraft({ stepTexts: [] }), 'stepRows', '1. Mix.\n2) Bake.', createId)

    expect(describeRows(draft.stepRows)).toEqual(['step: Mix.', 'step: Bake.'])
  })

  test.each([
    ['ingredientRows', '🧄 2 cloves garlic\n', ['ingredient: 2 cloves 🧄 garlic']],
    ['ingredientRows', '🍋\n', ['ingredient: 🍋']],
    ['ingredientRows', '🍓 Topping:\n', ['group: 🍓 Topping']],
    [
      'ingredientRows',
      '🥚 2 eggs, 1 onion, salt\n',
      ['ingredient: 2 🥚 eggs', 'ingredient: 1 onion', 'ingredient: salt'],
    ],
    ['ingredientRows', '✅ 2 eggs\n✅ 1 onion', ['ingredient: 2 eggs', 'ingredient: 1 onion']],
    ['stepRows', '👩‍🍳 Mix.\n', ['step: 👩‍🍳 Mix.']],
  ])('an emoji is a bullet only in a paste: %s %j', (listName, text, expected) => {
    const draft = edits.enterText(buildDraft({ stepTexts: [] }), listName, text, createId)

    expect(describeRows(draft[listName])).toEqual(expected)
  })

  test('the numbers of pasted lines follow the language of those lines', () => {
    const draft = edits.enterText(buildDraft(), 'ingredientRows', '1.000 g Mehl\nSalz und Pfeffer', createId)

    expect(readDraft(draft).ingredients[0].amount).toBe(1000)
  })
})

test.each([
  ['Mix. Bake.', ['Mix. Bake.'], 0],
  ['Mix.\n Bake.', ['Mix.', 'Bake.'], 0],
  ['Mix.\n', ['Mix.', ''], 0],
  ['\nMix.', ['', 'Mix.'], 1],
  ['\n', [''], 0],
])('the step text %j gives the steps %j, and index %i keeps the id', (text, expectedTexts, expectedIndex) => {
  const draft = buildDraft()
  const [{ id }] = draft.stepRows

  const { stepRows } = edits.enterStepText(draft, id, text, createId)

  expect([stepRows.map(row => row.text), stepRows[expectedIndex].id]).toEqual([expectedTexts, id])
})

describe('a whole line in the name field', () => {
  const initialDraft = buildDraft({ ingredientLines: ['salt', '1 egg'] })
  const [{ id }] = initialDraft.ingredientRows
  const draft = edits.replaceRow(initialDraft, 'ingredientRows', id, row => ({ ...row, name: '100 g breadcrumbs' }))

  test('is parsed by Return, which starts the next row', () => {
    expect(edits.submitRow(draft, id, 'next').ingredientRows).toMatchObject([
      { id, amountText: '100', unitText: 'g', name: 'breadcrumbs' },
      { id: 'next', name: '' },
      { name: 'egg' },
    ])
  })

  test('is parsed by Save', () => {
    const [ingredient] = readDraft(edits.submitPendingText(draft, createId)).ingredients

    expect(ingredient).toMatchObject({ amount: 100, unit: 'g', name: 'breadcrumbs' })
  })
})

describe('convertRow', () => {
  test('a step that lists several amounts becomes several ingredients', () => {
    const draft = buildDraft({ ingredients: [], stepTexts: ['Dough: 400 g flour, 4 eggs, salt'] })

    expect(describeRows(convertFirstRow(draft, 'stepRows', 'ingredient').ingredientRows)).toEqual([
      'group: Dough',
      'ingredient: 400 g flour',
      'ingredient: 4 eggs',
      'ingredient: salt',
    ])
  })

  test('ingredients become the first steps, in their order and wording', () => {
    const draft = buildDraft({ ingredientLines: ['Oven 150', '2 hours, stir once'] })

    const { stepRows } = convertFirstRow(convertFirstRow(draft, 'ingredientRows', 'step'), 'ingredientRows', 'step')

    expect(stepRows.map(row => row.text)).toEqual(['Oven 150', '2 hours, stir once', 'Serve.'])
  })

  test("a step becomes the last ingredient, with the number of the recipe's language", () => {
    const draft = buildDraft({ language: 'de', ingredientLines: ['Salz'], stepTexts: ['1.000 g Mehl'] })

    expect(readDraft(convertFirstRow(draft, 'stepRows', 'ingredient')).ingredients[1].amount).toBe(1000)
  })

  test('an ingredient becomes the group of those below it', () => {
    const draft = convertFirstRow(buildDraft({ ingredientLines: ['Glaze', '1 lemon'] }), 'ingredientRows', 'group')

    expect(readDraft(draft).ingredients).toMatchObject([{ name: 'lemon', group: 'Glaze' }])
  })

  test.each(['step', 'group', 'title'])('the reversal of a conversion to a %s keeps later changes', kind => {
    const draft = buildDraft({ ingredientLines: ['Glaze', '1 lemon'] })
    const convertedDraft = convertFirstRow(draft, 'ingredientRows', kind)

    const revertedDraft = edits.createReversal(draft, convertedDraft)({ ...convertedDraft, yieldText: '9' })

    expect(revertedDraft).toEqual({ ...draft, yieldText: '9' })
  })
})

describe('a review', () => {
  const removedLines = [
    { text: 'Menu', position: null },
    { text: 'Print', position: { list: 'ingredients', index: 1 } },
    { text: 'Share', position: { list: 'steps', index: 1 } },
  ]
  const draft = buildDraft({ ingredientLines: ['1 egg', 'salt'], removedLines })

  test('has each removed line at its position', () => {
    expect(describeRows([...draft.ingredientRows, ...draft.stepRows])).toEqual([
      'ingredient: 1 egg',
      'removed: Print',
      'ingredient: salt',
      'step: Serve.',
      'removed: Share',
    ])
    expect(draft.removedLines).toMatchObject([{ text: 'Menu' }])
  })

  test('lists a menu above the first ingredient after the recipe', () => {
    const menuLines = ['Home', 'Recipes', 'About'].map(text => ({ text, position: { list: 'ingredients', index: 0 } }))

    expect(buildDraft({ removedLines: menuLines })).toMatchObject({ ingredientRows: [], removedLines: [{}, {}, {}] })
  })

  test('saves no removed line', () => {
    expect(readDraft(draft)).toMatchObject({
      ingredients: [{ name: 'egg' }, { name: 'salt' }],
      steps: [{ text: 'Serve.' }],
    })
  })

  test.each([
    ['Preheat the oven', 'step'],
    ['Den Ofen vorheizen', 'step'],
    ['For the sauce', 'group'],
    ['2 leeks, cut into rings', undefined],
    ['Salt and pepper', undefined],
    ['Oil for frying', undefined],
  ])('suggests for the ingredient %j the kind %p', (line, expected) => {
    expect(buildDraft({ ingredientLines: [line] }).ingredientRows[0].suggestedKind).toBe(expected)
  })

  test.each([
    ['1 paket vanilya', 'ingredient'],
    ['4 Eier unterrühren', undefined],
    ['Add 2 eggs.', undefined],
  ])('suggests for the step %j the kind %p', (text, expected) => {
    expect(buildDraft({ stepTexts: [text] }).stepRows[0].suggestedKind).toBe(expected)
  })
})
