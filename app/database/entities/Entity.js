import { indexRecords } from '../../domain/records/recordLists'
import { selectNewerRecord } from '../../domain/records/versioning'
import { Table } from '../Table'

/**
 * One kind of user data. Besides the options of Table it takes these:
 *
 * - `isBackedUp`: false for data that belongs to one device.
 * - `resetFields`: values that replace those of each record in a backup, for fields that belong to one device.
 * - `mergeRecord(record, storedRecord)`: the version of a restored record to keep. By default, the newer one.
 * - `mergeLists(records, storedRecords)`: replaces `mergeRecord` where records with different keys interact.
 * - `recipeLink.getRecipeIds(record)`: the recipes that a record needs. They outlive the catalog and are backed up.
 * - `recipeLink.removeRecipe(records, recipeId)`: the records after that recipe is deleted.
 * - `recipeLink.replaceRecipe(records, change)`: the records after a needed recipe has changed. `change` holds
 *   `previousRecipe`, `recipe`, `foodIndex`, `createId` and the result of `recipeLink.readRelatedData(connection)`.
 */
export class Entity extends Table {
  constructor({
    isBackedUp = true,
    resetFields = {},
    mergeRecord = selectNewerRecord,
    mergeLists,
    recipeLink = {},
    ...tableOptions
  }) {
    super(tableOptions)
    Object.assign(this, { isBackedUp, resetFields, mergeRecord, mergeLists, recipeLink })
  }

  async selectRecipeIds(connection) {
    const { getRecipeIds } = this.recipeLink
    return getRecipeIds ? (await this.selectRecords(connection)).flatMap(getRecipeIds) : []
  }

  mergeRecords(transaction, records) {
    if (this.mergeLists) {
      return this.updateRecords(transaction, storedRecords => this.mergeLists(records, storedRecords))
    }

    const recordsByKey = indexRecords(records, this.keyColumn)
    const mergeByKey = storedRecords => {
      const mergedByKey = indexRecords(storedRecords, this.keyColumn)
      for (const [key, record] of recordsByKey) mergedByKey.set(key, this.mergeRecord(record, mergedByKey.get(key)))
      return [...mergedByKey.values()]
    }
    return this.updateRecords(transaction, mergeByKey, [...recordsByKey.keys()])
  }
}

/** The `recipeLink` of records that are deleted with their `recipeId`, and need it while `isInUse(record)`. */
export function linkByRecipeId(isInUse) {
  return {
    getRecipeIds: record => (isInUse(record) ? [record.recipeId] : []),
    removeRecipe: (records, recipeId) => records.filter(record => record.recipeId !== recipeId),
  }
}
