import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime } from './renderApp'

const SEARCH_DELAY_MS = 300

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export function pressButton(name) {
  return pressControl('button', name)
}

export function selectTab(name) {
  return pressControl('tab', name)
}

export async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

export async function searchRecipes(query) {
  await pressButton('Search recipes')
  await enterText('Ingredient or dish', query)
  await advanceTime(SEARCH_DELAY_MS)
}

/** From the Library, opens a recipe through search. */
export async function showRecipe(title) {
  await searchRecipes(title)
  await pressButton(title)
}

/** From a recipe that `showRecipe` opened. */
export async function returnToLibrary() {
  await pressButton('Back')
  await pressButton('Back')
}

export async function addRecipeToList(title) {
  await showRecipe(title)
  await pressButton('Add to shopping list')
  await returnToLibrary()
}

export async function startCooking(title, { stepNumber = 1 } = {}) {
  await showRecipe(title)
  await pressButton('Start cooking')
  for (let number = 1; number < stepNumber; number++) await pressButton('Next')
}

/** From any tab. `presetLabels` are labels such as '5 min'. */
export async function startPresetTimers(...presetLabels) {
  await selectTab('Timers')
  for (const label of presetLabels) await pressButton(label)
}

/** From any tab, opens Import Review for `text`. */
export async function parseRecipe(text) {
  await pressButton('Add a recipe')
  await pressButton('Paste a recipe')
  await enterText('Recipe text', text)
  await pressButton('Parse')
}
