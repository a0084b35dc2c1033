import { selectionAsync } from 'expo-haptics'
import { Platform, Vibration } from 'react-native'
import { haptics } from '../../app/services/haptics'

jest.mock('expo-haptics')

test('playAlarm runs the vibration motor three times', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockReturnValue()

  haptics.playAlarm()

  expect(vibrate.mock.calls).toEqual([[Platform.select({ android: [0, 600, 200, 600, 200, 600], ios: [0, 800, 800] })]])
})

test('playTick plays the selection pattern', () => {
  haptics.playTick()

  expect(selectionAsync.mock.calls).toEqual([[]])
})
