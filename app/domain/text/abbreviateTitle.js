const VOWEL = /[aeiouäöüı]/

function getSharedPrefixLength(first, second) {
  let length = 0
  while (length < first.length && first[length] === second[length]) length++
  return length
}

/**
 * Returns `title` in a form whose first `visibleLength` characters differ from those of `otherTitles`. A long shared
 * beginning becomes its initial: "Z. Enginar" beside "Z. Pırasa", and "K…salat" beside "K…suppe".
 */
export function abbreviateTitle(title, otherTitles, visibleLength) {
  const prefixLengths = otherTitles.filter(other => other !== title).map(other => getSharedPrefixLength(title, other))
  const prefixLength = Math.max(0, ...prefixLengths)
  if (prefixLength < visibleLength || prefixLength === title.length) return title

  const [initial] = title
  const wordStart = title.lastIndexOf(' ', prefixLength) + 1
  const isWordDistinct = wordStart > 0 && prefixLength - wordStart < visibleLength - `${initial}. `.length
  if (isWordDistinct) return `${initial}. ${title.slice(wordStart)}`

  const syllableStart = VOWEL.test(title[prefixLength]) ? prefixLength - 1 : prefixLength
  return `${initial}…${title.slice(syllableStart)}`
}
