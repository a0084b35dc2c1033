const { ios: permissionTexts } = require('./assets/locales/en.json')
const { version } = require('./package.json')
const { BLOCKED_ANDROID_PERMISSIONS } = require('./plugins/blockedAndroidPermissions')

const APP_ID = 'app.simmerfold'
const LANGUAGES = ['en', 'tr', 'de']
const ACCENT_COLOR = '#a84a2b'
const LINEN_COLOR = '#efede3'

module.exports = {
  name: 'Simmerfold',
  slug: 'simmerfold',
  scheme: 'simmerfold',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: LINEN_COLOR,
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map(language => [language, `./assets/locales/${language}.json`])),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The audio, camera, image picker and speech plugins all keep these texts. Passing `microphonePermission: false`
    // to any of them would remove the microphone permission from the whole app.
    infoPlist: { ...permissionTexts },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        // The app group that the live activity shares, and the clock that keeps timers right.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // Auto Backup would upload the database to Google Drive.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.POST_PROMOTED_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-notifications',
      {
        enableRemoteNotifications: false,
        icon: './assets/images/notification-icon.png',
        color: ACCENT_COLOR,
        sounds: ['./assets/sounds/timer_alarm.wav', './assets/sounds/timer_silent.wav'],
      },
    ],
    'expo-speech-recognition',
    ['expo-splash-screen', { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: LINEN_COLOR }],
    './plugins/withWidgetPrivacyManifest',
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
    './plugins/withBundledTextRecognition',
    './plugins/withOfflineRelease',
    './plugins/withOptionalHardware',
    './plugins/withoutCameraScanners',
  ],
}
