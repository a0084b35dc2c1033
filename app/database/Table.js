import { diffRecords, splitIntoBatches } from '../domain/records/recordLists'

const SQLITE_MAX_VARIABLE_NUMBER = 32766

// SQL NULL is cheaper to bind and store than the text 'null', and JSON.parse returns null for both.
const serializeJson = value => (value === null ? null : JSON.stringify(value))

/**
 * Maps plain records to the rows of one table. `columns` hold strings and numbers as they are.
 * Names and clauses come from the repositories; every value is bound as a parameter.
 */
export class Table {
  constructor({ name, keyColumn = 'id', columns, jsonColumns = [], booleanColumns = [] }) {
    this.name = name
    this.keyColumn = keyColumn
    this.columns = columns
    this.jsonColumns = jsonColumns
    this.booleanColumns = booleanColumns
    this.quotedColumns = [...columns, ...jsonColumns, ...booleanColumns].map(column => `"${column}"`)
  }

  async selectRecords(connection, clause = 'ORDER BY rowid', parameters = []) {
    const rows = await connection.getAllAsync(`SELECT ${this.quotedColumns} FROM ${this.name} ${clause}`, parameters)
    for (const row of rows) {
      for (const column of this.jsonColumns) row[column] = JSON.parse(row[column])
      for (const column of this.booleanColumns) row[column] = row[column] === 1
    }
    return rows
  }

  async insertRecords(connection, records, conflictClause = '') {
    const placeholders = `(${this.quotedColumns.map(() => '?')})`
    const batchSize = Math.floor(SQLITE_MAX_VARIABLE_NUMBER / this.quotedColumns.length)
    for (const batch of splitIntoBatches(records, batchSize)) {
      await connection.runAsync(
        `INSERT INTO ${this.name} (${this.quotedColumns}) VALUES ${batch.map(() => placeholders)} ${conflictClause}`,
        this.serializeRecords(batch),
      )
    }
  }

  // INSERT OR REPLACE would delete the old row first and cascade into the rows that reference it.
  upsertRecords(connection, records) {
    const assignments = this.quotedColumns.map(column => `${column} = excluded.${column}`)
    return this.insertRecords(connection, records, `ON CONFLICT DO UPDATE SET ${assignments}`)
  }

  async deleteByKeys(connection, keys) {
    if (keys.length === 0) return
    const sql = `DELETE FROM ${this.name} WHERE ${this.keyColumn} IN (SELECT value FROM json_each(?))`
    await connection.runAsync(sql, [JSON.stringify(keys)])
  }

  /** Writes the difference between two arrays of immutable records: a changed record is a different object. */
  async writeChanges(connection, records, savedRecords) {
    const { changedRecords, removedKeys } = diffRecords(records, savedRecords, this.keyColumn)
    await this.deleteByKeys(connection, removedKeys)
    await this.upsertRecords(connection, changedRecords)
  }

  serializeRecords(records) {
    const values = []
    for (const record of records) {
      for (const column of this.columns) values.push(record[column] ?? null)
      for (const column of this.jsonColumns) values.push(serializeJson(record[column] ?? null))
      for (const column of this.booleanColumns) values.push(record[column] ? 1 : 0)
    }
    return values
  }
}
