import { findDurations } from '../duration/findDurations'
import { parseNumber } from '../quantity/parseNumber'
import { isValidTimerDuration } from './timerState'

const COUNTDOWN_FORMAT = /^\d{1,3}(:[0-5]\d){1,2}$/

function parseSeconds(text, language) {
  if (COUNTDOWN_FORMAT.test(text)) return text.split(':').reduce((total, part) => total * 60 + Number(part), 0)

  const minutes = parseNumber(text, language)
  return minutes === null ? findDurations(text)[0]?.seconds : Math.round(minutes * 60)
}

/** Reads minutes ("7,5"), a countdown ("7:30") or words ("90 sec"). Returns null outside 1 second to 24 hours. */
export function parseTimerDuration(text, language) {
  const seconds = parseSeconds(text.trim(), language)
  return isValidTimerDuration(seconds) ? seconds : null
}
