import { findDurations } from '../duration/findDurations'
import { splitUnicodeWords } from '../text/splitText'
import { FILLER_WORDS, NAMED_DISH_PATTERNS, SPOKEN_TIMER_WORDS, VOICE_PHRASES } from './voiceVocabulary'

const MIN_STEM_LENGTH = 3
// The phrases of these commands are only examples: their time or dish is read from the utterance.
const PARAMETERIZED_COMMANDS = ['startSpokenTimer', 'selectNamedDish']

function splitCommandWords(utterance, language) {
  return splitUnicodeWords(utterance).filter(word => !FILLER_WORDS[language].includes(word))
}

/** Returns the seconds in an `utterance` such as "set a timer for five minutes", or null if it says anything else. */
export function readSpokenSeconds(utterance, language) {
  const [duration] = findDurations(utterance)
  if (!duration) return null

  const { nouns, otherWords } = SPOKEN_TIMER_WORDS[language]
  const words = splitCommandWords(`${utterance.slice(0, duration.start)} ${utterance.slice(duration.end)}`, language)
  const [noun, ...unknownWords] = words.filter(word => !otherWords.includes(word))
  return nouns.includes(noun) && unknownWords.length === 0 ? duration.seconds : null
}

function readDishWords(utterance, language) {
  const match = NAMED_DISH_PATTERNS[language].exec(splitCommandWords(utterance, language).join(' '))
  return match?.groups.name.split(' ') ?? []
}

// "böreğe" has the stem of "börek", and "Suppe" is part of "Linsensuppe".
function isSameWord(spokenWord, titleWord) {
  if (Math.min(spokenWord.length, titleWord.length) < MIN_STEM_LENGTH) return false
  const stem = titleWord.slice(0, Math.max(MIN_STEM_LENGTH + 1, titleWord.length - 2))
  return spokenWord.startsWith(stem) || titleWord.includes(spokenWord)
}

/** Returns the index of the one among `titles` that an `utterance` such as "switch to the soup" names best, or -1. */
export function findNamedTitleIndex(utterance, titles, language) {
  const spokenWords = readDishWords(utterance, language)
  const matchCounts = titles
    .map(splitUnicodeWords)
    .map(titleWords => spokenWords.filter(word => titleWords.some(titleWord => isSameWord(word, titleWord))).length)
  return matchCounts.indexOf(Math.max(1, ...matchCounts))
}

/** Returns the command that the whole `utterance` states, or null: a command word within conversation is ignored. */
export function matchVoiceCommand(utterance, language) {
  const utteranceKey = splitCommandWords(utterance, language).join('')
  const matchesPhrase = phrase => splitUnicodeWords(phrase).join('') === utteranceKey
  const phrasesByCommand = VOICE_PHRASES[language]
  const command = Object.keys(phrasesByCommand).find(name => phrasesByCommand[name].some(matchesPhrase))
  if (command && !PARAMETERIZED_COMMANDS.includes(command)) return command
  if (readSpokenSeconds(utterance, language) !== null) return 'startSpokenTimer'
  return readDishWords(utterance, language).length > 0 ? 'selectNamedDish' : null
}
