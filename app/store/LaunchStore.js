import { observableRef, runInAction } from 'mobx'

import { classifyDatabaseError } from '../database/databaseErrors'
import { createTaskQueue } from '../domain/records/createTaskQueue'
import { createDefaultSettings } from '../domain/settings/settingsSchema'
import { createI18n } from '../i18n/createI18n'
import { callOptionalService } from './core/callOptionalService'
import { createStores } from './createStores'
import { makeStoreObservable } from './core/makeStoreObservable'

// Shared by all instances: when Android recreates the activity, the old connection closes before the new one opens.
const enqueueTask = createTaskQueue()

/** Creates the other stores, and holds the cause if that fails. */
export class LaunchStore {
  i18n = createI18n('en')
  stores = null
  errorCode = null
  #services

  constructor(services) {
    this.#services = services
    makeStoreObservable(this, { i18n: false, stores: observableRef })
  }

  launchApp() {
    return enqueueTask(async () => {
      if (this.stores) return
      try {
        const stores = await createStores(this.#services, this.i18n)
        runInAction(() => Object.assign(this, { stores, errorCode: null }))
      } catch (error) {
        console.warn('Launch failed:', error)
        const locale = await callOptionalService(() => this.#services.device.getLocale())
        await this.i18n.changeLanguage(createDefaultSettings(locale).language)
        runInAction(() => (this.errorCode = classifyDatabaseError(error)))
      }
    })
  }

  closeApp() {
    return enqueueTask(async () => {
      const { stores } = this
      runInAction(() => (this.stores = null))
      await stores?.disposeStores()
    })
  }

  shareDatabaseFile() {
    return callOptionalService(() => this.#services.fileSystem.shareDatabaseFile())
  }

  /** Keeps the damaged file under another name and launches with a new database. */
  replaceDamagedDatabase() {
    enqueueTask(() => this.stores ?? callOptionalService(() => this.#services.fileSystem.renameCorruptDatabase()))
    return this.launchApp()
  }
}
