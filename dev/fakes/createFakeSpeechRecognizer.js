import { createEmitter } from './createEmitter'

/** Takes typed phrases in place of speech. The browser's own recognizer would send audio to a server. */
export function createFakeSpeechRecognizer() {
  const emitter = createEmitter()
  let permission = 'undetermined'
  let activeLanguage = null

  function endSession() {
    activeLanguage = null
    emitter.emit({ type: 'end' })
  }

  /** Emits `text` as a device does: growing interim results, then a final one. */
  function emitUtterance(text) {
    if (activeLanguage === null) return
    const words = text.split(' ')
    words.forEach((_, index) =>
      emitter.emit({ type: 'result', transcript: words.slice(0, index + 1).join(' '), isFinal: false }),
    )
    emitter.emit({ type: 'result', transcript: text, isFinal: true })
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    isAvailableOffline: async () => true,
    findModelRemedy: async () => null,
    downloadModel: async () => {},
    async startListening({ language }) {
      activeLanguage = language
      emitter.emit({ type: 'start' })
    },
    stopListening: endSession,
    waitUntilStopped: async () => {},
    subscribeToEvents: emitter.subscribe,

    emitEvent: emitter.emit,
    emitUtterance,
    endSession,
    getActiveLanguage: () => activeLanguage,
    setPermission: nextPermission => (permission = nextPermission),
  }
}
