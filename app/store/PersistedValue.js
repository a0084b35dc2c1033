import { observableRef } from 'mobx'

import { readProperty, writeProperty } from '../database/propertyRepository'
import { createTaskQueue } from '../domain/collection/createTaskQueue'
import { makeStoreObservable } from './makeStoreObservable'

/**
 * An observable, immutable value that is mirrored in the database. A change shows at once and is written afterwards;
 * changes made during a write are coalesced into the next one. A failed write is reported to the user and reverts the
 * value, unless `revertsOnFailure` is false, in which case the next write includes the change.
 */
export class PersistedValue {
  value = null
  #savedValue = null
  #wasWriteSuccessful = true
  #enqueueTask = createTaskQueue()
  #options

  constructor({ database, messages }, { readValue, writeValue, revertsOnFailure = true }) {
    this.#options = { database, messages, readValue, writeValue, revertsOnFailure }
    makeStoreObservable(this, { value: observableRef })
  }

  loadValue() {
    return this.#enqueueTask(async () => {
      this.#savedValue = await this.#options.database.runQuery(this.#options.readValue)
      this.revertValue()
    })
  }

  /** Resolves to whether `value` was saved. */
  setValue(value) {
    this.value = value
    return this.#enqueueTask(async () => {
      if (this.value !== this.#savedValue) this.#wasWriteSuccessful = await this.#writeLatestValue()
      return this.#wasWriteSuccessful
    })
  }

  revertValue() {
    this.value = this.#savedValue
  }

  async #writeLatestValue() {
    const { database, messages, writeValue, revertsOnFailure } = this.#options
    const { value } = this
    try {
      await database.runTransaction(connection => writeValue(connection, value, this.#savedValue))
      this.#savedValue = value
      return true
    } catch (error) {
      if (revertsOnFailure) this.revertValue()
      messages.showWriteError(error)
      return false
    }
  }
}

/** Mirrors all rows of `table` as an array of records. */
export function persistTable(dependencies, table, options) {
  return new PersistedValue(dependencies, {
    readValue: connection => table.selectRecords(connection),
    writeValue: (connection, records, savedRecords) => table.writeChanges(connection, records, savedRecords),
    ...options,
  })
}

/** Mirrors one JSON value, which is null until it is first set. */
export function persistProperty(dependencies, name, options) {
  return new PersistedValue(dependencies, {
    readValue: connection => readProperty(connection, name),
    writeValue: (connection, value) => writeProperty(connection, name, value),
    ...options,
  })
}
