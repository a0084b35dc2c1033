import { autorun, computed } from 'mobx'

import { settingEntity } from '../../database/entities/setting'
import { indexRecords } from '../../domain/records/recordLists'
import { UNEDITED_TIME, upsertVersions } from '../../domain/records/versioning'
import { createDefaultSettings } from '../../domain/settings/settingsSchema'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

const createRecords = values =>
  Object.entries(values).map(([name, value]) => ({ name, value, updatedAt: UNEDITED_TIME }))

export class SettingsStore {
  #dependencies
  #storedRecords
  #defaultRecords

  constructor({ services, database, i18n, messages }) {
    this.#dependencies = { services, i18n }
    this.#storedRecords = persistTable({ database, messages }, settingEntity)
    makeStoreObservable(this, { values: computed({ keepAlive: true }) })
  }

  async loadState() {
    const locale = await callOptionalService(() => this.#dependencies.services.device.getLocale())
    this.#defaultRecords = createRecords(createDefaultSettings(locale))
    await this.#storedRecords.loadValue()
  }

  startEffects() {
    return [autorun(() => this.#dependencies.i18n.changeLanguage(this.language))]
  }

  /** A record for every setting. Only those that the user has changed are stored; the others follow the device. */
  get records() {
    return [...indexRecords([...this.#defaultRecords, ...this.#storedRecords.value], 'name').values()]
  }

  get values() {
    return Object.fromEntries(this.records.map(({ name, value }) => [name, value]))
  }

  get language() {
    return this.values.language
  }

  get defaultUnits() {
    return this.values.defaultUnits
  }

  updateSettings(changes) {
    const options = { keyField: 'name', nowMs: Date.now() }
    return this.#storedRecords.setValue(upsertVersions(this.#storedRecords.value, createRecords(changes), options))
  }

  setLanguage(language) {
    const doesVoiceFollowLanguage = this.values.voiceLanguage === this.language
    return this.updateSettings(doesVoiceFollowLanguage ? { language, voiceLanguage: language } : { language })
  }
}
