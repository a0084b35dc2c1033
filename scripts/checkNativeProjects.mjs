// Generates both native projects in a temporary copy and checks them. Usage: node scripts/checkNativeProjects.mjs
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import plistModule from '@expo/plist'
import configPlugins from 'expo/config-plugins'
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './support/runExpo.mjs'

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'plugins', 'assets/images', 'assets/locales', 'assets/sounds']
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
]

const outputDirectory = createTemporaryDirectory()
const resolveOutput = relativePath => path.join(outputDirectory, relativePath)
const readText = relativePath => readFileSync(resolveOutput(relativePath), 'utf8')
const readPlist = relativePath => ({ ...plistModule.default.parse(readText(relativePath)) })
const isRemoved = element => element.$['tools:node'] === 'remove'
const getNames = elements => elements.map(element => element.$['android:name']).sort()
const findByName = (elements, name) => elements.find(element => element.$['android:name'] === name)

async function readManifest(sourceSet) {
  const manifestPath = resolveOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`)
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
  return manifest
}

function resolveAutolinking(platform) {
  const command = path.join(PROJECT_ROOT, 'node_modules/.bin/expo-modules-autolinking')
  const output = execFileSync(command, ['resolve', '--platform', platform, '--json'], { cwd: PROJECT_ROOT })
  const { modules, configuration } = JSON.parse(output)
  return { moduleNames: modules.map(module => module.packageName), configuration }
}

for (const input of PREBUILD_INPUTS) cpSync(path.join(PROJECT_ROOT, input), resolveOutput(input), { recursive: true })
symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), resolveOutput('node_modules'))
runExpo(['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'], outputDirectory)

const manifest = await readManifest('main')
const releaseManifest = await readManifest('release')
const [application] = manifest.application
const infoPlist = readPlist('ios/Simmerfold/Info.plist')

test('Android requests only the permissions that a feature needs', () => {
  assert.deepEqual(getNames(manifest['uses-permission'].filter(permission => !isRemoved(permission))), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.POST_PROMOTED_NOTIFICATIONS',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ])
})

test('Android removes the push and install referrer permissions that libraries add', () => {
  for (const name of [
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ]) {
    assert.ok(findByName(manifest['uses-permission'].filter(isRemoved), name), `The manifest does not remove ${name}`)
  }
})

test('the Android release manifest removes INTERNET', () => {
  assert.deepEqual(getNames(releaseManifest['uses-permission']), ['android.permission.INTERNET'])
  assert.ok(releaseManifest['uses-permission'].every(isRemoved))
})

test('Android Auto Backup is disabled', () => {
  assert.equal(application.$['android:allowBackup'], 'false')
})

test('updates are disabled on both platforms', () => {
  assert.equal(findByName(application['meta-data'], 'expo.modules.updates.ENABLED').$['android:value'], 'false')
  assert.equal(readPlist('ios/Simmerfold/Supporting/Expo.plist').EXUpdatesEnabled, false)
})

test('Android bundles the OCR model and downloads no other', () => {
  assert.match(readText('android/app/build.gradle'), /implementation\("com\.google\.mlkit:text-recognition:/)
  assert.ok(isRemoved(findByName(application['meta-data'], 'com.google.mlkit.vision.DEPENDENCIES')))
  assert.match(readText('android/gradle.properties'), /^expo\.camera\.barcode-scanner-enabled=false$/m)
  assert.match(readText('android/gradle.properties'), /^expo\.camera\.document-scanner-enabled=false$/m)
})

test('the Android activity is not restarted by folding or rotating', () => {
  const configChanges = findByName(application.activity, '.MainActivity').$['android:configChanges'].split('|')
  for (const name of ['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize']) {
    assert.ok(configChanges.includes(name), `android:configChanges lacks ${name}`)
  }
})

test('the notification icon and sounds are native resources', () => {
  assert.ok(findByName(application['meta-data'], 'expo.modules.notifications.default_notification_icon'))
  assert.ok(existsSync(resolveOutput('android/app/src/main/res/raw/timer_alarm.wav')))
  assert.match(readText('ios/Simmerfold.xcodeproj/project.pbxproj'), /timer_alarm\.wav in Resources/)
  assert.match(readText('ios/Simmerfold.xcodeproj/project.pbxproj'), /timer_silent\.wav in Resources/)
})

test('both platforms open simmerfold:// links', () => {
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /android:scheme="simmerfold"/)
  assert.ok(infoPlist.CFBundleURLTypes.some(urlType => urlType.CFBundleURLSchemes.includes('simmerfold')))
})

test('iOS has the time-sensitive and app group entitlements, and no push entitlement', () => {
  assert.deepEqual(readPlist('ios/Simmerfold/Simmerfold.entitlements'), {
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': ['group.app.simmerfold'],
  })
})

test('iOS supports Live Activities and declares no background mode', () => {
  assert.equal(infoPlist.NSSupportsLiveActivities, true)
  assert.equal(infoPlist.UIBackgroundModes, undefined)
})

test('iOS supports tablets and all four orientations', () => {
  assert.equal(infoPlist.UISupportedInterfaceOrientations.length, 4)
  assert.equal(infoPlist['UISupportedInterfaceOrientations~ipad'].length, 4)
})

for (const key of USAGE_DESCRIPTION_KEYS) {
  test(`iOS has the app's own ${key} in every language`, () => {
    assert.match(infoPlist[key], /^Simmerfold/)
    for (const language of ['en', 'tr', 'de']) {
      const strings = readText(`ios/Simmerfold/Supporting/${language}.lproj/InfoPlist.strings`)
      assert.ok(strings.includes(key), `${language}.lproj/InfoPlist.strings lacks ${key}`)
    }
  })
}

