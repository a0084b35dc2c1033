import { computed, computedStruct } from 'mobx'

import { pickRandomRecipe } from '../../domain/search/pickRandomRecipe'
import { createRecipeFilter, isPersonalList, narrowRecipes } from '../../domain/search/recipeFilters'
import { sortRecipes } from '../../domain/search/sortRecipes'
import { makeStoreObservable } from '../core/makeStoreObservable'

const CLEARED_FILTERS = {
  isQuick: false,
  isVegetarian: false,
  isPorkFree: false,
  excludedFamilies: [],
  excludedFoodIds: [],
}

const countSummaries = sections => sections.reduce((count, section) => count + section.summaries.length, 0)

const mapSections = (sections, mapSummaries) =>
  sections
    .map(section => ({ ...section, summaries: mapSummaries(section.summaries) }))
    .filter(section => section.summaries.length > 0)

/**
 * Lists of recipes. `filters` are saved and apply to every list but the personal ones. `criteria` belong to one list:
 * `query`, `chapter`, `collectionId`, `cuisine`, `kind`, `tag` (a name), `isFavorite`, `isUserRecipe`, `isCooked`,
 * `isQuick`, `sortOrder`, and `showsHidden`, which suspends the filters.
 */
export class LibraryStore {
  #lastPickId = null
  #dependencies

  constructor(dependencies) {
    this.#dependencies = dependencies
    makeStoreObservable(this, { filters: computedStruct, hiddenSummaries: computed({ keepAlive: true }) })
  }

  get filters() {
    const { values } = this.#dependencies.settings
    return Object.fromEntries(Object.keys(CLEARED_FILTERS).map(name => [name, values[name]]))
  }

  get hasActiveFilter() {
    return Object.values(this.filters).flat().some(Boolean)
  }

  /** A backup from another version can name foods that this dictionary lacks. */
  get excludedFoods() {
    return this.filters.excludedFoodIds.map(this.#dependencies.foodIndex.getFood).filter(Boolean)
  }

  get recipeFilter() {
    return createRecipeFilter(this.filters, this.#dependencies.services.foods)
  }

  get hiddenSummaries() {
    if (!this.hasActiveFilter) return new Set()
    const { isAllowed } = this.recipeFilter
    return new Set(this.#dependencies.searchIndex.summaries.filter(summary => !isAllowed(summary)))
  }

  /** Every recipe that fits the saved filters. */
  get filteredSummaries() {
    return this.#removeHidden(this.#dependencies.searchIndex.summaries)
  }

  get favoriteSummaries() {
    const { recipes, annotations } = this.#dependencies
    return recipes.getSummaries([...annotations.favoriteIds])
  }

  /** Most recently changed first. */
  get userSummaries() {
    return [...this.#dependencies.searchIndex.userSummaries].sort((first, second) => second.updatedAt - first.updatedAt)
  }

  /** Returns the foods of a recipe that the diet or "Leave out" excludes. */
  listConflictingFoods(summary) {
    return this.hasActiveFilter ? this.recipeFilter.listConflictingFoods(summary) : []
  }

  toggleFilter(filterName) {
    return this.#dependencies.settings.updateSettings({ [filterName]: !this.filters[filterName] })
  }

  /** `filterName` is 'excludedFamilies' or 'excludedFoodIds'. */
  setExcluded(filterName, ids, isExcluded) {
    const otherIds = this.filters[filterName].filter(id => !ids.includes(id))
    return this.#dependencies.settings.updateSettings({ [filterName]: isExcluded ? [...otherIds, ...ids] : otherIds })
  }

  async clearFilters() {
    const { messages, settings } = this.#dependencies
    const { filters } = this
    if (!this.hasActiveFilter || !(await settings.updateSettings(CLEARED_FILTERS))) return
    messages.showMessage('filters.cleared', { onUndo: () => settings.updateSettings(filters) })
  }

  /** Returns the result of searchRecipes, filtered and sorted, with the `hiddenCount` of the saved filters. */
  getResults({ query = '', sortOrder, showsHidden, ...criteria }) {
    const { settings, annotations, tags, history, searchIndex } = this.#dependencies
    const idSets = [
      criteria.isFavorite && annotations.favoriteIds,
      criteria.isCooked && history.datesByRecipeId,
      criteria.tag && (tags.findTag(criteria.tag)?.recipeIds ?? new Set()),
    ].filter(Boolean)
    const { ratingsByRecipeId } = annotations
    const sortContext = { language: settings.language, ratingsByRecipeId, datesByRecipeId: history.datesByRecipeId }

    const results = searchIndex.searchRecipes(query)
    const matching = mapSections(results.sections, summaries => narrowRecipes(summaries, { ...criteria, idSets }))
    const isFiltered = !showsHidden && !isPersonalList(criteria)
    const visible = isFiltered ? mapSections(matching, summaries => this.#removeHidden(summaries)) : matching
    return {
      ...results,
      sections: mapSections(visible, summaries => sortRecipes(summaries, sortOrder, sortContext)),
      recipeCount: countSummaries(visible),
      hiddenCount: countSummaries(matching) - countSummaries(visible),
      hasQueryMatch: query.trim() === '' || countSummaries(results.sections) > 0,
    }
  }

  /** Picks among the recipes that use the most of the query's foods. */
  pickSurpriseId(criteria) {
    const { messages, catalog } = this.#dependencies
    const { sections, hasQueryMatch } = this.getResults(criteria)
    const [bestSection] = sections
    if (bestSection) {
      this.#lastPickId = pickRandomRecipe(bestSection.summaries, this.#lastPickId, Math.random()).id
      return this.#lastPickId
    }
    if (catalog.isSeeding) messages.showMessage('search.stillLoading', { icon: 'timer-sand' })
    else if (catalog.hasSeedFailed) messages.showError('library.seedFailed')
    else messages.showError(hasQueryMatch ? 'library.noFilterMatch' : 'search.noMatch')
    return null
  }

  #removeHidden(summaries) {
    const { hiddenSummaries } = this
    return hiddenSummaries.size === 0 ? summaries : summaries.filter(summary => !hiddenSummaries.has(summary))
  }
}
