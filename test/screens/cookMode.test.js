import { fireEvent, screen, within } from '@testing-library/react-native'
import { useKeepAwake } from 'expo-keep-awake'
import { useEffect } from 'react'

import { advanceTime, NAMED_RECIPES, renderApp } from '../support/renderApp'
import {
  createRecipe,
  enterText,
  finishDish,
  getLabels,
  pressAndroidBack,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  queryHeading,
  returnToLibrary,
  scrollRecipe,
  selectTab,
  startCooking,
} from '../support/userActions'
import { recordRenders } from './recordRenders'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

const getSelectedDish = () => screen.getByRole('tab', { selected: true })

let isKeptAwake

beforeEach(async () => {
  useKeepAwake.mockImplementation(function useFakeKeepAwake() {
    useEffect(() => {
      isKeptAwake = true
      return () => (isKeptAwake = false)
    }, [])
  })
  await renderApp()
  await startCooking('Scottish Shortbread')
})

test('Prev returns to the first step and is disabled there', async () => {
  await pressButton('Next')

  await pressButton('Prev')

  expect(getSelectedDish()).toHaveAccessibleName('Scottish Shortbread, Step 1 of 5')
  expect(queryButton('Prev')).toBeDisabled()
})

test('a tap on an ingredient checks it and counts toward the mise en place', async () => {
  await pressControl('checkbox', '200 g butter')

  expect(screen.getByRole('checkbox', { name: '200 g butter' })).toBeChecked()
  expect(screen.getByText('Mise en place · 1 of 5')).toBeOnTheScreen()
})

test("the expanded checklist lists the current step's ingredients first", async () => {
  await pressButton('Next')

  await pressButton(/Mise en place/)

  expect(getLabels(screen.getAllByRole('checkbox'))).toEqual([
    '250 g all-purpose flour',
    '50 g rice flour',
    '½ tsp salt',
    '200 g butter',
    '100 g sugar',
  ])
})

test('a recipe without ingredients has no mise en place', async () => {
  await pressButton('Exit Cook Mode')
  await returnToLibrary()
  await createRecipe('Write your own')
  await enterText('Title', 'Ice')
  await enterText('Add step', 'Freeze the water.')

  await pressButtons('Save', 'Start cooking')

  expect(getSelectedDish()).toHaveAccessibleName('Ice, Step 1 of 1')
  expect(screen.queryByText(/Mise en place/)).toBeNull()
})

test('the screen stays awake until Cook Mode is exited', async () => {
  expect(isKeptAwake).toBe(true)

  await pressButton('Exit Cook Mode')

  expect(isKeptAwake).toBe(false)
})

test("the Timer control starts the step's unused chip", async () => {
  await pressButton('Timer')

  expect(queryButton('Open timer: 2 min')).toBeOnTheScreen()
})

test('a dish is added without leaving Cook Mode', async () => {
  await pressButton('Add or end a dish')
  await enterText('Add a dish', 'risotto')

  await pressButton('Parmesan Risotto')

  expect(getSelectedDish()).toHaveAccessibleName(/^Parmesan Risotto/)
})

test('a recipe without steps is not added as a dish', async () => {
  const recipes = NAMED_RECIPES.map(recipe => (recipe.id === 'parmesan-risotto' ? { ...recipe, steps: [] } : recipe))
  await screen.unmount()
  await renderApp({ seed: { collections: [], recipes } })
  await startCooking('Scottish Shortbread')
  await pressButton('Add or end a dish')
  await enterText('Add a dish', 'risotto')

  await pressButton('Parmesan Risotto')

  expect(screen.getByText('Parmesan Risotto has no steps to cook from.')).toBeOnTheScreen()
  expect(queryButton('End Parmesan Risotto')).toBeNull()
})

test('a dish is ended from its first step', async () => {
  await pressButton('Add or end a dish')

  await pressButton('End Scottish Shortbread')

  expect(queryButton('Start cooking')).toBeOnTheScreen()
})

