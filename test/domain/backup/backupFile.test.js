import { createBackupFile, readBackupFile } from '../../../app/domain/backup/backupFile'
import { USER_STEW } from '../../support/recipeBuilders'
import { START_TIME_MS } from '../../support/startTime'
import { buildFile } from '../archiveImport/archiveFixtures'

const NOTE = { recipeId: 'stew', text: 'Daha az tuz 🧂', updatedAt: 1 }
const USER_DATA = {
  recipes: [USER_STEW],
  favorites: [],
  notes: [NOTE],
  shoppingItems: [],
  aislePreferences: [],
  settings: [],
}
const BACKUP_TEXT = createBackupFile(USER_DATA, START_TIME_MS).text

const readText = text => readBackupFile(buildFile('backup.json', Buffer.from(text)))
const readChangedBackup = changes => readText(JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes }))
const changeRecipe = changes => ({ recipes: [{ ...USER_STEW, ...changes }] })
const changeIngredient = changes => changeRecipe({ ingredients: [{ ...USER_STEW.ingredients[0], ...changes }] })

test('the file name has the date of the backup', () => {
  expect(createBackupFile(USER_DATA, START_TIME_MS).fileName).toBe('simmerfold-backup-2027-01-15.json')
})

test('a byte order mark and a trailing line break are accepted', async () => {
  expect((await readText(`\ufeff${BACKUP_TEXT}\r\n`)).notes).toEqual([NOTE])
})

test.each([
  ['an empty file', 'notBackup', ''],
  ['plain text', 'notBackup', 'Dear diary'],
  ['JSON null', 'notBackup', 'null'],
  ['other JSON', 'notBackup', '{"recipes":[]}'],
  ['a truncated backup', 'truncatedBackup', BACKUP_TEXT.slice(0, -1)],
  ['a later version', 'newerBackup', '{"format":"simmerfold-backup","version":2}'],
])('%s is rejected as %s', async (_, code, text) => {
  await expect(readText(text)).rejects.toMatchObject({ code })
})

test('an oversized file is rejected before it is read', async () => {
  const file = { size: 100 * 1024 * 1024 + 1, readBytes: jest.fn() }

  await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'backupTooLarge' })
  expect(file.readBytes).not.toHaveBeenCalled()
})

test.each([
  ['version', { version: null }],
  ['favorites', { favorites: null }],
  ['notes', { notes: [NOTE, NOTE] }],
  ['notes.0.updatedAt', { notes: [{ ...NOTE, updatedAt: 'today' }] }],
  ['recipes.0.source', changeRecipe({ source: 'builtin' })],
  ['recipes.0.baseYield', changeRecipe({ baseYield: 0 })],
  ['recipes.0.title.tr', changeRecipe({ title: { en: 'Stew', de: 'Stew' } })],
  ['recipes.0.ingredients.0.unit', changeIngredient({ unit: 'bucket' })],
  ['recipes.0.ingredients.0', changeIngredient({ unit: null })],
])('an invalid %s is rejected with its path', async (fieldPath, changes) => {
  await expect(readChangedBackup(changes)).rejects.toMatchObject({ code: 'invalidBackup', fieldPath })
})
