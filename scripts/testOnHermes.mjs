// Runs test/domain/ and test/hermes/ on the engine that phones use. Usage: HERMES_PATH=FILE npm run test:hermes
import { spawnSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './support/runExpo.mjs'

const SUCCESS_SUMMARY = /^[1-9]\d* passed, 0 failed$/m

const readText = filePath => readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8')

const hermesPath = process.env.HERMES_PATH
if (!hermesPath) {
  const release = readText('node_modules/react-native/sdks/.hermesv1version')
  console.error(`HERMES_PATH must name the hermes executable of release ${release}`)
  process.exit(1)
}

const bundlePath = path.join(createTemporaryDirectory(), 'tests.js')
const releaseArgs = ['--platform', 'android', '--dev', 'false', '--minify', 'false']
runExpo(
  ['export:embed', ...releaseArgs, '--entry-file', 'test/hermes/index.js', '--bundle-output', bundlePath],
  PROJECT_ROOT,
)

// The command-line Hermes has no file system and no WebAssembly, so SQLite and the seed precede the bundle.
const seedDeclaration = `var catalogSeedText = ${JSON.stringify(readText('assets/generated/catalog.seed'))}`
writeFileSync(
  bundlePath,
  [readText('node_modules/sql.js/dist/sql-asm-memory-growth.js'), seedDeclaration, readText(bundlePath)].join(';\n'),
)

const { error, status, stdout } = spawnSync(hermesPath, ['-w', '-O', bundlePath], {
  encoding: 'utf8',
  maxBuffer: Infinity,
  stdio: ['ignore', 'pipe', 'inherit'],
})
if (error) throw error
console.log(stdout)
// Hermes exits with status 0 after an unhandled rejection, so the summary decides.
process.exitCode = status === 0 && SUCCESS_SUMMARY.test(stdout) ? 0 : 1
