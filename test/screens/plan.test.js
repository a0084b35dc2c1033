import { act, screen, within } from '@testing-library/react-native'

import { advanceTime, changePosture, renderApp } from '../support/renderApp'
import { buildTimedRecipe, parseTime, ROAST, SALAD, toMs } from '../support/timedRecipes'
import {
  enterText,
  pressButton,
  pressButtons,
  pressControl,
  queryButton,
  queryHeading,
  savePorridge,
  selectTab,
  showRecipe,
  startCooking,
} from '../support/userActions'

const TODAY = 'Saturday, 16 January'
const TOMORROW = 'Sunday, 17 January'
const GRATIN = buildTimedRecipe('gratin', '10+90@160', { title: 'Gratin', holdMinutes: 20 })

let services

async function planDishes(...titles) {
  await selectTab('Plan')
  for (const title of titles) {
    await pressButton(`Add a dish: ${TODAY}`)
    await enterText('Add a dish', title)
    await pressButton(title)
  }
}

async function openTimeline(...titles) {
  await planDishes(...titles)
  await pressButton('Serve at…')
}

beforeEach(async () => {
  jest.setSystemTime(parseTime('17:00'))
  services = await renderApp({ seed: { collections: [], recipes: [ROAST, SALAD, GRATIN] } })
})

test('a recipe is planned from its page in two taps, and cooks from the Library at that yield', async () => {
  await showRecipe('Salad')
  await pressButton('Make more')
  await pressButton('Add to plan')
  await pressButton(TODAY)
  await pressButton('Make less')
  await pressButton('Back')
  await pressButton('Back')

  await pressButton('Cook Salad')

  expect(screen.getByRole('checkbox', { name: /500 g/ })).toBeOnTheScreen()
})

test('one tap puts the planned dishes on the shopping list', async () => {
  await planDishes('Roast', 'Salad')

  await pressButton('Add 2 dishes to the shopping list')

  expect(screen.getAllByText('4 servings · on the list')).toHaveLength(2)
  expect(queryButton(/to the shopping list/)).toBeNull()
})

test('opening the options of an entry dismisses the previous message', async () => {
  await planDishes('Roast')

  await pressButton('Options for Roast')

  expect(queryButton('Undo')).toBeNull()
})

describe('a typed note', () => {
  const queryNote = date => within(screen.getByTestId(`plan-day-${date}`)).queryByText('Picnic')

  beforeEach(async () => {
    await selectTab('Plan')
    await pressButton(`Add a dish: ${TODAY}`)
    await pressControl('radio', 'Note')
    await enterText('Note for the day', ' Picnic ')
    await pressButtons('Save', 'Options for Picnic')
  })

  test('moves to another day', async () => {
    await pressButtons('Move to another day', TOMORROW)

    expect(queryNote('2027-01-16')).toBeNull()
    expect(queryNote('2027-01-17')).toBeOnTheScreen()
  })

  test('can be removed and restored with Undo', async () => {
    await pressButton('Remove from the plan')
    expect(queryNote('2027-01-16')).toBeNull()

    await pressButton('Undo')
    expect(queryNote('2027-01-16')).toBeOnTheScreen()
  })
})

test('the timeline follows the chosen serving time', async () => {
  await openTimeline('Roast', 'Salad')

  await pressButtons('Serving time: 19:00', 'One hour later', 'Save')

  expect(screen.getByText('Start at about 18:40. Your hands are busy for about 40 min.')).toBeOnTheScreen()
  expect(queryButton('About 18:40: Heat the oven to 200 °C')).toBeOnTheScreen()
})

test('the timeline keeps each number on one line with its unit', async () => {
  const exactMatch = { normalizer: text => text }
  await openTimeline('Roast', 'Salad')

  await pressButtons('Serving time: 19:00', 'One hour later', 'Save')

  expect(screen.getByText(/about 40\u00a0min/, exactMatch)).toBeOnTheScreen()
  expect(screen.getByText('Heat the oven to 200\u00a0°C', exactMatch)).toBeOnTheScreen()
})

test('the timeline offers the earliest serving time when it is too late', async () => {
  await openTimeline('Roast', 'Gratin')
  expect(screen.getByText(/too late/)).toBeOnTheScreen()

  await pressButton('Serve at 20:10')
  expect(screen.queryByText(/too late/)).toBeNull()
})

test('the timeline of a finished meal says so', async () => {
  await openTimeline('Salad')

  await pressButtons('Cook this meal', 'Next', 'Finish')

  expect(screen.getByText('Every dish of this meal is finished.')).toBeOnTheScreen()
})

test('the timeline names an oven conflict', async () => {
  const expectedText = /^Gratin will be ready about 1 hr 20 min early: the oven must be hotter for Roast/
  await openTimeline('Roast', 'Gratin')
  await pressButton('Serve at 20:10')

  expect(screen.getByRole('alert', { name: expectedText })).toBeOnTheScreen()
})

test('the times of a user recipe are called estimates', async () => {
  await savePorridge()
  await pressButtons('Add to plan', TODAY, 'Back', 'Serve at…')

  expect(screen.getByText('The times for Plain Porridge are estimates, read from the steps.')).toBeOnTheScreen()
})

test.each(['compact', 'tabletop', 'book', 'flat'])(
  'in %s, the due line leads to the step that it names',
  async presetName => {
    await openTimeline('Roast', 'Salad')
    await pressButton('Cook this meal')
    await changePosture(services, presetName)
    await pressButton('Next')
    await pressButton('Timer')

    await pressButton('Due next: About 18:35 · Salad')

    expect(screen.getByRole('tab', { name: 'Salad, Step 1 of 2', selected: true })).toBeOnTheScreen()
  },
)

test('on the Cover Screen, the due line opens Cook Mode', async () => {
  await openTimeline('Roast')
  await pressButton('Cook this meal')
  await pressButton('Exit Cook Mode')
  await changePosture(services, 'folded')
  await advanceTime(toMs(45))

  await pressButton('Due next: Now · Roast')

  expect(screen.getByRole('tab', { name: 'Roast, Step 1 of 3' })).toBeOnTheScreen()
})

test('Cook Mode has a due line only once its dishes have a serving time', async () => {
  await startCooking('Roast')
  expect(queryButton(/^Due next/)).toBeNull()

  await pressButtons('Add or end a dish', 'Serve at…', 'Cook this meal')

  expect(queryButton(/^Due next/)).toBeOnTheScreen()
})

test('the timeline of a dish that is under way names no start time', async () => {
  await startCooking('Roast', { stepNumber: 2 })

  await pressButtons('Add or end a dish', 'Serve at…')

  expect(screen.getByText(/^On time for about/)).toBeOnTheScreen()
})

test('a tap on a reminder opens its timeline', async () => {
  await openTimeline('Roast')
  await pressControl('switch', 'Remind me')
  await pressButton('Back')
  const [{ id }] = services.notifications.getScheduledRequests()

  await act(() => services.notifications.emitResponse({ notificationId: id, action: 'open' }))

  expect(queryHeading('Saturday dinner')).toBeOnTheScreen()
})
