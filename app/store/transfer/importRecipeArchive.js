import { photoEntity } from '../../database/entities/annotations'
import { mergeImportedData } from '../../database/importRepository'
import { readRecipeArchive } from '../../domain/archiveImport/readRecipeArchive'
import { createTagRecord } from '../../domain/recipe/annotations'
import { buildUserRecipe } from '../../domain/recipe/buildUserRecipe'
import { UNEDITED_TIME } from '../../domain/records/versioning'
import { isDiskFullError } from './isDiskFullError'

const WRITE_BATCH_SIZE = 50

const createBatch = () => ({ recipe: [], note: [], favorite: [], rating: [], tag: [], photo: [] })

function buildRecipe({ externalId, recipe }, { i18n, settings, foodIndex }) {
  const nowMs = Date.now()
  const parsedRecipe = {
    ...recipe,
    title: recipe.title || i18n.t('recipe.untitled'),
    language: recipe.language ?? settings.language,
  }
  // externalId becomes the recipe id, so that a second import recognizes the recipe.
  const fields = { id: externalId, source: 'pasted', hasImportedDetails: true, createdAt: nowMs, updatedAt: nowMs }
  // Every device gives its ingredients and steps the same ids, so that a restored edit keeps the current step.
  let idCount = 0
  const createId = () => `${externalId}:${++idCount}`
  return buildUserRecipe(parsedRecipe, { ...fields, foodIndex, createId })
}

function addAnnotations(batch, { externalId, note, isFavorite, starCount, tagNames }, photoFileName) {
  const fields = { recipeId: externalId, updatedAt: UNEDITED_TIME }
  if (note) batch.note.push({ ...fields, text: note })
  if (isFavorite) batch.favorite.push({ ...fields, isFavorite })
  if (starCount) batch.rating.push({ ...fields, starCount })
  if (photoFileName) batch.photo.push({ ...fields, fileName: photoFileName })
  for (const name of tagNames) batch.tag.push({ ...fields, ...createTagRecord(externalId, name) })
}

/**
 * Imports another app's export in batches, and resolves to { importedCount, completedCount, duplicateCount,
 * omissions }. A completed recipe is a stored one that gained something. Call it inside `photos.runFileTask`.
 */
export async function importRecipeArchive(file, dependencies, reportProgress) {
  const { database, photos, recipes } = dependencies
  const summary = { importedCount: 0, completedCount: 0, duplicateCount: 0 }
  const photoOmissions = []
  const storedIds = new Set(recipes.summariesById.keys())
  const visitedIds = new Set()
  // A removed photo has a record too.
  const photoRecords = await database.runQuery(connection => photoEntity.selectRecords(connection))
  const idsWithPhotoRecord = new Set(photoRecords.map(photo => photo.recipeId))
  let batch = createBatch()

  async function createPhotoFile({ externalId, recipe, readPhoto }) {
    if (readPhoto === null || idsWithPhotoRecord.has(externalId)) return null
    try {
      return await photos.createFile(await readPhoto())
    } catch (error) {
      if (isDiskFullError(error)) throw error
      photoOmissions.push({ reason: 'unreadablePhoto', name: recipe.title })
      return null
    }
  }

  async function writeBatch() {
    const changedIds = await database.runTransaction(transaction => mergeImportedData(transaction, batch))
    for (const { id } of batch.recipe) {
      if (!storedIds.has(id)) summary.importedCount += 1
      else if (changedIds.has(id)) summary.completedCount += 1
      else summary.duplicateCount += 1
    }
    batch = createBatch()
  }

  async function importRecipe(entry) {
    if (visitedIds.has(entry.externalId)) {
      summary.duplicateCount += 1
      return
    }
    visitedIds.add(entry.externalId)
    batch.recipe.push(buildRecipe(entry, dependencies))
    addAnnotations(batch, entry, await createPhotoFile(entry))
    if (batch.recipe.length === WRITE_BATCH_SIZE) await writeBatch()
  }

  const omissions = await readRecipeArchive(file, { onRecipe: importRecipe, onProgress: reportProgress })
  await writeBatch()
  return { ...summary, omissions: [...omissions, ...photoOmissions] }
}
