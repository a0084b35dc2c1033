import { DarkTheme, DefaultTheme } from '@react-navigation/native'
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { fontFamilies, SCRIM_COLOR } from './tokens'

export function createPaperTheme(palette) {
  const baseTheme = palette.isDark ? MD3DarkTheme : MD3LightTheme
  return {
    ...baseTheme,
    roundness: 8,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.sans, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      background: palette.page,
      surface: palette.page,
      onSurface: palette.text,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      error: palette.error,
      backdrop: SCRIM_COLOR,
    },
  }
}

export function createNavigationTheme(palette) {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      background: palette.page,
      card: palette.surface,
      text: palette.text,
    },
  }
}
