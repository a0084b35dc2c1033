import { foldText } from '../text/foldText'

// A fixed length keeps the total time linear in the length of the text.
export const CONTEXT_LENGTH = 60
const WHITESPACE_RUNS = /\s+/g

function foldSlice(text, start, end) {
  return foldText(text.slice(Math.max(0, start), end)).replace(WHITESPACE_RUNS, ' ')
}

/** Returns the folded, single-spaced text on both sides of the span from `start` to `end`. */
export function getMatchContext(text, { start, end }) {
  return {
    textBefore: foldSlice(text, start - CONTEXT_LENGTH, start),
    textAfter: foldSlice(text, end, end + CONTEXT_LENGTH),
  }
}
