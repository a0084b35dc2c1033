import { Platform } from 'react-native'

import TextField from './TextField'

// Fractions need "/" and a space, which the numeric keypads lack and Android's numeric input filter rejects.
// Android's visible-password keyboard has a row of digits and no autocorrection.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' })

export default function NumberField(textFieldProps) {
  return <TextField keyboardType={KEYBOARD_TYPE} autoCorrect={false} {...textFieldProps} />
}
