import { observableRef, runInAction } from 'mobx'

import { readProperty, writeProperty } from '../../database/propertyRepository'
import { propertyTable } from '../../database/tables'
import { createTaskQueue } from '../../domain/records/createTaskQueue'
import { applyDifference } from '../../domain/records/recordLists'
import { makeStoreObservable } from './makeStoreObservable'

/**
 * An observable, immutable value that is mirrored in the database. A change shows at once and is written afterwards;
 * changes made during a write are coalesced into the next one. A failed write is reported to the user and reverts the
 * value, unless `revertsOnFailure` is false, in which case the next write includes the change.
 */
class PersistedValue {
  value = null
  #savedValue = null
  #wasWriteSuccessful = true
  #enqueueTask = createTaskQueue()
  #options

  constructor({ database, messages }, { readValue, writeValue, revertsOnFailure = true }) {
    this.#options = { database, messages, readValue, writeValue, revertsOnFailure }
    makeStoreObservable(this, { value: observableRef })
  }

  async loadValue() {
    const { database, readValue } = this.#options
    this.#applySavedValue(await database.runQuery(readValue))
  }

  /** Resolves to whether `value` was saved. */
  setValue(value) {
    this.value = value
    return this.#enqueueTask(async () => {
      if (this.value !== this.#savedValue) this.#wasWriteSuccessful = await this.#writeLatestValue()
      return this.#wasWriteSuccessful
    })
  }

  /**
   * Follows what other transactions, such as a restore, do to `table`. An unsaved value undergoes the same
   * transformation, so that neither change overwrites the other. `mapRecords(value, transformRecords)` must return
   * `value` with its records of `table` transformed.
   */
  followTable(table, mapRecords) {
    this.#options.database.subscribeToUpdates(update => {
      if (update.table !== table) return
      const applyUpdate = records => applyDifference(records, update.difference, table.keyColumn)
      const savedValue = mapRecords(this.#savedValue, applyUpdate)
      const isSaved = this.value === this.#savedValue
      this.#applySavedValue(savedValue, isSaved ? savedValue : mapRecords(this.value, update.transformRecords))
    })
  }

  #applySavedValue(savedValue, value = savedValue) {
    this.#savedValue = savedValue
    runInAction(() => (this.value = value))
  }

  async #writeLatestValue() {
    const { database, messages, writeValue, revertsOnFailure } = this.#options
    try {
      this.#savedValue = await database.runTransaction(async transaction => {
        // Read only now, because a transaction ahead in the queue can change it.
        const { value } = this
        await writeValue(transaction, value, this.#savedValue)
        return value
      })
      return true
    } catch (error) {
      if (revertsOnFailure) this.#applySavedValue(this.#savedValue)
      messages.showWriteError(error)
      return false
    }
  }
}

/** Mirrors all rows of `table` as an array of records. */
export function persistTable(dependencies, table, options) {
  const persistedValue = new PersistedValue(dependencies, {
    readValue: connection => table.selectRecords(connection),
    writeValue: (connection, records, savedRecords) => table.writeChanges(connection, records, savedRecords),
    ...options,
  })
  persistedValue.followTable(table, (records, transformRecords) => transformRecords(records))
  return persistedValue
}

/** Mirrors tables that change together, as an object with an array of records for each key of `tablesByField`. */
export function persistTables(dependencies, tablesByField) {
  const tableEntries = Object.entries(tablesByField)
  const persistedValue = new PersistedValue(dependencies, {
    async readValue(connection) {
      const value = {}
      for (const [field, table] of tableEntries) value[field] = await table.selectRecords(connection)
      return value
    },
    async writeValue(connection, value, savedValue) {
      for (const [field, table] of tableEntries) await table.writeChanges(connection, value[field], savedValue[field])
    },
  })
  for (const [field, table] of tableEntries) {
    persistedValue.followTable(table, (value, transformRecords) => ({
      ...value,
      [field]: transformRecords(value[field]),
    }))
  }
  return persistedValue
}

/** Mirrors one JSON value of this device, which is null until it is first set and is not backed up. */
export function persistProperty(dependencies, name, options) {
  const persistedValue = new PersistedValue(dependencies, {
    readValue: connection => readProperty(connection, name),
    writeValue: (connection, value) => writeProperty(connection, name, value),
    ...options,
  })
  const findValue = properties => properties.find(property => property.name === name)?.value ?? null
  persistedValue.followTable(propertyTable, (value, transformRecords) => findValue(transformRecords([{ name, value }])))
  return persistedValue
}
