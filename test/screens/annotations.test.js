import { fireEvent, screen, userEvent, within } from '@testing-library/react-native'

import { renderApp, restartApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  enterText,
  finishDish,
  getLabels,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  returnToLibrary,
  scrollRecipe,
  showRecipe,
} from '../support/userActions'
import { getResultTitles } from './getResultTitles'

const HIDDEN = { includeHiddenElements: true }

let services

const queryHeroElement = testId => within(screen.getByTestId('recipe-hero', HIDDEN)).queryByTestId(testId, HIDDEN)

async function openMenuItem(label) {
  await pressButton('More actions')
  await pressButton(label)
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 5, 19))
  services = await renderApp({ illustrations: { 'parmesan-risotto': () => ({ uri: 'risotto.webp' }) } })
  await showRecipe('Parmesan Risotto')
})

describe('rating', () => {
  beforeEach(async () => {
    await openMenuItem('Rating, note and photo')
    await pressControl('radio', '4 stars')
  })

  test('shows under the title after a restart', async () => {
    await restartApp(services)
    await showRecipe('Parmesan Risotto')

    expect(screen.getByRole('img', { name: '4 stars' })).toBeOnTheScreen()
  })

  test('can be removed and restored with Undo', async () => {
    await pressButton('Remove rating')
    expect(screen.queryByRole('radio', { checked: true })).toBeNull()

    await pressButton('Undo')

    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked()
  })
})

describe('photo', () => {
  beforeEach(() => openMenuItem('Rating, note and photo'))

  test.each(['Take photo', 'Choose photo'])('%s replaces the illustration', async label => {
    await pressButton(label)

    expect(queryHeroElement('recipe-photo')).not.toBeNull()
    expect(queryHeroElement('recipe-illustration')).toBeNull()
  })

  test('an unreadable photo falls back to the illustration', async () => {
    await pressButton('Choose photo')

    await fireEvent(queryHeroElement('recipe-photo'), 'error', { nativeEvent: { error: 'Decoding failed' } })

    expect(queryHeroElement('recipe-illustration')).not.toBeNull()
  })

  test("removing it leaves neither its file nor the picker's copy", async () => {
    services.photos.pickPhoto = async () => 'file:///cache/picked.heic'
    const deletePickedPhoto = jest.spyOn(services.photos, 'deletePickedPhoto')
    await pressButton('Choose photo')

    await pressButton('Remove photo')

    expect(services.photoFiles.listFileNames()).toEqual([])
    expect(deletePickedPhoto).toHaveBeenCalledWith('file:///cache/picked.heic')
  })

  test('Undo restores a replaced photo', async () => {
    await pressButton('Choose photo')
    const fileNames = services.photoFiles.listFileNames()
    await pressButton('Take photo')

    await pressButton('Undo')

    expect(services.photoFiles.listFileNames()).toEqual(fileNames)
  })

  test('cancelling the picker keeps the photo', async () => {
    await pressButton('Take photo')
    const fileNames = services.photoFiles.listFileNames()
    services.photos.pickPhoto = async () => null

    await pressButton('Choose photo')

    expect(services.photoFiles.listFileNames()).toEqual(fileNames)
  })

  test('a denied camera points to the library and the settings', async () => {
    services.photos.requestCameraPermission = async () => 'denied'

    await pressButton('Take photo')

    expect(screen.getByRole('alert')).toHaveTextContent(/pick a photo from your library/)
    expect(queryButton('Open settings')).toBeOnTheScreen()
  })
})

