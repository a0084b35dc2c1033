import { buildStepSegments, joinSegments } from '../../app/domain/step/textSegments'
import { compileAmountSpans } from '../../scripts/catalog/compileAmountSpans.mjs'
import { parseCatalog } from '../../scripts/catalog/parseCatalog.mjs'
import { foodIndex } from '../support/recipeBuilders'
import { buildRecipe, buildSourceFiles, SOUP_FILE } from './catalogBuilders'

function formatSourceStep(texts, options) {
  const { catalog } = parseCatalog(buildSourceFiles({ [SOUP_FILE]: [buildRecipe({ step: texts })] }))
  const step = catalog.recipes[0].steps.find(({ en }) => en === texts.en.replace(/[{}]/g, ''))
  const compiledStep = { text: step, amountSpans: compileAmountSpans(step, { ingredients: [] }) }
  return joinSegments(buildStepSegments(compiledStep, { language: 'en', foodIndex, ...options }))
}

test.each([
  [
    'metric',
    'Shape {5} balls of 30 g and cut each into 4 pieces.',
    'Shape 8 balls of 30 g and cut each into 4 pieces.',
  ],
  ['metric', 'Beat {3} eggs.', 'Beat 4½ eggs.'],
  ['imperial', 'Keep {160 ml} and fill 100 g into each.', 'Keep 1 cup and fill 3.5 oz into each.'],
  ['imperial', 'Fill {4} cups and a 2-liter jar.', 'Fill 6 cups and a 2-quart jar.'],
])('only what is marked scales in %s: %s', (unitSystem, en, expected) => {
  expect(formatSourceStep({ en }, { ratio: 1.5, unitSystem })).toBe(expected)
})

test.each([
  ['en', 'Roll into 1 long rope.'],
  ['de', 'Zu 1 langen Strang rollen.'],
])('a marked count that scales to one takes the singular in %s', (language, expected) => {
  const texts = { en: 'Roll into {2} long ropes.', de: 'Zu {2} langen Strängen rollen.' }

  expect(formatSourceStep(texts, { ratio: 0.5, unitSystem: 'metric', language })).toBe(expected)
})

test('a marked Turkish spoon is the spoon of the English text', () => {
  const texts = { en: 'Add {1 tsp} of the salt.', tr: '{1 çay kaşığı} tuzu ekleyin.' }

  expect(formatSourceStep(texts, { ratio: 3, unitSystem: 'imperial', language: 'tr' })).toBe(
    '1 yemek kaşığı tuzu ekleyin.',
  )
})
