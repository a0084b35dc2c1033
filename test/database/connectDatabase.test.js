import { connectDatabase } from '../../app/database/connectDatabase'
import { readProperty, writeProperty } from '../../app/database/propertyRepository'
import { createTestDatabase } from '../support/createTestDatabase'
import { dumpDatabase, failWrites } from '../support/databaseFaults'

const connectTestDatabase = (testDatabase = createTestDatabase()) => connectDatabase(() => testDatabase.connection)

test('foreign keys are enforced', async () => {
  const testDatabase = createTestDatabase()
  testDatabase.engine.exec('PRAGMA foreign_keys = OFF')

  await connectTestDatabase(testDatabase)

  expect(testDatabase.engine.get('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 })
})

test('a failed migration leaves neither tables nor a version', async () => {
  const testDatabase = createTestDatabase()
  failWrites(testDatabase)

  await expect(connectTestDatabase(testDatabase)).rejects.toThrow('disk I/O error')

  expect(dumpDatabase(testDatabase)).toEqual({})
  expect(testDatabase.engine.get('PRAGMA user_version')).toEqual({ user_version: 0 })
})

test('a newer schema is closed after only its version was read', async () => {
  const testDatabase = createTestDatabase()
  testDatabase.engine.exec('PRAGMA user_version = 99')
  jest.spyOn(testDatabase.connection, 'closeAsync')

  await expect(connectTestDatabase(testDatabase)).rejects.toThrow('user_version 99')

  expect(testDatabase.statements).toEqual(['PRAGMA user_version'])
  expect(testDatabase.connection.closeAsync).toHaveBeenCalledTimes(1)
})

test('a transaction resolves to the result of its task', async () => {
  const database = await connectTestDatabase()

  expect(await database.runTransaction(async () => 7)).toBe(7)
})

test('a rollback does not affect a concurrent transaction', async () => {
  const database = await connectTestDatabase()
  const readValue = name => database.runQuery(connection => readProperty(connection, name))

  await Promise.allSettled([
    database.runTransaction(async connection => {
      await writeProperty(connection, 'first', 1)
      throw new Error('Task failed')
    }),
    database.runTransaction(connection => writeProperty(connection, 'second', 2)),
  ])

  expect([await readValue('first'), await readValue('second')]).toEqual([null, 2])
})