describe('tags', () => {
  beforeEach(async () => {
    await scrollRecipe()
    await openMenuItem('My tags')
    await enterText('New tag', 'Guests, Winter')
  })

  test('closing the sheet adds the typed tags', async () => {
    await pressButton('Close')

    expect(getLabels(screen.getAllByRole('button', { name: /^(Guests|Winter)$/ }))).toEqual(['Guests', 'Winter'])
  })

  test('a list of tags can be longer than one name', async () => {
    await enterText('New tag', 'Birthday parties for children, Dinner with the neighbors')
    // Unlike fireEvent, userEvent respects the field's maxLength.
    await userEvent.type(screen.getByLabelText('New tag'), ', Sunday lunch', { skipBlur: true })

    await pressButton('Add')

    expect(screen.getByRole('checkbox', { name: 'Sunday lunch' })).toBeChecked()
  })

  test('a name of over 60 characters keeps the sheet open with an error', async () => {
    await enterText('New tag', 'x'.repeat(61))

    await pressButton('Close')

    expect(screen.getByText('A tag can have up to 60 characters. Separate tags with commas.')).toBeOnTheScreen()
  })

  test('a tag opens its list', async () => {
    await pressButton('Close')

    await pressButton('Guests')

    expect(getResultTitles()).toEqual(['Parmesan Risotto'])
  })

  test('unchecking a tag removes it and names it', async () => {
    await pressButton('Add')

    await pressControl('checkbox', 'Winter')

    expect(screen.getByText('Tag “Winter” removed.')).toBeOnTheScreen()
    expect(getLabels(screen.getAllByRole('checkbox'))).toEqual(['Guests'])
  })

  test('a failed save keeps the text, and a second Close discards it', async () => {
    suppressWarnings()
    services.testDatabase.setInterceptor(() => Promise.reject(new Error('database or disk is full')))

    await pressButton('Close')
    expect(screen.getByLabelText('New tag')).toHaveDisplayValue('Guests, Winter')
    await pressButton('Close')

    expect(screen.queryByLabelText('New tag')).toBeNull()
  })

  test.each([
    ['Save', ['Friends', 'Winter']],
    ['Cancel', ['Guests', 'Winter']],
    ['Remove from all recipes', ['Winter']],
  ])('in the Library, %s on an edited tag leaves %j', async (buttonLabel, expectedNames) => {
    await pressButton('Close')
    await returnToLibrary()
    await pressButton('Edit: My tags')
    await pressButton('Rename or delete Guests')
    await enterText('Name', 'Friends')

    await pressButton(buttonLabel)
    await pressButton('Close')

    expect(getLabels(within(screen.getByLabelText('My tags')).getAllByRole('button'))).toEqual(expectedNames)
  })
})

describe('cooked dates', () => {
  beforeEach(() => openMenuItem('Days cooked'))

  test('a day of an earlier month can be added', async () => {
    await pressButton('Previous month')
    await pressControl('checkbox', '14 February')
    await pressButton('Close')

    expect(screen.getByTestId('recipe-hero')).toHaveTextContent(/Cooked 14 February/)
  })

  test('a future day is disabled', () => {
    expect(screen.getByRole('checkbox', { name: '6 March' })).toBeDisabled()
  })

  test('a date can be removed', async () => {
    await pressControl('checkbox', '5 March')

    await pressButton('Remove 5 March')

    expect(screen.getByRole('checkbox', { name: '5 March' })).not.toBeChecked()
  })

  test('a cooked recipe is listed in Cooked recently', async () => {
    await pressControl('checkbox', '3 March')
    await restartApp(services)

    await pressButton('See all: Cooked recently')

    expect(getResultTitles()).toEqual(['Parmesan Risotto'])
  })
})

describe('Finish', () => {
  const queryPrompt = () => screen.queryByText('How did Parmesan Risotto turn out?')

  beforeEach(async () => {
    await pressButton('Start cooking')
    await finishDish()
  })

  test('records today and offers a rating without covering the recipe', async () => {
    await pressControl('radio', '5 stars')

    expect(screen.getByRole('img', { name: '5 stars' })).toBeOnTheScreen()
    expect(screen.getByTestId('recipe-hero')).toHaveTextContent(/Cooked today/)
  })

  test('the offer stays in the Library until it is declined', async () => {
    await returnToLibrary()
    expect(queryPrompt()).toBeOnTheScreen()

    await pressButton('Not now')

    expect(queryPrompt()).toBeNull()
  })

  test('saving a note ends the offer', async () => {
    await scrollRecipe()
    await pressButton('Add a note or photo')
    await enterText('Note', 'More stock')

    await pressButton('Save')

    expect(queryButton('More stock')).toBeOnTheScreen()
    expect(queryPrompt()).toBeNull()
  })

  test('Undo removes the date and the offer', async () => {
    await pressButton('Undo')
    await returnToLibrary()

    expect([queryHeading('Cooked recently'), queryPrompt()]).toEqual([null, null])
  })
})
