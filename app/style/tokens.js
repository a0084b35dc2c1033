export const fontFamilies = {
  serif: 'EBGaramond_400Regular',
  serifMedium: 'EBGaramond_500Medium',
  sans: 'AtkinsonHyperlegibleNext_400Regular',
  sansBold: 'AtkinsonHyperlegibleNext_700Bold',
  mono: 'AtkinsonHyperlegibleMono_700Bold',
}

export const GUTTER = 16
export const RADIUS = 12
export const MIN_TARGET_SIZE = 44
export const LARGE_TARGET_SIZE = 56
export const MAX_CONTENT_WIDTH = 640
export const MAX_BAR_WIDTH = 500

export const DISABLED_OPACITY = 0.33
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.25)'
export const SCRIM_COLOR = 'rgba(20, 18, 16, 0.6)'

export const FADE_DURATION_MS = 200
export const SPRING_CONFIG = { damping: 20, mass: 0.8, stiffness: 100 }

export const chipRow = { flexDirection: 'row', flexWrap: 'wrap', gap: 8 }
export const centeredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }
