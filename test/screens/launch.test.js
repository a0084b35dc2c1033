import { screen } from '@testing-library/react-native'

import { createFakePurchases, SLOW_STORE_DELAY_MS } from '../../dev/fakes/createFakePurchases'
import { createFakePhotos } from '../../dev/fakes/fakeScanning'
import { createTestDatabase } from '../support/createTestDatabase'
import { advanceTime, renderApp, resizeWindow } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import { createRecipe, pressButton, queryButton, queryHeading, startPresetTimers } from '../support/userActions'

const queryLibraryTab = () => screen.queryByRole('tab', { name: 'Library' })

test.each([
  ['tr', 'Tarifler'],
  ['de', 'Rezepte'],
  ['fr', 'Library'],
])('the first launch with device language %s shows the tab "%s"', async (language, expectedLabel) => {
  await renderApp({ language })

  expect(screen.getByRole('tab', { name: expectedLabel })).toBeSelected()
})

test('the privacy policy opens while the app is locked', async () => {
  await renderApp({ purchases: createFakePurchases('locked') })

  await pressButton('Privacy policy')

  expect(queryHeading('What we collect')).toBeOnTheScreen()
})

describe('purchase', () => {
  const BUY_LABEL = 'Buy for $9.99'
  const renderWithStore = state => renderApp({ purchases: createFakePurchases(state) })

  test('Buy unlocks a locked app', async () => {
    await renderWithStore('locked')
    expect(queryLibraryTab()).toBeNull()

    await pressButton(BUY_LABEL)

    expect(queryLibraryTab()).toBeOnTheScreen()
  })

  test('Buy shows progress until a slow store responds', async () => {
    await renderWithStore('slow')

    await pressButton(BUY_LABEL)
    expect(queryButton(BUY_LABEL)).toBeBusy()
    expect(queryButton('Restore purchase')).toBeDisabled()

    await advanceTime(SLOW_STORE_DELAY_MS)
    expect(queryLibraryTab()).toBeOnTheScreen()
  })

  test.each([
    ['refusing', 'Buy', /^The store couldn't complete that/],
    ['pending', BUY_LABEL, /^Your purchase is waiting for approval/],
    ['locked', 'Restore purchase', /^No purchase was found/],
  ])('with a %s store, "%s" leaves the app locked with a notice', async (state, buttonLabel, expectedNotice) => {
    suppressWarnings()
    await renderWithStore(state)

    await pressButton(buttonLabel)

    expect(screen.getByRole('alert')).toHaveTextContent(expectedNotice)
    expect(queryButton(buttonLabel)).toBeEnabled()
  })

  test('a cancelled purchase shows no error', async () => {
    await renderWithStore('cancelled')

    await pressButton(BUY_LABEL)

    expect(screen.queryByRole('alert')).toBeNull()
    expect(queryButton(BUY_LABEL)).not.toBeBusy()
  })

  test('Restore unlocks an earlier purchase', async () => {
    const { purchases } = await renderWithStore('locked')
    purchases.setState('unlocked')

    await pressButton('Restore purchase')

    expect(queryLibraryTab()).toBeOnTheScreen()
  })
})

describe('launch errors', () => {
  beforeEach(suppressWarnings)

  function renderWithOpenError(errorMessage) {
    const { connection } = createTestDatabase()
    return renderApp({ openDatabase: jest.fn(async () => connection).mockRejectedValueOnce(new Error(errorMessage)) })
  }

  test.each([
    ['database or disk is full', /^This device is out of storage/],
    ['disk I/O error', /^Nothing has been deleted/],
  ])('"%s" is explained and can be retried', async (errorMessage, expectedText) => {
    await renderWithOpenError(errorMessage)
    expect(screen.getByText(expectedText)).toBeOnTheScreen()

    await pressButton('Try again')
    await resizeWindow()

    expect(queryLibraryTab()).toBeOnTheScreen()
  })

  test('a newer schema asks for an update and offers no fresh start', async () => {
    const testDatabase = createTestDatabase()
    testDatabase.engine.exec('PRAGMA user_version = 999')

    await renderApp({ testDatabase })

    expect(screen.getByText(/^It was saved by a newer Simmerfold/)).toBeOnTheScreen()
    expect(queryButton('Start fresh')).toBeNull()
  })

  test('a damaged file is moved aside only after Start fresh', async () => {
    const { fileSystem } = await renderWithOpenError('file is not a database')
    await pressButton('Save the damaged file')
    expect(fileSystem.shareDatabaseFile).toHaveBeenCalledTimes(1)
    expect(fileSystem.renameCorruptDatabase).not.toHaveBeenCalled()

    await pressButton('Start fresh')
    await resizeWindow()

    expect(fileSystem.renameCorruptDatabase).toHaveBeenCalledTimes(1)
    expect(queryLibraryTab()).toBeOnTheScreen()
  })
})

describe('after a render error', () => {
  function FailingPreview() {
    throw new Error('CameraPreview failed to render')
  }

  let services

  beforeEach(async () => {
    services = await renderApp({ photos: { ...createFakePhotos('granted'), CameraPreview: FailingPreview } })
    await startPresetTimers('1 min')
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {})
    await createRecipe('Scan a page')
    errorSpy.mockRestore()
  })

  test('a timer runs to its end and chimes on the recovery screen', async () => {
    await advanceTime(60_000)

    expect(queryHeading('Something went wrong')).toBeOnTheScreen()
    expect(screen.getByText('Done')).toBeOnTheScreen()
    expect(services.chimePlayer.playChime).toHaveBeenCalled()
  })

  test('Back to the app opens the Library with the timer', async () => {
    await pressButton('Back to the app')

    expect(queryLibraryTab()).toBeSelected()
    expect(screen.getByRole('timer')).toHaveTextContent('01:00')
  })
})
