import { diffRecords } from '../domain/records/recordLists'
import { cookSessionTable } from './tables'

const SELECT_EXISTING_RECIPES = 'SELECT id FROM recipe WHERE id IN (SELECT value FROM json_each(?))'

/**
 * Skips the session of a deleted recipe, whose foreign key violation would fail this write and every later one.
 * A session is only ever deleted by the cascade from its recipe.
 */
export async function writeSessions(connection, sessions, savedSessions) {
  const { changedRecords } = diffRecords(sessions, savedSessions, 'recipeId')
  const changedIds = changedRecords.map(session => session.recipeId)
  const recipes = await connection.getAllAsync(SELECT_EXISTING_RECIPES, [JSON.stringify(changedIds)])
  const validSessions = changedRecords.filter(session => recipes.some(recipe => recipe.id === session.recipeId))
  await cookSessionTable.upsertRecords(connection, validSessions)
}
