import sqlite from 'node-sqlite3-wasm'

/**
 * Real SQLite behind the part of expo-sqlite's API that the app uses. The data survives `closeAsync`, as a file does.
 * `statements` records the SQL of each call that would cross to native code on a phone.
 */
export function createTestDatabase(filePath) {
  const engine = new sqlite.Database(filePath)
  const statements = []
  let interceptStatement = null

  async function runStatement(method, sql, parameters) {
    statements.push(sql)
    await interceptStatement?.(sql)
    return engine[method](sql, parameters)
  }

  const connection = {
    execAsync: sql => runStatement('exec', sql),
    runAsync: (sql, parameters) => runStatement('run', sql, parameters),
    getAllAsync: (sql, parameters) => runStatement('all', sql, parameters),
    closeAsync: async () => {},
    async withTransactionAsync(task) {
      await connection.execAsync('BEGIN')
      try {
        await task()
        await connection.execAsync('COMMIT')
      } catch (error) {
        if (engine.inTransaction) engine.exec('ROLLBACK')
        throw error
      }
    },
  }

  return {
    engine,
    connection,
    statements,
    /** `interceptor(sql)` runs before each statement, and can delay it or throw. Null removes it. */
    setInterceptor: interceptor => (interceptStatement = interceptor),
  }
}
