import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { scaleYield } from '../../domain/quantity/ratio'
import { useComputed } from '../../hooks/useComputed'
import { formatYield, joinCaption } from '../../i18n/formatters'
import AppText from '../core/AppText'
import Touchable from '../core/Touchable'
import RecipePicture from '../library/RecipePicture'
import RowTexts from '../library/RowTexts'

const PICTURE_SIZE = 52
// In points of unscaled text. On a narrower screen a long word needs the picture's space.
const MIN_WIDTH_FOR_PICTURE = 340

/** A planned recipe, which opens its page. `children` go at the end of the row. */
function DishRow({ entry, isCooked, startHint, children }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { layout, plan, recipes } = useAppStores()
  const { fontScale } = useWindowDimensions()
  const summary = recipes.summariesById.get(entry.recipeId)
  const isListed = useComputed(() => plan.isListed(entry))
  // A deleted recipe can render this row once more before its parent removes it.
  if (!summary) return null

  const title = summary.title[i18n.language]
  const caption = joinCaption([
    formatYield(scaleYield(summary.baseYield, entry.ratio), summary.yieldUnit, { t, language: i18n.language }),
    isCooked ? t('plan.cooked') : isListed && t('plan.listed'),
  ])

  function openRecipe() {
    plan.applyYield(entry)
    navigation.navigate('RecipeDetail', { recipeId: entry.recipeId })
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={title}
        accessibilityHint={joinCaption([caption, startHint])}
        onPress={openRecipe}
        style={[styles.row, styles.dish]}
      >
        {layout.windowSize.width / fontScale >= MIN_WIDTH_FOR_PICTURE && (
          <RecipePicture recipe={summary} size={PICTURE_SIZE} />
        )}
        <RowTexts title={title} caption={caption} style={styles.texts}>
          {startHint && (
            <AppText variant='label' tone='accent'>
              {startHint}
            </AppText>
          )}
        </RowTexts>
      </Touchable>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  dish: { flex: 1, gap: 2, padding: 6, paddingRight: 0 },
  texts: { flex: 1, paddingLeft: 8 },
})

export default observer(DishRow)
