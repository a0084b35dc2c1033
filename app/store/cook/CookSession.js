import { upsertRecord } from '../../domain/records/recordLists'
import { makeStoreObservable } from '../core/makeStoreObservable'

export const NO_PROGRESS = { currentStep: 0, checkedIngredientIds: [], startedAt: null }
const DEFAULT_RECORD = { ratio: 1, onHandIngredientId: null, units: null, ...NO_PROGRESS }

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
    return this.ratio !== 1
  }

  get onHandIngredientId() {
    return this.record.onHandIngredientId
  }

  get unitSystem() {
    return this.record.units ?? this.#settings.defaultUnits
  }

  get displayOptions() {
    return { ratio: this.ratio, unitSystem: this.unitSystem, language: this.#settings.language }
  }

  get isCooking() {
    return this.record.startedAt !== null
  }

  get currentStep() {
    return this.record.currentStep
  }

  get checkedIngredientIds() {
    return this.record.checkedIngredientIds
  }

  // An edit can remove the step that was current.
  getStepIndex(recipe) {
    return Math.min(this.currentStep, recipe.steps.length - 1)
  }

  setRatio(ratio, onHandIngredientId = null) {
    return this.#updateRecord({ ratio, onHandIngredientId })
  }

  setUnitSystem(unitSystem) {
    return this.#updateRecord({ units: unitSystem === this.#settings.defaultUnits ? null : unitSystem })
  }

  startCooking() {
    if (!this.isCooking) this.#updateRecord({ startedAt: Date.now() })
  }

  setProgress({ currentStep, checkedIngredientIds, startedAt }) {
    return this.#updateRecord({ currentStep, checkedIngredientIds, startedAt })
  }

  /** Returns false if `recipe` has no step at that offset. */
  moveStep(recipe, offset) {
    const currentStep = this.getStepIndex(recipe) + offset
    const hasStep = currentStep in recipe.steps
    if (hasStep) this.#updateRecord({ currentStep })
    return hasStep
  }

  toggleIngredient(ingredientId) {
    const checkedIds = this.checkedIngredientIds
    const isChecked = checkedIds.includes(ingredientId)
    return this.#updateRecord({
      checkedIngredientIds: isChecked ? checkedIds.filter(id => id !== ingredientId) : [...checkedIds, ingredientId],
    })
  }

  #updateRecord(changes) {
    const record = { ...this.record, ...changes, recipeId: this.#recipeId }
    return this.#records.setValue(upsertRecord(this.#records.value, record, 'recipeId'))
  }
}
