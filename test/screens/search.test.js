import { screen, within } from '@testing-library/react-native'
import { Keyboard, ScrollView } from 'react-native'

import { advanceTime, NAMED_RECIPES, renderApp, restartApp } from '../support/renderApp'
import {
  enterText,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  queryHeading,
  searchRecipes,
  showRecipe,
} from '../support/userActions'
import { getResultTitles } from './getResultTitles'
import { recordRenders } from './recordRenders'

const renderLibrary = () => renderApp({ seed: { recipes: NAMED_RECIPES, collections: [] } })

async function renderResults(query) {
  const services = await renderLibrary()
  await searchRecipes(query)
  return services
}

async function switchFilters(...labels) {
  await pressButton(/^Filters/)
  for (const label of labels) await pressControl('checkbox', label)
  await pressButton(/^Show \d/)
}

async function excludeMatchingFoods(query) {
  await pressButtons('Filters', 'Another food')
  await enterText('Food to leave out', query)
  await pressControl('checkbox', /^All \d+ matches/)
}

describe('query', () => {
  test('results follow the query after the debounce delay', async () => {
    await renderResults('')

    await enterText('Ingredient or dish', 'lemon')
    expect(screen.getByText('4 recipes')).toBeOnTheScreen()
    await advanceTime(150)

    expect(getResultTitles().sort()).toEqual(['Red Lentil Soup', 'Roast Chicken'])
  })

  test('the list says that it corrected a typo', async () => {
    await renderResults('risoto')

    expect(screen.getByText(/No match for “risoto”. Showing “risotto”./i)).toBeOnTheScreen()
    expect(getResultTitles()).toEqual(['Parmesan Risotto'])
  })

  test('a partial match has a heading and names the foods that it uses', async () => {
    await renderResults('lentils, lemon and parmesan')

    expect(queryHeading('Uses 2 of your 3')).toBeOnTheScreen()
    expect(queryButton('Red Lentil Soup')).toHaveTextContent(/ · lentils, lemon/)
  })

  test('a keystroke that keeps the results invalidates only the list and its count', async () => {
    await renderResults('lemo')

    const { countsByObserver } = await recordRenders(async () => {
      await enterText('Ingredient or dish', 'lemon')
      await advanceTime(150)
    })

    expect(countsByObserver).toEqual({ ResultList: 1, ResultCount: 1 })
  })

  test.each([
    ['durian', 'No recipes use that ingredient.'],
    ['lemon in 2 minutes', 'Nothing found within 2 min'],
    ['lemon', 'No recipe matches these filters.'],
  ])('searching the empty favorites for "%s" shows "%s"', async (query, expectedTitle) => {
    await renderResults(query)

    await pressControl('checkbox', 'Favorites')

    expect(queryHeading(expectedTitle)).toBeOnTheScreen()
  })

  test.each([
    ['Favorites', /^Tap the heart/],
    ['My Recipes', /^Tap \+ to paste/],
  ])('the empty list %s says how to fill it', async (label, expectedTitle) => {
    await renderResults('')

    await pressControl('checkbox', label)

    expect(queryHeading(expectedTitle)).toBeOnTheScreen()
  })
})

describe('filters', () => {
  test('active filters are named outside the scrolling chips, also after a restart', async () => {
    const services = await renderResults('')
    await switchFilters('Vegetarian', 'Mushrooms')

    await restartApp(services)
    await searchRecipes('lemon')

    expect(screen.getByTestId('active-filters')).toHaveTextContent('Vegetarian · no mushrooms')
    expect(screen.getByText('1 recipe · 1 hidden by filters')).toBeOnTheScreen()
  })

  test('changing a saved filter scrolls the list to its start', async () => {
    await renderResults('')
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear()

    await switchFilters('No pork')

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }))
  })

  describe('after leaving out lentils', () => {
    beforeEach(async () => {
      await renderResults('lemon')
      await excludeMatchingFoods('lentil')
      await pressButtons('Done', 'Show 1 recipe')
    })

    test('a recipe with lentils is hidden', () => {
      expect(getResultTitles()).toEqual(['Roast Chicken'])
    })

    test('the hidden recipe shows on request, with the reason', async () => {
      await pressButton('Show hidden recipes')

      expect(screen.getByText('Contains red lentils')).toBeOnTheScreen()
    })
  })

  describe('after leaving out all matches of "cheese"', () => {
    beforeEach(async () => {
      await renderResults('')
      await excludeMatchingFoods('cheese')
    })

    test('a match beyond the listed rows is excluded', async () => {
      await enterText('Food to leave out', 'reblochon')

      expect(screen.getByRole('checkbox', { name: /^Reblochon/ })).toBeChecked()
    })

    test('the overflow chip lists the foods, which can be unchecked together', async () => {
      await pressButton('Done')

      await pressButton(/^\d+ more$/)
      await pressControl('checkbox', /^All \d+ matches/)
      await pressButton('Done')

      expect(queryButton('Clear')).toBeDisabled()
    })
  })

  test('a favorite stays listed and says what it contains', async () => {
    await renderLibrary()
    await showRecipe('Scottish Shortbread')
    await pressControl('checkbox', 'Favorite')
    await pressButton('Back')
    await switchFilters('Dairy')

    await pressControl('checkbox', 'Favorites')

    expect(within(screen.getByTestId('recipe-row')).getByText(/^Contains .*butter/)).toBeOnTheScreen()
  })

  test('the sheet of the Library opens a list of the chosen cuisine', async () => {
    await renderLibrary()
    await pressButton('Filters')
    await pressButton('Cuisine: Any cuisine')
    await pressControl('radio', 'Italy')

    await pressButton('Show 1 recipe')

    expect(queryHeading('Italy')).toBeOnTheScreen()
    expect(getResultTitles()).toEqual(['Parmesan Risotto'])
  })

  test('the chapter picker narrows the results', async () => {
    await renderResults('lemon')

    await pressButton('Chapter: All chapters')
    await pressControl('radio', 'Mains')

    expect(getResultTitles()).toEqual(['Roast Chicken'])
  })

  test('opening a sheet dismisses the keyboard of the field behind it', async () => {
    await renderResults('')
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

    await pressButton('Filters')

    expect(dismissKeyboard).toHaveBeenCalledTimes(1)
  })
})

test('the list sorts by name', async () => {
  await renderResults('')

  await pressButton('Sort by: Best match')
  await pressControl('radio', 'Name')

  expect(getResultTitles()).toEqual(['Parmesan Risotto', 'Red Lentil Soup', 'Roast Chicken', 'Scottish Shortbread'])
})
