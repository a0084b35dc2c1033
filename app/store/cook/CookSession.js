import { getProgress, getStepIndex, NO_PROGRESS } from '../../domain/recipe/cookSessions'
import { upsertRecord } from '../../domain/records/recordLists'
import { getUpdateTime, UNEDITED_TIME } from '../../domain/records/versioning'
import { makeStoreObservable } from '../core/makeStoreObservable'

const DEFAULT_SCALE = { ratio: 1, onHandIngredientId: null, pan: null, units: null, updatedAt: UNEDITED_TIME }
const DEFAULT_RECORD = { ...DEFAULT_SCALE, ...NO_PROGRESS }

/**
 * One recipe's scale, units and cooking progress. The scale and units outlive the cooking.
 * Each field is a computed value, so that a dial step re-renders only the observers of `ratio`.
 */
export class CookSession {
  #recipeId
  #records
  #settings

  constructor({ recipeId, records, settings }) {
    this.#recipeId = recipeId
    this.#records = records
    this.#settings = settings
    makeStoreObservable(this)
  }

  get record() {
    return this.#records.value.find(record => record.recipeId === this.#recipeId) ?? DEFAULT_RECORD
  }

  get ratio() {
    return this.record.ratio
  }

  get isScaled() {
    return this.ratio !== 1 || this.pan !== null
  }

  /** The cook's pan, while it is what set the ratio. */
  get pan() {
    return this.record.pan
  }

  get onHandIngredientId() {
    return this.record.onHandIngredientId
  }

  get unitSystem() {
    return this.record.units ?? this.#settings.defaultUnits
  }

  get displayOptions() {
    return { ratio: this.ratio, pan: this.pan, unitSystem: this.unitSystem, language: this.#settings.language }
  }

  get isCooking() {
    return this.record.startedAt !== null
  }

  get currentStepId() {
    return this.record.currentStepId
  }

  get checkedIngredientIds() {
    return this.record.checkedIngredientIds
  }

  getStepIndex(recipe) {
    return getStepIndex(recipe, this.currentStepId)
  }

  setRatio(ratio, onHandIngredientId = null) {
    return this.#updateScale({ ratio, onHandIngredientId, pan: null })
  }

  setPan(pan, ratio) {
    return this.#updateScale({ ratio, onHandIngredientId: null, pan })
  }

  setUnitSystem(unitSystem) {
    return this.#updateScale({ units: unitSystem === this.#settings.defaultUnits ? null : unitSystem })
  }

  startCooking() {
    if (!this.isCooking) this.#updateRecord({ startedAt: Date.now() })
  }

  setProgress(progress) {
    return this.#updateRecord(getProgress(progress))
  }

  /** Returns false if `recipe` has no step at that offset. */
  moveStep(recipe, offset) {
    const step = recipe.steps[this.getStepIndex(recipe) + offset]
    if (step) this.#updateRecord({ currentStepId: step.id })
    return step !== undefined
  }

  toggleIngredient(ingredientId) {
    const checkedIds = this.checkedIngredientIds
    const isChecked = checkedIds.includes(ingredientId)
    return this.#updateRecord({
      checkedIngredientIds: isChecked ? checkedIds.filter(id => id !== ingredientId) : [...checkedIds, ingredientId],
    })
  }

  #updateScale(changes) {
    return this.#updateRecord({ ...changes, updatedAt: getUpdateTime(this.record, Date.now()) })
  }

  #updateRecord(changes) {
    const record = { ...this.record, ...changes, recipeId: this.#recipeId }
    return this.#records.setValue(upsertRecord(this.#records.value, record, 'recipeId'))
  }
}
