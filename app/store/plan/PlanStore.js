import { planEntryEntity } from '../../database/entities/plan'
import { getNextOrder, groupEntriesByDate, sumRatios } from '../../domain/plan/planEntries'
import { indexRecords } from '../../domain/records/recordLists'
import { upsertVersions } from '../../domain/records/versioning'
import { formatDay } from '../../i18n/calendarFormatters'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

/** The recipes and free texts of each calendar date, and their shares of the shopping list. */
export class PlanStore {
  #records
  #dependencies

  constructor({ services, database, i18n, messages, clock, recipes, history, sessions, shopping }) {
    this.#dependencies = { services, i18n, messages, clock, recipes, history, sessions, shopping }
    this.#records = persistTable({ database, messages }, planEntryEntity)
    makeStoreObservable(this)
  }

  loadState() {
    return this.#records.loadValue()
  }

  /** A restored entry is hidden until the catalog has loaded its recipe. */
  get entriesByDate() {
    const { summariesById } = this.#dependencies.recipes
    const isVisible = ({ isPlanned, recipeId }) => isPlanned && (recipeId === null || summariesById.has(recipeId))
    return groupEntriesByDate(this.#records.value.filter(isVisible))
  }

  getEntries(date) {
    return this.entriesByDate.get(date) ?? []
  }

  getDishEntries(date) {
    return this.getEntries(date).filter(entry => entry.recipeId !== null)
  }

  getEntry(entryId) {
    return this.#records.value.find(entry => entry.id === entryId && entry.isPlanned) ?? null
  }

  getEntryTitle({ recipeId, text }) {
    const { recipes, i18n } = this.#dependencies
    return text ?? recipes.summariesById.get(recipeId)?.title[i18n.language]
  }

  /** `startDate` is the first on which the dish may have been made ahead. */
  isCooked({ recipeId, date, startDate = date }) {
    return this.#dependencies.history.getCookedDates(recipeId).some(each => each >= startDate && each <= date)
  }

  getOpenEntries(date) {
    return this.getDishEntries(date).filter(entry => !this.isCooked(entry))
  }

  /** The dishes from today to `lastDate` that are neither cooked nor on the shopping list. */
  getUnlistedEntries(lastDate) {
    const { clock, shopping } = this.#dependencies
    return [...this.entriesByDate.keys()]
      .filter(date => date >= clock.today && date <= lastDate)
      .sort()
      .flatMap(date => this.getOpenEntries(date))
      .filter(entry => !shopping.hasSource(entry.id))
  }

  /** `fields` has `recipeId` and optionally `ratio`, or `text`. */
  async addEntry(date, fields) {
    const id = this.#dependencies.services.device.createId()
    const entry = {
      id,
      recipeId: null,
      ratio: 1,
      text: null,
      ...fields,
      ...this.#getLastPosition(date),
      isPlanned: true,
    }
    if (await this.#saveEntry(entry)) this.#showMessage('plan.added', entry, () => this.#unplanEntry(id))
  }

  async moveEntry(entryId, date) {
    const entry = this.getEntry(entryId)
    if (entry?.date === date || !(await this.#updateEntry(entryId, this.#getLastPosition(date)))) return
    const onUndo = () => this.#updateEntry(entryId, { date: entry.date, order: entry.order })
    this.#showMessage('plan.moved', { ...entry, date }, onUndo)
  }

  async removeEntry(entryId) {
    const entry = this.getEntry(entryId)
    const onUndo = entry && (await this.#unplanEntry(entryId))
    if (onUndo) this.#showMessage('plan.removed', entry, onUndo)
  }

  setText(entryId, text) {
    return this.#updateEntry(entryId, { text })
  }

  async setRatio(entryId, ratio) {
    const isSaved = await this.#updateEntry(entryId, { ratio })
    if (isSaved && this.#dependencies.shopping.hasSource(entryId)) await this.#setShoppingSources([entryId])
  }

  async addToShoppingList(lastDate) {
    const entryIds = this.getUnlistedEntries(lastDate).map(entry => entry.id)
    if (entryIds.length === 0 || !(await this.#setShoppingSources(entryIds))) return
    const { messages, shopping } = this.#dependencies
    const onUndo = () => entryIds.forEach(shopping.removeSource)
    messages.showMessage('plan.addedToList', { values: { count: entryIds.length }, onUndo })
  }

  /** Scales a recipe to the yield planned for `date`, unless it is already cooking. */
  applyYield({ date, recipeId }) {
    const session = this.#dependencies.sessions.getSession(recipeId)
    const ratio = sumRatios(this.getEntries(date), recipeId)
    if (!session.isCooking && ratio !== session.ratio) session.setRatio(ratio)
  }

  startCooking({ date, recipeId }) {
    const { messages, sessions } = this.#dependencies
    // A message would cover the controls of Cook Mode.
    messages.dismissMessage()
    this.applyYield({ date, recipeId })
    sessions.getSession(recipeId).startCooking()
  }

  #getLastPosition(date) {
    return { date, order: getNextOrder(this.getEntries(date)) }
  }

  #saveEntry(entry) {
    return this.#records.setValue(upsertVersions(this.#records.value, [entry], { keyField: 'id', nowMs: Date.now() }))
  }

  /** Resolves to false if the write fails, or if the entry was deleted with its recipe. */
  async #updateEntry(entryId, changes) {
    const entry = this.#records.value.find(record => record.id === entryId)
    return entry !== undefined && this.#saveEntry({ ...entry, ...changes })
  }

  /** Resolves to a function that undoes the removal, or to null if nothing was removed. */
  async #unplanEntry(entryId) {
    const { shopping } = this.#dependencies
    if (!(await this.#updateEntry(entryId, { isPlanned: false }))) return null
    const restoreShare = shopping.hasSource(entryId) ? shopping.removeSource(entryId) : null
    return async () => (await this.#updateEntry(entryId, { isPlanned: true })) && restoreShare?.()
  }

  #setShoppingSources(entryIds) {
    const { messages, recipes, shopping } = this.#dependencies
    const listEntries = () => entryIds.map(this.getEntry).filter(Boolean)
    return messages.reportFailure('errors.unexpected', async () => {
      const loadedRecipes = await Promise.all(listEntries().map(entry => recipes.loadRecipe(entry.recipeId)))
      const recipesById = indexRecords(loadedRecipes.filter(Boolean))
      // The entries are read again, because they can change while their recipes load.
      return shopping.setSources(
        listEntries().map(({ id, recipeId, ratio }) => ({ id, ratio, recipe: recipesById.get(recipeId) })),
      )
    })
  }

  #showMessage(translationKey, entry, onUndo) {
    const { i18n, messages } = this.#dependencies
    const values = { title: this.getEntryTitle(entry) }
    messages.showMessage(translationKey, { values, caption: formatDay(entry.date, i18n.t), onUndo })
  }
}
