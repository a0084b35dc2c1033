// Exports the production bundles and checks their sources. Usage: node scripts/checkBundles.mjs
import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './support/runExpo.mjs'

const PLATFORMS = ['ios', 'android']
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//

const outputDirectory = createTemporaryDirectory()
const readJson = relativePath => JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'))

// The Hermes compiler has no Linux Arm binary, and bytecode does not change which modules are bundled.
const platformArgs = PLATFORMS.flatMap(platform => ['--platform', platform])
runExpo(['export', ...platformArgs, '--source-maps', '--no-bytecode', '--output-dir', outputDirectory], PROJECT_ROOT)

for (const platform of PLATFORMS) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
  const sources = readJson(`${bundle}.map`).sections.flatMap(section => section.map.sources)

  // This also confirms the path format that DEVELOPMENT_SOURCE_PATTERN assumes.
  test(`the ${platform} bundle has the production entry point and its own adapters`, () => {
    for (const source of ['/index.js', `/app/services/purchases.${platform}.js`]) {
      assert.ok(sources.includes(source), `The source map lacks ${source}`)
    }
  })

  test(`the ${platform} bundle has no module from dev/ or test/`, () => {
    const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    assert.deepEqual(developmentSources, [])
  })

  // expo-widgets is not linked on Android, where importing it would crash the app at launch.
  test(`the ${platform} bundle imports expo-widgets only if the platform links it`, () => {
    const importsWidgets = sources.some(source => source.includes('/node_modules/expo-widgets/'))
    assert.equal(importsWidgets, platform === 'ios')
  })

  test(`the ${platform} bundle has the catalog seed and the chime as assets`, () => {
    const extensions = assets.map(asset => asset.ext)
    for (const extension of ['seed', 'wav']) {
      assert.ok(extensions.includes(extension), `No asset has the extension .${extension}`)
    }
  })
}
