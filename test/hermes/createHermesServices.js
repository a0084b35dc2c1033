import { createFakeServices } from '../support/createFakeServices'

// scripts/testOnHermes.mjs defines both.
const { catalogSeedText, initSqlJs } = globalThis

/** SQLite compiled to JavaScript, behind the part of expo-sqlite's API that the app uses. */
async function openDatabase() {
  const { Database } = await initSqlJs()
  const engine = new Database()
  return {
    execAsync: async sql => engine.exec(sql),
    runAsync: async (sql, parameters) => ({ changes: engine.run(sql, parameters).getRowsModified() }),
    closeAsync: async () => engine.close(),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { values: [] }] = engine.exec(sql, parameters)
      return values.map(row => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
    },
    async withTransactionAsync(task) {
      engine.exec('BEGIN')
      try {
        await task()
        engine.exec('COMMIT')
      } catch (error) {
        engine.exec('ROLLBACK')
        throw error
      }
    },
  }
}

export function createHermesServices() {
  return { ...createFakeServices(), openDatabase, readCatalogSeed: async () => catalogSeedText }
}
