import { mergeUserData } from '../../database/userDataRepository'
import { openRecipeArchive } from '../../domain/archiveImport/openRecipeArchive'
import { buildUserRecipe } from '../../domain/recipe/buildUserRecipe'
import { UNEDITED_TIME } from '../../domain/records/versioning'

const WRITE_BATCH_SIZE = 50

function convertEntry({ externalId, recipe, note, isFavorite }, { i18n, settings, foodIndex }) {
  const nowMs = Date.now()
  const parsedRecipe = {
    ...recipe,
    title: recipe.title ?? i18n.t('recipe.untitled'),
    language: recipe.language ?? settings.language,
  }
  // externalId becomes the recipe id, so that a second import recognizes the recipe.
  const fields = { id: externalId, source: 'pasted', createdAt: nowMs, updatedAt: nowMs }
  // Every device gives its ingredients and steps the same ids, so that a restored edit keeps a cook's place.
  let idCount = 0
  const createId = () => `${externalId}:${++idCount}`
  return {
    recipe: buildUserRecipe(parsedRecipe, { ...fields, foodIndex, createId }),
    note: note && { recipeId: externalId, text: note, updatedAt: UNEDITED_TIME },
    favorite: isFavorite && { recipeId: externalId, isFavorite, updatedAt: UNEDITED_TIME },
  }
}

function writeBatch(database, batch) {
  const getRecords = field => batch.map(entry => entry[field]).filter(Boolean)
  const userData = { recipe: getRecords('recipe'), note: getRecords('note'), favorite: getRecords('favorite') }
  return database.runTransaction(transaction => mergeUserData(transaction, userData))
}

/** Imports a Paprika or Mela export, one entry at a time, and resolves to a summary. */
export async function importRecipeArchive(file, dependencies, reportProgress) {
  const { database, recipes } = dependencies
  const archive = await openRecipeArchive(file)
  const knownIds = new Set(recipes.summariesById.keys())
  const summary = { importedCount: 0, duplicateCount: 0, photoCount: 0, failedEntryNames: [] }
  const batch = []

  async function importEntry(index) {
    const entry = await archive.readEntry(index)
    if (knownIds.has(entry.externalId)) {
      summary.duplicateCount += 1
      return
    }
    batch.push(convertEntry(entry, dependencies))
    knownIds.add(entry.externalId)
    summary.importedCount += 1
    summary.photoCount += entry.photoCount
  }

  for (let index = 0; index < archive.entryCount; index++) {
    reportProgress({ completedCount: index, totalCount: archive.entryCount })
    await importEntry(index).catch(error => summary.failedEntryNames.push(error.entryName ?? `#${index + 1}`))
    if (batch.length === WRITE_BATCH_SIZE) await writeBatch(database, batch.splice(0))
  }
  await writeBatch(database, batch)
  return summary
}
