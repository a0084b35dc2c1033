import { autorun } from 'mobx'

import { settingsTable } from '../../database/tables'
import { getUpdateTime } from '../../domain/backup/getUpdateTime'
import { createDefaultSettings } from '../../domain/settings/createDefaultSettings'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

export class SettingsStore {
  #dependencies
  #records
  #defaultValues

  constructor({ services, database, i18n, messages }) {
    this.#dependencies = { services, i18n }
    this.#records = persistTable({ database, messages }, settingsTable)
    makeStoreObservable(this)
  }

  async loadState() {
    const locale = await callOptionalService(() => this.#dependencies.services.device.getLocale())
    this.#defaultValues = createDefaultSettings(locale)
    await this.#records.loadValue()
  }

  startEffects() {
    return [autorun(() => this.#dependencies.i18n.changeLanguage(this.language))]
  }

  get values() {
    return this.#records.value[0] ?? this.#defaultValues
  }

  get language() {
    return this.values.language
  }

  get defaultUnits() {
    return this.values.defaultUnits
  }

  updateSettings(changes) {
    return this.#records.setValue([{ ...this.values, ...changes, updatedAt: getUpdateTime(this.values, Date.now()) }])
  }

  setLanguage(language) {
    const doesVoiceFollowLanguage = this.values.voiceLanguage === this.language
    return this.updateSettings(doesVoiceFollowLanguage ? { language, voiceLanguage: language } : { language })
  }
}
