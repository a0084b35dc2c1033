import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { LARGE_TARGET_SIZE } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import Touchable from '../core/Touchable'
import RecipePicture from '../library/RecipePicture'

/** `onOpen` and `onRemove` receive the summary of a recipe. */
function ListedRecipes({ recipeIds, onOpen, onRemove }) {
  const { t, i18n } = useTranslation()
  const { recipes } = useAppStores()

  return (
    <View>
      {recipes.getSummaries(recipeIds).map(summary => {
        const title = summary.title[i18n.language]
        return (
          <View key={summary.id} style={styles.row}>
            <Touchable aria-label={title} onPress={() => onOpen(summary)} style={[styles.row, styles.title]}>
              <RecipePicture recipe={summary} size={44} />
              <AppText variant='subtitle' style={styles.title}>
                {title}
              </AppText>
            </Touchable>
            <IconButton
              isLarge
              icon='basket-remove-outline'
              tone='secondaryText'
              label={t('shopping.removeRecipe', { title })}
              onPress={() => onRemove(summary)}
            />
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: LARGE_TARGET_SIZE },
  title: { flex: 1 },
})

export default observer(ListedRecipes)
