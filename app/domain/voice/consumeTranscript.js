import { matchVoiceCommand, splitWords } from './matchVoiceCommand'

export const EMPTY_SEGMENT = { consumedWordCount: 0, hasCommand: false }

/**
 * Reads the words that `transcript` adds to `segment`. A recognizer repeats the whole segment in each interim result
 * and again in the final one, so `segment` records how much was already read.
 * Returns `{ utterance, command, segment }`; `command` is null unless the new words are a command.
 */
export function consumeTranscript(segment, { transcript, isFinal }, language) {
  const words = transcript.split(/\s+/).filter(word => splitWords(word).length > 0)
  // A later result can correct or complete words that were not a command when they were first read.
  const isCorrection = !segment.hasCommand && matchVoiceCommand(transcript, language) !== null
  const utterance = words.slice(isCorrection ? 0 : segment.consumedWordCount).join(' ')
  const command = matchVoiceCommand(utterance, language)

  const nextSegment = {
    consumedWordCount: Math.max(words.length, segment.consumedWordCount),
    hasCommand: segment.hasCommand || command !== null,
  }
  return { utterance, command, segment: isFinal ? EMPTY_SEGMENT : nextSegment }
}
