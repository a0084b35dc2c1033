import { readCatalogHash } from '../../database/catalogRepository'
import { FORMAT_VERSION, migrateBackupPart } from '../../database/migrations/index'
import { recoverRetiredNotes } from '../../database/retiredDishRepository'
import { mergeUserData, validateUserData } from '../../database/userDataRepository'
import { detectDamage, openBackup } from '../../domain/backup/openBackup'

function readPart(backup, partIndex, context) {
  return detectDamage(async () =>
    validateUserData(migrateBackupPart(await backup.readPart(partIndex), backup.version, context)),
  )
}

function summarizeRestore(recipeCount, invalidRecords) {
  const invalidTitles = invalidRecords.map(record => record?.title?.en).filter(title => typeof title === 'string')
  return { recipeCount, invalidTitles, otherInvalidCount: invalidRecords.length - invalidTitles.length }
}

/**
 * Merges a picked backup `file` part by part, in one transaction, and resolves to a summary. A damaged file changes
 * nothing; an invalid record in an intact file is left out. The caller deletes the photo files that have no record.
 */
export async function restoreBackup(file, { database, photoFiles, catalogHash, reportProgress }) {
  const backup = await openBackup(file, FORMAT_VERSION)
  const storedPhotoNames = new Set(await photoFiles.listFileNames())
  const isFileMissing = ({ fileName }) => fileName !== null && !backup.hasPhoto(fileName)
  let completedCount = 0
  const advanceProgress = () =>
    reportProgress({ completedCount: completedCount++, totalCount: backup.partCount + backup.photoCount })

  async function extractPhotos(photoRecords) {
    for (const { fileName } of photoRecords.filter(photo => photo.fileName !== null)) {
      advanceProgress()
      if (storedPhotoNames.has(fileName)) continue
      await photoFiles.writeBytes(fileName, await detectDamage(() => backup.readPhoto(fileName)))
    }
  }

  return database.runTransaction(async transaction => {
    const invalidRecordLists = []
    let recipeCount = 0
    for (let partIndex = 0; partIndex < backup.partCount; partIndex++) {
      advanceProgress()
      const { userData, invalidRecords } = await readPart(backup, partIndex, transaction.context)
      const photoRecords = userData.photo.filter(photo => !isFileMissing(photo))
      await extractPhotos(photoRecords)
      recipeCount += await mergeUserData(transaction, { ...userData, photo: photoRecords })
      invalidRecordLists.push(invalidRecords, userData.photo.filter(isFileMissing))
    }
    const isCatalogLoaded = (await readCatalogHash(transaction)) === catalogHash
    const retiredDishes = isCatalogLoaded ? await recoverRetiredNotes(transaction) : { titles: [], noteCount: 0 }
    return { ...summarizeRestore(recipeCount, invalidRecordLists.flat()), retiredDishes }
  })
}
