import { observableRef, reaction, runInAction } from 'mobx'

import { callOptionalService } from '../core/callOptionalService'
import { executeVoiceCommand } from './executeVoiceCommand'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { SpeechListener } from './SpeechListener'

export class VoiceStore {
  permission = 'undetermined'
  isListening = false
  // How the user can get a missing speech model, while that is being explained.
  modelRemedy = null
  // The recipe that Cook Mode shows while it is focused, else null.
  recipe = null
  #selectRecipe = null
  #listener
  #dependencies

  constructor({ services, i18n, messages, settings, device, sessions, recipes, timers, alarm, cover }) {
    this.#dependencies = { services, i18n, messages, settings, device, sessions, recipes, timers, alarm, cover }
    makeStoreObservable(this, { recipe: observableRef })
    this.#listener = new SpeechListener(services.speechRecognizer, {
      onListeningChange: this.setListening,
      onCommand: this.handleCommand,
      onFatalError: this.handleFatalError,
    })
  }

  startEffects() {
    return [
      reaction(() => this.#dependencies.device.foregroundSinceMs, this.refreshPermission, { fireImmediately: true }),
      reaction(
        () => this.listeningLanguage,
        language => this.#listener.setLanguage(language),
      ),
      this.#listener.subscribeToRecognizer(),
    ]
  }

  /** 'denied', 'off', 'listening', or 'waiting' while voice is on but the microphone is not open. */
  get status() {
    if (this.permission === 'denied') return 'denied'
    if (!this.isEnabled) return 'off'
    return this.isListening ? 'listening' : 'waiting'
  }

  get isEnabled() {
    return this.#dependencies.settings.values.voiceEnabled && this.permission === 'granted'
  }

  get listeningLanguage() {
    const { settings, device, alarm, cover } = this.#dependencies
    const isCookModeVisible = this.recipe !== null && device.isInForeground && !cover.isVisible
    const shouldListen = this.isEnabled && isCookModeVisible && !alarm.isChiming
    return shouldListen ? settings.values.voiceLanguage : null
  }

  /** `selectRecipe(recipeId)` makes Cook Mode show another dish. */
  setRecipe(recipe, selectRecipe = null) {
    this.recipe = recipe
    this.#selectRecipe = selectRecipe
  }

  setListening(isListening) {
    this.isListening = isListening
  }

  refreshPermission() {
    return this.#updatePermission(recognizer => recognizer.getPermission())
  }

  async toggleVoice() {
    const { services, settings, messages } = this.#dependencies
    if (this.permission === 'denied') return messages.showError('voice.microphoneDenied')
    if (this.isEnabled) return settings.updateSettings({ voiceEnabled: false })

    const language = settings.values.voiceLanguage
    const isAvailable = await callOptionalService(() => services.speechRecognizer.isAvailableOffline(language))
    if (!isAvailable) return this.handleFatalError('language')
    return this.requestPermission()
  }

  async setVoiceLanguage(voiceLanguage) {
    const { services, settings } = this.#dependencies
    settings.updateSettings({ voiceLanguage })
    const isAvailable = await callOptionalService(() => services.speechRecognizer.isAvailableOffline(voiceLanguage))
    if (!isAvailable && settings.values.voiceLanguage === voiceLanguage) await this.handleFatalError('language')
  }

  setModelRemedy(modelRemedy) {
    this.modelRemedy = modelRemedy
  }

  applyModelRemedy() {
    const { services, settings, messages, device } = this.#dependencies
    const isDownload = this.modelRemedy === 'download'
    this.setModelRemedy(null)
    if (!isDownload) return device.openSystemSettings()

    messages.showMessage('voice.downloadStarted')
    return messages.reportFailure('voice.downloadFailed', () =>
      services.speechRecognizer.downloadModel(settings.values.voiceLanguage),
    )
  }

  async requestPermission() {
    const { settings, messages } = this.#dependencies
    await this.#updatePermission(recognizer => recognizer.requestPermission())
    if (this.permission === 'granted') settings.updateSettings({ voiceEnabled: true })
    else messages.showError('voice.microphoneDenied')
  }

  handleCommand({ command, utterance }) {
    const { i18n, messages } = this.#dependencies
    const outcome = executeVoiceCommand(command, {
      ...this.#dependencies,
      recipe: this.recipe,
      selectRecipe: this.#selectRecipe,
      utterance,
    })
    messages.showMessage(outcome.translationKey, {
      icon: 'microphone',
      // At the bottom, it would cover the amounts of a step that was asked for.
      isAtTop: true,
      caption: i18n.t('voice.heard', { utterance }),
      values: outcome.values,
    })
  }

  async handleFatalError(errorCode) {
    const { services, settings, messages } = this.#dependencies
    if (settings.values.voiceEnabled) settings.updateSettings({ voiceEnabled: false })
    this.refreshPermission()
    if (errorCode === 'permission') return messages.showError('voice.microphoneDenied')

    const { voiceLanguage } = settings.values
    this.setModelRemedy(await callOptionalService(() => services.speechRecognizer.findModelRemedy(voiceLanguage)))
    if (this.modelRemedy === null) messages.showError('voice.unavailable')
  }

  async #updatePermission(readPermission) {
    const permission = await callOptionalService(() => readPermission(this.#dependencies.services.speechRecognizer))
    if (permission) runInAction(() => (this.permission = permission))
  }
}
