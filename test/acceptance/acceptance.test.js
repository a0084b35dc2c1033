// These checks share one file, because each file loads the whole app again on both platforms.
import { act, screen, within } from '@testing-library/react-native'

import { TIMER_COLORS } from '../../app/domain/timer/timerState'
import { createFakePhotos } from '../../dev/fakes/fakeScanning'
import { SAMPLE_BLOG_TEXT } from '../../dev/samples/sampleTexts'
import { advanceTime, changePosture, forceQuitApp, renderApp, restartApp } from '../support/renderApp'
import {
  addRecipeToList,
  createRecipe,
  enterText,
  parseRecipe,
  pressButton,
  pressButtons,
  pressControl,
  selectOption,
  selectTab,
  showRecipe,
  startCooking,
  startPresetTimers,
} from '../support/userActions'

const CAPTION_OF_AT_MOST_25_MINUTES = /^(1?\d|2[0-5]) min · .* hands-on$/

const getHeatBars = () => within(screen.getByTestId('heat-bars'))

function getBarColors() {
  const fills = getHeatBars().getAllByTestId(/^heat-fill-/)
  return new Set(fills.map(fill => fill.props.testID.replace('heat-fill-', '')))
}

test('acceptance check 1: entering the amount on hand scales the ratio, the other amounts and the yield', async () => {
  await renderApp()
  await showRecipe('Parmesan Risotto')
  expect(screen.getByRole('button', { name: '1,000 ml vegetable stock' })).toBeOnTheScreen()

  await pressButton('300 g arborio rice')
  await enterText('I have …', '250')
  await pressButton('Scale recipe')

  expect(screen.getByText('×0.83')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: '833 ml vegetable stock' })).toBeOnTheScreen()
  expect(screen.getByText('3.3 servings')).toBeOnTheScreen()
})

test('acceptance check 2: switching to Imperial shows 200 g butter as 7.1 oz', async () => {
  await renderApp()
  await showRecipe('Scottish Shortbread')
  expect(screen.getByRole('button', { name: '200 g butter' })).toBeOnTheScreen()

  await pressControl('radio', 'Imperial')

  expect(screen.getByRole('button', { name: '7.1 oz butter' })).toBeOnTheScreen()
})

test('acceptance check 3: a duration chip starts a bar that counts down in the first free color', async () => {
  await renderApp()
  await startPresetTimers('30 min')
  await selectTab('Library')
  await startCooking('Parmesan Risotto', { stepNumber: 4 })
  expect(screen.getByLabelText(/simmer 18 min/)).toBeOnTheScreen()
  expect(getBarColors()).toEqual(new Set([TIMER_COLORS[0]]))

  await pressButton('Start timer: 18 min')
  expect(getHeatBars().getByText('18:00')).toBeOnTheScreen()
  await advanceTime(1000)

  expect(getHeatBars().getByText('17:59')).toBeOnTheScreen()
  expect(getBarColors()).toEqual(new Set(TIMER_COLORS.slice(0, 2)))
})

test('acceptance check 4: a seventh timer is refused with the limit message', async () => {
  await renderApp()
  await startPresetTimers('1 min', '3 min', '5 min', '10 min', '15 min', '30 min')
  await selectTab('Library')
  await startCooking('Parmesan Risotto', { stepNumber: 4 })

  await pressButton('Start timer: 18 min')

  expect(screen.getByText('Six timers are running. Finish one first.')).toBeOnTheScreen()
  expect(getHeatBars().getAllByRole('timer')).toHaveLength(6)
})

test('acceptance check 5: a timer that ends after a force quit notifies, and reopens as done', async () => {
  const services = await renderApp()
  await startPresetTimers('1 min')

  const persistentServices = await forceQuitApp(services)
  await advanceTime(70_000)
  const deliveredRequests = persistentServices.notifications.getDeliveredRequests()
  await renderApp(persistentServices)
  await selectTab('Timers')

  expect(deliveredRequests).toMatchObject([{ title: '1 min timer', body: 'Time is up.' }])
  expect(screen.getByText('Done')).toBeOnTheScreen()
  expect(screen.getByRole('timer', { name: 'ended 10 sec ago' })).toBeOnTheScreen()
})

