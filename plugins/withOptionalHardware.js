const { withAndroidManifest } = require('expo/config-plugins')

const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
]

/** Google Play infers required hardware from CAMERA and RECORD_AUDIO, and hides the app from tablets that lack it. */
module.exports = function withOptionalHardware(config) {
  return withAndroidManifest(config, modConfig => {
    const { manifest } = modConfig.modResults
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(feature => !OPTIONAL_FEATURES.includes(feature.$['android:name'])),
      ...OPTIONAL_FEATURES.map(name => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ]
    return modConfig
  })
}
