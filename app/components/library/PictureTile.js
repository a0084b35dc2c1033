import { StyleSheet } from 'react-native'

import AppText from '../core/AppText'
import Touchable from '../core/Touchable'
import RecipePicture from './RecipePicture'

export const MAX_TILE_FONT_SCALE = 1.4

/** The picture of `recipe` above a title, a caption and `children`. */
export default function PictureTile({ recipe, size, title, caption, onPress, children }) {
  return (
    <Touchable aria-label={title} accessibilityHint={caption} onPress={onPress} style={{ width: size }}>
      <RecipePicture recipe={recipe} size={size} />
      <AppText variant='subtitle' numberOfLines={3} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} style={styles.title}>
        {title}
      </AppText>
      <AppText variant='caption' tone='secondaryText'>
        {caption}
      </AppText>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  title: { marginTop: 6, fontSize: 18, lineHeight: 21 },
})
