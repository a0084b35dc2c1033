import { relaunchStores } from '../support/launchStores'
import { launchSampleStores } from '../support/sampleStores'

const PAGE_TEXTS = {
  'first.jpg': 'Boiled Eggs\nIngredients\n2 eggs\n1 tsp salt',
  'second.jpg': 'Instructions\n1. Boil the eggs for 7 minutes.',
  'dark.jpg': 'x'.repeat(19),
}
const RECIPE_TEXT = `${PAGE_TEXTS['first.jpg']}\n${PAGE_TEXTS['second.jpg']}`
const EXPECTED_DRAFT = {
  mode: 'review',
  ingredientRows: [{ name: 'eggs' }, { name: 'salt' }],
  stepRows: [{ text: 'Boil the eggs for 7 minutes.' }],
}

function launchImporter(photos) {
  return launchSampleStores({ photos, textRecognizer: { recognizeText: async uri => PAGE_TEXTS[uri] } })
}

test('pasted text opens a review that counts as unsaved work', async () => {
  const { importer, editor } = await launchImporter()
  importer.setText(RECIPE_TEXT)

  expect(importer.parsePastedText()).toBe(true)
  expect(editor.draft).toMatchObject({ ...EXPECTED_DRAFT, source: 'pasted' })
  expect(editor.hasUnsavedWork).toBe(true)
})

test.each([
  ['empty', ' \n'],
  ['url', 'https://example.com/soup'],
  ['tooLong', 'a'.repeat(50_001)],
])('the error %s keeps the text and opens no review', async (errorCode, text) => {
  const { importer, editor } = await launchImporter()
  importer.setText(text)

  importer.parsePastedText()

  expect([importer.errorCode, importer.text, editor.draft]).toEqual([errorCode, text, null])
})

test.each([
  ['2 eggs', { text: '2 eggs', errorCode: null }],
  [' ', { text: 'Omelet', errorCode: 'emptyClipboard' }],
])('pasting the clipboard text %j twice gives %j', async (clipboardText, expected) => {
  const { importer, services } = await launchImporter()
  services.device.readClipboardText.mockResolvedValue(clipboardText)
  importer.setText('Omelet')

  await Promise.all([importer.pasteClipboard(), importer.pasteClipboard()])

  expect(importer).toMatchObject(expected)
})

test('after a discarded review, the clipboard gives the next recipe', async () => {
  const { importer, editor, services } = await launchImporter()
  importer.setText(RECIPE_TEXT)
  importer.parsePastedText()
  editor.discardDraft()
  services.device.readClipboardText.mockResolvedValue('Mint Tea\n1 l water\n10 g mint\nSteep for 5 minutes.')

  await importer.pasteClipboard()
  importer.parsePastedText()

  expect(editor.draft).toMatchObject({ title: 'Mint Tea', ingredientRows: [{ name: 'water' }, { name: 'mint' }] })
})

test.each(['pasteClipboard', 'clearText'])('Undo restores the text that %s replaced', async actionName => {
  const { importer, messages, services } = await launchImporter()
  services.device.readClipboardText.mockResolvedValue('Tea')
  importer.setText(RECIPE_TEXT)
  await importer[actionName]()

  messages.message.onUndo()

  expect(importer.text).toBe(RECIPE_TEXT)
})

test('the pasted text survives a restart', async () => {
  const stores = await launchImporter()

  stores.importer.setText(RECIPE_TEXT)

  expect((await relaunchStores(stores)).importer.text).toBe(RECIPE_TEXT)
})

test('a cancelled scan that finishes late does not replace the next one', async () => {
  const resolversByUri = {}
  const recognizeText = uri => new Promise(resolve => (resolversByUri[uri] = resolve))
  const { importer, editor } = await launchSampleStores({ textRecognizer: { recognizeText } })
  await importer.takePhoto({ takePhoto: async () => 'old.jpg' })
  const cancelledScan = importer.recognizePhotos()
  importer.stopRecognition()
  importer.removePhoto('old.jpg')
  await importer.takePhoto({ takePhoto: async () => 'new.jpg' })
  const nextScan = importer.recognizePhotos()

  resolversByUri['old.jpg'](RECIPE_TEXT.replace('Boiled', 'Old'))
  await cancelledScan
  resolversByUri['new.jpg'](RECIPE_TEXT)
  await nextScan

  expect(editor.draft.title).toBe('Boiled Eggs')
})

test('several photos are read in order as one recipe', async () => {
  const { importer, editor } = await launchImporter({ pickPhotos: async () => ['second.jpg'] })
  await importer.takePhoto({ takePhoto: async () => 'first.jpg' })
  await importer.pickPhotos()

  await importer.recognizePhotos()

  expect(editor.draft).toMatchObject({ ...EXPECTED_DRAFT, source: 'scanned' })
})

test('a double tap on Recognize opens one review', async () => {
  const { importer } = await launchImporter({ pickPhotos: async () => ['first.jpg'] })
  await importer.pickPhotos()

  expect(await Promise.all([importer.recognizePhotos(), importer.recognizePhotos()])).toEqual([true, false])
})

test('a photo with fewer than 20 characters is marked unreadable', async () => {
  const { importer } = await launchImporter({ pickPhotos: async () => ['first.jpg', 'dark.jpg'] })
  await importer.pickPhotos()

  expect(await importer.recognizePhotos()).toBe(false)
  expect(importer).toMatchObject({ errorCode: 'unreadablePhoto', unreadablePhotoUri: 'dark.jpg' })
})

test.each([
  ['granted', 'granted'],
  ['undetermined', 'denied'],
  ['denied', 'denied'],
])('the answer %s to the camera prompt counts as %s', async (answer, expected) => {
  const { importer } = await launchImporter({ requestCameraPermission: async () => answer })

  await importer.requestCameraPermission()

  expect(importer.cameraPermission).toBe(expected)
})

test('a recognition result that arrives after stopRecognition opens no draft', async () => {
  const { importer, editor } = await launchImporter({ pickPhotos: async () => ['first.jpg'] })
  await importer.pickPhotos()

  const recognition = importer.recognizePhotos()
  importer.stopRecognition()
  await recognition

  expect(editor.draft).toBeNull()
})
