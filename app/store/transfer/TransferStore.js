import { observableRef, runInAction } from 'mobx'

import { describeBackupFile } from '../../domain/backup/createBackupWriter'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { importRecipeArchive } from './importRecipeArchive'
import { isDiskFullError } from './isDiskFullError'
import { restoreBackup } from './restoreBackup'
import { writeBackup } from './writeBackup'

/** Backup, restore and imports from other apps. One runs at a time. */
export class TransferStore {
  // 'backup', 'share', 'restore' or 'archive' while one runs, else null.
  activeTask = null
  // { completedCount, totalCount } once the size of the task is known.
  progress = null
  // { task, result } or { task, error } until the user dismisses it.
  outcome = null
  #dependencies

  constructor({ services, database, i18n, foodIndex, messages, settings, photos, recipes }) {
    this.#dependencies = { services, database, i18n, foodIndex, messages, settings, photos, recipes }
    makeStoreObservable(this, { progress: observableRef, outcome: observableRef })
  }

  /** Writes a backup into a directory that the user picks. */
  saveBackup() {
    return this.#runTask('backup', async () => {
      const file = this.#createBackupFile()
      const isSaved = await this.#dependencies.services.fileSystem.saveFile(file)
      return isSaved ? { fileName: file.fileName } : null
    })
  }

  shareBackup() {
    return this.#runTask('share', async () => {
      await this.#dependencies.services.fileSystem.shareFile(this.#createBackupFile())
    })
  }

  restoreBackup() {
    return this.#processPickedFile('restore', file => restoreBackup(file, this.#getBackupOptions()))
  }

  importArchive() {
    return this.#processPickedFile('archive', file => importRecipeArchive(file, this.#dependencies, this.setProgress))
  }

  setProgress(progress) {
    this.progress = progress
  }

  dismissOutcome() {
    this.outcome = null
  }

  #getBackupOptions() {
    const { services, database } = this.#dependencies
    return {
      database,
      photoFiles: services.photoFiles,
      catalogHash: services.catalogHash,
      reportProgress: this.setProgress,
    }
  }

  #createBackupFile() {
    const { settings, photos } = this.#dependencies
    const options = { ...this.#getBackupOptions(), settingRecords: settings.records }
    const writeContent = writeBytes => photos.runFileTask(() => writeBackup(writeBytes, options))
    return { ...describeBackupFile(Date.now()), writeContent }
  }

  #processPickedFile(task, processFile) {
    const { services, messages, photos, recipes } = this.#dependencies
    return this.#runTask(task, async () => {
      const file = await services.fileSystem.pickFile()
      if (file === null) return null
      try {
        return await photos.runFileTask(() => processFile(file))
      } finally {
        await callOptionalService(() => file.close())
        await messages.reportFailure('errors.read', recipes.loadState)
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
    return { code: isDiskFullError(error) ? 'diskFull' : 'unknown' }
  }
}
