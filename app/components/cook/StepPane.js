import { observer } from 'mobx-react-lite'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { listStepFontSizes } from '../../domain/layout/getStepFontSize'
import { useMeasuredSize } from '../../hooks/useMeasuredSize'
import { GUTTER } from '../../style/tokens'
import AppText from '../core/AppText'
import IconButton from '../core/IconButton'
import Material from '../core/Material'
import FittedScrollView from '../layout/FittedScrollView'
import ScaledTimesNote from '../recipe/ScaledTimesNote'
import StepText from '../recipe/StepText'
import HeatBarGrid from '../timer/HeatBarGrid'
import DishSwitcher from './DishSwitcher'

// For the switcher and one row of heat bars, so that starting a timer seldom resizes the text.
const RESERVED_HEIGHT = 150
const HEAT_BAR_HEIGHT_SHARE = 0.25

function StepPane({ recipe, session, style, onSelectRecipe, onOpenDishes, onExit }) {
  const { t, i18n } = useTranslation()
  const { annotations, notifications, timers } = useAppStores()
  const [{ width, height }, handleLayout] = useMeasuredSize()
  const stepIndex = session.getStepIndex(recipe)
  const step = recipe.steps[stepIndex]
  const note = stepIndex === 0 ? annotations.getNote(recipe.id) : ''
  const textArea = { width: width - 2 * GUTTER, height: height - RESERVED_HEIGHT }
  const fontSizes = listStepFontSizes(step.text[i18n.language].length, textArea)

  const renderStep = fontSize => (
    <View style={styles.text}>
      <StepText recipe={recipe} stepIndex={stepIndex} fontSize={fontSize} />
      {note !== '' && (
        <AppText variant='large' tone='accent'>
          {t('cook.note', { note })}
        </AppText>
      )}
      <ScaledTimesNote recipeId={recipe.id} />
    </View>
  )

  return (
    <Material kind='linen' testID='step-pane' onLayout={handleLayout} style={style}>
      <View style={styles.topBar}>
        <IconButton isLarge icon='close' label={t('cook.exit')} onPress={onExit} />
        <DishSwitcher selectedId={recipe.id} onSelect={onSelectRecipe} onOpenDishes={onOpenDishes} />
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
      <FittedScrollView
        key={step.id}
        testID='step-scroll'
        variants={fontSizes}
        fitKey={[width, height, fontSizes[0], timers.visibleTimers.length].join()}
        renderContent={renderStep}
        style={styles.scrollView}
      />
      <HeatBarGrid
        timers={timers.visibleTimers}
        width={textArea.width}
        maxHeight={height * HEAT_BAR_HEIGHT_SHARE}
        onPress={timers.openTimer}
        style={styles.heatBars}
      />
    </Material>
  )
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', alignItems: 'center' },
  scrollView: { flex: 1 },
  text: { gap: 8, paddingVertical: 4 },
  heatBars: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 10 },
})

export default observer(StepPane)
