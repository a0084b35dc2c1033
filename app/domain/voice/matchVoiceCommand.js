import { splitUnicodeWords } from '../text/splitText'
import { FILLER_WORDS, VOICE_PHRASES } from './voiceVocabulary'

/** Returns the command that the whole `utterance` states, or null: a command word within conversation is ignored. */
export function matchVoiceCommand(utterance, language) {
  const utteranceKey = splitUnicodeWords(utterance)
    .filter(word => !FILLER_WORDS[language].includes(word))
    .join('')
  const matchesPhrase = phrase => splitUnicodeWords(phrase).join('') === utteranceKey
  const phrasesByCommand = VOICE_PHRASES[language]
  return Object.keys(phrasesByCommand).find(command => phrasesByCommand[command].some(matchesPhrase)) ?? null
}
