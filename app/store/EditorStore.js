import { computedStruct, runInAction } from 'mobx'

import { moveElement } from '../domain/collection/moveElement'
import * as drafts from '../domain/editor/createDraft'
import { findDraftErrors, readDraft } from '../domain/editor/readDraft'
import { parseIngredientLine } from '../domain/import/parseIngredientLine'
import { buildUserRecipe } from '../domain/recipe/buildUserRecipe'
import { makeStoreObservable } from './makeStoreObservable'
import { persistProperty } from './PersistedValue'

/** The one draft behind Import Review and the Recipe Editor. `listName` is 'ingredientRows' or 'stepRows'. */
export class EditorStore {
  hasAttemptedSave = false
  isSaving = false
  #draft
  #dependencies

  constructor(dependencies) {
    this.#dependencies = dependencies
    this.#draft = persistProperty(dependencies, 'editorDraft', { revertsOnFailure: false })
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
    this.#openDraft({ ...flatRecipe, title, steps }, { mode: 'create', chapter: recipe.chapter })
  }

  updateDraft(changes) {
    this.#draft.setValue({ ...this.draft, ...changes, hasChanges: true })
  }

  updateRow(listName, rowId, changes) {
    this.updateDraft({ [listName]: this.draft[listName].map(row => (row.id === rowId ? { ...row, ...changes } : row)) })
  }

  moveRow(listName, rowId, offset) {
    const index = this.draft[listName].findIndex(row => row.id === rowId)
    this.updateDraft({ [listName]: moveElement(this.draft[listName], index, index + offset) })
  }

  removeRow(listName, rowId) {
    const { recipeId, [listName]: rows } = this.draft
    const index = rows.findIndex(row => row.id === rowId)
    if (index === -1) return
    this.updateDraft({ [listName]: rows.toSpliced(index, 1) })

    const onUndo = () => {
      const canRestore = this.draft?.recipeId === recipeId && !this.draft[listName].some(row => row.id === rowId)
      if (canRestore) this.updateDraft({ [listName]: this.draft[listName].toSpliced(index, 0, rows[index]) })
    }
    this.#dependencies.messages.showMessage('editor.rowRemoved', { onUndo })
  }

  addIngredient(ingredient = drafts.EMPTY_INGREDIENT) {
    this.#appendRow(
      'ingredientRows',
      drafts.createIngredientRow({ ...ingredient, id: this.#createId() }, this.draft.language),
    )
  }

  addGroup() {
    this.#appendRow('ingredientRows', drafts.createGroupRow({ id: this.#createId(), name: '' }))
  }

  addStep(text = '') {
    this.#appendRow('stepRows', drafts.createStepRow({ id: this.#createId(), text }))
  }

  restoreLine(listName, line) {
    if (!this.draft.removedLines.includes(line)) return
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
    this.isSaving = true
    const isSaved = (mode === 'edit' && !hasChanges) || (await recipes.saveRecipe(this.#buildRecipe()))
    runInAction(() => (this.isSaving = false))
    if (!isSaved) return null
    this.discardDraft()
    return recipeId
  }

  #buildRecipe() {
    const { services, recipes, foodIndex } = this.#dependencies
    const { recipeId: id, source, chapter } = this.draft
    const timestamps = { createdAt: recipes.summariesById.get(id)?.createdAt ?? Date.now(), updatedAt: Date.now() }
    const { createId } = services.device
    return buildUserRecipe(readDraft(this.draft), { id, source, chapter, ...timestamps, foodIndex, createId })
  }

  #createId() {
    return this.#dependencies.services.device.createId()
  }

  #appendRow(listName, row) {
    this.updateDraft({ [listName]: [...this.draft[listName], row] })
  }

  #openDraft(parsedRecipe, fields) {
    const { services, settings } = this.#dependencies
    const defaults = { createId: services.device.createId, recipeId: this.#createId(), source: 'manual', chapter: null }
    const language = parsedRecipe.language ?? settings.language
    this.hasAttemptedSave = false
    this.#draft.setValue(drafts.createDraft({ ...parsedRecipe, language }, { ...defaults, ...fields }))
  }
}
