import { screen, userEvent } from '@testing-library/react-native'
import { strToU8, zipSync } from 'fflate'

import { createPickedFile } from '../support/createPickedFile'
import { advanceTime, renderApp, restartApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import {
  getLabels,
  pressButton,
  pressControl,
  queryButton,
  queryHeading,
  savePorridge,
  selectOption,
} from '../support/userActions'

const ARCHIVE_LABEL = 'Import recipes from a file'

let services

async function renderSettings() {
  services = await renderApp()
  await pressButton('Settings')
}

async function pickFile(buttonLabel, file) {
  services.fileSystem.pickFile.mockResolvedValue(file)
  await pressButton(buttonLabel)
}

beforeEach(renderSettings)

test('switching the language translates the interface and the recipes', async () => {
  await selectOption('Language', 'Deutsch')

  await pressButton('Zurück')
  await pressButton('Suppen & Eintöpfe')

  expect(queryButton('Rote Linsensuppe')).toBeOnTheScreen()
})

test('a switch keeps its state across a restart', async () => {
  await pressControl('switch', 'Chime')

  await restartApp(services)
  await pressButton('Settings')

  expect(getLabels(screen.getAllByRole('switch', { checked: true }))).toEqual(['Haptics'])
})

test('the phrase list shows what can be said', async () => {
  await pressButton('What you can say')

  expect(screen.getByText('“next step” or “next”')).toBeOnTheScreen()
})

test('About shows the version, the privacy statement and the font licenses', async () => {
  await pressButton('About')

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen()
  expect(screen.getByText(/makes no network calls/)).toBeOnTheScreen()
  await pressButton('EB Garamond')
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
})

describe('backup', () => {
  test('a saved backup restores a recipe on another device', async () => {
    await pressButton('Back')
    await savePorridge()
    await pressButton('Back')
    await pressButton('Settings')
    await pressButton('Save a backup')
    const [{ fileName, bytes }] = services.fileSystem.writtenFiles
    await screen.unmount()
    await renderSettings()

    await pickFile('Restore a backup', createPickedFile(fileName, bytes))

    expect(screen.getByText('1 recipe added or updated.')).toBeOnTheScreen()
    await pressButton('OK')
    await pressButton('Back')
    expect(queryButton('Plain Porridge')).toBeOnTheScreen()
  })

  test('the progress of a backup replaces the pressed row, and the outcome names the file', async () => {
    services.fileSystem.saveFile.mockImplementation(async ({ writeContent }) => {
      await writeContent(() => new Promise(resolve => setTimeout(resolve, 1000)))
      return true
    })

    await userEvent.press(queryButton('Save a backup'))
    expect([screen.queryAllByRole('progressbar').length, queryButton('Save a backup')]).toEqual([1, null])

    await advanceTime(20_000)
    expect(screen.getByText(/simmerfold-backup-.*\.zip/)).toBeOnTheScreen()
  })

  test('a backup that cannot be shared is reported', async () => {
    suppressWarnings()
    services.fileSystem.shareFile.mockRejectedValue(new Error('Sharing failed'))

    await pressButton('Send a backup')

    expect(queryHeading("The backup wasn't sent")).toBeOnTheScreen()
  })

  test('cancelling the file picker shows no outcome', async () => {
    await pickFile('Restore a backup', null)

    expect(queryButton('Restore a backup')).toBeEnabled()
  })
})

test.each([
  ['Restore a backup', 'Nothing was restored', /^This file isn't a Simmerfold backup/],
  [ARCHIVE_LABEL, "The import didn't finish", /^Simmerfold reads the exports of Paprika/],
])('%s names the cause for a wrong file', async (buttonLabel, expectedTitle, expectedCause) => {
  await pickFile(buttonLabel, createPickedFile('letter.txt', 'Dear Ada, thank you for the plums.'))

  expect(queryHeading(expectedTitle)).toBeOnTheScreen()
  expect(screen.getByText(expectedCause)).toBeOnTheScreen()
})

describe('archive import', () => {
  const teaFields = {
    id: 'tea',
    title: 'Tea',
    ingredients: '1 tsp tea',
    instructions: 'Steep.',
    images: ['AAAA', 'BBBB'],
  }
  const archiveBytes = zipSync({
    'Tea.melarecipe': strToU8(JSON.stringify(teaFields)),
    'Cake.melarecipe': strToU8('{'),
  })
  const archiveFile = createPickedFile('All.melarecipes', archiveBytes)
  const importArchive = () => pickFile(ARCHIVE_LABEL, archiveFile)

  test('progress shows during a slow write', async () => {
    services.testDatabase.setInterceptor(() => new Promise(resolve => setTimeout(resolve, 200)))
    services.fileSystem.pickFile.mockResolvedValue(archiveFile)

    // Unlike fireEvent, userEvent does not await the handler's promise.
    await userEvent.press(queryButton(ARCHIVE_LABEL))
    await advanceTime(200)
    expect(screen.getByRole('progressbar', { name: 'Importing 1 of 2…' })).toBeOnTheScreen()

    await advanceTime(10_000)
    expect(queryHeading('Import finished')).toBeOnTheScreen()
  })

  test('the summary lists what was imported, unreadable and left out', async () => {
    await importArchive()

    expect(screen.getByText('1 recipe imported.')).toBeOnTheScreen()
    expect(screen.getByText('Cake.melarecipe')).toBeOnTheScreen()
    expect(screen.getByText('Further photos; a recipe keeps one (1)')).toBeOnTheScreen()
  })

  test('a second import reports the skipped recipe', async () => {
    await importArchive()
    await pressButton('OK')

    await importArchive()

    expect(screen.getByText('No new recipes.')).toBeOnTheScreen()
    expect(screen.getByText('1 skipped because you already have it.')).toBeOnTheScreen()
  })
})
