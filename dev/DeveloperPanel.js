import { setStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native'

import { PURCHASE_STATES } from './fakes/createFakePurchases'
import { POSTURE_PRESETS } from './fakes/posturePresets'
import { SAMPLE_BLOG_TEXT } from './samples/sampleTexts'

const HINGE_ANGLES = [75, 100, 130, 160, 180]

function PanelButton({ label, isSelected, onPress }) {
  return (
    <Pressable role='button' onPress={onPress} style={[styles.button, isSelected && styles.selected]}>
      <Text>{label}</Text>
    </Pressable>
  )
}

function OptionRow({ title, options, value, onSelect }) {
  return (
    <View style={styles.row}>
      <Text>{title}</Text>
      {options.map(option => (
        <PanelButton
          key={String(option)}
          label={option ?? 'device'}
          isSelected={option === value}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  )
}

export default function DeveloperPanel({ services, postureName, onSelectPosture, onSelectPurchaseState }) {
  const [isExpanded, setExpanded] = useState(false)
  const { emitUtterance } = services.speechRecognizer
  return (
    <View style={[styles.row, styles.panel]}>
      <PanelButton label='Developer panel' isSelected={isExpanded} onPress={() => setExpanded(!isExpanded)} />
      {isExpanded && (
        <>
          <OptionRow
            title='Posture'
            options={[null, ...Object.keys(POSTURE_PRESETS)]}
            value={postureName}
            onSelect={onSelectPosture}
          />
          <OptionRow title='Angle' options={HINGE_ANGLES} onSelect={services.posture.overrideAngle} />
          <OptionRow
            title='Store'
            options={PURCHASE_STATES}
            value={services.purchases.getState()}
            onSelect={onSelectPurchaseState}
          />
          <PanelButton label='Copy a sample page' onPress={() => setStringAsync(SAMPLE_BLOG_TEXT)} />
          {emitUtterance && (
            <TextInput
              placeholder='Type a voice command'
              onSubmitEditing={event => emitUtterance(event.nativeEvent.text)}
              style={styles.button}
            />
          )}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { columnGap: 16, padding: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, maxWidth: '100%' },
  button: { paddingHorizontal: 8, paddingVertical: 4, borderRadius: 4, backgroundColor: '#ffffff' },
  selected: { backgroundColor: '#f0a78d' },
})
