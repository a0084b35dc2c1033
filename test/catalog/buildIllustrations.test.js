import { spawnSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { dump } from 'js-yaml'
import { formatImageModule } from '../../scripts/illustrations/imageFiles.mjs'

const ROOT_DIRECTORY = join(__dirname, '../..')

let projectDirectory

const listFiles = directory => readdirSync(join(projectDirectory, directory)).sort()

function writeRecipes(partsById) {
  const recipes = Object.entries(partsById).map(([id, part]) => ({
    id,
    illustration: { vessel: 'bowl', layers: [{ part }] },
  }))
  writeFileSync(join(projectDirectory, 'catalog/recipes/test.yaml'), dump(recipes))
}

function runScript(...scriptArguments) {
  const scriptPath = join(ROOT_DIRECTORY, 'scripts/buildIllustrations.mjs')
  return spawnSync(process.execPath, [scriptPath, ...scriptArguments], { cwd: projectDirectory, encoding: 'utf8' })
}

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'illustrations-'))
  mkdirSync(join(projectDirectory, 'catalog/recipes'), { recursive: true })
  symlinkSync(
    join(ROOT_DIRECTORY, 'catalog/illustrations'),
    join(projectDirectory, 'catalog/illustrations'),
    'junction',
  )
  writeRecipes({ hummus: 'dip', stock: 'broth' })
})

afterEach(() => rmSync(projectDirectory, { recursive: true }))

test('writes a WebP file for each recipe', () => {
  runScript()
  expect(listFiles('assets/illustrations')).toEqual(['hashes.json', 'hummus.webp', 'stock.webp'])
  expect(readFileSync(join(projectDirectory, 'assets/illustrations/stock.webp'), 'latin1').slice(8, 12)).toBe('WEBP')
})

test('renders only the changed illustration', () => {
  runScript()
  writeRecipes({ hummus: 'mash', stock: 'broth' })
  expect(runScript().stdout).toContain('Rendered 1 of 2')
})

test('deletes the image of a removed recipe', () => {
  runScript()
  writeRecipes({ stock: 'broth' })
  runScript()
  expect(listFiles('assets/illustrations')).toEqual(['hashes.json', 'stock.webp'])
})

test('a build of one recipe leaves the other images up to date', () => {
  runScript()
  runScript('stock')
  expect(runScript('--check')).toMatchObject({ status: 0, stdout: 'Illustrations are up to date (recipes: 2)\n' })
})

test('--check names each outdated, missing and orphaned image', () => {
  runScript()
  writeRecipes({ hummus: 'mash', pilaf: 'rice' })
  const { status, stderr } = runScript('--check')
  expect(status).toBe(1)
  expect(stderr).toMatch(/hummus.webp: outdated\n.*pilaf.webp: missing\n.*stock.webp: orphaned/)
})

test('an invalid illustration is reported and keeps its image', () => {
  runScript()
  writeRecipes({ hummus: 'dipp', stock: 'broth' })
  expect(runScript().stderr).toBe(
    'catalog/recipes/test.yaml: hummus: illustration layers #1 part: unknown part "dipp"\n',
  )
  expect(listFiles('assets/illustrations')).toContain('hummus.webp')
})

test('an unknown recipe id is an error', () => {
  expect(runScript('humus')).toMatchObject({ status: 1, stderr: 'humus: matches no path or recipe id\n' })
})

test('--sheet writes a contact sheet and no asset', () => {
  expect(runScript('--sheet', '--dark', 'hummus').stdout).toBe('screenshots/illustrations/sheet-dark-1.png\n')
  expect(listFiles('.')).toEqual(['catalog', 'screenshots'])
})

test('the image module requires only the images that exist and have a recipe', () => {
  expect(formatImageModule(['hummus', 'stock'], ['hummus', 'pilaf'])).toBe(
    "export default {\n  'hummus': () => require('../../assets/illustrations/hummus.webp'),\n}\n",
  )
})
