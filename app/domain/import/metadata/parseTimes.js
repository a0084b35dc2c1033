import { findDurationTerms } from '../../duration/findDurationTerms'
import { findMatches } from '../../text/findMatches'
import { buildVocabularySource, PAGE_VOCABULARY } from '../vocabulary/pageVocabulary'
import { TIME_UNIT } from './metadataPatterns'

const TIME_KINDS = Object.keys(PAGE_VOCABULARY.en.timeLabels)
const LABELS = TIME_KINDS.map(kind => `(?<${kind}>${buildVocabularySource('timeLabels', kind)})`)
// "prep time", captured in the group `preparation`
const TIME_LABEL = new RegExp(`(?:${LABELS.join('|')})(?![a-z])`, 'g')
// ": about "
const VALUE_PREFIX = /^[\s:=|~]*(?:[a-z.]{2,13} )?$/
// Recipe cards repeat each unit for screen readers: "1 hour hr 30 minutes mins".
const TERM_SEPARATOR = new RegExp(
  String.raw`^(?:[\s.,&]|${TIME_UNIT}\b|${buildVocabularySource('conjunctions')}){0,8}$`,
)
// Each entry is a pattern and its replacement, for "1:10", "pt1h10m", "10m" and "10 minscook time".
const SPELLINGS = [
  [/(?<![\d:.])(\d{1,2}):([0-5]\d)(?: ?(?:h|std)\b|(?! ?[a-z\d]))/, '$1 h $2 min'],
  [/\bpt(?=\d)/, ''],
  [/(?<=\d ?)m\b/, 'min'],
  [/(?<=minutes|mins|hours)(?=[a-z])/g, ' '],
]
// "1 saat 15 dk"
const TRAILING_DURATION = new RegExp(String.raw`(?:\d[\d.,]{0,3} ?${TIME_UNIT}\.? ?){1,2}$`)
const MAX_LABEL_COUNT = 6
const MAX_VALUE_LENGTH = 60

/** Returns the minutes of the duration that starts `text`, or null. Unlike a timer it can exceed 24 hours. */
export function parseMinutes(text) {
  const rawValue = text.slice(0, MAX_VALUE_LENGTH).toLowerCase()
  const value = SPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), rawValue)
  const [first, second] = findDurationTerms(value)
  if (!first || !VALUE_PREFIX.test(value.slice(0, first.start))) return null

  const hasSmallerTerm =
    second?.unitSeconds < first.unitSeconds && TERM_SEPARATOR.test(value.slice(first.end, second.start))
  const minutes = Math.round((first.seconds + (hasSmallerTerm ? second.seconds : 0)) / 60)
  return Number.isSafeInteger(minutes) && minutes > 0 ? minutes : null
}

/** Returns the minutes by kind of time, for the labels in the first line of the folded `text`. */
export function findTimes(text) {
  const [firstLine] = text.split('\n', 1)
  const labels = findMatches(firstLine, TIME_LABEL).slice(0, MAX_LABEL_COUNT)
  const getValueBefore = ({ index }) => TRAILING_DURATION.exec(firstLine.slice(0, index))?.[0] ?? ''
  // In "15 dk hazırlık, 30 dk pişirme" each value stands before its label.
  const hasLeadingValues = labels.length > 0 && firstLine.endsWith(labels.at(-1)[0]) && getValueBefore(labels[0]) !== ''
  const minutesByKind = {}
  for (const { 0: label, groups, index } of labels) {
    const minutes = parseMinutes(hasLeadingValues ? getValueBefore({ index }) : text.slice(index + label.length))
    if (minutes) minutesByKind[TIME_KINDS.find(kind => groups[kind])] ??= minutes
  }
  return minutesByKind
}

/** Returns the stated total, else the sum of the parts. One part alone would understate the time, and gives null. */
export function getTotalMinutes({ total, unspecified, preparation, cooking, resting }) {
  if (total) return total
  const parts = [preparation, cooking, preparation && cooking ? null : unspecified, resting].filter(Boolean)
  return parts.length > 1 ? parts.reduce((sum, minutes) => sum + minutes) : (unspecified ?? null)
}
