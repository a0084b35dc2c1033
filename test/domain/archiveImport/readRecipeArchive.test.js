import * as fc from 'fast-check'
import { gzipSync, strToU8, zipSync } from 'fflate'

import { MAX_ENTRY_COUNT, MAX_FILE_BYTES } from '../../../app/domain/archiveImport/archiveError'
import { createPickedFile } from '../../support/createPickedFile'
import { encodeJson, encodePaprikaRecipe, readAllEntries, readFirstEntry, SOUP_TEXT } from './archiveFixtures'

const PAPRIKA_SOUP = encodePaprikaRecipe({ uid: 'A1', name: 'Soup' })
const PAPRIKA_ARCHIVE = zipSync({ 'Soup.paprikarecipe': PAPRIKA_SOUP })
const MELA_SOUP = encodeJson({ id: 'a1', title: 'Soup', ingredients: '2 leeks', instructions: 'Simmer.' })
const OTHER_BYTES = strToU8('x')
const END_RECORD_SIZE = 22

const readZip = (files, options) => readAllEntries(createPickedFile('export.zip', zipSync(files, options)))

function getDirectoryOffset(bytes) {
  return new DataView(bytes.buffer).getUint32(bytes.length - END_RECORD_SIZE + 16, true)
}

// As `zip -fz` writes it: the directory's offset is only in a ZIP64 end record, which a locator points to.
function addZip64EndRecord(bytes) {
  const recordOffset = bytes.length - END_RECORD_SIZE
  const directoryOffset = getDirectoryOffset(bytes)
  const record = [0x06064b50, 44, 0, 0, 0, 0, 1, 0, 1, 0, recordOffset - directoryOffset, 0, directoryOffset, 0]
  const locator = [0x07064b50, 0, recordOffset, 0, 1]
  const zip64Bytes = new Uint8Array(Uint32Array.from([...record, ...locator]).buffer)
  return Uint8Array.from([
    ...bytes.slice(0, recordOffset),
    ...zip64Bytes,
    ...bytes.slice(recordOffset).fill(0xff, 16, 20),
  ])
}

test.each([
  ['All.paprikarecipes', PAPRIKA_ARCHIVE, 'paprika:A1'],
  ['Soup.paprikarecipe', PAPRIKA_SOUP, 'paprika:A1'],
  ['All.melarecipes', zipSync({ 'Soup.melarecipe': MELA_SOUP }, { level: 0 }), 'mela:a1'],
  ['Soup.melarecipe', MELA_SOUP, 'mela:a1'],
  ['renamed-paprika.bin', PAPRIKA_SOUP, 'paprika:A1'],
  ['renamed-mela.bin', MELA_SOUP, 'mela:a1'],
  ['deflated-wrapper.zip', zipSync({ 'All.paprikarecipes': PAPRIKA_ARCHIVE }), 'paprika:A1'],
  ['stored-wrapper.zip', zipSync({ 'All.paprikarecipes': PAPRIKA_ARCHIVE }, { level: 0 }), 'paprika:A1'],
  ['zip64.zip', addZip64EndRecord(PAPRIKA_ARCHIVE), 'paprika:A1'],
])('%s is read', async (name, bytes, externalId) => {
  expect(await readFirstEntry(name, bytes)).toMatchObject({ externalId, recipe: { title: 'Soup' } })
})

test('an entry whose offset is in a ZIP64 field is read', async () => {
  const bytes = zipSync({ 'Soup.melarecipe': [MELA_SOUP, { extra: { 2: new Uint8Array(8) } }] })
  const record = new DataView(bytes.buffer, getDirectoryOffset(bytes))
  // fflate writes no ZIP64 field, so the placeholder offset and the field id are set afterwards.
  record.setUint32(42, 0xffffffff, true)
  record.setUint16(46 + 'Soup.melarecipe'.length, 1, true)

  expect((await readFirstEntry('All.melarecipes', bytes)).externalId).toBe('mela:a1')
})

test('directories and hidden files are neither recipes nor omissions', async () => {
  const result = await readZip({
    Recipes: { 'Soup.paprikarecipe': PAPRIKA_SOUP, '.DS_Store': OTHER_BYTES, 'Thumbs.db': OTHER_BYTES },
    '__MACOSX/Recipes/._Soup.paprikarecipe': OTHER_BYTES,
  })

  expect(result).toMatchObject({ entries: [{}], omissions: [] })
})

test('everything that is left out is named with its reason', async () => {
  const { omissions } = await readZip({
    'Tart.melarecipe': encodeJson({ title: 'Tart', images: ['AQID', 'BAUG'] }),
    'Pie.json': encodeJson({ '@type': 'Recipe', name: 'Pie', image: 'https://example.com/pie.jpg' }),
    'Epic.melarecipe': encodeJson({ title: 'Epic', instructions: 'a'.repeat(50_001) }),
    'README.md': strToU8('# Our recipes\n\nCollected over the years.'),
    'Käse.txt': Uint8Array.of(0x4b, 0xe4, 0x73, 0x65),
    'more.zip': zipSync({ 'Cake.pdf': OTHER_BYTES }),
  })

  expect(omissions).toEqual([
    { reason: 'extraPhotos', name: 'Tart' },
    { reason: 'linkedPhoto', name: 'Pie' },
    { reason: 'textTooLong', name: 'Epic' },
    { reason: 'noRecipeInText', name: 'README.md' },
    { reason: 'textEncoding', name: 'Käse.txt' },
    { reason: 'unsupportedFile', name: 'more.zip/Cake.pdf' },
  ])
})