test('acceptance check 6: a pasted blog post is saved under My Recipes without its story', async () => {
  await renderApp()

  await parseRecipe(SAMPLE_BLOG_TEXT)
  await pressButton('Save')

  expect(screen.getByRole('button', { name: '150 g pearl barley' })).toBeOnTheScreen()
  expect(screen.queryByText(/heating/, { includeHiddenElements: true })).toBeNull()
  await pressButton('Back')
  expect(within(screen.getByLabelText('My Recipes')).getByText('Lemon Barley Soup')).toBeOnTheScreen()
})

test('acceptance check 7: Scan offers the photo library when the camera is denied', async () => {
  await renderApp({ photos: createFakePhotos('denied') })

  await createRecipe('Scan a page')

  expect(screen.getByText(/You can pick a photo from your library instead/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pick from photo library' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull()
})

test('acceptance check 8: two recipes with one onion each make one Produce line "onion 2"', async () => {
  await renderApp()

  await addRecipeToList('Parmesan Risotto')
  await addRecipeToList('Red Lentil Soup')
  await selectTab('Shopping')

  expect(within(screen.getByLabelText('Produce')).getByText(/^onion/)).toHaveTextContent('onion 2')
})

test('acceptance check 9: the closed phone shows the countdown, Pause, +1 min and three list items', async () => {
  const services = await renderApp()
  await addRecipeToList('Parmesan Risotto')
  await startPresetTimers('5 min')

  await changePosture(services, 'folded')

  const coverScreen = within(screen.getByTestId('cover-screen'))
  expect(coverScreen.getByRole('timer')).toHaveTextContent('05:00')
  expect(coverScreen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
  expect(coverScreen.getByRole('button', { name: '+1 min' })).toBeOnTheScreen()
  expect(coverScreen.getAllByRole('checkbox')).toHaveLength(3)
})

test('acceptance check 10: saying "Weiter" with German voice moves from step 2 to step 3', async () => {
  const services = await renderApp()
  await pressButton('Settings')
  await selectOption('Voice language', 'Deutsch')
  await pressControl('switch', 'Voice commands')
  await pressButton('Back')
  await startCooking('Parmesan Risotto', { stepNumber: 2 })

  await act(() => services.speechRecognizer.emitUtterance('Weiter'))

  expect(screen.getByRole('tab', { name: /Step 3 of/ })).toBeOnTheScreen()
  expect(screen.getByRole('checkbox', { name: '300 g arborio rice' })).toBeOnTheScreen()
})

test('acceptance check 11: with Quick-25 on, ten Surprise Me picks all take 25 minutes or less', async () => {
  await renderApp()
  await pressControl('checkbox', 'Quick-25')

  for (let pickCount = 0; pickCount < 10; pickCount++) {
    await pressButton('Surprise Me')
    expect(screen.getByText(CAPTION_OF_AT_MOST_25_MINUTES)).toBeOnTheScreen()
    await pressButton('Back')
  }
})

test('acceptance check 12: deleting a user recipe removes it and its shopping items', async () => {
  const services = await renderApp()
  await parseRecipe(SAMPLE_BLOG_TEXT)
  await pressButton('Save')
  await pressButton('Add to shopping list')
  await pressButton('Back')
  await selectTab('Shopping')
  expect(screen.getByRole('checkbox', { name: /pearl barley/ })).toBeOnTheScreen()
  await selectTab('Library')
  await pressControl('button', 'Lemon Barley Soup', within(screen.getByLabelText('My Recipes')))

  await pressButtons('More actions', 'Delete', 'Delete recipe')

  expect(screen.queryByText('Lemon Barley Soup')).toBeNull()
  await selectTab('Shopping')
  expect(screen.getByText('Your list is empty.')).toBeOnTheScreen()
  await restartApp(services)
  expect(screen.getByText('Tap + to paste, scan or write a recipe of your own.')).toBeOnTheScreen()
  await selectTab('Shopping')
  expect(screen.getByText('Your list is empty.')).toBeOnTheScreen()
})
