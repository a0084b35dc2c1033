import { computedStruct } from 'mobx'

import { cookSessionTable } from '../database/tables'
import { CookSession, NO_PROGRESS } from './CookSession'
import { makeStoreObservable } from './makeStoreObservable'
import { persistTable } from './PersistedValue'

export class SessionStore {
  #records
  #settings
  #messages
  #sessionsByRecipeId = new Map()

  constructor(dependencies) {
    this.#records = persistTable(dependencies, cookSessionTable)
    this.#settings = dependencies.settings
    this.#messages = dependencies.messages
    makeStoreObservable(this, { cookingRecipeIds: computedStruct })
  }

  loadState() {
    return this.#records.loadValue()
  }

  get cookingRecipeIds() {
    return this.#records.value
      .filter(record => record.startedAt !== null)
      .sort((first, second) => first.startedAt - second.startedAt)
      .map(record => record.recipeId)
  }

  /** Finish is where Next was, so one tap too many must be reversible. */
  async finishCooking(recipe) {
    const session = this.getSession(recipe.id)
    const { record } = session
    if (!session.isCooking || !(await session.setProgress(NO_PROGRESS))) return
    const values = { title: recipe.title[this.#settings.language] }
    this.#messages.showMessage('cook.finished', { values, onUndo: () => session.setProgress(record) })
  }

  getSession(recipeId) {
    if (!this.#sessionsByRecipeId.has(recipeId)) {
      this.#sessionsByRecipeId.set(recipeId, new CookSession(recipeId, this.#records, this.#settings))
    }
    return this.#sessionsByRecipeId.get(recipeId)
  }
}
