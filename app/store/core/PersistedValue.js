import { observableRef, runInAction } from 'mobx'

import { readProperty, writeProperty } from '../../database/propertyRepository'
import { createTaskQueue } from '../../domain/records/createTaskQueue'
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

  /** A change made during the read is written first, and the value is then read again. */
  async loadValue() {
    const { database, readValue } = this.#options
    const initialValue = this.value
    const isLoaded = await this.#enqueueTask(async () => {
      const storedValue = await database.runQuery(readValue)
      const isUnchanged = this.value === initialValue
      if (isUnchanged) this.#applySavedValue(storedValue)
      return isUnchanged
    })
    if (!isLoaded) await this.loadValue()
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
   * Saves `value` within another store's transaction, and shows it only once that has committed.
   * `runTransaction(task)` must run `task(connection)` in the transaction and resolve to whether it committed.
   */
  commitValue(value, runTransaction) {
    return this.#enqueueTask(async () => {
      const isSaved = await runTransaction(connection => this.#options.writeValue(connection, value, this.#savedValue))
      if (isSaved) this.#applySavedValue(value)
      return isSaved
    })
  }

  #applySavedValue(savedValue) {
    this.#savedValue = savedValue
    runInAction(() => (this.value = savedValue))
  }

  async #writeLatestValue() {
    const { database, messages, writeValue, revertsOnFailure } = this.#options
    const { value } = this
    try {
      await database.runTransaction(connection => writeValue(connection, value, this.#savedValue))
      this.#savedValue = value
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
