const MIN_KNOWN_WORD_RATIO = 0.75

/** Returns a function that tells whether a line only repeats the words of `ingredientLines`, in any amounts. */
export function createRepetitionTest(ingredientLines) {
  const knownWords = new Set(ingredientLines.flatMap(({ words }) => words))
  return ({ words }) => words.filter(word => knownWords.has(word)).length >= MIN_KNOWN_WORD_RATIO * words.length
}
