import { compareStructural, computed, computedStruct, reaction, runInAction } from 'mobx'

import { DRAFT_PROPERTY } from '../../database/propertyRepository'
import { indexRecords } from '../../domain/records/recordLists'
import { getUpdateTime } from '../../domain/records/versioning'
import * as drafts from '../../domain/editor/createDraft'
import { abbreviateRow, listAllRows } from '../../domain/editor/draftRows'
import * as edits from '../../domain/editor/editDraft'
import { findDraftErrors, readDraft } from '../../domain/editor/readDraft'
import { buildUserRecipe } from '../../domain/recipe/buildUserRecipe'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistProperty } from '../core/PersistedValue'

/** The one draft behind Import Review and the Recipe Editor. `listName` is 'ingredientRows' or 'stepRows'. */
export class EditorStore {
  hasAttemptedSave = false
  isSaving = false
  focusTargetId = null
  #draft
  #createId
  #undoChange = null
  #dependencies

  constructor({ services, database, i18n, foodIndex, messages, settings, recipes }) {
    this.#dependencies = { i18n, foodIndex, messages, settings, recipes }
    this.#draft = persistProperty({ database, messages }, DRAFT_PROPERTY, { revertsOnFailure: false })
    this.#createId = () => services.device.createId()
    makeStoreObservable(this, { errors: computedStruct, rowsById: computed({ keepAlive: true }) })
  }

  loadState() {
    return this.#draft.loadValue()
  }

  // An Undo ends with its draft.
  startEffects() {
    const { messages } = this.#dependencies
    const dismissUndo = () => messages.message?.onUndo === this.#undoChange && messages.dismissMessage()
    return [reaction(() => this.draft?.recipeId, dismissUndo)]
  }

  get draft() {
    return this.#draft.value
  }

  get rowsById() {
    return indexRecords(this.draft ? listAllRows(this.draft) : [])
  }

  get hasUnsavedWork() {
    return this.draft !== null && (this.draft.hasChanges || this.draft.mode === 'review')
  }

  get errors() {
    return this.hasAttemptedSave && this.draft ? findDraftErrors(this.draft) : {}
  }

  openNewRecipe() {
    this.#openDraft(drafts.EMPTY_RECIPE, { mode: 'create', detectsLanguage: true })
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

  /** `targetId` is a row id, a list name for that list's entry field, or a key of `errors`. */
  requestFocus(targetId) {
    this.focusTargetId = targetId
  }

  updateDraft(changes) {
    this.#changeDraft(draft => ({ ...draft, ...changes }))
  }

  updateRow(listName, rowId, changes) {
    const applyChanges = ({ suggestedKind, ...row }) => ({ ...row, ...changes })
    this.#changeDraft(draft => edits.replaceRow(draft, listName, rowId, applyChanges))
  }

  enterText(listName, text) {
    if (this.#checkLength(text)) this.#changeDraft(draft => edits.enterText(draft, listName, text, this.#createId))
  }

  enterStepText(rowId, text) {
    const previousRowsById = this.rowsById
    if (this.#checkLength(text)) this.#changeDraft(draft => edits.enterStepText(draft, rowId, text, this.#createId))
    this.requestFocus(this.draft?.stepRows.findLast(row => !previousRowsById.has(row.id))?.id ?? null)
  }

  /** Finishes an ingredient or a group and starts the next ingredient. A blank one is removed instead. */
  submitRow(rowId) {
    const newRowId = this.#createId()
    this.#changeDraft(draft => edits.submitRow(draft, rowId, newRowId))
    if (this.rowsById.has(rowId)) this.requestFocus(this.rowsById.has(newRowId) ? `${newRowId}.name` : 'ingredientRows')
  }

  moveRow(listName, rowId, offset) {
    this.#changeDraft(draft => edits.moveRow(draft, listName, rowId, offset))
  }

  removeRow(listName, rowId) {
    this.#changeRowWithUndo('editor.lineRemoved', rowId, draft => edits.removeRow(draft, listName, rowId))
  }

  /** `kind` is 'ingredient', 'group', 'step' or 'title', and `listName` can also be 'removedLines'. */
  convertRow(listName, rowId, kind) {
    const convertRow = draft => edits.convertRow(draft, listName, rowId, { kind, createId: this.#createId })
    if (this.rowsById.get(rowId)?.kind === 'removed') this.#changeDraft(convertRow)
    else this.#changeRowWithUndo(`editor.converted.${kind}`, rowId, convertRow)
  }

  discardDraft() {
    return this.#draft.setValue(null)
  }

  /** Resolves to the saved recipe's id, or to null with the draft intact. */
  async saveDraft() {
    const { messages, recipes } = this.#dependencies
    if (this.isSaving || this.draft === null) return null
    this.hasAttemptedSave = true
    // An earlier message could cover the error of a field.
    messages.dismissMessage()
    this.#changeDraft(draft => edits.submitPendingText(draft, this.#createId))
    const [invalidField = null] = Object.keys(this.errors)
    this.requestFocus(invalidField)
    if (invalidField !== null) return null

    const { recipeId, mode, hasChanges, note } = this.draft
    if (mode === 'edit' && !hasChanges) {
      this.discardDraft()
      return recipeId
    }

    const recipe = this.#buildRecipe()
    this.isSaving = true
    const isSaved = await recipes.saveRecipe(recipe, note.trim())
    runInAction(() => (this.isSaving = false))
    return isSaved ? recipeId : null
  }

  #buildRecipe() {
    const { recipes, foodIndex } = this.#dependencies
    const { recipeId: id, source, chapter } = this.draft
    const summary = recipes.summariesById.get(id)
    const timestamps = { createdAt: summary?.createdAt ?? Date.now(), updatedAt: getUpdateTime(summary, Date.now()) }
    const createId = this.#createId
    return buildUserRecipe(readDraft(this.draft), { id, source, chapter, ...timestamps, foodIndex, createId })
  }

  #checkLength(text) {
    if (edits.isTooLong(text)) this.#dependencies.messages.showError('editor.errors.tooManyLines')
    return !edits.isTooLong(text)
  }

  #changeDraft(transformDraft) {
    // A text field can report its last change after the draft was saved or discarded.
    if (this.draft === null) return
    const draft = transformDraft(this.draft)
    if (!compareStructural(draft, this.draft)) this.#draft.setValue({ ...draft, hasChanges: true })
  }

  #changeRowWithUndo(translationKey, rowId, transformDraft) {
    const [row, previousDraft] = [this.rowsById.get(rowId), this.draft]
    if (!row) return
    this.#changeDraft(transformDraft)
    const revertChange = edits.createReversal(previousDraft, this.draft)
    this.#undoChange = () => this.#changeDraft(revertChange)
    const text = abbreviateRow(row)
    if (text) this.#dependencies.messages.showMessage(translationKey, { values: { text }, onUndo: this.#undoChange })
  }

  #openDraft(parsedRecipe, fields) {
    const { settings } = this.#dependencies
    const defaults = { recipeId: this.#createId(), source: 'manual', chapter: null, inputLanguage: settings.language }
    const language = parsedRecipe.language ?? settings.language
    this.hasAttemptedSave = false
    this.#draft.setValue(
      drafts.createDraft({ ...parsedRecipe, language }, { ...defaults, ...fields, createId: this.#createId }),
    )
  }
}
