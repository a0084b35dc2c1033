import { notificationAsync, selectionAsync } from 'expo-haptics'
import { haptics } from '../../app/services/haptics'

jest.mock('expo-haptics')

test('playAlarm plays the longest notification pattern', () => {
  haptics.playAlarm()

  expect(notificationAsync.mock.calls).toEqual([['error']])
})

test('playTick plays the selection pattern', () => {
  haptics.playTick()

  expect(selectionAsync.mock.calls).toEqual([[]])
})
