import { FORMAT_VERSION } from '../../database/migrations/index'
import { readRecipes } from '../../database/recipeRepository'
import { readBackupContents, splitUserData } from '../../database/userDataRepository'
import { createBackupWriter } from '../../domain/backup/createBackupWriter'
import { splitIntoBatches } from '../../domain/records/recordLists'
import { callOptionalService } from '../core/callOptionalService'

const RECIPES_PER_PART = 25

/** Streams everything that the user made to the async `writeBytes(bytes)`. `settingRecords` include the defaults. */
export async function writeBackup(writeBytes, { database, photoFiles, settingRecords, reportProgress }) {
  const { userData, recipeIds } = await database.runQuery(readBackupContents)
  const recipeIdBatches = splitIntoBatches(recipeIds, RECIPES_PER_PART)
  const recordParts = splitUserData({ ...userData, setting: settingRecords })
  const photoNames = userData.photo.map(photo => photo.fileName).filter(Boolean)
  const partCount = recipeIdBatches.length + recordParts.length
  let completedCount = 0
  const advanceProgress = () =>
    reportProgress({ completedCount: completedCount++, totalCount: partCount + photoNames.length })

  const writer = createBackupWriter(writeBytes)
  await writer.writeManifest({ version: FORMAT_VERSION, partCount, photoCount: photoNames.length })
  for (const batch of recipeIdBatches) {
    advanceProgress()
    await writer.writePart({ recipe: await database.runQuery(connection => readRecipes(connection, batch)) })
  }
  for (const part of recordParts) {
    advanceProgress()
    await writer.writePart(part)
  }
  for (const fileName of photoNames) {
    advanceProgress()
    // A missing photo must not prevent the backup of everything else.
    const bytes = await callOptionalService(() => photoFiles.readBytes(fileName))
    if (bytes) await writer.writePhoto(fileName, bytes)
  }
  await writer.finishBackup()
}
