import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { formatCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { advanceTime, NAMED_RECIPES, renderApp, restartApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  savePorridge,
  scrollRecipe,
  showRecipe,
  startCooking,
} from '../support/userActions'
import { getResultTitles } from './getResultTitles'

const localizeText = text => ({ en: text, tr: text, de: text })
const SEED = {
  recipes: NAMED_RECIPES.map(recipe => ({
    ...recipe,
    chefCollectionId: recipe.id === 'roast-chicken' ? 'roasts' : null,
  })),
  collections: [
    {
      id: 'roasts',
      emblem: 'grill',
      name: localizeText('Sunday Roasts'),
      description: localizeText('For long afternoons.'),
      recipeIds: ['roast-chicken'],
    },
  ],
}

const renderLibrary = () => renderApp({ seed: SEED })

describe('seeding', () => {
  function renderWithFailedSeed() {
    suppressWarnings()
    return renderApp({
      readCatalogSeed: jest.fn(async () => formatCatalogSeed(SEED)).mockRejectedValueOnce(new Error('Read failed')),
    })
  }

  test('progress shows above a usable Library until the catalog is stored', async () => {
    await renderApp({
      readCatalogSeed: () => new Promise(resolve => setTimeout(resolve, 500, formatCatalogSeed(SEED))),
    })
    expect(screen.getByRole('progressbar', { name: 'Setting up your cookbook…' })).toBeOnTheScreen()
    expect(queryButton('Add a recipe')).toBeEnabled()

    await advanceTime(500)

    expect(screen.queryByRole('progressbar')).toBeNull()
    expect(queryButton('Sunday Roasts')).toBeOnTheScreen()
  })

  test('user recipes show after a failed seed', async () => {
    await renderWithFailedSeed()

    await savePorridge()
    await pressButton('Back')

    expect(screen.getByRole('alert')).toHaveTextContent(/The built-in recipes couldn't be loaded/)
    expect(queryButton('Plain Porridge')).toBeOnTheScreen()
  })

  test('Try again loads a seed that failed', async () => {
    await renderWithFailedSeed()

    await pressButton('Try again')

    expect(screen.queryByRole('alert')).toBeNull()
    expect(queryButton('Sunday Roasts')).toBeOnTheScreen()
  })
})

describe('a recipe', () => {
  beforeEach(async () => {
    const fields = { goesWithIds: ['retired-salad', 'red-lentil-soup'], attribution: 'Family notebook' }
    await renderApp({ seed: { ...SEED, recipes: SEED.recipes.map(recipe => ({ ...recipe, ...fields })) } })
    await showRecipe('Roast Chicken')
    await scrollRecipe()
  })

  test('names its source', () => {
    expect(screen.getByText('Source: Family notebook')).toBeOnTheScreen()
  })

  test('opens what it goes with, and Back returns to it', async () => {
    await pressButton('Red Lentil Soup')
    expect(queryHeading('Red Lentil Soup')).toBeOnTheScreen()

    await pressButton('Back')

    expect(queryHeading('Roast Chicken')).toBeOnTheScreen()
  })
})

describe('a Library that has not been scrolled', () => {
  const renderUnscrolled = () => renderApp({ seed: SEED }, { scrollsLibrary: false })

  const layOutLastSections = y =>
    fireEvent(screen.getByTestId('unmounted-rows'), 'layout', { nativeEvent: { layout: { y, width: 358 } } })

  test('omits the sections below the window', async () => {
    await renderUnscrolled()

    await layOutLastSections(900)

    expect(queryHeading('Cuisines')).toBeNull()
  })

  test('shows the sections that start inside the window', async () => {
    await renderUnscrolled()

    await layOutLastSections(600)

    expect(queryHeading('Cuisines')).toBeOnTheScreen()
  })

  test('shows every section to a screen reader', async () => {
    const services = await renderUnscrolled()

    await act(() => services.device.setScreenReaderEnabled(true))

    expect(queryHeading('My Recipes')).toBeOnTheScreen()
  })

  test('shows every card of a row to a screen reader', async () => {
    const collections = ['a', 'b', 'c', 'd', 'e'].map(id => ({ ...SEED.collections[0], id }))
    const services = await renderApp({ seed: { ...SEED, collections } }, { scrollsLibrary: false })

    await act(() => services.device.setScreenReaderEnabled(true))

    expect(screen.getAllByRole('button', { name: 'Sunday Roasts' })).toHaveLength(5)
  })
})

describe('Library', () => {
  test('empty rows say how to fill them', async () => {
    await renderLibrary()

    expect(screen.getByText('Tap the heart on a recipe to keep it here.')).toBeOnTheScreen()
    expect(screen.getByText('Tap + to paste, scan or write a recipe of your own.')).toBeOnTheScreen()
    expect(queryHeading('Cooking now')).toBeNull()
  })

  test('a favorite is in the Favorites row after a restart', async () => {
    const services = await renderLibrary()
    await showRecipe('Scottish Shortbread')

    await pressControl('checkbox', 'Favorite')
    await restartApp(services)

    expect(within(screen.getByLabelText('Favorites')).getByText('Scottish Shortbread')).toBeOnTheScreen()
  })

  test('Cooking now resumes a dish at its step after a restart', async () => {
    const services = await renderLibrary()
    await startCooking('Parmesan Risotto', { stepNumber: 2 })
    await restartApp(services)

    await pressControl('button', 'Parmesan Risotto', within(screen.getByLabelText('Cooking now')))

    expect(screen.getByRole('tab', { name: 'Parmesan Risotto, Step 2 of 6' })).toBeSelected()
  })

  test.each([
    ['Soups & Stews', ['Red Lentil Soup']],
    ['Italy', ['Parmesan Risotto']],
    ['Sunday Roasts', ['Roast Chicken']],
  ])('the %s tile lists its recipes', async (tileLabel, expectedTitles) => {
    await renderLibrary()

    await pressButton(tileLabel)

    expect(queryHeading(tileLabel)).toBeOnTheScreen()
    expect(getResultTitles()).toEqual(expectedTitles)
  })

  test('an idea opens its recipe', async () => {
    await renderLibrary()

    await pressControl('button', 'Parmesan Risotto', within(screen.getByLabelText('Ideas for today')))

    expect(queryHeading('Parmesan Risotto')).toBeOnTheScreen()
  })

  test('Ideas for today says when the filters leave no main dish', async () => {
    await renderLibrary()

    await pressControl('checkbox', 'Quick-25')

    expect(screen.getByText(/^No main dish fits your filters/)).toBeOnTheScreen()
  })

  test('a cuisine from the full list opens its recipes', async () => {
    await renderLibrary()
    await pressButton('See all: Cuisines')

    await pressButton('Türkiye')

    expect(getResultTitles()).toEqual(['Red Lentil Soup'])
  })

  test('a shortcut to My Recipes appears with the first user recipe', async () => {
    await renderLibrary()
    await savePorridge()
    await pressButton('Back')

    await pressButton('My Recipes · 1 recipe')

    expect(getResultTitles()).toEqual(['Plain Porridge'])
  })

  test('a recipe without a picture or a chapter shows its initial', async () => {
    await renderLibrary()
    await savePorridge()
    await pressButton('Back')

    const tiles = within(screen.getByLabelText('My Recipes'))

    expect(tiles.getByText('P', { includeHiddenElements: true })).toBeOnTheScreen()
  })

  test('a row mounts the cards outside the window as it scrolls', async () => {
    const collections = ['a', 'b', 'c', 'd', 'e'].map(id => ({ ...SEED.collections[0], id }))
    await renderApp({ seed: { ...SEED, collections: [...SEED.collections, ...collections] } })
    const countCards = () => screen.getAllByRole('button', { name: 'Sunday Roasts' }).length
    expect(countCards()).toBe(2)

    await fireEvent.scroll(screen.getByLabelText('Chef collections'), { nativeEvent: { contentOffset: { x: 700 } } })

    expect(countCards()).toBe(6)
  })

  test('a long German chapter name can break with a hyphen', async () => {
    await renderApp({ language: 'de' })

    expect(screen.getByText('Haupt\u00adgerichte')).toHaveProp('android_hyphenationFrequency', 'normal')
  })

  test('Surprise Me says when the filters match nothing', async () => {
    await renderLibrary()
    await pressControl('checkbox', 'Quick-25')

    await pressButton('Surprise Me')

    expect(screen.getByText('No recipe matches these filters.')).toBeOnTheScreen()
  })
})
