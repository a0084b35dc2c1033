import { consumeTranscript, EMPTY_SEGMENT } from '../../domain/voice/consumeTranscript'
import { VOICE_PHRASES } from '../../domain/voice/voiceVocabulary'
import { callOptionalService, subscribeToOptionalService } from '../core/callOptionalService'

// An interim result counts as a whole utterance after this much silence: "next" may yet become "next week", and
// "put the lid" may be followed by "back". People pause for up to a second within a sentence.
const SILENCE_TIMEOUTS_MS = { command: 1200, conversation: 2000 }
const MIN_RESTART_DELAY_MS = 250
const MAX_RESTART_DELAY_MS = 8000
const MIN_HEALTHY_SESSION_MS = 2000

/** Keeps the recognizer listening in one language, and turns its results into commands. */
export class SpeechListener {
  #recognizer
  #callbacks
  #language = null
  #segment = EMPTY_SEGMENT
  #lastTranscript = null
  #sessionStartMs = 0
  #restartDelayMs = MIN_RESTART_DELAY_MS
  #restartTimeoutId = null
  #silenceTimeoutId = null

  constructor(recognizer, { onListeningChange, onCommand, onFatalError }) {
    this.#recognizer = recognizer
    this.#callbacks = { onListeningChange, onCommand, onFatalError }
  }

  subscribeToRecognizer() {
    const unsubscribe = subscribeToOptionalService(() =>
      this.#recognizer.subscribeToEvents(event => this.#handleEvent(event)),
    )
    return () => {
      this.setLanguage(null)
      unsubscribe()
    }
  }

  /** Listens in `language`, or stops if it is null. */
  setLanguage(language) {
    const wasActive = this.#language !== null
    this.#language = null
    clearTimeout(this.#restartTimeoutId)
    clearTimeout(this.#silenceTimeoutId)
    if (wasActive) callOptionalService(() => this.#recognizer.stopListening())
    this.#callbacks.onListeningChange(false)

    this.#language = language
    if (language !== null) this.#startSession()
  }

  async #startSession() {
    this.#segment = EMPTY_SEGMENT
    this.#lastTranscript = null
    this.#sessionStartMs = Date.now()
    try {
      const phrases = Object.values(VOICE_PHRASES[this.#language]).flat()
      await this.#recognizer.startListening({ language: this.#language, phrases })
    } catch (error) {
      console.warn(`Starting speech recognition in language ${this.#language} failed:`, error)
      this.#handleEvent({ type: 'end' })
    }
  }

  #handleEvent(event) {
    if (this.#language === null) return
    if (event.type === 'start') {
      clearTimeout(this.#restartTimeoutId)
      this.#callbacks.onListeningChange(true)
    } else if (event.type === 'result') {
      this.#handleResult(event)
    } else if (event.type === 'end') {
      this.#callbacks.onListeningChange(false)
      this.#scheduleRestart()
      // A pending interim result would otherwise be read as part of the next session.
      if (this.#lastTranscript !== null) this.#handleResult({ transcript: this.#lastTranscript, isFinal: true })
    } else if (event.code !== 'transient') {
      this.setLanguage(null)
      this.#callbacks.onFatalError(event.code)
    }
  }

  #handleResult(result) {
    if (!result.isFinal && result.transcript === this.#lastTranscript) return
    this.#lastTranscript = result.isFinal ? null : result.transcript
    clearTimeout(this.#silenceTimeoutId)
    if (result.isFinal) return this.#consumeResult(result)

    const { command } = consumeTranscript(this.#segment, result, this.#language)
    const timeoutMs = command ? SILENCE_TIMEOUTS_MS.command : SILENCE_TIMEOUTS_MS.conversation
    this.#silenceTimeoutId = setTimeout(() => this.#consumeResult(result), timeoutMs)
  }

  #consumeResult(result) {
    const { segment, command, utterance } = consumeTranscript(this.#segment, result, this.#language)
    this.#segment = segment
    if (command !== null) this.#callbacks.onCommand({ command, utterance })
  }

  #scheduleRestart() {
    const wasSessionHealthy = Date.now() - this.#sessionStartMs >= MIN_HEALTHY_SESSION_MS
    this.#restartDelayMs = wasSessionHealthy
      ? MIN_RESTART_DELAY_MS
      : Math.min(this.#restartDelayMs * 2, MAX_RESTART_DELAY_MS)
    clearTimeout(this.#restartTimeoutId)
    this.#restartTimeoutId = setTimeout(() => this.#startSession(), this.#restartDelayMs)
  }
}
