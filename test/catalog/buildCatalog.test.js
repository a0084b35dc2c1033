import { spawnSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { parseCatalogSeed } from '../../app/domain/catalog/catalogSeed'
import { buildFood, buildRecipe, buildRow, buildSourceFiles, buildLocalizedText, SOUP_FILE } from './catalogBuilders'

const SCRIPT_PATH = join(__dirname, '../../scripts/buildCatalog.mjs')
const LOADER_URL = pathToFileURL(join(__dirname, '../../scripts/support/registerLoader.mjs')).href
const MAINS_FILE = 'catalog/recipes/mains/test.yaml'

let projectDirectory

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'catalog-'))
})

afterEach(() => rmSync(projectDirectory, { recursive: true }))

function copyDirectory(path) {
  cpSync(join(__dirname, '../..', path), join(projectDirectory, path), { recursive: true })
}

function runScript(...paths) {
  const options = { cwd: projectDirectory, encoding: 'utf8' }
  return spawnSync(process.execPath, ['--import', LOADER_URL, SCRIPT_PATH, ...paths], options)
}

function runBuild(contentByFile, ...paths) {
  copyDirectory('catalog/illustrations')
  for (const { file, text } of buildSourceFiles({ [SOUP_FILE]: [buildRecipe()], ...contentByFile })) {
    mkdirSync(join(projectDirectory, dirname(file)), { recursive: true })
    writeFileSync(join(projectDirectory, file), text)
  }
  return runScript(...paths)
}

test('the real catalog validates and compiles to exactly 1,800 recipes', () => {
  const outputDirectory = join(projectDirectory, 'assets/generated')
  copyDirectory('catalog')

  expect(runScript()).toMatchObject({ status: 0, stderr: '' })
  expect(readdirSync(outputDirectory)).toEqual([
    'catalog.seed',
    'catalogVersion.json',
    'foods.json',
    'illustrations.js',
  ])
  expect(parseCatalogSeed(readFileSync(join(outputDirectory, 'catalog.seed'), 'utf8')).recipes.length).toBe(1800)
})

test('the full build rejects an incomplete catalog', () => {
  const { status, stderr } = runBuild({})

  expect(status).toBe(1)
  expect(stderr).toContain('catalog/recipes/soups-stews: recipe count is 1; expected 200\n')
})

test('an invalid catalog prints every problem and writes nothing', () => {
  const { status, stderr } = runBuild({ [MAINS_FILE]: '', [SOUP_FILE]: [buildRecipe({ step: { en: 'Stir' } })] })

  expect(status).toBe(1)
  expect(stderr).toContain(`${MAINS_FILE}: expected a YAML sequence\n`)
  expect(stderr).toContain(`${SOUP_FILE}: soup: step 1 en: final punctuation is missing\n`)
  expect(readdirSync(projectDirectory)).toEqual(['catalog'])
})

test.each([SOUP_FILE, './catalog/recipes/soups-stews/'])('checking %s ignores other files and writes nothing', path => {
  const result = runBuild({ [MAINS_FILE]: '- id: "incomplete', 'catalog/foods/dairy.yaml': { milk: {} } }, path)

  expect(result).toMatchObject({ status: 0, stdout: 'No problems (files: 1, recipes: 1)\n' })
  expect(readdirSync(projectDirectory)).toEqual(['catalog'])
})

test.each([SOUP_FILE, MAINS_FILE])('checking %s reports a duplicate in the other file', path => {
  const stew = buildRecipe({ id: 'stew', title: { ...buildLocalizedText('stew'), de: 'soup' } })

  expect(runBuild({ [MAINS_FILE]: [stew] }, path)).toMatchObject({
    status: 1,
    stderr: `${SOUP_FILE}: soup: de title "soup" is also used by stew (${MAINS_FILE})\n`,
  })
})

test('checking a recipe file reports the problems of the foods that it uses', () => {
  const contentByFile = {
    [SOUP_FILE]: [buildRecipe({ ingredients: [buildRow('shallot', 990), buildRow('salt', 10)] })],
    'catalog/foods/spices.yaml': { shallot: buildFood('shallot', { synonyms: { en: ['onion'] } }) },
  }

  expect(runBuild(contentByFile, SOUP_FILE).stderr).toContain('spices.yaml: shallot: en name or synonym "onion"')
})

test('a path that matches no catalog file is an error', () => {
  expect(runBuild({}, 'catalog/recipes/soups')).toMatchObject({
    status: 1,
    stderr: 'catalog/recipes/soups: matches no catalog file\n',
  })
})
