import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform } from 'react-native'
import chimeAsset from '../../assets/sounds/timer_chime.wav'

// iOS resets every omitted field. On Android, any shouldRouteThroughEarpiece would switch the speakerphone.
const AUDIO_MODE = {
  playsInSilentMode: true,
  // Ducking needs audio focus, for which Android would wait until a phone call has ended.
  interruptionMode: Platform.OS === 'android' ? 'mixWithOthers' : 'duckOthers',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
}

/** On Android, the expo-audio patch plays the chime at the alarm volume. */
export function createChimePlayer() {
  // Created on first use: the native constructor blocks on Android's main thread, and an exception would end the launch.
  let player = null
  let latestRequestId = 0

  return {
    /** Resolves when playback starts. The caller stops speech recognition first: iOS has one audio session. */
    async playChime() {
      const requestId = ++latestRequestId
      // Each speech recognition session replaces the audio mode, and player.play() does not rewind a finished sound.
      await setAudioModeAsync(AUDIO_MODE)
      if (player) await player.seekTo(0)
      else player = createAudioPlayer(chimeAsset)
      if (requestId === latestRequestId) player.play()
    },
    stopChime() {
      latestRequestId++
      player?.pause()
    },
  }
}
