import { observableRef, runInAction } from 'mobx'

import { completeCatalog, readCatalogHash, readCollections } from '../../database/catalogRepository'
import { replaceRecipes } from '../../database/recipeRepository'
import { parseRecipeLines, splitCatalogSeed } from '../../domain/catalog/catalogSeed'
import { splitIntoBatches } from '../../domain/records/recordLists'
import { makeStoreObservable } from '../core/makeStoreObservable'

// Each batch is its own transaction, so that the user's writes run between batches.
const SEED_BATCH_SIZE = 100

export class CatalogStore {
  collections = []
  seedProgress = null
  hasSeedFailed = false
  #storedHash = null
  #dependencies

  constructor({ services, database, recipes }) {
    this.#dependencies = { services, database, recipes }
    makeStoreObservable(this, { collections: observableRef })
  }

  async loadState() {
    const { database } = this.#dependencies
    const collections = await database.runQuery(readCollections)
    runInAction(() => (this.collections = collections))
    // Read last, so that seedCatalog can be retried after any earlier failure.
    this.#storedHash = await database.runQuery(readCatalogHash)
  }

  startEffects() {
    this.seedCatalog()
    return []
  }

  get isSeeding() {
    return this.seedProgress !== null
  }

  async seedCatalog() {
    const { services, recipes } = this.#dependencies
    if (this.isSeeding || this.#storedHash === services.catalogHash) return

    this.hasSeedFailed = false
    this.seedProgress = 0
    try {
      await this.#writeSeed(splitCatalogSeed(await services.readCatalogSeed()))
      await recipes.loadState()
      await this.loadState()
    } catch (error) {
      console.warn(`Seeding catalog ${services.catalogHash} failed:`, error)
      runInAction(() => (this.hasSeedFailed = true))
    }
    runInAction(() => (this.seedProgress = null))
  }

  async #writeSeed({ collections, recipeLines }) {
    const { services, database, recipes } = this.#dependencies
    const timestamps = { createdAt: Date.now(), updatedAt: Date.now() }
    const recipeIds = []
    for (const lines of splitIntoBatches(recipeLines, SEED_BATCH_SIZE)) {
      const batch = parseRecipeLines(lines).map(recipe => ({ ...recipe, ...timestamps }))
      await database.runTransaction(transaction => replaceRecipes(transaction, batch))
      const batchIds = batch.map(recipe => recipe.id)
      await recipes.reloadOpenRecipes(batchIds)
      recipeIds.push(...batchIds)
      runInAction(() => (this.seedProgress = recipeIds.length / recipeLines.length))
    }
    await database.runTransaction(connection =>
      completeCatalog(connection, { collections, recipeIds }, services.catalogHash),
    )
  }
}
