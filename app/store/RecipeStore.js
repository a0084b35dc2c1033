import { observableRef, observableShallow, runInAction } from 'mobx'

import { deleteRecipe, readRecipe, readSummaries, writeRecipes } from '../database/recipeRepository'
import { summarizeRecipe } from '../domain/recipe/summarizeRecipe'
import { makeStoreObservable } from './makeStoreObservable'

export class RecipeStore {
  summariesById = new Map()
  // The recipes that have been opened, with their ingredients and steps. A recipe that does not exist maps to null.
  recipesById = new Map()
  #dependencies

  constructor({ database, messages, annotations, sessions, shopping }) {
    this.#dependencies = { database, messages, annotations, sessions, shopping }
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

  /** Resolves to whether `recipe` was saved. */
  async saveRecipe(recipe) {
    if (!(await this.#runTransaction(connection => writeRecipes(connection, [recipe])))) return false

    runInAction(() => {
      this.summariesById = new Map(this.summariesById).set(recipe.id, summarizeRecipe(recipe))
      this.recipesById.set(recipe.id, recipe)
    })
    return true
  }

  /** Deletes a user recipe with its favorite, note, session and shopping contributions. Its timers keep running. */
  async deleteRecipe(recipeId) {
    const { messages, annotations, sessions, shopping } = this.#dependencies
    if (!(await this.#runTransaction(connection => deleteRecipe(connection, recipeId)))) return false

    runInAction(() => {
      this.summariesById = new Map(this.summariesById)
      this.summariesById.delete(recipeId)
      this.recipesById.set(recipeId, null)
    })
    messages.showMessage('recipe.deleted')
    await messages.reportFailure('errors.read', () =>
      Promise.all([annotations, sessions, shopping].map(store => store.loadState())),
    )
    return true
  }

  async #runTransaction(task) {
    const { database, messages } = this.#dependencies
    try {
      await database.runTransaction(task)
      return true
    } catch (error) {
      messages.showWriteError(error)
      return false
    }
  }
}
