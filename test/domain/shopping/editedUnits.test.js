import { updateRecipe } from '../../../app/domain/shopping/shoppingSources'
import { buildRecipe } from '../../support/recipeBuilders'
import { buildRecipeList, formatLines, OPTIONS } from './shoppingLists'

const INGREDIENT_LINES = ['500 g beef', '1 onion']
const LIST = buildRecipeList(INGREDIENT_LINES)
const [BEEF, ONION] = LIST.items

function editIngredients(items, editedLines) {
  const [previousRecipe, recipe] = [INGREDIENT_LINES, editedLines].map(ingredientLines =>
    buildRecipe('recipe', { source: 'pasted', ingredientLines }),
  )
  return updateRecipe({ ...LIST, items }, { ...OPTIONS, previousRecipe, recipe })
}

test('a checked line stays when its recipe changes from g to kg, and the rest gets a new line', () => {
  const list = editIngredients([{ ...BEEF, checked: true }, ONION], ['1.2 kg beef', '1 onion'])

  expect(formatLines(list)).toEqual(['onion 1', 'beef 500 g', 'beef 0.7 kg'])
})

test('a renamed line keeps its name when its recipe changes from g to kg', () => {
  const list = editIngredients([{ ...BEEF, name: 'chuck', isTyped: true }, ONION], ['1 kg beef', '1 onion'])

  expect(formatLines(list)).toEqual(['onion 1', 'chuck 1 kg'])
})

test('a cleared line does not return when its recipe gives the same amount in kg', () => {
  expect(formatLines(editIngredients([ONION], ['0.5 kg beef', '1 onion']))).toEqual(['onion 1'])
})
