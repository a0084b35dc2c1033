import { computedStruct } from 'mobx'

import { cookSessionEntity } from '../../database/entities/cookSession'
import { NO_PROGRESS } from '../../domain/recipe/cookSessions'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'
import { CookSession } from './CookSession'

export class SessionStore {
  #records
  #settings
  #messages
  #history
  #sessionsByRecipeId = new Map()

  constructor({ database, messages, settings, history }) {
    // On a full disk the user must still be able to advance through the steps.
    this.#records = persistTable({ database, messages }, cookSessionEntity, { revertsOnFailure: false })
    this.#settings = settings
    this.#messages = messages
    this.#history = history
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

  /**
   * Finish replaces the Next button, so an extra tap must be reversible. The message of a failed write has no Undo, so
   * in that case the progress is restored. A dish counts as cooked only if it ends on its last step.
   */
  async finishCooking(recipe) {
    const session = this.getSession(recipe.id)
    const { record } = session
    if (!session.isCooking) return

    const restoreProgress = () => session.setProgress(record)
    const values = { title: recipe.title[this.#settings.language] }
    const isCooked = session.getStepIndex(recipe) === recipe.steps.length - 1
    const isSaved = await session.setProgress(NO_PROGRESS)
    const revertHistory = isSaved && isCooked ? await this.#history.recordFinish(recipe.id) : null
    const onUndo = () => Promise.all([restoreProgress(), revertHistory?.()])
    const translationKey = isCooked ? 'cook.finished' : 'cook.ended'
    if (isCooked ? revertHistory : isSaved) this.#messages.showMessage(translationKey, { values, onUndo })
    else await restoreProgress()
  }

  getSession(recipeId) {
    if (!this.#sessionsByRecipeId.has(recipeId)) {
      this.#sessionsByRecipeId.set(
        recipeId,
        new CookSession({ recipeId, records: this.#records, settings: this.#settings }),
      )
    }
    return this.#sessionsByRecipeId.get(recipeId)
  }
}
