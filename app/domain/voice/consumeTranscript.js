import { splitUnicodeWords } from '../text/splitText'
import { matchVoiceCommand } from './matchVoiceCommand'

// The word range of the last utterance that was read, and whether it was a command.
export const EMPTY_SEGMENT = { startIndex: 0, endIndex: 0, isCommand: false }

function readUtterance(segment, words, language) {
  // A later result can correct or complete the last utterance: "back" becomes "go back".
  const isRevision = matchVoiceCommand(words.slice(segment.startIndex).join(' '), language) !== null
  if (!isRevision && words.length <= segment.endIndex) return { utterance: '', command: null, segment }

  const startIndex = isRevision ? segment.startIndex : segment.endIndex
  const utterance = words.slice(startIndex).join(' ')
  const command = matchVoiceCommand(utterance, language)
  return {
    utterance,
    command: isRevision && segment.isCommand ? null : command,
    segment: { startIndex, endIndex: words.length, isCommand: command !== null },
  }
}

/**
 * Reads the words that `transcript` adds to `segment`. A recognizer repeats the whole segment in each interim result
 * and again in the final one, so `segment` records how much was already read.
 * Returns `{ utterance, command, segment }`; `command` is null unless the new words are a command.
 */
export function consumeTranscript(segment, { transcript, isFinal }, language) {
  const words = transcript.split(/\s+/).filter(word => splitUnicodeWords(word).length > 0)
  const result = readUtterance(segment, words, language)
  return isFinal ? { ...result, segment: EMPTY_SEGMENT } : result
}
