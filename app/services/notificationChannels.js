import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  deleteNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications'
import { Platform } from 'react-native'

const ALARM_SOUND = 'timer_alarm.wav'
const SILENT_SOUND = 'timer_silent.wav'
// As long as the sound: 22 times a vibration and a pause.
const VIBRATION_PATTERN_MS = [0, ...new Array(22).fill([800, 450]).flat()]

// Android fixes a channel's sound and vibration at creation. Changing either needs a new version in the id.
const CHANNELS = [
  { id: 'timer-chime-vibration-v2', nameKey: 'chimeAndVibration', chime: true, haptics: true },
  { id: 'timer-chime-v2', nameKey: 'chime', chime: true, haptics: false },
  { id: 'timer-vibration-v2', nameKey: 'vibration', chime: false, haptics: true },
  { id: 'timer-silent-v1', nameKey: 'silent', chime: false, haptics: false },
]
export const REMINDER_CHANNEL_ID = 'meal-reminder-v1'
const RETIRED_CHANNEL_IDS = ['timer-chime-vibration-v1', 'timer-chime-v1', 'timer-vibration-v1']

function createChannel({ id, chime, haptics }, name) {
  return setNotificationChannelAsync(id, {
    name,
    importance: AndroidImportance.HIGH,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    sound: chime ? ALARM_SOUND : null,
    audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
    enableVibrate: haptics,
    ...(haptics && { vibrationPattern: VIBRATION_PATTERN_MS }),
  })
}

export async function createChannels(channelNames) {
  if (Platform.OS !== 'android') return
  await Promise.all(CHANNELS.map(channel => createChannel(channel, channelNames[channel.nameKey])))
  // Without `sound`, a channel plays the system's notification tone at the notification volume.
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: channelNames.reminders,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  })
  await Promise.all(RETIRED_CHANNEL_IDS.map(id => deleteNotificationChannelAsync(id)))
}

export function getChannelId({ chime, haptics }) {
  return CHANNELS.find(channel => channel.chime === chime && channel.haptics === haptics).id
}

function getSound({ chime, haptics }) {
  if (chime) return ALARM_SOUND
  // iOS vibrates only for a notification that has a sound.
  return haptics && Platform.OS === 'ios' ? SILENT_SOUND : false
}

/** Android silences content that has neither `sound` nor `vibrate`, whatever its channel specifies. */
export function getAlertContent({ chime, haptics }) {
  return { sound: getSound({ chime, haptics }), ...(haptics && { vibrate: VIBRATION_PATTERN_MS }) }
}
