import { PHRASES } from '../vocabulary/pageVocabulary'

const LABEL_END = /[:;-]$/
const INNER_PUNCTUATION = /[:,;] /
const MAX_LABEL_WORDS = 9
const MAX_BARE_LABEL_WORDS = 4

/** Returns whether `line` is marked as a label: "# Sauce", "Sos için:". */
export function isMarkedLabel({ text, kind, isMarkedHeading }) {
  return isMarkedHeading || (kind !== 'ingredient' && LABEL_END.test(text.slice(-1)))
}

/** Returns whether `line` names an ingredient group by its markup or its wording: "For the sauce". */
export function isGroupLabel(line) {
  const { text, words, kind, hasBullet } = line
  if (isMarkedLabel(line) || kind === 'ingredientHeading') return true
  if (kind !== 'phrase' || hasBullet || words.length > MAX_LABEL_WORDS || INNER_PUNCTUATION.test(text)) return false
  if (PHRASES.groupStarts.matchesStart(words)) return true

  // "soy sauce", "lime for garnish" and "pesto (optional)" only end like a label.
  const isIngredient = PHRASES.staples.matchesEnd(words.slice(0, -1)) || PHRASES.purposeWords.matchesPart(words)
  return (
    PHRASES.groupEnds.matchesEnd(words) &&
    !isIngredient &&
    !text.endsWith(')') &&
    !PHRASES.conjunctions.matchesPart(words.slice(1))
  )
}

function isShortLineBeforeAmount({ kind, words, hasBullet, text }, index, lines) {
  if (kind !== 'phrase' || hasBullet || lines[index + 1]?.kind !== 'ingredient') return false
  if (words.length > MAX_BARE_LABEL_WORDS || INNER_PUNCTUATION.test(text)) return false
  return (
    !PHRASES.staples.matchesEnd(words) &&
    !PHRASES.purposeWords.matchesPart(words) &&
    !PHRASES.itemWords.matchesPart(words)
  )
}

// A name such as "Béchamel" is a label only in a list whose other groups are named in the same bare way.
function findBareLabels(lines) {
  const candidates = lines.filter(isShortLineBeforeAmount)
  const firstItem = lines.find(line => line.kind !== 'ingredientHeading')
  return candidates.length > 1 && (candidates[0] === firstItem || candidates.some(isGroupLabel)) ? candidates : []
}

/** Returns the set of the `lines` of an ingredient list that name a group. */
export function findGroupLabels(lines) {
  function isLabel(line, index) {
    const nextLine = lines[index + 1]
    if (!nextLine) return isMarkedLabel(line) || line.kind === 'ingredientHeading'
    return isGroupLabel(line) || (line.kind === 'phrase' && !line.hasBullet && nextLine.hasBullet)
  }
  return new Set([...lines.filter(isLabel), ...findBareLabels(lines)])
}
