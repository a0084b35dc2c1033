import { connectDatabase } from '../../app/database/connectDatabase'
import { migrateDatabase } from '../../app/database/migrations/version2'
import { dumpDatabase } from '../support/databaseFaults'
import { openFixtureDatabase } from '../support/fixtureFiles'

jest.mock('../../app/database/migrations/version2', () => ({
  migrateDatabase: jest.fn(),
  migrateDraft: draft => draft,
}))

const REBUILD_RECIPE_TABLE = `
  CREATE TABLE newRecipe (id TEXT PRIMARY KEY, title TEXT);
  INSERT INTO newRecipe SELECT id, title FROM recipe;
  DROP TABLE recipe;
  ALTER TABLE newRecipe RENAME TO recipe`
let testDatabase

beforeEach(() => {
  testDatabase = openFixtureDatabase('database-v1.db')
  testDatabase.engine.exec('PRAGMA foreign_keys = ON')
})

function connectWithMigration(sql) {
  migrateDatabase.mockImplementation(transaction => transaction.execAsync(sql))
  return connectDatabase(() => testDatabase.connection)
}

test('a migration that rebuilds the recipe table keeps the ingredients and steps', async () => {
  const { ingredient, step } = dumpDatabase(testDatabase)

  await connectWithMigration(REBUILD_RECIPE_TABLE)

  expect(dumpDatabase(testDatabase)).toMatchObject({ ingredient, step })
})

test('a migration that violates a foreign key is rolled back', async () => {
  const initialDump = dumpDatabase(testDatabase)

  await expect(connectWithMigration('DELETE FROM recipe')).rejects.toThrow('foreign_key_check')

  expect(dumpDatabase(testDatabase)).toEqual(initialDump)
})