test('Next renders the step once, and neither the top bar nor the controls', async () => {
  await pressButton('Next')

  const { countsByObserver } = await recordRenders(() => pressButton('Next'))

  expect(countsByObserver).toEqual({
    DishTab: 1,
    DueNextLine: 1,
    DurationChip: 1,
    PrepChecklist: 1,
    StepContent: 1,
    StepPane: 2,
    StepText: 1,
  })
})

test('checking an ingredient re-renders only its row and the count', async () => {
  await pressButton(/^Mise en place/)

  const { countsByObserver } = await recordRenders(() => fireEvent.press(screen.getAllByRole('checkbox')[0]))

  expect(countsByObserver).toEqual({ PrepRow: 1, PrepChecklist: 1 })
})

test("the cook's note shows on the first step, in full after a tap", async () => {
  await pressButton('Exit Cook Mode')
  await scrollRecipe()
  await pressButton('Add a note')
  await enterText('Note', 'Less sugar')
  await pressButton('Save')

  await pressButton(/cooking$/)

  expect(screen.getByText('Your note: Less sugar')).toHaveProp('numberOfLines', 3)
  await pressButton('Your note: Less sugar')
  expect(screen.getByText('Your note: Less sugar')).not.toHaveProp('numberOfLines', 3)
})

describe('with a running timer', () => {
  const getHeatBarTimers = () => within(screen.getByTestId('heat-bars')).getAllByRole('timer')

  beforeEach(() => pressButton('Start timer: 2 min'))

  test('a second tap on the chip opens its timer and starts no other', async () => {
    await pressButton('Open timer: 2 min')

    expect(queryHeading('Scottish Shortbread · Mix')).toBeOnTheScreen()
    await pressButton('Close')
    expect(getHeatBarTimers()).toHaveLength(1)
  })

  test('the Timer control offers presets once every chip is used', async () => {
    await pressButton('Timer')
    await pressButton('10 min')

    expect(getLabels(getHeatBarTimers())).toEqual(['2 min left', '10 min left'])
  })

  test('a done heat bar is filled with the color of its timer', async () => {
    await advanceTime(121_000)

    expect(within(screen.getByTestId('heat-bars')).getByRole('button')).toHaveStyle({ backgroundColor: '#a84a2b' })
    expect(getHeatBarTimers()[0]).toHaveStyle({ color: '#ffffff' })
  })

  test('Stay cancels the exit', async () => {
    await pressButton('Exit Cook Mode')
    await pressButton('Stay')

    expect(queryButton('Next')).toBeOnTheScreen()
  })

  test('Leave exits and keeps the dish and the timer', async () => {
    await pressButton('Exit Cook Mode')
    await pressButton('Leave')
    await advanceTime(1000)

    expect(queryButton('Keep cooking')).toBeOnTheScreen()
    expect(screen.getByTestId('timer-strip')).toHaveTextContent(/01:59/)
  })

  test('Finish ends the dish without a confirmation and keeps the timer', async () => {
    await finishDish()

    expect(screen.getByText('Scottish Shortbread is finished. Enjoy!')).toBeOnTheScreen()
    expect(queryButton('Start cooking')).toBeOnTheScreen()
    expect(screen.getByTestId('timer-strip')).toHaveTextContent(/02:00/)
  })

  test('the back button opens the exit confirmation, then closes it', async () => {
    await pressAndroidBack()
    expect(queryHeading('Leave Cook Mode?')).toBeOnTheScreen()

    await pressAndroidBack()
    expect(queryButton('Next')).toBeOnTheScreen()
  })
})

describe('with two dishes', () => {
  beforeEach(async () => {
    await pressButton('Next')
    await pressButton('Exit Cook Mode')
    await returnToLibrary()
    await startCooking('Parmesan Risotto')
  })

  test('the switcher opens the other dish at its own step', async () => {
    await selectTab('Scottish Shortbread, Step 2 of 5')

    expect(screen.getByText(/^Work in both flours/)).toBeOnTheScreen()
  })

  test('Finish moves on to the remaining dish', async () => {
    await finishDish()

    expect(screen.getAllByRole('tab')).toHaveLength(1)
    expect(getSelectedDish()).toHaveAccessibleName('Scottish Shortbread, Step 2 of 5')
  })
})
