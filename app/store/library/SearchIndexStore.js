import { compareShallow, computed } from 'mobx'

import { generateAnnotationEntries, generateRecipeEntries } from '../../domain/search/searchEntries'
import { searchFoods, searchRecipes } from '../../domain/search/searchRecipes'
import { getDefaultOrder } from '../../domain/search/sortRecipes'
import { WordIndex } from '../../domain/search/WordIndex'
import { makeStoreObservable } from '../core/makeStoreObservable'

// A few milliseconds of work without a JIT.
const SLICE_ENTRY_COUNT = 100

/**
 * Keeps one word index each for the catalog, the user's recipes and their annotations, so that a change rebuilds only
 * its own. `prepareIndexes` builds them in slices between frames; a query that comes earlier completes them first.
 */
export class SearchIndexStore {
  #sliceTimeoutId = null
  #dependencies

  constructor({ services, i18n, settings, recipes, annotations, tags }) {
    this.#dependencies = { services, i18n, settings, recipes, annotations, tags }
    makeStoreObservable(this, {
      builtinSummaries: computed({ equals: compareShallow }),
      orderedRecipes: computed({ keepAlive: true }),
      wordIndexes: computed({ keepAlive: true }),
    })
  }

  startEffects() {
    return [() => clearTimeout(this.#sliceTimeoutId)]
  }

  get builtinSummaries() {
    return [...this.#dependencies.recipes.summariesById.values()].filter(summary => summary.source === 'builtin')
  }

  get userSummaries() {
    return [...this.#dependencies.recipes.summariesById.values()].filter(summary => summary.source !== 'builtin')
  }

  /** Built-in recipes come first, so that their indexes do not depend on the user's recipes. */
  get summaries() {
    return this.builtinSummaries.concat(this.userSummaries)
  }

  get indexesByRecipeId() {
    return new Map(this.summaries.map((summary, index) => [summary.id, index]))
  }

  get orderedRecipes() {
    const { language } = this.#dependencies.settings
    return { language, summaries: this.summaries, defaultOrder: getDefaultOrder(this.summaries, language) }
  }

  get catalogIndex() {
    return this.#createRecipeIndex(this.builtinSummaries, { includesUnusedFoods: true })
  }

  get userIndex() {
    return this.#createRecipeIndex(this.userSummaries, { firstIndex: this.builtinSummaries.length })
  }

  get annotationIndex() {
    const { settings, annotations, tags } = this.#dependencies
    const texts = { tags: tags.sortedTags, notesByRecipeId: annotations.notesByRecipeId }
    return new WordIndex(generateAnnotationEntries(texts, this.indexesByRecipeId), settings.language)
  }

  get wordIndexes() {
    return [this.catalogIndex, this.userIndex, this.annotationIndex]
  }

  /** Called when a search field gains the focus, so that the slices run while the keyboard opens. */
  prepareIndexes() {
    clearTimeout(this.#sliceTimeoutId)
    this.#sliceTimeoutId = setTimeout(() => this.indexSlice() && this.prepareIndexes(), 1)
  }

  /** Returns whether there was anything left to index. */
  indexSlice() {
    const wordIndex = this.wordIndexes.find(({ isComplete }) => !isComplete)
    wordIndex?.indexEntries(SLICE_ENTRY_COUNT)
    return wordIndex !== undefined
  }

  searchRecipes(query) {
    return searchRecipes(query.trim() === '' ? this.orderedRecipes : this.#completeIndex(), query)
  }

  searchFoods(query) {
    return searchFoods(this.#completeIndex(), query)
  }

  #completeIndex() {
    const { orderedRecipes, indexesByRecipeId, wordIndexes } = this
    wordIndexes.forEach(wordIndex => wordIndex.indexEntries())
    return { ...orderedRecipes, indexesByRecipeId, wordIndexes }
  }

  #createRecipeIndex(summaries, options) {
    const { services, i18n, settings } = this.#dependencies
    const { language } = settings
    const context = { ...options, foods: services.foods, language, translate: i18n.getFixedT(language) }
    return new WordIndex(generateRecipeEntries(summaries, context), language)
  }
}
