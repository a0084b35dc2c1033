import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { parseTimerDuration } from '../../domain/timer/parseTimerDuration'
import { formatDuration } from '../../i18n/formatters'
import { chipRow } from '../../style/tokens'
import AppButton from '../core/AppButton'
import NumberField from '../core/NumberField'
import TextField from '../core/TextField'

const PRESET_MINUTES = [1, 3, 5, 10, 15, 30]

export function TimerPresets({ onSelect }) {
  const { t } = useTranslation()
  return (
    <View style={chipRow}>
      {PRESET_MINUTES.map(minutes => (
        <AppButton
          key={minutes}
          variant='tonal'
          label={formatDuration(minutes * 60, t)}
          onPress={() => onSelect(minutes * 60)}
          style={styles.preset}
        />
      ))}
    </View>
  )
}

/** Calls `onStart({ durationSec, label })`; `label` may be empty. */
export default function NewTimerForm({ onStart }) {
  const { t, i18n } = useTranslation()
  const [name, setName] = useState('')
  const [durationText, setDurationText] = useState('')
  const [hasError, setHasError] = useState(false)
  const startTimer = durationSec => onStart({ durationSec, label: name.trim() })

  function startCustomTimer() {
    const durationSec = parseTimerDuration(durationText, i18n.language)
    setHasError(durationSec === null)
    if (durationSec !== null) startTimer(durationSec)
  }

  return (
    <>
      <TextField label={t('timers.name')} value={name} onChangeText={setName} maxLength={60} />
      <View style={styles.customRow}>
        <NumberField
          label={t('timers.customTime')}
          value={durationText}
          errorText={hasError && t('timers.invalidTime')}
          onChangeText={setDurationText}
          onSubmitEditing={startCustomTimer}
          style={styles.durationField}
        />
        <AppButton label={t('timers.start')} onPress={startCustomTimer} style={styles.startButton} />
      </View>
      <TimerPresets onSelect={startTimer} />
    </>
  )
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, minWidth: '30%' },
  customRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  durationField: { flex: 1 },
  startButton: { minWidth: 100 },
})
