import * as fc from 'fast-check'

import { AISLES, CHAPTERS, LANGUAGES, UNIT_SYSTEMS, YIELD_UNITS } from '../../app/domain/recipe/enums'
import { dumpDatabase } from '../support/databaseFaults'
import { buildParsedRecipe } from '../support/recipeBuilders'
import { launchSampleStores, restoreBackup, saveBackup } from '../support/sampleStores'

const text = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.constantFrom('İmam "bayıldı"\r\n', "Grieß's 5 min \\ 100%"))
  .filter(value => value.trim() !== '')
const language = fc.constantFrom(...LANGUAGES)
const ingredientLine = fc
  .tuple(
    fc.constantFrom('', '2', '⅓ cup', '0,125 l', '3–4', '2 cloves', '1 su bardağı', '1.000 g'),
    fc.oneof(
      fc.constantFrom('onions', 'Milch', 'sarımsak', 'butter, soft'),
      text.map(value => `mix ${value}`),
    ),
  )
  .map(parts => parts.join(' '))

const userDataArbitrary = fc.record({
  recipeInputs: fc.array(
    fc.record({
      fields: fc.record({
        title: text,
        language,
        baseYield: fc.option(fc.integer({ min: 1, max: 10_000 })),
        yieldUnit: fc.constantFrom(...YIELD_UNITS),
        totalMinutes: fc.option(fc.integer({ min: 1, max: 3000 })),
        ingredientLines: fc.array(ingredientLine, { maxLength: 4 }),
        stepTexts: fc.array(text, { minLength: 1, maxLength: 3 }),
      }),
      chapter: fc.constantFrom(null, ...CHAPTERS),
      note: fc.option(text),
      isFavorite: fc.boolean(),
      ratio: fc.double({ min: 0.05, max: 20, noNaN: true }),
    }),
    { maxLength: 3 },
  ),
  itemInputs: fc.array(
    fc.record({ line: ingredientLine, isChecked: fc.boolean(), aisle: fc.constantFrom(null, ...AISLES) }),
    { maxLength: 4 },
  ),
  settings: fc.record({
    language,
    voiceLanguage: language,
    defaultUnits: fc.constantFrom(...UNIT_SYSTEMS),
    chime: fc.boolean(),
    haptics: fc.boolean(),
  }),
})

async function enterRecipe({ editor, recipes, annotations, shopping }, { fields, chapter, note, isFavorite, ratio }) {
  editor.openReview(buildParsedRecipe(fields), 'pasted')
  editor.updateDraft({ chapter })
  const recipeId = await editor.saveDraft()
  if (note) await annotations.saveNote(recipeId, note)
  if (isFavorite) await annotations.toggleFavorite(recipeId)
  await shopping.addRecipe(recipes.recipesById.get(recipeId), ratio)
}

async function enterItem({ shopping }, { line, isChecked, aisle }) {
  await shopping.addTypedItem(line)
  const { id } = shopping.items.at(-1)
  if (isChecked) await shopping.toggleItem(id)
  await shopping.editItem(id, { aisle })
}

function dumpUserData({ services, settings }) {
  const { property, ...tables } = dumpDatabase(services.testDatabase)
  return { ...tables, setting: settings.records }
}

test('backup then restore gives back the same data', async () => {
  const property = fc.asyncProperty(userDataArbitrary, async ({ recipeInputs, itemInputs, settings }) => {
    const source = await launchSampleStores({ recipes: [] })
    const target = await launchSampleStores({ recipes: [] })
    await source.settings.updateSettings(settings)
    for (const input of recipeInputs) await enterRecipe(source, input)
    for (const input of itemInputs) await enterItem(source, input)

    const outcome = await restoreBackup(target, await saveBackup(source))

    expect(outcome).toMatchObject({
      task: 'restore',
      result: { recipeCount: recipeInputs.length, invalidTitles: [], otherInvalidCount: 0 },
    })
    expect(dumpUserData(target)).toEqual(dumpUserData(source))
  })

  await fc.assert(property, { seed: 7, numRuns: 30 })
})
