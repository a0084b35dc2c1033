import { Image } from 'expo-image'
import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { getMonogramColor } from '../../style/emblems'
import { getTint, linenPalette } from '../../style/palettes'
import { fontFamilies, RADIUS } from '../../style/tokens'
import Emblem from '../core/Emblem'

const ILLUSTRATION_SCALE = 0.88
const EMBLEM_SCALE = 0.6
const PLATE_SCALE = 0.78
const INITIAL = /[\p{L}\p{N}]/u

function MonogramPlate({ recipe, size }) {
  const color = getMonogramColor(recipe.id)
  const [initial] = INITIAL.exec(recipe.title.en) ?? [...recipe.title.en]
  return (
    <View style={[styles.plate, { width: size, height: size, padding: size * 0.1, borderColor: color }]}>
      <View style={[styles.centered, styles.plateWell, { borderColor: `${color}55` }]}>
        <Text allowFontScaling={false} style={[styles.initial, { color, fontSize: size * 0.46 }]}>
          {initial}
        </Text>
      </View>
    </View>
  )
}

/**
 * A square of `size` with the first that `recipe`, a recipe or a summary, has of these: a readable photo, an
 * illustration, a chapter's emblem, the initial of its title.
 */
function RecipePicture({ recipe, size }) {
  const { photos, services } = useAppStores()
  const palette = usePalette()
  const [unreadableUri, setUnreadableUri] = useState(null)
  const photoUri = photos.getPhotoUri(recipe.id)

  function renderContent() {
    if (photoUri && photoUri !== unreadableUri) {
      return (
        <Image
          testID='recipe-photo'
          source={photoUri}
          recyclingKey={photoUri}
          // The disk cache would keep a copy of a deleted photo.
          cachePolicy='memory'
          onError={() => setUnreadableUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      )
    }
    const illustration = services.illustrations[recipe.id]?.()
    if (illustration) {
      const style = { width: size * ILLUSTRATION_SCALE, height: size * ILLUSTRATION_SCALE }
      return (
        <Image
          testID='recipe-illustration'
          source={illustration}
          recyclingKey={recipe.id}
          cachePolicy='memory'
          style={style}
        />
      )
    }
    if (recipe.chapter) return <Emblem chapter={recipe.chapter} size={2 * Math.round((size * EMBLEM_SCALE) / 2)} />
    return <MonogramPlate recipe={recipe} size={size * PLATE_SCALE} />
  }

  const frameStyle = { width: size, height: size, backgroundColor: getTint(palette, recipe.id) }
  return (
    <View aria-hidden style={[styles.centered, styles.frame, frameStyle]}>
      {renderContent()}
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { borderRadius: RADIUS, overflow: 'hidden' },
  plate: {
    borderWidth: 2,
    borderRadius: 999,
    backgroundColor: linenPalette.page,
    boxShadow: '1px 2px 3px rgba(0, 0, 0, 0.2)',
  },
  plateWell: { flex: 1, borderWidth: 1, borderRadius: 999 },
  initial: { fontFamily: fontFamilies.serifMedium, includeFontPadding: false },
})

export default observer(RecipePicture)
