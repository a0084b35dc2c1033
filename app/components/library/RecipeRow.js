import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { formatRecipeCaption, joinCaption } from '../../i18n/formatters'
import { RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Touchable from '../core/Touchable'
import RecipePicture from './RecipePicture'
import RowTexts from './RowTexts'
import { useContainsText } from './useContainsText'

const PICTURE_SIZE = 92
const COMPACT_PICTURE_SIZE = 56
const SELECTION_INSET = 6

/** `detail` is appended to the caption. A row that `isCompact` has a small picture and no description. */
function RecipeRow({ summary, detail, isCompact = false, isSelected, onPress }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const { annotations } = useAppStores()
  const isFavorite = annotations.favoriteIds.has(summary.id)
  const containsText = useContainsText(summary)
  const title = summary.title[language]
  const description = !isCompact && summary.description?.[language]
  const caption = joinCaption([formatRecipeCaption(summary, t), detail])

  return (
    <Touchable
      testID='recipe-row'
      fill={isSelected ? 'surface' : null}
      aria-label={title}
      accessibilityHint={joinCaption([caption, containsText, isFavorite && t('recipe.favorite'), description])}
      aria-selected={isSelected}
      onPress={() => onPress(summary.id)}
      style={styles.row}
    >
      <RecipePicture recipe={summary} size={isCompact ? COMPACT_PICTURE_SIZE : PICTURE_SIZE} />
      <RowTexts title={title} description={description} caption={caption} style={styles.texts}>
        {containsText && (
          <AppText variant='caption' tone='accent'>
            {containsText}
          </AppText>
        )}
      </RowTexts>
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
