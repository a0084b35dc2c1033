import * as fc from 'fast-check'
import { gzipSync, strToU8, zipSync } from 'fflate'

import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_FILE_BYTES } from '../../../app/domain/archiveImport/limits'
import { openRecipeArchive } from '../../../app/domain/archiveImport/openRecipeArchive'
import { buildFile, buildZipFile, encodeMelaRecipe, encodePaprikaRecipe } from './archiveFixtures'

const PAPRIKA_SOUP = encodePaprikaRecipe({ uid: 'A1', name: 'Soup' })
const MELA_SOUP = encodeMelaRecipe({ id: 'a1', title: 'Soup' })
// The last six bytes of a ZIP file are the central directory's offset and an empty comment.
const viewDirectory = ({ buffer, length }) => new DataView(buffer, new DataView(buffer).getUint32(length - 6, true))

async function readFirstEntry(file) {
  return (await openRecipeArchive(file)).readEntry(0)
}

const readMelaFields = fields => readFirstEntry(buildFile('Stew.melarecipe', encodeMelaRecipe(fields)))

test.each([
  ['All.paprikarecipes', zipSync({ 'Soup.paprikarecipe': PAPRIKA_SOUP }), 'paprika:A1'],
  ['Soup.paprikarecipe', PAPRIKA_SOUP, 'paprika:A1'],
  ['All.melarecipes', zipSync({ 'Soup.melarecipe': MELA_SOUP }, { level: 0 }), 'mela:a1'],
  ['Soup.melarecipe', MELA_SOUP, 'mela:a1'],
  ['renamed.bin', PAPRIKA_SOUP, 'paprika:A1'],
])('%s is read', async (name, bytes, externalId) => {
  expect(await readFirstEntry(buildFile(name, bytes))).toMatchObject({ externalId, recipe: { title: 'Soup' } })
})

test('a Paprika recipe keeps its servings, times, notes and source', async () => {
  const bytes = encodePaprikaRecipe({
    uid: 'B2',
    name: 'Spätzle\n',
    ingredients: 'Für den Teig:\r\n1.000 g Mehl\r\n\r\nSalz',
    directions: '1. Den Teig schlagen.\n\n2. In das Wasser schaben.',
    servings: 'für 6 Personen',
    prep_time: '20 Min.',
    cook_time: '10',
    description: 'Von Oma.',
    notes: null,
    source: 'Familienbuch',
    on_favorites: 1,
    photo_data: 'AAAA',
  })

  expect(await readFirstEntry(buildFile('Spätzle.paprikarecipe', bytes))).toMatchObject({
    recipe: {
      title: 'Spätzle',
      baseYield: 6,
      yieldUnit: 'serving',
      totalMinutes: 30,
      language: 'de',
      ingredients: [
        { amount: 1000, unit: 'g', name: 'Mehl', group: 'Für den Teig' },
        { amount: null, name: 'Salz', group: 'Für den Teig' },
      ],
      steps: [{ text: 'Den Teig schlagen.' }, { text: 'In das Wasser schaben.' }],
    },
    note: 'Von Oma.\n\nVorbereitungszeit: 20 Min.\nKochzeit: 10\n\nFamilienbuch',
    isFavorite: true,
    photoCount: 1,
  })
})

test('a Mela recipe keeps its groups and every line', async () => {
  const entry = await readMelaFields({
    title: 'Tart',
    ingredients: '# Crust\n200 g flour\nLeftover ingredients\n1 egg',
    instructions: '# Crust\nKnead **briefly**.\nShare',
    yield: 8,
    images: ['AAAA', 'BBBB'],
  })

  expect(entry).toMatchObject({
    recipe: {
      baseYield: 8,
      ingredients: [{ name: 'flour', group: 'Crust' }, { name: 'Leftover ingredients' }, { name: 'egg' }],
      steps: [{ text: 'Crust: Knead briefly.' }, { text: 'Share' }],
    },
    note: null,
    isFavorite: false,
    photoCount: 2,
  })
})

test('a yield or total time that is no number goes to the note', async () => {
  expect(await readMelaFields({ title: 'Brine', yield: 'plenty', totalTime: '2 days' })).toMatchObject({
    recipe: { baseYield: null, totalMinutes: null },
    note: 'Yield: plenty\nTotal time: 2 days',
  })
})

test('a recipe without a title takes its file name', async () => {
  expect((await readMelaFields({ ingredients: '1 egg' })).recipe.title).toBe('Stew')
})

test('a recipe without an id gets one that depends only on its content', async () => {
  const entries = await Promise.all(['1 egg', '1 egg', '2 eggs'].map(ingredients => readMelaFields({ ingredients })))

  expect(entries.map(entry => entry.externalId === entries[0].externalId)).toEqual([true, true, false])
})

test('directories and the hidden files of macOS are no entries', async () => {
  const file = buildZipFile('All.paprikarecipes', {
    Recipes: { 'Soup.paprikarecipe': PAPRIKA_SOUP, '.DS_Store': strToU8('x') },
    '__MACOSX/Recipes/._Soup.paprikarecipe': strToU8('x'),
  })

  expect((await openRecipeArchive(file)).entryCount).toBe(1)
})

