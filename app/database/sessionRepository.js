import { cookSessionTable } from './tables'

const SELECT_MISSING_RECIPE_IDS = 'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM recipe)'

/** Skips the session of a deleted recipe, whose foreign key violation would fail this write and every later one. */
export async function writeSessions(connection, sessions, savedSessions) {
  const unchangedSessions = new Set(savedSessions)
  const changedIds = sessions.filter(session => !unchangedSessions.has(session)).map(session => session.recipeId)
  const rows = await connection.getAllAsync(SELECT_MISSING_RECIPE_IDS, [JSON.stringify(changedIds)])
  const validSessions = sessions.filter(session => !rows.some(row => row.value === session.recipeId))
  await cookSessionTable.writeChanges(connection, validSessions, savedSessions)
}
