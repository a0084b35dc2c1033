import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import AppButton from '../core/AppButton'
import AppText from '../core/AppText'
import Sheet from '../core/Sheet'
import RecipePicker from '../library/RecipePicker'
import CookModeMealRow from '../timeline/CookModeMealRow'

/** `onAdd` and `onEnd` receive a recipe. */
function DishSheet({ onAdd, onEnd, onDismiss }) {
  const { t, i18n } = useTranslation()
  const { recipes, sessions } = useAppStores()
  return (
    <Sheet title={t('cook.dishesTitle')} onDismiss={onDismiss}>
      {recipes.getSummaries(sessions.cookingRecipeIds).map(summary => (
        <View key={summary.id} style={styles.dish}>
          <AppText variant='subtitle' style={styles.title}>
            {summary.title[i18n.language]}
          </AppText>
          <AppButton
            variant='tonal'
            label={t('cook.end')}
            aria-label={t('cook.endDish', { title: summary.title[i18n.language] })}
            onPress={async () => onEnd(await recipes.loadRecipe(summary.id))}
            style={styles.endButton}
          />
        </View>
      ))}
      <CookModeMealRow onOpen={onDismiss} />
      <RecipePicker
        label={t('cook.addDish')}
        excludedIds={sessions.cookingRecipeIds}
        onSelect={async recipeId => onAdd(await recipes.loadRecipe(recipeId))}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  dish: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  endButton: { minWidth: 88 },
})

export default observer(DishSheet)
