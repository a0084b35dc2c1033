import { observableRef, runInAction } from 'mobx'

import { mergeUserData, readUserData } from '../../database/backupRepository'
import { classifyDatabaseError } from '../../database/databaseErrors'
import { createBackupFile, readBackupFile } from '../../domain/backup/backupFile'
import { callOptionalService } from '../core/callOptionalService'
import { importRecipeArchive } from './importRecipeArchive'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { reloadStores } from '../core/reloadStores'

/** Backup, restore and imports from other apps. One runs at a time. */
export class TransferStore {
  // 'backup', 'restore' or 'archive' while one runs, else null.
  activeTask = null
  // { completedCount, totalCount } during an archive import.
  progress = null
  // { task, result } or { task, error } until the user dismisses it.
  outcome = null
  #dependencies

  constructor({ services, database, i18n, foodIndex, messages, settings, recipes, annotations, shopping }) {
    this.#dependencies = { services, database, i18n, foodIndex, messages, settings, recipes, annotations, shopping }
    makeStoreObservable(this, { progress: observableRef, outcome: observableRef })
  }

  saveBackup() {
    const { services, database } = this.#dependencies
    return this.#runTask('backup', async () => {
      await services.fileSystem.shareFile(createBackupFile(await database.runQuery(readUserData), Date.now()))
    })
  }

  restoreBackup() {
    const { database } = this.#dependencies
    return this.#runFileTask('restore', async file => {
      const userData = await readBackupFile(file)
      return { recipeCount: await database.runTransaction(connection => mergeUserData(connection, userData)) }
    })
  }

  importArchive() {
    return this.#runFileTask('archive', file => importRecipeArchive(file, this.#dependencies, this.setProgress))
  }

  setProgress(progress) {
    this.progress = progress
  }

  dismissOutcome() {
    this.outcome = null
  }

  #runFileTask(task, processFile) {
    const { services, messages, settings, recipes, annotations, shopping } = this.#dependencies
    return this.#runTask(task, async () => {
      const file = await services.fileSystem.pickFile()
      if (file === null) return null
      try {
        return await processFile(file)
      } finally {
        await callOptionalService(() => file.close())
        await reloadStores([settings, recipes, annotations, shopping], messages)
      }
    })
  }

  async #runTask(task, computeResult) {
    if (this.activeTask !== null) return
    this.activeTask = task

    const outcome = await computeResult().then(
      result => (result ? { task, result } : null),
      error => ({ task, error: this.#describeError(task, error) }),
    )
    runInAction(() => {
      this.activeTask = null
      this.progress = null
      this.outcome = outcome
    })
  }

  #describeError(task, error) {
    if (this.#dependencies.i18n.exists(`transfer.errors.${error.code}`)) return error
    console.warn(`Transfer task ${task} failed:`, error)
    return { code: classifyDatabaseError(error) === 'diskFull' ? 'diskFull' : 'unknown' }
  }
}
