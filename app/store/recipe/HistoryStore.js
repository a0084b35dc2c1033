import { computed } from 'mobx'

import { cookedDateEntity } from '../../database/entities/annotations'
import { createCookedDateRecord, groupCookedDates } from '../../domain/recipe/annotations'
import { parseCalendarDate, toCalendarDate } from '../../domain/records/calendarDates'
import { upsertVersions } from '../../domain/records/versioning'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

/** The calendar dates, as YYYY-MM-DD, on which each recipe was cooked. */
export class HistoryStore {
  #records
  #dependencies

  constructor({ database, messages, settings }) {
    this.#dependencies = { messages, settings }
    this.#records = persistTable({ database, messages }, cookedDateEntity)
    makeStoreObservable(this, { datesByRecipeId: computed({ keepAlive: true }) })
  }

  loadState() {
    return this.#records.loadValue()
  }

  /** Both the recipes and their dates are ordered latest first. */
  get datesByRecipeId() {
    return groupCookedDates(this.#records.value)
  }

  getCookedDates(recipeId) {
    return this.datesByRecipeId.get(recipeId) ?? []
  }

  /** `date` defaults to today. Resolves to whether the change was saved. */
  setCooked(recipeId, isCooked, date = toCalendarDate(Date.now())) {
    const record = { ...createCookedDateRecord(recipeId, date), isCooked }
    return this.#records.setValue(upsertVersions(this.#records.value, [record], { keyField: 'id', nowMs: Date.now() }))
  }

  async removeCookedDate(recipeId, date) {
    const { messages, settings } = this.#dependencies
    if (!this.getCookedDates(recipeId).includes(date) || !(await this.setCooked(recipeId, false, date))) return
    const format = { year: 'numeric', month: 'long', day: 'numeric' }
    messages.showMessage('annotations.cookedDateRemoved', {
      values: { date: parseCalendarDate(date).toLocaleDateString(settings.language, format) },
      onUndo: () => this.setCooked(recipeId, true, date),
    })
  }
}
