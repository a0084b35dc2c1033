import { observableRef, observableShallow, runInAction } from 'mobx'

import { deleteRecipe, readRecipe, readSummaries, saveRecipe } from '../../database/recipeRepository'
import { summarizeRecipe } from '../../domain/recipe/summarizeRecipe'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { reloadStores } from '../core/reloadStores'

export class RecipeStore {
  summariesById = new Map()
  // The recipes that have been opened, with their ingredients and steps. A recipe that does not exist maps to null.
  recipesById = new Map()
  #dependencies

  constructor({ database, messages, annotations, sessions, shopping, timers }) {
    this.#dependencies = { database, messages, annotations, sessions, shopping, timers }
    makeStoreObservable(this, { summariesById: observableRef, recipesById: observableShallow })
  }

  async loadState() {
    const summaries = await this.#dependencies.database.runQuery(readSummaries)
    runInAction(() => (this.summariesById = new Map(summaries.map(summary => [summary.id, summary]))))
    await Promise.all([...this.recipesById.keys()].map(this.loadRecipe))
  }

  async loadRecipe(recipeId) {
    const recipe = await this.#dependencies.database.runQuery(connection => readRecipe(connection, recipeId))
    runInAction(() => this.recipesById.set(recipeId, recipe))
    return recipe
  }

  getSummaries(recipeIds) {
    return recipeIds.map(recipeId => this.summariesById.get(recipeId)).filter(Boolean)
  }

  /** Resolves to whether `recipe` was saved. The optional `writeRelatedData(connection)` shares its transaction. */
  async saveRecipe(recipe, writeRelatedData) {
    const { messages, sessions, timers } = this.#dependencies
    const result = await this.#runTransaction(async connection => {
      await writeRelatedData?.(connection)
      return { previousRecipe: await saveRecipe(connection, recipe) }
    })
    if (result === null) return false

    runInAction(() => {
      this.summariesById = new Map(this.summariesById).set(recipe.id, summarizeRecipe(recipe))
      this.recipesById.set(recipe.id, recipe)
    })
    if (result.previousRecipe) {
      timers.relinkTimers(result.previousRecipe, recipe)
      await reloadStores([sessions], messages)
    }
    return true
  }

  /**
   * Deletes a user recipe with its favorite, note, session and shopping contributions. Its timers keep running.
   * Resolves to whether this call deleted it.
   */
  async deleteRecipe(recipeId) {
    const { messages, annotations, sessions, shopping } = this.#dependencies
    const isDeleted = await this.#runTransaction(connection => deleteRecipe(connection, recipeId))
    if (!isDeleted) return false

    runInAction(() => {
      this.summariesById = new Map(this.summariesById)
      this.summariesById.delete(recipeId)
      this.recipesById.set(recipeId, null)
    })
    messages.showMessage('recipe.deleted')
    await reloadStores([annotations, sessions, shopping], messages)
    return true
  }

  /** Resolves to the result of `task`, or reports a failure and resolves to null. */
  async #runTransaction(task) {
    const { database, messages } = this.#dependencies
    try {
      return await database.runTransaction(task)
    } catch (error) {
      messages.showWriteError(error)
      return null
    }
  }
}
