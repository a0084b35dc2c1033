import { LinearGradient } from 'expo-linear-gradient'
import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { useLinenPalette } from '../../context/PaletteContext'
import { getStepFontSize } from '../../domain/layout/getStepFontSize'
import { useMeasuredSize } from '../../hooks/useMeasuredSize'
import { GUTTER } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Material from '../core/Material'
import ScaledTimesNote from '../recipe/ScaledTimesNote'
import StepText from '../recipe/StepText'
import DishSwitcher from './DishSwitcher'
import HeatBarStack from './HeatBarStack'

// The rest is for the switcher and the heat bars, so that starting a timer does not resize the text.
const TEXT_HEIGHT_SHARE = 0.58

function StepPane({ recipe, session, style, onSelectDish, onExit }) {
  const { t, i18n } = useTranslation()
  const { notifications, timers } = useAppStores()
  const { surface } = useLinenPalette()
  const [paneSize, handleLayout] = useMeasuredSize()
  const stepIndex = session.getStepIndex(recipe)
  const step = recipe.steps[stepIndex]
  const textArea = { width: paneSize.width - 2 * GUTTER, height: paneSize.height * TEXT_HEIGHT_SHARE }

  return (
    <Material kind='linen' testID='step-pane' onLayout={handleLayout} style={style}>
      <View style={styles.topBar}>
        <IconButton isLarge icon='close' label={t('cook.exit')} onPress={onExit} />
        <DishSwitcher selectedId={recipe.id} onSelect={onSelectDish} />
        {notifications.shouldWarn && (
          <IconButton
            isLarge
            icon='bell-off-outline'
            tone='accent'
            label={t('notifications.warningLabel')}
            onPress={() => timers.openTimer(timers.runningTimers[0].id)}
          />
        )}
      </View>
      <ScrollView
        key={step.id}
        testID='step-scroll'
        persistentScrollbar
        style={styles.scrollView}
        contentContainerStyle={styles.text}
      >
        <StepText
          recipe={recipe}
          stepIndex={stepIndex}
          fontSize={getStepFontSize(step.text[i18n.language].length, textArea)}
        />
        <ScaledTimesNote recipeId={recipe.id} />
      </ScrollView>
      <LinearGradient colors={[`${surface}00`, surface]} style={styles.scrollFade} />
      <HeatBarStack paneSize={paneSize} />
    </Material>
  )
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', alignItems: 'center', paddingTop: 4 },
  scrollView: { flex: 1 },
  scrollFade: { height: GUTTER, marginTop: -GUTTER, pointerEvents: 'none' },
  text: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: GUTTER },
})

export default observer(StepPane)
