import debounce from 'lodash.debounce'
import { observableRef, runInAction } from 'mobx'

import { excludeRecords } from '../../domain/records/recordLists'
import { getContributingRecipeIds } from '../../domain/shopping/contributions'
import { describeShoppingItem, getItemDisplayQuantity } from '../../domain/shopping/describeShoppingItem'
import { addTypedItems, editItem } from '../../domain/shopping/editShoppingList'
import { undoRemoval } from '../../domain/shopping/mergeShoppingItems'
import { createRecipeEntries } from '../../domain/shopping/shoppingEntries'
import * as shoppingItems from '../../domain/shopping/shoppingItems'
import { groupIntoSections, HOME_SECTION, isStaple } from '../../domain/shopping/shoppingSections'
import * as shoppingSources from '../../domain/shopping/shoppingSources'
import { makeStoreObservable } from '../core/makeStoreObservable'

const BASKET_DELAY_MS = 2000
const MAX_TYPED_LENGTH = 1000

export class ShoppingStore {
  /** Checked lines stay in their section until the user pauses, so that no row moves under a finger. */
  recentlyCheckedIds = []
  #storedList
  #dependencies
  #scheduleBasketUpdate = debounce(() => runInAction(() => (this.recentlyCheckedIds = [])), BASKET_DELAY_MS)

  constructor({ services, listAndPlan, i18n, foodIndex, messages, settings, device }) {
    this.#dependencies = { createId: () => services.device.createId(), i18n, foodIndex, messages, settings, device }
    this.#storedList = listAndPlan
    makeStoreObservable(this, { recentlyCheckedIds: observableRef })
  }

  loadState() {
    return this.#storedList.loadValue()
  }

