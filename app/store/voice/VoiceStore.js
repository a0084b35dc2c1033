import { observableRef, reaction, runInAction } from 'mobx'

import { callOptionalService } from '../core/callOptionalService'
import { executeVoiceCommand } from './executeVoiceCommand'
import { makeStoreObservable } from '../core/makeStoreObservable'
import { SpeechListener } from './SpeechListener'

export class VoiceStore {
  permission = 'undetermined'
  isListening = false
  isExplainingPermission = false
  // The recipe that Cook Mode shows while it is focused, else null.
  recipe = null
  #listener
  #dependencies

  constructor({ services, i18n, messages, settings, device, sessions, timers, alarm, cover }) {
    this.#dependencies = { services, i18n, messages, settings, device, sessions, timers, alarm, cover }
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

  setRecipe(recipe) {
    this.recipe = recipe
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
    if (this.permission === 'granted') return settings.updateSettings({ voiceEnabled: true })
    runInAction(() => (this.isExplainingPermission = true))
  }

  async setVoiceLanguage(voiceLanguage) {
    const { services, settings } = this.#dependencies
    settings.updateSettings({ voiceLanguage })
    const isAvailable = await callOptionalService(() => services.speechRecognizer.isAvailableOffline(voiceLanguage))
    if (!isAvailable && settings.values.voiceLanguage === voiceLanguage) this.handleFatalError('language')
  }

  dismissExplanation() {
    this.isExplainingPermission = false
  }

  async requestPermission() {
    const { settings, messages } = this.#dependencies
    this.dismissExplanation()
    await this.#updatePermission(recognizer => recognizer.requestPermission())
    if (this.permission === 'granted') settings.updateSettings({ voiceEnabled: true })
    else messages.showError('voice.microphoneDenied')
  }

  handleCommand({ command, utterance }) {
    const { i18n, messages } = this.#dependencies
    const outcome = executeVoiceCommand(command, { ...this.#dependencies, recipe: this.recipe })
    messages.showMessage(outcome.translationKey, {
      icon: 'microphone',
      caption: i18n.t('voice.heard', { utterance }),
      values: outcome.values,
    })
  }

  handleFatalError(errorCode) {
    const { settings, messages } = this.#dependencies
    if (settings.values.voiceEnabled) settings.updateSettings({ voiceEnabled: false })
    messages.showError(errorCode === 'permission' ? 'voice.microphoneDenied' : 'voice.unavailable')
    this.refreshPermission()
  }

  async #updatePermission(readPermission) {
    const permission = await callOptionalService(() => readPermission(this.#dependencies.services.speechRecognizer))
    if (permission) runInAction(() => (this.permission = permission))
  }
}
