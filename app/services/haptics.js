import { selectionAsync } from 'expo-haptics'
import { Platform, Vibration } from 'react-native'

// Android alternates pauses and vibrations. iOS vibrates for a fixed 400 ms, and takes only the intervals.
const ALARM_PATTERN_MS = Platform.select({ android: [0, 600, 200, 600, 200, 600], ios: [0, 800, 800] })

export const haptics = {
  playAlarm: () => Vibration.vibrate(ALARM_PATTERN_MS),
  stopAlarm: () => Vibration.cancel(),
  playTick: () => selectionAsync(),
}
