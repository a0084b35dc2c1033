/** From the most to the least frequent kind of typo. */
export const TYPO_COSTS = { sequence: 0, nearbyLetter: 1, arbitraryLetter: 2 }

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm']
// Letters that spell similar sounds, and the two that a German keyboard exchanges.
const LETTER_GROUPS = ['aeiouy', 'ckq', 'csz', 'bp', 'dt', 'gk', 'gj', 'fvw', 'yz']

function locateKey(letter) {
  const row = KEYBOARD_ROWS.findIndex(letters => letters.includes(letter))
  return { row, column: KEYBOARD_ROWS[row]?.indexOf(letter) }
}

function areNearbyLetters(first, second) {
  if (LETTER_GROUPS.some(letters => letters.includes(first) && letters.includes(second))) return true
  const [firstKey, secondKey] = [first, second].map(locateKey)
  return Math.abs(firstKey.row - secondKey.row) <= 1 && Math.abs(firstKey.column - secondKey.column) <= 1
}

function getLetterCost(typedLetter, intendedLetters) {
  const isNearby = intendedLetters.some(letter => areNearbyLetters(typedLetter, letter))
  return isNearby ? TYPO_COSTS.nearbyLetter : TYPO_COSTS.arbitraryLetter
}

/**
 * Returns the cost of the one missing, swapped, extra or wrong letter after which `isMatch(candidateRest, typedRest)`
 * holds, or null if there is none.
 */
export function classifyTypo(typedWord, candidate, isMatch) {
  let offset = 0
  while (offset < typedWord.length && typedWord[offset] === candidate[offset]) offset++
  const matchesRest = (typedCount, candidateCount) =>
    isMatch(candidate.slice(offset + candidateCount), typedWord.slice(offset + typedCount))
  const typedLetter = typedWord[offset]
  const [previousLetter, intendedLetter] = [candidate[offset - 1], candidate[offset]]

  const isSwap = typedLetter === candidate[offset + 1] && typedWord[offset + 1] === intendedLetter
  if (matchesRest(0, 1) || (isSwap && matchesRest(2, 2))) return TYPO_COSTS.sequence
  if (matchesRest(1, 0)) {
    const isDoubled = typedLetter === previousLetter
    return isDoubled ? TYPO_COSTS.sequence : getLetterCost(typedLetter, [previousLetter, intendedLetter])
  }
  return matchesRest(1, 1) ? getLetterCost(typedLetter, [intendedLetter]) : null
}
