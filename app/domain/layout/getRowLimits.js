/**
 * Fills `mountLength` with `sections` of `{ headerHeight, rowHeight, rowCount }`, whose heights are lower bounds.
 * Returns `rowLimits`, with the number of rows for each section that starts within it, and `hasEnd` if all of them fit.
 */
export function getRowLimits(sections, mountLength) {
  const rowLimits = []
  let remainingLength = mountLength
  for (const { headerHeight, rowHeight, rowCount } of sections) {
    if (remainingLength <= 0) break
    const fittingCount = Math.ceil((remainingLength - headerHeight) / rowHeight)
    rowLimits.push(Math.max(0, Math.min(rowCount, fittingCount)))
    remainingLength -= headerHeight + rowCount * rowHeight
  }
  return { rowLimits, hasEnd: remainingLength > 0 }
}
