const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins')

const MODEL_DOWNLOAD_KEY = 'com.google.mlkit.vision.DEPENDENCIES'

function disableDocumentScanner(modConfig) {
  modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    modConfig.modResults,
    'expo.camera.document-scanner-enabled',
    'false',
  )
  return modConfig
}

function removeModelDownload(modConfig) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults)
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
  AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, MODEL_DOWNLOAD_KEY)
  application['meta-data'] ??= []
  application['meta-data'].push({ $: { 'android:name': MODEL_DOWNLOAD_KEY, 'tools:node': 'remove' } })
  return modConfig
}

/** Removes what expo-camera's plugin has no option for: the document scanner and the barcode model download. */
module.exports = function withoutCameraScanners(config) {
  return withAndroidManifest(withGradleProperties(config, disableDocumentScanner), removeModelDownload)
}
