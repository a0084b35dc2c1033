import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import NumberField from './NumberField'
import TextField from './TextField'

/** The amount and unit of a form. `onChange` receives `{ amountText }` or `{ unitText }`. */
export default function QuantityFields({ amountText, unitText, hasError, amountRef, onChange }) {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <NumberField
        ref={amountRef}
        label={t('editor.amount')}
        value={amountText}
        errorText={hasError && t('editor.errors.invalidAmount')}
        onChangeText={text => onChange({ amountText: text })}
        style={styles.field}
      />
      <TextField
        label={t('editor.unit')}
        placeholder={t('editor.unitExamples')}
        value={unitText}
        autoCapitalize='none'
        onChangeText={text => onChange({ unitText: text })}
        style={styles.field}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  field: { flex: 1 },
})
