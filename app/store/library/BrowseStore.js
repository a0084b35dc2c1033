import { compareShallow, computed } from 'mobx'

import { groupRecipes } from '../../domain/recipe/groupRecipes'
import { pickIdeas } from '../../domain/recipe/pickIdeas'
import { makeStoreObservable } from '../core/makeStoreObservable'

/** What the Library offers without a search. */
export class BrowseStore {
  #dependencies

  constructor({ settings, clock, recipes, history, library }) {
    this.#dependencies = { settings, clock, recipes, history, library }
    makeStoreObservable(this, { ideas: computed({ equals: compareShallow }) })
  }

  get ideas() {
    const { settings, clock, library } = this.#dependencies
    return pickIdeas(library.filteredSummaries, { date: clock.today, language: settings.language })
  }

  get chapters() {
    return groupRecipes(this.#dependencies.recipes.summariesById, 'chapter')
  }

  get cuisines() {
    return groupRecipes(this.#dependencies.recipes.summariesById, 'cuisine')
  }

  /** Latest first. */
  get cookedSummaries() {
    const { recipes, history } = this.#dependencies
    return recipes.getSummaries([...history.datesByRecipeId.keys()])
  }
}
