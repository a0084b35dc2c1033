import { buildFood, buildRecipe, buildRow, getRecipeMessages, buildLocalizedText } from './catalogBuilders'

const FOOD_IDS = [
  'basmati_rice',
  'beef_tenderloin',
  'coconut_milk',
  'cooked_rice',
  'dried_chickpea',
  'green_lentil',
  'neutral_oil',
  'pork_loin',
  'vegetable_stock',
  'whole_chicken',
]
const DICTIONARIES = {
  'catalog/foods/other.yaml': Object.fromEntries(FOOD_IDS.map(id => [id, buildFood(id, { units: ['g', 'ml'] })])),
}
const SALT_ROW = { foodId: 'salt' }
const STOCK_ROW = buildRow('vegetable_stock', 600, { unit: 'ml' })
const LOW_HEAT_TEXT = 'Cook over low heat for 18 min.'
const BOIL_MESSAGE = 'en: cold liquid requires a boil before a duration on low heat'

function getMessages(rows, text) {
  const recipe = buildRecipe({
    ingredients: [...rows, buildRow('onion', 700), SALT_ROW],
    step: buildLocalizedText(text),
  })
  return getRecipeMessages(recipe, 'mains', DICTIONARIES)
}

describe('deep-frying', () => {
  const oilRow = buildRow('neutral_oil', 1000, { preparationIds: ['for_deep_frying'] })

  test.each(['Heat the oil in a deep pot.', 'In a wok, bring the oil to 180 °C.'])('"%s" is accepted', text => {
    expect(getMessages([oilRow], text)).toEqual([])
  })

  test.each(['Heat the oil to 180 °C.', 'Pour the oil into a pot.', 'Heat the oil for the potatoes.'])(
    '"%s" is rejected',
    text => {
      expect(getMessages([oilRow], text)).toEqual([
        'row neutral_oil: for_deep_frying requires a step that heats it in a pot, pan or wok',
      ])
    },
  )
})

describe('low heat', () => {
  test.each([
    ['basmati_rice', LOW_HEAT_TEXT],
    ['green_lentil', 'Simmer on medium-low for 20 min.'],
    ['dried_chickpea', 'Simmer on low for 20 min, then boil dry.'],
  ])('%s in cold stock with "%s" is rejected', (foodId, text) => {
    expect(getMessages([buildRow(foodId, 300), STOCK_ROW], text)).toEqual([`step 1 ${BOIL_MESSAGE}`])
  })

  test('700 ml of cold liquid requires a boil, whatever it cooks', () => {
    const stockRow = buildRow('vegetable_stock', 700, { unit: 'ml' })

    expect(getMessages([buildRow('beef', 500), stockRow], 'Poach over low heat for 35 min.')).toEqual([
      `step 1 ${BOIL_MESSAGE}`,
    ])
  })

  test('rice from the previous step requires a boil', () => {
    const steps = [
      { ingredientIds: ['basmati_rice'], ...buildLocalizedText('Rinse the rice.') },
      { ingredientIds: ['vegetable_stock', 'salt'], ...buildLocalizedText(LOW_HEAT_TEXT) },
      buildLocalizedText('Serve.'),
    ]
    const recipe = buildRecipe({
      ingredients: [buildRow('basmati_rice', 300), STOCK_ROW, SALT_ROW],
      steps,
    })

    expect(getRecipeMessages(recipe, 'mains', DICTIONARIES)).toEqual([`step 2 ${BOIL_MESSAGE}`])
  })

  test.each([
    ['basmati_rice', {}, `Bring to a boil. ${LOW_HEAT_TEXT}`],
    ['basmati_rice', {}, `Bring to a gentle simmer. ${LOW_HEAT_TEXT}`],
    ['basmati_rice', {}, 'Cook over low heat until tender.'],
    ['basmati_rice', { preparationIds: ['for_soaking'] }, LOW_HEAT_TEXT],
    ['green_lentil', { foodId: 'coconut_milk' }, LOW_HEAT_TEXT],
    ['cooked_rice', {}, LOW_HEAT_TEXT],
  ])('%s with liquid overrides %j and "%s" is accepted', (foodId, overrides, text) => {
    expect(getMessages([buildRow(foodId, 300), { ...STOCK_ROW, ...overrides }], text)).toEqual([])
  })
})

describe('core temperature', () => {
  test.each([
    ['whole_chicken', 'Poach until tender.', 74],
    ['whole_chicken', 'Roast in the oven at 200 °C, to 70 °C.', 74],
    ['pork_loin', 'Roast in the oven at 180 °C.', 63],
    ['beef_tenderloin', 'Roast in the oven at 180 °C.', 48],
  ])('%s with "%s" is rejected', (foodId, text, expectedCelsius) => {
    expect(getMessages([buildRow(foodId, 1500)], text)).toEqual([
      `row ${foodId}: a whole bird or roast requires a core temperature of at least ${expectedCelsius} °C`,
    ])
  })

  test.each([
    ['a bird cooked to the minimum', buildRow('whole_chicken', 1500), 'Roast in the oven at 200 °C, to 74 °C.'],
    ['a chopped bird', buildRow('whole_chicken', 1500, { preparationIds: ['chopped'] }), 'Poach until tender.'],
    ['a small cut', buildRow('pork_loin', 499), 'Roast in the oven.'],
    ['a stovetop braise', buildRow('pork_loin', 1500), 'Braise in a Dutch oven.'],
  ])('%s is accepted', (_, row, text) => {
    expect(getMessages([row], text)).toEqual([])
  })
})
