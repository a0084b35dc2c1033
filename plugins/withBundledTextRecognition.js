const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins')

/** Bundles ML Kit's Latin model. expo-text-extractor alone links the variant that is downloaded at first use. */
module.exports = function withBundledTextRecognition(config) {
  return withAppBuildGradle(config, modConfig => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    implementation("com.google.mlkit:text-recognition:16.0.1")',
      tag: 'bundled-text-recognition',
      anchor: /^dependencies \{/,
      offset: 1,
      comment: '//',
    }).contents
    return modConfig
  })
}
