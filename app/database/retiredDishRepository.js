// A version 1 backup has no built-in recipes, so its notes and favorites can refer to one that has left the catalog.
import { mapLanguages } from '../domain/recipe/mapLanguages'
import { recipeSchema } from '../domain/recipe/recipeSchema'
import { indexRecords } from '../domain/records/recordLists'
import { favoriteEntity, noteEntity } from './entities/annotations'
import { readLinkedRecipeIds } from './recipeRepository'
import { recipeTable } from './tables'
import { mergeUserData } from './userDataRepository'

// A catalog id is the dish's name. The id of a user recipe has a digit or a colon.
const CATALOG_ID = /^[a-z]+(?:-[a-z]+)*$/

const formatTitle = catalogId => catalogId.replaceAll('-', ' ').replace(/\b\w/g, letter => letter.toUpperCase())
const getSubstituteId = catalogId => `retired:${catalogId}`

function buildSubstituteRecipe({ recipeId, updatedAt }) {
  return recipeSchema.parse({
    id: getSubstituteId(recipeId),
    source: 'manual',
    title: mapLanguages(() => formatTitle(recipeId)),
    baseYield: 1,
    yieldUnit: 'batch',
    textLanguage: 'en',
    createdAt: updatedAt,
    updatedAt,
    ingredients: [],
    steps: [],
  })
}

/**
 * Moves each note on a missing built-in recipe to an empty user recipe with the dish's name. Resolves to the
 * `noteCount`, and the `titles` of the missing recipes with a note or a favorite. The catalog must be fully loaded.
 */
export async function recoverRetiredNotes(transaction) {
  const linkedIds = await readLinkedRecipeIds(transaction, [noteEntity, favoriteEntity])
  const catalogIds = [...linkedIds].filter(id => CATALOG_ID.test(id))
  const summariesById = indexRecords(await recipeTable.selectByKeys(transaction, catalogIds))
  const retiredIds = catalogIds.filter(id => !summariesById.has(id))
  const notes = (await noteEntity.selectByKeys(transaction, retiredIds)).filter(note => note.text !== '')

  if (notes.length > 0) {
    await noteEntity.updateRecords(transaction, records => records.filter(note => !retiredIds.includes(note.recipeId)))
    await mergeUserData(transaction, {
      recipe: notes.map(buildSubstituteRecipe),
      note: notes.map(note => ({ ...note, recipeId: getSubstituteId(note.recipeId) })),
    })
  }
  return { titles: retiredIds.map(formatTitle), noteCount: notes.length }
}
