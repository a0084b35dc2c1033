import { addDays } from '../../domain/plan/calendar'
import { getNextOrder, groupEntriesByDate, sumRatios } from '../../domain/plan/planEntries'
import { indexRecords } from '../../domain/records/recordLists'
import { upsertVersions } from '../../domain/records/versioning'
import { countMakeAheadDays } from '../../domain/timeline/createDish'
import { formatDay } from '../../i18n/calendarFormatters'
import { makeStoreObservable } from '../core/makeStoreObservable'

/** The recipes and free texts of each calendar date, and their shares of the shopping list. */
export class PlanStore {
  #listAndPlan
  #dependencies

  constructor({ services, listAndPlan, i18n, messages, clock, recipes, history, sessions, shopping }) {
    this.#dependencies = { services, i18n, messages, clock, recipes, history, sessions, shopping }
    this.#listAndPlan = listAndPlan
    makeStoreObservable(this)
  }

  /** Includes removed entries, which stop an older backup from restoring them. */
  get records() {
    return this.#listAndPlan.value.planEntries
  }

  /** A restored entry is hidden until the catalog has loaded its recipe. */
  get entriesByDate() {
    const { summariesById } = this.#dependencies.recipes
    const isVisible = ({ isPlanned, recipeId }) => isPlanned && (recipeId === null || summariesById.has(recipeId))
    return groupEntriesByDate(this.records.filter(isVisible))
  }

  getEntries(date) {
    return this.entriesByDate.get(date) ?? []
  }

  getDishEntries(date) {
    return this.getEntries(date).filter(entry => entry.recipeId !== null)
  }

  getEntry(entryId) {
    return this.records.find(entry => entry.id === entryId && entry.isPlanned) ?? null
  }

  getEntryTitle({ recipeId, text }) {
    const { recipes, i18n } = this.#dependencies
    return text ?? recipes.summariesById.get(recipeId)?.title[i18n.language]
  }

  /** A loaded dish that takes or keeps long may have been made ahead, except on a date with its own entry for it. */
  isCooked({ recipeId, date }) {
    const { history, recipes } = this.#dependencies
    const cookedDates = history.getCookedDates(recipeId)
    const recipe = cookedDates.length > 0 && recipes.recipesById.get(recipeId)
    const firstDate = recipe ? addDays(date, -countMakeAheadDays(recipe)) : date
    const hasOwnEntry = cookedDate => this.getEntries(cookedDate).some(entry => entry.recipeId === recipeId)
    const isMadeAhead = cookedDate => cookedDate >= firstDate && cookedDate < date && !hasOwnEntry(cookedDate)
    return cookedDates.includes(date) || cookedDates.some(isMadeAhead)
  }

  /** The dishes from today on that are not cooked and have no share of the shopping list, earliest first. */
  get pendingEntries() {
    const { clock, shopping } = this.#dependencies
    return [...this.entriesByDate.keys()]
      .filter(date => date >= clock.today)
      .sort()
      .flatMap(date => this.getDishEntries(date))
      .filter(entry => !this.isCooked(entry) && !shopping.hasSource(entry.id))
  }

  /** A recipe that was listed from its own page covers its earliest pending entries, up to the listed ratio. */
  isListed({ id, recipeId }) {
    const { shopping } = this.#dependencies
    const index = this.pendingEntries.findIndex(entry => entry.id === id)
    if (index === -1) return shopping.hasSource(id)
    return sumRatios(this.pendingEntries.slice(0, index + 1), recipeId) <= shopping.getUnboughtRatio(recipeId)
  }

  /** The dishes from today to `lastDate` that are neither cooked nor on the shopping list. */
  getUnlistedEntries(lastDate) {
    return this.pendingEntries.filter(entry => entry.date <= lastDate && !this.isListed(entry))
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
    const { shopping } = this.#dependencies
    if (!shopping.hasSource(entryId)) return this.#updateEntry(entryId, { ratio })
    const recipesById = await this.#loadRecipes([entryId])
    if (!recipesById) return false
    this.#updateEntry(entryId, { ratio })
    return this.#setShoppingSources([entryId], recipesById)
  }

  async addToShoppingList(lastDate) {
    const entryIds = this.getUnlistedEntries(lastDate).map(entry => entry.id)
    const recipesById = entryIds.length > 0 && (await this.#loadRecipes(entryIds))
    if (!recipesById || !(await this.#setShoppingSources(entryIds, recipesById))) return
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
    const planEntries = upsertVersions(this.records, [entry], { keyField: 'id', nowMs: Date.now() })
    return this.#listAndPlan.setValue({ ...this.#listAndPlan.value, planEntries })
  }

  /** Resolves to false if the write fails, or if the entry was deleted with its recipe. */
  async #updateEntry(entryId, changes) {
    const entry = this.records.find(record => record.id === entryId)
    return entry !== undefined && this.#saveEntry({ ...entry, ...changes })
  }

  /** Resolves to a function that undoes the removal, or to null if nothing was removed. */
  async #unplanEntry(entryId) {
    const { shopping } = this.#dependencies
    const pendingWrite = this.#updateEntry(entryId, { isPlanned: false })
    const restoreSource = shopping.hasSource(entryId) ? shopping.removeSource(entryId) : null
    const undoRemoval = () => Promise.all([restoreSource?.(), this.#updateEntry(entryId, { isPlanned: true })])
    return (await pendingWrite) ? undoRemoval : null
  }

  #listEntries(entryIds) {
    return entryIds.map(this.getEntry).filter(Boolean)
  }

  /** Resolves to the recipes of `entryIds` by id, or to null if one fails to load. */
  #loadRecipes(entryIds) {
    const { messages, recipes } = this.#dependencies
    const loadRecipe = ({ recipeId }) => recipes.recipesById.get(recipeId) ?? recipes.loadRecipe(recipeId)
    return messages.reportFailure('errors.unexpected', async () => {
      const loadedRecipes = await Promise.all(this.#listEntries(entryIds).map(loadRecipe))
      return indexRecords(loadedRecipes.filter(Boolean))
    })
  }

  #setShoppingSources(entryIds, recipesById) {
    const { shopping } = this.#dependencies
    const createSource = ({ id, recipeId, ratio }) => ({ id, ratio, recipe: recipesById.get(recipeId) })
    return shopping.setSources(this.#listEntries(entryIds).map(createSource))
  }

  #showMessage(translationKey, entry, onUndo) {
    const { i18n, messages } = this.#dependencies
    const values = { title: this.getEntryTitle(entry) }
    messages.showMessage(translationKey, { values, caption: formatDay(entry.date, i18n.t), onUndo })
  }
}
