import { StyleSheet, View } from 'react-native'

import { chipRow } from '../../style/tokens'
import AppText from './AppText'
import Chip from './Chip'

export default function ChoiceChips({ label, options, value, getOptionLabel, onChange }) {
  return (
    <View style={styles.group}>
      {label && (
        <AppText variant='label' tone='secondaryText'>
          {label}
        </AppText>
      )}
      <View role='radiogroup' aria-label={label} style={chipRow}>
        {options.map(option => (
          <Chip
            key={String(option)}
            role='radio'
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: 8 },
})
