import { screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'

import { createFakePhotos } from '../../dev/fakes/fakeScanning'
import { renderApp } from '../support/renderApp'
import { suppressWarnings } from '../support/suppressWarnings'
import { createRecipe, parseRecipe, PORRIDGE_TEXT, pressButton, queryButton } from '../support/userActions'

describe('Paste', () => {
  test.each([
    ['blank text', '  ', /^Paste or type a recipe first/],
    ['a URL', 'https://example.com/soup', /^Simmerfold works offline/],
    ['text over the limit', 'a'.repeat(50_001), /longer than 50,000 characters/],
  ])('%s gets its own message and stays in the field', async (_, text, expectedError) => {
    await renderApp()

    await parseRecipe(text)

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError)
    expect(screen.getByLabelText('Recipe text')).toHaveProp('value', text)
  })

  test('an error dismisses the keyboard that would cover it', async () => {
    await renderApp()
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

    await parseRecipe('')

    expect(dismissKeyboard).toHaveBeenCalledTimes(1)
  })

  test('text without ingredients opens the review with a notice', async () => {
    await renderApp()

    await parseRecipe('Toast\nInstructions\nToast the bread until it is golden and serve it warm.')

    expect(screen.getByRole('alert')).toHaveTextContent('No ingredients found — add them manually.')
  })

  test('the paste button fills the field from the clipboard', async () => {
    const { device } = await renderApp()
    device.readClipboardText.mockResolvedValue(PORRIDGE_TEXT)
    await createRecipe('Paste a recipe')

    await pressButton('Paste from clipboard')

    expect(screen.getByLabelText('Recipe text')).toHaveProp('value', PORRIDGE_TEXT)
  })

  test('discarding the review returns to the pasted text', async () => {
    await renderApp()
    await parseRecipe(PORRIDGE_TEXT)

    await pressButton('Back')
    await pressButton('Discard')

    expect(screen.getByLabelText('Recipe text')).toHaveProp('value', PORRIDGE_TEXT)
  })
})

describe('Scan', () => {
  const [ingredientPage, stepPage] = PORRIDGE_TEXT.split('Instructions\n')

  async function pickPhotos(photoUris, recognizeText) {
    await renderApp({
      photos: { ...createFakePhotos('granted'), pickPhotos: async () => photoUris },
      textRecognizer: { recognizeText },
    })
    await createRecipe('Scan a page')
    await pressButton('Pick from photo library')
  }

  test('a photo from the camera becomes a review after the permission is granted', async () => {
    await renderApp()
    await createRecipe('Scan a page')

    await pressButton('Use the camera')
    await pressButton('Take photo')
    await pressButton('Recognize')

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Plum Skillet Cake')
  })

  test('several photos make one recipe, without a photo that was removed', async () => {
    const textsByUri = { first: ingredientPage, blurred: '', last: stepPage }
    await pickPhotos(Object.keys(textsByUri), async uri => textsByUri[uri])

    await pressButton('Remove photo 2')
    await pressButton('Recognize')

    expect(queryButton(/100 g.*oats/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue(/^Pour 400 ml milk/)
  })

  test.each([
    ['an unreadable photo', async () => 'Por', "Couldn't read this page — try better light."],
    ['a failing recognizer', () => Promise.reject(new Error('Recognition failed')), /^Text recognition didn't work/],
  ])('%s gets its own message and the photo stays', async (_, recognizeText, expectedError) => {
    suppressWarnings()
    await pickPhotos(['page'], recognizeText)

    await pressButton('Recognize')

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError)
    expect(queryButton('Remove photo 1')).toBeOnTheScreen()
  })
})
