import { File } from 'expo-file-system'
import { extractTextFromImage } from 'expo-text-extractor'

import { saveJpegCopy } from './saveJpegCopy'

// Keeps a 12-megapixel photo intact and bounds the memory that a larger one takes.
const MAX_IMAGE_SIZE_PX = 4096

// iOS text recognition ignores EXIF rotation. Saving a copy rotates the pixels, and also yields a path without the
// percent-escapes that expo-text-extractor does not decode.
async function recognizeText(uri) {
  const uprightUri = await saveJpegCopy(uri, { maxSizePx: MAX_IMAGE_SIZE_PX, quality: 0.95 })
  try {
    const textBlocks = await extractTextFromImage(uprightUri)
    return textBlocks.join('\n')
  } finally {
    new File(uprightUri).delete()
  }
}

export const textRecognizer = { recognizeText }
