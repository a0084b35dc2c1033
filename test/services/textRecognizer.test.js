import { ImageManipulator } from 'expo-image-manipulator'
import { extractTextFromImage } from 'expo-text-extractor'
import { textRecognizer } from '../../app/services/textRecognizer'
import { contentByUri } from './support/fakeExpoFileSystem'

jest.mock('expo-file-system', () => require('./support/fakeExpoFileSystem'))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }))

const PHOTO_URI = 'file:///photos/page%201.heic'
const COPY_URI = 'file:///cache/upright.jpg'
let image
let context

beforeEach(() => {
  image = { saveAsync: jest.fn(async () => ({ uri: COPY_URI })), release: jest.fn() }
  context = { renderAsync: async () => image, release: jest.fn() }
  contentByUri.set(PHOTO_URI, 'photo').set(COPY_URI, 'copy')
  ImageManipulator.manipulate.mockReturnValue(context)
  extractTextFromImage.mockResolvedValue(['Pancakes', '2 eggs\n100 g flour'])
})

test('blocks are joined with line breaks', async () => {
  expect(await textRecognizer.recognizeText(PHOTO_URI)).toBe('Pancakes\n2 eggs\n100 g flour')
})

test('recognition reads an upright, size-limited copy', async () => {
  await textRecognizer.recognizeText(PHOTO_URI)

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(PHOTO_URI, { maxWidth: 4096, maxHeight: 4096 })
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.95 })
  expect(extractTextFromImage).toHaveBeenLastCalledWith(COPY_URI)
})

test('a failure rejects, releases the bitmaps and deletes only the copy', async () => {
  extractTextFromImage.mockRejectedValue(new Error('Recognition failed'))

  await expect(textRecognizer.recognizeText(PHOTO_URI)).rejects.toThrow('Recognition failed')

  expect(context.release).toHaveBeenCalledTimes(1)
  expect(image.release).toHaveBeenCalledTimes(1)
  expect([...contentByUri.keys()]).toEqual([PHOTO_URI])
})
