import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeCaption, joinCaption } from '../../i18n/formatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import { useContainsText } from './ContainsNotice'
import RecipePicture from './RecipePicture'

const PICTURE_SIZE = 92
const COMPACT_PICTURE_SIZE = 56
const SELECTION_INSET = 6

/** `detail` is appended to the caption. A row that `isCompact` has a small picture and no description. */
function RecipeRow({ summary, detail, isCompact = false, isSelected, onPress, style }) {
  const { t, i18n } = useTranslation()
  const isFavorite = useAppStores().annotations.favoriteIds.has(summary.id)
  const containsText = useContainsText(summary)
  const title = summary.title[i18n.language]
  const description = !isCompact && summary.description?.[i18n.language]
  const caption = joinCaption([formatRecipeCaption(summary, t), detail])

  return (
    <Touchable
      testID='recipe-row'
      fill={isSelected ? 'surface' : null}
      aria-label={title}
      accessibilityHint={joinCaption([caption, containsText, isFavorite && t('recipe.favorite'), description])}
      aria-selected={isSelected}
      onPress={() => onPress(summary.id)}
      style={[styles.row, style]}
    >
      <RecipePicture recipe={summary} size={isCompact ? COMPACT_PICTURE_SIZE : PICTURE_SIZE} />
      <View style={styles.texts}>
        <AppText variant='subtitle' maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {description ? (
          <AppText variant='caption' numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
        <AppText variant='caption' tone='secondaryText'>
          {caption}
        </AppText>
        {containsText && (
          <AppText variant='caption' tone='accent'>
            {containsText}
          </AppText>
        )}
      </View>
      {isFavorite && <Icon name='heart' size={18} tone='accent' />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -SELECTION_INSET,
    padding: SELECTION_INSET,
    borderRadius: RADIUS + SELECTION_INSET,
  },
  texts: { flex: 1, gap: 2 },
})

export default observer(RecipeRow)