test('Android links its local modules, builds two packages from source and excludes the iOS-only packages', () => {
  const { moduleNames, configuration } = resolveAutolinking('android')
  const candidates = [
    'countdown-notification',
    'folding-feature',
    'uptime-clock',
    '@expo/ui',
    'expo-updates',
    'expo-widgets',
  ]
  assert.deepEqual(
    candidates.filter(name => moduleNames.includes(name)),
    ['countdown-notification', 'folding-feature', 'uptime-clock'],
  )
  assert.deepEqual(configuration.buildFromSource, ['expo-audio', 'expo-camera'])
})

test('iOS links its local modules', () => {
  const { moduleNames } = resolveAutolinking('apple')
  for (const name of ['store-kit-bridge', 'uptime-clock'])
    assert.ok(moduleNames.includes(name), `${name} is not linked`)
})

test('the app and the widget extension declare their use of the app group', () => {
  for (const target of ['Simmerfold', 'ExpoWidgetsTarget']) {
    const [apiType] = readPlist(`ios/${target}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes
    assert.deepEqual(apiType.NSPrivacyAccessedAPITypeReasons, ['1C8F.1'])
  }
})

test('the privacy manifest is a resource of the widget extension', () => {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(outputDirectory)
  const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'))
  const getPath = ({ value }) => project.pbxFileReferenceSection()[project.pbxBuildFileSection()[value].fileRef].path
  assert.deepEqual(files.map(getPath), ['"ExpoWidgetsTarget/PrivacyInfo.xcprivacy"'])
})

test('the Android audio and speech patches are applied', () => {
  const readSource = (name, file) => readText(`node_modules/${name}/android/src/main/java/expo/modules/${file}`)
  assert.match(readSource('expo-audio', 'audio/AudioPlayer.kt'), /C\.USAGE_ALARM/)
  assert.match(readSource('expo-audio', 'audio/AudioModule.kt'), /shouldRouteThroughEarpiece\?\.let/)
  assert.doesNotMatch(
    readSource('expo-speech-recognition', 'speechrecognition/ExpoSpeechService.kt'),
    /Log\.d\(.*message/,
  )
})

test('the iOS speech and text recognition patches are applied', () => {
  const speechSource = readText('node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift')
  const extractorSource = readText('node_modules/expo-text-extractor/ios/ExpoTextExtractorModule.swift')
  assert.ok(speechSource.includes('recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition'))
  assert.ok(extractorSource.includes('request.recognitionLanguages ='))
})
