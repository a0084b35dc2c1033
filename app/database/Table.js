import { diffRecords, splitIntoBatches } from '../domain/records/recordLists'

const SQLITE_MAX_VARIABLE_NUMBER = 32766
const WRAPPER_TYPES = ['default', 'nullable', 'optional']
const SCALAR_TYPES = ['string', 'number', 'enum']

const BOOLEAN_CODEC = { encode: value => (value ? 1 : 0), decode: value => value === 1 }
// SQL NULL is cheaper to bind and store than the text 'null', and JSON.parse returns null for both.
const JSON_CODEC = { encode: value => (value === null ? null : JSON.stringify(value)), decode: JSON.parse }

function findCodec(fieldSchema) {
  if (WRAPPER_TYPES.includes(fieldSchema.type)) return findCodec(fieldSchema.unwrap())
  if (SCALAR_TYPES.includes(fieldSchema.type)) return null
  return fieldSchema.type === 'boolean' ? BOOLEAN_CODEC : JSON_CODEC
}

/**
 * Maps plain records to the rows of one table. Each field of the zod object `schema` is a column: a string or number
 * as it is, a boolean as 0 or 1, anything else as JSON. Names and clauses come from code; every value is bound.
 */
export class Table {
  #defaultValues = null

  constructor({ name, keyColumn = 'id', schema }) {
    this.name = name
    this.keyColumn = keyColumn
    this.schema = schema
    this.columns = Object.entries(schema.shape).map(([field, fieldSchema]) => ({
      field,
      codec: findCodec(fieldSchema),
    }))
    this.quotedColumns = this.columns.map(({ field }) => `"${field}"`)
    this.keyCondition = `${keyColumn} IN (SELECT value FROM json_each(?))`
  }

  /** By field. Computed at the first write, because a launch only reads. */
  get defaultValues() {
    const getDefault = ({ field }) => [field, this.schema.shape[field].safeParse(undefined).data ?? null]
    return (this.#defaultValues ??= Object.fromEntries(this.columns.map(getDefault)))
  }

  async selectRecords(connection, clause = 'ORDER BY rowid', parameters = []) {
    const rows = await connection.getAllAsync(`SELECT ${this.quotedColumns} FROM ${this.name} ${clause}`, parameters)
    for (const { field, codec } of this.columns) {
      if (codec) for (const row of rows) row[field] = codec.decode(row[field])
    }
    return rows
  }

  /**
   * Reads `fields` of all rows as one JSON text, which is faster for thousands of rows than converting each value.
   * A boolean field is not decoded.
   */
  async selectFields(connection, fields) {
    const members = this.columns
      .filter(({ field }) => fields.includes(field))
      .map(({ field, codec }) => `'${field}', ${codec ? `json("${field}")` : `"${field}"`}`)
    const source = `(SELECT * FROM ${this.name} ORDER BY rowid)`
    const sql = `SELECT json_group_array(json_object(${members})) AS text FROM ${source}`
    const [{ text }] = await connection.getAllAsync(sql, [])
    return JSON.parse(text)
  }

  selectByKeys(connection, keys, orderColumn = 'rowid') {
    return this.selectRecords(connection, `WHERE ${this.keyCondition} ORDER BY ${orderColumn}`, [JSON.stringify(keys)])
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
    await connection.runAsync(`DELETE FROM ${this.name} WHERE ${this.keyCondition}`, [JSON.stringify(keys)])
  }

  /** Writes and returns the difference between two arrays of immutable records. */
  async writeChanges(connection, records, savedRecords) {
    const difference = diffRecords(records, savedRecords, this.keyColumn)
    await this.deleteByKeys(connection, difference.removedKeys)
    await this.upsertRecords(connection, difference.changedRecords)
    return difference
  }

  /**
   * Changes the table from outside the store that mirrors it; the store follows when `transaction` commits.
   * `transformRecords(records)` is pure. The optional `keys` are those of all the records that it needs.
   * Resolves to the previous versions of the changed and removed records.
   */
  async updateRecords(transaction, transformRecords, keys) {
    const storedRecords = await (keys ? this.selectByKeys(transaction, keys) : this.selectRecords(transaction))
    const records = transformRecords(storedRecords)
    const difference = await this.writeChanges(transaction, records, storedRecords)
    transaction.tableUpdates.push({ table: this, difference, transformRecords })
    return diffRecords(storedRecords, records, this.keyColumn).changedRecords
  }

  serializeRecords(records) {
    const { defaultValues } = this
    const values = []
    for (const record of records) {
      for (const { field, codec } of this.columns) {
        const value = record[field] ?? defaultValues[field]
        values.push(codec ? codec.encode(value) : value)
      }
    }
    return values
  }
}
