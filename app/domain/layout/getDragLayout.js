const sumHeights = heights => heights.reduce((sum, height) => sum + height, 0)

/**
 * Lays out rows of `heights` while the one at `draggedIndex` is dragged by `distance`. Returns the `targetIndex` at
 * which it would drop and each row's vertical offset.
 */
export function getDragLayout(heights, draggedIndex, distance) {
  const minDistance = -sumHeights(heights.slice(0, draggedIndex))
  const maxDistance = sumHeights(heights.slice(draggedIndex + 1))
  let targetIndex = draggedIndex
  const offsets = heights.map((height, index) => {
    if (index === draggedIndex) return Math.min(Math.max(distance, minDistance), maxDistance)

    const direction = Math.sign(index - draggedIndex)
    const gap = sumHeights(heights.slice(Math.min(index, draggedIndex) + 1, Math.max(index, draggedIndex)))
    if (distance * direction <= gap + height / 2) return 0
    targetIndex += direction
    return -direction * heights[draggedIndex]
  })
  return { targetIndex, offsets }
}