test('an entry whose offset is in a ZIP64 field is read', async () => {
  const bytes = zipSync({ 'Soup.melarecipe': [MELA_SOUP, { extra: { 2: new Uint8Array(8) } }] })
  // fflate writes no ZIP64 field, so the placeholder offset and the field id are set afterwards.
  viewDirectory(bytes).setUint32(42, 0xffffffff, true)
  viewDirectory(bytes).setUint16(46 + 'Soup.melarecipe'.length, 1, true)

  expect((await readFirstEntry(buildFile('All.melarecipes', bytes))).externalId).toBe('mela:a1')
})

test('readEntry reads no other entry', async () => {
  const largeRecipe = encodeMelaRecipe({ title: 'Large', images: ['A'.repeat(1_000_000)] })
  const file = buildZipFile(
    'All.melarecipes',
    { 'Soup.melarecipe': MELA_SOUP, 'Large.melarecipe': largeRecipe },
    { level: 0 },
  )

  await readFirstEntry(file)

  expect(file.readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(70_000)
})

test.each([
  ['no gzip data', strToU8('plain text')],
  ['truncated gzip data', PAPRIKA_SOUP.slice(0, -15)],
  ['invalid JSON', gzipSync(strToU8('{"name":'))],
  ['JSON that is no object', encodePaprikaRecipe([1])],
  ['no content', encodePaprikaRecipe({ uid: 'C3' })],
  ['too much text', encodePaprikaRecipe({ directions: 'a'.repeat(50_001) })],
  ['too much data after decompression', gzipSync(strToU8(`{"name":"Soup"}${' '.repeat(MAX_ENTRY_BYTES)}`))],
])('an entry with %s fails alone', async (fault, bytes) => {
  const archive = await openRecipeArchive(
    buildZipFile('All.paprikarecipes', { 'Bad One.paprikarecipe': bytes, 'Soup.paprikarecipe': PAPRIKA_SOUP }),
  )

  await expect(archive.readEntry(0)).rejects.toMatchObject({ entryName: 'Bad One' })
  await expect(archive.readEntry(1)).resolves.toMatchObject({ externalId: 'paprika:A1' })
})

test.each([
  ['photo.jpg', 'unsupportedFile', Uint8Array.of(0xff, 0xd8, 0xff)],
  ['backup.json', 'unsupportedFile', strToU8('{"version":1}')],
  ['letter.docx', 'unsupportedFile', zipSync({ 'word/document.xml': strToU8('x') })],
  ['Recipes.zip', 'htmlExport', zipSync({ 'index.html': strToU8('x') })],
  ['Soup.html', 'htmlExport', strToU8('<!DOCTYPE html>')],
  ['cut.melarecipes', 'truncatedFile', zipSync({ 'Soup.melarecipe': MELA_SOUP }).slice(0, -10)],
  ['cut.melarecipe', 'truncatedFile', MELA_SOUP.slice(0, -3)],
  ['zero.melarecipes', 'truncatedFile', new Uint8Array(0)],
  ['empty.melarecipes', 'emptyArchive', zipSync({})],
])('%s is rejected with %p', async (name, code, bytes) => {
  await expect(openRecipeArchive(buildFile(name, bytes))).rejects.toMatchObject({ code })
})

test('a file over the size limit is rejected before it is read', async () => {
  const file = { name: 'All.melarecipes', size: MAX_FILE_BYTES + 1, readBytes: jest.fn() }

  await expect(openRecipeArchive(file)).rejects.toMatchObject({ code: 'fileTooLarge' })
  expect(file.readBytes).not.toHaveBeenCalled()
})

test('an archive with too many entries is rejected', async () => {
  const entries = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => [`${index}.melarecipe`, MELA_SOUP])
  const file = buildZipFile('All.melarecipes', Object.fromEntries(entries), { level: 0 })

  await expect(openRecipeArchive(file)).rejects.toMatchObject({ code: 'fileTooLarge' })
})

test('an archive with any damaged byte is read, or fails with a code or an entry name', async () => {
  const bytes = zipSync({ 'Soup.paprikarecipe': PAPRIKA_SOUP })
  const property = fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
    const result = await readFirstEntry(buildFile('All.paprikarecipes', bytes.with(index, value))).catch(error => error)

    expect(result.externalId ?? result.code ?? result.entryName).toEqual(expect.any(String))
  })

  await fc.assert(property, { seed: 7, numRuns: 500 })
})

test('a title of invisible characters is replaced by the file name', async () => {
  const { recipe } = await readMelaFields({ title: '\u200b', ingredients: '2 leeks' })

  expect(recipe.title).toBe('Stew')
})

test.each([
  ['compressedSize', 20],
  ['headerOffset', 42],
])('an entry whose %s exceeds the file causes no read beyond its end', async (fieldName, fieldOffset) => {
  const bytes = zipSync({ 'Soup.melarecipe': MELA_SOUP })
  viewDirectory(bytes).setUint32(fieldOffset, 100_000, true)
  const file = buildFile('All.melarecipes', bytes)

  await expect(readFirstEntry(file)).rejects.toMatchObject({ entryName: 'Soup' })
  expect(file.readBytes.mock.calls.filter(([offset, length]) => offset + length > file.size)).toEqual([])
})
