/** Picks by `randomValue` in [0, 1), avoiding `previousId` unless it is the only match. */
export function pickRandomRecipe(summaries, previousId, randomValue) {
  const candidates = summaries.length > 1 ? summaries.filter(summary => summary.id !== previousId) : summaries
  return candidates[Math.floor(randomValue * candidates.length)]
}
