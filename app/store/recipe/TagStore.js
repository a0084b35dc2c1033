import { computed } from 'mobx'

import { tagEntity } from '../../database/entities/annotations'
import { createTagRecord, getTagKey, groupTagRecords } from '../../domain/recipe/annotations'
import { upsertVersions } from '../../domain/records/versioning'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

const unassignRecord = record => ({ ...record, isAssigned: false })
const createRecords = (recipeIds, name) => [...recipeIds].map(recipeId => createTagRecord(recipeId, name))

/** A tag is `{ key, name, recipeIds }`, and exists while a recipe has it. Each change resolves to whether it was saved. */
export class TagStore {
  #records
  #messages

  constructor({ database, messages }) {
    this.#records = persistTable({ database, messages }, tagEntity)
    this.#messages = messages
    makeStoreObservable(this, { tagsByKey: computed({ keepAlive: true }) })
  }

  loadState() {
    return this.#records.loadValue()
  }

  get tagsByKey() {
    return groupTagRecords(this.#records.value)
  }

  get sortedTags() {
    return [...this.tagsByKey.keys()].sort().map(key => this.tagsByKey.get(key))
  }

  findTag(name) {
    return this.tagsByKey.get(getTagKey(name)) ?? null
  }

  getTagNames(recipeId) {
    return this.sortedTags.filter(tag => tag.recipeIds.has(recipeId)).map(tag => tag.name)
  }

  /** An existing tag keeps its spelling. */
  async addTag(recipeId, name) {
    return getTagKey(name) !== '' && this.#writeRecords(createRecords([recipeId], this.findTag(name)?.name ?? name))
  }

  /** Renaming a tag to the name of another merges the two. */
  async renameTag(name, newName) {
    const tag = this.findTag(name)
    if (tag === null || getTagKey(newName) === '') return false
    const removedRecords = createRecords(tag.recipeIds, tag.name).map(unassignRecord)
    return this.#writeRecords([...removedRecords, ...createRecords(tag.recipeIds, newName)])
  }

  async removeTag(recipeId, name) {
    const tag = this.findTag(name)
    return tag !== null && tag.recipeIds.has(recipeId) && this.#removeWithUndo([recipeId], tag.name)
  }

  /** Removes the tag from all recipes. */
  async deleteTag(name) {
    const tag = this.findTag(name)
    return tag !== null && this.#removeWithUndo(tag.recipeIds, tag.name)
  }

  async #removeWithUndo(recipeIds, name) {
    const records = createRecords(recipeIds, name)
    const isSaved = await this.#writeRecords(records.map(unassignRecord))
    const onUndo = () => this.#writeRecords(records)
    if (isSaved) this.#messages.showMessage('annotations.tagRemoved', { values: { name }, onUndo })
    return isSaved
  }

  #writeRecords(records) {
    return this.#records.setValue(upsertVersions(this.#records.value, records, { keyField: 'id', nowMs: Date.now() }))
  }
}
