import { observableRef, runInAction } from 'mobx'

import { completeCatalog, readCatalogHash, readCollections } from '../../database/catalogRepository'
import { writeRecipes } from '../../database/recipeRepository'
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
      await this.#writeSeed(await services.readCatalogSeed())
      await recipes.loadState()
      await this.loadState()
    } catch (error) {
      console.warn(`Seeding catalog ${services.catalogHash} failed:`, error)
      runInAction(() => (this.hasSeedFailed = true))
    }
    runInAction(() => (this.seedProgress = null))
  }

  async #writeSeed({ collections, recipes }) {
    const { services, database } = this.#dependencies
    const timestamps = { createdAt: Date.now(), updatedAt: Date.now() }
    const recipeIds = []
    for (let start = 0; start < recipes.length; start += SEED_BATCH_SIZE) {
      // slice parses its range, so only one batch is in memory at a time.
      const batch = recipes.slice(start, start + SEED_BATCH_SIZE).map(recipe => ({ ...recipe, ...timestamps }))
      await database.runTransaction(connection => writeRecipes(connection, batch))
      recipeIds.push(...batch.map(recipe => recipe.id))
      runInAction(() => (this.seedProgress = recipeIds.length / recipes.length))
    }
    await database.runTransaction(connection =>
      completeCatalog(connection, { collections, recipeIds }, services.catalogHash),
    )
  }
}
