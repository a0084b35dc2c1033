import { writeRecipes } from '../../database/recipeRepository'
import { favoriteTable, noteTable } from '../../database/tables'
import { openRecipeArchive } from '../../domain/archiveImport/openRecipeArchive'
import { buildUserRecipe } from '../../domain/recipe/buildUserRecipe'

const WRITE_BATCH_SIZE = 50

function convertEntry({ externalId, recipe, note, isFavorite }, { services, i18n, settings, foodIndex }) {
  const nowMs = Date.now()
  const parsedRecipe = {
    ...recipe,
    title: recipe.title ?? i18n.t('recipe.untitled'),
    language: recipe.language ?? settings.language,
  }
  // externalId becomes the recipe id, so that a second import recognizes the recipe.
  const fields = { id: externalId, source: 'pasted', createdAt: nowMs, updatedAt: nowMs }
  return {
    recipe: buildUserRecipe(parsedRecipe, { ...fields, foodIndex, createId: services.device.createId }),
    note: note && { recipeId: externalId, text: note, updatedAt: nowMs },
    favorite: isFavorite && { recipeId: externalId, isFavorite, updatedAt: nowMs },
  }
}

function writeBatch(database, batch) {
  const getRecords = field => batch.map(entry => entry[field]).filter(Boolean)
  return database.runTransaction(async connection => {
    await writeRecipes(connection, getRecords('recipe'))
    await noteTable.upsertRecords(connection, getRecords('note'))
    await favoriteTable.upsertRecords(connection, getRecords('favorite'))
  })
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
