import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'

import { darkLinenPalette, linenPalette } from '../style/palettes'

export const PaletteContext = createContext(linenPalette)

/** Returns the palette of the enclosing material. */
export function usePalette() {
  return use(PaletteContext)
}

export function useLinenPalette() {
  return useColorScheme() === 'dark' ? darkLinenPalette : linenPalette
}
