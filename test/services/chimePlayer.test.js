import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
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

test('the chime plays in silent mode and ducks other audio', async () => {
  await setUpPlayer().chimePlayer.play()

  expect(createAudioPlayer).toHaveBeenLastCalledWith(chimeAsset)
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsBackgroundRecording: false,
    allowsRecording: false,
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  })
})

test('each play sets the audio mode, and a repeated play rewinds first', async () => {
  const { calls, chimePlayer } = setUpPlayer()

  await chimePlayer.play()
  await chimePlayer.play()

  expect(calls).toEqual(['setAudioMode', 'play', 'setAudioMode', 'seekTo(0)', 'play'])
})

test('stop pauses a playing chime', async () => {
  const { calls, chimePlayer } = setUpPlayer()
  await chimePlayer.play()

  chimePlayer.stop()

  expect(calls).toEqual(['setAudioMode', 'play', 'pause'])
})

test('a failure to create the player rejects play, and the next play retries', async () => {
  createAudioPlayer.mockImplementationOnce(() => {
    throw new Error('Player construction failed')
  })
  const { calls, chimePlayer } = setUpPlayer()

  await expect(chimePlayer.play()).rejects.toThrow('Player construction failed')
  await chimePlayer.play()

  expect(calls).toEqual(['setAudioMode', 'setAudioMode', 'play'])
})

test('stop cancels a play that has not started', async () => {
  const { calls, chimePlayer } = setUpPlayer()
  const playPromise = chimePlayer.play()

  chimePlayer.stop()
  await playPromise

  expect(calls).toEqual(['setAudioMode'])
})
