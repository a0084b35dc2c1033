import { buildPhraseSource, RANGE_SEPARATOR_SOURCE } from '../quantity/textScanning'
import { foldText } from '../text/foldText'
import { isValidTimerDuration } from '../timer/timerState'
import { DURATION_CONJUNCTIONS } from './durationVocabulary'
import { findDurationTerms } from './findDurationTerms'

const CONJUNCTION_PATTERN = new RegExp(String.raw`^\s{0,2}(?:${buildPhraseSource(DURATION_CONJUNCTIONS)}\s{0,2})?$`)
const RANGE_SEPARATOR_PATTERN = new RegExp(`^${RANGE_SEPARATOR_SOURCE}$`)

function addSmallerUnit(previous, next, separator) {
  if (next.seconds >= previous.unitSeconds || !CONJUNCTION_PATTERN.test(separator)) return null
  return previous.seconds + next.seconds
}

function getUpperBound(previous, next, separator) {
  return next.seconds > previous.seconds && RANGE_SEPARATOR_PATTERN.test(separator) ? next.seconds : null
}

/** Merges each pair of adjacent terms for which `combineSeconds` returns a number. */
function mergeTerms(text, terms, combineSeconds) {
  const mergedTerms = []
  for (const term of terms) {
    const previous = mergedTerms.at(-1)
    const seconds = previous ? combineSeconds(previous, term, foldText(text.slice(previous.end, term.start))) : null
    if (seconds === null) mergedTerms.push(term)
    else mergedTerms[mergedTerms.length - 1] = { ...term, start: previous.start, seconds }
  }
  return mergedTerms
}

/** Like findDurations, but `seconds` is neither rounded nor limited to the range of a timer. */
export function findUnboundedDurations(text) {
  const compoundTerms = mergeTerms(text, findDurationTerms(text), addSmallerUnit)
  return mergeTerms(text, compoundTerms, getUpperBound)
}

/** Returns [{ start, end, seconds }] for the durations in `text`, in any language. A range counts as its upper bound. */
export function findDurations(text) {
  return findUnboundedDurations(text)
    .filter(({ seconds }) => isValidTimerDuration(seconds))
    .map(({ start, end, seconds }) => ({ start, end, seconds: Math.round(seconds) }))
}