  startEffects() {
    return [this.#scheduleBasketUpdate.cancel]
  }

  /** Which lines show the same unit depends on the unit system, so they merge here and are saved with the next change. */
  get list() {
    const { value } = this.#storedList
    const getDisplayUnit = item => getItemDisplayQuantity(item, this.displayOptions).unit
    return { ...value, items: shoppingItems.mergeDuplicateItems(value.items, getDisplayUnit) }
  }

  get items() {
    return this.list.items
  }

  get itemsById() {
    return new Map(this.items.map(item => [item.id, item]))
  }

  get sections() {
    return groupIntoSections(this.items, { ...this.#getStapleOptions(), recentlyCheckedIds: this.recentlyCheckedIds })
  }

  /** What is left to buy, in aisle order. */
  get uncheckedItems() {
    return this.sections.flatMap(({ aisle, items }) =>
      aisle === HOME_SECTION ? [] : items.filter(item => !item.checked),
    )
  }

  get recipeIds() {
    return getContributingRecipeIds(this.items)
  }

  get displayOptions() {
    const { settings, foodIndex } = this.#dependencies
    return { language: settings.language, unitSystem: settings.defaultUnits, foodIndex }
  }

  getItem(itemId) {
    return this.itemsById.get(itemId) ?? null
  }

  getSectionItems(aisle) {
    return this.sections.find(section => section.aisle === aisle)?.items ?? []
  }

  describeItem(item) {
    return describeShoppingItem(item, this.displayOptions)
  }

  isStaple(item) {
    return isStaple(item, this.#getStapleOptions())
  }

  async addRecipe(recipe, ratio, { replacesExisting = false } = {}) {
    const { messages, foodIndex, createId } = this.#dependencies
    const options = { ratio, foodIndex, createId }
    const changeList = replacesExisting ? shoppingSources.replaceRecipe : shoppingSources.addRecipe
    if (createRecipeEntries(recipe, options).length === 0) messages.showError('shopping.nothingToAdd')
    else if (await this.#setList(changeList(this.list, recipe, options))) messages.showMessage('shopping.recipeAdded')
  }

  /** A source stays listed after its lines are bought and cleared. */
  hasSource(sourceId) {
    return this.list.sources.some(source => source.id === sourceId)
  }

  /** Returns the ratio of the source `sourceId` while one of its lines is left to buy, or else 0. */
  getUnboughtRatio(sourceId) {
    const source = this.list.sources.find(({ id }) => id === sourceId)
    return source?.ratio && this.#hasUnboughtShare(source) ? source.ratio : 0
  }

  /** Adds each `{ id, recipe, ratio }` of `sources`, or changes the unchecked share of one that is listed. */
  setSources(sources) {
    const { foodIndex, createId } = this.#dependencies
    const setSource = (list, source) => shoppingSources.setSource(list, source, { foodIndex, createId })
    return this.#setList(sources.reduce(setSource, this.list))
  }

  /** Removes the unchecked share of a source. Returns a function that undoes the removal. */
  removeSource(sourceId) {
    return this.#applyRemoval(shoppingSources.removeSource(this.list, sourceId)).onUndo
  }

  /** Resolves to the lines that received the items in `text`, or to null if nothing was saved. */
  async addTypedItem(text) {
    const { messages, createId } = this.#dependencies
    if (text.length > MAX_TYPED_LENGTH) {
      messages.showError('shopping.textTooLong', { count: MAX_TYPED_LENGTH })
      return null
    }
    const previousContributions = new Set(this.items.map(item => item.contributions))
    const pendingWrite = this.#setList(addTypedItems(this.list, text, { ...this.displayOptions, createId }))
    const addedItems = this.items.filter(item => !previousContributions.has(item.contributions))
    return (await pendingWrite) ? addedItems : null
  }

  toggleItem(itemId) {
    this.recentlyCheckedIds = [...this.recentlyCheckedIds, itemId]
    this.#scheduleBasketUpdate()
    return this.#changeItems(item => item.id === itemId && { checked: !item.checked })
  }

  /** Moves a staple, in all of its units, to its aisle for this trip. */
  markNeeded({ nameKey }) {
    return this.#changeItems(item => item.nameKey === nameKey && { isNeeded: true })
  }

  /** `changes` has those of `name`, `quantity`, `aisle` and `isStaple` that the user changed. */
  async editItem(itemId, changes) {
    const item = this.getItem(itemId)
    if (item === null) return false
    return this.#setList(editItem(this.list, item, changes, { ...this.displayOptions, nowMs: Date.now() }))
  }

  /** Moves a line by `offset` rows within its aisle. */
  async moveItem(itemId, offset) {
    const item = this.getItem(itemId)
    const sectionItems = this.getSectionItems(item?.aisle)
    const targetItem = sectionItems.includes(item) && sectionItems[sectionItems.indexOf(item) + offset]
    if (targetItem) await this.#setList({ ...this.list, items: shoppingItems.moveItem(this.items, item, targetItem) })
  }

  deleteItem(itemId) {
    return this.deleteItems(this.items.filter(item => item.id === itemId))
  }

  clearCheckedItems() {
    return this.deleteItems(this.items.filter(item => item.checked))
  }

  /** A source that was not fully bought leaves the list too, so that the plan offers its dish again. */
  clearList() {
    return this.deleteItems(
      this.items,
      this.list.sources.filter(source => !this.#hasUnboughtShare(source)),
    )
  }

  async deleteItems(removedItems, sources = this.list.sources) {
    if (removedItems.length === 0) return
    const values = { count: removedItems.length, name: this.describeItem(removedItems[0]).name }
    const items = excludeRecords(this.items, removedItems)
    await this.#removeWithUndo({ ...this.list, items, sources }, 'shopping.linesRemoved', values)
  }

  removeRecipe({ id, title }) {
    const values = { title: title[this.displayOptions.language] }
    return this.#removeWithUndo(shoppingSources.removeRecipe(this.list, id), 'shopping.recipeRemoved', values)
  }

  shareList() {
    const { i18n, device } = this.#dependencies
    const formatItem = item => `${item.checked ? '☑' : '☐'} ${this.describeItem(item).text}`
    const formatSection = ({ aisle, items }) => [i18n.t(`aisles.${aisle}`), ...items.map(formatItem)].join('\n')
    return device.shareText(this.sections.map(formatSection).join('\n\n'))
  }

  #hasUnboughtShare(source) {
    return this.uncheckedItems.some(item => item.contributions.some(({ sourceId }) => sourceId === source.id))
  }

  #getStapleOptions() {
    return { staplePreferences: this.list.staplePreferences, foodIndex: this.#dependencies.foodIndex }
  }

  #setList(list) {
    return this.#storedList.setValue(list)
  }

  /** `getChanges(item)` returns the fields to change, or false. */
  #changeItems(getChanges) {
    const changeItem = (item, changes) => (changes ? { ...item, ...changes } : item)
    return this.#setList({ ...this.list, items: this.items.map(item => changeItem(item, getChanges(item))) })
  }

  #applyRemoval(listAfter) {
    const listBefore = this.list
    const onUndo = () => this.#setList(undoRemoval(this.list, { listBefore, listAfter }))
    return { pendingWrite: this.#setList(listAfter), onUndo }
  }

  async #removeWithUndo(listAfter, translationKey, values) {
    const { pendingWrite, onUndo } = this.#applyRemoval(listAfter)
    if (await pendingWrite) this.#dependencies.messages.showMessage(translationKey, { values, onUndo })
  }
}
