import { createFoodIndex } from '../../../app/domain/food/createFoodIndex'
import { linkIngredientsToFoods } from '../../../app/domain/recipe/linkIngredientsToFoods'
import { parseIngredientLine } from '../../../app/domain/import/parseIngredientLine'
import { SAMPLE_FOODS } from '../food/sampleFoods'

const foodIndex = createFoodIndex(SAMPLE_FOODS)

function linkLines(language, lines, stepText = '') {
  const ingredients = lines.map(line => parseIngredientLine(line, language))
  return linkIngredientsToFoods({ language, ingredients, steps: [{ text: stepText }] }, foodIndex)
}

test.each([
  ['2 large onions, diced', 'en', 'onion', 'produce'],
  ['3 diş sarımsak', 'tr', 'garlic_clove', 'produce'],
  ['2 Eier', null, 'egg', 'dairy'],
  ['1 Dose Tomaten', 'de', 'canned_tomato', 'pantry'],
  ['1 quince', 'en', null, 'other'],
])('%p in %p links to %p in %p', (line, language, foodId, aisle) => {
  expect(linkLines(language, [line]).ingredients[0]).toMatchObject({ foodId, aisle, sourceLine: line })
})

test('existing links and other fields are kept', () => {
  const ingredient = { id: 'row-1', name: 'onion', foodId: 'red_onion', aisle: 'pantry' }
  const recipe = { title: 'Soup', language: 'en', ingredients: [ingredient], steps: [{ id: 'step-1', text: 'Boil.' }] }

  expect(linkIngredientsToFoods(recipe, foodIndex)).toEqual({
    ...recipe,
    steps: [{ id: 'step-1', text: 'Boil.', ingredientIndexes: [] }],
  })
})

test.each([
  ['en', ['1 onion', '2 tbsp olive oil', '2 eggs'], 'Fry the onions in the oil.', [0, 1]],
  ['en', ['1 chicken', '1 l chicken stock'], 'Pour in the chicken stock.', [1]],
  ['en', ['1 chicken', '1 l chicken stock'], 'Brown the chicken.', [0]],
  ['en', ['50 g brown sugar', '1 large quince'], 'Brown the quince in a large pan.', [1]],
  ['de', ['1 Ei', '1 l Hühnerbrühe', '2 Zwiebeln'], 'Zwiebelwürfel in ein Sieb geben, Brühe erhitzen.', [1, 2]],
  ['de', ['1 Ei', '2 Knoblauchzehen'], 'Eier und Knoblauch verrühren.', [0, 1]],
  ['tr', ['2 soğan', '50 g tereyağı', 'tuz'], 'Soğanları tereyağında kavurun.', [0, 1]],
])('in %s, of %j the step %p mentions %j', (language, lines, stepText, expectedIndexes) => {
  expect(linkLines(language, lines, stepText).steps[0].ingredientIndexes).toEqual(expectedIndexes)
})

describe('a name that is listed twice', () => {
  const LINES = ['200 g flour', '50 g sugar', '4 apples', '80 g sugar']

  function listMentions(groups, stepTexts) {
    const ingredients = LINES.map((line, index) => ({
      ...parseIngredientLine(line, 'en'),
      group: groups[index] ?? null,
    }))
    const recipe = { language: 'en', ingredients, steps: stepTexts.map(text => ({ text })) }
    return linkIngredientsToFoods(recipe, foodIndex).steps.map(step => step.ingredientIndexes.join())
  }

  test("means the row in the group of the step's other ingredients", () => {
    const stepTexts = ['Toss the apples with the sugar.', 'Mix the flour and sugar.', 'Dust with sugar.']

    expect(listMentions(['Dough', 'Dough', 'Filling', 'Filling'], stepTexts)).toEqual(['2,3', '0,1', '1,3'])
  })

  test('is shared out in order between two steps if there are no groups', () => {
    expect(listMentions([], ['Mix the flour and sugar.', 'Toss the apples with the sugar.'])).toEqual(['0,1', '2,3'])
  })

  test('means both rows if only one step names it', () => {
    expect(listMentions([], ['Mix the flour, apples and sugar.'])).toEqual(['0,1,2,3'])
  })
})
