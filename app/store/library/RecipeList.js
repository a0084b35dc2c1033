import { observableShallow } from 'mobx'

import { isPersonalList } from '../../domain/search/recipeFilters'
import { makeStoreObservable } from '../core/makeStoreObservable'

/** The criteria and results of one Search Results screen. LibraryStore describes the criteria. */
export class RecipeList {
  criteria
  #dependencies

  constructor({ library, catalog }, criteria) {
    this.#dependencies = { library, catalog }
    this.criteria = {
      query: '',
      chapter: null,
      sortOrder: 'bestMatch',
      isQuick: false,
      showsHidden: false,
      ...criteria,
    }
    makeStoreObservable(this, { criteria: observableShallow })
  }

  get results() {
    return this.#dependencies.library.getResults(this.criteria)
  }

  /** The summaries, with a heading `{ usedCount, foodCount }` before each section of partial matches. */
  get items() {
    const { sections, foodCount } = this.results
    const listItems = ({ missingCount, summaries }) =>
      missingCount === 0 ? summaries : [{ usedCount: foodCount - missingCount, foodCount }].concat(summaries)
    return [].concat(...sections.map(listItems))
  }

  get firstRecipeId() {
    return this.results.sections[0]?.summaries[0].id ?? null
  }

  get collection() {
    return this.#dependencies.catalog.collections.find(({ id }) => id === this.criteria.collectionId)
  }

  /** Returns the foods of the query that a recipe uses, or null if it uses all of them. */
  describePartialMatch(summary) {
    const { listUsedFoods, foodCount } = this.results
    const usedFoods = listUsedFoods(summary)
    return usedFoods.length < foodCount ? usedFoods.join(', ') : null
  }

  /** Hidden recipes show only until the next change, so that "Leave out" cannot stay suspended by accident. */
  updateCriteria(changes) {
    Object.assign(this.criteria, { showsHidden: false }, changes)
    // Elsewhere the Quick-25 chip shows the saved filter, and could not switch this one off.
    if (!isPersonalList(this.criteria)) this.criteria.isQuick = false
  }
}
