import { compareShallow } from 'mobx'
import { observer } from 'mobx-react-lite'
import { useLayoutEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { listStepFontSizes } from '../../domain/layout/getStepFontSize'
import { GUTTER } from '../../style/tokens'
import IconButton from '../core/IconButton'
import Material from '../core/Material'
import FittedScrollView from '../layout/FittedScrollView'
import ScaledTimesNote from '../recipe/ScaledTimesNote'
import StepText from '../recipe/StepText'
import HeatBarGrid from '../timer/HeatBarGrid'
import DishSwitcher from './DishSwitcher'
import StepNote from './StepNote'

// For the switcher and one row of heat bars, so that starting a timer seldom resizes the text.
const RESERVED_HEIGHT = 150
const HEAT_BAR_HEIGHT_SHARE = 0.25

const TopBar = observer(function TopBar({ recipeId, onSelectRecipe, onOpenDishes, onExit }) {
  const { t } = useTranslation()
  const { notifications, timers } = useAppStores()
  return (
    <View style={styles.topBar}>
      <IconButton isLarge icon='close' label={t('cook.exit')} onPress={onExit} />
      <DishSwitcher selectedId={recipeId} onSelect={onSelectRecipe} onOpenDishes={onOpenDishes} />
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
  )
})

const StepContent = observer(function StepContent({ recipe, stepIndex, width, height }) {
  const { i18n } = useTranslation()
  const { annotations, timers } = useAppStores()
  const step = recipe.steps[stepIndex]
  const note = stepIndex === 0 ? annotations.getNote(recipe.id) : ''
  const textArea = { width: width - 2 * GUTTER, height: height - RESERVED_HEIGHT }
  const fontSizes = listStepFontSizes(step.text[i18n.language].length, textArea)

  const renderStep = fontSize => (
    <View style={styles.text}>
      <StepText recipe={recipe} stepIndex={stepIndex} fontSize={fontSize} />
      {note !== '' && <StepNote note={note} />}
      <ScaledTimesNote recipeId={recipe.id} />
    </View>
  )

  return (
    <>
      <FittedScrollView
        testID='step-scroll'
        variants={fontSizes}
        contentKey={step.id}
        sizeKey={[width, height, fontSizes[0], timers.visibleTimers.length].join()}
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
    </>
  )
})

/**
 * The pane's height depends on the checklist of the step, and the font size on that height. A step therefore reaches
 * `StepContent` only together with its measurement, which is before the frame is drawn, and its words render once.
 */
function StepPane({ recipe, session, style, ...topBarProps }) {
  const paneRef = useRef(null)
  const [contentProps, setContentProps] = useState(null)
  const stepIndex = session.getStepIndex(recipe)

  function measurePane() {
    const { offsetWidth = 0, offsetHeight = 0 } = paneRef.current ?? {}
    const isHidden = offsetWidth === 0 && contentProps !== null
    const { width, height } = isHidden ? contentProps : { width: offsetWidth, height: offsetHeight }
    const measuredProps = { recipe, stepIndex, width, height }
    if (!compareShallow(measuredProps, contentProps)) setContentProps(measuredProps)
  }

  useLayoutEffect(measurePane)

  return (
    <Material ref={paneRef} kind='linen' testID='step-pane' onLayout={measurePane} style={style}>
      <TopBar recipeId={recipe.id} {...topBarProps} />
      {contentProps && <StepContent {...contentProps} />}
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
