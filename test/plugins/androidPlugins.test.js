import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'
import withBundledTextRecognition from '../../plugins/withBundledTextRecognition'
import withOfflineRelease from '../../plugins/withOfflineRelease'
import withOptionalHardware from '../../plugins/withOptionalHardware'
import withoutCameraScanners from '../../plugins/withoutCameraScanners'

const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'simmerfold-plugins-'))

// Prebuild can run on an existing project, so every mod must be idempotent.
async function applyModTwice(plugin, modName, modResults) {
  const mod = plugin({ name: 'App', slug: 'app' }).mods.android[modName]
  const config = await mod(await mod({ mods: {}, modResults, modRequest: { platformProjectRoot } }))
  return config.modResults
}

function buildManifest(elements = {}) {
  return { manifest: { $: {}, application: [{ $: { 'android:name': '.MainApplication' } }], ...elements } }
}

afterAll(() => rmSync(platformProjectRoot, { recursive: true }))

test('withOfflineRelease removes INTERNET in the release source set', async () => {
  await applyModTwice(withOfflineRelease, 'dangerous', {})

  const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml')
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ])
})

test('withBundledTextRecognition adds the model to the dependencies block once', async () => {
  const { contents } = await applyModTwice(withBundledTextRecognition, 'appBuildGradle', {
    contents: 'dependencies {\n}',
  })

  expect(contents.split('\n').filter(line => !line.startsWith('//'))).toEqual([
    'dependencies {',
    '    implementation("com.google.mlkit:text-recognition:16.0.1")',
    '}',
  ])
})

test('withBundledTextRecognition fails without a dependencies block', async () => {
  await expect(applyModTwice(withBundledTextRecognition, 'appBuildGradle', { contents: '' })).rejects.toThrow(
    'dependencies',
  )
})

test('withoutCameraScanners disables the document scanner', async () => {
  expect(await applyModTwice(withoutCameraScanners, 'gradleProperties', [])).toEqual([
    { type: 'property', key: 'expo.camera.document-scanner-enabled', value: 'false' },
  ])
})

test('withoutCameraScanners removes the model download entry', async () => {
  const { manifest } = await applyModTwice(withoutCameraScanners, 'manifest', buildManifest())

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools')
  expect(manifest.application[0]['meta-data']).toEqual([
    { $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' } },
  ])
})

test('withOptionalHardware makes the camera and microphone optional and keeps other features', async () => {
  const initialManifest = buildManifest({ 'uses-feature': [{ $: { 'android:name': 'other' } }] })

  const { manifest } = await applyModTwice(withOptionalHardware, 'manifest', initialManifest)

  expect(manifest['uses-feature'].map(({ $ }) => [$['android:name'], $['android:required']])).toEqual([
    ['other', undefined],
    ['android.hardware.camera', 'false'],
    ['android.hardware.camera.autofocus', 'false'],
    ['android.hardware.microphone', 'false'],
  ])
})
