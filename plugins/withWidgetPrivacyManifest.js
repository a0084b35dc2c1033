const { withXcodeProject } = require('expo/config-plugins')
const { copyFileSync } = require('node:fs')
const { join } = require('node:path')

const TARGET_NAME = 'ExpoWidgetsTarget'
const MANIFEST_PATH = `${TARGET_NAME}/PrivacyInfo.xcprivacy`

/**
 * Declares why the widget extension reads the app group's UserDefaults. Xcode project changes run in reverse order of
 * the plugin list, so this plugin must be listed before expo-widgets, which creates the target.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, modConfig => {
    const { modResults: project, modRequest } = modConfig
    const [targetUuid] = Object.entries(project.pbxNativeTargetSection()).find(([, { name }]) => name === TARGET_NAME)

    copyFileSync(join(__dirname, 'WidgetPrivacyInfo.xcprivacy'), join(modRequest.platformProjectRoot, MANIFEST_PATH))
    const { buildPhase } = project.addBuildPhase([MANIFEST_PATH], 'PBXResourcesBuildPhase', 'Resources', targetUuid)
    // CocoaPods cannot save a project with a file reference that belongs to no group.
    const { fileRef } = project.pbxBuildFileSection()[buildPhase.files[0].value]
    project.addToPbxGroup(
      { fileRef, basename: 'PrivacyInfo.xcprivacy' },
      project.getFirstProject().firstProject.mainGroup,
    )
    return modConfig
  })
}
