import { observableRef, runInAction } from 'mobx'

import { parseRecipeText } from '../../domain/import/parseRecipeText'
import { findImportTextError } from '../../domain/import/validateImportText'
import { callOptionalService } from '../core/callOptionalService'
import { makeStoreObservable } from '../core/makeStoreObservable'

const MIN_RECOGNIZED_LENGTH = 20

/** The Import screen's input. It outlives the screen, so that leaving by accident loses nothing. */
export class ImportStore {
  tab = 'paste'
  text = ''
  photoUris = []
  cameraPermission = null
  isRecognizing = false
  errorCode = null
  unreadablePhotoUri = null
  #dependencies

  constructor({ services, editor }) {
    this.#dependencies = { services, editor }
    makeStoreObservable(this, { photoUris: observableRef })
  }

  selectTab(tab) {
    this.tab = tab
    this.setError(null)
  }

  setText(text) {
    this.text = text
    this.setError(null)
  }

  setError(errorCode, unreadablePhotoUri = null) {
    this.errorCode = errorCode
    this.unreadablePhotoUri = unreadablePhotoUri
  }

  clearInput() {
    this.setText('')
    this.photoUris = []
  }

  async pasteClipboard() {
    const clipboardText = await callOptionalService(() => this.#dependencies.services.device.readClipboardText())
    if (!clipboardText?.trim()) this.setError('emptyClipboard')
    else if (!this.text.includes(clipboardText)) this.setText([this.text, clipboardText].filter(Boolean).join('\n'))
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
    this.setError(null)
  }

  /** Resolves to whether a draft is ready for review. */
  async recognizePhotos() {
    if (this.isRecognizing) return false
    const { photoUris } = this
    this.isRecognizing = true
    const pageTexts = await callOptionalService(() => this.#recognizePages(photoUris))
    if (!this.isRecognizing) return false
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
