import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { extractTextFromImage } from 'expo-text-extractor'

// Keeps a 12-megapixel photo intact and bounds the memory that a larger one takes.
const MAX_IMAGE_SIZE_PX = 4096

// iOS text recognition ignores EXIF rotation. Saving a copy rotates the pixels, and also yields a path without the
// percent-escapes that expo-text-extractor does not decode.
async function saveUprightCopy(uri) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_IMAGE_SIZE_PX, maxHeight: MAX_IMAGE_SIZE_PX })
  const image = await context.renderAsync().finally(() => context.release())
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }).finally(() => image.release())
  return savedImage.uri
}

async function recognizeText(uri) {
  const uprightUri = await saveUprightCopy(uri)
  try {
    const textBlocks = await extractTextFromImage(uprightUri)
    return textBlocks.join('\n')
  } finally {
    new File(uprightUri).delete()
  }
}

export const textRecognizer = { recognizeText }
