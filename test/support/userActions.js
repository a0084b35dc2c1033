import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

import { advanceTime } from './renderApp'

const SEARCH_DELAY_MS = 150

export const PORRIDGE_TEXT = `Plain Porridge
Serves 2
Ingredients
100 g oats
400 ml milk
Instructions
Pour 400 ml milk over the oats and simmer for 5 minutes.
Stir well and serve in warm bowls.`

export async function pressControl(role, name, scope = screen) {
  await fireEvent.press(scope.getByRole(role, { name }))
  await advanceTime()
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name)
}

export function selectTab(name) {
  return pressControl('tab', name)
}

export function selectOption(groupLabel, name) {
  return pressControl('radio', name, within(screen.getByLabelText(groupLabel)))
}

export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await advanceTime()
}

export async function dragDial(translationX) {
  const gesture = createGestureController('ratio-dial')
  await act(() => {
    gesture.begin()
    gesture.activate()
    gesture.update({ translationX })
    gesture.end({ translationX })
  })
  await advanceTime()
}

export function queryButton(name) {
  return screen.queryByRole('button', { name })
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name })
}

export function getLabels(elements) {
  return elements.map(element => element.props['aria-label'] ?? element.props.accessibilityLabel)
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

/** Scrolls the open recipe to its end, which mounts its steps and notes. */
export function scrollRecipe() {
  return fireEvent.scroll(screen.getByTestId('recipe-page'), { nativeEvent: { contentOffset: { y: 2000 } } })
}

/** From a recipe that `showRecipe` opened. */
export async function returnToLibrary() {
  await pressButtons('Back', 'Back')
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

/** From any step in Cook Mode. */
export async function finishDish() {
  while (queryButton('Next')) await pressButton('Next')
  await pressButton('Finish')
}

/** From any tab. `presetLabels` are labels such as '5 min'. */
export async function startPresetTimers(...presetLabels) {
  await selectTab('Timers')
  await pressButtons(...presetLabels)
}

/** From any tab. */
export async function addShoppingItems(...texts) {
  await selectTab('Shopping')
  for (const text of texts) {
    await enterText('Add an item', text)
    await pressButton('Add')
  }
}

/** From any tab. `actionLabel` is an entry of the creation menu. */
export async function createRecipe(actionLabel) {
  await pressButton('Add a recipe')
  await pressButton(actionLabel)
}

/** From any tab, opens Import Review for `text`. */
export async function parseRecipe(text) {
  await createRecipe('Paste a recipe')
  await enterText('Recipe text', text)
  await pressButton('Parse')
}

/** From any tab, saves PORRIDGE_TEXT as a user recipe and leaves it open. */
export async function savePorridge() {
  await parseRecipe(PORRIDGE_TEXT)
  await pressButton('Save')
}
