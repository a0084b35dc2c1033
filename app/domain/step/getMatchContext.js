import { foldText } from '../text/foldText'

// A fixed length keeps the total time linear in the length of the text.
export const CONTEXT_LENGTH = 60
const WHITESPACE_RUNS = /\s+/g

function foldSlice(text, start, end) {
  return foldText(text.slice(Math.max(0, start), end)).replace(WHITESPACE_RUNS, ' ')
}

/** Returns `length` characters of folded, single-spaced text on both sides of the span from `start` to `end`. */
export function getMatchContext(text, { start, end }, length = CONTEXT_LENGTH) {
  return {
    textBefore: foldSlice(text, start - length, start),
    textAfter: foldSlice(text, end, end + length),
  }
}
