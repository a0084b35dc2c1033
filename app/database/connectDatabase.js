import { createTaskQueue } from '../domain/records/createTaskQueue'
import { NewerSchemaError } from './databaseErrors'
import { MIGRATIONS } from './migrations'

async function prepareConnection(connection) {
  const [{ user_version: schemaVersion }] = await connection.getAllAsync('PRAGMA user_version', [])
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion, MIGRATIONS.length)

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000')
  for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    )
  }
}

async function runInTransaction(connection, task) {
  let result
  await connection.withTransactionAsync(async () => {
    result = await task(connection)
  })
  return result
}

/**
 * Opens and migrates the database. `runQuery` and `runTransaction` pass the connection to a task. Both share one
 * queue, because any statement issued during an expo-sqlite transaction would become part of that transaction.
 */
export async function connectDatabase(openDatabase) {
  const connection = await openDatabase()
  try {
    await prepareConnection(connection)
  } catch (error) {
    await connection.closeAsync()
    throw error
  }

  const enqueueTask = createTaskQueue()
  return {
    runQuery: task => enqueueTask(() => task(connection)),
    runTransaction: task => enqueueTask(() => runInTransaction(connection, task)),
    close: () => enqueueTask(() => connection.closeAsync()),
  }
}
