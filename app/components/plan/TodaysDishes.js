import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { usePalette } from '../../context/PaletteContext'
import { useMeal } from '../../hooks/useMeal'
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppButton from '../core/AppButton'
import SectionHeading from '../core/SectionHeading'
import DishRow from './DishRow'
import ServeAtButton from './ServeAtButton'

/** The dishes planned for today that are still to be cooked, if there are any. */
function TodaysDishes() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { clock, plan } = useAppStores()
  const palette = usePalette()
  const meal = useMeal(clock.today)
  const entries = meal.openEntries
  if (entries.length === 0) return null

  function startCooking(entry) {
    plan.startCooking(entry)
    navigation.navigate('CookMode', { recipeId: entry.recipeId })
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t('plan.today')} />
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        {entries.map(entry => (
          <DishRow key={entry.id} entry={entry}>
            {meal.getRecipe(entry.recipeId) && (
              <AppButton
                label={t('plan.cook')}
                aria-label={t('plan.cookDish', { title: plan.getEntryTitle(entry) })}
                onPress={() => startCooking(entry)}
                style={styles.cookButton}
              />
            )}
          </DishRow>
        ))}
        <ServeAtButton date={clock.today} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: 4, maxWidth: MAX_CONTENT_WIDTH },
  card: { borderRadius: RADIUS },
  cookButton: { minHeight: MIN_TARGET_SIZE, marginHorizontal: 10 },
})

export default observer(TodaysDishes)
