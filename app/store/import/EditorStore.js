import { compareStructural, computedStruct, runInAction } from 'mobx'

import { DRAFT_PROPERTY } from '../../database/propertyRepository'
import { getUpdateTime } from '../../domain/records/versioning'
import { moveElement } from '../../domain/records/recordLists'
import * as drafts from '../../domain/editor/createDraft'
import { findDraftErrors, readDraft } from '../../domain/editor/readDraft'
import { parseIngredientLine } from '../../domain/import/parseIngredientLine'
import { buildUserRecipe } from '../../domain/recipe/buildUserRecipe'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistProperty } from '../core/PersistedValue'

/** The one draft behind Import Review and the Recipe Editor. `listName` is 'ingredientRows' or 'stepRows'. */
export class EditorStore {
  hasAttemptedSave = false
  isSaving = false
  #draft
  #dependencies

  constructor({ services, database, i18n, foodIndex, messages, settings, recipes }) {
    this.#dependencies = { services, i18n, foodIndex, messages, settings, recipes }
    this.#draft = persistProperty({ database, messages }, DRAFT_PROPERTY, { revertsOnFailure: false })
    makeStoreObservable(this, { errors: computedStruct })
  }

  loadState() {
    return this.#draft.loadValue()
  }

  get draft() {
    return this.#draft.value
  }

  get hasUnsavedWork() {
    return this.draft !== null && (this.draft.hasChanges || this.draft.mode === 'review')
  }

  get errors() {
    return this.hasAttemptedSave && this.draft ? findDraftErrors(this.draft) : {}
  }

  openNewRecipe() {
    this.#openDraft(drafts.EMPTY_RECIPE, { mode: 'create' })
  }

  openReview(parsedRecipe, source) {
    this.#openDraft(parsedRecipe, { mode: 'review', source })
  }

  openExistingRecipe(recipe) {
    const { id: recipeId, source, chapter } = recipe
    this.#openDraft(drafts.flattenRecipe(recipe), { mode: 'edit', recipeId, source, chapter })
  }

  openDuplicate(recipe) {
    const { i18n, settings } = this.#dependencies
    const flatRecipe = drafts.flattenRecipe(recipe, settings.language)
    const title = i18n.t('editor.copyTitle', { title: flatRecipe.title })
    // Timers refer to step ids, so the copy gets its own.
    const steps = flatRecipe.steps.map(({ id, ...step }) => step)
    // These place the original in the catalog.
    const catalogFields = { chefCollectionId: null, aliases: {}, everydayIn: [] }
    this.#openDraft({ ...flatRecipe, ...catalogFields, title, steps }, { mode: 'create', chapter: recipe.chapter })
  }

  updateDraft(changes) {
    this.#changeDraft(() => changes)
  }

  updateRow(listName, rowId, changes) {
    this.#changeRows(listName, rows => rows.map(row => (row.id === rowId ? { ...row, ...changes } : row)))
  }

  moveRow(listName, rowId, offset) {
    const index = this.#findRowIndex(listName, rowId)
    this.#changeRows(listName, rows => moveElement(rows, index, index + offset))
  }

  removeRow(listName, rowId) {
    const index = this.#findRowIndex(listName, rowId)
    if (index === -1) return
    const { recipeId, [listName]: previousRows } = this.draft
    this.#changeRows(listName, rows => rows.toSpliced(index, 1))

    const onUndo = () => {
      const canRestore = this.draft?.recipeId === recipeId && this.#findRowIndex(listName, rowId) === -1
      if (canRestore) this.#changeRows(listName, rows => rows.toSpliced(index, 0, previousRows[index]))
    }
    this.#dependencies.messages.showMessage('editor.rowRemoved', { onUndo })
  }

  addIngredient(ingredient = drafts.EMPTY_INGREDIENT) {
    this.#appendRow('ingredientRows', id => drafts.createIngredientRow({ ...ingredient, id }, this.draft.language))
  }

  addGroup() {
    this.#appendRow('ingredientRows', id => drafts.createGroupRow({ id, name: '' }))
  }

  addStep(text = '') {
    this.#appendRow('stepRows', id => drafts.createStepRow({ id, text }))
  }

  restoreLine(listName, line) {
    if (!this.draft?.removedLines.includes(line)) return
    this.updateDraft({ removedLines: this.draft.removedLines.filter(other => other !== line) })
    if (listName === 'stepRows') this.addStep(line.text)
    else this.addIngredient(parseIngredientLine(line.text, this.draft.language))
  }

  discardDraft() {
    return this.#draft.setValue(null)
  }

  /** Resolves to the saved recipe's id, or to null with the draft intact. */
  async saveDraft() {
    const { messages, recipes } = this.#dependencies
    if (this.isSaving || this.draft === null) return null
    this.hasAttemptedSave = true
    const [firstErrorCode] = Object.values(this.errors)
    if (firstErrorCode) {
      messages.showError(`editor.errors.${firstErrorCode}`)
      return null
    }

    const { recipeId, mode, hasChanges } = this.draft
    if (mode === 'edit' && !hasChanges) {
      this.discardDraft()
      return recipeId
    }

    const recipe = this.#buildRecipe()
    this.isSaving = true
    const isSaved = await recipes.saveRecipe(recipe)
    runInAction(() => (this.isSaving = false))
    return isSaved ? recipeId : null
  }

  #buildRecipe() {
    const { services, recipes, foodIndex } = this.#dependencies
    const { recipeId: id, source, chapter } = this.draft
    const summary = recipes.summariesById.get(id)
    const timestamps = { createdAt: summary?.createdAt ?? Date.now(), updatedAt: getUpdateTime(summary, Date.now()) }
    const { createId } = services.device
    return buildUserRecipe(readDraft(this.draft), { id, source, chapter, ...timestamps, foodIndex, createId })
  }

  #createId() {
    return this.#dependencies.services.device.createId()
  }

  #changeDraft(getChanges) {
    // A text field can report its last change after the draft was saved or discarded.
    if (this.draft === null) return
    const draft = { ...this.draft, ...getChanges() }
    if (!compareStructural(draft, this.draft)) this.#draft.setValue({ ...draft, hasChanges: true })
  }

  #changeRows(listName, updateRows) {
    this.#changeDraft(() => ({ [listName]: updateRows(this.draft[listName]) }))
  }

  #appendRow(listName, createRow) {
    this.#changeRows(listName, rows => [...rows, createRow(this.#createId())])
  }

  #findRowIndex(listName, rowId) {
    return this.draft?.[listName].findIndex(row => row.id === rowId) ?? -1
  }

  #openDraft(parsedRecipe, fields) {
    const { services, settings } = this.#dependencies
    const defaults = { createId: services.device.createId, recipeId: this.#createId(), source: 'manual', chapter: null }
    const language = parsedRecipe.language ?? settings.language
    this.hasAttemptedSave = false
    this.#draft.setValue(drafts.createDraft({ ...parsedRecipe, language }, { ...defaults, ...fields }))
  }
}
