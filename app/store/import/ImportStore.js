import { observableRef, runInAction } from 'mobx'

import { parseRecipeText } from '../../domain/import/parseRecipeText'
import { findImportTextError } from '../../domain/import/validateImportText'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { persistProperty } from '../core/PersistedValue'

const TEXT_PROPERTY = 'importText'
const MIN_RECOGNIZED_LENGTH = 20

/** The Import screen's input. It outlives the screen, so that leaving by accident loses nothing. */
export class ImportStore {
  tab = 'paste'
  photoUris = []
  cameraPermission = null
  isRecognizing = false
  errorCode = null
  unreadablePhotoUri = null
  #text
  #recognitionId = 0
  #dependencies

  constructor({ services, database, messages, editor }) {
    this.#dependencies = { services, messages, editor }
    this.#text = persistProperty({ database, messages }, TEXT_PROPERTY, { revertsOnFailure: false })
    makeStoreObservable(this, { photoUris: observableRef })
  }

  loadState() {
    return this.#text.loadValue()
  }

  get text() {
    return this.#text.value ?? ''
  }

  selectTab(tab) {
    this.tab = tab
    this.setError(null)
  }

  setText(text) {
    this.#text.setValue(text)
    this.setError(null)
  }

  setError(errorCode, unreadablePhotoUri = null) {
    this.errorCode = errorCode
    this.unreadablePhotoUri = unreadablePhotoUri
  }

  /** Clears the input of a saved recipe, whose `source` is 'pasted' or 'scanned'. */
  clearInput(source) {
    if (source === 'pasted') this.setText('')
    else this.photoUris = []
  }

  clearText() {
    this.#replaceText('', 'import.textCleared')
  }

  async pasteClipboard() {
    const clipboardText = await callOptionalService(() => this.#dependencies.services.device.readClipboardText())
    if (!clipboardText?.trim()) this.setError('emptyClipboard')
    else this.#replaceText(clipboardText, 'import.textReplaced')
  }

  /** Returns whether a draft is ready for review. */
  parsePastedText() {
    return this.#openReview(this.text, 'pasted')
  }

  refreshCameraPermission() {
    return this.#updateCameraPermission(photos => photos.getCameraPermission())
  }

  requestCameraPermission() {
    // After a first refusal on Android the state is 'undetermined', which counts as 'denied' here.
    return this.#updateCameraPermission(async photos =>
      (await photos.requestCameraPermission()) === 'granted' ? 'granted' : 'denied',
    )
  }

  pickPhotos() {
    return this.#addPhotos(() => this.#dependencies.services.photos.pickPhotos(), 'pickerFailed')
  }

  takePhoto(camera) {
    return this.#addPhotos(async () => [await camera.takePhoto()], 'cameraFailed')
  }

  removePhoto(photoUri) {
    this.photoUris = this.photoUris.filter(uri => uri !== photoUri)
    this.stopRecognition()
    this.setError(null)
  }

  /** Resolves to whether a draft is ready for review. */
  async recognizePhotos() {
    if (this.isRecognizing) return false
    const { photoUris } = this
    const recognitionId = this.#recognitionId
    this.isRecognizing = true
    const pageTexts = await callOptionalService(() => this.#recognizePages(photoUris))
    if (recognitionId !== this.#recognitionId) return false
    this.stopRecognition()

    const unreadableIndex = pageTexts?.findIndex(pageText => pageText.trim().length < MIN_RECOGNIZED_LENGTH)
    if (pageTexts === null) this.setError('recognizerFailed')
    else if (unreadableIndex !== -1) this.setError('unreadablePhoto', photoUris[unreadableIndex])
    else return this.#openReview(pageTexts.join('\n'), 'scanned')
    return false
  }

  /** A result that arrives afterwards is discarded, so that it cannot replace a draft opened in the meantime. */
  stopRecognition() {
    this.isRecognizing = false
    this.#recognitionId += 1
  }

  #replaceText(text, translationKey) {
    const previousText = this.text
    this.setText(text)
    if (previousText.trim() === '' || previousText === text) return
    this.#dependencies.messages.showMessage(translationKey, { onUndo: () => this.setText(previousText) })
  }

  async #recognizePages(photoUris) {
    const pageTexts = []
    for (const uri of photoUris) pageTexts.push(await this.#dependencies.services.textRecognizer.recognizeText(uri))
    return pageTexts
  }

  async #addPhotos(getPhotoUris, errorCode) {
    const photoUris = await callOptionalService(getPhotoUris)
    this.setError(photoUris ? null : errorCode)
    if (photoUris) runInAction(() => (this.photoUris = [...new Set([...this.photoUris, ...photoUris])]))
  }

  async #updateCameraPermission(readPermission) {
    const permission = await callOptionalService(() => readPermission(this.#dependencies.services.photos))
    runInAction(() => (this.cameraPermission = permission ?? 'denied'))
  }

  #openReview(text, source) {
    this.setError(findImportTextError(text))
    if (this.errorCode === null) this.#dependencies.editor.openReview(parseRecipeText(text), source)
    return this.errorCode === null
  }
}
