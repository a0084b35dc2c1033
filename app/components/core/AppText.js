import { StyleSheet, Text } from 'react-native'

import { usePalette } from '../../context/PaletteContext'
import { hyphenateText } from '../../domain/text/hyphenateText'
import { fontFamilies } from '../../style/tokens'

// Like the system's own type scale, large styles grow less than body text does.
const MAX_FONT_SCALES = { display: 1.4, title: 1.5, digits: 1.4 }
const DEFAULT_MAX_FONT_SCALE = 2
const HYPHENATED_VARIANTS = ['display', 'title', 'subtitle']

function getHyphenationProps(text) {
  if (typeof text !== 'string') return null
  const children = hyphenateText(text)
  // Android ignores soft hyphens at its default frequency.
  return children === text ? null : { children, 'aria-label': text, android_hyphenationFrequency: 'normal' }
}

export default function AppText({
  variant = 'body',
  tone = 'text',
  isHyphenated = HYPHENATED_VARIANTS.includes(variant),
  style,
  ...textProps
}) {
  const palette = usePalette()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[styles[variant], { color: palette[tone] }, style]}
      {...textProps}
      {...(isHyphenated && getHyphenationProps(textProps.children))}
    />
  )
}

const styles = StyleSheet.create({
  display: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.serif, fontSize: 25, lineHeight: 31 },
  subtitle: { fontFamily: fontFamilies.serifMedium, fontSize: 19, lineHeight: 23 },
  body: { fontFamily: fontFamilies.sans, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.sansBold, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: fontFamilies.sans, fontSize: 18, lineHeight: 24 },
  largeBold: { fontFamily: fontFamilies.sansBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.sansBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.sans, fontSize: 13, lineHeight: 18 },
  digits: { fontFamily: fontFamilies.mono, fontSize: 22, lineHeight: 28 },
})
