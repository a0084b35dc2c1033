import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

/**
 * Re-encodes the image at `uri` into the cache directory and resolves to the URI of the copy. The copy is made from
 * the upright pixels alone, so it has no EXIF rotation and no location.
 */
export async function saveJpegCopy(uri, { maxSizePx, quality }) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSizePx, maxHeight: maxSizePx })
  const image = await context.renderAsync().finally(() => context.release())
  const copy = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release())
  return copy.uri
}
