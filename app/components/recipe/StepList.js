import { observer } from 'mobx-react-lite'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { hasOvenTemperature } from '../../domain/recipe/hasOvenTemperature'
import AppText from '../core/AppText'
import SectionHeading from '../core/SectionHeading'
import ScaledTimesNote from './ScaledTimesNote'
import StepText from './StepText'

const OvenNote = observer(function OvenNote({ recipeId }) {
  const { t } = useTranslation()
  const { unitSystem } = useAppStores().sessions.getSession(recipeId)
  return (
    <AppText variant='caption' tone='secondaryText' style={styles.ovenNote}>
      {t(`scale.ovenNote.${unitSystem}`)}
    </AppText>
  )
})

function StepList({ recipe, rowLimit }) {
  const { t } = useTranslation()
  return (
    <View>
      <SectionHeading title={t('recipe.steps')} />
      <ScaledTimesNote recipeId={recipe.id} />
      {recipe.steps.length === 0 && <AppText tone='secondaryText'>{t('recipe.noSteps')}</AppText>}
      {recipe.steps.slice(0, rowLimit).map((step, stepIndex) => (
        <View key={step.id} style={styles.step}>
          <AppText variant='bodyBold' tone='accent' style={styles.number}>
            {stepIndex + 1}
          </AppText>
          <View style={styles.text}>
            <StepText recipe={recipe} stepIndex={stepIndex} fontSize={20} />
          </View>
        </View>
      ))}
      {recipe.source === 'builtin' && hasOvenTemperature(recipe) && <OvenNote recipeId={recipe.id} />}
    </View>
  )
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 8, paddingVertical: 9 },
  number: { minWidth: 20, marginTop: 3 },
  text: { flex: 1 },
  ovenNote: { marginTop: 6 },
})

export default memo(StepList)
