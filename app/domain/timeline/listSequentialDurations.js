import { foldText } from '../text/foldText'
import { splitSentenceAround } from '../text/splitText'
import { ALTERNATIVE_PREFIX, CHECKPOINT, SHELF_LIFE, SUBINTERVAL_PREFIX } from './timelineVocabulary'

// Limits the text that is searched on each side of a duration.
const CONTEXT_LENGTH = 80

/**
 * Returns those `durations` of a step's `text` that add up to the step's time. That excludes a shelf life, a part of a
 * longer duration ("turning after 20 minutes") and an alternative ("or on high for 4 hours").
 */
export function listSequentialDurations(text, durations) {
  return durations.filter((duration, index) => {
    const [textBefore, textAfter] = splitSentenceAround(text, duration, CONTEXT_LENGTH).map(foldText)
    const hasContext = ({ prefix, suffix }) => prefix.test(textBefore) || suffix.test(textAfter)
    const longerIndex = durations.findIndex(other => other.seconds > duration.seconds)

    if (hasContext(SHELF_LIFE) || (index > 0 && ALTERNATIVE_PREFIX.test(textBefore))) return false
    if (longerIndex === -1) return true
    return !SUBINTERVAL_PREFIX.test(textBefore) && !(longerIndex < index && hasContext(CHECKPOINT))
  })
}
