import { fireEvent, screen, within } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { advanceTime, changePosture, renderApp } from '../support/renderApp'
import {
  addShoppingItems,
  createRecipe,
  enterText,
  getLabels,
  pressAndroidBack,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  scrollRecipe,
  searchRecipes,
  selectTab,
  showRecipe,
  startCooking,
  startPresetTimers,
} from '../support/userActions'

let services

beforeEach(async () => {
  services = await renderApp()
})

async function cyclePostures() {
  for (const presetName of ['tabletop', 'book', 'folded', 'flat', 'compact']) await changePosture(services, presetName)
}

describe('changing posture', () => {
  test('Cook Mode takes the layout of each posture and keeps its step and checks', async () => {
    await startCooking('Parmesan Risotto', { stepNumber: 2 })
    await pressControl('checkbox', '1 onion')

    for (const presetName of ['tabletop', 'book', 'flat', 'compact']) {
      await changePosture(services, 'folded')
      await changePosture(services, presetName)

      expect(screen.getByTestId(`cook-layout-${presetName}`)).toBeOnTheScreen()
      expect(screen.getByRole('tab', { name: /Step 2 of 6/ })).toBeSelected()
      expect(screen.getByRole('checkbox', { name: '1 onion' })).toBeChecked()
    }
  })

  test('the navigation stack and the query stay', async () => {
    await showRecipe('Scottish Shortbread')

    await cyclePostures()

    expect(queryHeading('Scottish Shortbread')).toBeOnTheScreen()
    await pressButton('Back')
    expect(screen.getByLabelText('Ingredient or dish')).toHaveDisplayValue('Scottish Shortbread')
  })

  test('an open editor keeps its text', async () => {
    await createRecipe('Write your own')
    await enterText('Title', 'Tea')

    await cyclePostures()

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea')
  })

  test('an open sheet keeps its text', async () => {
    await selectTab('Timers')
    await pressButton('Custom time')
    await enterText('Minutes', '7:30')

    await cyclePostures()

    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('7:30')
  })
})

describe('a recipe beside the results', () => {
  beforeEach(async () => {
    await searchRecipes('Scottish Shortbread')
    await changePosture(services, 'book')
  })

  async function selectRecipeAndNarrowWindow() {
    await pressButton('Scottish Shortbread')
    await changePosture(services, 'compact')
  }

  test('it stays open alone in a narrow window, and Back returns to the results', async () => {
    await selectRecipeAndNarrowWindow()
    expect(queryHeading('Scottish Shortbread')).toBeOnTheScreen()
    expect(queryButton('Scottish Shortbread')).toBeNull()

    await pressButton('Back')

    expect(queryButton('Scottish Shortbread')).toBeOnTheScreen()
  })

  test('the first result keeps an unsaved note in a narrow window without having been selected', async () => {
    await scrollRecipe()
    await fireEvent(queryButton('Add a note'), 'touchStart')
    await pressButton('Add a note')
    await enterText('Note', 'More butter')

    await changePosture(services, 'compact')

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('More butter')
  })

  test('saving its duplicate in a narrow window closes the editor', async () => {
    await selectRecipeAndNarrowWindow()
    await pressButton('More actions')
    await pressButton('Duplicate')

    await pressButton('Save')
    await pressButton('Back')

    expect(queryButton('Search recipes')).toBeOnTheScreen()
  })
})

describe('Cover Screen', () => {
  const ITEM_NAMES = ['parsley', 'dill', 'milk', 'rice']
  const getItemNames = () => getLabels(screen.getAllByRole('checkbox'))

  test('without a timer it shows the whole list and hides the app', async () => {
    await addShoppingItems(...ITEM_NAMES)

    await changePosture(services, 'folded')

    expect(getItemNames()).toEqual(ITEM_NAMES)
    expect(screen.queryAllByRole('tab')).toEqual([])
  })

  test('the full app stays open only until the next unfold', async () => {
    await changePosture(services, 'folded')
    await pressButton('Open the full app')
    expect(queryButton('Search recipes')).toBeOnTheScreen()

    await changePosture(services, 'flat')
    await changePosture(services, 'folded')

    expect(queryHeading('Your list is empty.')).toBeOnTheScreen()
  })

  describe('with two timers', () => {
    const getShownTimer = () => within(screen.getByTestId('cover-timer')).getByRole('timer')

    beforeEach(async () => {
      await startPresetTimers('3 min', '1 min')
      await changePosture(services, 'folded')
    })

    test('a paused timer stays shown', async () => {
      await pressButton('Pause')

      expect(getShownTimer()).toHaveAccessibleName('paused, 1 min left')
      expect(queryButton('Resume')).toBeOnTheScreen()
    })

    test('a done timer stays shown until it is dismissed', async () => {
      await advanceTime(61_000)
      expect(getShownTimer()).toHaveTextContent('+00:01')

      await pressButton('Dismiss')

      expect(getShownTimer()).toHaveTextContent('01:59')
    })

    test('one tap opens the whole list and one returns to the timer', async () => {
      await pressButton('Show the whole list')
      expect(queryHeading('Shopping')).toBeOnTheScreen()

      await pressButton(/1 min timer/)
      expect(getShownTimer()).toHaveTextContent('01:00')
    })

    test('the whole list shows a paused timer and a ringing one as such', async () => {
      await pressButton('Pause')
      await pressButton('Show the whole list')

      await advanceTime(181_000)

      expect(getLabels(screen.getAllByRole('timer'))).toEqual(['ended 1 sec ago', 'paused, 1 min left'])
    })

    test('the back button closes the list, then exits without navigating the hidden app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp')
      await pressButton('Show the whole list')

      await pressAndroidBack()
      expect(getShownTimer()).toBeOnTheScreen()
      await pressAndroidBack()

      expect(exitApp).toHaveBeenCalledTimes(1)
      await changePosture(services, 'compact')
      expect(screen.getByRole('tab', { name: 'Timers' })).toBeSelected()
    })
  })
})
