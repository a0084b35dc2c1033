import { compareShallow, computed, computedStruct } from 'mobx'

import { buildSearchIndex } from '../../domain/search/buildSearchIndex'
import { buildSearchSegment, createFoodKeys } from '../../domain/search/buildSearchSegment'
import { pickRandomRecipe } from '../../domain/search/pickRandomRecipe'
import { searchRecipes } from '../../domain/search/searchRecipes'
import { makeStoreObservable } from '../core/makeStoreObservable'

export class LibraryStore {
  #lastPickId = null
  #dependencies

  constructor({ services, messages, settings, recipes, annotations }) {
    this.#dependencies = { services, messages, settings, recipes, annotations }
    makeStoreObservable(this, {
      filters: computedStruct,
      builtinSummaries: computed({ equals: compareShallow }),
      searchIndex: computed({ keepAlive: true }),
    })
  }

  get foodKeysById() {
    const { services, settings } = this.#dependencies
    return createFoodKeys(services.foods, settings.language)
  }

  get builtinSegment() {
    return buildSearchSegment(this.builtinSummaries, this.foodKeysById, this.#dependencies.settings.language)
  }

  // User recipes have their own segment, so that saving one does not index the catalog again.
  get searchIndex() {
    const { services, settings } = this.#dependencies
    const userSegment = buildSearchSegment(this.userSummaries, this.foodKeysById, settings.language)
    return buildSearchIndex([this.builtinSegment, userSegment], services.foods)
  }

  /** These apply to every list and to Surprise Me. */
  get filters() {
    const { isQuick, isVegetarian, isPorkFree } = this.#dependencies.settings.values
    return { isQuick, isVegetarian, isPorkFree }
  }

  get hasActiveFilter() {
    return Object.values(this.filters).includes(true)
  }

  get favoriteSummaries() {
    const { recipes, annotations } = this.#dependencies
    return recipes.getSummaries([...annotations.favoriteIds])
  }

  get builtinSummaries() {
    return [...this.#dependencies.recipes.summariesById.values()].filter(summary => summary.source === 'builtin')
  }

  /** Most recently changed first. */
  get userSummaries() {
    return [...this.#dependencies.recipes.summariesById.values()]
      .filter(summary => summary.source !== 'builtin')
      .sort((first, second) => second.updatedAt - first.updatedAt)
  }

  toggleFilter(filterName) {
    return this.#dependencies.settings.updateSettings({ [filterName]: !this.filters[filterName] })
  }

  /** `criteria` may have `query`, `chapter`, `collectionId`, `isFavorite` and `isUserRecipe`. */
  findRecipes({ isFavorite, ...criteria }) {
    const { settings, annotations } = this.#dependencies
    const recipeIds = isFavorite ? annotations.favoriteIds : null
    return searchRecipes(this.searchIndex, { ...criteria, ...this.filters, recipeIds, language: settings.language })
  }

  hasUnfilteredMatch(query) {
    return searchRecipes(this.searchIndex, { query, language: this.#dependencies.settings.language }).length > 0
  }

  pickSurpriseId(criteria) {
    const pick = pickRandomRecipe(this.findRecipes(criteria), this.#lastPickId, Math.random())
    if (!pick) {
      this.#dependencies.messages.showError('library.noFilterMatch')
      return null
    }
    this.#lastPickId = pick.id
    return pick.id
  }
}