test.each([
  ['no gzip data', strToU8('plain text')],
  ['truncated gzip data', PAPRIKA_SOUP.slice(0, -15)],
  ['invalid JSON', gzipSync(strToU8('{"name":'))],
  ['JSON that is no object', encodePaprikaRecipe([1])],
  ['no content', encodePaprikaRecipe({ uid: 'C3' })],
])('an entry with %s fails alone', async (_, bytes) => {
  const { entries, omissions } = await readZip({ 'Bad.paprikarecipe': bytes, 'Soup.paprikarecipe': PAPRIKA_SOUP })

  expect([entries, omissions]).toMatchObject([[{ externalId: 'paprika:A1' }], [{ reason: 'truncatedFile' }]])
})

test.each([
  ['photo.jpg', 'unsupportedFile', Uint8Array.of(0xff, 0xd8, 0xff)],
  ['package.json', 'unsupportedFile', encodeJson({ name: 'tool', version: 1 })],
  ['post.json', 'unsupportedFile', encodeJson({ id: 7, title: 'Holiday', text: 'We went away.' })],
  ['other-app.json', 'unsupportedFile', encodeJson({ title: 'Soup', ingredients: ['2 leeks'], steps: ['Simmer.'] })],
  ['letter.docx', 'unsupportedFile', zipSync({ 'word/document.xml': OTHER_BYTES })],
  ['letter.txt', 'noRecipeInText', strToU8('Dear all,\nthe weather here is lovely and we are well.')],
  ['website.zip', 'unsupportedFile', zipSync({ 'index.html': OTHER_BYTES, 'about.html': OTHER_BYTES })],
  ['Soup.html', 'unsupportedFile', strToU8('<!DOCTYPE html>')],
  ['Recipes.zip', 'htmlExport', zipSync({ 'index.html': OTHER_BYTES, 'Recipes/Soup.html': OTHER_BYTES })],
  ['backup.zip', 'backupFile', zipSync({ 'simmerfold-backup.json': OTHER_BYTES })],
  ['cut.melarecipes', 'truncatedFile', zipSync({ 'Soup.melarecipe': MELA_SOUP }).slice(0, -10)],
  ['cut.melarecipe', 'truncatedFile', MELA_SOUP.slice(0, -3)],
  ['zero.melarecipes', 'truncatedFile', new Uint8Array(0)],
  ['empty.melarecipes', 'emptyArchive', zipSync({})],
  ['deep.zip', 'unsupportedFile', [1, 2, 3].reduce(bytes => zipSync({ 'inner.zip': bytes }), PAPRIKA_ARCHIVE)],
])('%s is rejected with %p', async (name, code, bytes) => {
  await expect(readFirstEntry(name, bytes)).rejects.toMatchObject({ code })
})

test('a photo that shares the name of a recipe file belongs to it', async () => {
  const result = await readZip({ 'Soup.txt': strToU8(SOUP_TEXT), 'Soup.JPG': Uint8Array.of(1, 2) })

  expect(result).toMatchObject({ entries: [{ photo: [1, 2] }], omissions: [] })
})

test('a file over the size limit is rejected before it is read', async () => {
  const file = { name: 'All.melarecipes', size: MAX_FILE_BYTES + 1, readBytes: jest.fn() }

  await expect(readAllEntries(file)).rejects.toMatchObject({ code: 'fileTooLarge' })
  expect(file.readBytes).not.toHaveBeenCalled()
})

test('an archive with too many entries is rejected', async () => {
  const files = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) => [`${index}.melarecipe`, OTHER_BYTES])

  await expect(readZip(Object.fromEntries(files), { level: 0 })).rejects.toMatchObject({ code: 'fileTooLarge' })
})

test('an entry that does not match its checksum is not imported', async () => {
  const bytes = zipSync({ 'Soup.melarecipe': MELA_SOUP }, { level: 0 })
  bytes[String.fromCharCode(...bytes).indexOf('2 leeks')] = '7'.charCodeAt(0)

  await expect(readFirstEntry('All.melarecipes', bytes)).rejects.toMatchObject({ code: 'truncatedFile' })
})

test('an archive with any damaged byte is read, or fails with a code', async () => {
  const property = fc.asyncProperty(fc.nat(PAPRIKA_ARCHIVE.length - 1), fc.nat(255), async (index, value) => {
    const bytes = PAPRIKA_ARCHIVE.slice().fill(value, index, index + 1)

    const result = await readFirstEntry('All.paprikarecipes', bytes).catch(error => error)

    expect(typeof (result.externalId ?? result.code)).toBe('string')
  })

  await fc.assert(property, { seed: 7, numRuns: 500 })
})

test.each([
  ['compressedSize', 20],
  ['headerOffset', 42],
])('an entry whose %s exceeds the file causes no read beyond its end', async (_, fieldOffset) => {
  const bytes = zipSync({ 'Soup.melarecipe': MELA_SOUP })
  new DataView(bytes.buffer).setUint32(getDirectoryOffset(bytes) + fieldOffset, 100_000, true)
  const file = createPickedFile('All.melarecipes', bytes)
  file.readBytes = jest.fn(file.readBytes)

  await expect(readAllEntries(file)).rejects.toMatchObject({ code: 'truncatedFile' })
  expect(file.readBytes.mock.calls.filter(([offset, length]) => offset + length > file.size)).toEqual([])
})
