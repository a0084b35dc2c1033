import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import { createChimePlayer } from '../../app/services/chimePlayer'
import chimeAsset from '../../assets/sounds/timer_chime.wav'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

function setUpPlayer() {
  const calls = []
  setAudioModeAsync.mockImplementation(async () => calls.push('setAudioMode'))
  createAudioPlayer.mockReturnValue({
    seekTo: async seconds => calls.push(`seekTo(${seconds})`),
    play: () => calls.push('play'),
    pause: () => calls.push('pause'),
  })
  return { calls, chimePlayer: createChimePlayer() }
}

test('the chime plays in silent mode, without changing the route or waiting for audio focus on Android', async () => {
  await setUpPlayer().chimePlayer.playChime()

  expect(createAudioPlayer).toHaveBeenLastCalledWith(chimeAsset)
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsBackgroundRecording: false,
    allowsRecording: false,
    interruptionMode: Platform.select({ ios: 'duckOthers', android: 'mixWithOthers' }),
    playsInSilentMode: true,
    shouldPlayInBackground: false,
  })
})

test('each playChime call sets the audio mode, and a repeated call rewinds first', async () => {
  const { calls, chimePlayer } = setUpPlayer()

  await chimePlayer.playChime()
  await chimePlayer.playChime()

  expect(calls).toEqual(['setAudioMode', 'play', 'setAudioMode', 'seekTo(0)', 'play'])
})

test('stopChime pauses a playing chime', async () => {
  const { calls, chimePlayer } = setUpPlayer()
  await chimePlayer.playChime()

  chimePlayer.stopChime()

  expect(calls).toEqual(['setAudioMode', 'play', 'pause'])
})

test('a failure to create the player rejects playChime, and the next call retries', async () => {
  createAudioPlayer.mockImplementationOnce(() => {
    throw new Error('Player construction failed')
  })
  const { calls, chimePlayer } = setUpPlayer()

  await expect(chimePlayer.playChime()).rejects.toThrow('Player construction failed')
  await chimePlayer.playChime()

  expect(calls).toEqual(['setAudioMode', 'setAudioMode', 'play'])
})

test('stopChime cancels playback that has not started', async () => {
  const { calls, chimePlayer } = setUpPlayer()
  const playPromise = chimePlayer.playChime()

  chimePlayer.stopChime()
  await playPromise

  expect(calls).toEqual(['setAudioMode'])
})
