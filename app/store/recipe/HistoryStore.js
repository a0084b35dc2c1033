import { computed, observableRef } from 'mobx'

import { cookedDateEntity } from '../../database/entities/annotations'
import { createCookedDateRecord, groupCookedDates } from '../../domain/recipe/annotations'
import { toCalendarDate } from '../../domain/records/calendarDates'
import { upsertVersions } from '../../domain/records/versioning'
import { formatDate } from '../../i18n/formatters'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

/** The calendar dates, as YYYY-MM-DD, on which each recipe was cooked. */
export class HistoryStore {
  // The dishes finished since launch for which a review is still offered, latest first.
  pendingReviewIds = []
  #records
  #dependencies

  constructor({ database, i18n, messages }) {
    this.#dependencies = { i18n, messages }
    this.#records = persistTable({ database, messages }, cookedDateEntity)
    makeStoreObservable(this, { pendingReviewIds: observableRef, datesByRecipeId: computed({ keepAlive: true }) })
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

  /** Records today and offers a review. Resolves to a function that reverts both, or to null if the write failed. */
  async recordFinish(recipeId) {
    const date = toCalendarDate(Date.now())
    const wasRecorded = this.getCookedDates(recipeId).includes(date)
    if (!(await this.setCooked(recipeId, true, date))) return null
    this.offerReview(recipeId)
    return () => {
      this.dismissReview(recipeId)
      return this.setCooked(recipeId, wasRecorded, date)
    }
  }

  offerReview(recipeId) {
    this.pendingReviewIds = [...new Set([recipeId, ...this.pendingReviewIds])]
  }

  dismissReview(recipeId) {
    this.pendingReviewIds = this.pendingReviewIds.filter(id => id !== recipeId)
  }

  async removeCookedDate(recipeId, date) {
    const { i18n, messages } = this.#dependencies
    if (!this.getCookedDates(recipeId).includes(date) || !(await this.setCooked(recipeId, false, date))) return
    messages.showMessage('annotations.cookedDateRemoved', {
      values: { date: formatDate(date, i18n.t) },
      onUndo: () => this.setCooked(recipeId, true, date),
    })
  }
}
