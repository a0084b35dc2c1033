import { computed } from 'mobx'

import { favoriteEntity, noteEntity, ratingEntity } from '../../database/entities/annotations'
import { upsertVersions } from '../../domain/records/versioning'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

/** Favorites, personal notes and ratings. Each change resolves to whether it was saved. */
export class AnnotationStore {
  #favorites
  #notes
  #ratings
  #messages

  constructor({ database, messages }) {
    this.#favorites = persistTable({ database, messages }, favoriteEntity)
    this.#notes = persistTable({ database, messages }, noteEntity)
    this.#ratings = persistTable({ database, messages }, ratingEntity)
    this.#messages = messages
    makeStoreObservable(this, {
      notesByRecipeId: computed({ keepAlive: true }),
      ratingsByRecipeId: computed({ keepAlive: true }),
    })
  }

  loadState() {
    return Promise.all([this.#favorites, this.#notes, this.#ratings].map(records => records.loadValue()))
  }

  /** Most recent first. */
  get favoriteIds() {
    const favorites = this.#favorites.value.filter(favorite => favorite.isFavorite)
    return new Set(
      favorites.sort((first, second) => second.updatedAt - first.updatedAt).map(({ recipeId }) => recipeId),
    )
  }

  get notesByRecipeId() {
    return new Map(this.#notes.value.map(note => [note.recipeId, note.text]))
  }

  get ratingsByRecipeId() {
    return new Map(this.#ratings.value.map(rating => [rating.recipeId, rating.starCount]))
  }

  toggleFavorite(recipeId) {
    return this.#writeRecord(this.#favorites, { recipeId, isFavorite: !this.favoriteIds.has(recipeId) })
  }

  getNote(recipeId) {
    return this.notesByRecipeId.get(recipeId) ?? ''
  }

  async saveNote(recipeId, text) {
    return text.trim() === this.getNote(recipeId) || this.#writeRecord(this.#notes, { recipeId, text: text.trim() })
  }

  getRating(recipeId) {
    return this.ratingsByRecipeId.get(recipeId) ?? null
  }

  /** `starCount` is an integer from 1 to MAX_RATING, or null for no rating. */
  setRating(recipeId, starCount) {
    return this.#writeRecord(this.#ratings, { recipeId, starCount })
  }

  async removeRating(recipeId) {
    const starCount = this.getRating(recipeId)
    if (starCount === null || !(await this.setRating(recipeId, null))) return
    this.#messages.showMessage('review.ratingRemoved', { onUndo: () => this.setRating(recipeId, starCount) })
  }

  #writeRecord(records, record) {
    return records.setValue(upsertVersions(records.value, [record], { keyField: 'recipeId', nowMs: Date.now() }))
  }
}
