/**
 * Returns every match of the global `pattern` in `text`, as `exec` gives them. Hermes omits `groups` from the results
 * of `String.prototype.matchAll`.
 */
export function findMatches(text, pattern) {
  if (!pattern.global) throw new TypeError(`pattern ${pattern} must have the g flag`)

  const matches = []
  pattern.lastIndex = 0
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match)
    if (match[0] === '') pattern.lastIndex += text.codePointAt(match.index) > 0xffff ? 2 : 1
  }
  return matches
}
