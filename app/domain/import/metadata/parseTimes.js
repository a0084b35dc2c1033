import { findUnboundedDurations } from '../../duration/findDurations'
import { findMatches } from '../../text/findMatches'
import { buildVocabularySource, PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'
import { TIME_UNIT } from './metadataPatterns'

const TIME_KINDS = Object.keys(PAGE_VOCABULARY.en.timeLabels)
const LABELS = TIME_KINDS.map(kind => `(?<${kind}>${buildVocabularySource('timeLabels', kind)})`)
// "prep time", captured in the group `preparation`
const TIME_LABEL = new RegExp(`(?:${LABELS.join('|')})(?![a-z])`, 'g')
// ": about "
const VALUE_PREFIX = /^[\s:=|~]*(?:[a-z.]{2,13} )?$/
// Each entry is a pattern and its replacement, for "1:10", "pt1h10m", "10m", "1 hour hr, 5" and "10 minscook time".
const SPELLINGS = [
  [/(?<![\d:.])(\d{1,2}):([0-5]\d)(?: ?(?:h|std)\b|(?! ?[a-z\d]))/, '$1 h $2 min'],
  [/\bpt(?=\d)/, ''],
  [/(?<=\d ?)m\b/, 'min'],
  [/(?<=hours?|hrs?|std)(?:\s?(?:hours?|hrs?)\b|[.,]){1,2}/, ''],
  [/(?<=minutes|mins|hours)(?=[a-z])/g, ' '],
]
// "1 saat 15 dk"
const TRAILING_DURATION = new RegExp(String.raw`(?:\d[\d.,]{0,3}\s?${TIME_UNIT}\.?\s?){1,2}$`)
const MAX_VALUE_LENGTH = 60
export const MAX_TOTAL_MINUTES = 365 * 24 * 60

/** Returns the minutes of the duration that starts `text`, or null. Unlike a timer it can exceed 24 hours. */
export function parseMinutes(text) {
  const rawValue = text.slice(0, MAX_VALUE_LENGTH).toLowerCase()
  const value = SPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), rawValue)
  const [duration] = findUnboundedDurations(value)
  const minutes = duration && VALUE_PREFIX.test(value.slice(0, duration.start)) && Math.round(duration.seconds / 60)
  return minutes > 0 && minutes <= MAX_TOTAL_MINUTES ? minutes : null
}

/** Returns the minutes by kind of time, for the labels in the folded `text`. */
export function findTimes(text) {
  const labels = findMatches(text, TIME_LABEL).slice(0, TIME_KINDS.length)
  const getMinutesBefore = ({ index }) => parseMinutes(TRAILING_DURATION.exec(text.slice(0, index))?.[0] ?? '')
  const getMinutesAfter = ({ 0: label, index }) => parseMinutes(text.slice(index + label.length))
  // In "15 dk hazırlık, 30 dk pişirme" each value stands before its label.
  const hasLeadingValues = labels.length > 0 && getMinutesBefore(labels[0]) && !getMinutesAfter(labels.at(-1))
  const getKind = ({ groups }) => TIME_KINDS.find(kind => groups[kind])
  const entries = labels.map(label => [getKind(label), (hasLeadingValues ? getMinutesBefore : getMinutesAfter)(label)])
  return Object.fromEntries(entries.filter(([, minutes]) => minutes).reverse())
}

/** Returns the stated total, else the sum of the parts. One part alone would understate the time, and gives null. */
export function getTotalMinutes({ total, unspecified, preparation, cooking, resting }) {
  const parts = [preparation, cooking, preparation && cooking ? null : unspecified, resting].filter(Boolean)
  return total || (parts.length > 1 ? parts.reduce((sum, minutes) => sum + minutes) : (unspecified ?? null))
}
