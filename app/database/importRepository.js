import { indexRecords } from '../domain/records/recordLists'
import { UNEDITED_TIME } from '../domain/records/versioning'
import { favoriteEntity, noteEntity, photoEntity, ratingEntity, tagEntity } from './entities/annotations'
import { readRecipes, replaceRecipes } from './recipeRepository'
import { mergeUserData } from './userDataRepository'

const ANNOTATION_ENTITIES = [noteEntity, favoriteEntity, ratingEntity, tagEntity, photoEntity]
const DETAIL_FIELDS = ['description', 'attribution', 'chapter']

// Format version 1 began an imported note with the description and ended it with the source.
function removeDetailsFromNote(note, { description, attribution }) {
  if (note.updatedAt !== UNEDITED_TIME) return note
  const prefix = description && `${note.text}\n\n`.startsWith(`${description.en}\n\n`) ? description.en : ''
  const paragraphs = note.text.slice(prefix.length).trim().split('\n\n')
  const isSourceLine = line => attribution?.toLowerCase().includes(line.toLowerCase())
  if (paragraphs.at(-1).split('\n').every(isSourceLine)) paragraphs.pop()
  return { ...note, text: paragraphs.join('\n\n') }
}

// This happens once for each recipe, so that a detail that the user then removes stays removed. It is no edit, so
// `updatedAt` does not change. Resolves to the ids of the recipes that gained a detail.
async function fillRecipeDetails(transaction, userData) {
  const importsById = indexRecords(userData.recipe)
  const storedRecipes = await readRecipes(transaction, [...importsById.keys()])
  const changedIds = []
  const recipes = storedRecipes
    .filter(recipe => !recipe.hasImportedDetails)
    .map(recipe => {
      const details = DETAIL_FIELDS.map(field => [field, recipe[field] ?? importsById.get(recipe.id)[field]])
      if (details.some(([field, value]) => value !== recipe[field])) changedIds.push(recipe.id)
      return { ...recipe, ...Object.fromEntries(details), hasImportedDetails: true }
    })
  if (recipes.length === 0) return []

  await replaceRecipes(transaction, recipes)
  const recipesById = indexRecords(recipes)
  const cleanNote = note =>
    recipesById.has(note.recipeId) ? removeDetailsFromNote(note, recipesById.get(note.recipeId)) : note
  await noteEntity.updateRecords(transaction, notes => notes.map(cleanNote), changedIds)
  return changedIds
}

/**
 * Adds what is missing of the imported `userData`, whose annotations have UNEDITED_TIME. Resolves to the Set of the
 * recipe ids that gained anything.
 */
export async function mergeImportedData(transaction, userData) {
  const changedIds = new Set(await fillRecipeDetails(transaction, userData))
  for (const entity of ANNOTATION_ENTITIES) {
    const newRecordsByKey = indexRecords(userData[entity.name], entity.keyColumn)
    const storedRecords = await entity.selectByKeys(transaction, [...newRecordsByKey.keys()])
    for (const record of storedRecords) newRecordsByKey.delete(record[entity.keyColumn])
    for (const record of newRecordsByKey.values()) changedIds.add(record.recipeId)
  }
  await mergeUserData(transaction, userData)
  return changedIds
}
