import { aislePreferenceEntity, shoppingItemEntity } from '../../database/entities/shopping'
import { getUpdateTime } from '../../domain/records/versioning'
import { excludeRecords, moveElement, upsertRecord } from '../../domain/records/recordLists'
import { getContributingRecipeIds, removeRecipeContributions } from '../../domain/shopping/contributions'
import { describeShoppingItem } from '../../domain/shopping/describeShoppingItem'
import { createRecipeEntries, createTypedEntry, resolveTypedName } from '../../domain/shopping/shoppingEntries'
import * as shoppingItems from '../../domain/shopping/shoppingItems'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTables } from '../core/PersistedValue'

export class ShoppingStore {
  #list
  #dependencies

  constructor({ services, database, i18n, foodIndex, messages, settings, device }) {
    this.#dependencies = { services, i18n, foodIndex, messages, settings, device }
    this.#list = persistTables(
      { database, messages },
      { items: shoppingItemEntity, aislePreferences: aislePreferenceEntity },
    )
    makeStoreObservable(this)
  }

  loadState() {
    return this.#list.loadValue()
  }

  get items() {
    return this.#list.value.items
  }

  get sections() {
    return shoppingItems.groupByAisle(this.items)
  }

  get uncheckedItems() {
    return this.sections.flatMap(section => section.items).filter(item => !item.checked)
  }

  get recipeIds() {
    return getContributingRecipeIds(this.items)
  }

  get displayOptions() {
    const { settings, foodIndex } = this.#dependencies
    return { language: settings.language, unitSystem: settings.defaultUnits, foodIndex }
  }

  getItem(itemId) {
    return this.items.find(item => item.id === itemId) ?? null
  }

  describeItem(item) {
    return describeShoppingItem(item, this.displayOptions)
  }

  async addRecipe(recipe, ratio, { replacesExisting = false } = {}) {
    const { messages } = this.#dependencies
    const items = replacesExisting ? removeRecipeContributions(this.items, recipe.id) : this.items
    const entries = createRecipeEntries(recipe, { ...this.displayOptions, ratio })
    if (entries.length === 0) messages.showError('shopping.nothingToAdd')
    else if (await this.#addEntries(items, entries)) messages.showMessage('shopping.recipeAdded')
  }

  addTypedItem(text) {
    return this.#addEntries(this.items, [createTypedEntry(text, this.displayOptions)])
  }

  toggleItem(itemId) {
    return this.#setItems(this.items.map(item => (item.id === itemId ? { ...item, checked: !item.checked } : item)))
  }

  /** Each of `name`, `quantity` and `aisle` is null if the user left it unchanged. */
  async editItem(itemId, { name, quantity, aisle }) {
    let item = this.getItem(itemId)
    if (item === null) return false
    if (name) item = { ...item, ...resolveTypedName(name, this.displayOptions), aisle: item.aisle }
    if (quantity) item = shoppingItems.replaceQuantity(item, quantity)
    const items = upsertRecord(this.items, item)
    return aisle ? this.#moveToAisle(items, item.nameKey, aisle) : this.#setItems(items)
  }

  reorderAisle(orderedIds) {
    return this.#setItems(shoppingItems.reorderItems(this.items, orderedIds))
  }

  moveItem(itemId, offset) {
    const aisleIds = shoppingItems.getAisleItems(this.items, this.getItem(itemId)?.aisle).map(item => item.id)
    const index = aisleIds.indexOf(itemId)
    return this.reorderAisle(moveElement(aisleIds, index, index + offset))
  }

  deleteItem(itemId) {
    return this.#removeWithUndo(item => item.id === itemId)
  }

  clearCheckedItems() {
    return this.#removeWithUndo(item => item.checked)
  }

  removeRecipe(recipeId) {
    return this.#setItems(removeRecipeContributions(this.items, recipeId))
  }

  shareList() {
    const { i18n, device } = this.#dependencies
    const formatItem = item => `${item.checked ? '☑' : '☐'} ${this.describeItem(item).text}`
    const formatSection = ({ aisle, items }) => [i18n.t(`aisles.${aisle}`), ...items.map(formatItem)].join('\n')
    return device.shareText(this.sections.map(formatSection).join('\n\n'))
  }

  #setItems(items) {
    return this.#list.setValue({ ...this.#list.value, items })
  }

  #moveToAisle(items, nameKey, aisle) {
    const { aislePreferences } = this.#list.value
    const previousPreference = aislePreferences.find(preference => preference.nameKey === nameKey)
    const preference = { nameKey, aisle, updatedAt: getUpdateTime(previousPreference, Date.now()) }
    return this.#list.setValue({
      items: shoppingItems.moveToAisle(items, nameKey, aisle),
      aislePreferences: upsertRecord(aislePreferences, preference, 'nameKey'),
    })
  }

  #addEntries(items, entries) {
    const { createId } = this.#dependencies.services.device
    const { aislePreferences } = this.#list.value
    return this.#setItems(shoppingItems.addEntries(items, entries, { aislePreferences, createId }))
  }

  async #removeWithUndo(shouldRemove) {
    const removedItems = this.items.filter(shouldRemove)
    if (removedItems.length === 0 || !(await this.#setItems(this.items.filter(item => !shouldRemove(item))))) return

    const onUndo = () => this.#setItems([...this.items, ...excludeRecords(removedItems, this.items)])
    this.#dependencies.messages.showMessage('shopping.itemsRemoved', { values: { count: removedItems.length }, onUndo })
  }
}
