import { spawnSync } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './runExpo.mjs'

const readText = filePath => readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8')

export function describeMissingHermes() {
  const release = readText('node_modules/react-native/sdks/.hermesv1version')
  return `HERMES_PATH must name the hermes executable of release ${release}`
}

/** Bundles `entryFile` as for a phone and runs it with the executable at HERMES_PATH. Returns `{ status, stdout }`. */
export function runOnHermes(entryFile, { includesSqlite = false } = {}) {
  const bundlePath = path.join(createTemporaryDirectory(), 'bundle.js')
  const releaseArgs = ['--platform', 'android', '--dev', 'false', '--minify', 'false']
  runExpo(['export:embed', ...releaseArgs, '--entry-file', entryFile, '--bundle-output', bundlePath], PROJECT_ROOT)

  // The command-line Hermes has no file system and no WebAssembly, so SQLite and the seed precede the bundle.
  const seedDeclaration = `var catalogSeedText = ${JSON.stringify(readText('assets/generated/catalog.seed'))}`
  const sqliteSource = includesSqlite ? readText('node_modules/sql.js/dist/sql-asm-memory-growth.js') : ''
  writeFileSync(bundlePath, [sqliteSource, seedDeclaration, readText(bundlePath)].join(';\n'))

  const { error, status, stdout } = spawnSync(process.env.HERMES_PATH, ['-w', '-O', bundlePath], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  if (error) throw error
  return { status, stdout }
}
