import { createTaskQueue } from '../domain/records/createTaskQueue'
import { NewerSchemaError } from './databaseErrors'
import { FORMAT_VERSION, migrateDatabase } from './migrations/index'

/** Resolves to the `result` of `task(transaction)`, and the `tableUpdates` that Table.updateRecords has recorded. */
async function runInTransaction(connection, context, task) {
  const transaction = {
    execAsync: sql => connection.execAsync(sql),
    runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
    getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
    context,
    tableUpdates: [],
  }
  let result
  await connection.withTransactionAsync(async () => {
    result = await task(transaction)
  })
  return { result, tableUpdates: transaction.tableUpdates }
}

async function prepareConnection(connection, context) {
  const [{ user_version: storedVersion }] = await connection.getAllAsync('PRAGMA user_version', [])
  if (storedVersion > FORMAT_VERSION) throw new NewerSchemaError(storedVersion, FORMAT_VERSION)

  // PRAGMA foreign_keys has no effect inside a transaction.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = OFF')
  if (storedVersion < FORMAT_VERSION) {
    await runInTransaction(connection, context, transaction => migrateDatabase(transaction, storedVersion))
  }
  await connection.execAsync('PRAGMA foreign_keys = ON')
}

/**
 * Opens and migrates the database. `runQuery` and `runTransaction` share one queue, because any statement issued
 * during an expo-sqlite transaction would become part of that transaction. A listener of `subscribeToUpdates` receives
 * each update by Table.updateRecords after its commit and before the next task. `context` is `{ foodIndex, createId }`,
 * which migrations and entities receive through `transaction.context`.
 */
export async function connectDatabase(openDatabase, context) {
  const connection = await openDatabase()
  try {
    await prepareConnection(connection, context)
  } catch (error) {
    await connection.closeAsync()
    throw error
  }

  const enqueueTask = createTaskQueue()
  const updateListeners = []
  async function commitTask(task) {
    const { result, tableUpdates } = await runInTransaction(connection, context, task)
    for (const update of tableUpdates) updateListeners.forEach(listener => listener(update))
    return result
  }

  return {
    runQuery: task => enqueueTask(() => task(connection)),
    runTransaction: task => enqueueTask(() => commitTask(task)),
    subscribeToUpdates: listener => updateListeners.push(listener),
    close: () => enqueueTask(() => connection.closeAsync()),
  }
}
