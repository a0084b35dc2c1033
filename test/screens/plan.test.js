import { act, screen, within } from '@testing-library/react-native'

import { advanceTime, changePosture, renderApp } from '../support/renderApp'
import { buildTimedRecipe, parseTime, ROAST, SALAD, toMs } from '../support/timedRecipes'
import {
  enterText,
  pressButton,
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

const withinDay = date => within(screen.getByTestId(`plan-day-${date}`))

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

test('a typed note can be moved, removed and brought back', async () => {
  await selectTab('Plan')
  await pressButton(`Add a dish: ${TODAY}`)
  await pressControl('radio', 'Note')
  await enterText('Note for the day', ' Picnic ')
  await pressButton('Save')

  for (const name of [
    'Options for Picnic',
    'Move to another day',
    TOMORROW,
    'Options for Picnic',
    'Remove from the plan',
    'Undo',
  ])
    await pressButton(name)

  expect(withinDay('2027-01-17').getByText('Picnic')).toBeOnTheScreen()
})

test('the timeline follows the chosen serving time', async () => {
  await openTimeline('Roast', 'Salad')

  for (const name of ['Serving time: 19:00', 'One hour later', 'Save']) await pressButton(name)

  expect(screen.getByText('Start at about 18:40. Your hands are busy for about 40 min.')).toBeOnTheScreen()
  expect(queryButton('About 18:40: Heat the oven to 200 °C')).toBeOnTheScreen()
})

test('the timeline names a conflict and offers the earliest time when it is too late', async () => {
  await openTimeline('Roast', 'Gratin')

  await pressButton('Serve at 20:10')

  expect(
    screen.getByRole('alert', {
      name: /^Gratin will be ready about 1 hr 20 min early: the oven must be hotter for Roast/,
    }),
  ).toBeOnTheScreen()
  expect(screen.queryByText(/too late/)).toBeNull()
})

test('the times of a user recipe are called estimates', async () => {
  await savePorridge()
  for (const name of ['Add to plan', TODAY, 'Back', 'Serve at…']) await pressButton(name)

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

  for (const name of ['Add or end a dish', 'Serve at…', 'Cook this meal']) await pressButton(name)

  expect(queryButton(/^Due next/)).toBeOnTheScreen()
})

test('a tap on a reminder opens its timeline', async () => {
  await openTimeline('Roast')
  await pressControl('switch', 'Remind me')
  await pressButton('Back')
  const [{ id }] = services.notifications.getScheduledRequests()

  await act(() => services.notifications.emitResponse({ notificationId: id, action: 'open' }))

  expect(queryHeading('Saturday dinner')).toBeOnTheScreen()
})
