import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { getTint } from '../../style/palettes'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import AddToPlanButton from '../plan/AddToPlanButton'
import RecipeMenu from './RecipeMenu'

function RecipeBar({ recipe, showsTitle, onBack, onDeleted }) {
  const { t, i18n } = useTranslation()
  const { annotations } = useAppStores()
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const isFavorite = annotations.favoriteIds.has(recipe.id)

  return (
    <View style={[styles.bar, { paddingTop: insets.top, backgroundColor: getTint(palette, recipe.id) }]}>
      {onBack && <IconButton icon='arrow-left' label={t('common.back')} onPress={onBack} />}
      <View testID='recipe-bar-title' style={[styles.title, !onBack && styles.leadingTitle]}>
        {showsTitle && (
          <AppText variant='subtitle' numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.titleText}>
            {recipe.title[i18n.language]}
          </AppText>
        )}
      </View>
      <AddToPlanButton recipe={recipe} />
      <IconButton
        role='checkbox'
        aria-checked={isFavorite}
        icon={isFavorite ? 'heart' : 'heart-outline'}
        tone={isFavorite ? 'accent' : 'text'}
        label={t('recipe.favorite')}
        onPress={() => annotations.toggleFavorite(recipe.id)}
      />
      <RecipeMenu recipe={recipe} onDeleted={onDeleted} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  title: { flex: 1, justifyContent: 'center', height: 52, paddingHorizontal: 4 },
  leadingTitle: { paddingLeft: 10 },
  titleText: { lineHeight: 21 },
})

export default observer(RecipeBar)
