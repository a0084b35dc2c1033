import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const temporaryDirectories = []

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true })
})

/** Returns a database path in a directory that is removed after the current test. */
export function createTemporaryDatabasePath() {
  temporaryDirectories.push(mkdtempSync(join(tmpdir(), 'simmerfold-')))
  return join(temporaryDirectories.at(-1), 'test.db')
}

/** Fails each later statement for which `shouldFail(sql, statementIndex)` is true. The index counts from this call. */
export function failStatements(testDatabase, shouldFail) {
  let statementIndex = 0
  testDatabase.setInterceptor(sql => {
    if (shouldFail(sql, statementIndex++)) throw new Error('disk I/O error')
  })
}

export function failWrites(testDatabase) {
  failStatements(testDatabase, sql => sql === 'COMMIT')
}

/** Blocks the next statement that matches `pattern`, until the returned function is called. */
export function blockStatement(testDatabase, pattern) {
  let releaseStatement
  const releasePromise = new Promise(resolve => (releaseStatement = resolve))
  testDatabase.setInterceptor(sql => pattern.test(sql) && releasePromise)
  return releaseStatement
}

/** Returns the rows of every table, by table name. */
export function dumpDatabase({ engine }) {
  const tables = engine.all("SELECT name FROM sqlite_schema WHERE type = 'table'")
  return Object.fromEntries(tables.map(({ name }) => [name, engine.all(`SELECT * FROM ${name} ORDER BY 1, 2`)]))
}
