import { findDurations } from '../duration/findDurations'
import { parseNumber } from '../quantity/parseNumber'
import { isValidTimerDuration } from './timerState'

const COUNTDOWN_FORMAT = /^\d{1,3}(:[0-5]\d){1,2}$/
const LETTER_BEFORE_DIGIT = /\p{L}(?=\d)/gu

// In "1 hour 30" and "2 min 15", the last number is in the next smaller unit.
function parseWords(text) {
  const [duration] = findDurations(text)
  if (!duration || /\d/.test(text.slice(0, duration.start))) return null

  const remainder = text.slice(duration.end).trim()
  if (!/\d/.test(remainder)) return duration.seconds
  const smallerUnitSeconds = duration.seconds % 3600 === 0 ? 60 : 1
  return /^[0-5]?\d$/.test(remainder) ? duration.seconds + Number(remainder) * smallerUnitSeconds : null
}

function parseSeconds(text, language) {
  if (COUNTDOWN_FORMAT.test(text)) return text.split(':').reduce((total, part) => total * 60 + Number(part), 0)

  const minutes = parseNumber(text, language)
  return minutes === null ? parseWords(text.replace(LETTER_BEFORE_DIGIT, '$& ')) : Math.round(minutes * 60)
}

/** Reads minutes ("7,5"), a countdown ("7:30") or words ("90 sec"). Returns null outside 1 second to 24 hours. */
export function parseTimerDuration(text, language) {
  const seconds = parseSeconds(text.trim(), language)
  return isValidTimerDuration(seconds) ? seconds : null
}
