import { getObserverTree, observableRef, observableShallow, runInAction } from 'mobx'

import { commitDraft, deleteRecipe, readRecipe, readSummaries } from '../../database/recipeRepository'
import { mergeUserData } from '../../database/userDataRepository'
import { summarizeRecipe } from '../../domain/recipe/derivedFields'
import { indexRecords } from '../../domain/records/recordLists'
import { makeStoreObservable } from '../core/makeStoreObservable'

export const MAX_UNUSED_RECIPE_COUNT = 12

export class RecipeStore {
  summariesById = new Map()
  // The recipes that have been opened, with their ingredients and steps. A recipe that does not exist maps to null.
  recipesById = new Map()
  #dependencies

  constructor({ database, messages, photos }) {
    this.#dependencies = { database, messages, photos }
    makeStoreObservable(this, { summariesById: observableRef, recipesById: observableShallow })
  }

  async loadState() {
    await this.reloadOpenRecipes([...this.recipesById.keys()])
    const summaries = await this.#dependencies.database.runQuery(readSummaries)
    runInAction(() => (this.summariesById = indexRecords(summaries)))
  }

  async loadRecipe(recipeId) {
    const recipe = await this.#dependencies.database.runQuery(connection => readRecipe(connection, recipeId))
    runInAction(() => this.recipesById.set(recipeId, recipe))
    return recipe
  }

  /** Must follow a replacement at once, because cook sessions then refer to the new steps. */
  reloadOpenRecipes(recipeIds) {
    return Promise.all(recipeIds.filter(recipeId => this.recipesById.has(recipeId)).map(this.loadRecipe))
  }

  /** Drops the loaded recipes that nothing observes, except the latest few. */
  evictUnusedRecipes() {
    const unusedIds = [...this.recipesById.keys()].filter(id => !getObserverTree(this.recipesById, id).observers)
    for (const recipeId of unusedIds.slice(0, -MAX_UNUSED_RECIPE_COUNT)) this.recipesById.delete(recipeId)
  }

  getSummaries(recipeIds) {
    return recipeIds.map(recipeId => this.summariesById.get(recipeId)).filter(Boolean)
  }

  /** Saves `recipe` and discards the editor's draft in one transaction. Resolves to whether that committed. */
  async saveRecipe(recipe, noteText) {
    const isSaved = (await this.#runTransaction(transaction => commitDraft(transaction, recipe, noteText))) !== null
    if (isSaved) this.#cacheRecipe(recipe.id, recipe)
    return isSaved
  }

  /** Deletes a user recipe with the data that belongs to it. Resolves to whether this call deleted it. */
  async deleteRecipe(recipeId) {
    const { messages, photos } = this.#dependencies
    const { result: deletedData, runUndoTask } = await photos.runRemovalTask(recipeId, () =>
      this.#runTransaction(transaction => deleteRecipe(transaction, recipeId)),
    )
    if (deletedData === null) return false

    const [recipe] = deletedData.recipe
    const restoreRecipe = async () => {
      const recipeCount = await this.#runTransaction(transaction => mergeUserData(transaction, deletedData))
      if (recipeCount > 0) this.#cacheRecipe(recipeId, recipe)
    }
    this.#cacheRecipe(recipeId, null)
    const values = { title: recipe.title[recipe.textLanguage] }
    messages.showMessage('recipe.deleted', { values, onUndo: () => runUndoTask(restoreRecipe) })
    return true
  }

  #cacheRecipe(recipeId, recipe) {
    const summariesById = new Map(this.summariesById)
    if (recipe) summariesById.set(recipeId, summarizeRecipe(recipe))
    else summariesById.delete(recipeId)
    runInAction(() => {
      this.summariesById = summariesById
      this.recipesById.set(recipeId, recipe)
    })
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
