import { StyleSheet, useWindowDimensions } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { preventBreakAfterNumbers } from '../../domain/text/preventBreakAfterNumbers'
import { joinCaption } from '../../i18n/formatters'
import AppText from '../core/AppText'
import Touchable from '../core/Touchable'
import { fitCardWidth } from './CardCarousel'
import RecipePicture from './RecipePicture'

const MAX_TILE_FONT_SCALE = 1.4

/** Inside an observer: returns the `size` of the tiles in a carousel. `minSize` grows with the text. */
export function useTileSize(minSize) {
  const { fontScale } = useWindowDimensions()
  const { width } = useAppStores().layout.windowSize
  return fitCardWidth(minSize * Math.min(fontScale, MAX_TILE_FONT_SCALE), width)
}

/** The picture of `recipe` above a title, a caption and an optional `notice`. */
export default function PictureTile({ recipe, size, title, caption, notice, onPress }) {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={joinCaption([caption, notice])}
      onPress={onPress}
      style={{ width: size }}
    >
      <RecipePicture recipe={recipe} size={size} />
      <AppText variant='subtitle' numberOfLines={3} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.title}>
        {title}
      </AppText>
      <AppText variant='caption' tone='secondaryText' maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {preventBreakAfterNumbers(caption)}
      </AppText>
      {notice && (
        <AppText variant='caption' tone='accent'>
          {notice}
        </AppText>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  title: { marginTop: 6, fontSize: 18, lineHeight: 21 },
})
