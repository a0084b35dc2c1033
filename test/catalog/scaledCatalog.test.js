import { formatQuantity } from '../../app/domain/quantity/formatQuantity'
import { NUMBER_SOURCE, parseNumber } from '../../app/domain/quantity/parseNumber'
import { LANGUAGES, UNIT_SYSTEMS } from '../../app/domain/recipe/enums'
import { buildStepSegments, joinSegments } from '../../app/domain/step/textSegments'
import { findMatches } from '../../app/domain/text/findMatches'
import { foodIndex } from '../support/recipeBuilders'
import { CATALOG_RECIPES as recipes } from '../support/testCatalog'

const RATIOS = [0.25, 0.5, 1, 1.5, 4]
const MAX_TABLESPOONS = 8
const TABLESPOONS = new RegExp(`(${NUMBER_SOURCE}) (?:tbsp|EL|yemek kaşığı)`, 'g')
const METRIC_LENGTH = /\b(?:[cm]m\b|[cz]entimet|santim|mill?imet)/i
const NUMBERS = new RegExp(NUMBER_SOURCE, 'g')
const VOLUME_SUFFIX = / \(.*\)/

const steps = recipes.flatMap(recipe => recipe.steps)
const ingredients = recipes.flatMap(recipe => recipe.ingredients)
const distinctQuantities = [...new Map(ingredients.map(row => [`${row.amount} ${row.unit}`, row])).values()].filter(
  row => row.amount,
)

/** Returns [{ id, text }] for every step, amount and note of the catalog, in every language and at every ratio. */
function listImperialTexts() {
  return LANGUAGES.flatMap(language => {
    const optionsList = RATIOS.map(ratio => ({ ratio, language, unitSystem: 'imperial', foodIndex }))
    const formatStep = step =>
      step.amountSpans
        ? optionsList.map(options => joinSegments(buildStepSegments(step, options)))
        : [step.text[language]]
    return [
      ...steps.flatMap(step => formatStep(step).map(text => ({ id: step.id, text }))),
      ...distinctQuantities.flatMap(row =>
        optionsList.map(options => ({ id: row.id, text: formatQuantity(row, options) })),
      ),
      ...ingredients.filter(row => row.note).map(row => ({ id: row.id, text: row.note[language] })),
    ]
  })
}

function listScaledNumbers(step, options) {
  return buildStepSegments(step, { ...options, foodIndex })
    .filter(segment => segment.type === 'scaled')
    .flatMap(segment => segment.text.replace(VOLUME_SUFFIX, '').match(NUMBERS) ?? [])
    .map(text => parseNumber(text, options.language))
    .sort()
}

const imperialTexts = listImperialTexts()

test('no Imperial amount of the catalog is above 8 tbsp', () => {
  const exceedsLimit = ({ text }) =>
    findMatches(text, TABLESPOONS).some(([, number]) => parseNumber(number, 'en') > MAX_TABLESPOONS)

  expect(imperialTexts.filter(exceedsLimit)).toEqual([])
})

test('no Imperial text of the catalog has a metric length', () => {
  expect(imperialTexts.filter(({ text }) => METRIC_LENGTH.test(text))).toEqual([])
})

describe.each(UNIT_SYSTEMS)('in %s', unitSystem => {
  test.each(RATIOS)('every language scales the same numbers of each step at ratio %d', ratio => {
    const hasDisagreement = step =>
      new Set(LANGUAGES.map(language => listScaledNumbers(step, { ratio, unitSystem, language }).join())).size > 1

    expect(steps.filter(step => step.amountSpans && hasDisagreement(step)).map(step => step.text)).toEqual([])
  })
})

test.each(LANGUAGES)('every recipe with a pan has a step in %s that can name another', language => {
  const namesPan = recipe => recipe.steps.some(step => step.amountSpans?.[language].some(span => span.isPan))

  expect(recipes.filter(recipe => recipe.pan && !namesPan(recipe)).map(recipe => recipe.id)).toEqual([])
})

test.each(['en', 'de'])('every count of pieces in %s has a noun that can take the singular', language => {
  const lacksNoun = step => step.amountSpans?.[language].some(span => span.type === 'pieces' && !span.noun)

  expect(steps.filter(lacksNoun).map(step => step.text[language])).toEqual([])
})

test.each([
  ['daifuku-mochi', 'en', 2, /into 16 balls/],
  ['chocolate-eclairs', 'en', 0.5, /[Pp]ipe 6 /],
  ['su-boregi', 'tr', 2, /20 bezeye/],
  ['roast-turkey', 'en', 0.5, /2.5 kg/],
  ['sartu-di-riso', 'de', 2, /\b3[ -][lL]/],
])('the steps of %s in %s at ratio %d match %p', (recipeId, language, ratio, expectedPattern) => {
  const recipe = recipes.find(({ id }) => id === recipeId)

  const segments = recipe.steps.flatMap(step =>
    buildStepSegments(step, { ratio, language, unitSystem: 'metric', foodIndex }),
  )

  expect(joinSegments(segments)).toMatch(expectedPattern)
})
