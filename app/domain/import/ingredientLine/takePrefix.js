import { findFoldedMatches } from '../../quantity/textScanning'

// Longer than any prefix, so that the cost of a match does not grow with the line.
const SEARCH_LENGTH = 60

/** Compiles a `source` for folded text into a pattern for takePrefix. */
export function compilePrefix(source) {
  return new RegExp(`^(?:${source})`, 'g')
}

/** Returns { prefix, rest, groups } when `text` starts with `pattern`, else null. Only `groups` holds folded text. */
export function takePrefix(text, pattern) {
  const [match] = findFoldedMatches(text.slice(0, SEARCH_LENGTH), pattern)
  if (!match) return null
  return { prefix: text.slice(0, match.end).trim(), rest: text.slice(match.end).trimStart(), groups: match.groups }
}
