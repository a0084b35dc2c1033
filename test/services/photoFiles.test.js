import { ImageManipulator } from 'expo-image-manipulator'

import { photoFiles } from '../../app/services/photoFiles'
import { failWrites } from '../support/databaseFaults'
import { relaunchStores } from '../support/launchStores'
import { USER_STEW } from '../support/recipeBuilders'
import { getMessageText, launchSampleStores, pickPhoto, restoreBackup, saveBackup } from '../support/sampleStores'
import { suppressWarnings } from '../support/suppressWarnings'
import { clearFileSystem, contentByUri, Directory, Paths } from './support/fakeExpoFileSystem'

jest.mock('expo-file-system', () => require('./support/fakeExpoFileSystem'))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

const PICKED_URI = 'content://media/1'
let stores

// The encoded file states the arguments that produced it.
function manipulateImage(uri, { maxWidth, maxHeight }) {
  async function saveAsync({ format, compress }) {
    const content = `${format} ${maxWidth}x${maxHeight} ${compress} of ${contentByUri.get(uri)}`
    contentByUri.set('file:///cache/encoded.jpg', content)
    return { uri: 'file:///cache/encoded.jpg' }
  }
  async function renderAsync() {
    if (!contentByUri.get(uri).includes('pixels')) throw new Error('Could not load the image')
    return { saveAsync, release() {} }
  }
  return { renderAsync, release() {} }
}

const readPhoto = recipeId => contentByUri.get(stores.photos.getPhotoUri(recipeId))
const listAppFiles = () => [...contentByUri.keys()].filter(uri => uri !== PICKED_URI)

beforeEach(async () => {
  suppressWarnings()
  clearFileSystem()
  contentByUri.set(PICKED_URI, 'pixels')
  ImageManipulator.manipulate.mockImplementation(manipulateImage)
  stores = await launchSampleStores({ photoFiles })
  await stores.recipes.saveRecipe(USER_STEW)
  await pickPhoto(stores, 'stew', PICKED_URI)
})

test('a picked photo is stored resized and re-encoded in the documents directory', () => {
  expect(listAppFiles()).toEqual([expect.stringMatching(/^file:\/\/\/documents\/photos\/[\w-]+\.jpg$/)])
  expect(readPhoto('stew')).toBe('jpeg 1440x1440 0.75 of pixels')
})

test('imported bytes replace a photo and leave no other file', async () => {
  await pickPhoto(stores, 'stew', Buffer.from('new pixels'))

  expect(listAppFiles().map(uri => contentByUri.get(uri))).toEqual(['jpeg 1440x1440 0.75 of new pixels'])
})

test('bytes that are no image are reported and keep the previous photo', async () => {
  await pickPhoto(stores, 'stew', Buffer.from('text'))

  expect(getMessageText(stores)).toMatch(/^This photo couldn't be saved/)
  expect(listAppFiles()).toEqual([stores.photos.getPhotoUri('stew')])
})

test('a photo whose record cannot be written leaves no file', async () => {
  const initialFiles = listAppFiles()
  failWrites(stores.services.testDatabase)

  await pickPhoto(stores, 'stew', PICKED_URI)

  expect(listAppFiles()).toEqual(initialFiles)
})

test('concurrent photos of two recipes are both kept', async () => {
  await Promise.all(['soup', 'omelet'].map(recipeId => pickPhoto(stores, recipeId, PICKED_URI)))

  expect(listAppFiles()).toEqual(['stew', 'soup', 'omelet'].map(stores.photos.getPhotoUri))
})

test('a photo survives an update that moves the documents directory', async () => {
  await new Directory(Paths.document, 'photos').move(new Directory('file:///moved/photos'))
  jest.replaceProperty(Paths, 'document', 'file:///moved')

  stores = await relaunchStores(stores)

  expect(readPhoto('stew')).toMatch(/of pixels$/)
})

test('a launch deletes a file that has no record', async () => {
  await photoFiles.writeBytes('orphan.jpg', Buffer.from('pixels'))

  stores = await relaunchStores(stores)

  expect(listAppFiles()).toEqual([stores.photos.getPhotoUri('stew')])
})

test('a backup carries the photo to another device', async () => {
  const backupBytes = await saveBackup(stores)
  clearFileSystem()
  stores = await launchSampleStores({ photoFiles })

  await restoreBackup(stores, backupBytes)

  expect(readPhoto('stew')).toBe('jpeg 1440x1440 0.75 of pixels')
})

describe.each([
  ['removing the photo', ({ photos }) => photos.removePhoto('stew')],
  ['deleting the recipe', ({ recipes }) => recipes.deleteRecipe('stew')],
])('%s', (_, performRemoval) => {
  beforeEach(() => performRemoval(stores))

  test('deletes the file', () => {
    expect([stores.photos.getPhotoUri('stew'), listAppFiles()]).toEqual([null, []])
  })

  test('can be undone', async () => {
    await stores.messages.message.onUndo()

    expect(readPhoto('stew')).toBe('jpeg 1440x1440 0.75 of pixels')
  })
})
