import { screen, within } from '@testing-library/react-native'

import { createFakePhotos } from '../../dev/fakes/fakeScanning'
import { SAMPLE_BLOG_TEXT } from '../../dev/samples/sampleTexts'
import { renderApp, restartApp } from '../support/renderApp'
import { parseRecipe, pressButton, pressControl, selectTab } from '../support/userActions'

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

  await pressButton('Add a recipe')
  await pressButton('Scan a page')

  expect(screen.getByText(/You can pick a photo from your library instead/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pick from photo library' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull()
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

  await pressButton('More actions')
  await pressButton('Delete')
  await pressButton('Delete recipe')

  expect(screen.queryByText('Lemon Barley Soup')).toBeNull()
  await selectTab('Shopping')
  expect(screen.getByText('Your list is empty.')).toBeOnTheScreen()
  await restartApp(services)
  expect(screen.getByText('Tap + to paste, scan or write a recipe of your own.')).toBeOnTheScreen()
  await selectTab('Shopping')
  expect(screen.getByText('Your list is empty.')).toBeOnTheScreen()
})
