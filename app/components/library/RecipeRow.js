import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { formatRecipeCaption } from '../../i18n/formatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Emblem from '../core/Emblem'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'

function RecipeRow({ summary, isSelected, onPress, style }) {
  const { t, i18n } = useTranslation()
  const palette = usePalette()
  const isFavorite = useAppStores().annotations.favoriteIds.has(summary.id)
  const title = summary.title[i18n.language]
  const caption = formatRecipeCaption(summary, t)

  return (
    <Touchable
      testID='recipe-row'
      fill='surface'
      aria-label={title}
      accessibilityHint={isFavorite ? `${caption} · ${t('recipe.favorite')}` : caption}
      aria-selected={isSelected}
      onPress={() => onPress(summary.id)}
      style={[styles.row, { borderColor: isSelected ? palette.accent : palette.surface }, style]}
    >
      <Emblem chapter={summary.chapter} />
      <View style={styles.texts}>
        <AppText variant='subtitle' maxFontSizeMultiplier={1.6}>
          {title}
        </AppText>
        <AppText variant='caption' tone='secondaryText'>
          {caption}
        </AppText>
      </View>
      {isFavorite && <Icon name='heart' size={18} tone='accent' />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 70,
    padding: 9,
    borderWidth: 2,
    borderRadius: RADIUS,
  },
  texts: { flex: 1, gap: 2 },
})

export default observer(RecipeRow)
