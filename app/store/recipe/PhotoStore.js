import { photoEntity } from '../../database/entities/annotations'
import { createTaskQueue } from '../../domain/records/createTaskQueue'
import { upsertVersions } from '../../domain/records/versioning'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistTable } from '../core/PersistedValue'

/** The user's photo of each recipe. A file is never modified: a new photo gets a new file name. */
export class PhotoStore {
  #records
  #enqueueTask = createTaskQueue()
  #dependencies

  constructor({ services, database, messages }) {
    this.#dependencies = { services, database, messages }
    this.#records = persistTable({ database, messages }, photoEntity)
    makeStoreObservable(this)
  }

  loadState() {
    return this.#records.loadValue()
  }

  // The app can be terminated between writing a file and its record.
  startEffects() {
    this.#enqueueTask(() => this.#deleteOrphanFiles())
    return []
  }

  get fileNamesByRecipeId() {
    return new Map(this.#records.value.filter(photo => photo.fileName).map(photo => [photo.recipeId, photo.fileName]))
  }

  /** Returns null without a photo. The file can be missing, so an image needs a fallback for its load error. */
  getPhotoUri(recipeId) {
    const fileName = this.fileNamesByRecipeId.get(recipeId)
    return fileName ? this.#dependencies.services.photoFiles.getUri(fileName) : null
  }

  /** Resolves to whether the permission is granted. */
  async requestCameraPermission() {
    return (await this.#dependencies.services.photos.requestCameraPermission()) === 'granted'
  }

  takePhoto(recipeId) {
    return this.#setPickedPhoto(recipeId, 'import.errors.cameraFailed', this.#dependencies.services.photos.takePhoto)
  }

  pickPhoto(recipeId) {
    return this.#setPickedPhoto(recipeId, 'import.errors.pickerFailed', this.#dependencies.services.photos.pickPhoto)
  }

  removePhoto(recipeId) {
    const removeRecord = () => this.fileNamesByRecipeId.has(recipeId) && this.#writeRecord(recipeId, null)
    return this.#changeWithUndo(recipeId, 'annotations.photoRemoved', removeRecord)
  }

  /** Stores a resized copy of `source`, a URI or bytes, and resolves to its file name. Call it inside `runFileTask`. */
  async createFile(source) {
    const { device, photoFiles } = this.#dependencies.services
    const fileName = `${device.createId()}.jpg`
    await photoFiles.saveImage(fileName, source)
    return fileName
  }

  /** Runs `task`, which may write photo files and records, exclusively. Then deletes the files that have no record. */
  runFileTask(task) {
    return this.#enqueueTask(async () => {
      try {
        return await task()
      } finally {
        await this.#deleteOrphanFiles()
      }
    })
  }

  /**
   * Like `runFileTask`, for a `task` that removes the photo record of `recipeId`. Resolves to its `result` and to
   * `runUndoTask(undoTask)`, which writes the file again from memory before `undoTask` restores the record.
   */
  runRemovalTask(recipeId, task) {
    const { photoFiles } = this.#dependencies.services
    return this.runFileTask(async () => {
      const fileName = this.fileNamesByRecipeId.get(recipeId)
      const bytes = fileName && (await callOptionalService(() => photoFiles.readBytes(fileName)))
      const restoreFile = () => bytes && photoFiles.writeBytes(fileName, bytes)
      const runUndoTask = undoTask =>
        this.runFileTask(() =>
          this.#dependencies.messages.reportFailure('annotations.photoFailed', restoreFile).then(undoTask),
        )
      return { result: await task(), runUndoTask }
    })
  }

  async #setPickedPhoto(recipeId, errorKey, openPicker) {
    const { services, messages } = this.#dependencies
    const uri = await messages.reportFailure(errorKey, openPicker)
    if (uri === null) return
    await this.#changeWithUndo(recipeId, 'annotations.photoReplaced', () => this.#savePhoto(recipeId, uri))
    // The picker's full-size copy still has the location.
    await callOptionalService(() => services.photos.deletePickedPhoto(uri))
  }

  async #savePhoto(recipeId, uri) {
    const { messages } = this.#dependencies
    const fileName = await messages.reportFailure('annotations.photoFailed', () => this.createFile(uri))
    return fileName !== null && this.#writeRecord(recipeId, fileName)
  }

  /** If `task` removes or replaces a photo, shows the message `translationKey` with Undo. */
  async #changeWithUndo(recipeId, translationKey, task) {
    const fileName = this.fileNamesByRecipeId.get(recipeId)
    const { result: isChanged, runUndoTask } = await this.runRemovalTask(recipeId, task)
    const onUndo = () => runUndoTask(() => this.#writeRecord(recipeId, fileName))
    if (isChanged && fileName) this.#dependencies.messages.showMessage(translationKey, { onUndo })
  }

  #writeRecord(recipeId, fileName) {
    const options = { keyField: 'recipeId', nowMs: Date.now() }
    return this.#records.setValue(upsertVersions(this.#records.value, [{ recipeId, fileName }], options))
  }

  #deleteOrphanFiles() {
    const { services, database } = this.#dependencies
    return callOptionalService(async () => {
      const orphanNames = new Set(await services.photoFiles.listFileNames())
      if (orphanNames.size === 0) return
      const records = await database.runQuery(connection => photoEntity.selectRecords(connection))
      for (const { fileName } of records) orphanNames.delete(fileName)
      for (const fileName of orphanNames) await services.photoFiles.deleteFile(fileName)
    })
  }
}
