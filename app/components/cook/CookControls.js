import { observer } from 'mobx-react-lite'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useAppStores } from '../../context/AppContext'
import { getStepChips, getStepTimerFields } from '../../domain/timer/getStepChips'
import { useComputed } from '../../hooks/useComputed'
import { DISABLED_OPACITY, GUTTER, LARGE_TARGET_SIZE, RADIUS } from '../../style/tokens'
import AppText from '../core/AppText'
import Icon from '../core/Icon'
import Sheet from '../core/Sheet'
import Touchable from '../core/Touchable'
import NewTimerForm from '../timer/NewTimerForm'

const VOICE_APPEARANCES = {
  off: { icon: 'microphone-outline' },
  waiting: { icon: 'microphone-settings', tone: 'accent' },
  listening: { icon: 'microphone', fill: 'selectedFill', tone: 'onSelected' },
  denied: { icon: 'microphone-off', style: { opacity: DISABLED_OPACITY } },
}

function CookButton({ icon, label, fill = 'control', tone = 'text', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} fill={fill} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={26} tone={tone} />
      <AppText variant='bodyBold' tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.05}>
        {label}
      </AppText>
    </Touchable>
  )
}

function CookControls({ recipe, session, onFinish }) {
  const { t, i18n } = useTranslation()
  const { timers, voice } = useAppStores()
  const [isTimerFormOpen, setTimerFormOpen] = useState(false)
  const isFirstStep = useComputed(() => session.getStepIndex(recipe) === 0)
  const isLastStep = useComputed(() => session.getStepIndex(recipe) === recipe.steps.length - 1)
  const forwardProps = isLastStep
    ? { icon: 'check', label: t('cook.finish'), onPress: onFinish }
    : { icon: 'chevron-right', label: t('cook.next'), isRepeatable: true, onPress: () => session.moveStep(recipe, 1) }

  function handleTimerPress() {
    const chip = timers.findUnusedChip(getStepChips(recipe, session.getStepIndex(recipe), i18n.language))
    if (chip) timers.startTimer(chip)
    else setTimerFormOpen(true)
  }

  function startCustomTimer(fields) {
    const stepFields = getStepTimerFields(recipe, session.getStepIndex(recipe))
    if (timers.startTimer({ ...stepFields, ...fields })) setTimerFormOpen(false)
  }

  return (
    <View testID='cook-controls' style={styles.row}>
      <CookButton
        isRepeatable
        icon='chevron-left'
        label={t('cook.previous')}
        disabled={isFirstStep}
        onPress={() => session.moveStep(recipe, -1)}
      />
      <CookButton icon='timer-outline' label={t('cook.timer')} onPress={handleTimerPress} />
      <CookButton
        {...VOICE_APPEARANCES[voice.status]}
        role='switch'
        aria-checked={voice.isEnabled}
        accessibilityHint={t(`voice.status.${voice.status}`)}
        label={t('cook.voice')}
        onPress={voice.toggleVoice}
      />
      <CookButton {...forwardProps} fill='accentFill' tone='onAccent' style={styles.forward} />
      {isTimerFormOpen && (
        <Sheet title={t('timers.newTimer')} onDismiss={() => setTimerFormOpen(false)}>
          <NewTimerForm onStart={startCustomTimer} />
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: LARGE_TARGET_SIZE,
    minHeight: 72,
    borderRadius: RADIUS,
  },
  forward: { flex: 1.25 },
})

export default observer(CookControls)
