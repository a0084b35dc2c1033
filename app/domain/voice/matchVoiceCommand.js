import { foldText } from '../text/foldText'
import { FILLER_WORDS, VOICE_PHRASES } from './voiceVocabulary'

const WORD = /[\p{L}\p{N}]+/gu

export function splitWords(text) {
  return foldText(text).match(WORD) ?? []
}

/** Returns the command that the whole `utterance` states, or null: a command word within conversation is ignored. */
export function matchVoiceCommand(utterance, language) {
  const utteranceKey = splitWords(utterance)
    .filter(word => !FILLER_WORDS[language].includes(word))
    .join('')
  const matchesPhrase = phrase => splitWords(phrase).join('') === utteranceKey
  const phrasesByCommand = VOICE_PHRASES[language]
  return Object.keys(phrasesByCommand).find(command => phrasesByCommand[command].some(matchesPhrase)) ?? null
}
