import { Dimensions } from 'react-native'

/** A browser always reports a font scale of 1. The end-to-end tests enlarge the text, and layouts must know. */
export function reportFontScale(fontScale) {
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale })
  applyFontScale()
  Dimensions.addEventListener('change', applyFontScale)
}
