import { favoriteTable, noteTable } from '../../database/tables'
import { getUpdateTime } from '../../domain/backup/getUpdateTime'
import { upsertRecord } from '../../domain/records/recordLists'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

/** Favorites and personal notes. A removed one keeps its record, so that an older backup does not bring it back. */
export class AnnotationStore {
  #favorites
  #notes

  constructor({ database, messages }) {
    this.#favorites = persistTable({ database, messages }, favoriteTable)
    this.#notes = persistTable({ database, messages }, noteTable)
    makeStoreObservable(this)
  }

  loadState() {
    return Promise.all([this.#favorites.loadValue(), this.#notes.loadValue()])
  }

  /** Most recent first. */
  get favoriteIds() {
    const favorites = this.#favorites.value.filter(favorite => favorite.isFavorite)
    return new Set(
      favorites.sort((first, second) => second.updatedAt - first.updatedAt).map(({ recipeId }) => recipeId),
    )
  }

  toggleFavorite(recipeId) {
    return this.#writeRecord(this.#favorites, { recipeId, isFavorite: !this.favoriteIds.has(recipeId) })
  }

  getNote(recipeId) {
    return this.#notes.value.find(note => note.recipeId === recipeId)?.text ?? ''
  }

  async saveNote(recipeId, text) {
    return text.trim() === this.getNote(recipeId) || this.#writeRecord(this.#notes, { recipeId, text: text.trim() })
  }

  #writeRecord(persistedRecords, fields) {
    const previousRecord = persistedRecords.value.find(({ recipeId }) => recipeId === fields.recipeId)
    const record = { ...fields, updatedAt: getUpdateTime(previousRecord, Date.now()) }
    return persistedRecords.setValue(upsertRecord(persistedRecords.value, record, 'recipeId'))
  }
}
